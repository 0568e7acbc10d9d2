//! Recognizes a cover page, whose large lines are no section headings.

use super::heading_rules::is_display_size;
use super::heading_wording::has_heading_form;
use super::headings::Heading;
use crate::element::{Element, Font, PageLayout, Paragraph};

/// A cover holds a title, a subtitle, authors, a date and a publisher.
const MAX_ELEMENT_COUNT: usize = 20;

/// `headings` are those of the first page.
pub fn starts_with_cover(pages: &[PageLayout], headings: &[Heading], body_font: &Font) -> bool {
    let elements = &pages[0].elements;
    let is_label = |paragraph: &Paragraph| {
        !paragraph.is_prose()
            && (has_heading_form(paragraph) || paragraph.marker.is_none())
            && !paragraph.is_contents_entry
    };
    elements.len() <= MAX_ELEMENT_COUNT
        && elements.iter().all(|element| element.as_paragraph().is_some_and(is_label))
        // A single page of labels is more often a menu or a notice, where each heading has several lines under it.
        && (pages.len() > 1 || 2 * headings.len() >= elements.len())
        && !has_sections(elements, headings, body_font)
}

/// Whether two headings in one large font each stand above body text, as on an agenda.
fn has_sections(elements: &[Element], headings: &[Heading], body_font: &Font) -> bool {
    let is_section = |heading: &&Heading| {
        let next = elements.get(heading.element_index + 1).and_then(Element::as_paragraph);
        heading.font.is_larger_than(body_font) && next.is_some_and(|next| next.font.has_size_of(body_font))
    };
    let fonts: Vec<Font> = headings.iter().filter(is_section).map(|heading| heading.font).collect();
    (1..fonts.len()).any(|index| fonts[..index].contains(&fonts[index]))
}

/// A cover has no sections. Its other large lines are the subtitle, the authors and the publisher.
pub fn keep_cover_title(headings: &mut Vec<Heading>, body_font: &Font) {
    // A publisher's name can be set larger than the title, but comes after it.
    let Some(first_index) = headings.iter().position(|heading| is_display_size(&heading.font, body_font))
    else {
        return;
    };
    let is_larger = |index: &usize| headings[*index].font.is_larger_than(&headings[*index - 1].font);
    let title_index = (first_index + 1..headings.len()).take_while(is_larger).last().unwrap_or(first_index);
    let title = headings.swap_remove(title_index);
    *headings = vec![Heading { is_certain_title: true, ..title }];
}
