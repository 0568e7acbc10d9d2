//! Divides phrases at the spaces that are too narrow for a sure gutter but too wide for a word space.

use super::phrases::MAX_MONOSPACED_SPACE_EM;
use super::{Line, PageIndex, Phrase};
use crate::text;

/// A word space is about 0.3 em.
const MIN_NARROW_GUTTER_EM: f32 = 0.45;
/// The spaces of a justified line are all wide. A gutter stands out from them by this ratio.
const MIN_GUTTER_TO_SPACE_RATIO: f32 = 1.5;

/// Returns `line` with its phrases divided at possible gutters.
pub fn split_at_narrow_gutters(page: &PageIndex, line: &Line) -> Line {
    let mut phrases = Vec::with_capacity(line.phrases.len());
    for phrase in &line.phrases {
        let mut start = phrase.start;
        for position in find_narrow_gutters(page, phrase) {
            phrases.push(page.slice_phrase(start..position));
            start = position;
        }
        phrases.push(if start == phrase.start { *phrase } else { page.slice_phrase(start..phrase.end) });
    }
    Line { phrases, ..*line }
}

/// Returns the positions of the words that follow a possible gutter.
fn find_narrow_gutters(page: &PageIndex, phrase: &Phrase) -> impl Iterator<Item = usize> {
    let measure_space_em = |position: usize| {
        (page.get_word(position).bounds.left - page.get_word(position - 1).bounds.right) / phrase.font_size
    };
    let positions = (phrase.start + 1..phrase.end).filter(|&position| !page.get_word(position).is_attached);
    let word_space_em = if phrase.word_count() == 2 {
        0.0
    } else {
        positions.clone().map(measure_space_em).fold(f32::MAX, f32::min)
    };
    let min_width_em = MIN_NARROW_GUTTER_EM.max(word_space_em * MIN_GUTTER_TO_SPACE_RATIO);
    positions.filter(move |&position| {
        let space_em = measure_space_em(position);
        let is_typed_space = page.get_word(position - 1).style.is_code && space_em < MAX_MONOSPACED_SPACE_EM;
        let is_prefix = |word: &str| text::is_bullet(word) || text::is_currency_sign(word);
        space_em >= min_width_em && !is_typed_space && !is_prefix(page.get_text(position - 1))
    })
}
