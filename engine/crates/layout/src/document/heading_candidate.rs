//! How a possible heading relates to the body font and to the elements around it.

use super::heading_rules::is_display_size;
use super::heading_wording::{has_heading_form, is_caption};
use crate::characters::{is_all_uppercase, starts_lowercase};
use crate::element::{Content, Element, Font, MIN_INDENT_EM, Paragraph, Zone};
use crate::marker::starts_with_caption_label;

/// A heading has more space above it than lines have between them.
const MIN_SPACE_ABOVE_EM: f32 = 0.5;
/// A heading stands at most a few lines above the text that it introduces.
pub const MAX_SPACE_BELOW_EM: f32 = 3.5;
/// An author's name above an email address can be larger and bold. With colour or capitals too, it is a heading.
const MAX_NAME_DISTINCTION_COUNT: usize = 2;
/// A part of a table of contents has fewer entries than this.
const MAX_CONTENTS_PART_LENGTH: usize = 40;

/// A paragraph that has the form of a heading, with the elements that it is compared with.
pub struct Candidate<'a> {
    pub index: usize,
    pub paragraph: &'a Paragraph,
    pub body_font: &'a Font,
    pub element: &'a Element,
    pub previous: Option<&'a Element>,
    pub following: &'a [Element],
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

    pub fn is_centered(&self) -> bool {
        let Element { bounds, column, .. } = self.element;
        let em = self.paragraph.font.size;
        (bounds.center_x() - column.center_x()).abs() < em && self.element.get_indent() > em
    }

    /// Counts the ways in which the type differs from the body text.
    pub fn count_distinctions(&self) -> usize {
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

    pub fn get_next_paragraph(&self) -> Option<&Paragraph> {
        self.following.first()?.as_paragraph()
    }

    pub fn get_space_below_em(&self) -> f32 {
        self.following.first().map_or(f32::INFINITY, |next| {
            (next.bounds.top - self.element.bounds.bottom) / self.paragraph.font.size
        })
    }

    pub fn is_aligned_with_next(&self) -> bool {
        let tolerance = MIN_INDENT_EM * self.paragraph.font.size;
        self.following
            .first()
            .is_some_and(|next| (next.bounds.left - self.element.bounds.left).abs() < tolerance)
    }

    pub fn is_set_apart(&self) -> bool {
        self.previous.is_none_or(|previous| {
            let space = self.element.bounds.top - previous.bounds.bottom;
            space >= MIN_SPACE_ABOVE_EM * self.paragraph.font.size
                || previous.bounds.top > self.element.bounds.top
        })
    }

    /// Whether the paragraph stands beside a one-line label, as the value of a form's field does.
    pub fn follows_label(&self) -> bool {
        self.previous.is_some_and(|previous| {
            previous.bounds.vertical_overlap(&self.element.bounds) > 0.0
                && previous.bounds.right < self.element.bounds.left
                && previous.zone == Zone::Body
                && previous
                    .as_paragraph()
                    .is_some_and(|label| label.line_count == 1 && has_heading_form(label))
        })
    }

    /// Whether body text follows directly below.
    pub fn introduces_text(&self) -> bool {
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

    /// A heading is followed by its section. A name, a label or a form's value is followed by more of its kind.
    pub fn has_content_below(&self) -> bool {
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
        let is_side_heading = is_larger
            && paragraph.is_prose()
            && next.bounds.left > self.element.bounds.right
            && (next.bounds.top - self.element.bounds.top).abs() < font.size;
        (is_below || is_side_heading)
            && (is_subordinate || (font.is_bold && is_section_text))
            && (font.is_bold || self.is_set_apart())
            && (!paragraph.text.text.contains('@') || self.count_distinctions() > MAX_NAME_DISTINCTION_COUNT)
    }

    /// Whether a neighbor has the same kind of label.
    pub fn is_list_item(&self) -> bool {
        let get_kind = |element: &Element| element.as_paragraph()?.marker.map(|marker| marker.kind);
        let kind = get_kind(self.element);
        kind.is_some()
            && (self.previous.and_then(get_kind) == kind || self.following.first().and_then(get_kind) == kind)
    }

    /// Whether the paragraph is the title under or beside a bare label such as "Table 3".
    pub fn continues_caption(&self) -> bool {
        let is_bare_label = |label: &Paragraph| {
            starts_with_caption_label(&label.text.text) && label.text.text.split(' ').count() <= 2
        };
        self.previous.is_some_and(|previous| {
            previous.bounds.expand(self.paragraph.font.size).intersects(&self.element.bounds)
                && previous.as_paragraph().is_some_and(is_bare_label)
        })
    }

    /// A table of contents lists its parts without page numbers.
    pub fn is_among_contents_entries(&self) -> bool {
        let is_entry =
            |element: &Element| element.as_paragraph().is_some_and(|paragraph| paragraph.is_contents_entry);
        let is_next_part =
            |element: &Element| element.as_paragraph().is_some_and(|other| other.font == self.paragraph.font);
        let mut later_elements = self.following.iter().take(MAX_CONTENTS_PART_LENGTH);
        self.following.first().is_some_and(is_entry)
            && (self.previous.is_some_and(is_entry)
                || later_elements.find(|element| !is_entry(element)).is_some_and(is_next_part))
            && !is_display_size(&self.paragraph.font, self.body_font)
    }

    /// Whether the paragraph is no larger than the text and centered directly over a table.
    pub fn is_table_title(&self) -> bool {
        let is_over_table =
            self.following.first().is_some_and(|next| matches!(next.content, Content::Table { .. }));
        is_over_table && self.is_centered() && !self.paragraph.font.is_larger_than(self.body_font)
    }

    pub fn precedes_prominent_line(&self) -> bool {
        self.get_next_paragraph()
            .is_some_and(|next| has_heading_form(next) && next.font.is_larger_than(self.body_font))
    }
}
