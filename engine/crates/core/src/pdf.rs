//! PDF extraction in two steps, so that OCR results can replace pages between them.

use std::panic::{AssertUnwindSafe, catch_unwind};
use std::path::Path;
use std::sync::OnceLock;

use plainleaf_layout::{MIN_PARALLEL_PAGE_COUNT, PageLayout, analyze_page, assemble_document};
use plainleaf_model::{EngineError, Job, OutlineEntry, PageMethod, PageProgress, Result};
use plainleaf_pdf::{PageReader, PdfFile, PdfPage};
use rayon::iter::{IntoParallelIterator, ParallelIterator};

use crate::DocumentResult;
use crate::page_queue::PageQueue;

/// The result of the per-page stages for a whole document.
#[derive(Clone, Default)]
pub struct PdfAnalysis {
    pub pages: Vec<AnalyzedPage>,
    pub outline: Vec<OutlineEntry>,
    /// The title in the file's metadata.
    pub title: Option<String>,
    pub damaged_page_indexes: Vec<usize>,
}

#[derive(Clone)]
pub struct AnalyzedPage {
    /// For a page routed to OCR, the layout of its short text layer. It is empty when that does not decode.
    pub layout: PageLayout,
    pub method: PageMethod,
    /// An OCR result replaces `layout` when it has more non-whitespace characters than this.
    pub char_count: usize,
}

/// What a worker returns for each page that it took.
struct IndexedPage {
    page_index: usize,
    page: AnalyzedPage,
    is_damaged: bool,
}

impl PdfAnalysis {
    pub fn assemble(self) -> DocumentResult {
        let (layouts, methods): (Vec<_>, Vec<_>) =
            self.pages.into_iter().map(|page| (page.layout, page.method)).unzip();
        let mut document = assemble_document(layouts, &self.outline);
        for (page, method) in document.pages.iter_mut().zip(methods) {
            page.method = method;
        }
        document.title = document.title.or(self.title);
        DocumentResult { damaged_page_indexes: self.damaged_page_indexes, ..document.into() }
    }
}

/// Extracts the text layer. A page that needs OCR is marked, and holds only the little text that its layer has.
pub fn extract_pdf(path: &Path, password: Option<&str>, job: &Job) -> Result<DocumentResult> {
    catch_panic(|| {
        let file = PdfFile::open(path, password)?;
        run_in_pool(file.get_page_count(), || Ok(analyze_pdf(&file, false, job)?.assemble()))
    })
}

/// Starts all parallel stages of `extract` from one pool thread, so that each thread keeps working on the same pages.
pub fn run_in_pool<T: Send>(page_count: usize, extract: impl FnOnce() -> T + Send) -> T {
    if page_count < MIN_PARALLEL_PAGE_COUNT { extract() } else { rayon::scope(|_| extract()) }
}

/// Reads and analyzes the pages in parallel. With `force_ocr`, every page is routed to OCR.
pub fn analyze_pdf(file: &PdfFile, force_ocr: bool, job: &Job) -> Result<PdfAnalysis> {
    let page_count = file.get_page_count();
    let queue = PageQueue::new(page_count);
    // Each worker has a font cache of its own, so there is only one for each thread.
    let worker_count = rayon::current_num_threads().min(page_count);
    let outline = OnceLock::new();
    let run_worker = |worker_index| {
        // The other workers start on the pages meanwhile.
        if worker_index == 0 {
            outline.get_or_init(|| file.read_outline());
        }
        let page_indexes = queue.take_from(worker_index * page_count / worker_count);
        catch_panic(|| analyze_pages(file, page_indexes, force_ocr, job))
            // The other workers stop at their next page.
            .inspect_err(|_| queue.clear())
    };
    let batches: Vec<_> = (0..worker_count).into_par_iter().map(run_worker).collect::<Result<_>>()?;
    job.check_cancelled()?;
    let mut indexed_pages: Vec<_> = batches.into_iter().flatten().collect();
    indexed_pages.sort_by_key(|entry| entry.page_index);
    let damaged_page_indexes =
        indexed_pages.iter().filter(|entry| entry.is_damaged).map(|entry| entry.page_index).collect();
    let pages = indexed_pages.into_iter().map(|entry| entry.page).collect();
    Ok(PdfAnalysis {
        pages,
        outline: outline.into_inner().unwrap_or_default(),
        title: file.read_title(),
        damaged_page_indexes,
    })
}

fn analyze_pages(
    file: &PdfFile,
    page_indexes: impl Iterator<Item = usize>,
    force_ocr: bool,
    job: &Job,
) -> Result<Vec<IndexedPage>> {
    let page_count = file.get_page_count();
    let mut reader = PageReader::new(file, job);
    let mut pages = Vec::new();
    for page_index in page_indexes {
        let PdfPage { content, method, trusted_char_count, is_damaged } = reader.read_page(page_index)?;
        let method = if force_ocr { PageMethod::Ocr } else { method };
        let page = AnalyzedPage { layout: analyze_page(&content), method, char_count: trusted_char_count };
        pages.push(IndexedPage { page_index, page, is_damaged });
        job.report_progress(PageProgress { page_index, page_count, method });
    }
    Ok(pages)
}

fn catch_panic<T>(operation: impl FnOnce() -> Result<T>) -> Result<T> {
    catch_unwind(AssertUnwindSafe(operation)).unwrap_or(Err(EngineError::Corrupt))
}
