//! Bounds on the work that one file can cause. Real files stay far below them.

use std::sync::atomic::{AtomicUsize, Ordering};

use plainleaf_model::{EngineError, Result};

const MEBIBYTE: usize = 1 << 20;

/// Decoded bytes of one stream, and of all content streams of one page. A detailed map needs about half.
pub const MAX_STREAM_BYTES: usize = 128 * MEBIBYTE;
/// Decoded bytes of one page's content, forms and fonts together.
pub const MAX_PAGE_DECODED_BYTES: usize = 192 * MEBIBYTE;
/// Bytes decoded plus bytes interpreted in one document. A form XObject counts each time it is drawn.
const MAX_DOCUMENT_CONTENT_BYTES: usize = 3000 * MEBIBYTE;
pub const MAX_PAGE_OPERATOR_COUNT: usize = 20_000_000;
/// A page of small print has about 20,000 glyphs.
pub const MAX_PAGE_GLYPH_COUNT: usize = 1_000_000;
const MAX_DOCUMENT_GLYPH_COUNT: usize = 30_000_000;
/// Nesting of form XObjects.
pub const MAX_FORM_DEPTH: usize = 40;
/// Nesting of `q` and of marked content. Some producers never close them, so it is far above real nesting.
pub const MAX_STACK_DEPTH: usize = 200_000;
/// Nesting of the outline, the structure tree and form fields.
pub const MAX_TREE_DEPTH: usize = 64;

/// The running totals of one document, shared by the threads that read its pages.
#[derive(Default)]
pub struct DocumentBudget {
    content_bytes: AtomicUsize,
    glyph_count: AtomicUsize,
}

impl DocumentBudget {
    pub fn add_content_bytes(&self, byte_count: usize) -> Result<()> {
        check_limit(
            self.content_bytes.fetch_add(byte_count, Ordering::Relaxed) + byte_count,
            MAX_DOCUMENT_CONTENT_BYTES,
        )
    }

    pub fn add_glyphs(&self, glyph_count: usize) -> Result<()> {
        check_limit(
            self.glyph_count.fetch_add(glyph_count, Ordering::Relaxed) + glyph_count,
            MAX_DOCUMENT_GLYPH_COUNT,
        )
    }
}

/// Returns [`EngineError::TooLarge`] when `value` exceeds `limit`.
pub fn check_limit(value: usize, limit: usize) -> Result<()> {
    if value > limit { Err(EngineError::TooLarge) } else { Ok(()) }
}
