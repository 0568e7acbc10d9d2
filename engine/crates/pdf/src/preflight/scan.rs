//! Finds objects in the bytes of a file that the parser has not opened yet.

use hayro_syntax::Filter;
use hayro_syntax::object::ObjectIdentifier;
use memchr::memmem;

use crate::source::Source;

/// The dictionary of an object stream is shorter than this, and so is the end of a file from `startxref` on.
pub const MAX_DICTIONARY_BYTES: usize = 2048;
const SCAN_CHUNK_BYTES: usize = 2 << 20;
/// Holds an object number and a generation number with their white space.
const MAX_IDENTIFIER_BYTES: usize = 32;

/// A stream as the file stores it.
pub struct RawStream<'a> {
    pub id: Option<ObjectIdentifier>,
    pub data: &'a [u8],
    /// The Flate filters, which are the only ones that producers apply to structure streams.
    pub filters: Vec<Filter>,
}

/// Returns the offset of each occurrence of `markers`, and keeps only one chunk of a large file in memory.
pub fn find_markers<'a>(source: &'a Source, markers: &'a [&'a str]) -> impl Iterator<Item = usize> {
    let data = source.as_ref();
    (0..data.len()).step_by(SCAN_CHUNK_BYTES).flat_map(move |chunk_start| {
        source.release_memory();
        markers.iter().flat_map(move |marker| {
            let chunk = &data[chunk_start..data.len().min(chunk_start + SCAN_CHUNK_BYTES + marker.len() - 1)];
            memmem::find_iter(chunk, marker).map(move |offset| chunk_start + offset)
        })
    })
}

/// Returns the stream whose dictionary contains `offset`.
pub fn find_stream(data: &[u8], offset: usize) -> Option<RawStream<'_>> {
    let dictionary_end = offset + memmem::find(get_window_after(data, offset), b"stream")?;
    let keyword_offset = find_keyword_before(data, offset, "obj")?;
    let dictionary = &data[keyword_offset..dictionary_end];
    // Encrypted data can start with white space, so only one line end is skipped.
    let body = &data[dictionary_end + "stream".len()..];
    let body = &body[body.iter().take_while(|byte| matches!(byte, b' ' | b'\t')).count()..];
    let body = body.strip_prefix(b"\r").unwrap_or(body);
    let body = body.strip_prefix(b"\n").unwrap_or(body);
    Some(RawStream {
        id: read_identifier(data, keyword_offset),
        data: &body[..memmem::find(body, b"endstream").unwrap_or(body.len())],
        filters: memmem::find_iter(dictionary, "/Fl").map(|_| Filter::FlateDecode).collect(),
    })
}

/// Returns the identifier and the body of the object whose `obj` keyword is at `keyword_offset`,
/// unless it is a stream or longer than [`MAX_DICTIONARY_BYTES`].
pub fn read_small_object(data: &[u8], keyword_offset: usize) -> Option<(ObjectIdentifier, &[u8])> {
    let id = read_identifier(data, keyword_offset)?;
    let window = get_window_after(data, keyword_offset + "obj".len());
    let body = window[..memmem::find(window, b"obj")?].strip_suffix(b"end")?;
    memmem::find(body, b"stream").is_none().then_some((id, body))
}

pub fn find_keyword_before(data: &[u8], offset: usize, keyword: &str) -> Option<usize> {
    let start = offset.saturating_sub(MAX_DICTIONARY_BYTES);
    Some(start + memmem::rfind(&data[start..offset], keyword.as_bytes())?)
}

fn get_window_after(data: &[u8], offset: usize) -> &[u8] {
    &data[offset..data.len().min(offset + MAX_DICTIONARY_BYTES)]
}

/// Reads the two numbers before the `obj` keyword at `keyword_offset`.
fn read_identifier(data: &[u8], keyword_offset: usize) -> Option<ObjectIdentifier> {
    let (rest, generation) =
        split_last_number(&data[keyword_offset.saturating_sub(MAX_IDENTIFIER_BYTES)..keyword_offset])?;
    Some(ObjectIdentifier::new(split_last_number(rest)?.1, u16::try_from(generation).ok()?.into()))
}

fn split_last_number(bytes: &[u8]) -> Option<(&[u8], u32)> {
    let bytes = bytes.trim_ascii_end();
    let digit_count = bytes.iter().rev().take_while(|byte| byte.is_ascii_digit()).count();
    let (rest, digits) = bytes.split_at(bytes.len() - digit_count);
    Some((rest, str::from_utf8(digits).ok()?.parse().ok()?))
}
