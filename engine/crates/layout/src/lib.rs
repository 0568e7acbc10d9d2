//! Turns positioned words into blocks in reading order.

use plainleaf_model::{Document, OutlineEntry, PageContent};

/// The result of the per-page stages, compact enough to keep for every page of a document.
#[derive(Debug, Clone, Default)]
pub struct PageLayout {}

/// Runs the stages that need one page only. Pages can be analyzed in parallel.
pub fn analyze_page(_content: &PageContent) -> PageLayout {
    PageLayout {}
}

/// Runs the stages that compare pages: page furniture, heading levels, and joins across pages.
pub fn assemble_document(_pages: Vec<PageLayout>, _outline: &[OutlineEntry]) -> Document {
    Document::default()
}
