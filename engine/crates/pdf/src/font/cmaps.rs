//! Loading embedded and predefined CMaps.

use std::sync::{Arc, LazyLock, Mutex, PoisonError};

use hayro_cmap::{BfString, CMap, CMapName, load_embedded};
use hayro_syntax::object::Stream;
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

pub fn convert_bf_string(text: BfString) -> String {
    match text {
        BfString::Char(character) => character.into(),
        BfString::String(text) => text,
    }
}

/// Reads `bytes` as a big-endian number.
pub fn join_bytes(bytes: &[u8]) -> u32 {
    bytes.iter().fold(0, |value, byte| value << 8 | u32::from(*byte))
}
