//! Joins words that only a word space separates.

use plainleaf_model::{PageContent, Rect, StructureRole, Word};

use super::{Line, Rulings};
use crate::text;

/// A word space is about 0.3 em and rarely stretches past this in justified text.
const MAX_SPACE_EM: f32 = 0.8;
/// A monospaced space is 0.6 em, and typed columns are at least two spaces apart.
pub const MAX_MONOSPACED_SPACE_EM: f32 = 0.95;
/// Typists and TeX double the space after a sentence.
const MAX_SENTENCE_SPACE_EM: f32 = 1.3;
/// The space that groups the digits of one number is no wider than a word space.
const MAX_DIGIT_GROUP_SPACE_EM: f32 = 0.45;
/// A list item hangs at most this far from its bullet.
const MAX_BULLET_INDENT_EM: f32 = 3.0;
/// Accounting formats put the currency sign at the left edge of the amount's cell.
const MAX_CURRENCY_INDENT_EM: f32 = 8.0;
/// An ellipsis has three dots and a leader has more.
const MIN_LEADER_DOT_COUNT: usize = 4;
/// Guards the ratios to the font size against degenerate input.
const MIN_FONT_SIZE: f32 = 1.0;
/// A superscript or subscript is at most this far from the baseline.
const MAX_SCRIPT_OFFSET_EM: f32 = 0.6;

/// The bars that a recognizer reads in one vertical rule are within this distance of each other.
const MAX_BAR_OFFSET_EM: f32 = 0.5;
/// A line that is centered beside two others overlaps each by nearly half of its height.
const MIN_CENTERED_OVERLAP_EM: f32 = 0.25;

/// Words on one baseline with no gutter between them.
#[derive(Debug, Clone, Copy)]
pub struct Phrase {
    pub bounds: Rect,
    pub baseline: f32,
    /// The size of the largest word.
    pub font_size: f32,
    /// The range of word positions, for [`super::PageIndex::get_word`].
    pub start: usize,
    pub end: usize,
    pub is_rotated: bool,
}

impl Phrase {
    pub fn from_word(word: &Word, position: usize) -> Self {
        let is_rotated = word.quarter_turns != 0;
        Self {
            bounds: word.bounds,
            baseline: if is_rotated { word.bounds.center_y() } else { word.baseline },
            font_size: word.font_size.max(MIN_FONT_SIZE),
            start: position,
            end: position + 1,
            is_rotated,
        }
    }

    pub fn word_count(&self) -> usize {
        self.end - self.start
    }

    /// Returns how far the phrase is from being left-aligned, right-aligned or centered with `left..right`.
    pub fn measure_misalignment_em(&self, left: f32, right: f32) -> f32 {
        let (left_offset, right_offset) = (self.bounds.left - left, self.bounds.right - right);
        left_offset.abs().min(right_offset.abs()).min((left_offset + right_offset).abs() / 2.0)
            / self.font_size
    }

    /// Whether the phrases stand side by side, on one baseline or offset as vertically centered cells are.
    pub fn is_beside(&self, other: &Self) -> bool {
        self.bounds.vertical_overlap(&other.bounds) > self.font_size * MIN_CENTERED_OVERLAP_EM
            && self.bounds.horizontal_overlap(&other.bounds) < 0.0
    }

    /// Extends the phrase by `next`, whose words follow its own.
    pub fn append(&mut self, next: &Self) {
        self.bounds = self.bounds.union(&next.bounds);
        self.end += next.word_count();
        if self.is_rotated {
            self.baseline = self.bounds.center_y();
        } else if next.font_size > self.font_size {
            (self.font_size, self.baseline) = (next.font_size, next.baseline);
        }
    }
}

/// Returns the ascending indexes of dot leaders and typed rules.
pub fn find_filler_words(content: &PageContent) -> Vec<u32> {
    let mut filler_words = Vec::new();
    let mut index = 0;
    while let Some(first) = content.words.get(index) {
        if content.text.as_bytes().get(first.text_range.start as usize).is_some_and(u8::is_ascii_alphanumeric)
        {
            index += 1;
            continue;
        }
        let (word_count, dot_count) = count_dots(content, &content.words[index..]);
        let end = index + word_count.max(1);
        if dot_count >= MIN_LEADER_DOT_COUNT || text::is_typed_rule(content.get_word_text(first)) {
            filler_words.extend(index as u32..end as u32);
        }
        index = end;
    }
    if content.is_text_invisible {
        filler_words.extend(find_recognized_rules(content));
        filler_words.sort_unstable();
    }
    filler_words
}

/// Returns the indexes of the bars that a recognizer read in a vertical rule. A bar that is not in line with
/// another one may stand for "I" or "1".
fn find_recognized_rules(content: &PageContent) -> Vec<u32> {
    let get_word = |index: u32| &content.words[index as usize];
    let get_x = |index: u32| get_word(index).bounds.center_x();
    let mut bars: Vec<u32> = (0..content.words.len() as u32)
        .filter(|&index| text::is_bar(content.get_word_text(get_word(index))))
        .collect();
    bars.sort_by(|&first, &second| get_x(first).total_cmp(&get_x(second)));
    let is_in_line = |&first: &u32, &second: &u32| {
        get_x(second) - get_x(first) < get_word(first).font_size * MAX_BAR_OFFSET_EM
    };
    bars.chunk_by(is_in_line).filter(|rule| rule.len() > 1).flatten().copied().collect()
}

/// Returns how many of the leading `words` are dots that follow each other closely, and how many dots they hold.
fn count_dots(content: &PageContent, words: &[Word]) -> (usize, usize) {
    let (mut word_count, mut dot_count) = (0, 0);
    let mut previous = &words[0];
    for word in words {
        let is_near =
            word.baseline == previous.baseline && word.bounds.left - previous.bounds.right < word.font_size;
        let Some(count) = text::count_leader_dots(content.get_word_text(word)).filter(|_| is_near) else {
            break;
        };
        (word_count, dot_count, previous) = (word_count + 1, dot_count + count, word);
    }
    (word_count, dot_count)
}

/// Joins words that are consecutive in drawing order, which keeps superscripts with their line.
/// The phrases' positions are indexes into [`PageContent::words`].
pub fn chain_words(content: &PageContent, filler_words: &[u32], vertical_rulings: &Rulings) -> Vec<Phrase> {
    let mut chains: Vec<Phrase> = Vec::with_capacity(content.words.len() / 4);
    let mut filler_words = filler_words.iter().peekable();
    for (index, word) in content.words.iter().enumerate() {
        if filler_words.next_if(|&&filler| filler as usize == index).is_some() {
            continue;
        }
        let next = Phrase::from_word(word, index);
        match chains.last_mut() {
            Some(chain) if chain.end == index && continues_chain(content, chain, &next, vertical_rulings) => {
                chain.append(&next);
            }
            _ => chains.push(next),
        }
    }
    chains
}

fn continues_chain(content: &PageContent, chain: &Phrase, next: &Phrase, vertical_rulings: &Rulings) -> bool {
    if chain.is_rotated || next.is_rotated {
        return chain.is_rotated == next.is_rotated
            && chain.bounds.horizontal_overlap(&next.bounds) > next.font_size / 2.0
            && -chain.bounds.vertical_overlap(&next.bounds) < next.font_size * MAX_SPACE_EM;
    }
    let font_size = chain.font_size.max(next.font_size);
    (next.baseline - chain.baseline).abs() < font_size * MAX_SCRIPT_OFFSET_EM
        && next.bounds.left > chain.bounds.right - font_size
        && is_word_space(content, chain, next, vertical_rulings)
}

/// Joins the neighbors in each line that were not drawn consecutively, and renumbers the phrases' positions.
/// Returns the word index of each position.
pub fn join_neighbors(content: &PageContent, lines: &mut [Line], vertical_rulings: &Rulings) -> Vec<u32> {
    let mut word_order = Vec::with_capacity(content.words.len());
    for line in lines {
        let mut phrases: Vec<Phrase> = Vec::with_capacity(line.phrases.len());
        let mut previous: Option<&Phrase> = None;
        for chain in &line.phrases {
            let is_joined = previous.is_some_and(|previous| {
                !previous.is_rotated
                    && !chain.is_rotated
                    && is_word_space(content, previous, chain, vertical_rulings)
            });
            let start = word_order.len();
            word_order.extend(chain.start as u32..chain.end as u32);
            match phrases.last_mut() {
                Some(phrase) if is_joined => phrase.append(chain),
                _ => phrases.push(Phrase { start, end: word_order.len(), ..*chain }),
            }
            previous = Some(chain);
        }
        line.phrases = phrases;
    }
    word_order
}

/// Whether the gap between the chains `left` and `right` lies inside one cell.
fn is_word_space(content: &PageContent, left: &Phrase, right: &Phrase, vertical_rulings: &Rulings) -> bool {
    let (before, after) = (&content.words[left.end - 1], &content.words[right.start]);
    let gap_em = (right.bounds.left - left.bounds.right) / left.font_size.max(right.font_size);
    if vertical_rulings.crosses(before.bounds.right - 1.0, after.bounds.left + 1.0, after.bounds.center_y()) {
        return after.is_attached;
    }
    if gap_em < MAX_DIGIT_GROUP_SPACE_EM {
        return true;
    }
    let (before_text, after_text) = (content.get_word_text(before), content.get_word_text(after));
    if left.word_count() == 1 && text::is_bullet(before_text) && !text::is_bullet(after_text) {
        return gap_em < MAX_BULLET_INDENT_EM;
    }
    if left.word_count() == 1 && text::is_currency_sign(before_text) && text::is_value([after_text]) {
        return gap_em < MAX_CURRENCY_INDENT_EM;
    }
    let max_gap_em =
        if left.word_count() > 3 && text::ends_sentence(before_text) && !text::is_value([after_text]) {
            MAX_SENTENCE_SPACE_EM
        } else if before.style.is_code {
            MAX_MONOSPACED_SPACE_EM
        } else {
            MAX_SPACE_EM
        };
    let starts_amount = text::is_number(after_text) || text::is_currency_sign(after_text);
    let is_between_numbers =
        starts_amount && text::is_number(before_text) && !before_text.ends_with([',', '.']);
    gap_em < max_gap_em && !is_between_numbers && !are_tagged_as_different_cells(before, after)
}

fn are_tagged_as_different_cells(first: &Word, second: &Word) -> bool {
    first.tag.zip(second.tag).is_some_and(|(first, second)| {
        first.role == StructureRole::TableCell && first.element_id != second.element_id
    })
}
