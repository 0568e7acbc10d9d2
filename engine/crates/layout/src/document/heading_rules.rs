//! Decides from its type and surroundings whether a paragraph is a heading.

use plainleaf_model::StructureRole;

use super::heading_wording::{
    MAX_LINE_COUNT, get_section_depth, has_heading_form, has_real_words, is_caption, is_phrase, is_title_case,
};
use crate::characters::{get_final_character, is_all_uppercase, starts_lowercase};
use crate::element::{Content, Element, Font, Paragraph, Zone};
use crate::marker::{is_division_label, starts_with_caption_label};

/// A heading in the size of the text is recognizable only while it is short.
const MAX_TEXT_SIZE_CHARACTER_COUNT: usize = 120;
/// A subtitle, an author and a date can stand between a heading and its text.
const MAX_LEAD_IN_COUNT: usize = 4;
/// Text this much larger than the body is display type, which needs no other evidence.
const DISPLAY_SIZE_RATIO: f32 = 1.3;
/// Bold, capital or sans-serif headings can be a point smaller than the body. Smaller text is a label.
const MIN_SIZE_RATIO: f32 = 0.88;
/// Bold sans-serif type looks as large as a serif text face two points larger.
const MIN_EMPHASIZED_SIZE_RATIO: f32 = 0.78;
/// A heading has more space above it than lines have between them.
const MIN_SPACE_ABOVE_EM: f32 = 0.5;
const ALIGNMENT_TOLERANCE_EM: f32 = 0.5;
/// A heading stands at most a few lines above the text that it introduces.
const MAX_SPACE_BELOW_EM: f32 = 3.5;
/// A running head stands further above the text than one blank line.
const MAX_FIRST_LINE_SPACE_BELOW_EM: f32 = 1.9;
/// A running head this large, in points, still exceeds the text of a page that has only captions.
const MAX_RUNNING_HEAD_SIZE: f32 = 10.0;

/// A paragraph that has the form of a heading, with the elements that it is compared with.
pub struct Candidate<'a> {
    pub index: usize,
    pub paragraph: &'a Paragraph,
    pub body_font: &'a Font,
    element: &'a Element,
    previous: Option<&'a Element>,
    following: &'a [Element],
}

pub fn is_display_size(font: &Font, body_font: &Font) -> bool {
    font.size >= DISPLAY_SIZE_RATIO * body_font.size
}

impl<'a> Candidate<'a> {
    pub fn new(elements: &'a [Element], index: usize, body_font: &'a Font) -> Option<Self> {
        let element = &elements[index];
        let paragraph = element.as_paragraph().filter(|paragraph| has_heading_form(paragraph))?;
        Some(Self {
            index,
            paragraph,
            body_font,
            element,
            previous: elements[..index].last(),
            following: &elements[index + 1..],
        })
    }

    /// Whether the type differs from the body's, so that the outline or a tag may declare a heading.
    pub fn is_distinct(&self) -> bool {
        self.element.zone != Zone::Footnote
            && !self.is_bullet_item()
            && !self.body_font.is_larger_than(&self.paragraph.font)
            && self.count_distinctions() > 0
    }

    pub fn is_heading(&self) -> bool {
        let Self { paragraph, body_font, .. } = self;
        let (text, font) = (&paragraph.text.text, &paragraph.font);
        let is_numbered = get_section_depth(paragraph).is_some();
        let is_sentence = matches!(get_final_character(text), Some('.' | ',' | ';' | '。'));
        if is_division_label(text) && self.element.zone != Zone::Footer && self.precedes_prominent_line() {
            return true;
        }
        let is_strong = (font.is_bold && !body_font.is_bold) || font.is_larger_than(body_font);
        if (is_sentence && !is_strong)
            || !self.is_large_enough()
            || !self.is_in_text_flow()
            || self.is_bullet_item()
        {
            return false;
        }
        let is_plain_heading =
            || is_title_case(text) && self.is_aligned_with_next() && !body_font.is_larger_than(font);
        let evidence_count = self.count_distinctions() + usize::from(is_numbered || is_plain_heading());
        if evidence_count == 0
            || is_caption(paragraph)
            || self.continues_caption()
            || !is_phrase(text)
            || self.is_among_contents_entries()
            || self.is_figure_label()
        {
            return false;
        }
        if is_display_size(font, body_font) {
            return !(is_sentence && (paragraph.line_count > 1 || starts_lowercase(text)))
                && self.is_more_prominent_than_next();
        }
        let is_too_long =
            paragraph.line_count == MAX_LINE_COUNT || text.chars().count() > MAX_TEXT_SIZE_CHARACTER_COUNT;
        let is_flush_right = self.element.get_indent() > self.element.column.width() / 2.0;
        if is_too_long
            || is_flush_right
            || starts_lowercase(text)
            || (paragraph.has_tab_gap && !is_numbered)
            || text.matches('\n').count() > 1
        {
            return false;
        }
        if is_sentence && !(is_numbered && paragraph.line_count == 1) {
            return false;
        }
        if is_strong {
            return self.is_more_prominent_than_next() && (is_numbered || self.has_content_below());
        }
        // An italic line or a lead-in that ends in a colon needs a second sign.
        let may_be_emphasis = font.is_italic
            && (paragraph.line_count > 1
                || !self.is_aligned_with_next()
                || self.get_next_paragraph().is_some_and(|next| next.font.is_italic));
        let min_evidence_count = if may_be_emphasis || text.ends_with(':') { 2 } else { 1 };
        evidence_count >= min_evidence_count
            && paragraph.line_count <= 2
            && self.is_set_apart()
            && self.introduces_text()
            && !self.is_list_item()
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

    /// Counts the ways in which the type differs from the body text.
    fn count_distinctions(&self) -> usize {
        let (font, body_font) = (&self.paragraph.font, self.body_font);
        let has_link = self.paragraph.text.spans.iter().any(|span| span.link.is_some());
        let distinctions = [
            font.is_larger_than(body_font),
            font.is_bold != body_font.is_bold
                || (font.is_uniform && !font.is_monospaced && font.id != body_font.id),
            font.is_uniform && !has_link && font.color != body_font.color,
            is_all_uppercase(&self.paragraph.text.text),
            self.paragraph.is_underlined && !has_link,
        ];
        distinctions.into_iter().filter(|&is_distinct| is_distinct).count()
    }

    fn get_next_paragraph(&self) -> Option<&Paragraph> {
        self.following.first()?.as_paragraph()
    }

    fn get_space_below_em(&self) -> f32 {
        self.following.first().map_or(f32::INFINITY, |next| {
            (next.bounds.top - self.element.bounds.bottom) / self.paragraph.font.size
        })
    }

    /// The first line of a page can be a heading or a running head. A heading is alone on its line.
    fn is_in_text_flow(&self) -> bool {
        match self.element.zone {
            Zone::Body => true,
            Zone::Header => {
                let is_beside = |other: &Element| other.bounds.vertical_overlap(&self.element.bounds) > 0.0;
                let is_alone =
                    !self.previous.is_some_and(is_beside) && !self.following.first().is_some_and(is_beside);
                let font = &self.paragraph.font;
                let is_numbered = get_section_depth(self.paragraph).is_some();
                let is_emphasized = font.is_larger_than(self.body_font)
                    || (font.is_bold && !self.body_font.is_larger_than(font));
                is_alone
                    && (!self.paragraph.has_tab_gap || (is_numbered && font.is_bold))
                    && self.paragraph.role != Some(StructureRole::Artifact)
                    && ((is_emphasized && font.size > MAX_RUNNING_HEAD_SIZE)
                        || self.get_space_below_em() <= MAX_FIRST_LINE_SPACE_BELOW_EM)
            }
            // Ornaments around a heading look like a drawing.
            Zone::Figure => {
                self.paragraph.font.is_larger_than(self.body_font)
                    && (self.introduces_text() || self.index == 0)
            }
            Zone::Footer | Zone::Footnote => false,
        }
    }

    /// Whether the paragraph is the title under or beside a bare label such as "Table 3".
    fn continues_caption(&self) -> bool {
        let is_bare_label = |label: &Paragraph| {
            starts_with_caption_label(&label.text.text) && label.text.text.split(' ').count() <= 2
        };
        self.previous.is_some_and(|previous| {
            previous.bounds.expand(self.paragraph.font.size).intersects(&self.element.bounds)
                && previous.as_paragraph().is_some_and(is_bare_label)
        })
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

    /// A table of contents lists its parts without page numbers.
    fn is_among_contents_entries(&self) -> bool {
        let is_entry =
            |element: &Element| element.as_paragraph().is_some_and(|paragraph| paragraph.is_contents_entry);
        self.previous.is_some_and(is_entry)
            && self.following.first().is_some_and(is_entry)
            && !self.paragraph.text.text.starts_with("List of")
    }

    fn precedes_prominent_line(&self) -> bool {
        self.get_next_paragraph()
            .is_some_and(|next| has_heading_form(next) && next.font.is_larger_than(self.body_font))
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

    /// A heading is followed by its section. A name, a label or a form's value is followed by more of its kind.
    fn has_content_below(&self) -> bool {
        let font = &self.paragraph.font;
        let is_larger = font.is_larger_than(self.body_font);
        let Some(next) = self.following.first().filter(|next| matches!(next.zone, Zone::Body | Zone::Figure))
        else {
            return is_larger;
        };
        let paragraph = match &next.content {
            Content::Paragraph(paragraph) => paragraph,
            Content::Code(listing) => {
                return font.is_bold || (self.is_set_apart() && !listing.text.contains('@'));
            }
            Content::Table { .. } => return true,
        };
        let is_section_text = paragraph.is_prose()
            || paragraph.marker.is_some()
            || paragraph.is_contents_entry
            || is_caption(paragraph);
        let is_subordinate =
            font.is_larger_than(&paragraph.font) || (font.is_bold && !paragraph.font.is_larger_than(font));
        let is_below = next.bounds.top > self.element.bounds.top;
        is_below
            && (is_subordinate || (font.is_bold && is_section_text))
            && (font.is_bold || self.is_set_apart())
            && !paragraph.text.text.contains('@')
    }

    fn is_aligned_with_next(&self) -> bool {
        let tolerance = ALIGNMENT_TOLERANCE_EM * self.paragraph.font.size;
        self.following
            .first()
            .is_some_and(|next| (next.bounds.left - self.element.bounds.left).abs() < tolerance)
    }

    fn is_set_apart(&self) -> bool {
        self.previous.is_none_or(|previous| {
            let space = self.element.bounds.top - previous.bounds.bottom;
            space >= MIN_SPACE_ABOVE_EM * self.paragraph.font.size
                || previous.bounds.top > self.element.bounds.top
        })
    }

    /// Whether body text follows directly below.
    fn introduces_text(&self) -> bool {
        let is_text = self.get_next_paragraph().is_some_and(|next| {
            let is_list = next.marker.is_some() && self.count_distinctions() > 0;
            next.font.has_size_of(self.body_font)
                && (is_list
                    || (next.is_prose() && next.marker.is_none())
                    || (next.line_count > 1 && !next.text.text.contains('\n')))
                && !starts_lowercase(&next.text.text)
                && !is_caption(next)
        });
        is_text && (0.0..=MAX_SPACE_BELOW_EM).contains(&self.get_space_below_em())
    }

    /// Whether a neighbor has the same kind of label.
    fn is_list_item(&self) -> bool {
        let get_kind = |element: &Element| element.as_paragraph()?.marker.map(|marker| marker.kind);
        let kind = get_kind(self.element);
        kind.is_some()
            && (self.previous.and_then(get_kind) == kind || self.following.first().and_then(get_kind) == kind)
    }
}
