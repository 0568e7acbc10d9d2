//! Divides phrases at the spaces that are too narrow for a sure gutter but too wide for a word space.

use crate::page::{Line, PageIndex, Phrase};

/// A word space is about 0.3 em.
const MIN_NARROW_GUTTER_EM: f32 = 0.45;
/// The spaces of a justified or monospaced line are all wide. A gutter stands out from them by this ratio.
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
    let measure_space =
        |position: usize| page.get_word(position).bounds.left - page.get_word(position - 1).bounds.right;
    let positions = (phrase.start + 1..phrase.end).filter(|&position| !page.get_word(position).is_attached);
    let is_proportional_pair = phrase.word_count() == 2 && !page.get_word(phrase.start).style.is_code;
    let word_space = if is_proportional_pair {
        0.0
    } else {
        positions.clone().map(measure_space).fold(f32::MAX, f32::min)
    };
    let min_width = (phrase.font_size * MIN_NARROW_GUTTER_EM).max(word_space * MIN_GUTTER_TO_SPACE_RATIO);
    let is_prefix = |word: &str| crate::text::is_bullet(word) || crate::text::is_currency_sign(word);
    positions.filter(move |&position| {
        measure_space(position) >= min_width && !is_prefix(page.get_text(position - 1))
    })
}
