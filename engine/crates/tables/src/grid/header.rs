//! Finds the lines that belong to the header.

use std::ops::Range;

use super::Layout;
use super::fragments::GridLine;
use super::separators::Separator;
use super::spacing::{MAX_LEADING_EM, MAX_OVERLAP_PITCH_EM};
use crate::page::PageIndex;
use crate::text;

/// Even a header with several levels of wrapped labels has no more lines.
const MAX_HEADER_LINE_COUNT: usize = 10;

/// Returns the number of leading `lines` that belong to the header.
pub fn count_header_lines(
    page: &PageIndex,
    layout: &Layout,
    lines: &[GridLine],
    separators: &[Separator],
) -> usize {
    // The rule under a header can leave out the first column when that has no label.
    let is_under_value_labels = |start: usize, index: usize| {
        (1..layout.columns.len()).all(|column| separators[index].covers(column))
            && !lines[start..index].iter().any(GridLine::has_stub)
            && lines[index].has_stub()
            && is_record(page, layout, &lines[index])
    };
    let find_band_end = |start: usize| {
        (start + 1..lines.len().min(MAX_HEADER_LINE_COUNT + 1))
            .find(|&index| separators[index].covers_all_columns || is_under_value_labels(start, index))
            .filter(|&end| is_header_band(page, layout, lines, start..end))
    };
    let Some(mut count) = find_band_end(0) else {
        return count_unruled_header_lines(page, layout, lines);
    };
    // The labels of the columns under a spanning header are the header's next level.
    while (has_undivided_span(&lines[..count], &lines[count]) || is_title(&lines[..count]))
        && let Some(end) = find_band_end(count)
    {
        count = end;
    }
    count
}

/// Whether the lines in `band`, which end at a rule, hold labels and not data.
fn is_header_band(page: &PageIndex, layout: &Layout, lines: &[GridLine], band: Range<usize>) -> bool {
    let record_count = lines[band.clone()].iter().filter(|line| is_record(page, layout, line)).count();
    let labeled_count = lines[band.clone()].iter().filter(|line| line.is_labeled()).count();
    // One line of the first band may look like data, as labels such as "$10,000 or more" do.
    let max_record_count = usize::from(band.start == 0);
    // The rule above a total follows most of the table's lines, or directly follows its only record.
    let is_above_total = (!layout.is_framed && labeled_count > 2 && band.end * 2 > lines.len())
        || (band.len() > 1 && band.end + 1 == lines.len() && is_record(page, layout, &lines[band.end - 1]));
    record_count <= max_record_count && !is_above_total
}

/// A single line of text labels no columns.
fn is_title(header: &[GridLine]) -> bool {
    matches!(header, [line] if line.fragments.len() == 1)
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

/// Without a rule, the header is the bold lines, or the text above the first quantities.
fn count_unruled_header_lines(page: &PageIndex, layout: &Layout, lines: &[GridLine]) -> usize {
    let is_bold = |line: &GridLine| line.fragments.iter().all(|fragment| page.is_bold(&fragment.phrase));
    let has_values = layout.columns[1..].iter().any(|column| column.has_values);
    let is_header = |index: usize| {
        let line = &lines[index];
        let is_section_label = index > 0 && line.fragments.len() == 1 && line.has_stub();
        let follows_full_line = lines[..index].iter().any(GridLine::is_labeled);
        let has_quantity = line
            .fragments
            .iter()
            .any(|fragment| fragment.first_column > 0 && page.is_quantity(&fragment.phrase));
        let has_amount =
            line.fragments.iter().any(|fragment| text::is_amount(page.get_text(fragment.phrase.end - 1)));
        // The first line of a wrapped cell stands half a line above the values that are centered beside it.
        let starts_record = lines.get(index + 1).is_some_and(|next| {
            line.measure_pitch_em(next) < MAX_OVERLAP_PITCH_EM && is_record(page, layout, next)
        });
        if is_section_label
            || starts_record
            || is_record(page, layout, line)
            || (has_quantity && follows_full_line)
            || (has_amount && index > 0)
        {
            return false;
        }
        let is_wrapped = index > 0 && line.measure_pitch_em(&lines[index - 1]) < MAX_LEADING_EM;
        if follows_full_line && !is_wrapped && is_cell_text(layout, line) {
            return false;
        }
        is_bold(line) || (has_values && (!follows_full_line || (is_wrapped && !is_bold(&lines[index - 1]))))
    };
    let count = (0..lines.len().min(MAX_HEADER_LINE_COUNT + 1)).take_while(|&index| is_header(index)).count();
    // At the top of a page, a continued table can start with the wrapped lines of one cell.
    let has_labels = !lines[..count].iter().all(|line| is_cell_text(layout, line));
    if has_labels && count < lines.len() && count <= MAX_HEADER_LINE_COUNT { count } else { 0 }
}

/// Whether `line` has text only in one column of text, other than the first.
fn is_cell_text(layout: &Layout, line: &GridLine) -> bool {
    let [fragment] = line.fragments[..] else { return false };
    !line.has_stub() && !fragment.is_spanning() && !layout.columns[fragment.first_column].has_values
}
