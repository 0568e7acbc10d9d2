use std::rc::Rc;

use hayro_syntax::object::{Dict, ObjRef, Stream};
use hayro_syntax::page::Resources;
use plainleaf_model::Result;
use rustc_hash::FxHashMap;

use super::color::ColorSpace;
use crate::font::FontCache;
use crate::matrix::Matrix;
use crate::stream::{Integrity, StreamDecoder};
use crate::structure::StructureTree;

/// Letterheads and logos recur on every page and are small. The bounds drop figures, which are drawn once.
const MAX_CACHED_FORM_BYTES: usize = 2 << 20;
const MAX_CACHED_XOBJECT_COUNT: usize = 1024;

pub enum XObject<'a> {
    Image { is_mask: bool },
    Form(Box<Form<'a>>),
    Hidden,
}

pub struct Form<'a> {
    pub content: Vec<u8>,
    pub integrity: Integrity,
    pub matrix: Matrix,
    pub bounding_box: Option<[f32; 4]>,
    pub resources: Option<Resources<'a>>,
    pub parents_key: Option<i32>,
}

impl<'a> Form<'a> {
    pub fn read(stream: &Stream<'a>, decoder: &mut StreamDecoder) -> Result<Self> {
        let dictionary = stream.dict();
        let mut content = Vec::new();
        Ok(Self {
            integrity: decoder.append_decoded(stream, &mut content)?,
            content,
            matrix: dictionary.get("Matrix").map_or(Matrix::IDENTITY, Matrix),
            bounding_box: dictionary.get("BBox"),
            resources: dictionary.get::<Dict>("Resources").map(Resources::new),
            parents_key: dictionary.get("StructParents"),
        })
    }
}

/// Whether an ExtGState sets the fill and stroke opacity to zero. `None` leaves one unchanged.
#[derive(Clone, Copy)]
pub struct Transparency {
    pub is_fill_transparent: Option<bool>,
    pub is_stroke_transparent: Option<bool>,
}

/// What one thread has parsed of a document's shared resources.
pub struct DocumentCaches<'a> {
    pub decoder: StreamDecoder,
    pub fonts: FontCache<'a>,
    pub structure_tree: Option<StructureTree<'a>>,
    pub color_spaces: FxHashMap<ObjRef, ColorSpace>,
    pub transparencies: FxHashMap<ObjRef, Transparency>,
    pub xobjects: FxHashMap<ObjRef, Rc<XObject<'a>>>,
    pub form_bytes: usize,
    /// The allocation that holds each page's content in turn.
    pub content_buffer: Vec<u8>,
}

impl DocumentCaches<'_> {
    pub fn new() -> Self {
        Self {
            decoder: StreamDecoder::new(),
            fonts: FontCache::default(),
            structure_tree: None,
            color_spaces: FxHashMap::default(),
            transparencies: FxHashMap::default(),
            xobjects: FxHashMap::default(),
            form_bytes: 0,
            content_buffer: Vec::new(),
        }
    }

    /// Empties the caches that have outgrown their bounds. It invalidates font indices, so call it between pages.
    pub fn trim(&mut self) {
        self.fonts.trim();
        if self.form_bytes > MAX_CACHED_FORM_BYTES || self.xobjects.len() > MAX_CACHED_XOBJECT_COUNT {
            self.xobjects.clear();
            self.form_bytes = 0;
        }
    }
}
