use hayro_syntax::object::{Dict, ObjRef};
use plainleaf_model::Result;
use rustc_hash::FxHashMap;

use super::Font;
use crate::stream::StreamDecoder;

/// A book uses a few dozen fonts. A file merged from many documents brings new ones with every page.
const MAX_CACHED_FONT_COUNT: usize = 128;

#[derive(PartialEq, Eq, Hash)]
enum FontKey {
    Indirect(ObjRef),
    /// The address of a font dictionary that is written in the resource dictionary itself.
    Direct(*const u8),
}

#[derive(Default)]
pub struct FontCache<'a> {
    fonts: Vec<Font<'a>>,
    indices: FxHashMap<FontKey, usize>,
}

impl<'a> FontCache<'a> {
    /// Returns the index of the font that `name` has in `resources`. A missing font reads as Helvetica.
    pub fn load_font(
        &mut self,
        resources: &Dict<'a>,
        name: &[u8],
        decoder: &mut StreamDecoder,
    ) -> Result<usize> {
        let read_dictionary = || resources.get::<Dict>(name).unwrap_or_default();
        let key = resources
            .get_ref(name)
            .map_or_else(|| FontKey::Direct(read_dictionary().data().as_ptr()), FontKey::Indirect);
        if let Some(index) = self.indices.get(&key) {
            return Ok(*index);
        }
        self.fonts.push(Font::read(read_dictionary(), decoder)?);
        self.indices.insert(key, self.fonts.len() - 1);
        Ok(self.fonts.len() - 1)
    }

    pub fn get_font(&self, index: usize) -> &Font<'a> {
        &self.fonts[index]
    }

    pub fn get_font_mut(&mut self, index: usize) -> &mut Font<'a> {
        &mut self.fonts[index]
    }

    pub fn trim(&mut self) {
        if self.fonts.len() > MAX_CACHED_FONT_COUNT {
            *self = Self::default();
        }
    }
}
