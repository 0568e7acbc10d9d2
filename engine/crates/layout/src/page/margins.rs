//! Sets apart what stands outside a page's main text: the header, the footer and footnotes.

use plainleaf_model::Rect;

use super::reading_order::Region;
use crate::characters::is_superscript_digit;
use crate::element::{Element, Font, Paragraph, Zone};
use crate::marker::starts_with_caption_label;

/// Headers and footers lie in the outer eighth of the page, or somewhat further in on a page with trim margins.
const MARGIN_FRACTION: f32 = 0.14;
/// A header or footer has three lines at most.
const MAX_MARGIN_BAND_HEIGHT_EM: f32 = 3.6;
/// A header or footer stands further from the text than its lines do from each other.
const MIN_MARGIN_GAP_EM: f32 = 0.6;
/// The space around a paragraph or heading is about one blank line.
const MAX_PARAGRAPH_GAP_EM: f32 = 1.6;
/// Footnotes end in the bottom third of the page.
const MIN_FOOTNOTE_BOTTOM_FRACTION: f32 = 0.66;

/// Moves the header's regions to the start of `regions` and returns their count.
pub fn partition_header(regions: &mut [Region], page_height: f32, em: f32) -> usize {
    partition_margin(regions, page_height, em, |bounds| (bounds.top, bounds.bottom))
}

/// Moves the footer's regions to the start of `regions` and returns their count.
pub fn partition_footer(regions: &mut [Region], page_height: f32, em: f32) -> usize {
    partition_margin(regions, page_height, em, |bounds| {
        (page_height - bounds.bottom, page_height - bounds.top)
    })
}

/// `get_distances` returns the distances of a region's near and far edge from the page's edge.
fn partition_margin(
    regions: &mut [Region],
    page_height: f32,
    em: f32,
    get_distances: impl Fn(&Rect) -> (f32, f32),
) -> usize {
    regions
        .sort_by(|first, second| get_distances(&first.bounds).0.total_cmp(&get_distances(&second.bounds).0));
    let Some(first) = regions.first() else { return 0 };
    let (band_start, mut band_end) = get_distances(&first.bounds);
    let mut count = 1;
    for (near, far) in regions[1..].iter().map(|region| get_distances(&region.bounds)) {
        if near - band_end >= MIN_MARGIN_GAP_EM * em {
            break;
        }
        band_end = band_end.max(far);
        count += 1;
    }
    let is_margin =
        band_end <= MARGIN_FRACTION * page_height && band_end - band_start <= MAX_MARGIN_BAND_HEIGHT_EM * em;
    let (band, rest) = regions.split_at(count);
    let is_close =
        rest.first().is_some_and(|next| get_distances(&next.bounds).0 - band_end < MAX_PARAGRAPH_GAP_EM * em);
    if is_margin && !(is_close && is_drawn_within_body(band, rest, page_height)) { count } else { 0 }
}

/// A header or footer is drawn before or after the body. The first or last lines of a column are drawn within it.
fn is_drawn_within_body(band: &[Region], rest: &[Region], page_height: f32) -> bool {
    let body = rest.iter().filter(|region| {
        region.bounds.bottom > MARGIN_FRACTION * page_height
            && region.bounds.top < (1.0 - MARGIN_FRACTION) * page_height
    });
    let (first, last) = body.fold((u32::MAX, 0), |(first, last), region| {
        (first.min(region.first_draw_index), last.max(region.last_draw_index))
    });
    band.iter().any(|region| (first..last).contains(&region.first_draw_index))
}

/// Moves the footnotes of every column behind the other `elements`, so that they do not interrupt the text.
pub fn move_footnotes(elements: &mut [Element], body_font: &Font, page_height: f32) {
    // The font of the last footnote, which can run over into the next column without a label.
    let mut note_font: Option<Font> = None;
    for column in elements.chunk_by_mut(|first, second| second.bounds.top >= first.bounds.top) {
        let is_small = |element: &&Element| {
            element.as_paragraph().is_some_and(|paragraph| {
                body_font.is_larger_than(&paragraph.font) && !starts_with_caption_label(&paragraph.text.text)
            })
        };
        let start = column.len() - column.iter().rev().take_while(is_small).count();
        let notes = &mut column[start..];
        let is_at_bottom =
            notes.last().is_some_and(|last| last.bounds.bottom >= MIN_FOOTNOTE_BOTTOM_FRACTION * page_height);
        let is_note = |note: &&Paragraph| {
            starts_with_note_label(note)
                || note_font.is_some_and(|font| font.id == note.font.id && font.has_size_of(&note.font))
        };
        let first_note = notes
            .iter()
            .filter(|note| note.zone == Zone::Body)
            .filter_map(Element::as_paragraph)
            .find(is_note);
        if is_at_bottom && let Some(first_note) = first_note {
            note_font = Some(first_note.font);
            for note in notes {
                note.zone = Zone::Footnote;
            }
        }
    }
    elements.sort_by_key(|element| element.zone == Zone::Footnote);
}

fn starts_with_note_label(paragraph: &Paragraph) -> bool {
    let text = &paragraph.text.text;
    let starts_with_label = text.starts_with(|first: char| {
        first.is_ascii_digit() || is_superscript_digit(first) || matches!(first, '*' | '∗' | '†' | '‡')
    });
    starts_with_label && text.chars().any(char::is_alphabetic)
}
