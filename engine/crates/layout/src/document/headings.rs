//! Decides which paragraphs are headings.

use plainleaf_model::{OutlineEntry, StructureRole};

use super::outline::OutlineIndex;
use crate::characters::{count_letters, get_final_character, is_all_uppercase, starts_lowercase};
use crate::element::{Content, Element, Font, PageLayout, Paragraph, Zone};
use crate::marker::{parse_section_depth, starts_with_caption_label};

/// A heading is a phrase. Only display sizes wrap it over more than two or three lines.
const MAX_LINE_COUNT: u32 = 4;
const MAX_CHARACTER_COUNT: usize = 200;
/// A heading in the size of the text is recognizable only while it is short.
const MAX_TEXT_SIZE_CHARACTER_COUNT: usize = 120;
/// Text this much larger than the body is display type, which needs no other evidence.
const DISPLAY_SIZE_RATIO: f32 = 1.3;
/// Bold, capital or sans-serif headings can be a point smaller than the body. Smaller text is a label.
const MIN_SIZE_RATIO: f32 = 0.88;
/// A heading has more space above it than lines have between them.
const MIN_SPACE_ABOVE_EM: f32 = 0.5;
/// A heading stands at most a few lines above the text that it introduces.
const MAX_SPACE_BELOW_EM: f32 = 3.5;
/// A cover holds a title, a subtitle, authors, a date and a publisher.
const MAX_COVER_ELEMENT_COUNT: usize = 8;
/// Words that start a note under a table or figure.
const NOTE_LABELS: [&str; 4] = ["source:", "sources:", "note:", "notes:"];

pub struct Heading {
    pub page_index: usize,
    pub element_index: usize,
    pub font: Font,
    pub is_uppercase: bool,
    /// The number of components of the section number.
    pub section_depth: Option<u8>,
    /// The 0-based depth that the outline or the structure tags state.
    pub declared_depth: Option<u8>,
    pub is_declared_title: bool,
    /// The type is larger than the body's, or the heading starts the document.
    pub is_prominent: bool,
    /// The page has no running text, and other pages follow.
    pub is_on_cover: bool,
}

/// A paragraph with the elements that it is compared with.
struct Candidate<'a> {
    element: &'a Element,
    paragraph: &'a Paragraph,
    previous: Option<&'a Element>,
    following: &'a [Element],
    body_font: &'a Font,
}

pub fn find_headings(pages: &[PageLayout], body_font: &Font, outline: &[OutlineEntry]) -> Vec<Heading> {
    let mut outline = OutlineIndex::new(outline, pages.len());
    let mut headings = Vec::new();
    for (page_index, page) in pages.iter().enumerate() {
        let mut paragraphs = page.elements.iter().filter_map(Element::as_paragraph);
        let is_on_cover = page_index == 0
            && pages.len() > 1
            && page.elements.len() <= MAX_COVER_ELEMENT_COUNT
            && paragraphs.all(|paragraph| paragraph.text.text.len() <= MAX_CHARACTER_COUNT);
        for (element_index, element) in page.elements.iter().enumerate() {
            let Some(paragraph) = element.as_paragraph().filter(|paragraph| has_heading_form(paragraph))
            else {
                continue;
            };
            let previous = page.elements[..element_index].last();
            let following = &page.elements[element_index + 1..];
            let candidate = Candidate { element, paragraph, previous, following, body_font };
            let is_typographic = candidate.is_heading();
            let can_be_declared =
                is_typographic || (element.zone == Zone::Body && candidate.count_distinctions() > 0);
            let outline_depth =
                can_be_declared.then(|| outline.take_depth(page_index, &paragraph.text.text)).flatten();
            let declared_depth = outline_depth.or(match paragraph.role {
                Some(StructureRole::Heading(level)) if can_be_declared && !is_caption(paragraph) => {
                    Some(level.saturating_sub(1))
                }
                _ => None,
            });
            let is_declared_title = paragraph.role == Some(StructureRole::Title);
            if is_typographic || declared_depth.is_some() || is_declared_title {
                headings.push(Heading {
                    page_index,
                    element_index,
                    font: paragraph.font,
                    is_uppercase: is_all_uppercase(&paragraph.text.text),
                    section_depth: get_section_depth(paragraph),
                    declared_depth,
                    is_declared_title,
                    is_prominent: paragraph.font.is_larger_than(body_font)
                        || (page_index, element_index) == (0, 0),
                    is_on_cover,
                });
            }
        }
    }
    headings
}

fn has_heading_form(paragraph: &Paragraph) -> bool {
    let text = &paragraph.text.text;
    paragraph.line_count <= MAX_LINE_COUNT
        && !paragraph.is_contents_entry
        && !paragraph.is_rotated
        && !paragraph.marker.is_some_and(|marker| marker.is_bullet())
        && text.chars().count() <= MAX_CHARACTER_COUNT
        && count_letters(text) >= 2
}

fn get_section_depth(paragraph: &Paragraph) -> Option<u8> {
    parse_section_depth(paragraph.get_first_word())
}

fn is_caption(paragraph: &Paragraph) -> bool {
    starts_with_caption_label(&paragraph.text.text)
        || paragraph.role == Some(StructureRole::Caption)
        || NOTE_LABELS.iter().any(|label| paragraph.get_first_word().eq_ignore_ascii_case(label))
}

/// Whether `text` is mostly words, unlike a formula, a row of figures or an address on the web.
fn is_phrase(text: &str) -> bool {
    let visible_count = text.chars().filter(|character| !character.is_whitespace()).count();
    2 * count_letters(text) > visible_count
        && !text.contains(['=', '@', '≤', '≥', '∑', '∫'])
        && !text.contains("://")
}

impl Candidate<'_> {
    fn is_heading(&self) -> bool {
        let Self { paragraph, body_font, .. } = self;
        let (text, font) = (&paragraph.text.text, &paragraph.font);
        let is_display_size = font.size >= DISPLAY_SIZE_RATIO * body_font.size;
        let is_numbered = get_section_depth(paragraph).is_some();
        if !self.is_in_text_flow() || is_caption(paragraph) || self.continues_caption() || !is_phrase(text) {
            return false;
        }
        if (paragraph.has_tab_gap && !is_numbered && !is_display_size)
            || font.size < MIN_SIZE_RATIO * body_font.size
        {
            return false;
        }
        let is_sentence = matches!(get_final_character(text), Some('.' | ',' | ';' | '。'));
        if is_display_size {
            return !(is_sentence && paragraph.line_count > 1) && self.is_more_prominent_than_next();
        }
        if starts_lowercase(text)
            || paragraph.line_count == MAX_LINE_COUNT
            || text.chars().count() > MAX_TEXT_SIZE_CHARACTER_COUNT
        {
            return false;
        }
        let is_strong = (font.is_bold && !body_font.is_bold) || font.is_larger_than(body_font);
        if is_sentence && !(is_strong && is_numbered && paragraph.line_count == 1) {
            return false;
        }
        if is_strong {
            return self.is_more_prominent_than_next() && !text.contains('\n');
        }
        let evidence_count = self.count_distinctions() + usize::from(is_numbered);
        let min_evidence_count = if font.is_italic || text.ends_with(':') { 2 } else { 1 };
        evidence_count >= min_evidence_count
            && paragraph.line_count <= 2
            && self.is_set_apart()
            && self.introduces_text()
            && !self.is_list_item()
    }

    /// Counts the ways in which the type differs from the body text.
    fn count_distinctions(&self) -> usize {
        let (font, body_font) = (&self.paragraph.font, self.body_font);
        let has_link = self.paragraph.text.spans.iter().any(|span| span.link.is_some());
        [
            font.is_larger_than(body_font),
            font.is_uniform
                && !font.is_monospaced
                && (font.id, font.is_bold) != (body_font.id, body_font.is_bold),
            font.is_uniform && !has_link && font.color != body_font.color,
            is_all_uppercase(&self.paragraph.text.text),
        ]
        .into_iter()
        .filter(|&is_distinct| is_distinct)
        .count()
    }

    /// The first line of a page can be a heading or a running head. A heading is prominent and alone on its line.
    fn is_in_text_flow(&self) -> bool {
        match self.element.zone {
            Zone::Body => true,
            Zone::Header => {
                let is_beside = |other: &Element| other.bounds.vertical_overlap(&self.element.bounds) > 0.0;
                let is_alone =
                    !self.previous.is_some_and(is_beside) && !self.following.first().is_some_and(is_beside);
                let font = &self.paragraph.font;
                let is_numbered = get_section_depth(self.paragraph).is_some();
                is_alone
                    && (!self.paragraph.has_tab_gap || (is_numbered && font.is_bold))
                    && self.paragraph.role != Some(StructureRole::Artifact)
                    && (font.is_larger_than(self.body_font)
                        || (font.is_bold && !self.body_font.is_larger_than(font))
                        || self.introduces_text())
            }
            Zone::Footer | Zone::Footnote | Zone::Figure => false,
        }
    }

    /// Whether the paragraph is the title under or beside a bare label such as "Table 3".
    fn continues_caption(&self) -> bool {
        self.previous.is_some_and(|previous| {
            let is_near = previous.bounds.expand(self.paragraph.font.size).intersects(&self.element.bounds);
            let is_bare_label = |label: &Paragraph| {
                starts_with_caption_label(&label.text.text) && label.text.text.split(' ').count() <= 2
            };
            is_near && previous.as_paragraph().is_some_and(is_bare_label)
        })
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
                    && get_section_depth(other) <= get_section_depth(self.paragraph)
            })
        };
        let is_display_size = font.size >= DISPLAY_SIZE_RATIO * self.body_font.size;
        let run_length = self.following.iter().take(2).take_while(|other| has_same_style(other)).count();
        let is_next_long = self
            .following
            .first()
            .and_then(Element::as_paragraph)
            .is_some_and(|next| !has_heading_form(next));
        run_length == 0 || (is_display_size && run_length == 1 && !is_next_long)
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
        self.following.first().is_some_and(|next| {
            let space = next.bounds.top - self.element.bounds.bottom;
            let is_text = match &next.content {
                Content::Paragraph(next) => {
                    next.font.has_size_of(self.body_font)
                        && (next.line_count > 1 || next.marker.is_some())
                        && !starts_lowercase(&next.text.text)
                        && !is_caption(next)
                }
                Content::Code(_) | Content::Table { .. } => false,
            };
            is_text && (0.0..=MAX_SPACE_BELOW_EM * self.paragraph.font.size).contains(&space)
        })
    }

    /// Whether a neighbor has the same kind of label.
    fn is_list_item(&self) -> bool {
        let get_kind = |element: &Element| element.as_paragraph()?.marker.map(|marker| marker.kind);
        let kind = get_kind(self.element);
        kind.is_some()
            && (self.previous.and_then(get_kind) == kind || self.following.first().and_then(get_kind) == kind)
    }
}
