//! Checks on a whole file that `hayro_syntax` does not make.

use hayro_syntax::object::{Array, Dict};
use hayro_syntax::{Filter, Pdf};
use memchr::memmem;
use plainleaf_model::{EngineError, Result};
use rustc_hash::FxHashSet;

use crate::filters::get_max_ratio;
use crate::limits::{MAX_STREAM_BYTES, check_limit};
use crate::source::Source;
use crate::stream::StreamDecoder;

/// The dictionary of an object stream is shorter than this, and so is the end of a file from `startxref` on.
const MAX_DICTIONARY_BYTES: usize = 2048;
const SCAN_CHUNK_BYTES: usize = 2 << 20;

/// The parser inflates object streams and cross-reference streams without a bound, so they are measured first.
pub fn check_structure_streams(source: &Source) -> Result<()> {
    let data = source.as_ref();
    if has_cross_reference_table(data) {
        return Ok(());
    }
    let mut decoder = StreamDecoder::new();
    // Streams that cannot exceed the limit together are not inflated.
    let (mut worst_case_bytes, mut measured_bytes) = (0, 0);
    for chunk_start in (0..data.len()).step_by(SCAN_CHUNK_BYTES) {
        for marker in ["/ObjStm", "/XRef"] {
            let chunk = &data[chunk_start..data.len().min(chunk_start + SCAN_CHUNK_BYTES + marker.len() - 1)];
            for offset in memmem::find_iter(chunk, marker) {
                let Some((input, filters)) = find_stream(data, chunk_start + offset) else { continue };
                worst_case_bytes =
                    get_max_ratio(&filters).saturating_mul(input.len()).saturating_add(worst_case_bytes);
                if worst_case_bytes > MAX_STREAM_BYTES {
                    measured_bytes += input.len() + decoder.measure_output(input, &filters)?;
                    check_limit(measured_bytes, MAX_STREAM_BYTES)?;
                }
            }
        }
        source.release_memory();
    }
    Ok(())
}

/// Tests for a file without its end marker, as an interrupted download leaves it.
pub fn is_truncated(data: &[u8]) -> bool {
    memmem::rfind(get_tail(data), b"%%EOF").is_none()
}

fn get_tail(data: &[u8]) -> &[u8] {
    &data[data.len().saturating_sub(MAX_DICTIONARY_BYTES)..]
}

fn has_cross_reference_table(data: &[u8]) -> bool {
    let tail = get_tail(data);
    let read_offset = |keyword_offset: usize| {
        let mut tokens =
            tail[keyword_offset..].split(u8::is_ascii_whitespace).filter(|token| !token.is_empty());
        str::from_utf8(tokens.nth(1)?).ok()?.parse::<usize>().ok()
    };
    let table = memmem::rfind(tail, b"startxref").and_then(read_offset).and_then(|offset| data.get(offset..));
    table.is_some_and(|table| table.trim_ascii_start().starts_with(b"xref"))
}

/// Returns the data and the Flate filters of the stream whose dictionary contains `offset`.
fn find_stream(data: &[u8], offset: usize) -> Option<(&[u8], Vec<Filter>)> {
    let after = &data[offset..data.len().min(offset + MAX_DICTIONARY_BYTES)];
    let dictionary_end = offset + memmem::find(after, b"stream")?;
    let window = &data[offset.saturating_sub(MAX_DICTIONARY_BYTES)..dictionary_end];
    let dictionary = &window[memmem::rfind(window, b"obj")?..];
    let filters = memmem::find_iter(dictionary, "/Fl").map(|_| Filter::FlateDecode).collect();
    let body = data[dictionary_end + "stream".len()..].trim_ascii_start();
    Some((&body[..memmem::find(body, b"endstream").unwrap_or(body.len())], filters))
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
