//! Joins words into rich text: spaces, superscripts, styles and links.

use plainleaf_model::{PageContent, PageMethod, RichText, TextStyle, Word, is_cjk};

use super::fragments::MAX_SCRIPT_SIZE_RATIO;
use super::korean::continues_korean_word;
use crate::characters::convert_to_superscript;
use crate::text_edits::prepare_wrap;

/// The narrowest word space, in tightly justified text, is about a sixth of an em.
const MIN_SPACE_EM: f32 = 0.13;
/// Justified or recognized CJK text has gaps between characters. Only one near a full em is a space.
const MIN_CJK_SPACE_EM: f32 = 0.6;
/// A thin space before a superscript belongs to it.
const MIN_SPACE_BEFORE_SUPERSCRIPT_EM: f32 = 0.24;
/// A superscript is raised by a third of an em or so.
pub const MIN_SUPERSCRIPT_RISE_EM: f32 = 0.2;

pub struct TextBuilder<'a> {
    page: &'a PageContent,
    text: RichText,
    /// Fonts that set a whole page in a fixed pitch do not mark code.
    is_code_marked: bool,
    previous: Option<&'a Word>,
}

impl<'a> TextBuilder<'a> {
    pub fn new(page: &'a PageContent, is_code_marked: bool, capacity: usize) -> Self {
        let text = RichText { text: String::with_capacity(capacity), spans: Vec::new() };
        Self { page, text, is_code_marked, previous: None }
    }

    pub fn finish(self) -> RichText {
        self.text
    }

    /// Appends a letter that the next word continues.
    pub fn push_drop_cap(&mut self, word_index: u32) {
        self.text.text.push_str(self.page.get_word_text(&self.page.words[word_index as usize]));
    }

    pub fn push_hard_break(&mut self) {
        self.text.text.push('\n');
        self.previous = None;
    }

    /// Makes the next line continue the last word.
    pub fn continue_word(&mut self) {
        self.previous = None;
    }

    /// Appends one line, which continues the previous one.
    pub fn push_line(&mut self, word_indexes: &[u32]) {
        for (position, &index) in word_indexes.iter().enumerate() {
            let word = &self.page.words[index as usize];
            let text = self.page.get_word_text(word);
            let is_superscript = self.is_superscript(word_indexes, position);
            if let Some(previous) = self.previous {
                let needs_space = if position == 0 {
                    !self.continues_link(previous, word)
                        && !continues_korean_word(self.page, index as usize)
                        && prepare_wrap(&mut self.text, text)
                } else if is_superscript && previous.baseline > word.baseline {
                    word.bounds.left - previous.bounds.right
                        >= MIN_SPACE_BEFORE_SUPERSCRIPT_EM * previous.font_size
                } else {
                    self.is_space_between(word_indexes[position - 1], index)
                };
                if needs_space {
                    let is_same_run = previous.style == word.style && previous.link_index == word.link_index;
                    self.push_text(" ", is_same_run.then_some(word));
                }
            }
            if is_superscript {
                self.push_text(
                    &text.chars().filter_map(convert_to_superscript).collect::<String>(),
                    Some(word),
                );
            } else {
                self.push_text(text, Some(word));
            }
            self.previous = Some(word);
        }
    }

    fn push_text(&mut self, text: &str, word: Option<&Word>) {
        match word.filter(|word| word.style != TextStyle::default() || word.link_index.is_some()) {
            Some(word) => {
                let link = word.link_index.and_then(|index| self.page.links.get(usize::from(index)));
                let style = TextStyle { is_code: word.style.is_code && self.is_code_marked, ..word.style };
                self.text.push(text, style, link.map(String::as_str));
            }
            None => self.text.text.push_str(text),
        }
    }

    /// Whether two words are parts of the URL that they link to, which a narrow measure breaks anywhere.
    fn continues_link(&self, previous: &Word, word: &Word) -> bool {
        let link = word
            .link_index
            .filter(|_| previous.link_index == word.link_index)
            .and_then(|index| self.page.links.get(usize::from(index)));
        link.is_some_and(|link| {
            let joined = [self.page.get_word_text(previous), self.page.get_word_text(word)].concat();
            joined.contains(['/', '.']) && link.contains(joined.trim_end_matches(['.', ',', ')']))
        })
    }

    fn is_space_between(&self, previous_index: u32, index: u32) -> bool {
        let (previous, word) = (&self.page.words[previous_index as usize], &self.page.words[index as usize]);
        let get_gap_em = || -previous.bounds.horizontal_overlap(&word.bounds) / word.font_size;
        let text = self.page.get_word_text(word);
        if text == "." && self.text.text.ends_with('.') {
            // The dots of a leader or an ellipsis.
            false
        } else if text.starts_with(is_cjk) && self.text.text.ends_with(is_cjk) {
            get_gap_em() >= MIN_CJK_SPACE_EM
        } else if index == previous_index + 1 {
            !word.is_attached
        } else {
            self.page.method == PageMethod::Ocr || word.quarter_turns != 0 || get_gap_em() >= MIN_SPACE_EM
        }
    }

    /// Whether the word at `position` is a raised number. Written on the baseline, "10²" would read as "102".
    fn is_superscript(&self, word_indexes: &[u32], position: usize) -> bool {
        let get_word =
            |position: usize| word_indexes.get(position).map(|&index| &self.page.words[index as usize]);
        let Some(word) = get_word(position) else { return false };
        let is_raised_over = |base: &Word| {
            word.font_size < MAX_SCRIPT_SIZE_RATIO * base.font_size
                && base.baseline - word.baseline > MIN_SUPERSCRIPT_RISE_EM * base.font_size
        };
        (get_word(position.wrapping_sub(1)).is_some_and(is_raised_over)
            || get_word(position + 1).is_some_and(is_raised_over))
            && self.page.method == PageMethod::Text
            && !self.page.is_text_invisible
            && word.quarter_turns == 0
            && has_superscript_form(self.page.get_word_text(word))
    }
}

/// Parentheses are raised only with their number, as in the note reference "1)".
fn has_superscript_form(text: &str) -> bool {
    text.chars().all(|character| convert_to_superscript(character).is_some())
        && (!text.contains(['(', ')'])
            || (text.ends_with(')') && text.contains(|character: char| character.is_ascii_digit())))
}
