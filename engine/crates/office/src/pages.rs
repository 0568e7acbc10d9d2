//! Splits anydoc's single sequence of blocks into slides, sheets and chapters.

use anydoc::Format;
use anydoc::model as source;
use plainleaf_model::{Block, Result};

use crate::PageBlocks;
use crate::convert::Converter;
use crate::grid::Grid;
use crate::repackage::SLIDE_MARKER;

pub(crate) fn convert_pages(document: source::Document, format: Format) -> Result<PageBlocks> {
    let mut converter = Converter::new(document.notes);
    let is_spreadsheet = matches!(format, Format::Excel | Format::Ods);
    let mut pages: PageBlocks = vec![Vec::new()];
    let mut has_seen_page_start = false;
    for block in document.blocks {
        // Blocks before the first page start, such as a book's title, belong to the first page.
        if starts_page(&block, format) && std::mem::replace(&mut has_seen_page_start, true) {
            pages.push(Vec::new());
        }
        let page_index = pages.len() - 1;
        match block {
            marker if is_slide_marker(&marker) => {}
            source::Block::Table(table) if is_spreadsheet => {
                let mut grid = Grid::default();
                for row in converter.convert_rows(table) {
                    grid.push_row(row.into_iter().enumerate())?;
                }
                pages[page_index].extend(grid.take_blocks()?);
            }
            block => converter.convert_block(block, &mut pages[page_index]),
        }
    }
    let notes = converter.convert_notes();
    if let Some(last_page) = pages.last_mut().filter(|_| !notes.is_empty()) {
        last_page.push(Block::ThematicBreak);
        last_page.extend(notes);
    }
    Ok(pages)
}

fn starts_page(block: &source::Block, format: Format) -> bool {
    match format {
        // An anchor inside a chapter has a `#fragment`.
        Format::Pptx | Format::Epub => matches!(block, source::Block::Paragraph(inlines)
            if matches!(inlines.as_slice(), [source::Inline::Anchor(anchor)] if !anchor.contains('#'))),
        Format::Odp => is_slide_marker(block),
        // A sheet's name or a slide's title.
        Format::Excel | Format::Ods | Format::Ppt => matches!(block, source::Block::Heading { .. }),
        _ => false,
    }
}

fn is_slide_marker(block: &source::Block) -> bool {
    matches!(block, source::Block::Paragraph(inlines)
        if matches!(inlines.as_slice(), [source::Inline::Text { text, .. }] if text == SLIDE_MARKER))
}
