//! Collects text that runs sideways or upside down: axis titles, margin stamps and spine labels.

use plainleaf_model::{PageContent, Rect, RichText};

use super::font::measure_font;
use super::inline_text::TextBuilder;
use super::table_cells::get_pitch_em;
use crate::element::Paragraph;

/// Words and lines of one label are closer than this.
const MAX_WORD_DISTANCE_EM: f32 = 1.0;
/// Words further apart across the writing direction are on different lines.
const MIN_LINE_PITCH_EM: f32 = 0.7;

pub struct RotatedText {
    pub bounds: Rect,
    pub draw_index: u32,
    pub paragraph: Paragraph,
}

/// Groups the rotated words that are not excluded, in drawing order.
pub fn collect_rotated_text(page: &PageContent, is_excluded: &[bool]) -> Vec<RotatedText> {
    let get_word = |index: u32| &page.words[index as usize];
    let word_indexes: Vec<u32> = (0..page.words.len() as u32)
        .filter(|&index| get_word(index).quarter_turns != 0 && !is_excluded[index as usize])
        .collect();
    let is_same_label = |&first: &u32, &second: &u32| {
        let (first, second) = (get_word(first), get_word(second));
        let is_near = first.bounds.expand(MAX_WORD_DISTANCE_EM * first.font_size).intersects(&second.bounds);
        first.quarter_turns == second.quarter_turns && is_near
    };
    let create_label = |label: &[u32]| RotatedText {
        bounds: label
            .iter()
            .fold(get_word(label[0]).bounds, |bounds, &index| bounds.union(&get_word(index).bounds)),
        draw_index: label[0],
        paragraph: Paragraph {
            text: join_words(page, label),
            font: measure_font(page, label),
            line_count: 1,
            is_rotated: true,
            ..Paragraph::default()
        },
    };
    word_indexes.chunk_by(is_same_label).map(create_label).collect()
}

fn join_words(page: &PageContent, word_indexes: &[u32]) -> RichText {
    let mut builder = TextBuilder::new(page, false, 0);
    let is_same_line = |&first: &u32, &second: &u32| {
        get_pitch_em(&page.words[first as usize], &page.words[second as usize]) < MIN_LINE_PITCH_EM
    };
    for line in word_indexes.chunk_by(is_same_line) {
        builder.push_line(line);
    }
    builder.finish()
}
