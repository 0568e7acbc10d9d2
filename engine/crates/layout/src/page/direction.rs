//! Puts the words of right-to-left and mixed lines in logical order.

use plainleaf_model::PageContent;

use crate::characters::{contains_right_to_left, is_right_to_left};

#[derive(Clone, Copy, PartialEq, Eq)]
enum Direction {
    LeftToRight,
    RightToLeft,
    /// Digits and punctuation, which follow the words around them.
    Neutral,
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum PageDirection {
    LeftToRight,
    /// Left to right, with some right-to-left words.
    Mixed,
    RightToLeft,
}

/// Returns the direction of most letters of `text`.
pub fn detect_page_direction(text: &str) -> PageDirection {
    if !contains_right_to_left(text) {
        return PageDirection::LeftToRight;
    }
    let letters = text.chars().filter(|character| character.is_alphabetic());
    let majority: i64 = letters.map(|letter| if is_right_to_left(letter) { 1 } else { -1 }).sum();
    if majority > 0 { PageDirection::RightToLeft } else { PageDirection::Mixed }
}

fn get_direction(text: &str) -> Direction {
    if contains_right_to_left(text) {
        Direction::RightToLeft
    } else if text.chars().any(char::is_alphabetic) {
        Direction::LeftToRight
    } else {
        Direction::Neutral
    }
}

/// Reorders `word_indexes`, one line from left to right, into reading order.
pub fn sort_logically(page: &PageContent, word_indexes: &mut [u32], page_direction: PageDirection) {
    let get_text = |index: u32| page.get_word_text(&page.words[index as usize]);
    if page_direction == PageDirection::LeftToRight
        || !word_indexes.iter().any(|&index| contains_right_to_left(get_text(index)))
    {
        return;
    }
    let get_center = |index: u32| page.words[index as usize].bounds.center_x();
    word_indexes.sort_by(|&first, &second| get_center(first).total_cmp(&get_center(second)));
    let mut directions: Vec<Direction> =
        word_indexes.iter().map(|&index| get_direction(get_text(index))).collect();
    let count_words = |expected| directions.iter().filter(|&&direction| direction == expected).count();
    if page_direction == PageDirection::RightToLeft
        || count_words(Direction::RightToLeft) > count_words(Direction::LeftToRight)
    {
        word_indexes.reverse();
        directions.reverse();
        reverse_runs(word_indexes, &directions, Direction::LeftToRight);
    } else {
        reverse_runs(word_indexes, &directions, Direction::RightToLeft);
    }
}

/// Reverses each run of words in the `embedded` direction, with the neutral words inside it.
fn reverse_runs(word_indexes: &mut [u32], directions: &[Direction], embedded: Direction) {
    let mut offset = 0;
    for run in directions.split(|&direction| direction != embedded && direction != Direction::Neutral) {
        let is_embedded = |&direction: &Direction| direction == embedded;
        if let (Some(first), Some(last)) =
            (run.iter().position(is_embedded), run.iter().rposition(is_embedded))
        {
            word_indexes[offset + first..=offset + last].reverse();
        }
        offset += run.len() + 1;
    }
}
