//! Recognizes charts and diagrams, whose labels also line up in rows and columns.

use plainleaf_model::{Rect, ShapeKind, WHITE};

use crate::framed::Frame;
use crate::grid::{Fragment, Grid};
use crate::page::PageIndex;
use crate::text;

/// A graphic no taller than this is an icon, a check box or the rounded background of one line.
const MAX_ICON_SIZE_EM: f32 = 2.4;
/// A path smaller than this is a check mark, a bullet or a rounded corner.
const MIN_CURVE_SIZE_EM: f32 = 1.5;
/// An axis has at least this many labels.
const MIN_TICK_COUNT: usize = 4;

/// In a drawing, the curves take this multiple of the area of the text, or more.
const MIN_DRAWING_AREA_RATIO: f32 = 2.0;
/// A rounded card behind a row is as wide as the table.
const MIN_CARD_WIDTH_SHARE: f32 = 0.95;
/// Rows are as tall as their text and padding. The segments of a bar are as tall as their values.
const MAX_BAR_TEXT_HEIGHT_SHARE: f32 = 0.4;
/// An image that covers more of the page than this is its background or watermark.
const MAX_PICTURE_AREA_SHARE: f32 = 0.15;

/// `is_dense` tells that nearly every cell of `grid` has text.
pub fn is_chart(page: &PageIndex, grid: &Grid, is_dense: bool) -> bool {
    let (curves, fills) = collect_graphics(page, grid);
    let is_sparse = !is_dense;
    // The curves of a scan are pixels, so only a header speaks for a table there.
    let has_hidden_curves = page.content.is_text_invisible && grid.header_row_count == 0;
    ((is_sparse || has_hidden_curves || !curves.is_empty()) && has_axis(page, grid))
        || is_drawing(grid, &curves, grid.font_size, is_sparse)
        || has_bars(grid, &fills)
        || annotates_picture(page, grid)
}

/// Whether `grid` has no words and lies on a picture, whose parts its numbers and letters label.
fn annotates_picture(page: &PageIndex, grid: &Grid) -> bool {
    let max_area = page.content.width * page.content.height * MAX_PICTURE_AREA_SHARE;
    let mut pictures = page.content.shapes.iter().filter(|shape| shape.kind == ShapeKind::Image);
    !page.is_recognized()
        && pictures.any(|picture| {
            picture.bounds.area() < max_area
                && picture.bounds.contains_center_of(&grid.bounds)
                && picture.bounds.height() > grid.bounds.height() / 2.0
        })
        && !grid.iter_fragments().flat_map(|fragment| page.iter_texts(&fragment.phrase)).any(text::is_word)
}

/// Whether all text of `grid` labels a chart, and `frame` is not a border around a chart and a table.
pub fn is_whole_chart(page: &PageIndex, grid: &Grid, frame: &Frame) -> bool {
    let (curves, fills) = collect_graphics(page, grid);
    curves.len() > grid.iter_fragments().count()
        || (!has_full_rule(page, frame, &frame.row_edges) && has_bars(grid, &fills))
}

/// Whether a ruling at one of the `edges` of `frame` runs across all of it.
fn has_full_rule(page: &PageIndex, frame: &Frame, edges: &[f32]) -> bool {
    edges.iter().any(|&y| page.has_rule(y..y, frame.bounds.left..frame.bounds.right))
}

/// Returns the bounds of the curves and of the colored rectangles among the text of `grid`.
fn collect_graphics(page: &PageIndex, grid: &Grid) -> (Vec<Rect>, Vec<Rect>) {
    let font_size = grid.font_size;
    let (mut curves, mut fills) = (Vec::new(), Vec::new());
    for shape in &page.content.shapes {
        let surroundings = shape.bounds.expand(font_size / 2.0);
        let is_background = surroundings.union(&grid.bounds) == surroundings;
        if is_background || !shape.bounds.intersects(&grid.bounds) {
            continue;
        }
        match shape.kind {
            ShapeKind::FilledRectangle { color } if color != WHITE => fills.push(shape.bounds),
            ShapeKind::Path
                if shape.bounds.width().max(shape.bounds.height()) > font_size * MIN_CURVE_SIZE_EM =>
            {
                curves.push(shape.bounds)
            }
            _ => {}
        }
    }
    (curves, fills)
}

/// Whether an outer column counts down, or the last row counts up, in equal steps.
fn has_axis(page: &PageIndex, grid: &Grid) -> bool {
    let read_column = |column: usize| read_ticks(page, grid.iter_column(column).flatten());
    let mut last_row = read_ticks(page, grid.rows.last().into_iter().flatten().flatten());
    last_row.reverse();
    [read_column(0), read_column(grid.column_count() - 1), last_row].iter().any(|ticks| {
        let steps: Vec<i64> = ticks.windows(2).map(|pair| pair[0].saturating_sub(pair[1])).collect();
        // Ranks and grades also count down by one, but stop before zero.
        let min_step = if ticks.contains(&0) { 1 } else { 2 };
        steps
            .chunk_by(|first, second| first == second)
            .any(|run| run[0] >= min_step && run.len() + 1 >= MIN_TICK_COUNT.max(ticks.len() / 3))
    })
}

/// Returns the numbers among `fragments`, without their decimal separators and units.
fn read_ticks<'a>(page: &PageIndex, fragments: impl Iterator<Item = &'a Fragment>) -> Vec<i64> {
    let read_tick = |fragment: &Fragment| {
        let word = page.get_text(fragment.phrase.start);
        let digits = word.bytes().filter(u8::is_ascii_digit);
        let magnitude =
            digits.fold(0_i64, |sum, digit| sum.saturating_mul(10).saturating_add(i64::from(digit - b'0')));
        (text::is_number(word) && !text::is_year(word)).then_some(if word.starts_with(['-', '−']) {
            -magnitude
        } else {
            magnitude
        })
    };
    fragments.filter(|fragment| fragment.is_value).filter_map(read_tick).collect()
}

/// Whether lines, slices or arrows take up the space between the labels.
fn is_drawing(grid: &Grid, curves: &[Rect], font_size: f32, is_sparse: bool) -> bool {
    let is_large = |curve: &&Rect| curve.height() > font_size * MAX_ICON_SIZE_EM;
    let is_card = |curve: &&Rect| curve.width() > grid.bounds.width() * MIN_CARD_WIDTH_SHARE;
    let curve_area: f32 = curves.iter().filter(|curve| !is_card(curve)).map(Rect::area).sum();
    let text_area: f32 = grid.iter_fragments().map(|fragment| fragment.phrase.bounds.area()).sum();
    let has_large_curve = curves.iter().any(|curve| is_large(&curve) && !is_card(&curve));
    curves.len() > grid.iter_fragments().count()
        || curve_area > text_area * MIN_DRAWING_AREA_RATIO
        || (is_sparse && has_large_curve && curve_area > text_area / MIN_DRAWING_AREA_RATIO)
}

/// Whether rectangles of one thickness and base differ in length. Shaded cells of one row or column do not.
fn has_bars(grid: &Grid, fills: &[Rect]) -> bool {
    let min_bar_count = (grid.rows.len() / 2).clamp(3, 5);
    let is_series = |get_key: fn(&Rect) -> [f32; 3]| {
        let mut bars: Vec<[i32; 3]> =
            fills.iter().map(|bar| get_key(bar).map(|length| length.round() as i32)).collect();
        bars.sort_unstable();
        bars.dedup_by(|second, first| first[..2] == second[..2] && second[2].abs_diff(first[2]) < 2);
        bars.chunk_by(|first, second| first[..2] == second[..2]).any(|series| series.len() >= min_bar_count)
    };
    is_series(|bar| [bar.bottom, bar.width(), bar.height()])
        || is_series(|bar| [bar.top, bar.width(), bar.height()])
        || (grid.column_count() <= 3 || grid.header_row_count == 0)
            && is_series(|bar| [bar.left, bar.height(), bar.width()])
}

/// Whether the rulings inside `frame` divide single columns into segments that are far taller than their labels.
pub fn is_stacked_bar(page: &PageIndex, grid: &Grid, frame: &Frame) -> bool {
    let [_, inner_edges @ .., _] = frame.row_edges.as_slice() else { return false };
    let has_little_text = |column: usize| {
        let line_count = grid.iter_column(column).flatten().count();
        line_count as f32 * grid.font_size < frame.bounds.height() * MAX_BAR_TEXT_HEIGHT_SHARE
    };
    !inner_edges.is_empty()
        && !has_full_rule(page, frame, inner_edges)
        && (0..grid.column_count()).all(has_little_text)
}
