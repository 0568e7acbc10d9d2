//! Decides from its type and surroundings whether a paragraph is a heading.

use plainleaf_model::{RichText, StructureRole};

use super::heading_candidate::{Candidate, MAX_SPACE_BELOW_EM};
use super::heading_wording::{
    MAX_LINE_COUNT, ends_clause, get_section_depth, has_heading_form, has_real_words, is_address, is_caption,
    is_phrase, is_title_case,
};
use crate::characters::{is_all_uppercase, starts_lowercase};
use crate::element::{Element, Font, Paragraph, Zone};
use crate::marker::is_division_label;

/// A heading in the size of the text is recognizable only while it is short.
const MAX_TEXT_SIZE_CHARACTER_COUNT: usize = 120;
/// A subtitle, an author and a date can stand between a heading and its text.
const MAX_LEAD_IN_COUNT: usize = 4;
/// Without weight or size, three lines read as a paragraph.
const MAX_SUBTLE_LINE_COUNT: u32 = 2;
/// Text this much larger than the body is display type, which needs no other evidence.
const DISPLAY_SIZE_RATIO: f32 = 1.3;
/// Bold, capital or sans-serif headings can be a point smaller than the body. Smaller text is a label.
const MIN_SIZE_RATIO: f32 = 0.88;
/// Bold sans-serif type looks as large as a serif text face two points larger.
const MIN_EMPHASIZED_SIZE_RATIO: f32 = 0.78;

/// A running head stands further above the text than one blank line.
const MAX_FIRST_LINE_SPACE_BELOW_EM: f32 = 1.9;
/// A running head this large, in points, still exceeds the text of a page that has only captions.
const MAX_RUNNING_HEAD_SIZE: f32 = 10.0;

pub fn is_display_size(font: &Font, body_font: &Font) -> bool {
    font.size >= DISPLAY_SIZE_RATIO * body_font.size
}

impl Candidate<'_> {
    /// Whether the type differs from the body's, so that the outline or a tag may declare a heading.
    pub fn is_distinct(&self) -> bool {
        self.element.zone != Zone::Footnote
            && !self.is_bullet_item()
            && !self.body_font.is_larger_than(&self.paragraph.font)
            && (self.count_distinctions() > 0 || self.paragraph.font.id != self.body_font.id)
    }

    pub fn is_heading(&self) -> bool {
        let (text, font) = (&self.paragraph.text.text, &self.paragraph.font);
        if is_division_label(text) && self.element.zone != Zone::Footer && self.precedes_prominent_line() {
            return true;
        }
        let is_strong = (font.is_bold && !self.body_font.is_bold) || font.is_larger_than(self.body_font);
        let has_heading_type = if is_display_size(font, self.body_font) {
            self.is_display_heading()
        } else if is_strong {
            self.is_strong_heading()
        } else {
            self.is_subtle_heading()
        };
        has_heading_type && self.is_in_text_flow() && is_phrase(text) && !self.has_other_role()
    }

    fn is_numbered(&self) -> bool {
        get_section_depth(self.paragraph).is_some()
    }

    fn is_display_heading(&self) -> bool {
        let text = &self.paragraph.text.text;
        let is_running_text = ends_clause(text) && (self.paragraph.line_count > 1 || starts_lowercase(text));
        !is_running_text && self.is_more_prominent_than_next()
    }

    /// Judges a bold or slightly larger paragraph. Only a numbered one may end in a period.
    fn is_strong_heading(&self) -> bool {
        let is_numbered = self.is_numbered();
        (!ends_clause(&self.paragraph.text.text) || (is_numbered && self.paragraph.line_count == 1))
            && self.has_text_size_form()
            && self.is_more_prominent_than_next()
            && (is_numbered || self.has_content_below())
            && (self.paragraph.font.is_bold || !self.is_list_item())
    }

    /// Judges a paragraph in the weight and size of the text, which must stand alone above what it introduces.
    fn is_subtle_heading(&self) -> bool {
        let Paragraph { text: RichText { text, .. }, font, line_count, .. } = self.paragraph;
        if ends_clause(text) || *line_count > MAX_SUBTLE_LINE_COUNT || !self.is_set_apart() {
            return false;
        }
        let is_aligned = self.is_aligned_with_next();
        let has_heading_wording =
            self.is_numbered() || (is_aligned && is_title_case(text) && !self.body_font.is_larger_than(font));
        // An italic line or a lead-in that ends in a colon needs a second sign.
        let may_be_emphasis = font.is_italic
            && (*line_count > 1
                || !is_aligned
                || self.get_next_paragraph().is_some_and(|next| next.font.is_italic));
        let min_sign_count = if may_be_emphasis || text.ends_with(':') { 2 } else { 1 };
        self.count_distinctions() + usize::from(has_heading_wording) >= min_sign_count
            && self.has_text_size_form()
            && self.introduces_text()
            && !self.is_list_item()
    }

    /// Below display size, a heading is short, starts with a capital, and stands on the left or in the center.
    fn has_text_size_form(&self) -> bool {
        let Self { paragraph, element, .. } = self;
        let text = &paragraph.text.text;
        paragraph.line_count < MAX_LINE_COUNT
            && text.chars().count() <= MAX_TEXT_SIZE_CHARACTER_COUNT
            && text.matches('\n').count() <= 1
            && !starts_lowercase(text)
            && (!paragraph.has_tab_gap || self.is_numbered())
            && element.get_indent() <= element.column.width() / 2.0
            && !self.follows_label()
            && self.is_large_enough()
    }

    fn has_other_role(&self) -> bool {
        is_caption(self.paragraph)
            || is_address(&self.paragraph.text.text)
            || self.continues_caption()
            || self.is_bullet_item()
            || self.is_among_contents_entries()
            || self.is_figure_label()
            || self.is_table_title()
    }

    fn is_large_enough(&self) -> bool {
        let ratio = self.paragraph.font.size / self.body_font.size;
        let is_emphasized = || self.paragraph.font.is_bold || self.count_distinctions() > 1;
        ratio >= MIN_SIZE_RATIO
            || (ratio >= MIN_EMPHASIZED_SIZE_RATIO
                && is_emphasized()
                && self.is_set_apart()
                && self.is_aligned_with_next()
                && self.introduces_text())
    }

    /// A bullet before a heading is an ornament, and the heading is larger than the text.
    fn is_bullet_item(&self) -> bool {
        self.paragraph.marker.is_some_and(|marker| marker.is_bullet())
            && (!self.paragraph.font.is_larger_than(self.body_font)
                || !self.paragraph.font.is_bold
                || self.is_list_item())
    }

    fn is_in_text_flow(&self) -> bool {
        match self.element.zone {
            Zone::Body => true,
            Zone::Header => self.is_first_line_heading(),
            // Ornaments around a heading look like a drawing.
            Zone::Figure => {
                self.paragraph.font.is_larger_than(self.body_font)
                    && (self.introduces_text() || self.index == 0)
            }
            Zone::Footer | Zone::Footnote => false,
        }
    }

    /// The first line of a page can be a heading or a running head. A heading has no equal beside it.
    fn is_first_line_heading(&self) -> bool {
        let font = &self.paragraph.font;
        let is_display = is_display_size(font, self.body_font);
        let is_rival = |other: &Element| {
            let is_smaller = other.as_paragraph().is_some_and(|other| is_display_size(font, &other.font));
            other.bounds.vertical_overlap(&self.element.bounds) > 0.0 && !(is_display && is_smaller)
        };
        let is_emphasized =
            font.is_larger_than(self.body_font) || (font.is_bold && !self.body_font.is_larger_than(font));
        !self.previous.is_some_and(is_rival) && !self.following.first().is_some_and(is_rival)
  && (!self.paragraph.has_tab_gap || (self.is_numbered() && font.is_bold))
  // A title that is placed on a master page is tagged as an artifact too.
  && (is_display || self.paragraph.role != Some(StructureRole::Artifact))
  && ((is_emphasized && font.size > MAX_RUNNING_HEAD_SIZE) || self.get_space_below_em() <= MAX_FIRST_LINE_SPACE_BELOW_EM)
    }

    /// A figure's caption stands under it, so the line directly above one is an axis title or a legend.
    /// OCR also reads marks in pictures as large text, which has no real word or no text under it.
    fn is_figure_label(&self) -> bool {
        let is_above_caption = self.get_space_below_em() < MAX_SPACE_BELOW_EM
            && !self.is_aligned_with_next()
            && self
                .get_next_paragraph()
                .is_some_and(|next| is_caption(next) && next.text.text.starts_with(['F', 'f']));
        let is_followed_by_text = || {
            self.following.iter().take(MAX_LEAD_IN_COUNT).any(|next| {
                next.as_paragraph()
                    .is_none_or(|next| next.is_prose() || next.marker.is_some() || next.is_contents_entry)
            })
        };
        let is_recognition_noise = self.paragraph.font.is_estimated
            && !(has_real_words(&self.paragraph.text.text) && (self.index == 0 || is_followed_by_text()));
        is_above_caption || is_recognition_noise
    }

    /// A run of paragraphs in one style is emphasized text or a list of names, not a run of headings.
    fn is_more_prominent_than_next(&self) -> bool {
        let font = &self.paragraph.font;
        let has_same_style = |other: &Element| {
            other.as_paragraph().is_some_and(|other| {
                other.font.has_size_of(font)
                    && (other.font.id, other.font.color, other.font.is_bold)
                        == (font.id, font.color, font.is_bold)
                    && other.font.is_uniform
                    && is_all_uppercase(&other.text.text) == is_all_uppercase(&self.paragraph.text.text)
                    && get_section_depth(other) == get_section_depth(self.paragraph)
                    && !is_caption(other)
            })
        };
        let run_length = self.following.iter().take(2).take_while(|other| has_same_style(other)).count();
        let is_subtitle_next = run_length == 1 && self.get_next_paragraph().is_some_and(has_heading_form);
        run_length == 0 || (is_display_size(font, self.body_font) && is_subtitle_next)
    }
}
