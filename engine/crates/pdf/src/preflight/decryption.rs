//! Decrypts streams without inflating them.
//!
//! The parser decrypts only in an open file, and inflates object streams while it opens one. So the streams are
//! copied, without their type and filters, into a file that has the same encryption and a catalog of its own.

use std::collections::BTreeMap;
use std::sync::Arc;

use hayro_syntax::Pdf;
use hayro_syntax::object::{Array, Dict, FromBytes, ObjectIdentifier};

use super::scan::{MAX_DICTIONARY_BYTES, RawStream, find_keyword_before, find_markers, read_small_object};
use crate::password::parse_with_password;
use crate::source::Source;

const CATALOG_ID: ObjectIdentifier = ObjectIdentifier { obj_number: i32::MAX as u32 - 1, gen_number: 0 };

/// Returns a file that holds `streams` under their own identifiers, or `None` when `source` is not encrypted.
/// A wrong `password` or an unknown encryption also gives `None`, and the parser reports it for `source` itself.
pub fn open_encrypted_copy(source: &Source, streams: &[RawStream], password: Option<&str>) -> Option<Pdf> {
    let data = source.as_ref();
    let trailers =
        find_markers(source, &["/Encrypt"]).filter_map(|offset| read_trailer_entries(data, offset));
    let trailer_entries = trailers.last()?;
    // The encryption dictionary and the objects that it refers to are among the small ones.
    let mut objects: BTreeMap<ObjectIdentifier, Vec<u8>> = find_markers(source, &["obj"])
        .filter_map(|offset| read_small_object(data, offset))
        .map(|(id, body)| (id, body.to_vec()))
        .collect();
    objects.extend(streams.iter().filter_map(|stream| {
        let header = format!("<< /Length {} >>\nstream\n", stream.data.len());
        Some((stream.id?, [header.as_bytes(), stream.data, b"\nendstream"].concat()))
    }));
    // The catalog is also the root of an empty page tree.
    let catalog = format!("<< /Pages {} 0 R /Kids [] >>", CATALOG_ID.obj_number);
    objects.insert(CATALOG_ID, catalog.into_bytes());
    parse_with_password(&Arc::new(write_file(objects, &trailer_entries)), password).ok()
}

/// Returns the `Encrypt` and `ID` entries of the trailer or cross-reference stream that contains `offset`.
fn read_trailer_entries(data: &[u8], offset: usize) -> Option<Vec<u8>> {
    let find_end = |keyword: &str| Some(find_keyword_before(data, offset, keyword)? + keyword.len());
    let start = find_end("obj").max(find_end("trailer"))?;
    let trailer =
        Dict::from_bytes(data[start..data.len().min(offset + MAX_DICTIONARY_BYTES)].trim_ascii_start())?;
    let encryption = match trailer.get_ref("Encrypt") {
        Some(reference) => format!("{} {} R", reference.obj_number, reference.gen_number).into_bytes(),
        None => trailer.get::<Dict>("Encrypt")?.data().to_vec(),
    };
    let file_id = trailer.get::<Array>("ID").map_or(&[][..], |array| array.data());
    Some([b"/Encrypt ", &encryption[..], b" /ID [", file_id, b"]"].concat())
}

fn write_file(objects: BTreeMap<ObjectIdentifier, Vec<u8>>, trailer_entries: &[u8]) -> Vec<u8> {
    let mut bytes = b"%PDF-1.7\n".to_vec();
    let mut table = String::from("xref\n");
    for (ObjectIdentifier { obj_number, gen_number }, body) in objects {
        table += &format!("{obj_number} 1\n{:010} {gen_number:05} n \n", bytes.len());
        bytes.extend([format!("{obj_number} {gen_number} obj\n").as_bytes(), &body, b"\nendobj\n"].concat());
    }
    let trailer_start = format!("{table}trailer\n<< /Root {} 0 R ", CATALOG_ID.obj_number);
    let trailer_end = format!(" >>\nstartxref\n{}\n%%EOF", bytes.len());
    bytes.extend([trailer_start.as_bytes(), trailer_entries, trailer_end.as_bytes()].concat());
    bytes
}
