//! Checks on a whole file that `hayro_syntax` does not make.

mod decryption;
mod scan;

use hayro_syntax::Pdf;
use hayro_syntax::object::{Array, Dict, Stream};
use memchr::memmem;
use plainleaf_model::{EngineError, Result};
use rustc_hash::FxHashSet;

use self::decryption::open_encrypted_copy;
use self::scan::{MAX_DICTIONARY_BYTES, RawStream, find_markers, find_stream};
use crate::filters::get_max_ratio;
use crate::limits::{MAX_STREAM_BYTES, check_limit};
use crate::source::Source;
use crate::stream::StreamDecoder;

/// The parser inflates object streams and cross-reference streams without a bound, so they are measured first.
/// A file that ends in a cross-reference table can have them too: in a hybrid file, an earlier revision or a repair.
pub fn check_structure_streams(source: &Source, password: Option<&str>) -> Result<()> {
    let data = source.as_ref();
    let mut decoder = StreamDecoder::new();
    let (mut worst_case_bytes, mut measured_bytes) = (0, 0);
    let mut measure_stream = |input: &[u8], stream: &RawStream| {
        measured_bytes += input.len() + decoder.measure_output(input, &stream.filters)?;
        check_limit(measured_bytes, MAX_STREAM_BYTES)
    };
    let mut measured_streams = Vec::new();
    for stream in find_markers(source, &["/ObjStm", "/XRef"]).filter_map(|offset| find_stream(data, offset)) {
        worst_case_bytes =
            get_max_ratio(&stream.filters).saturating_mul(stream.data.len()).saturating_add(worst_case_bytes);
        // Streams that cannot exceed the limit together are not inflated.
        if worst_case_bytes > MAX_STREAM_BYTES {
            measure_stream(stream.data, &stream)?;
            measured_streams.push(stream);
        }
    }
    if !measured_streams.is_empty()
        && let Some(copy) = open_encrypted_copy(source, &measured_streams, password)
    {
        for stream in &measured_streams {
            if let Some(copied_stream) = stream.id.and_then(|id| copy.xref().get::<Stream>(id)) {
                measure_stream(&copied_stream.raw_data(), stream)?;
            }
        }
    }
    Ok(())
}

/// Tests for a file without its end marker, as an interrupted download leaves it.
pub fn is_truncated(data: &[u8]) -> bool {
    memmem::rfind(&data[data.len().saturating_sub(MAX_DICTIONARY_BYTES)..], b"%%EOF").is_none()
}

/// The parser skips a page that it cannot find, which would drop that page silently.
pub fn check_page_tree(pdf: &Pdf, catalog: &Dict) -> Result<()> {
    let root: Dict = catalog.get("Pages").ok_or(EngineError::Corrupt)?;
    if root.get::<usize>("Count") == Some(pdf.pages().len()) {
        return Ok(());
    }
    // Some producers miscount, so only a child that is missing is an error.
    let mut visited_addresses = FxHashSet::default();
    let mut pending_nodes = vec![root];
    while let Some(node) = pending_nodes.pop() {
        let Some(children) = node.get::<Array>("Kids") else { continue };
        if visited_addresses.insert(node.data().as_ptr()) {
            pending_nodes.extend(children.filter_iter::<Dict>());
            if has_missing_element(children) {
                return Err(EngineError::Corrupt);
            }
        }
    }
    Ok(())
}

/// Tests an array whose elements are all meant to be dictionaries.
pub fn has_missing_element(array: Array) -> bool {
    array.filter_iter::<Dict>().count() < array.raw_iter().count()
}
