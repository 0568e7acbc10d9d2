//! Finds tables of one column: a box that rules divide into several short entries.

use super::Frame;
use crate::TableRegion;
use crate::page::{Line, PageIndex, RULING_TOLERANCE};

/// A framed text has a title, a body and a footer at most.
const MIN_ROW_COUNT: usize = 4;
/// Longer entries are boxed paragraphs.
const MAX_ENTRY_LINE_COUNT: usize = 3;
/// A taller band is a space to write in or a chart's plot area.
const MAX_ROW_HEIGHT_EM: f32 = 6.0;

/// Returns the table that `lines` form in `frame`, which has no dividers.
pub fn build_table(page: &PageIndex, frame: &Frame, lines: &[Line]) -> Option<TableRegion> {
    let bounds = frame.bounds;
    let entries: Vec<&[Line]> = lines
        .chunk_by(|first, second| frame.find_band_index(first) == frame.find_band_index(second))
        .collect();
    let is_entry = |entry: &&[Line]| {
        entry.len() <= MAX_ENTRY_LINE_COUNT
            && !entry.iter().any(|line| line.has_gutter() || page.is_value(&line.phrases[0]))
    };
    let has_border = |x: f32| {
        page.vertical_rulings.crosses(
            x - RULING_TOLERANCE * 2.0,
            x + RULING_TOLERANCE * 2.0,
            bounds.center_y(),
        )
    };
    let is_table = entries.len() >= MIN_ROW_COUNT
        && entries.iter().all(is_entry)
        && bounds.height() < entries.len() as f32 * lines[0].font_size * MAX_ROW_HEIGHT_EM
        && has_border(bounds.left)
        && has_border(bounds.right);
    let list_words = |entry: &&[Line]| {
        vec![entry.iter().flat_map(|line| page.get_word_indexes(&line.phrases[0])).copied().collect()]
    };
    is_table.then(|| TableRegion {
        bounds,
        column_edges: vec![bounds.left, bounds.right],
        rows: entries.iter().map(list_words).collect(),
        ..TableRegion::default()
    })
}
