//! Recognizes charts and diagrams, whose labels also line up in rows and columns.

use plainleaf_model::{Rect, Shape, ShapeKind};

use crate::grid::Grid;
use crate::page::PageIndex;

/// A graphic no larger than this in either direction is an icon, a bullet or a check box.
const MAX_ICON_SIZE_EM: f32 = 2.2;
/// An axis has at least this many labels.
const MIN_TICK_COUNT: usize = 4;
/// Bounds the work on drawings with very many shapes.
const MAX_SHAPE_COUNT: usize = 2000;

pub fn is_chart(page: &PageIndex, grid: &Grid, fill_share: f32) -> bool {
    let font_size = grid.iter_fragments().next().map_or(0.0, |fragment| fragment.phrase.font_size);
    let is_inside = |shape: &&Shape| {
        grid.bounds.expand(font_size).contains_center_of(&shape.bounds)
            && !covers(shape.bounds.expand(font_size), grid.bounds)
    };
    let shapes: Vec<&Shape> = page.content.shapes.iter().filter(is_inside).take(MAX_SHAPE_COUNT).collect();
    (fill_share < 0.75 && has_value_axis(page, grid))
        || has_curves(grid, &shapes, font_size, fill_share)
        || has_bars(grid, &shapes, font_size)
}

fn covers(outer: Rect, inner: Rect) -> bool {
    outer.union(&inner) == outer
}

/// Whether an outer column counts down in equal steps, as the labels of a vertical axis do.
fn has_value_axis(page: &PageIndex, grid: &Grid) -> bool {
    [0, grid.column_count() - 1].into_iter().any(|column| {
        let ticks: Vec<f32> = grid
            .iter_column(column)
            .flatten()
            .filter(|fragment| fragment.is_value)
            .filter_map(|fragment| {
                let characters = page.iter_texts(&fragment.phrase).flat_map(str::chars);
                characters
                    .filter(|character| character.is_ascii_digit() || *character == '-')
                    .collect::<String>()
                    .parse()
                    .ok()
            })
            .collect();
        let steps: Vec<f32> = ticks.windows(2).map(|pair| pair[0] - pair[1]).collect();
        steps
            .chunk_by(|first, second| first == second)
            .any(|run| run[0] > 0.0 && run.len() + 1 >= MIN_TICK_COUNT)
    })
}

/// Whether lines, slices or pictures take up the space between the labels.
fn has_curves(grid: &Grid, shapes: &[&Shape], font_size: f32, fill_share: f32) -> bool {
    let row_height = grid.bounds.height() / grid.rows.len() as f32;
    let mut drawings = shapes.iter().filter(|shape| matches!(shape.kind, ShapeKind::Path | ShapeKind::Image));
    let is_large =
        |shape: &&Shape| shape.bounds.width().min(shape.bounds.height()) > font_size * MAX_ICON_SIZE_EM;
    fill_share < 0.8 && drawings.any(|shape| is_large(shape) && shape.bounds.height() > row_height * 1.5)
}

/// Whether rectangles of one thickness and base differ in length. Shaded cells of one row or column do not.
fn has_bars(grid: &Grid, shapes: &[&Shape], font_size: f32) -> bool {
    let fills = || {
        shapes
            .iter()
            .filter(|shape| matches!(shape.kind, ShapeKind::FilledRectangle { color } if color != 0xFF_FF_FF))
            .map(|shape| shape.bounds)
    };
    let is_series = |get_key: fn(Rect) -> [f32; 3]| {
        let mut bars: Vec<[i32; 3]> =
            fills().map(|bar| get_key(bar).map(|length| length.round() as i32)).collect();
        bars.sort_unstable();
        bars.dedup_by(|second, first| {
            first[..2] == second[..2] && ((second[2] - first[2]) as f32) < font_size * 0.2
        });
        bars.chunk_by(|first, second| first[..2] == second[..2])
            .any(|series| series.len() >= 3.max(grid.rows.len().min(8) / 2))
    };
    is_series(|bar| [bar.bottom, bar.width(), bar.height()])
        || is_series(|bar| [bar.left, bar.height(), bar.width()])
}
