//! Measures the lines of a stack: how much room each leaves, and whether the next word would have fitted there.

use plainleaf_model::{Rect, is_cjk};

use super::lines::{Line, PageLines};
use crate::characters::{continues_sentence, ends_sentence};
use crate::element::MIN_INDENT_EM;

/// The room that a word needs beyond its own width to be sure to fit: a space, and the slack of ragged setting.
const FIT_MARGIN_EM: f32 = 1.0;
/// A stack narrower than this, in a column twice as wide, does not fill a measure of its own.
const MAX_SHORT_STACK_WIDTH_EM: f32 = 22.0;
/// Running text is rarely set narrower than this, about 30 characters.
pub const MIN_PROSE_WIDTH_EM: f32 = 14.0;
/// The longest of this many lines shows the measure where they stand.
const LOCAL_MEASURE_LINE_COUNT: usize = 4;
/// A wrapped line falls short of the measure by less than this fraction.
pub const MAX_RAGGED_FRACTION: f32 = 0.25;
/// CJK text breaks anywhere, except that punctuation stays with the character before it.
const CJK_UNBREAKABLE_WIDTH_EM: f32 = 2.0;

/// The lines of one stack, from top to bottom. Never empty.
pub struct StackLines<'a> {
    pub page_lines: &'a PageLines<'a>,
    pub lines: Vec<&'a Line>,
    pub bounds: Rect,
    pub column: Rect,
    /// The stack is narrow and has no sentence, like an address or the entries of a sidebar.
    is_line_list: bool,
}

impl<'a> StackLines<'a> {
    pub fn new(page_lines: &'a PageLines<'a>, lines: Vec<&'a Line>, bounds: Rect, column: Rect) -> Self {
        let is_prose_line = |line: &&Line| {
            ends_sentence(page_lines.get_last_text(line))
                || page_lines.get_first_text(line).starts_with(is_cjk)
                || line.marker.is_some()
        };
        let first_words = lines.iter().map(|line| page_lines.get_first_text(line));
        let is_line_list = bounds.width() < MIN_PROSE_WIDTH_EM * lines[0].font.size
            && !lines.iter().any(is_prose_line)
            && first_words.filter(|word| continues_sentence(word)).count() <= 1;
        Self { page_lines, lines, bounds, column, is_line_list }
    }

    pub fn is_short(&self) -> bool {
        let width = self.bounds.width();
        self.is_line_list
            || (width < MAX_SHORT_STACK_WIDTH_EM * self.lines[0].font.size
                && 2.0 * width < self.column.width())
    }

    /// Whether the first word of the line at `index` would have fitted on the line before it.
    /// `is_in_prose` states that the line before it continues a wrapped line.
    pub fn has_room_before(&self, index: usize, is_in_prose: bool) -> bool {
        let (previous, line) = (self.lines[index - 1], self.lines[index]);
        let room = if self.is_line_list {
            f32::INFINITY
        } else if is_in_prose {
            // Beside a picture the measure is narrower than the stack.
            let nearby_lines = self.lines[..index].iter().rev().take(LOCAL_MEASURE_LINE_COUNT);
            let right_edge = nearby_lines.map(|nearby| nearby.bounds.right).fold(f32::MIN, f32::max);
            right_edge.min(self.bounds.right) - previous.bounds.right
        } else if is_centered(previous, line) || self.is_short() {
            self.column.width() - previous.bounds.width()
        } else if self.lines.len() == 2 && line.bounds.width() < previous.bounds.width() {
            // The longer of two lines says nothing about the measure.
            self.column.right - previous.bounds.right - MAX_RAGGED_FRACTION * self.column.width()
        } else {
            self.bounds.right - previous.bounds.right
        };
        room > self.measure_first_word(line) + FIT_MARGIN_EM * line.font.size
    }

    /// Returns the width of the unbreakable start of `line`.
    pub fn measure_first_word(&self, line: &Line) -> f32 {
        if self.page_lines.get_first_text(line).starts_with(is_cjk) {
            return CJK_UNBREAKABLE_WIDTH_EM * line.font.size;
        }
        let attached_words = self.page_lines.iter_words(line).skip(1).take_while(|word| word.is_attached);
        self.page_lines.get_first_word(line).bounds.width()
            + attached_words.map(|word| word.bounds.width()).sum::<f32>()
    }
}

pub fn is_centered(first: &Line, second: &Line) -> bool {
    let center_distance = (first.bounds.center_x() - second.bounds.center_x()).abs();
    center_distance < MIN_INDENT_EM * second.font.size / 2.0 && !is_left_aligned(first, second)
}

pub fn is_left_aligned(first: &Line, second: &Line) -> bool {
    (first.bounds.left - second.bounds.left).abs() < MIN_INDENT_EM * second.font.size
}
