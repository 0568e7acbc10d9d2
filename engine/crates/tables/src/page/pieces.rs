//! Divides phrases at the spaces that are too narrow for a sure gutter but too wide for a word space.

use super::phrases::MAX_MONOSPACED_SPACE_EM;
use super::{Line, PageIndex, Phrase};
use crate::text;

/// A word space is about 0.3 em.
const MIN_NARROW_GUTTER_EM: f32 = 0.45;
/// A spreadsheet leaves only its cell padding, and no space character, between a right-aligned number and a
/// left-aligned label.
const MIN_PADDING_GUTTER_EM: f32 = 0.4;
/// The spaces of a justified line are all wide. A gutter stands out from them by this ratio.
const MIN_GUTTER_TO_SPACE_RATIO: f32 = 1.5;
/// More capitalized words than this with equal spaces are a justified line in capitals.
const MAX_ADJACENT_LABEL_COUNT: usize = 4;

/// Returns `line` with its phrases divided at possible gutters.
pub fn split_at_narrow_gutters(page: &PageIndex, line: &Line) -> Line {
    split_phrases(page, line, |phrase| find_narrow_gutters(page, phrase))
}

/// Returns `line` with each of its phrases divided between adjacent values, and before an amount at its end.
pub fn split_before_values(page: &PageIndex, line: &Line) -> Line {
    let starts_value = |phrase: &Phrase, position: usize| {
        let is_value = |position: usize| text::is_value([page.get_text(position)]);
        let is_final_amount = position + 1 == phrase.end && text::is_amount(page.get_text(position));
        !page.get_word(position).is_attached
            && (is_final_amount || (is_value(position - 1) && is_value(position)))
    };
    split_phrases(page, line, |phrase| {
        (phrase.start + 1..phrase.end).filter(move |&position| starts_value(phrase, position))
    })
}

/// `find_breaks` returns the ascending positions of the words that start a new phrase.
fn split_phrases<'a, Positions: Iterator<Item = usize>>(
    page: &PageIndex,
    line: &'a Line,
    find_breaks: impl Fn(&'a Phrase) -> Positions,
) -> Line {
    let mut phrases = Vec::with_capacity(line.phrases.len());
    for phrase in &line.phrases {
        let mut start = phrase.start;
        for position in find_breaks(phrase) {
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
    let word_space_em = if can_be_justified(page, phrase) {
        positions.clone().map(measure_space_em).fold(f32::MAX, f32::min)
    } else {
        0.0
    };
    positions.filter(move |&position| {
        let space_em = measure_space_em(position);
        if space_em < MIN_PADDING_GUTTER_EM && !page.is_recognized() {
            return false;
        }
        let (before, after) = (page.get_text(position - 1), page.get_text(position));
        let is_wider_than =
            |width_em: f32| space_em >= width_em.max(word_space_em * MIN_GUTTER_TO_SPACE_RATIO);
        let is_gutter = if page.is_recognized() {
            // A recognizer's sizes are too rough to tell every narrow gutter, but two such numbers share no cell.
            is_wider_than(MIN_NARROW_GUTTER_EM)
                || (text::is_punctuated_number(before) && text::is_punctuated_number(after))
        } else {
            is_wider_than(MIN_NARROW_GUTTER_EM)
                || (is_wider_than(MIN_PADDING_GUTTER_EM)
                    && text::is_number(before)
                    && !page.get_word(position).follows_space)
        };
        let is_typed_space = page.get_word(position - 1).style.is_code && space_em < MAX_MONOSPACED_SPACE_EM;
        is_gutter && !is_typed_space && !text::is_bullet(before) && !text::is_currency_sign(before)
    })
}

/// Whether `phrase` can be a justified line. Column labels side by side are few, and capitalized or years.
fn can_be_justified(page: &PageIndex, phrase: &Phrase) -> bool {
    let is_label = |word: &str| word.starts_with(char::is_uppercase) || text::is_year(word);
    phrase.word_count() > MAX_ADJACENT_LABEL_COUNT
        || (phrase.word_count() > 2 && !page.iter_texts(phrase).all(is_label))
}
