//! The content stream walker: interprets the operators that place text, rules and images, and skips the rest.

mod caches;
mod color;
mod graphics;
mod marked_content;
mod operators;
mod overflow;
mod path;
mod state;
mod text;
mod xobject;

use hayro_syntax::object::{MaybeRef, ObjRef, Object};
use hayro_syntax::page::{Page, Resources};
use plainleaf_model::{Job, Rect, Result};

pub use self::caches::DocumentCaches;
use self::graphics::Graphics;
use self::marked_content::{ActualText, MarkedContent};
use self::path::Path;
use self::state::GraphicsState;
use crate::PdfFile;
use crate::glyph::PageGlyphs;
use crate::limits::{MAX_PAGE_OPERATOR_COUNT, check_limit};
use crate::matrix::Matrix;
use crate::stream::Integrity;
use crate::syntax::Lexer;

/// The cancel flag and the operator limit are checked once in this many operators, about every 0.1 ms.
const OPERATORS_PER_CHECK: usize = 2048;

/// What the operators of one content stream refer to.
struct Scope<'a, 's> {
    resources: &'s Resources<'a>,
    /// The structure elements, indexed by marked-content identifier.
    elements: Vec<Option<ObjRef>>,
    /// The stack depths when the stream began. Its surplus `Q` and `EMC` operators do not pop below them.
    base_state_depth: usize,
    base_marked_content_depth: usize,
}

/// What the walker could not read of a page.
#[derive(Debug, Default)]
pub struct Damage {
    /// That of the worst content stream. A missing one counts as damaged.
    pub integrity: Integrity,
    /// A font or XObject is missing. Sound files have such references too.
    pub has_missing_resource: bool,
}

/// Collects the glyphs and graphics of one page.
pub struct Walker<'a, 'w> {
    file: &'a PdfFile,
    job: &'a Job,
    caches: &'w mut DocumentCaches<'a>,
    page_glyphs: &'w mut PageGlyphs,
    page_bounds: Rect,
    graphics: Graphics,
    state: GraphicsState,
    saved_states: Vec<GraphicsState>,
    text_matrix: Matrix,
    line_matrix: Matrix,
    path: Path,
    is_clip_pending: bool,
    marked_content: MarkedContent,
    outer_marked_contents: Vec<MarkedContent>,
    actual_text: Option<ActualText>,
    /// The form XObjects being drawn, outermost first.
    active_forms: Vec<ObjRef>,
    string_buffer: Vec<u8>,
    operator_count: usize,
    damage: Damage,
}

impl<'a, 'w> Walker<'a, 'w> {
    pub fn new(
        file: &'a PdfFile,
        job: &'a Job,
        caches: &'w mut DocumentCaches<'a>,
        page_glyphs: &'w mut PageGlyphs,
        page_bounds: Rect,
    ) -> Self {
        Self {
            file,
            job,
            caches,
            page_glyphs,
            page_bounds,
            graphics: Graphics::default(),
            state: GraphicsState::new(Matrix::IDENTITY, page_bounds),
            saved_states: Vec::new(),
            text_matrix: Matrix::IDENTITY,
            line_matrix: Matrix::IDENTITY,
            path: Path::default(),
            is_clip_pending: false,
            marked_content: MarkedContent::default(),
            outer_marked_contents: Vec::new(),
            actual_text: None,
            active_forms: Vec::new(),
            string_buffer: Vec::new(),
            operator_count: 0,
            damage: Damage::default(),
        }
    }

    pub fn draw_page(&mut self, page: &Page<'a>, page_matrix: Matrix) -> Result<()> {
        let mut content = std::mem::take(&mut self.caches.content_buffer);
        content.clear();
        self.decode_page_content(page, &mut content)?;
        self.state = GraphicsState::new(page_matrix, self.page_bounds);
        self.run_content(&content, page.resources(), page.raw().get("StructParents"))?;
        self.caches.content_buffer = content;
        Ok(())
    }

    pub fn get_glyph_count(&self) -> usize {
        self.page_glyphs.glyphs.len()
    }

    pub fn finish(self) -> (Graphics, Damage) {
        (self.graphics, self.damage)
    }

    fn decode_page_content(&mut self, page: &Page<'a>, content: &mut Vec<u8>) -> Result<()> {
        let resolve = |entry: MaybeRef<Object<'a>>| match entry {
            MaybeRef::Ref(reference) => page.xref().get::<Object>(reference.into()),
            MaybeRef::NotRef(object) => Some(object),
        };
        let parts = match page.raw().get_raw::<Object>("Contents").map(resolve) {
            None => Vec::new(),
            Some(Some(Object::Array(parts))) => parts.raw_iter().map(resolve).collect(),
            Some(part) => vec![part],
        };
        for part in parts {
            self.job.check_cancelled()?;
            let integrity = match part {
                Some(Object::Stream(stream)) => self.caches.decoder.append_decoded(&stream, content)?,
                Some(Object::Null(_)) => Integrity::Intact,
                _ => Integrity::Damaged,
            };
            self.damage.integrity = self.damage.integrity.max(integrity);
            content.push(b'\n');
        }
        Ok(())
    }

    fn run_content(
        &mut self,
        content: &[u8],
        resources: &Resources<'a>,
        parents_key: Option<i32>,
    ) -> Result<()> {
        self.file.budget.add_content_bytes(content.len())?;
        let scope = Scope {
            resources,
            elements: parents_key.map(|key| self.get_structure_tree().read_elements(key)).unwrap_or_default(),
            base_state_depth: self.saved_states.len(),
            base_marked_content_depth: self.outer_marked_contents.len(),
        };
        let mut lexer = Lexer::new(content);
        let mut operands = Vec::new();
        while let Some(operator) = lexer.read_operation(&mut operands) {
            self.operator_count += 1;
            if self.operator_count.is_multiple_of(OPERATORS_PER_CHECK) {
                self.job.check_cancelled()?;
                check_limit(self.operator_count, MAX_PAGE_OPERATOR_COUNT)?;
            }
            if operator == b"BI" {
                lexer.skip_inline_image();
                self.draw_image(true);
            } else {
                self.run_operator(operator, &operands, &scope)?;
            }
        }
        self.saved_states.truncate(scope.base_state_depth);
        while self.outer_marked_contents.len() > scope.base_marked_content_depth {
            self.end_marked_content(&scope);
        }
        Ok(())
    }

    fn draw_image(&mut self, is_mask: bool) {
        if !self.marked_content.is_hidden {
            self.graphics.draw_image(&self.state, is_mask);
        }
    }
}
