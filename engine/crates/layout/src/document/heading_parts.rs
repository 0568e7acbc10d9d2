//! Joins the parts of a heading that are set too far apart, or in sizes too different, to form one paragraph.

use rayon::prelude::*;

use super::heading_rules::is_display_size;
use super::parallel::iterate_pages_mut;
use crate::characters::{count_letters, ends_sentence, is_all_uppercase};
use crate::element::{Content, Element, Font, PageLayout, Paragraph, Zone};
use crate::marker::{is_division_label, parse_section_depth};
use crate::text_edits::append_wrapped;

/// A chapter number stands within a blank line or two of its title.
const MAX_NUMBER_DISTANCE_EM: f32 = 2.0;
/// Display type can be leaded up to twice its size.
const MAX_LINE_GAP_EM: f32 = 1.0;
/// The centered lines of a title page can be double-spaced.
const MAX_CENTERED_LINE_GAP_EM: f32 = 1.4;
const MAX_SOLID_GAP_EM: f32 = 0.15;

pub fn join_heading_parts(pages: &mut [PageLayout], body_font: &Font) {
    iterate_pages_mut(pages).for_each(|page| {
        page.elements.dedup_by(|next, element| {
            if !is_continued(element, next, body_font) {
                return false;
            }
            if let (Content::Paragraph(first), Content::Paragraph(second)) =
                (&mut element.content, &mut next.content)
            {
                append_wrapped(&mut first.text, std::mem::take(&mut second.text));
                first.line_count += second.line_count;
                first.font = second.font;
            }
            (element.bounds, element.zone) = (element.bounds.union(&next.bounds), next.zone);
            true
        });
    });
}

fn is_continued(element: &Element, next: &Element, body_font: &Font) -> bool {
    let (Some(first), Some(second)) = (element.as_paragraph(), next.as_paragraph()) else { return false };
    let is_title_part = |part: &Paragraph| {
        is_display_size(&part.font, body_font) && !part.is_contents_entry && !part.is_prose()
    };
    if !matches!(next.zone, Zone::Body | Zone::Header)
        || !is_title_part(second)
        || second.marker.is_some()
        || count_letters(&second.text.text) == 0
    {
        return false;
    }
    let is_within =
        |distance_em: f32| element.bounds.expand(distance_em * second.font.size).intersects(&next.bounds);
    if parse_section_depth(&first.text.text).is_some() {
        return element.zone != Zone::Figure
            && first.font.is_larger_than(body_font)
            && is_within(MAX_NUMBER_DISTANCE_EM);
    }
    // The lines of a poster title are scaled to one width and set solid.
    let is_fitted = is_all_uppercase(&first.text.text)
        && is_all_uppercase(&second.text.text)
        && is_within(MAX_SOLID_GAP_EM);
    let has_same_font = (first.font.has_size_of(&second.font) || is_fitted)
        && (first.font.id, first.font.color) == (second.font.id, second.font.color);
    let is_below =
        next.bounds.top > element.bounds.center_y() && element.bounds.horizontal_overlap(&next.bounds) > 0.0;
    let is_centered = (element.bounds.center_x() - next.bounds.center_x()).abs()
        < MAX_SOLID_GAP_EM * second.font.size
        && (element.bounds.left - next.bounds.left).abs() > second.font.size;
    is_title_part(first)
        && !second.text.text.contains(|character: char| character.is_ascii_digit())
        && has_same_font
        && is_below
        && is_within(if is_centered { MAX_CENTERED_LINE_GAP_EM } else { MAX_LINE_GAP_EM })
        && !ends_sentence(&first.text.text)
        && !is_division_label(&first.text.text)
}
