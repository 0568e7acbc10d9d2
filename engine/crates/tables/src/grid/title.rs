//! Tells a title inside a table's border from the labels of its columns.

use super::fragments::GridLine;
use super::separators::Separator;
use super::{Layout, Row, count_cells};
use crate::page::PageIndex;

/// A centered title is within this distance of the middle of the rule under it.
const CENTERING_TOLERANCE_EM: f32 = 1.2;

/// Whether the first of `rows` is a title. The first two must be header rows. `separators` are those of `lines`.
pub fn has_title(
    page: &PageIndex,
    layout: &Layout,
    rows: &[Row],
    lines: &[GridLine],
    separators: &[Separator],
) -> bool {
    let [first_row, labels, other_rows @ ..] = rows else { return false };
    let line_count = first_row.iter().flatten().count();
    let Some([rule, lower_separators @ ..]) = separators.get(line_count..) else { return false };
    // Over labels that all span columns, the row is the top level of the header.
    let is_top_level = labels.iter().flatten().all(|label| label.is_spanning());
    count_cells(first_row) == 1
        && count_cells(labels) > 1
        && !is_top_level
        && rule.covers_all_columns
        && lines[..line_count].iter().all(|line| spans_table(page, layout, line, rule))
        && are_labels(page, layout, labels, other_rows.len(), lower_separators)
}

/// Whether `line` belongs to all columns, which `rule` covers. A spanning header leaves out the row labels.
fn spans_table(page: &PageIndex, layout: &Layout, line: &GridLine, rule: &Separator) -> bool {
    let [fragment] = &line.fragments[..] else { return false };
    let left = rule.segments.iter().map(|segment| segment.start).fold(f32::MAX, f32::min);
    let right = rule.segments.iter().map(|segment| segment.end).fold(f32::MIN, f32::max);
    let center_offset = (fragment.phrase.bounds.center_x() - (left + right) / 2.0).abs();
    !layout.edges.iter().any(|edge| edge.is_ruled_at(page, line.middle))
        && (line.has_stub() || center_offset < line.font_size * CENTERING_TOLERANCE_EM)
}

/// Whether `row` labels the columns. Without labels the title stays the header, since a pipe table needs one.
/// `separators` are those below the row's first line, where `row_count` more rows follow.
fn are_labels(
    page: &PageIndex,
    layout: &Layout,
    row: &Row,
    row_count: usize,
    separators: &[Separator],
) -> bool {
    let is_bold = row.iter().flatten().all(|label| page.is_bold(&label.phrase));
    let is_above_values = layout.columns[1..].iter().any(|column| column.has_values)
        && !row.iter().flatten().any(|label| page.is_quantity(&label.phrase));
    // The rule under `row` sets it apart only where most rows have none.
    let rule_count = separators.iter().filter(|separator| separator.covers_all_columns).count();
    is_bold || is_above_values || rule_count <= row_count.div_ceil(2)
}
