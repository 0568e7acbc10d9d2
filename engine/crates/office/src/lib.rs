//! Reads office files and CSV into the document model.
//!
//! anydoc parses the Word, PowerPoint, OpenDocument, RTF, EPUB and binary Excel formats. XLSX and CSV are
//! streamed here instead: anydoc builds a tree of a whole sheet, which a phone cannot hold for a large one,
//! and it writes every date in ISO form instead of as displayed.

mod archive;
mod convert;
mod delimited;
mod grid;
mod headings;
mod pages;
mod repackage;
mod workbook;
mod xml;

use anydoc::{ConvertError, Format};
use plainleaf_model::{
    Block, Document, EngineError, Job, MAX_FILE_BYTES, MAX_PAGE_COUNT, Page, PageMethod, PageProgress, Result,
};

use crate::archive::Archive;
use crate::headings::FirstHeading;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1";

/// The blocks of each slide, sheet or chapter.
type PageBlocks = Vec<Vec<Block>>;

/// Detects the format from `bytes`. Text without a known signature is read as CSV.
pub fn read_office(bytes: &[u8], job: &Job) -> Result<Document> {
    job.check_cancelled()?;
    if bytes.len() as u64 > MAX_FILE_BYTES {
        return Err(EngineError::TooLarge);
    }
    let mut pages = if bytes.starts_with(ZIP_SIGNATURE) {
        read_package(bytes, job)?
    } else if bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
        // An encrypted OOXML file has no detectable format; the Excel parser reports its encryption.
        let format = Format::from_bytes(bytes).unwrap_or(Format::Excel);
        read_with_anydoc(bytes, format, FirstHeading::Unknown, job)?
    } else if let Some(format) = Format::from_bytes(bytes) {
        read_with_anydoc(bytes, format, FirstHeading::Unknown, job)?
    } else {
        vec![delimited::read_delimited(bytes, job)?]
    };
    check_page_count(pages.len())?;
    if pages.is_empty() {
        pages.push(Vec::new());
    }
    for page_index in 0..pages.len() {
        job.check_cancelled()?;
        job.report_progress(PageProgress { page_index, page_count: pages.len(), method: PageMethod::Text });
    }
    Ok(Document {
        title: headings::find_title(&pages),
        pages: pages.into_iter().map(|blocks| Page { method: PageMethod::Text, blocks }).collect(),
    })
}

fn read_package(bytes: &[u8], job: &Job) -> Result<PageBlocks> {
    let mut archive = Archive::open(bytes)?;
    if workbook::can_stream(&archive) {
        archive.check_inflated_size(&archive::STREAM_LIMITS)?;
        return workbook::read_workbook(&mut archive, job);
    }
    archive.check_inflated_size(&archive::TREE_LIMITS)?;
    let format = Format::from_bytes(bytes).ok_or(EngineError::Corrupt)?;
    if format == Format::Epub && archive.has_drm()? {
        return Err(EngineError::DrmProtected);
    }
    let first_heading = if format == Format::Docx {
        headings::classify_word_heading(&mut archive)
    } else {
        FirstHeading::Unknown
    };
    let package = repackage::repackage(&mut archive, format, job)?;
    read_with_anydoc(package.as_deref().unwrap_or(bytes), format, first_heading, job)
}

fn read_with_anydoc(
    bytes: &[u8],
    format: Format,
    first_heading: FirstHeading,
    job: &Job,
) -> Result<PageBlocks> {
    let source = anydoc::to_document(bytes, format).map_err(|error| match error {
        ConvertError::Encrypted => EngineError::PasswordProtected,
        ConvertError::ResourceLimit { .. } => EngineError::TooLarge,
        _ => EngineError::Corrupt,
    })?;
    job.check_cancelled()?;
    let mut pages = pages::convert_pages(source, format)?;
    headings::assign_levels(&mut pages, format, first_heading);
    Ok(pages)
}

fn check_page_count(page_count: usize) -> Result<()> {
    if page_count > MAX_PAGE_COUNT { Err(EngineError::TooLarge) } else { Ok(()) }
}

/// Maps any parser or I/O error to [`EngineError::Corrupt`], dropping details that could name content.
fn to_corrupt<E>(_error: E) -> EngineError {
    EngineError::Corrupt
}
