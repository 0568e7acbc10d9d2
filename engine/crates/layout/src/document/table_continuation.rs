//! Merges the parts of a table that a page break divides.

use plainleaf_model::{RichText, Table};

use crate::characters::{ends_sentence, starts_lowercase};
use crate::element::PageTable;
use crate::text_edits::append_wrapped;

/// The edges of a borderless table follow its text, so they move between pages by this fraction of its width.
const EDGE_TOLERANCE_FRACTION: f32 = 0.06;
/// The outer edges of any two full-width tables agree, so two matching columns prove nothing.
const MIN_MATCHED_COLUMN_COUNT: usize = 3;

/// A currency code or a unit beside a number has at most this many letters.
const MAX_UNIT_LETTER_COUNT: usize = 3;
/// Separators divide a number into thousands.
const DIGIT_GROUP_LENGTH: usize = 3;
/// "Continued" and its abbreviations in English, Spanish, French, German and Turkish, without punctuation.
const CONTINUATION_NOTES: [&str; 8] =
    ["continued", "cont", "contd", "continuación", "suite", "fortsetzung", "forts", "devamı"];

/// Moves the rows of `second`, without its repeated header, to the end of `first` if it continues there.
pub fn try_append_table(first: &mut PageTable, second: &mut PageTable, is_at_page_break: bool) -> bool {
    if first.column_edges.len() != second.column_edges.len()
        && !try_insert_empty_columns(
            &first.table,
            &first.column_edges,
            &mut second.table,
            &second.column_edges,
        )
    {
        return false;
    }
    let Some(start) = find_continuation_start(first, second, is_at_page_break) else { return false };
    let table = &mut first.table;
    let mut rows = second.table.rows.drain(..).skip(start).peekable();
    if let Some(last_row) = table.rows.last_mut()
        && let Some(row) = rows.next_if(|row| continues_row(last_row, row))
    {
        for (cell, continuation) in last_row.iter_mut().zip(row).filter(|(_, cell)| !cell.text.is_empty()) {
            append_wrapped(cell, continuation);
        }
    }
    table.rows.extend(rows);
    true
}

/// Returns the index of the first row of `second` after its repeated header, or `None` when it does not continue `first`.
/// Without a repeated header, `first` must end its page and `second` start one, as `is_at_page_break` states.
pub fn find_continuation_start(
    first: &PageTable,
    second: &PageTable,
    is_at_page_break: bool,
) -> Option<usize> {
    let (table, column_edges) = (&first.table, &first.column_edges);
    let (next, next_edges) = (&second.table, &second.column_edges);
    let count_repeated_rows = |start: usize, next_start: usize| {
        table.rows[start..]
            .iter()
            .zip(&next.rows[next_start..])
            .take_while(|(first, second)| has_same_text(first, second))
            .count()
    };
    let header_row_count =
        if first.has_title && second.has_title && is_continued_title(&table.rows[0], &next.rows[0]) {
            1 + count_repeated_rows(1, 1)
        } else {
            // The labels can repeat without the title above them.
            count_repeated_rows(0, 0).max(count_repeated_rows(usize::from(first.has_title), 0))
        };
    // A table that repeats in full is a copy, as on the pages of a form.
    if header_row_count == next.rows.len() {
        return None;
    }
    let is_aligned = column_edges.len() != next_edges.len() || have_same_columns(column_edges, next_edges);
    let is_new_table = second.has_title || has_own_header(table, next);
    (header_row_count > 0 || (is_aligned && is_at_page_break && !is_new_table)).then_some(header_row_count)
}

/// A column that is empty on a later page is missing there. Gives `next` the columns of `table` if each of its
/// own shares an edge with a different one of them.
fn try_insert_empty_columns(
    table: &Table,
    column_edges: &[f32],
    next: &mut Table,
    next_edges: &[f32],
) -> bool {
    let (column_count, next_column_count) =
        (column_edges.len().saturating_sub(1), next_edges.len().saturating_sub(1));
    if next_column_count < MIN_MATCHED_COLUMN_COUNT
        || next_column_count > column_count
        || has_own_header(table, next)
    {
        return false;
    }
    let tolerance = EDGE_TOLERANCE_FRACTION * (column_edges[column_count] - column_edges[0]);
    let find_column = |edges: &[f32]| {
        let get_distance = |index: usize| {
            (column_edges[index] - edges[0]).abs().min((column_edges[index + 1] - edges[1]).abs())
        };
        let get_overlap =
            |index: usize| column_edges[index + 1].min(edges[1]) - column_edges[index].max(edges[0]);
        (0..column_count)
            .max_by(|&first, &second| get_overlap(first).total_cmp(&get_overlap(second)))
            .filter(|&index| get_distance(index) <= tolerance)
    };
    let Some(indexes) = next_edges.windows(2).map(find_column).collect::<Option<Vec<usize>>>() else {
        return false;
    };
    if !indexes.is_sorted_by(|first, second| first < second) {
        return false;
    }
    for row in &mut next.rows {
        let cells = std::mem::replace(row, vec![RichText::default(); column_count]);
        for (cell, &index) in cells.into_iter().zip(&indexes) {
            row[index] = cell;
        }
    }
    true
}

/// Whether `next` is the title row `first` with a note such as "(continued)" after it.
fn is_continued_title(first: &[RichText], next: &[RichText]) -> bool {
    let [title, next_title] =
        [first, next].map(|row| String::from_iter(row.iter().map(|cell| cell.text.as_str())));
    next_title.strip_prefix(&title).is_some_and(|note| {
        let letters: String = note.chars().filter(|character| character.is_alphanumeric()).collect();
        CONTINUATION_NOTES.contains(&letters.to_lowercase().as_str())
    })
}

pub fn has_same_text(first: &[RichText], second: &[RichText]) -> bool {
    first.iter().map(|cell| &cell.text).eq(second.iter().map(|cell| &cell.text))
}

/// Compares the edges relative to the first, since left and right pages have different margins.
/// The last edge is left out, since it follows the longest entry of a borderless table.
fn have_same_columns(first: &[f32], second: &[f32]) -> bool {
    let (Some(first_left), Some(first_right), Some(second_left)) =
        (first.first(), first.last(), second.first())
    else {
        return false;
    };
    let tolerance = EDGE_TOLERANCE_FRACTION * (first_right - first_left);
    first[..first.len() - 1]
        .iter()
        .zip(second)
        .all(|(first, second)| ((first - first_left) - (second - second_left)).abs() <= tolerance)
}

/// Whether `next` starts with a row of bold labels, which the last row of `table` is not.
/// A bold row with an amount is a total.
fn has_own_header(table: &Table, next: &Table) -> bool {
    let is_header = |row: &Vec<RichText>| {
        !is_lone_inner_cell(row) && row.iter().filter(|cell| !cell.text.is_empty()).all(is_bold)
    };
    next.rows.first().is_some_and(|row| is_header(row) && !row.iter().any(is_amount))
        && !table.rows.last().is_some_and(is_header)
}

fn is_bold(cell: &RichText) -> bool {
    cell.spans.iter().any(|span| span.style.is_bold)
}

/// Whether `row` has text in one cell, which is not its first.
fn is_lone_inner_cell(row: &[RichText]) -> bool {
    row.first().is_some_and(|cell| cell.text.is_empty())
        && row.iter().filter(|cell| !cell.text.is_empty()).count() == 1
}

pub fn is_number(cell: &RichText) -> bool {
    cell.text.contains(|character: char| character.is_ascii_digit())
        && cell.text.chars().filter(|character| character.is_alphabetic()).count() <= MAX_UNIT_LETTER_COUNT
}

/// Whether `cell` is one number with decimals or digit groups. A date has two separators close together.
fn is_amount(cell: &RichText) -> bool {
    let number = cell.text.trim_matches(|character: char| !character.is_ascii_digit());
    let groups: Vec<&str> = number.split(['.', ',']).collect();
    let [_, inner_groups @ .., last_group] = &groups[..] else { return false };
    is_number(cell)
        && groups.iter().all(|group| group.bytes().all(|byte| byte.is_ascii_digit()))
        && inner_groups.iter().all(|group| group.len() == DIGIT_GROUP_LENGTH)
        && last_group.len() <= DIGIT_GROUP_LENGTH
}

/// Whether `row` holds only the remaining lines of cells in `last_row`.
/// A number does not wrap, so one under another belongs to the next record.
fn continues_row(last_row: &[RichText], row: &[RichText]) -> bool {
    let mut pairs = last_row.iter().zip(row).filter(|(_, cell)| !cell.text.is_empty());
    let lacks_amount =
        last_row.last().is_some_and(is_number) && row.last().is_some_and(|cell| cell.text.is_empty());
    let is_partial = is_lone_inner_cell(row) || lacks_amount;
    let is_next_line = |(above, cell): (&RichText, &RichText)| {
        // A partial row is no record, but it is a section label if it turns bold.
        (is_partial && (is_bold(above) || !is_bold(cell)))
            || (!ends_sentence(&above.text) && starts_lowercase(&cell.text))
    };
    row.first().is_some_and(|cell| cell.text.is_empty())
        && !pairs.clone().any(|(above, cell)| above.text.is_empty() || (is_number(above) && is_number(cell)))
        && pairs.any(is_next_line)
}
