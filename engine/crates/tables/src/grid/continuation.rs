//! Weighs whether text continues the cell above it.

use super::Layout;
use super::fragments::Fragment;
use crate::page::PageIndex;
use crate::text;

/// The width of a word space, and the smallest visible indentation.
const SPACE_EM: f32 = 0.3;

/// The lines of a cell are consecutive, so a pitch of two lines leaves the cell.
const MIN_SKIPPED_LINE_PITCH_EM: f32 = 2.1;

/// The evidence that a fragment continues the cell above it.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Continuation {
    /// The structure tags, a skipped line or a change to bold start a new cell.
    Excluded,
    /// The first word would have fit on the line above.
    Unlikely,
    /// The line above is full.
    Possible,
    /// The line above is full, and the fragment hangs under it.
    Indented,
    /// The fragment starts in lowercase.
    Likely,
    /// The structure tags or the grammar leave no doubt.
    Certain,
}

/// The first and the last line of a cell so far.
#[derive(Clone, Copy)]
pub struct OpenCell<'a> {
    pub first: &'a Fragment,
    pub last: &'a Fragment,
}

pub fn weigh_continuation(
    page: &PageIndex,
    layout: &Layout,
    cell: OpenCell,
    below: &Fragment,
) -> Continuation {
    let above = &cell.last.phrase;
    let (last_word, next_word) = (page.get_word(above.end - 1), page.get_word(below.phrase.start));
    if page.is_tagged_cell(above) && page.is_tagged_cell(&below.phrase) {
        return if last_word.tag == next_word.tag { Continuation::Certain } else { Continuation::Excluded };
    }
    let (last_text, next_text) = (page.get_text(above.end - 1), page.get_text(below.phrase.start));
    let skips_line = below.phrase.baseline - above.baseline > above.font_size * MIN_SKIPPED_LINE_PITCH_EM;
    if skips_line || (next_word.style.is_bold && !last_word.style.is_bold) {
        return Continuation::Excluded;
    }
    if completes_date(page, cell.last, below) {
        return Continuation::Certain;
    }
    let is_repeated = page.iter_texts(above).eq(page.iter_texts(&below.phrase));
    if is_repeated || last_text.ends_with(':') || last_word.style.is_bold != next_word.style.is_bold {
        return Continuation::Unlikely;
    }
    let space = above.font_size * SPACE_EM;
    let is_full = above.bounds.width() + space + next_word.bounds.width()
        > layout.columns[below.first_column].max_width;
    let has_wrapped_words = is_full && above.word_count() > 1;
    let starts_lowercase = text::starts_lowercase(next_text) || next_text.starts_with('(');
    let changes_case =
        starts_lowercase && page.get_text(cell.first.phrase.start).starts_with(char::is_uppercase);
    // A narrow column can break a phrase after its first word. Single words under each other are separate entries.
    let breaks_phrase = is_full && (above.word_count() > 1 || below.phrase.word_count() > 1);
    if text::ends_incomplete(last_text) || (changes_case && is_full) {
        Continuation::Certain
    } else if changes_case || (breaks_phrase && starts_lowercase) {
        Continuation::Likely
    } else if has_wrapped_words && below.phrase.bounds.left > above.bounds.left + space {
        Continuation::Indented
    } else if has_wrapped_words {
        Continuation::Possible
    } else {
        Continuation::Unlikely
    }
}

/// Whether `below` is the year or the time of the date `above`, which wraps in a narrow column.
pub fn completes_date(page: &PageIndex, above: &Fragment, below: &Fragment) -> bool {
    if !above.is_value || !below.is_value {
        return false;
    }
    let words = || page.iter_texts(&above.phrase);
    let first_word = page.get_text(below.phrase.start);
    let lacks_year = || words().any(text::is_word) && !words().any(text::is_year);
    let lacks_time = || {
        !words().any(text::is_time)
            && words().any(|word| text::is_word(word) || word.matches(['/', '.', '-']).count() == 2)
    };
    (text::is_year(first_word) && below.phrase.word_count() == 1 && lacks_year())
        || (text::is_time(first_word) && lacks_time())
}
