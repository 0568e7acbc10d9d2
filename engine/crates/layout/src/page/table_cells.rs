//! Turns a table region's word indexes into cell text.

mod cell_lines;

use plainleaf_model::{PageContent, Rect, RichText, Table, Word};
use plainleaf_tables::TableRegion;

use self::cell_lines::{continues_word, parse_label, share_line, sort_raised_words, starts_paragraph};
use super::code::is_code_marked;
use super::direction::{PageDirection, sort_logically};
use super::inline_text::TextBuilder;
use super::lines::PageLines;
use crate::element::{LeadingRows, PageTable};
use crate::marker::Marker;
use crate::text_edits::map_span_offsets;

/// An ellipsis has three dots.
const MIN_LEADER_DOT_COUNT: usize = 4;

pub fn build_leading_rows(page_lines: &PageLines, mut region: TableRegion) -> LeadingRows {
    let page = page_lines.page;
    let content = build_table(page_lines, &mut region, is_code_marked(page));
    let measure_cell = |cell: &Vec<u32>| {
        Rect::enclose(cell.iter().map(|&index| page_lines.mirror(page.words[index as usize].bounds)))
    };
    let cell_bounds = region.rows.iter().map(|row| row.iter().map(measure_cell).collect()).collect();
    LeadingRows { bounds: page_lines.mirror(region.bounds), content, cell_bounds }
}

/// On a right-to-left page, first mirrors the columns of `region`, so that the rightmost one comes first.
pub fn build_table(page_lines: &PageLines, region: &mut TableRegion, is_code_marked: bool) -> PageTable {
    let (page, direction) = (page_lines.page, page_lines.direction);
    if direction == PageDirection::RightToLeft {
        region.rows.iter_mut().for_each(|row| row.reverse());
        region.column_edges = region.column_edges.iter().rev().map(|edge| page.width - edge).collect();
    }
    let build_row = |row: &mut Vec<Vec<u32>>| {
        row.iter_mut().map(|cell| build_cell(page, cell, direction, is_code_marked)).collect()
    };
    let table = Table { rows: region.rows.iter_mut().map(build_row).collect() };
    PageTable { table, column_edges: std::mem::take(&mut region.column_edges), has_title: region.has_title }
}

fn build_cell(
    page: &PageContent,
    word_indexes: &mut [u32],
    direction: PageDirection,
    is_code_marked: bool,
) -> RichText {
    let get_word = |index: u32| &page.words[index as usize];
    let capacity = word_indexes.iter().map(|&index| get_word(index).text_range.len() + 1).sum();
    let mut builder = TextBuilder::new(page, is_code_marked, capacity);
    let is_same_line = |&first: &u32, &second: &u32| share_line(page, get_word(first), get_word(second));
    let lines = word_indexes.chunk_by(is_same_line);
    // One line is no list.
    let is_wrapped = matches!(*word_indexes, [first, .., last] if !is_same_line(&first, &last));
    let labels: Vec<Marker> =
        if is_wrapped { lines.filter_map(|line| parse_label(page, line)).collect() } else { Vec::new() };
    let mut previous_line: &[u32] = &[];
    for line in word_indexes.chunk_by_mut(is_same_line) {
        sort_raised_words(page, line);
        sort_logically(page, line, direction);
        if starts_paragraph(page, previous_line, line, &labels) {
            builder.push_hard_break();
        } else if continues_word(page, previous_line, line) {
            builder.continue_word();
        }
        builder.push_line(line);
        previous_line = line;
    }
    let mut text = builder.finish();
    trim_leader(&mut text);
    text
}

/// Removes the dots that lead from a row's label to its figures.
fn trim_leader(text: &mut RichText) {
    let length = text.text.trim_end_matches(['.', ' ']).len();
    if length > 0 && text.text[length..].matches('.').count() >= MIN_LEADER_DOT_COUNT {
        text.text.truncate(length);
        map_span_offsets(text, |offset| offset.min(length));
    }
}

/// The distance between two words across the writing direction.
pub fn get_pitch_em(first: &Word, second: &Word) -> f32 {
    let distance = if first.quarter_turns % 2 == 1 {
        second.bounds.center_x() - first.bounds.center_x()
    } else {
        second.bounds.center_y() - first.bounds.center_y()
    };
    distance.abs() / first.font_size.max(second.font_size)
}
