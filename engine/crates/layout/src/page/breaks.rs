//! Classifies the break between each two lines of a stack: a wrap, a hard break, or a new paragraph.

use plainleaf_model::{StructureRole, Word, compute_median};

use super::contents::is_contents_entry;
use super::formulas::is_equation;
use super::inline_text::MIN_SUPERSCRIPT_RISE_EM;
use super::lines::Line;
use super::stack_lines::{MAX_RAGGED_FRACTION, MIN_PROSE_WIDTH_EM, StackLines, is_centered, is_left_aligned};
use super::stacks::PITCH_TOLERANCE;
use crate::characters::{continues_sentence, ends_sentence, is_checkbox, is_hyphen};
use crate::element::MIN_INDENT_EM;
use crate::marker::{MarkerKind, SHAPE_BULLET, is_bullet_glyph, starts_with_caption_label};

/// Lines this far apart with a forced break between them are separate paragraphs.
const MAX_HARD_BREAK_PITCH_EM: f32 = 1.7;
/// A line under this fraction of the next one was ended on purpose, even in mid-sentence.
const MAX_SHORT_LINE_FRACTION: f32 = 0.55;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Break {
    Wrap,
    Hard,
    Paragraph,
}

/// The break between `previous` and `line`, in the paragraph that `first` starts.
struct LinePair<'a> {
    stack: &'a StackLines<'a>,
    /// The index of `line` in the stack.
    index: usize,
    first: &'a Line,
    previous: &'a Line,
    line: &'a Line,
    /// The last word of `previous`, before any note reference.
    ending: &'a str,
    /// `previous` continues a wrapped line.
    is_in_prose: bool,
    /// The lines are further apart than the stack's others.
    is_spaced: bool,
}

/// Returns the break before each line of `stack`.
pub fn classify_breaks(stack: &StackLines) -> Vec<Break> {
    let pitches = stack.lines.windows(2).map(|pair| pair[1].baseline - pair[0].baseline);
    let max_pitch = PITCH_TOLERANCE * compute_median(pitches).unwrap_or_default();
    let mut breaks = Vec::with_capacity(stack.lines.len());
    breaks.push(Break::Paragraph);
    let mut first = stack.lines[0];
    for index in 1..stack.lines.len() {
        let (previous, line) = (stack.lines[index - 1], stack.lines[index]);
        let last_word = stack
            .page_lines
            .iter_words(previous)
            .rfind(|word| !(word.is_attached && is_raised(word, previous)));
        let ending = last_word.map_or("", |word| stack.page_lines.page.get_word_text(word));
        let is_in_prose = breaks[index - 1] == Break::Wrap;
        let is_spaced = line.baseline - previous.baseline > max_pitch;
        let kind =
            LinePair { stack, index, first, previous, line, ending, is_in_prose, is_spaced }.classify();
        if kind == Break::Paragraph {
            first = line;
        }
        breaks.push(kind);
    }
    keep_longest_lines(stack, &mut breaks);
    separate_sentence_lines(stack, &mut breaks);
    breaks
}

/// Where every line is a sentence and most leave room, the longest lines are not wrapped either.
fn separate_sentence_lines(stack: &StackLines, breaks: &mut [Break]) {
    let wrap_count = breaks.iter().filter(|&&kind| kind == Break::Wrap).count();
    let is_sentence =
        |line: &&Line| line.marker.is_none() && ends_sentence(stack.page_lines.get_last_text(line));
    if 3 * wrap_count < breaks.len() && stack.lines.iter().all(is_sentence) {
        for kind in breaks.iter_mut().filter(|kind| **kind == Break::Wrap) {
            *kind = Break::Paragraph;
        }
    }
}

/// Among lines that mostly end on purpose, the longest ones do too, although they leave no room.
/// So does a short one before a lowercase entry, as in a list of ingredients.
fn keep_longest_lines(stack: &StackLines, breaks: &mut [Break]) {
    let starts_entry = |index: usize| {
        let (previous, line) = (stack.lines[index - 1], stack.lines[index]);
        stack.page_lines.get_first_text(line).starts_with(char::is_uppercase)
            || (is_left_aligned(previous, line)
                && previous.bounds.width() + stack.measure_first_word(line) + line.font.size
                    < stack.bounds.width())
    };
    let mut indexes = 0..;
    for paragraph in breaks.chunk_by_mut(|_, next| *next != Break::Paragraph) {
        let hard_count = paragraph.iter().filter(|&&kind| kind == Break::Hard).count();
        let is_line_list = hard_count >= 2 && 2 * hard_count >= paragraph.len();
        for (kind, index) in paragraph.iter_mut().zip(&mut indexes) {
            if is_line_list && *kind == Break::Wrap && starts_entry(index) {
                *kind = Break::Hard;
            }
        }
    }
}

pub fn is_raised(word: &Word, line: &Line) -> bool {
    line.baseline - word.baseline > MIN_SUPERSCRIPT_RISE_EM * line.font.size
}

impl LinePair<'_> {
    fn classify(&self) -> Break {
        let Self { stack, first, previous, line, is_spaced, .. } = *self;
        if is_contents_entry(stack.page_lines, previous) {
            return if is_spaced || line.marker.is_some() || first.marker.is_some() {
                Break::Paragraph
            } else {
                Break::Hard
            };
        }
        let is_forced = self.is_forced();
        let is_boundary = is_forced || ends_sentence(self.ending);
        // The box that ends a proof stands at the right margin, so that its line looks full.
        let ends_proof = previous.has_tab_gap && matches!(self.ending, "■" | "∎");
        if ends_proof || self.starts_list_item(is_boundary || is_spaced) {
            return Break::Paragraph;
        }
        if is_equation(stack.page_lines, previous) && is_equation(stack.page_lines, line) {
            return Break::Hard;
        }
        let is_word_divided =
            self.ending.strip_suffix(is_hyphen).is_some_and(|head| head.ends_with(char::is_alphabetic));
        if (self.continues_sentence() && !is_forced) || (is_word_divided && !is_spaced) {
            return Break::Wrap;
        }
        let ends_bold_paragraph = first.font.is_bold && previous.font.is_bold;
        if is_spaced
            || self.changes_element(is_boundary)
            || (self.changes_style() && (is_boundary || ends_bold_paragraph))
            || self.changes_indent(is_boundary)
            || (is_boundary && self.starts_labelled_paragraph())
        {
            return Break::Paragraph;
        }
        let is_form_row = stack.page_lines.get_first_text(line).starts_with(is_checkbox);
        let follows_tabbed_row = previous.has_tab_gap && !self.is_in_prose && is_left_aligned(previous, line);
        if !is_forced {
            return if is_form_row || follows_tabbed_row { Break::Hard } else { Break::Wrap };
        }
        let is_loose = line.baseline - previous.baseline > MAX_HARD_BREAK_PITCH_EM * line.font.size;
        let ends_prose = ends_sentence(self.ending) && !(self.is_second_line() && stack.is_short());
        if (ends_prose || is_loose) && !is_form_row { Break::Paragraph } else { Break::Hard }
    }

    fn is_second_line(&self) -> bool {
        std::ptr::eq(self.first, self.previous)
    }

    fn continues_sentence(&self) -> bool {
        let follows_displayed_formula = self.previous.has_tab_gap && self.is_spaced;
        continues_sentence(self.stack.page_lines.get_first_text(self.line))
            && !ends_sentence(self.ending)
            && self.line.marker.is_none()
            && !follows_displayed_formula
    }

    /// Whether `previous` was ended on purpose. In mid-sentence that takes more than room for the next word.
    fn is_forced(&self) -> bool {
        let Self { stack, previous, line, is_in_prose, .. } = *self;
        let width = previous.bounds.width();
        let is_verse = !is_in_prose && self.ending.ends_with([',', ';']) && stack.is_short();
        let is_plausible = if self.continues_sentence() && !is_verse {
            let max_width =
                (MAX_SHORT_LINE_FRACTION * line.bounds.width()).min(MIN_PROSE_WIDTH_EM * line.font.size);
            width < max_width && !is_centered(previous, line)
        } else {
            !is_in_prose
                || width < (1.0 - MAX_RAGGED_FRACTION) * stack.bounds.width()
                || ends_sentence(self.ending)
                || line.marker.is_some()
                || self.changes_style()
        };
        is_plausible && stack.has_room_before(self.index, is_in_prose)
    }

    /// A number or dash can also start a wrapped line, as in "see section / 3. The".
    fn starts_list_item(&self, is_boundary: bool) -> bool {
        let Self { stack, first, line, .. } = *self;
        let Some(marker) = line.marker else { return false };
        let tolerance = MIN_INDENT_EM * line.font.size;
        let is_bullet = matches!(marker.kind, MarkerKind::Bullet(glyph) if is_bullet_glyph(glyph) || glyph == SHAPE_BULLET);
        let is_sibling = first.marker.is_some_and(|open| {
            open.kind == marker.kind && (marker.ordinal == open.ordinal + 1 || is_left_aligned(first, line))
        });
        let label = stack.page_lines.mirror(stack.page_lines.get_first_word(line).bounds);
        let is_tabbed = line.text_left - label.right > tolerance;
        let is_outdented =
            first.marker.is_some() && !marker.is_bullet() && line.bounds.left < first.bounds.left + tolerance;
        // An initial, as in "J. Smith", follows a period without starting a list.
        let is_initial =
            matches!(marker.kind, MarkerKind::Letter { is_uppercase: true, .. }) && marker.ordinal > 1;
        is_bullet || is_sibling || is_tabbed || (!is_initial && (is_boundary || is_outdented))
    }

    /// The words on both sides of the break.
    fn get_adjacent_words(&self) -> (&Word, &Word) {
        (self.stack.page_lines.get_last_word(self.previous), self.stack.page_lines.get_first_word(self.line))
    }

    /// Some producers tag every line as a paragraph, so a tag alone separates only a heading.
    fn changes_element(&self, is_boundary: bool) -> bool {
        let (last_word, first_word) = self.get_adjacent_words();
        let (Some(before), Some(after)) = (last_word.tag, first_word.tag) else { return false };
        let is_heading = |role| matches!(role, StructureRole::Title | StructureRole::Heading(_));
        before.element_id != after.element_id
            && (is_heading(before.role) || is_heading(after.role) || (is_boundary && self.is_in_prose))
    }

    /// Whether a line set wholly in one style meets text in another, as at a heading.
    fn changes_style(&self) -> bool {
        let (last_word, first_word) = self.get_adjacent_words();
        let get_style = |word: &Word| (word.font_id, word.color, word.style.is_bold);
        let (before, after) = (&self.previous.font, &self.line.font);
        let has_link = last_word.link_index.is_some() || first_word.link_index.is_some();
        let is_other_face =
            before.is_uniform && (before.id, before.color) != (after.id, after.color) && !has_link;
        get_style(last_word) != get_style(first_word) && (before.is_bold != after.is_bold || is_other_face)
    }

    fn changes_indent(&self, is_boundary: bool) -> bool {
        let Self { stack, first, previous, line, .. } = *self;
        let tolerance = MIN_INDENT_EM * line.font.size;
        let is_flush_right =
            stack.is_short() && (line.bounds.right - previous.bounds.right).abs() < tolerance / 2.0;
        if is_left_aligned(previous, line) || is_centered(previous, line) || is_flush_right {
            return false;
        }
        let is_indented = line.bounds.left > previous.bounds.left;
        let is_next_aligned_with =
            |other| stack.lines.get(self.index + 1).is_some_and(|next| is_left_aligned(other, next));
        if !self.is_second_line() {
            // The second line fixes the paragraph's edge, unless the text flows around a picture.
            return is_boundary || (!is_indented && !is_next_aligned_with(line));
        }
        // A first line may be indented or hang, so only a break that the text itself makes counts.
        let is_hanging = first.marker.is_some() && (line.bounds.left - first.text_left).abs() < tolerance;
        let is_indented_first_line = is_indented
            && is_next_aligned_with(previous)
            && stack.bounds.right - line.bounds.right < tolerance;
        !is_hanging && is_boundary && (is_indented_first_line || stack.has_room_before(self.index, false))
    }

    /// Whether `line` starts with a raised note number or a caption label.
    fn starts_labelled_paragraph(&self) -> bool {
        let page_lines = self.stack.page_lines;
        if is_raised(page_lines.get_first_word(self.line), self.line) && !self.line.font.is_estimated {
            return true;
        }
        let mut texts = page_lines.iter_words(self.line).map(|word| page_lines.page.get_word_text(word));
        let (Some(label), Some(number)) = (texts.next(), texts.next()) else { return false };
        number.ends_with([':', '.']) && starts_with_caption_label(&format!("{label} {number}"))
    }
}
