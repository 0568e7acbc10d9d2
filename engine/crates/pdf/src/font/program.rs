//! The embedded font program, or the metrics of a standard font: the last source of widths and text.

use std::sync::Arc;

use hayro_cmap::load_embedded;
use hayro_font::{CMapResolverFn, CharCode, FontGlyph, FontQuery, FontResolverFn};
use hayro_syntax::object::{Dict, Stream};
use plainleaf_model::{Result, TextStyle};
use rustc_hash::FxHashMap;
use skrifa::attribute::{Style, Weight};
use skrifa::raw::TableProvider;
use skrifa::{FontRef, MetadataProvider};

use super::Code;
use super::cmaps::convert_bf_string;
use super::normalize::is_placeholder;
use crate::stream::StreamDecoder;

/// The clear-text part of a Type 1 program, with a full encoding, fits in this many bytes.
const MAX_TYPE1_HEADER_BYTES: usize = 8192;
/// The advance of a glyph in a font that cannot be loaded, in em.
const FALLBACK_WIDTH: f32 = 0.5;

/// Each field after `descriptor` is `None` until a code needs it.
pub struct FontProgram<'a> {
    dictionary: Dict<'a>,
    descriptor: Dict<'a>,
    type1_encoding: Option<FxHashMap<u8, String>>,
    loaded_font: Option<Option<hayro_font::Font<'a>>>,
    characters_by_glyph_id: Option<FxHashMap<u32, char>>,
}

impl<'a> FontProgram<'a> {
    pub fn new(dictionary: Dict<'a>, descriptor: Dict<'a>) -> Self {
        Self { dictionary, descriptor, type1_encoding: None, loaded_font: None, characters_by_glyph_id: None }
    }

    /// Looks `code` up in the encoding of a Type 1 program, of which only the header is inflated.
    pub fn find_built_in_glyph_name(
        &mut self,
        code: u8,
        decoder: &mut StreamDecoder,
    ) -> Result<Option<&str>> {
        if self.type1_encoding.is_none()
            && let Some(stream) = self.descriptor.get::<Stream>("FontFile")
        {
            let header_length = stream.dict().get::<usize>("Length1").filter(|length| *length > 0);
            let header = decoder.decode_prefix(&stream, header_length.unwrap_or(MAX_TYPE1_HEADER_BYTES))?;
            self.type1_encoding = Some(parse_type1_encoding(&header));
        }
        Ok(self.type1_encoding.as_ref().and_then(|names| names.get(&code)).map(String::as_str))
    }

    pub fn read_width(&mut self, code: Code, decoder: &mut StreamDecoder) -> Result<f32> {
        let advance = self.load_font(decoder)?.map(|font| font.code_advance(convert_code(code)).x as f32);
        Ok(advance.map_or(FALLBACK_WIDTH, |advance| advance / hayro_font::UNITS_PER_EM))
    }

    /// Returns the text of the glyph's name, for a simple font.
    pub fn read_text(&mut self, code: Code, decoder: &mut StreamDecoder) -> Result<Option<String>> {
        let code = convert_code(code);
        let text = self.load_font(decoder)?.and_then(|font| match font.glyph(font.map_code(code), code) {
            FontGlyph::Outline(glyph) => glyph.as_unicode(),
            FontGlyph::Type3(glyph) => glyph.as_unicode(),
        });
        Ok(text.map(convert_bf_string).filter(|text| !is_placeholder(text)))
    }

    /// Returns the character that the `cmap` table of an embedded TrueType program maps to the code's glyph.
    pub fn find_character(&mut self, code: Code, decoder: &mut StreamDecoder) -> Result<Option<char>> {
        if self.characters_by_glyph_id.is_none() {
            let data =
                self.find_stream().map(|stream| decoder.decode(&stream)).transpose()?.unwrap_or_default();
            self.characters_by_glyph_id = Some(invert_cmap_table(&data));
        }
        if self.characters_by_glyph_id.as_ref().is_some_and(FxHashMap::is_empty) {
            return Ok(None);
        }
        let glyph_id = self.load_font(decoder)?.map(|font| font.map_code(convert_code(code)).to_u32());
        Ok(glyph_id.and_then(|id| self.characters_by_glyph_id.as_ref()?.get(&id).copied()))
    }

    /// Returns whether an embedded program draws anything for `code`.
    pub fn has_outline(&mut self, code: Code, decoder: &mut StreamDecoder) -> Result<bool> {
        let code = convert_code(code);
        Ok(self.find_stream().is_some()
            && self.load_font(decoder)?.is_some_and(|font| match font.glyph(font.map_code(code), code) {
                FontGlyph::Outline(glyph) => !glyph.outline().is_empty(),
                FontGlyph::Type3(_) => false,
            }))
    }

    /// Returns the style that an embedded TrueType program declares.
    pub fn read_style(&self, decoder: &mut StreamDecoder) -> Result<Option<TextStyle>> {
        let Some(stream) = self.descriptor.get::<Stream>("FontFile2") else { return Ok(None) };
        let data = decoder.decode(&stream)?;
        Ok(FontRef::from_index(&data, 0).ok().map(|font| TextStyle {
            is_bold: font.attributes().weight >= Weight::SEMI_BOLD,
            is_italic: font.attributes().style != Style::Normal,
            is_code: font.post().is_ok_and(|table| table.is_fixed_pitch() != 0),
            is_strikethrough: false,
        }))
    }

    fn find_stream(&self) -> Option<Stream<'a>> {
        ["FontFile", "FontFile2", "FontFile3"].into_iter().find_map(|key| self.descriptor.get(key))
    }

    fn load_font(&mut self, decoder: &mut StreamDecoder) -> Result<Option<&hayro_font::Font<'a>>> {
        if self.loaded_font.is_none() {
            if let Some(stream) = self.find_stream() {
                decoder.check_decoded_size(&stream)?;
            }
            let font_resolver: FontResolverFn = Arc::new(|query| {
                Some(match query {
                    FontQuery::Standard(font) => font.get_font_data(),
                    FontQuery::Fallback(query) => query.pick_standard_font().get_font_data(),
                })
            });
            let cmap_resolver: CMapResolverFn = Arc::new(load_embedded);
            self.loaded_font =
                Some(hayro_font::FontCache::new().font(&self.dictionary, &font_resolver, &cmap_resolver));
        }
        Ok(self.loaded_font.as_ref().and_then(Option::as_ref))
    }
}

fn convert_code(code: Code) -> CharCode {
    CharCode { value: code.value, len: code.length }
}

/// Collects the entries `dup CODE /NAME put`.
fn parse_type1_encoding(header: &[u8]) -> FxHashMap<u8, String> {
    let parse_entry = |offset: usize| {
        let tokens = header[offset..].split(|byte| byte.is_ascii_whitespace() || *byte == b'/');
        let mut tokens = tokens.filter(|token| !token.is_empty()).skip(1).map(str::from_utf8);
        Some((tokens.next()?.ok()?.parse().ok()?, tokens.next()?.ok()?.to_owned()))
    };
    memchr::memmem::find_iter(header, b"dup ").filter_map(parse_entry).collect()
}

/// Of several characters that share a glyph, the lowest is the ordinary one: the space, not the no-break space.
fn invert_cmap_table(data: &[u8]) -> FxHashMap<u32, char> {
    let mut characters = FxHashMap::default();
    let Ok(font) = FontRef::from_index(data, 0) else { return characters };
    for (code_point, glyph_id) in font.charmap().mappings().take(char::MAX as usize) {
        if let Some(character) = char::from_u32(code_point).filter(|character| !character.is_control()) {
            characters.entry(glyph_id.to_u32()).or_insert(character);
        }
    }
    characters
}
