//! Collects the headings that typography, the outline and the structure tags show.

use plainleaf_model::{OutlineEntry, StructureRole};
use rayon::prelude::*;

use super::cover::{keep_cover_title, starts_with_cover};
use super::heading_candidate::Candidate;
use super::heading_sequence::complete_sequences;
use super::heading_wording::{get_section_depth, is_caption};
use super::outline::{Bookmarks, group_by_page};
use super::parallel::iterate_pages;
use crate::characters::is_all_uppercase;
use crate::element::{Font, PageLayout};
use crate::marker::is_division_label;

#[derive(Clone, Copy)]
pub struct Heading {
    pub page_index: usize,
    pub element_index: usize,
    pub top: f32,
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
    let mut headings: Vec<Heading> = iterate_pages(pages)
        .zip(group_by_page(outline, pages.len()))
        .enumerate()
        .flat_map_iter(|(page_index, (page, entries))| {
            let mut headings = find_page_headings(page, page_index, body_font, Bookmarks::new(&entries));
            if page_index == 0 && starts_with_cover(pages, &headings, body_font) {
                keep_cover_title(&mut headings, body_font);
            }
            headings
        })
        .collect();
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

fn find_page_headings(
    page: &PageLayout,
    page_index: usize,
    body_font: &Font,
    mut bookmarks: Bookmarks,
) -> Vec<Heading> {
    (0..page.elements.len())
        .filter_map(|index| Candidate::new(&page.elements, index, body_font))
        .filter_map(|candidate| create_heading(&candidate, page_index, &mut bookmarks))
        .collect()
}

fn create_heading(candidate: &Candidate, page_index: usize, bookmarks: &mut Bookmarks) -> Option<Heading> {
    let paragraph = candidate.paragraph;
    let is_certain_title = paragraph.role == Some(StructureRole::Title);
    let is_typographic = candidate.is_heading();
    if !(is_typographic || is_certain_title || candidate.is_distinct()) {
        return None;
    }
    let declared_depth = bookmarks.take_depth(paragraph).or(match paragraph.role {
        Some(StructureRole::Heading(level)) if !is_caption(paragraph) && !paragraph.is_prose() => {
            Some(level.saturating_sub(1))
        }
        _ => None,
    });
    (is_typographic || is_certain_title || declared_depth.is_some()).then(|| Heading {
        page_index,
        element_index: candidate.index,
        top: candidate.element.bounds.top,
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
