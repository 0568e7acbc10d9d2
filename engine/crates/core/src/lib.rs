//! The engine's entry points.

mod dispatch;
mod format;
mod job_registry;
mod ocr_session;
mod page_queue;
mod pdf;
mod protocol;
mod result;
mod stdio;

use plainleaf_model::{Job, Result};

pub use dispatch::run_job;
pub use format::{SourceFormat, detect_format};
pub use job_registry::cancel_job;
pub use pdf::{AnalyzedPage, PdfAnalysis, analyze_pdf, extract_pdf};
pub use result::{DocumentResult, PageOutput};
pub use stdio::serve_stdio;

pub fn extract_office(bytes: &[u8], job: &Job) -> Result<DocumentResult> {
    plainleaf_office::read_office(bytes, job).map(DocumentResult::from)
}

pub fn extract_html(bytes: &[u8], content_type: Option<&str>, url: Option<&str>) -> Result<DocumentResult> {
    plainleaf_article::read_article(bytes, content_type, url).map(DocumentResult::from)
}
