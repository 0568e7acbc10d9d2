//! Returns to their table the last rows that stand alone at the top of the next page.
//!
//! On their own page they are too few for a table, or for all its columns. Here they become a table with
//! the columns of the previous one, which `continuation` then joins.

use std::ops::Range;

use plainleaf_model::{Rect, RichText, Table};

use super::continuation::MIN_PAGE_END_FRACTION;
use super::table_continuation::{find_continuation_start, has_same_text, is_number};
use crate::element::{Content, Element, LeadingRows, PageLayout, PageTable, Zone};

/// The edges of a borderless table follow its text, so a longer entry can reach over one by the rest of its width.
const MIN_INSIDE_FRACTION: f32 = 0.75;
/// A running head has a left, a center and a right part at most.
const MAX_RUNNING_HEAD_PART_COUNT: usize = 3;
/// In a column of numbers or dates, this fraction of the entries has a digit. The rest are labels.
const MIN_NUMERIC_FRACTION: f32 = 0.7;
/// The edges of a ruled table repeat on each page within a line width.
const RULING_TOLERANCE: f32 = 2.0;

pub fn restore_leading_rows(pages: &mut [PageLayout]) {
    for page_index in 1..pages.len() {
        let (earlier_pages, later_pages) = pages.split_at_mut(page_index);
        let page = &mut later_pages[0];
        if page.leading_rows.is_empty() {
            continue;
        }
        let Some(previous) = find_final_table(&earlier_pages[page_index - 1]) else { continue };
        let restored = page.leading_rows.iter().find_map(|rows| {
            let range = find_element_range(&page.elements, rows)?;
            Some((range, rows.bounds, fit_to_columns(rows, previous)?))
        });
        if let Some((range, bounds, table)) = restored {
            let column = page.elements[range.start].column;
            page.elements.splice(
                range,
                [Element { bounds, column, zone: Zone::Body, content: Content::Table(table) }],
            );
        }
    }
}

/// Returns the table that ends the body of `page` at the bottom margin.
fn find_final_table(page: &PageLayout) -> Option<&PageTable> {
    let last = page.elements.iter().rfind(|element| element.zone == Zone::Body)?;
    match &last.content {
        Content::Table(table) if last.bounds.bottom >= MIN_PAGE_END_FRACTION * page.height => Some(table),
        _ => None,
    }
}

/// Returns the range of `elements` that holds the text of `rows` and no other, if the body starts with it.
fn find_element_range(elements: &[Element], rows: &LeadingRows) -> Option<Range<usize>> {
    let is_inside = |element: &&Element| rows.bounds.contains_center_of(&element.bounds);
    let start = elements.iter().position(|element| is_inside(&element) || element.zone == Zone::Body)?;
    let end = start + elements[start..].iter().take_while(is_inside).count();
    let texts = elements[start..end].iter().flat_map(|element| match &element.content {
        Content::Paragraph(paragraph) => vec![paragraph.text.text.as_str()],
        Content::Code(listing) => vec![listing.text.as_str()],
        Content::Table(content) => list_cell_texts(&content.table),
    });
    let has_same_characters = sort_characters(texts) == sort_characters(list_cell_texts(&rows.content.table));
    (start < end && has_same_characters).then_some(start..end)
}

fn list_cell_texts(table: &Table) -> Vec<&str> {
    table.rows.iter().flatten().map(|cell| cell.text.as_str()).collect()
}

/// Returns the letters and digits of `texts` in an order that does not depend on the reading order.
fn sort_characters<'a>(texts: impl IntoIterator<Item = &'a str>) -> Vec<char> {
    let mut characters: Vec<char> =
        texts.into_iter().flat_map(str::chars).filter(|character| character.is_alphanumeric()).collect();
    characters.sort_unstable();
    characters
}

/// Returns `rows` in the columns of `previous`, or `None` when they do not continue it.
fn fit_to_columns(rows: &LeadingRows, previous: &PageTable) -> Option<PageTable> {
    let edges = &previous.column_edges;
    let is_ruled_alike = have_same_rulings(edges, &rows.content.column_edges);
    let table = if is_ruled_alike {
        rows.content.table.clone()
    } else {
        let cells = rows.content.table.rows.iter().zip(&rows.cell_bounds);
        Table { rows: cells.map(|(row, bounds)| fit_row(row, bounds, edges)).collect::<Option<_>>()? }
    };
    let fitted = PageTable { table, column_edges: edges.clone(), has_title: false };
    let is_continuation = (is_ruled_alike || has_matching_entries(&previous.table, &fitted.table))
        && find_continuation_start(previous, &fitted, true).is_some();
    is_continuation.then_some(fitted)
}

/// Compares the widths of the columns, since left and right pages have different margins.
fn have_same_rulings(first: &[f32], second: &[f32]) -> bool {
    first.len() == second.len()
        && first
            .iter()
            .zip(second)
            .all(|(x, other_x)| ((x - first[0]) - (other_x - second[0])).abs() <= RULING_TOLERANCE)
}

/// Puts each cell of `row`, whose text has `bounds`, in a column of its own between `edges`.
fn fit_row(row: &[RichText], bounds: &[Option<Rect>], edges: &[f32]) -> Option<Vec<RichText>> {
    let column_count = edges.len() - 1;
    let mut fitted = vec![RichText::default(); column_count];
    let cells = row.iter().zip(bounds).filter_map(|(cell, bounds)| Some((cell, (*bounds)?)));
    for (cell_index, (cell, bounds)) in cells.enumerate() {
        let measure_overlap =
            |index: usize| edges[index + 1].min(bounds.right) - edges[index].max(bounds.left);
        let index = (0..column_count)
            .max_by(|&first, &second| measure_overlap(first).total_cmp(&measure_overlap(second)))?;
        // The outer edges are those of the longest entries, and the label of a total can span columns.
        let can_overflow = cell_index == 0 || index + 1 == column_count;
        let min_overlap = if can_overflow { 0.0 } else { MIN_INSIDE_FRACTION * bounds.width() };
        if measure_overlap(index) <= min_overlap || !fitted[index].text.is_empty() {
            return None;
        }
        fitted[index] = cell.clone();
    }
    Some(fitted)
}

/// Whether `next` has numbers where `table` has them, and more to tie it to `table` than a running head would.
fn has_matching_entries(table: &Table, next: &Table) -> bool {
    let is_repeated = |row: &&Vec<RichText>| table.rows.iter().any(|header| has_same_text(header, row));
    let header_row_count = next.rows.iter().take_while(is_repeated).count();
    let is_numeric: Vec<bool> =
        (0..table.rows[0].len()).map(|index| is_numeric_column(table, index)).collect();
    let is_match = |row: &Vec<RichText>| {
        let cells = || row.iter().zip(&is_numeric).filter(|(cell, _)| !cell.text.is_empty());
        // The first cell can label a total.
        let has_word_among_numbers = cells().skip(1).any(|(cell, &is_numeric)| {
            is_numeric && !has_digit(cell) && cell.text.contains(char::is_alphabetic)
        });
        let has_evidence = header_row_count > 0
            || (cells().count() == row.len()
                && (next.rows.len() > 1 || row.len() > MAX_RUNNING_HEAD_PART_COUNT))
            || cells().any(|(cell, &is_numeric)| is_numeric && is_number(cell));
        has_evidence && !has_word_among_numbers
    };
    next.rows[header_row_count..].iter().all(is_match)
}

fn is_numeric_column(table: &Table, index: usize) -> bool {
    let entries = table.rows.iter().skip(1).map(|row| &row[index]).filter(|cell| !cell.text.is_empty());
    entries.clone().filter(|cell| has_digit(cell)).count() as f32
        > MIN_NUMERIC_FRACTION * entries.count() as f32
}

fn has_digit(cell: &RichText) -> bool {
    cell.text.contains(char::is_numeric)
}
