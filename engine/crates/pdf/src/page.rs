use hayro_syntax::object::{Array, Dict};
use hayro_syntax::page::Page;
use plainleaf_model::{EngineError, Job, PageContent, PageMethod, Rect, Result, ShapeKind};

use crate::PdfFile;
use crate::annotations::{AnnotationReader, PageLinks};
use crate::content::{DocumentCaches, Walker};
use crate::glyph::PageGlyphs;
use crate::matrix::Matrix;
use crate::orientation::turn_page_upright;
use crate::preflight::{has_missing_element, is_truncated};
use crate::routing::{Route, route_page};
use crate::stream::Integrity;
use crate::words::{build_words, mark_struck_words};

/// The largest page side that PDF allows, in points.
const MAX_PAGE_SIDE: f32 = 14_400.0;
const PAGES_PER_MEMORY_RELEASE: usize = 16;

pub struct PdfPage {
    /// The text layer. A page that needs OCR keeps its few words, unless they do not decode.
    pub content: PageContent,
    /// [`PageMethod::Ocr`] when the text layer does not hold the page's content.
    pub method: PageMethod,
    /// An OCR result replaces the text layer when it has more non-whitespace characters than this.
    pub trusted_char_count: usize,
    /// The page's content is damaged, so a part of its text may be missing or wrong.
    pub is_damaged: bool,
}

/// Reads pages on one thread, and keeps fonts and buffers from one page to the next.
pub struct PageReader<'a> {
    file: &'a PdfFile,
    job: &'a Job,
    caches: DocumentCaches<'a>,
    page_glyphs: PageGlyphs,
    are_appearances_stale: bool,
    is_file_truncated: bool,
}

impl<'a> PageReader<'a> {
    pub fn new(file: &'a PdfFile, job: &'a Job) -> Self {
        let form = file.get_catalog().get::<Dict>("AcroForm");
        let are_appearances_stale = form.and_then(|form| form.get("NeedAppearances")).unwrap_or(false);
        Self {
            file,
            job,
            caches: DocumentCaches::new(),
            page_glyphs: PageGlyphs::default(),
            are_appearances_stale,
            is_file_truncated: is_truncated((*file.source).as_ref()),
        }
    }

    /// Fails with [`EngineError::Corrupt`] when the page's content is damaged and nothing of it can be read,
    /// or when the file is truncated and a part of the page is in its missing end.
    ///
    /// # Panics
    ///
    /// When `page_index` is not below [`PdfFile::get_page_count`].
    pub fn read_page(&mut self, page_index: usize) -> Result<PdfPage> {
        self.job.check_cancelled()?;
        let page = &self.file.pdf.pages()[page_index];
        let (page_matrix, page_bounds) = compute_page_geometry(page);
        self.caches.trim();
        if page_index.is_multiple_of(PAGES_PER_MEMORY_RELEASE) {
            self.file.source.release_memory();
        }
        self.page_glyphs.clear();

        let mut walker =
            Walker::new(self.file, self.job, &mut self.caches, &mut self.page_glyphs, page_bounds);
        walker.draw_page(page, page_matrix)?;
        let annotation_reader = AnnotationReader {
            optional_content: self.file.get_optional_content(),
            page_matrix,
            are_appearances_stale: self.are_appearances_stale,
        };
        let annotations = page.raw().get::<Array>("Annots");
        let links = match &annotations {
            Some(annotations) => annotation_reader.read_annotations(annotations, &mut walker)?,
            None => PageLinks::default(),
        };
        let (graphics, damage) = walker.finish();
        let is_damaged = damage.integrity != Integrity::Intact;
        if self.is_file_truncated
            && (is_damaged || damage.has_missing_resource || annotations.is_some_and(has_missing_element))
        {
            return Err(EngineError::Corrupt);
        }
        self.file.budget.add_content_bytes(self.caches.decoder.take_decoded_byte_count())?;
        self.file.budget.add_glyphs(self.page_glyphs.glyphs.len())?;

        let mut content = PageContent {
            width: page_bounds.right,
            height: page_bounds.bottom,
            rules: graphics.rules,
            shapes: graphics.shapes,
            links: links.urls,
            ..PageContent::default()
        };
        let counts = build_words(&mut self.page_glyphs, &links.areas, &mut content);
        turn_page_upright(&mut content, counts.by_quarter_turns);
        mark_struck_words(&mut content);
        let Route { method, has_shifted_letters } = route_page(&mut content, &self.page_glyphs, &counts);
        content.is_text_invisible = 2 * counts.invisible > counts.total;
        let has_images = content.shapes.iter().any(|shape| shape.kind == ShapeKind::Image);
        if damage.integrity == Integrity::Damaged && method == PageMethod::Ocr && !has_images {
            return Err(EngineError::Corrupt);
        }
        // A layer with wrong letters is still better than the result of a recognizer that lacks its script.
        let trusted_char_count = content.text.chars().count() / if has_shifted_letters { 2 } else { 1 };
        Ok(PdfPage { content, method, trusted_char_count, is_damaged })
    }
}

/// Returns the transform from user space to the displayed page, and that page's bounds.
/// An oversized page is scaled down, which bounds every coordinate that layout analysis sees.
fn compute_page_geometry(page: &Page) -> (Matrix, Rect) {
    let (width, height) = page.render_dimensions();
    let (width, height) = (width.min(f32::MAX), height.min(f32::MAX));
    let scale = (MAX_PAGE_SIDE / width.max(height)).min(1.0);
    let matrix =
        Matrix(page.initial_transform(true).as_coeffs().map(|coefficient| coefficient as f32 * scale));
    (matrix, Rect::new(0.0, 0.0, (width * scale).max(1.0), (height * scale).max(1.0)))
}
