//! Type 1, TrueType and Type 3 fonts: one byte a code.

use std::cell::OnceCell;

use encoding_rs::{Encoding, MACINTOSH, WINDOWS_1252};
use hayro_syntax::object::{Array, Dict, Name, Object};
use plainleaf_model::Result;
use skrifa::raw::ps::agl::name_to_chars;

use super::Code;
use super::program::FontProgram;
use super::symbols::SymbolFont;
use crate::stream::StreamDecoder;
use crate::syntax::read_number_array;

/// The mean advance of Latin text, in em.
const TYPICAL_GLYPH_WIDTH: f32 = 0.55;
/// A Type 3 font whose mean advance is in this range uses the usual em square.
const PLAUSIBLE_MEAN_WIDTHS: std::ops::RangeInclusive<f32> = 0.2..=1.3;
/// Fewer glyphs can have equal widths by chance, and the ten digits have them in every font.
const MIN_FIXED_PITCH_LETTER_COUNT: usize = 6;
/// Wider glyphs are ideographs or symbols, in em.
const MAX_FIXED_PITCH_WIDTH: f32 = 0.75;
const FIXED_PITCH_FLAG: u32 = 1;

#[derive(Clone, Copy, PartialEq, Eq)]
enum BaseEncoding {
    WinAnsi,
    MacRoman,
    Standard,
    /// The encoding in the font program.
    BuiltIn,
}

pub struct SimpleCodes<'a> {
    first_code: usize,
    /// At a font size of 1.
    widths: Vec<f32>,
    missing_width: f32,
    is_type1: bool,
    is_type3: bool,
    is_embedded_true_type: bool,
    base_encoding: BaseEncoding,
    encoding: Dict<'a>,
    /// The glyph names that differ from the base encoding. The last entry for a code applies.
    differences: OnceCell<Vec<(u8, Name<'a>)>>,
}

impl<'a> SimpleCodes<'a> {
    pub fn read(font: &Dict<'a>, descriptor: &Dict) -> Self {
        let subtype = font.get::<Name>("Subtype");
        let is_type3 = subtype.as_deref() == Some(b"Type3");
        let scale = font.get::<[f32; 6]>("FontMatrix").filter(|_| is_type3).map_or(0.001, |matrix| matrix[0]);
        let (encoding_name, encoding) = match font.get::<Object>("Encoding") {
            Some(Object::Dict(encoding)) => (encoding.get::<Name>("BaseEncoding"), encoding),
            encoding => (encoding.and_then(Object::into_name), Dict::empty()),
        };
        let widths = font.get("Widths").as_ref().map(read_number_array).unwrap_or_default();
        Self {
            first_code: font.get("FirstChar").unwrap_or(0),
            widths: widths.iter().take(256).map(|width| width.to_number().unwrap_or(0.0) * scale).collect(),
            missing_width: descriptor.get::<f32>("MissingWidth").unwrap_or(0.0) * scale,
            is_type1: subtype.as_deref() == Some(b"Type1"),
            is_type3,
            is_embedded_true_type: descriptor.contains_key("FontFile2"),
            base_encoding: match encoding_name.as_deref() {
                Some(b"WinAnsiEncoding" | b"PDFDocEncoding") => BaseEncoding::WinAnsi,
                Some(b"MacRomanEncoding") => BaseEncoding::MacRoman,
                Some(b"StandardEncoding") => BaseEncoding::Standard,
                _ => BaseEncoding::BuiltIn,
            },
            encoding,
            differences: OnceCell::new(),
        }
    }

    /// Returns `None` when the dictionary has no widths, which the 14 standard fonts may omit.
    pub fn get_width(&self, code: u8) -> Option<f32> {
        let width = usize::from(code).checked_sub(self.first_code).and_then(|index| self.widths.get(index));
        (!self.widths.is_empty()).then(|| width.copied().unwrap_or(self.missing_width))
    }

    /// Returns whether the codes can be arbitrary: a Type 1 program names its glyphs, but the others need not.
    pub fn has_private_codes(&self) -> bool {
        self.base_encoding == BaseEncoding::BuiltIn && (self.is_type3 || self.is_embedded_true_type)
    }

    /// A Type 3 font has no em square: bitmap fonts, for example, measure in pixels at a font size of 1.
    pub fn estimate_size_scale(&self) -> f32 {
        let used_widths = || self.widths.iter().filter(|width| **width > 0.0);
        let mean_width = used_widths().sum::<f32>() / used_widths().count() as f32;
        if self.is_type3 && mean_width.is_finite() && !PLAUSIBLE_MEAN_WIDTHS.contains(&mean_width) {
            mean_width / TYPICAL_GLYPH_WIDTH
        } else {
            1.0
        }
    }

    /// CJK text fonts and symbol fonts set the fixed-pitch flag too, so the widths of the letters must confirm it.
    /// Without the flag, all glyphs must agree, in a Type 1 font: a CJK font's half-width letters come as TrueType.
    pub fn is_fixed_pitch(&self, descriptor: &Dict) -> bool {
        let letter_codes = (b'A'..=b'Z').chain(b'a'..=b'z');
        let widths: Vec<f32> =
            letter_codes.filter_map(|code| self.get_width(code)).filter(|width| *width > 0.0).collect();
        let is_flagged = descriptor.get::<u32>("Flags").is_some_and(|flags| flags & FIXED_PITCH_FLAG != 0);
        let has_one_width = || self.widths.iter().all(|width| *width == 0.0 || *width == widths[0]);
        widths.len() >= MIN_FIXED_PITCH_LETTER_COUNT
            && widths.iter().all(|width| *width == widths[0] && *width < MAX_FIXED_PITCH_WIDTH)
            && (is_flagged || (self.is_type1 && has_one_width()))
    }

    pub fn decode_text(
        &self,
        code: Code,
        symbol_font: Option<SymbolFont>,
        program: &mut FontProgram,
        decoder: &mut StreamDecoder,
    ) -> Result<Option<String>> {
        let byte = code.value as u8;
        let differences = self.differences.get_or_init(|| read_differences(&self.encoding));
        if let Some((_, name)) = differences.iter().rfind(|(difference_code, _)| *difference_code == byte) {
            let name = str::from_utf8(name).unwrap_or_default();
            // pdfTeX's bitmap fonts have names such as "a104", which are also those of Zapf Dingbats.
            let is_numbered =
                self.is_type3 && name.strip_prefix('a').is_some_and(|digits| digits.parse() == Ok(byte));
            if !is_numbered && let Some(text) = convert_glyph_name(name) {
                return Ok(Some(text));
            }
            let text = if self.is_type3 { None } else { program.read_text(code, decoder)? };
            return Ok(text.or_else(|| parse_numbered_glyph_name(name, byte)));
        }
        // macOS re-encodes the glyphs of a symbol font by their meaning.
        let symbol_font = symbol_font.filter(|_| self.base_encoding != BaseEncoding::MacRoman);
        if let Some(character) = symbol_font.and_then(|font| font.decode_byte(byte)) {
            return Ok(Some(character.into()));
        }
        let glyph_name = match self.base_encoding {
            BaseEncoding::WinAnsi => return Ok(decode_byte(WINDOWS_1252, byte)),
            BaseEncoding::MacRoman => return Ok(decode_byte(MACINTOSH, byte)),
            BaseEncoding::Standard => None,
            BaseEncoding::BuiltIn => program.find_built_in_glyph_name(byte, decoder)?,
        };
        if let Some(text) = glyph_name.and_then(convert_glyph_name) {
            return Ok(Some(text));
        }
        // In a subset, the codes of tab and line feed are glyphs like any other.
        let guess_text = || decode_byte(WINDOWS_1252, byte).filter(|_| byte >= b' ');
        Ok(program.read_text(code, decoder)?.or_else(guess_text))
    }
}

fn read_differences<'a>(encoding: &Dict<'a>) -> Vec<(u8, Name<'a>)> {
    let mut differences = Vec::new();
    let mut next_code = 0;
    for entry in encoding.get::<Array>("Differences").iter().flat_map(Array::iter::<Object>) {
        match entry {
            Object::Number(code) => next_code = code.as_i64(),
            Object::Name(name) => {
                differences.extend(u8::try_from(next_code).ok().map(|code| (code, name)));
                next_code = next_code.saturating_add(1);
            }
            _ => {}
        }
    }
    differences
}

fn decode_byte(charset: &'static Encoding, byte: u8) -> Option<String> {
    let text = charset.decode_without_bom_handling(&[byte]).0.into_owned();
    match text.chars().next()? {
        // WinAnsiEncoding shows a bullet for its unused codes above the space.
        '\u{7F}'..='\u{9F}' => Some("•".to_owned()),
        character if character.is_control() && !character.is_whitespace() => None,
        _ => Some(text),
    }
}

fn convert_glyph_name(name: &str) -> Option<String> {
    // TeX's name for the bar that it draws before an arrow is not in Adobe's glyph list.
    if name == "mapsto" {
        return Some("↦".to_owned());
    }
    Some(name_to_chars(name).collect::<String>()).filter(|text| !text.is_empty())
}

/// Converters name the glyphs of bitmap fonts after their codes, as in "a65", "G41" or "#41".
/// The codes below the space are those of TeX's text encodings.
fn parse_numbered_glyph_name(name: &str, byte: u8) -> Option<String> {
    let is_code = |radix: u32| {
        let prefix_lengths = 0..name.len().min(5);
        prefix_lengths
            .filter_map(|length| name.get(length..))
            .any(|digits| u8::from_str_radix(digits, radix) == Ok(byte))
    };
    if !is_code(10) && !is_code(16) {
        return None;
    }
    match byte {
        11 | 27 => Some("ff".to_owned()),
        12 | 28 => Some("fi".to_owned()),
        13 | 29 => Some("fl".to_owned()),
        14 | 30 => Some("ffi".to_owned()),
        _ => decode_byte(WINDOWS_1252, byte),
    }
}
