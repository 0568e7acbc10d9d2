//! Collects the headings that typography, the outline and the structure tags show.

use plainleaf_model::{OutlineEntry, StructureRole};
use rayon::prelude::*;

use super::MIN_PARALLEL_PAGE_COUNT;
use super::heading_candidate::Candidate;
use super::heading_rules::is_display_size;
use super::heading_sequence::complete_sequences;
use super::heading_wording::{get_section_depth, has_heading_form, is_caption};
use super::outline::OutlineIndex;
use crate::characters::is_all_uppercase;
use crate::element::{Element, Font, PageLayout, Paragraph};
use crate::marker::is_division_label;

/// A cover holds a title, a subtitle, authors, a date and a publisher.
const MAX_COVER_ELEMENT_COUNT: usize = 20;

#[derive(Clone, Copy)]
pub struct Heading {
    pub page_index: usize,
    pub element_index: usize,
    pub font: Font,
    pub is_uppercase: bool,
    /// The number of components of the section number.
    pub section_depth: Option<u8>,
    /// The 0-based depth that the outline or the structure tags state.
    pub declared_depth: Option<u8>,
    /// A structure tag or its size on the cover makes this the title.
    pub is_certain_title: bool,
    /// The type is larger than the body's, or the heading starts the document.
    pub is_prominent: bool,
    pub is_centered: bool,
}

pub fn find_headings(pages: &[PageLayout], body_font: &Font, outline: &[OutlineEntry]) -> Vec<Heading> {
    let mut outline = OutlineIndex::new(outline, pages.len());
    let mut headings = Vec::new();
    let page_candidates: Vec<_> = pages
        .par_iter()
        .with_min_len(MIN_PARALLEL_PAGE_COUNT)
        .map(|page| select_candidates(page, body_font))
        .collect();
    // The outline is matched in page order.
    for (page_index, candidates) in page_candidates.iter().enumerate() {
        headings.extend(candidates.iter().filter_map(|(candidate, is_typographic)| {
            create_heading(candidate, *is_typographic, page_index, &mut outline)
        }));
        // A single page of labels can also be a menu or a notice, where each heading has several lines under it.
        let is_mostly_headings = || 2 * headings.len() >= pages[0].elements.len();
        if page_index == 0 && is_cover(&pages[0]) && (pages.len() > 1 || is_mostly_headings()) {
            keep_cover_title(&mut headings, body_font);
        }
    }
    complete_sequences(&mut headings, pages);
    adopt_title_styles(&mut headings, pages);
    headings
}

/// A label such as "Chapter 4" is smaller than the title under it, but heads the same section.
fn adopt_title_styles(headings: &mut [Heading], pages: &[PageLayout]) {
    for index in 1..headings.len() {
        let (label, title) = (&headings[index - 1], &headings[index]);
        let is_adjacent =
            (label.page_index, label.element_index + 1) == (title.page_index, title.element_index);
        let paragraph = pages[label.page_index].elements[label.element_index].as_paragraph();
        if is_adjacent && paragraph.is_some_and(|paragraph| is_division_label(&paragraph.text.text)) {
            headings[index - 1] = Heading { element_index: label.element_index, ..*title };
        }
    }
}

/// Returns the paragraphs that can be headings, each with whether its typography alone makes it one.
fn select_candidates<'a>(page: &'a PageLayout, body_font: &'a Font) -> Vec<(Candidate<'a>, bool)> {
    (0..page.elements.len())
        .filter_map(|index| {
            let candidate = Candidate::new(&page.elements, index, body_font)?;
            let is_typographic = candidate.is_heading();
            let is_tagged_title = candidate.paragraph.role == Some(StructureRole::Title);
            (is_typographic || is_tagged_title || candidate.is_distinct())
                .then_some((candidate, is_typographic))
        })
        .collect()
}

fn create_heading(
    candidate: &Candidate,
    is_typographic: bool,
    page_index: usize,
    outline: &mut OutlineIndex,
) -> Option<Heading> {
    let paragraph = candidate.paragraph;
    let is_certain_title = paragraph.role == Some(StructureRole::Title);
    let declared_depth = outline.take_depth(page_index, paragraph).or(match paragraph.role {
        Some(StructureRole::Heading(level)) if !is_caption(paragraph) && !paragraph.is_prose() => {
            Some(level.saturating_sub(1))
        }
        _ => None,
    });
    (is_typographic || is_certain_title || declared_depth.is_some()).then(|| Heading {
        page_index,
        element_index: candidate.index,
        font: paragraph.font,
        is_uppercase: is_all_uppercase(&paragraph.text.text),
        section_depth: get_section_depth(paragraph),
        declared_depth,
        is_certain_title,
        is_centered: candidate.is_centered(),
        is_prominent: paragraph.font.is_larger_than(candidate.body_font)
            || (page_index, candidate.index) == (0, 0),
    })
}

fn is_cover(page: &PageLayout) -> bool {
    let is_label = |paragraph: &Paragraph| {
        !paragraph.is_prose()
            && (has_heading_form(paragraph) || paragraph.marker.is_none())
            && !paragraph.is_contents_entry
    };
    page.elements.len() <= MAX_COVER_ELEMENT_COUNT
        && page.elements.iter().all(|element| Element::as_paragraph(element).is_some_and(is_label))
}

/// A cover has no sections. Its other large lines are the subtitle, the authors and the publisher.
fn keep_cover_title(headings: &mut Vec<Heading>, body_font: &Font) {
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
