//! Builds text lines, with their words in logical order.

use std::ops::Range;

use plainleaf_model::{PageContent, Rect, Word};

use super::direction::{PageDirection, sort_logically};
use super::font::measure_font;
use super::formulas::join_stacked_parts;
use super::fragments::{Fragment, build_fragments};
use super::neighbors::{MAX_LABEL_GAP_EM, is_label, link_fragments};
use crate::element::Font;
use crate::marker::Marker;

/// Justification stretches a space to about 2 em at most. A wider gap is a tab stop.
pub const MIN_TAB_GAP_EM: f32 = 2.5;

#[derive(Debug, Clone)]
pub struct Line {
    /// Indexes into [`PageLines::word_indexes`]. Never empty.
    pub words: Range<usize>,
    /// Mirrored on a right-to-left page.
    pub bounds: Rect,
    pub baseline: f32,
    pub font: Font,
    /// The position in the drawing order.
    pub draw_index: u32,
    pub has_tab_gap: bool,
    /// The index of the word that is this line's enlarged first letter.
    pub drop_cap: Option<u32>,
    /// The list label that the line appears to start with.
    pub marker: Option<Marker>,
    /// Where the text after the list label starts.
    pub text_left: f32,
}

/// The upright lines of a page outside its tables, sorted by baseline.
pub struct PageLines<'a> {
    pub page: &'a PageContent,
    pub direction: PageDirection,
    pub word_indexes: Vec<u32>,
    pub lines: Vec<Line>,
}

impl<'a> PageLines<'a> {
    pub fn build(page: &'a PageContent, is_excluded: &[bool], direction: PageDirection) -> Self {
        let mut fragments = join_stacked_parts(page, build_fragments(page, is_excluded));
        fragments.sort_by(|first, second| first.baseline.total_cmp(&second.baseline));
        let next_indexes = link_fragments(page, &fragments);
        let mut is_line_start = vec![true; fragments.len()];
        for &next_index in next_indexes.iter().flatten() {
            is_line_start[next_index] = false;
        }
        let word_indexes = Vec::with_capacity(page.words.len());
        let mut result = Self { page, direction, word_indexes, lines: Vec::with_capacity(fragments.len()) };
        for start_index in (0..fragments.len()).filter(|&index| is_line_start[index]) {
            let chain = std::iter::successors(Some(start_index), |&index| next_indexes[index]);
            result.push_line(&fragments[start_index], chain.map(|index| &fragments[index]));
        }
        result.lines.sort_by(|first, second| first.baseline.total_cmp(&second.baseline));
        result
    }

    fn push_line<'f>(&mut self, first: &'f Fragment, fragments: impl Iterator<Item = &'f Fragment>) {
        let start = self.word_indexes.len();
        let (mut bounds, mut widest, mut has_tab_gap) = (first.bounds, first, false);
        for fragment in fragments {
            // The tab after a label is an indent.
            let min_gap_em = if self.word_indexes.len() == start + 1 && is_label(self.page, first) {
                MAX_LABEL_GAP_EM
            } else {
                MIN_TAB_GAP_EM
            };
            has_tab_gap |= fragment.bounds.left - bounds.right > min_gap_em * fragment.font_size;
            bounds = bounds.union(&fragment.bounds);
            if fragment.bounds.width() > widest.bounds.width() {
                widest = fragment;
            }
            self.word_indexes.extend(fragment.words.clone());
        }
        sort_logically(self.page, &mut self.word_indexes[start..], self.direction);
        let font = measure_font(self.page, &self.word_indexes[start..]);
        // Tall symbols and scripts would make successive lines overlap.
        bounds.top = widest.baseline - 0.8 * font.size;
        bounds.bottom = widest.baseline + 0.2 * font.size;
        let bounds = self.mirror(bounds);
        self.lines.push(Line {
            words: start..self.word_indexes.len(),
            bounds,
            baseline: widest.baseline,
            font,
            draw_index: widest.words.start,
            has_tab_gap,
            drop_cap: None,
            marker: None,
            text_left: bounds.left,
        });
    }

    /// Converts page coordinates to the coordinates of [`Line::bounds`], and back.
    pub fn mirror(&self, bounds: Rect) -> Rect {
        if self.direction == PageDirection::RightToLeft {
            Rect { left: self.page.width - bounds.right, right: self.page.width - bounds.left, ..bounds }
        } else {
            bounds
        }
    }

    pub fn get_word_indexes(&self, line: &Line) -> &[u32] {
        &self.word_indexes[line.words.clone()]
    }

    pub fn iter_words(&self, line: &Line) -> impl DoubleEndedIterator<Item = &'a Word> {
        let page = self.page;
        self.get_word_indexes(line).iter().map(move |&index| &page.words[index as usize])
    }

    pub fn get_first_word(&self, line: &Line) -> &'a Word {
        &self.page.words[self.word_indexes[line.words.start] as usize]
    }

    pub fn get_last_word(&self, line: &Line) -> &'a Word {
        &self.page.words[self.word_indexes[line.words.end - 1] as usize]
    }

    pub fn get_first_text(&self, line: &Line) -> &'a str {
        self.page.get_word_text(self.get_first_word(line))
    }

    pub fn get_last_text(&self, line: &Line) -> &'a str {
        self.page.get_word_text(self.get_last_word(line))
    }
}
