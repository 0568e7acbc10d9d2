//! Separates the tables in a frame from the captions, notes and paragraphs that share its border.

use plainleaf_model::Rect;

use super::Frame;
use crate::page::{Line, PageIndex, RULING_TOLERANCE};

/// A row that spans the table is a label of one or two lines. More lines are a paragraph.
const MAX_SPANNING_ROW_LINE_COUNT: usize = 2;

/// One column's ruling shifts between rows by no more than the cell padding.
const MAX_DIVIDER_SHIFT: f32 = 7.0;

/// The lines between two consecutive horizontal rulings.
struct Band<'a> {
    lines: &'a [Line],
    top: f32,
    bottom: f32,
    has_columns: bool,
    /// The ascending x of the vertical rulings beside the first line.
    divider_positions: Vec<f32>,
}

/// Returns the parts of `frame` that can be tables, each with its share of `lines`.
pub fn split_frame(page: &PageIndex, frame: &Frame, lines: Vec<Line>) -> Vec<(Frame, Vec<Line>)> {
    let bands = split_bands(page, frame, &lines);
    let is_paragraph = |band: &Band| {
        !band.has_columns
            && (band.lines.len() > MAX_SPANNING_ROW_LINE_COUNT || page.is_caption_or_note(&band.lines[0]))
    };
    let mut sections = Vec::new();
    for mut section in bands.split(is_paragraph).flat_map(split_at_new_columns) {
        while let [first, rest @ ..] = section
            && !first.has_columns
            && first.lines.len() > 1
        {
            section = rest;
        }
        while let [rest @ .., last] = section
            && !last.has_columns
            && (last.lines.len() > 1 || page.is_prose(&last.lines[0].phrases[0]))
        {
            section = rest;
        }
        let (Some(first), Some(last)) = (section.first(), section.last()) else { continue };
        // Blank rows at the end of the frame belong to the table, as in a form.
        let is_last = std::ptr::eq(last, &bands[bands.len() - 1]);
        let bottom = if is_last { frame.bounds.bottom } else { last.bottom };
        let part = crop_frame(frame, Rect { top: first.top, bottom, ..frame.bounds });
        if !part.dividers.is_empty() {
            sections.push((part, section.iter().flat_map(|band| band.lines).cloned().collect()));
        }
    }
    sections
}

fn split_bands<'a>(page: &PageIndex, frame: &Frame, lines: &'a [Line]) -> Vec<Band<'a>> {
    let is_divided = |line: &Line| frame.dividers.iter().any(|divider| divider.covers(line.middle()));
    lines
        .chunk_by(|first, second| frame.find_band_index(first) == frame.find_band_index(second))
        .map(|lines| {
            let index = frame.find_band_index(&lines[0]);
            let is_caption = page.is_caption_or_note(&lines[0]);
            let gutter_count = lines.iter().filter(|line| line.has_gutter()).count();
            Band {
                lines,
                divider_positions: frame
                    .dividers
                    .iter()
                    .filter(|divider| divider.covers(lines[0].middle()))
                    .map(|divider| divider.position)
                    .collect(),
                top: index.checked_sub(1).map_or(frame.bounds.top, |index| frame.row_edges[index]),
                bottom: frame.row_edges.get(index).copied().unwrap_or(frame.bounds.bottom),
                has_columns: lines.iter().any(is_divided) || (!is_caption && gutter_count * 3 >= lines.len()),
            }
        })
        .collect()
}

fn crop_frame(frame: &Frame, bounds: Rect) -> Frame {
    let dividers = frame
        .dividers
        .iter()
        .filter(|divider| divider.measure_overlap(bounds.top, bounds.bottom) > RULING_TOLERANCE * 2.0);
    let row_edges = frame.row_edges.iter().filter(|edge| (bounds.top..=bounds.bottom).contains(edge));
    Frame { bounds, dividers: dividers.copied().collect(), row_edges: row_edges.copied().collect(), ..*frame }
}

/// Splits `bands` where the vertical rulings move, as between the address boxes and the items of an invoice.
/// Merged cells only leave rulings out.
fn split_at_new_columns<'a>(bands: &'a [Band<'a>]) -> Vec<&'a [Band<'a>]> {
    let mut parts = Vec::new();
    let mut start = 0;
    // The band with the most rulings since `start`, and the last band with any.
    let (mut fullest, mut last_divided): (&[f32], usize) = (&[], 0);
    for (index, band) in bands.iter().enumerate().filter(|(_, band)| !band.divider_positions.is_empty()) {
        let positions = band.divider_positions.as_slice();
        let is_shared = |x: &&f32| {
            fullest
                .get(fullest.partition_point(|other| *other < **x - MAX_DIVIDER_SHIFT))
                .is_some_and(|other| *other <= **x + MAX_DIVIDER_SHIFT)
        };
        if positions.iter().filter(is_shared).count() * 2 < positions.len().min(fullest.len()) {
            let end =
                last_divided + usize::from(!is_boxed_header(&bands[start..index], last_divided - start));
            parts.push(&bands[start..end]);
            (start, fullest) = (end, positions);
        } else if positions.len() > fullest.len() {
            fullest = positions;
        }
        last_divided = index;
    }
    parts.push(&bands[start..]);
    parts
}

/// Whether band `index` is one line of boxed labels that opens `bands`, over rows without vertical rulings.
fn is_boxed_header(bands: &[Band], index: usize) -> bool {
    matches!(bands[index].lines, [line] if line.has_gutter())
        && !bands[..index].iter().any(|band| band.has_columns)
        && bands.get(index + 1).is_some_and(|next| next.has_columns)
}
