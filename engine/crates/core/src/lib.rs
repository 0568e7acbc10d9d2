//! The engine's entry points.

mod pdf;
mod result;

use plainleaf_model::{Job, Result};

pub use pdf::extract_pdf;
pub use result::{DocumentResult, PageOutput};

pub fn extract_office(bytes: &[u8], job: &Job) -> Result<DocumentResult> {
    plainleaf_office::read_office(bytes, job).map(DocumentResult::from)
}

pub fn extract_html(bytes: &[u8], content_type: Option<&str>, url: Option<&str>) -> Result<DocumentResult> {
    plainleaf_article::read_article(bytes, content_type, url).map(DocumentResult::from)
}
