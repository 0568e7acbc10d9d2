//! Turns positioned words into blocks in reading order.
//!
//! [`analyze_page`] runs the stages that need one page: lines, columns, paragraphs and tables.
//! [`assemble_document`] runs the stages that compare pages: page furniture, joins across columns and pages,
//! hyphens, headings and lists. Every word outside repeated page furniture reaches the output once.
//!
//! Lengths whose name ends in `_EM` are multiples of the font size.

mod body_font;
mod characters;
mod document;
mod element;
mod marker;
mod page;
mod text_edits;

pub use document::{MIN_PARALLEL_PAGE_COUNT, assemble_document};
pub use element::PageLayout;
pub use page::analyze_page;
