//! Finds the header lines and stacks them into rows.

use super::fragments::{Fragment, GridLine};
use super::separators::Separator;
use super::{Cell, Layout, Row};
use crate::page::PageIndex;

/// Even a header with several levels of wrapped labels has no more lines.
const MAX_HEADER_LINE_COUNT: usize = 10;
/// The lines of one label are set at ordinary leading, and rows are farther apart.
const MAX_LABEL_PITCH_EM: f32 = 1.6;

/// Returns the number of leading `lines` that belong to the header.
pub fn count_header_lines(
    page: &PageIndex,
    layout: &Layout,
    lines: &[GridLine],
    separators: &[Separator],
) -> usize {
    let find_rule_after = |start: usize| {
        let end = (start + 1..lines.len().min(MAX_HEADER_LINE_COUNT + 1))
            .find(|&index| separators[index].covers_all_columns)?;
        let record_count = lines[start..end].iter().filter(|line| is_record(page, layout, line)).count();
        let full_line_count =
            lines[start..end].iter().filter(|line| line.has_stub() && line.fragments.len() > 1).count();
        // A rule above a total follows most of the table's lines.
        let is_above_total = !layout.is_framed && full_line_count > 2 && end * 2 > lines.len();
        let is_data = record_count > usize::from(start == 0)
            || (record_count == 1
                && end - start > 1
                && is_record(page, layout, &lines[end - 1])
                && lines.len() - end <= 1);
        (!is_data && !is_above_total).then_some(end)
    };
    let Some(mut count) = find_rule_after(0) else {
        return count_unruled_header_lines(page, layout, lines);
    };
    // The labels of the columns under a spanning header are the header's next level.
    while has_undivided_span(&lines[..count], &lines[count])
        && let Some(end) = find_rule_after(count)
    {
        count = end;
    }
    count
}

fn has_undivided_span(header: &[GridLine], next: &GridLine) -> bool {
    header[header.len() - 1].fragments.iter().any(|parent| {
        parent.is_spanning()
            && next.fragments.iter().filter(|child| child.shares_column_with(parent)).count() > 1
    })
}

/// Whether `line` has a label and quantities, as a row of data does.
fn is_record(page: &PageIndex, layout: &Layout, line: &GridLine) -> bool {
    let cells = || {
        line.fragments
            .iter()
            .filter(|fragment| fragment.first_column > 0 && layout.columns[fragment.first_column].has_values)
    };
    let quantity_count =
        cells().filter(|fragment| fragment.is_value && page.is_quantity(&fragment.phrase)).count();
    let has_label = line.has_stub()
        || line
            .fragments
            .iter()
            .any(|fragment| !fragment.is_value && !layout.columns[fragment.first_column].has_values);
    has_label && quantity_count * 2 > cells().count()
}

fn count_unruled_header_lines(page: &PageIndex, layout: &Layout, lines: &[GridLine]) -> usize {
    let is_bold = |line: &GridLine| line.fragments.iter().all(|fragment| page.is_bold(&fragment.phrase));
    let has_values = layout.columns[1..].iter().any(|column| column.has_values);
    let is_header = |index: usize| {
        let line = &lines[index];
        let is_section_label = index > 0 && line.fragments.len() == 1 && line.has_stub();
        let follows_full_line =
            lines[..index].iter().any(|above| above.has_stub() && above.fragments.len() > 1);
        let has_quantity = line
            .fragments
            .iter()
            .any(|fragment| fragment.first_column > 0 && page.is_quantity(&fragment.phrase));
        if is_section_label || is_record(page, layout, line) || (has_quantity && follows_full_line) {
            return false;
        }
        let is_wrapped = index > 0 && line.measure_pitch_em(&lines[index - 1]) < MAX_LABEL_PITCH_EM;
        is_bold(line) || (has_values && (!follows_full_line || (is_wrapped && !is_bold(&lines[index - 1]))))
    };
    let count = (0..lines.len()).take_while(|&index| is_header(index)).count();
    if count < lines.len() && count <= MAX_HEADER_LINE_COUNT { count } else { 0 }
}

/// The lines of one header cell.
struct Label {
    fragments: Vec<Fragment>,
    /// The columns of the whole label.
    extent: Fragment,
    row_index: usize,
    last_line_index: usize,
}

/// Joins the lines of each label, and puts each label in the row under the labels that span it.
pub fn stack_header(layout: &Layout, lines: &[GridLine], separators: &[Separator]) -> Vec<Row> {
    let mut labels: Vec<Label> = Vec::new();
    // The label that is lowest in each column so far.
    let mut lowest: Vec<Option<usize>> = vec![None; layout.columns.len()];
    let (mut min_row_index, mut row_count) = (0, 0);
    for (line_index, line) in lines.iter().enumerate() {
        let is_spaced = line_index > 0
            && !layout.is_framed
            && line.measure_pitch_em(&lines[line_index - 1]) > MAX_LABEL_PITCH_EM;
        let is_under_span = labels.iter().any(|label| label.extent.is_spanning());
        if separators[line_index].covers_all_columns || (is_spaced && !is_under_span) {
            min_row_index = row_count;
        }
        for fragment in &line.fragments {
            let columns = fragment.first_column..=fragment.last_column;
            let above = lowest[columns.clone()]
                .iter()
                .flatten()
                .copied()
                .max_by_key(|&index| labels[index].row_index);
            let continued = above.filter(|&index| {
                let label = &labels[index];
                let is_ruled_off = separators[label.last_line_index + 1..=line_index]
                    .iter()
                    .any(|separator| separator.covers(fragment.first_column));
                let child_count =
                    line.fragments.iter().filter(|other| other.shares_column_with(&label.extent)).count();
                let has_same_columns = label.extent.first_column <= fragment.first_column
                    && fragment.last_column <= label.extent.last_column
                    && (fragment.is_spanning() == label.extent.is_spanning());
                label.row_index >= min_row_index && !is_ruled_off && child_count == 1 && has_same_columns
            });
            let index = continued.unwrap_or_else(|| {
                let row_index = above.map_or(0, |index| labels[index].row_index + 1).max(min_row_index);
                row_count = row_count.max(row_index + 1);
                labels.push(Label {
                    fragments: Vec::new(),
                    extent: *fragment,
                    row_index,
                    last_line_index: line_index,
                });
                labels.len() - 1
            });
            labels[index].fragments.push(*fragment);
            labels[index].last_line_index = line_index;
            lowest[columns].fill(Some(index));
        }
    }
    let mut rows = vec![vec![Cell::new(); layout.columns.len()]; row_count];
    for label in labels {
        rows[label.row_index][label.extent.first_column].extend(label.fragments);
    }
    rows
}
