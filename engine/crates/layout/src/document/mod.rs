//! The stages that compare pages.

mod blocks;
mod continuation;
mod furniture;
mod heading_levels;
mod headings;
mod hyphens;
mod outline;
mod table_continuation;

use plainleaf_model::{Block, Document, OutlineEntry, Page};

use crate::element::{Element, Font, PageLayout, Zone, find_body_font};

/// Runs the stages that compare pages: page furniture, heading levels, and joins across pages.
pub fn assemble_document(mut pages: Vec<PageLayout>, outline: &[OutlineEntry]) -> Document {
    let body_font = find_document_font(&pages);
    furniture::remove_furniture(&mut pages, &body_font);
    let headings = headings::find_headings(&pages, &body_font, outline);
    heading_levels::assign_levels(&mut pages, &headings);
    continuation::join_continued_elements(&mut pages);
    hyphens::resolve_hyphens(&mut pages);

    let mut output_pages: Vec<Page> =
        pages.iter().map(|page| Page { method: page.method, blocks: Vec::new() }).collect();
    blocks::build_blocks(pages, &mut output_pages);
    let title = output_pages.iter().flat_map(|page| &page.blocks).find_map(|block| match block {
        Block::Heading { level: 1, text } => Some(text.text.clone()),
        _ => None,
    });
    Document { title, pages: output_pages }
}

fn find_document_font(pages: &[PageLayout]) -> Font {
    let body_elements =
        pages.iter().flat_map(|page| &page.elements).filter(|element| element.zone == Zone::Body);
    find_body_font(
        body_elements
            .filter_map(Element::as_paragraph)
            .map(|paragraph| (&paragraph.font, paragraph.text.text.len())),
    )
}
