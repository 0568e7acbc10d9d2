//! The page in the terms that table detection uses: phrases, lines and rulings.

mod justification;
mod lines;
mod phrases;
mod pieces;
mod rulings;
pub mod scan_layer;
#[cfg(test)]
mod scan_layer_tests;
mod shading;
#[cfg(test)]
mod tests;

use std::ops::Range;

use plainleaf_model::{PageContent, PageMethod, Rect, StructureRole, Word};

use crate::{TableRegion, text};
pub use lines::{Line, compute_bounds, group_lines, is_centered_row};
pub use phrases::{MAX_MONOSPACED_SPACE_EM, Phrase};
pub use pieces::{split_at_narrow_gutters, split_before_values};
pub use rulings::{RULING_TOLERANCE, Rulings, Segment};

/// A line of running text has at least this many words and this width. Most cells have fewer.
const MIN_PROSE_WORD_COUNT: usize = 4;
const MIN_PROSE_WIDTH_EM: f32 = 10.0;

/// A ruling that covers this share of a table's width belongs to the whole table.
const MIN_RULE_COVERAGE: f32 = 0.8;
/// Ten ideographs in UTF-8.
const MIN_UNSPACED_PROSE_BYTE_COUNT: usize = 30;
/// A typed rule above or below a table takes one line of its own.
const TYPED_RULE_MARGIN_EM: f32 = 1.5;

/// Running headers and footers lie within this share of the page's height from its edge.
const PAGE_MARGIN_SHARE: f32 = 0.13;
/// A table that continues from the previous page starts within this share of the height, under a running head at most.
pub const MAX_PAGE_START_SHARE: f32 = 0.25;

fn is_recognized(content: &PageContent) -> bool {
    content.method == PageMethod::Ocr || content.is_text_invisible
}

pub struct PageIndex<'a> {
    pub content: &'a PageContent,
    pub horizontal_rulings: Rulings,
    pub vertical_rulings: Rulings,
    /// Indexes into [`PageContent::words`], ordered so that the words of a [`Phrase`] are adjacent.
    word_order: Vec<u32>,
    /// Sorted by baseline.
    filler_words: Vec<u32>,
}

impl<'a> PageIndex<'a> {
    /// Returns the index and the page's lines from top to bottom.
    pub fn build(content: &'a PageContent) -> (Self, Vec<Line>) {
        let mut filler_words = phrases::find_filler_words(content);
        let (horizontal_rulings, vertical_rulings) = rulings::collect_rulings(content, &filler_words);
        let chains = phrases::chain_words(content, &filler_words, &vertical_rulings);
        let mut lines = group_lines(justification::join_stretched_lines(content, &chains, &vertical_rulings));
        let word_order = phrases::join_neighbors(content, &mut lines, &vertical_rulings);
        let get_baseline = |index: &u32| content.words[*index as usize].baseline;
        filler_words.sort_by(|first, second| get_baseline(first).total_cmp(&get_baseline(second)));
        (Self { content, horizontal_rulings, vertical_rulings, word_order, filler_words }, lines)
    }

    /// Whether sizes and positions are a recognizer's estimates, from OCR or from the text layer of a scan.
    pub fn is_recognized(&self) -> bool {
        is_recognized(self.content)
    }

    /// Whether `bounds` reach into the top or bottom margin, where running headers and footers are.
    pub fn is_in_margin(&self, bounds: Rect) -> bool {
        let margin = self.content.height * PAGE_MARGIN_SHARE;
        bounds.top < margin || bounds.bottom > self.content.height - margin
    }

    /// Whether `bounds` start high enough to continue a table from the previous page.
    pub fn is_near_top(&self, bounds: Rect) -> bool {
        bounds.top <= self.content.height * MAX_PAGE_START_SHARE
    }

    pub fn get_word_indexes(&self, phrase: &Phrase) -> &[u32] {
        &self.word_order[phrase.start..phrase.end]
    }

    /// Returns the word at `position`, which counts like [`Phrase::start`].
    pub fn get_word(&self, position: usize) -> &'a Word {
        &self.content.words[self.word_order[position] as usize]
    }

    pub fn get_text(&self, position: usize) -> &'a str {
        self.content.get_word_text(self.get_word(position))
    }

    pub fn iter_texts(&self, phrase: &Phrase) -> impl Iterator<Item = &'a str> {
        (phrase.start..phrase.end).map(|position| self.get_text(position))
    }

    /// Returns the phrase made of the words at `positions`, which must not be empty.
    pub fn slice_phrase(&self, positions: Range<usize>) -> Phrase {
        let mut phrase = Phrase::from_word(self.get_word(positions.start), positions.start);
        for position in positions.skip(1) {
            phrase.append(&Phrase::from_word(self.get_word(position), position));
        }
        phrase
    }

    pub fn is_value(&self, phrase: &Phrase) -> bool {
        text::is_value(self.iter_texts(phrase))
    }

    /// Whether `phrase` is a value other than a year.
    pub fn is_quantity(&self, phrase: &Phrase) -> bool {
        self.is_value(phrase) && !self.iter_texts(phrase).any(text::is_year)
    }

    pub fn is_bold(&self, phrase: &Phrase) -> bool {
        self.get_word(phrase.start).style.is_bold
    }

    pub fn is_prose(&self, phrase: &Phrase) -> bool {
        let width_em = phrase.bounds.width() / phrase.font_size;
        // Chinese, Japanese and Thai have no spaces, so one word fills a line.
        let is_unspaced = || {
            self.iter_texts(phrase)
                .any(|word| word.len() >= MIN_UNSPACED_PROSE_BYTE_COUNT && !word.is_ascii())
        };
        width_em >= MIN_PROSE_WIDTH_EM
            && (phrase.word_count() >= MIN_PROSE_WORD_COUNT || is_unspaced())
            && self.iter_texts(phrase).filter(|word| text::is_number(word)).count() * 2 < phrase.word_count()
    }

    pub fn is_tagged_cell(&self, phrase: &Phrase) -> bool {
        self.get_word(phrase.start).tag.is_some_and(|tag| tag.role == StructureRole::TableCell)
    }

    /// A tab can separate a caption's label from its text, but a row that starts with "Table 1" has more cells.
    pub fn is_caption_or_note(&self, line: &Line) -> bool {
        let mut words = line.phrases.iter().flat_map(|phrase| self.iter_texts(phrase));
        line.phrases.len() <= 3
            && words.next().is_some_and(|first| text::starts_caption_or_note(first, words.next()))
    }

    /// Whether a horizontal ruling at a y within `positions` covers most of `extent`. It may be in pieces.
    pub fn has_rule(&self, positions: Range<f32>, extent: Range<f32>) -> bool {
        let (mut position, mut covered_length) = (f32::NAN, 0.0);
        self.horizontal_rulings.find(positions, extent.clone()).any(|segment| {
            if segment.position != position {
                (position, covered_length) = (segment.position, 0.0);
            }
            covered_length += segment.measure_overlap(extent.start, extent.end);
            covered_length >= (extent.end - extent.start) * MIN_RULE_COVERAGE
        })
    }

    pub fn iter_filler_words(&self, bounds: Rect) -> impl Iterator<Item = u32> {
        let get_word = |index: u32| &self.content.words[index as usize];
        let start = self.filler_words.partition_point(|&index| get_word(index).baseline < bounds.top);
        self.filler_words[start..]
            .iter()
            .copied()
            .take_while(move |&index| get_word(index).baseline <= bounds.bottom)
            .filter(move |&index| get_word(index).bounds.horizontal_overlap(&bounds) > 0.0)
    }

    pub fn attach_filler_words(&self, tables: &mut [TableRegion]) {
        for table in tables {
            let margin =
                table.rows.iter().flatten().flatten().next().map_or(0.0, |&index| {
                    self.content.words[index as usize].font_size * TYPED_RULE_MARGIN_EM
                });
            let bounds =
                Rect { top: table.bounds.top - margin, bottom: table.bounds.bottom + margin, ..table.bounds };
            table.filler_words = self.iter_filler_words(bounds).collect();
        }
    }
}
