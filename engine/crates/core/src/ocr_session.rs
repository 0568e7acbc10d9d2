//! Holds a document between requests while the app recognizes its scanned pages one by one. Only each page's
//! layout is kept, so memory does not grow with the page images.

use std::collections::BTreeMap;
use std::path::{Path, PathBuf};
use std::sync::{Mutex, MutexGuard, PoisonError};

use plainleaf_imaging::{
    GrayImage, PageQuality, RecognizedLine, RenderSize, RenderedPage, analyze_scan, render_page,
};
use plainleaf_layout::{PageLayout, analyze_page};
use plainleaf_model::{Document, EngineError, Job, MAX_PAGE_COUNT, Page, PageMethod, Result};
use plainleaf_pdf::PdfFile;

use crate::DocumentResult;
use crate::pdf::{AnalyzedPage, PdfAnalysis, analyze_pdf, run_in_pool};
use crate::protocol::PdfOcrOptions;

/// The parser keeps the operators of each page that it has rendered, so the file is opened anew at this interval.
const PAGES_PER_OPENING: usize = 16;

#[derive(Default)]
struct Session {
    analysis: PdfAnalysis,
    pdf_path: Option<PathBuf>,
    /// Stays open between renders, because opening takes time in proportion to the whole document.
    pdf_file: Option<PdfFile>,
}

static SESSIONS: Mutex<BTreeMap<String, Session>> = Mutex::new(BTreeMap::new());

fn lock_sessions() -> MutexGuard<'static, BTreeMap<String, Session>> {
    SESSIONS.lock().unwrap_or_else(PoisonError::into_inner)
}

/// Extracts the text layer. If any page needs OCR, it starts a session and returns only each page's method.
pub fn start_pdf_session(
    options: PdfOcrOptions,
    path: PathBuf,
    password: Option<&str>,
    job: &Job,
) -> Result<DocumentResult> {
    let file = PdfFile::open(&path, password)?;
    run_in_pool(file.get_page_count(), || extract_text_layer(options, path, file, job))
}

fn extract_text_layer(
    options: PdfOcrOptions,
    path: PathBuf,
    file: PdfFile,
    job: &Job,
) -> Result<DocumentResult> {
    let mut analysis = analyze_pdf(&file, options.forces_ocr, job)?;
    if options.forces_ocr {
        // The user distrusts the text layer, so it must not win over a shorter OCR result.
        analysis.pages.fill_with(create_empty_page);
    }
    if analysis.pages.iter().all(|page| page.method != PageMethod::Ocr) {
        return Ok(analysis.assemble());
    }
    let pages = analysis.pages.iter().map(|page| Page { method: page.method, blocks: Vec::new() }).collect();
    file.release_memory();
    lock_sessions()
        .insert(options.session_id, Session { analysis, pdf_path: Some(path), pdf_file: Some(file) });
    Ok(Document { title: None, pages }.into())
}

/// Puts `file` into the session that reads `path`, if there is one, and returns the file that it held.
fn replace_session_file(path: &Path, file: Option<PdfFile>) -> Option<PdfFile> {
    let mut sessions = lock_sessions();
    let session = sessions.values_mut().find(|session| session.pdf_path.as_deref() == Some(path))?;
    std::mem::replace(&mut session.pdf_file, file)
}

/// Renders from a session's open file where there is one, and otherwise opens `path`.
pub fn render_pdf_page(
    path: &Path,
    password: Option<&str>,
    page_index: usize,
    size: RenderSize,
    output_path: &Path,
) -> Result<RenderedPage> {
    let file = replace_session_file(path, None).map_or_else(|| PdfFile::open(path, password), Ok)?;
    let page = file.get_pdf().pages().get(page_index).ok_or(EngineError::Corrupt)?;
    let rendered_page = render_page(page, size, output_path)?;
    if !(page_index + 1).is_multiple_of(PAGES_PER_OPENING) {
        file.release_memory();
        replace_session_file(path, Some(file));
    }
    Ok(rendered_page)
}

pub fn start_image_session(session_id: String, page_count: usize) -> Result<()> {
    if page_count > MAX_PAGE_COUNT {
        return Err(EngineError::TooLarge);
    }
    let pages = std::iter::repeat_with(create_empty_page).take(page_count).collect();
    let analysis = PdfAnalysis { pages, ..PdfAnalysis::default() };
    lock_sessions().insert(session_id, Session { analysis, ..Session::default() });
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
    let image = GrayImage::read_jpeg(image_path)?;
    let scan = analyze_scan(image, lines, dpi);
    let char_count = scan.content.text.chars().count();
    let layout = analyze_page(&scan.content);

    let mut sessions = lock_sessions();
    let page = sessions.get_mut(session_id).and_then(|session| session.analysis.pages.get_mut(page_index));
    let page = page.ok_or(EngineError::Corrupt)?;
    if page.char_count > 0 && char_count <= page.char_count {
        return Ok(PageQuality::default());
    }
    *page = AnalyzedPage { layout, method: PageMethod::Ocr, char_count };
    Ok(scan.quality)
}

/// Ends the session and runs the stages that compare pages, over text and OCR pages together.
pub fn finish_session(session_id: &str) -> Result<DocumentResult> {
    let session = lock_sessions().remove(session_id).ok_or(EngineError::Corrupt)?;
    Ok(session.analysis.assemble())
}

pub fn discard_session(session_id: &str) {
    lock_sessions().remove(session_id);
}
