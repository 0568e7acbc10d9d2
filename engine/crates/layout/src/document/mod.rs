//! The stages that compare pages.

mod blocks;
mod continuation;
mod cover;
mod furniture;
mod heading_candidate;
mod heading_levels;
mod heading_parts;
mod heading_rules;
mod heading_sequence;
mod heading_wording;
mod headings;
mod hyphens;
mod leading_rows;
mod outline;
mod parallel;
mod table_continuation;
mod text_continuation;

use plainleaf_model::{Block, Document, OutlineEntry, Page, StructureRole};
use rayon::prelude::*;

pub use self::parallel::MIN_PARALLEL_PAGE_COUNT;
use self::parallel::{iterate_pages, iterate_sections};
use crate::body_font::{DISPLAY_SIZE_QUANTILE, PROSE_SIZE_QUANTILE, find_body_font};
use crate::element::{Element, Font, PageLayout, Paragraph, Zone};

/// Runs the stages that compare pages: page furniture, heading levels, and joins across pages.
pub fn assemble_document(mut pages: Vec<PageLayout>, outline: &[OutlineEntry]) -> Document {
    let body_font = find_document_font(&pages);
    furniture::remove_furniture(&mut pages, &body_font);
    leading_rows::restore_leading_rows(&mut pages);
    heading_parts::join_heading_parts(&mut pages, &body_font);
    let headings = headings::find_headings(&pages, &body_font, outline);
    heading_levels::assign_levels(&mut pages, &headings);
    iterate_sections(&mut pages).for_each(continuation::join_continued_elements);
    hyphens::resolve_hyphens(&mut pages);

    let output_pages: Vec<Page> = iterate_sections(&mut pages).flat_map_iter(blocks::build_blocks).collect();
    let title = output_pages.iter().flat_map(|page| &page.blocks).find_map(|block| match block {
        Block::Heading { level: 1, text } => Some(text.text.clone()),
        _ => None,
    });
    Document { title, pages: output_pages }
}

fn find_document_font(pages: &[PageLayout]) -> Font {
    let has_prose = pages.iter().flat_map(iterate_body_paragraphs).any(Paragraph::is_prose);
    let fonts = iterate_pages(pages)
        .flat_map_iter(iterate_body_paragraphs)
        .filter(|paragraph| !has_prose || paragraph.is_prose() || paragraph.is_contents_entry)
        .map(|paragraph| (paragraph.font, paragraph.text.text.len()));
    find_body_font(fonts.collect(), if has_prose { PROSE_SIZE_QUANTILE } else { DISPLAY_SIZE_QUANTILE })
}

fn iterate_body_paragraphs(page: &PageLayout) -> impl Iterator<Item = &Paragraph> {
    page.elements
        .iter()
        .filter(|element| element.zone == Zone::Body)
        .filter_map(Element::as_paragraph)
        .filter(|paragraph| paragraph.role != Some(StructureRole::Artifact))
}
