//! Groups consecutively drawn words into fragments: pieces of a line that cannot contain a gutter.

use std::ops::Range;

use plainleaf_model::{PageContent, Rect, Word};

/// A word space is 0.2 to 0.6 em, and columns are set at least about 1 em apart.
pub const MAX_WORD_GAP_EM: f32 = 0.7;
/// Successive lines do not overlap, while scripts and the parts of a fraction overlap their line by this much.
const MIN_SCRIPT_OVERLAP_EM: f32 = 0.28;
/// A subscript or denominator is drawn after, and starts under, the superscript or numerator.
const MAX_SCRIPT_BACKTRACK_EM: f32 = 5.0;
/// The limits of a displayed sum stand about 1.3 em from its baseline.
const MAX_OPERATOR_OFFSET_EM: f32 = 1.5;
const LARGE_OPERATORS: [char; 7] = ['∑', '∏', '∫', '∮', '⋃', '⋂', '√'];
/// Words within this distance share a baseline, allowing for OCR jitter.
pub const BASELINE_TOLERANCE_EM: f32 = 0.25;
/// Second-level scripts are half the text size. A larger ratio is a drop cap or unrelated display text.
pub const MAX_SIZE_RATIO: f32 = 2.2;
/// A word smaller than this fraction of its line is a script, and does not move the baseline.
pub const MAX_SCRIPT_SIZE_RATIO: f32 = 0.87;

#[derive(Debug, Clone)]
pub struct Fragment {
    /// Indexes into the page's words.
    pub words: Range<u32>,
    pub bounds: Rect,
    pub baseline: f32,
    pub font_size: f32,
}

impl Fragment {
    fn new(word_index: u32, word: &Word) -> Self {
        Self {
            words: word_index..word_index + 1,
            bounds: word.bounds,
            baseline: word.baseline,
            font_size: word.font_size,
        }
    }

    /// The vertical overlap with text of `font_size` on `baseline`, in ems of the smaller of the two.
    pub fn get_overlap_em(&self, baseline: f32, font_size: f32) -> f32 {
        let top = (self.baseline - 0.8 * self.font_size).max(baseline - 0.8 * font_size);
        let bottom = (self.baseline + 0.2 * self.font_size).min(baseline + 0.2 * font_size);
        (bottom - top) / self.font_size.min(font_size)
    }

    pub fn is_drawn_next_to(&self, other: &Self) -> bool {
        self.words.end == other.words.start || other.words.end == self.words.start
    }

    fn can_append(&self, previous: &Word, word: &Word, text: &str) -> bool {
        let em = self.font_size.max(word.font_size);
        let gap = word.bounds.left - self.bounds.right;
        if gap > MAX_WORD_GAP_EM * em || em > MAX_SIZE_RATIO * self.font_size.min(word.font_size) {
            return false;
        }
        if (word.baseline - previous.baseline).abs() <= BASELINE_TOLERANCE_EM * em {
            return word.bounds.center_x() >= previous.bounds.left;
        }
        // A large operator hangs from an origin above its line, and its limits stand clear of the line.
        let is_limit = word.font_size < MAX_SCRIPT_SIZE_RATIO * em
            && word.bounds.width() <= MAX_SCRIPT_BACKTRACK_EM * em
            && (gap >= 0.0 || (previous.baseline - self.baseline).abs() > BASELINE_TOLERANCE_EM * em);
        let is_operator_part = (is_limit || text.starts_with(LARGE_OPERATORS))
            && (word.baseline - self.baseline).abs() <= MAX_OPERATOR_OFFSET_EM * em;
        (is_operator_part || self.get_overlap_em(word.baseline, word.font_size) >= MIN_SCRIPT_OVERLAP_EM)
            && word.bounds.left > self.bounds.left + BASELINE_TOLERANCE_EM * word.font_size
            && gap > -MAX_SCRIPT_BACKTRACK_EM * em
    }

    fn append(&mut self, word: &Word) {
        let is_same_baseline =
            (word.baseline - self.baseline).abs() <= BASELINE_TOLERANCE_EM * self.font_size;
        // A line can start with a note reference, which the first full-size word replaces as the anchor.
        let is_larger = self.font_size < MAX_SCRIPT_SIZE_RATIO * word.font_size
            && (is_same_baseline || word.bounds.width() > self.bounds.width() || self.words.len() == 1);
        if is_larger || (is_same_baseline && word.font_size >= MAX_SCRIPT_SIZE_RATIO * self.font_size) {
            self.baseline = word.baseline;
            self.font_size = word.font_size;
        }
        self.bounds = self.bounds.union(&word.bounds);
        self.words.end += 1;
    }
}

/// Returns the fragments of the upright words that are not excluded, in drawing order.
pub fn build_fragments(page: &PageContent, is_excluded: &[bool]) -> Vec<Fragment> {
    let words = &page.words;
    let mut fragments: Vec<Fragment> = Vec::with_capacity(words.len() / 4);
    for (index, word) in words.iter().enumerate() {
        if is_excluded[index] || word.quarter_turns != 0 {
            continue;
        }
        match fragments.last_mut() {
            Some(last)
                if last.words.end as usize == index
                    && last.can_append(&words[index - 1], word, page.get_word_text(word)) =>
            {
                last.append(word);
            }
            _ => fragments.push(Fragment::new(index as u32, word)),
        }
    }
    fragments
}
