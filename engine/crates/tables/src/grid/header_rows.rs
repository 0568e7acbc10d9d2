//! Stacks the header's lines into rows of labels.

use super::fragments::{Fragment, GridLine};
use super::separators::Separator;
use super::spacing::MAX_LEADING_EM;
use super::{Cell, Layout, Row};

/// The lines of one header cell.
struct Label {
    /// Never empty. The first fragment has the label's columns.
    fragments: Vec<Fragment>,
    row_index: usize,
    last_line_index: usize,
}

impl Label {
    /// Whether `fragment` of `line` is the label's next line, given the `separators` between them.
    fn is_continued_by(&self, fragment: &Fragment, line: &GridLine, separators: &[Separator]) -> bool {
        let first = &self.fragments[0];
        first.first_column <= fragment.first_column
            && fragment.last_column <= first.last_column
            && fragment.is_spanning() == first.is_spanning()
            && line.fragments.iter().filter(|other| other.shares_column_with(first)).count() == 1
            && !separators.iter().any(|separator| separator.covers(fragment.first_column))
    }
}

/// Joins the lines of each label, and puts each label in the row under the labels that span it.
pub fn build_header_rows(layout: &Layout, lines: &[GridLine], separators: &[Separator]) -> Vec<Row> {
    let mut labels: Vec<Label> = Vec::new();
    // The index of the label that is lowest in each column so far.
    let mut lowest: Vec<Option<usize>> = vec![None; layout.columns.len()];
    let (mut min_row_index, mut row_count) = (0, 0);
    for (line_index, line) in lines.iter().enumerate() {
        let is_spaced = line_index > 0
            && !layout.is_framed
            && line.measure_pitch_em(&lines[line_index - 1]) > MAX_LEADING_EM;
        let is_under_span = labels.iter().any(|label| label.fragments[0].is_spanning());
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
                label.row_index >= min_row_index
                    && label.is_continued_by(
                        fragment,
                        line,
                        &separators[label.last_line_index + 1..=line_index],
                    )
            });
            let index = continued.unwrap_or_else(|| {
                let row_index = above.map_or(0, |index| labels[index].row_index + 1).max(min_row_index);
                row_count = row_count.max(row_index + 1);
                labels.push(Label { fragments: Vec::new(), row_index, last_line_index: line_index });
                labels.len() - 1
            });
            labels[index].fragments.push(*fragment);
            labels[index].last_line_index = line_index;
            lowest[columns].fill(Some(index));
        }
    }
    let mut rows = vec![vec![Cell::new(); layout.columns.len()]; row_count];
    for label in labels {
        rows[label.row_index][label.fragments[0].first_column].extend(label.fragments);
    }
    rows
}

/// Moves into the header the remaining lines of each label whose cell reaches down into the first row of the body.
/// `separator`, the ruling between header and body, leaves out such a cell.
pub fn join_labels_beside_rule(rows: &mut [Row], header_row_count: usize, separator: &Separator) {
    let (header, [first_row, ..]) = rows.split_at_mut(header_row_count) else { return };
    for (column, cell) in first_row.iter_mut().enumerate() {
        let label = header.iter_mut().map(|row| &mut row[column]).rfind(|label| !label.is_empty());
        let (Some(label), Some(below)) = (label, cell.first()) else { continue };
        let above = &label[label.len() - 1].phrase;
        let is_next_line = if above.is_rotated {
            below.phrase.is_rotated
        } else {
            !below.is_value && below.phrase.baseline - above.baseline < above.font_size * MAX_LEADING_EM
        };
        if separator.is_present() && !separator.covers(column) && is_next_line {
            label.append(cell);
        }
    }
}
