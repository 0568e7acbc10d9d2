//! Text strings outside content streams: titles, bookmarks, field values and `ActualText`.

use encoding_rs::{Encoding, UTF_8};

/// PDFDocEncoding from 0x80 to 0xA0. The other codes are those of Latin-1.
const PDF_DOC_HIGH_CHARACTERS: &str = "•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\u{FFFD}€";

pub fn decode_text_string(bytes: &[u8]) -> String {
    if Encoding::for_bom(bytes).is_some() {
        return UTF_8.decode(bytes).0.into_owned();
    }
    let decode_byte = |byte: u8| {
        let high_index = byte.checked_sub(0x80);
        high_index.and_then(|index| PDF_DOC_HIGH_CHARACTERS.chars().nth(index.into())).unwrap_or(byte.into())
    };
    bytes.iter().copied().map(decode_byte).collect()
}

/// Decodes a text string and reduces each run of whitespace and control characters to one space.
pub fn decode_single_line(bytes: &[u8]) -> String {
    let text = decode_text_string(bytes);
    let parts = text.split(|character: char| character.is_whitespace() || character.is_control());
    parts.filter(|part| !part.is_empty()).collect::<Vec<_>>().join(" ")
}
