//! Decodes a page as browsers do: by its byte order mark, else its header, else its `meta` element.

use encoding_rs::{Encoding, UTF_8, WINDOWS_1252};
use plainleaf_model::Result;

use crate::dom::{Dom, parse_html};

pub(crate) fn parse_bytes(bytes: &[u8], content_type: Option<&str>) -> Result<Dom> {
    // `decode` lets a byte order mark override the encoding.
    if let Some(encoding) = content_type.and_then(parse_charset_parameter) {
        return parse_html(&encoding.decode(bytes).0);
    }
    let (text, tentative_encoding, has_errors) = UTF_8.decode(bytes);
    let dom = parse_html(&text)?;
    let undeclared_encoding = if has_errors { WINDOWS_1252 } else { UTF_8 };
    // A declaration that could be read as ASCII is not in UTF-16, whatever it says.
    let encoding = find_meta_encoding(&dom).map_or(undeclared_encoding, Encoding::output_encoding);
    if encoding == tentative_encoding {
        return Ok(dom);
    }
    drop(dom);
    parse_html(&encoding.decode(bytes).0)
}

fn find_meta_encoding(dom: &Dom) -> Option<&'static Encoding> {
    dom.list_elements().filter(|element| &*element.name.local == "meta").find_map(|meta| {
        if let Some(label) = meta.get_attribute("charset") {
            return Encoding::for_label_no_replacement(label.as_bytes());
        }
        meta.get_attribute("http-equiv").filter(|name| name.eq_ignore_ascii_case("content-type"))?;
        parse_charset_parameter(meta.get_attribute("content")?)
    })
}

fn parse_charset_parameter(content_type: &str) -> Option<&'static Encoding> {
    let lowercase = content_type.to_ascii_lowercase();
    let value = lowercase.split_once("charset")?.1.trim_start().strip_prefix('=')?;
    let label = value.split([';', ',']).next()?.trim().trim_matches(['"', '\'']);
    Encoding::for_label_no_replacement(label.as_bytes())
}
