//! Turns a table region's word indexes into cell text.

use plainleaf_model::{PageContent, RichText, Table, Word};
use plainleaf_tables::TableRegion;

use super::direction::{PageDirection, sort_logically};
use super::inline_text::TextBuilder;
use crate::marker::is_bullet_glyph;
use crate::text_edits::map_span_offsets;

/// Scripts move less than this from their line's baseline, and the next line more.
const MIN_LINE_PITCH_EM: f32 = 0.7;
/// Lines this far apart in a cell are separate paragraphs.
const MIN_PARAGRAPH_PITCH_EM: f32 = 1.9;
/// An ellipsis has three dots.
const MIN_LEADER_DOT_COUNT: usize = 4;

/// On a right-to-left page the rightmost column comes first.
pub fn build_table(
    page: &PageContent,
    region: &mut TableRegion,
    direction: PageDirection,
    is_code_marked: bool,
) -> Table {
    let build_row = |row: &mut Vec<Vec<u32>>| {
        if direction == PageDirection::RightToLeft {
            row.reverse();
        }
        row.iter_mut().map(|cell| build_cell(page, cell, direction, is_code_marked)).collect()
    };
    Table { rows: region.rows.iter_mut().map(build_row).collect() }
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
    let mut previous: Option<&Word> = None;
    let is_same_line =
        |&first: &u32, &second: &u32| get_pitch_em(get_word(first), get_word(second)) < MIN_LINE_PITCH_EM;
    // One dash can start a wrapped line. Several are the labels of a list.
    let starts_with_dash =
        |line: &[u32]| line.len() > 1 && matches!(page.get_word_text(get_word(line[0])), "-" | "–" | "—");
    let has_dashed_list =
        word_indexes.chunk_by(is_same_line).filter(|line| starts_with_dash(line)).count() > 1;
    for line in word_indexes.chunk_by_mut(is_same_line) {
        sort_logically(page, line, direction);
        let first = get_word(line[0]);
        if previous.is_some_and(|previous| {
            get_pitch_em(previous, first) >= MIN_PARAGRAPH_PITCH_EM
                || page.get_word_text(first).starts_with(is_bullet_glyph)
                || (has_dashed_list && starts_with_dash(line))
        }) {
            builder.push_hard_break();
        }
        builder.push_line(line);
        previous = Some(first);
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
