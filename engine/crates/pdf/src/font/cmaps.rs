//! Loading embedded and predefined CMaps.

use std::sync::{Arc, LazyLock, Mutex, PoisonError};

use hayro_cmap::{BfString, CMap, CMapName, load_embedded};
use hayro_syntax::object::{Dict, Stream};
use plainleaf_model::Result;
use rustc_hash::FxHashMap;

use crate::stream::StreamDecoder;

/// A predefined CJK CMap takes milliseconds to parse and never changes, so all documents share one copy.
static PREDEFINED_CMAPS: LazyLock<Mutex<FxHashMap<Vec<u8>, Arc<CMap>>>> = LazyLock::new(Mutex::default);

pub fn load_predefined_cmap(name: CMapName) -> Option<Arc<CMap>> {
    let mut cmaps = PREDEFINED_CMAPS.lock().unwrap_or_else(PoisonError::into_inner);
    if let Some(cmap) = cmaps.get(name.to_bytes()) {
        return Some(Arc::clone(cmap));
    }
    let cmap = Arc::new(CMap::parse(load_embedded(name)?, load_embedded)?);
    cmaps.insert(name.to_bytes().to_vec(), Arc::clone(&cmap));
    Some(cmap)
}

pub fn read_cmap(stream: &Stream, decoder: &mut StreamDecoder) -> Result<Option<CMap>> {
    Ok(CMap::parse(&decoder.decode(stream)?, load_embedded))
}

pub fn read_to_unicode(font: &Dict, decoder: &mut StreamDecoder) -> Result<Option<CMap>> {
    font.get::<Stream>("ToUnicode").map_or(Ok(None), |stream| read_cmap(&stream, decoder))
}

pub fn look_up_text(cmap: &CMap, code: u32) -> Option<String> {
    convert_bf_string(cmap.lookup_bf_string(code)?)
}

/// Returns `None` for the placeholders that producers write for a glyph whose character they do not know.
pub fn convert_bf_string(text: BfString) -> Option<String> {
    match text {
        BfString::Char('\u{FFFD}'..='\u{FFFF}') => None,
        BfString::Char(character) if character.is_control() && !character.is_whitespace() => None,
        BfString::Char(character) => Some(character.into()),
        BfString::String(text) => Some(text),
    }
}
