//! Reads words, rules and images from PDF pages.
//!
//! [`PdfFile`] opens a document and is shared between threads. Each thread reads pages through its own
//! [`PageReader`]: the content stream walker collects glyphs and graphics, and the word builder joins the
//! glyphs into the words of a [`plainleaf_model::PageContent`].

mod annotations;
mod content;
mod file;
mod filters;
mod font;
mod glyph;
mod limits;
mod matrix;
mod optional_content;
mod orientation;
mod outline;
mod page;
mod password;
mod preflight;
mod routing;
mod source;
mod stream;
mod structure;
mod syntax;
mod text_string;
mod words;

pub use file::PdfFile;
pub use page::{PageReader, PdfPage};
