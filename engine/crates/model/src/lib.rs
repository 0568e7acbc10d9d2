//! The types that the engine's stages exchange.
//!
//! A PDF text layer and an OCR result both become a [`PageContent`]. Layout analysis turns those into a
//! [`Document`], which office files and web pages produce directly.

mod document;
mod error;
mod geometry;
mod job;
mod page_content;
mod rich_text;
mod script;
mod statistics;

pub use document::{Block, Document, List, ListItem, ListMarker, Page, PageMethod, Table};
pub use error::{EngineError, Result};
pub use geometry::Rect;
pub use job::{Job, MAX_FILE_BYTES, MAX_PAGE_COUNT, PageProgress};
pub use page_content::{
    OutlineEntry, PageContent, Rule, Shape, ShapeKind, StructureRole, StructureTag, WHITE, Word,
};
pub use rich_text::{RichText, Span, TextStyle};
pub use script::{is_cjk, is_hangul};
pub use statistics::compute_median;
