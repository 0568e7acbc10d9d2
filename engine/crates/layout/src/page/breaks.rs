//! Classifies the break between each two lines of a stack: a wrap, a hard break, or a new paragraph.

use plainleaf_model::{Rect, StructureRole};

use super::contents::is_contents_entry;
use super::lines::{Line, PageLines};
use super::stacks::{PITCH_TOLERANCE, find_median};
use crate::characters::{ends_sentence, is_checkbox, is_cjk, is_hyphen, starts_lowercase};
use crate::marker::{MarkerKind, SHAPE_BULLET, is_bullet_glyph, starts_with_caption_label};

/// A paragraph indent is 1 em or more. Smaller offsets are side bearings, hung quotes or OCR jitter.
pub const MIN_INDENT_EM: f32 = 0.6;
/// The room that a word needs beyond its own width to be sure to fit: a space, and the slack of ragged setting.
const FIT_MARGIN_EM: f32 = 1.0;
/// A stack narrower than this, in a column twice as wide, is an address or a list of names unless it reads on.
const MAX_SHORT_STACK_WIDTH_EM: f32 = 22.0;
/// Lines this far apart with a forced break between them are separate paragraphs.
const MAX_HARD_BREAK_PITCH_EM: f32 = 1.7;
/// A line under this fraction of the next one was ended on purpose, even in mid-sentence.
const MAX_SHORT_LINE_FRACTION: f32 = 0.55;
/// The longest of this many lines shows the measure where they stand.
const LOCAL_MEASURE_LINE_COUNT: usize = 4;
/// No measure is narrower than this, so a line that reads on in lowercase is short only below it.
const MAX_SHORT_LINE_WIDTH_EM: f32 = 14.0;
/// A line in mid-sentence that falls short of the measure by less than this fraction was wrapped.
const MAX_RAGGED_FRACTION: f32 = 0.25;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Break {
    Wrap,
    Hard,
    Paragraph,
}

/// The lines of one stack, with the measures that their breaks are judged against.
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
        let starts_mid_sentence = |line: &&&Line| continues_sentence(page_lines.get_first_text(line));
        let is_line_list = bounds.width() < MAX_SHORT_LINE_WIDTH_EM * lines[0].font.size
            && !lines.iter().any(is_prose_line)
            && lines.iter().filter(starts_mid_sentence).count() < 2;
        Self { page_lines, lines, bounds, column, is_line_list }
    }

    /// Returns the break before each line.
    pub fn classify_breaks(&self) -> Vec<Break> {
        let mut pitches: Vec<f32> =
            self.lines.windows(2).map(|pair| pair[1].baseline - pair[0].baseline).collect();
        let pitch = find_median(&mut pitches).unwrap_or_default();
        let mut breaks = vec![Break::Paragraph];
        let mut start_index = 0;
        for index in 1..self.lines.len() {
            let kind = self.classify_break(start_index, index, pitch, breaks[index - 1] == Break::Wrap);
            if kind == Break::Paragraph {
                start_index = index;
            }
            breaks.push(kind);
        }
        self.keep_longest_lines(&mut breaks);
        breaks
    }

    /// Among lines that mostly end on purpose, the longest ones do too, although they leave no room.
    fn keep_longest_lines(&self, breaks: &mut [Break]) {
        let mut lines = self.lines.iter();
        for paragraph in breaks.chunk_by_mut(|_, next| *next != Break::Paragraph) {
            let hard_count = paragraph.iter().filter(|&&kind| kind == Break::Hard).count();
            let is_line_list = hard_count >= 2 && 2 * hard_count >= paragraph.len();
            for (kind, line) in paragraph.iter_mut().zip(&mut lines) {
                if is_line_list
                    && *kind == Break::Wrap
                    && self.page_lines.get_first_text(line).starts_with(char::is_uppercase)
                {
                    *kind = Break::Hard;
                }
            }
        }
    }

    /// Classifies the break before the line at `index`, in the paragraph that starts at `start_index`.
    fn classify_break(&self, start_index: usize, index: usize, stack_pitch: f32, is_in_prose: bool) -> Break {
        let (first, previous, line) = (self.lines[start_index], self.lines[index - 1], self.lines[index]);
        let previous_text = self.get_ending(previous);
        let text = self.page_lines.get_first_text(line);
        let pitch = line.baseline - previous.baseline;
        let is_spaced = pitch > PITCH_TOLERANCE * stack_pitch;
        let is_sentence_end = ends_sentence(previous_text);
        let reads_on = !is_sentence_end
            && continues_sentence(text)
            && line.marker.is_none()
            && !(previous.has_tab_gap && is_spaced);
        let width = previous.bounds.width();
        let is_verse =
            !is_in_prose && previous_text.ends_with([',', ';']) && self.is_short_stack(line.font.size);
        let may_be_forced = if reads_on && !is_verse {
            width
                < (MAX_SHORT_LINE_FRACTION * line.bounds.width())
                    .min(MAX_SHORT_LINE_WIDTH_EM * line.font.size)
                && !is_centered(previous, line)
        } else {
            is_sentence_end
                || line.marker.is_some()
                || !is_in_prose
                || width < (1.0 - MAX_RAGGED_FRACTION) * self.bounds.width()
                || self.changes_style(previous, line)
        };
        let is_forced = may_be_forced && self.is_break_forced(index, is_in_prose);

        if is_contents_entry(self.page_lines, previous) {
            return if is_spaced || line.marker.is_some() || first.marker.is_some() {
                Break::Paragraph
            } else {
                Break::Hard
            };
        }
        if line.marker.is_some()
            && self.starts_list_item(first, line, is_forced || is_sentence_end || is_spaced)
        {
            return Break::Paragraph;
        }
        let is_divided =
            previous_text.strip_suffix(is_hyphen).is_some_and(|head| head.ends_with(char::is_alphabetic));
        if (reads_on && !is_forced) || (is_divided && !is_spaced) {
            return Break::Wrap;
        }
        let is_boundary = is_forced || is_sentence_end;
        if is_spaced
            || self.changes_element(previous, line)
            || (self.changes_style(previous, line)
                && (is_boundary || (previous.font.is_bold && first.font.is_bold)))
            || self.changes_indent(start_index, index, is_boundary)
            || (is_boundary && self.starts_labelled_paragraph(line))
        {
            return Break::Paragraph;
        }
        if text.starts_with(is_checkbox) {
            return Break::Hard;
        }
        if !is_forced {
            return if previous.has_tab_gap
                && !is_in_prose
                && (line.bounds.left - previous.bounds.left).abs() < line.font.size
            {
                Break::Hard
            } else {
                Break::Wrap
            };
        }
        let is_loose = pitch > MAX_HARD_BREAK_PITCH_EM * line.font.size;
        let is_after_prose =
            is_sentence_end && (index - start_index > 1 || !self.is_short_stack(line.font.size));
        if is_after_prose || is_loose { Break::Paragraph } else { Break::Hard }
    }

    /// Returns the last word of `line`, skipping a note reference.
    fn get_ending(&self, line: &Line) -> &str {
        let mut words = self.page_lines.iter_words(line).rev();
        let word =
            words.find(|word| !word.is_attached || line.baseline - word.baseline < 0.2 * line.font.size);
        word.map_or("", |word| self.page_lines.page.get_word_text(word))
    }

    pub fn is_short_stack(&self, em: f32) -> bool {
        self.is_line_list
            || (self.bounds.width() < MAX_SHORT_STACK_WIDTH_EM * em
                && 2.0 * self.bounds.width() < self.column.width())
    }

    /// Whether the first word of the line at `index` would have fitted on the line before it.
    /// `is_in_prose` states that the line before it continues a wrapped line.
    fn is_break_forced(&self, index: usize, is_in_prose: bool) -> bool {
        let (previous, line) = (self.lines[index - 1], self.lines[index]);
        let em = line.font.size;
        if self.is_line_list {
            return true;
        }
        let room = if !is_in_prose && (is_centered(previous, line) || self.is_short_stack(em)) {
            self.column.width() - previous.bounds.width()
        } else if self.lines.len() == 2 && line.bounds.width() < previous.bounds.width() {
            // The longer of two lines says nothing about the measure.
            (self.column.right - previous.bounds.right) - MAX_RAGGED_FRACTION * self.column.width()
        } else if is_in_prose {
            // Beside a picture the measure is narrower than the stack.
            let nearby_lines = self.lines[..index].iter().rev().take(LOCAL_MEASURE_LINE_COUNT);
            nearby_lines.map(|nearby| nearby.bounds.right - previous.bounds.right).fold(0.0, f32::max)
        } else {
            self.bounds.right - previous.bounds.right
        };
        room > self.measure_first_word(line) + FIT_MARGIN_EM * em
    }

    /// Returns the width of the unbreakable start of `line`.
    pub fn measure_first_word(&self, line: &Line) -> f32 {
        if self.page_lines.get_first_text(line).starts_with(is_cjk) {
            return 2.0 * line.font.size;
        }
        let attached_words = self.page_lines.iter_words(line).skip(1).take_while(|word| word.is_attached);
        self.page_lines.get_first_word(line).bounds.width()
            + attached_words.map(|word| word.bounds.width()).sum::<f32>()
    }

    /// A number or dash can also start a wrapped line, as in "see section / 3. The".
    fn starts_list_item(&self, first: &Line, line: &Line, is_boundary: bool) -> bool {
        let Some(marker) = line.marker else { return false };
        let em = line.font.size;
        let is_bullet_glyph = matches!(marker.kind, MarkerKind::Bullet(glyph) if is_bullet_glyph(glyph) || glyph == SHAPE_BULLET);
        let is_sibling = first.marker.is_some_and(|open| {
            open.kind == marker.kind
                && (marker.ordinal == open.ordinal + 1
                    || (line.bounds.left - first.bounds.left).abs() < MIN_INDENT_EM * em)
        });
        let label_right = self.page_lines.mirror(self.page_lines.get_first_word(line).bounds).right;
        let is_tabbed = line.text_left - label_right > MIN_INDENT_EM * em;
        let is_outdented = first.marker.is_some()
            && line.bounds.left < first.text_left - MIN_INDENT_EM * em
            && line.bounds.left < first.bounds.left + em;
        // An initial, as in "J. Smith", follows a period without starting a list.
        let is_initial =
            matches!(marker.kind, MarkerKind::Letter { is_uppercase: true, .. }) && marker.ordinal > 1;
        is_bullet_glyph
            || is_sibling
            || is_tabbed
            || (!is_initial && (is_boundary || (is_outdented && marker.ordinal > 0)))
    }

    fn changes_element(&self, previous: &Line, line: &Line) -> bool {
        match (self.page_lines.get_last_word(previous).tag, self.page_lines.get_first_word(line).tag) {
            (Some(before), Some(after)) => {
                let is_heading = |role| matches!(role, StructureRole::Title | StructureRole::Heading(_));
                before.element_id != after.element_id && (is_heading(before.role) || is_heading(after.role))
            }
            _ => false,
        }
    }

    /// Whether a line set wholly in one style meets text in another, as at a heading.
    fn changes_style(&self, previous: &Line, line: &Line) -> bool {
        let (last_word, first_word) =
            (self.page_lines.get_last_word(previous), self.page_lines.get_first_word(line));
        let is_style_continued = last_word.font_id == first_word.font_id
            && last_word.color == first_word.color
            && last_word.style.is_bold == first_word.style.is_bold;
        let has_link = last_word.link_index.is_some() || first_word.link_index.is_some();
        let is_other_face = (previous.font.id, previous.font.color) != (line.font.id, line.font.color);
        !is_style_continued
            && (previous.font.is_bold != line.font.is_bold
                || (is_other_face && previous.font.is_uniform && !has_link))
    }

    fn changes_indent(&self, start_index: usize, index: usize, is_boundary: bool) -> bool {
        let (first, previous, line) = (self.lines[start_index], self.lines[index - 1], self.lines[index]);
        let tolerance = MIN_INDENT_EM * line.font.size;
        let offset = line.bounds.left - previous.bounds.left;
        let is_flush_right = self.is_short_stack(line.font.size)
            && (line.bounds.right - previous.bounds.right).abs() < tolerance / 2.0;
        if offset.abs() < tolerance || is_centered(previous, line) || is_flush_right {
            return false;
        }
        if index - start_index > 1 {
            // The second line fixes the paragraph's edge, unless the text flows around a picture.
            let is_kept = self
                .lines
                .get(index + 1)
                .is_some_and(|next| (next.bounds.left - line.bounds.left).abs() < tolerance);
            return is_boundary || (offset < 0.0 && !is_kept);
        }
        // A first line may be indented or hang, so only a break that the text itself makes counts.
        let is_hanging = first.marker.is_some() && (line.bounds.left - first.text_left).abs() < tolerance;
        let returns_to_edge = self
            .lines
            .get(index + 1)
            .is_some_and(|next| (next.bounds.left - previous.bounds.left).abs() < tolerance);
        let is_full = self.bounds.right - line.bounds.right < tolerance;
        !is_hanging
            && is_boundary
            && ((offset > 0.0 && returns_to_edge && is_full) || self.is_break_forced(index, false))
    }

    /// Whether `line` starts with a caption label or a raised note number.
    fn starts_labelled_paragraph(&self, line: &Line) -> bool {
        let first_word = self.page_lines.get_first_word(line);
        if line.baseline - first_word.baseline > 0.2 * line.font.size && !line.font.is_estimated {
            return true;
        }
        let Some(second_word) = self.page_lines.iter_words(line).nth(1) else { return false };
        let page = self.page_lines.page;
        let number = page.get_word_text(second_word);
        number.ends_with([':', '.'])
            && starts_with_caption_label(&format!("{} {number}", page.get_word_text(first_word)))
    }
}

/// An email or web address is in lowercase even where it starts a line of its own.
fn continues_sentence(word: &str) -> bool {
    starts_lowercase(word) && !word.contains('@') && !word.starts_with("www.")
}

fn is_centered(first: &Line, second: &Line) -> bool {
    let tolerance = MIN_INDENT_EM * second.font.size;
    (first.bounds.center_x() - second.bounds.center_x()).abs() < tolerance / 2.0
        && (first.bounds.left - second.bounds.left).abs() >= tolerance
}
