//! Holds a document between requests while the app recognizes its scanned pages one by one. Only each page's
//! layout is kept, so memory does not grow with the page images.

use std::collections::BTreeMap;
use std::path::Path;
use std::sync::{Mutex, MutexGuard, PoisonError};

use plainleaf_imaging::{GrayImage, PageQuality, RecognizedLine, analyze_scan};
use plainleaf_layout::{PageLayout, analyze_page};
use plainleaf_model::{EngineError, Job, MAX_PAGE_COUNT, PageMethod, Result};
use plainleaf_pdf::PdfFile;

use crate::DocumentResult;
use crate::pdf::{AnalyzedPage, PdfAnalysis, analyze_pdf};

static SESSIONS: Mutex<BTreeMap<String, PdfAnalysis>> = Mutex::new(BTreeMap::new());

fn lock_sessions() -> MutexGuard<'static, BTreeMap<String, PdfAnalysis>> {
    SESSIONS.lock().unwrap_or_else(PoisonError::into_inner)
}

/// Extracts the text layer, and starts a session if any page needs OCR.
pub fn start_pdf_session(
    session_id: String,
    file: &PdfFile,
    forces_ocr: bool,
    job: &Job,
) -> Result<DocumentResult> {
    let mut analysis = analyze_pdf(file, forces_ocr, job)?;
    if forces_ocr {
        // The user distrusts the text layer, so it must not win over a shorter OCR result.
        analysis.pages.fill_with(create_empty_page);
    }
    if analysis.pages.iter().any(|page| page.method == PageMethod::Ocr) {
        lock_sessions().insert(session_id, analysis.clone());
    }
    Ok(analysis.assemble())
}

pub fn start_image_session(session_id: String, page_count: usize) -> Result<()> {
    if page_count > MAX_PAGE_COUNT {
        return Err(EngineError::TooLarge);
    }
    let pages = std::iter::repeat_with(create_empty_page).take(page_count).collect();
    lock_sessions().insert(session_id, PdfAnalysis { pages, ..PdfAnalysis::default() });
    Ok(())
}

fn create_empty_page() -> AnalyzedPage {
    AnalyzedPage { layout: PageLayout::default(), method: PageMethod::Ocr, char_count: 0 }
}

/// Replaces the page at `page_index` with the recognized `lines`, unless its text layer has as much text.
pub fn add_recognized_page(
    session_id: &str,
    page_index: usize,
    image_path: &Path,
    lines: &[RecognizedLine],
    dpi: Option<f32>,
) -> Result<PageQuality> {
    let image = GrayImage::decode_jpeg(&std::fs::read(image_path).map_err(|_| EngineError::Corrupt)?)?;
    let scan = analyze_scan(image, lines, dpi);
    let char_count = scan.content.text.chars().count();
    let layout = analyze_page(&scan.content);

    let mut sessions = lock_sessions();
    let page = sessions.get_mut(session_id).and_then(|analysis| analysis.pages.get_mut(page_index));
    let page = page.ok_or(EngineError::Corrupt)?;
    if page.char_count > 0 && char_count <= page.char_count {
        return Ok(PageQuality::default());
    }
    *page = AnalyzedPage { layout, method: PageMethod::Ocr, char_count };
    Ok(scan.quality)
}

/// Ends the session and runs the stages that compare pages, over text and OCR pages together.
pub fn finish_session(session_id: &str) -> Result<DocumentResult> {
    let analysis = lock_sessions().remove(session_id);
    analysis.map(PdfAnalysis::assemble).ok_or(EngineError::Corrupt)
}

pub fn discard_session(session_id: &str) {
    lock_sessions().remove(session_id);
}
