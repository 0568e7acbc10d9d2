//! Keeps the ruled rows that have no text, such as those of a form to fill in.

use std::ops::RangeInclusive;

use super::{Cell, Row};
use crate::framed::Frame;
use crate::page::{Line, PageIndex};

/// A lower band is a double rule or a spacer. A taller one is the unused part of a fixed-size frame.
const BLANK_ROW_HEIGHTS_EM: RangeInclusive<f32> = 1.1..=5.0;

/// Inserts an empty row into `rows` for each band of `frame` that none of `lines` lies in.
pub fn insert_blank_rows(page: &PageIndex, frame: &Frame, lines: &[Line], rows: &mut Vec<Row>) {
    let (font_size, column_count) = (lines[0].font_size, rows[0].len());
    let spans_frame = |y: &f32| page.has_rule(*y..*y, frame.bounds.left..frame.bounds.right);
    let edges: Vec<f32> = frame.row_edges.iter().copied().filter(spans_frame).collect();
    for band in edges.windows(2) {
        let (top, bottom) = (band[0], band[1]);
        let next_line = lines.get(lines.partition_point(|line| line.middle() < top));
        let is_divided = || frame.dividers.iter().any(|divider| divider.covers((top + bottom) / 2.0));
        if BLANK_ROW_HEIGHTS_EM.contains(&((bottom - top) / font_size))
            && next_line.is_none_or(|line| line.middle() > bottom)
            && is_divided()
        {
            let is_above = |row: &Row| {
                row.iter().flatten().next().is_none_or(|fragment| fragment.phrase.baseline < bottom)
            };
            rows.insert(rows.partition_point(is_above).max(1), vec![Cell::new(); column_count]);
        }
    }
}
