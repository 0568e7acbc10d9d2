//! Maps character codes to widths and Unicode text. A code is decoded when it is first shown, and the
//! embedded font program is inflated only for a code that the font dictionary does not explain.

mod cache;
mod cmaps;
mod composite;
mod normalize;
mod program;
mod simple;
mod style;
mod symbols;
mod to_unicode;

use hayro_syntax::object::{Dict, Name, Object};
use plainleaf_model::{Result, TextStyle};
use rustc_hash::FxHashMap;

pub use self::cache::FontCache;
use self::composite::CompositeCodes;
use self::normalize::is_placeholder;
pub use self::normalize::push_normalized;
use self::program::FontProgram;
use self::simple::SimpleCodes;
use self::style::FontName;
use self::symbols::SymbolFont;
use self::to_unicode::ToUnicode;
use crate::glyph::{SILENT, UNDECODED};
use crate::stream::StreamDecoder;
use crate::words::convert_to_visual_order;

/// The longest ligature, an Arabic phrase, has 18 characters.
const MAX_SEQUENCE_LENGTH: usize = 64;

#[derive(Debug, Clone, Copy)]
pub enum GlyphText {
    Character(char),
    /// Several characters: an argument for [`Font::get_sequence`].
    Sequence(u32),
}

#[derive(Debug, Clone, Copy)]
pub struct FontGlyph {
    /// The advance along the writing direction at a font size of 1.
    pub width: f32,
    pub text: GlyphText,
}

/// A character code and the number of bytes that it was read from.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
struct Code {
    value: u32,
    length: u8,
}

enum Codes<'a> {
    Simple(SimpleCodes<'a>),
    Composite(CompositeCodes),
}

pub struct Font<'a> {
    pub id: u32,
    pub style: TextStyle,
    pub is_vertical: bool,
    /// The font dictionary, or an object that decoding depends on, is not in the file.
    pub is_incomplete: bool,
    /// Nothing in the font says which characters its codes stand for.
    pub is_encoding_guessed: bool,
    /// The em size at a font size of 1. It differs from 1 only in Type 3 fonts.
    pub size_scale: f32,
    codes: Codes<'a>,
    to_unicode: ToUnicode,
    symbol_font: Option<SymbolFont>,
    program: FontProgram<'a>,
    /// The decoded glyphs of a simple font, indexed by code. It is empty in a composite font.
    simple_glyphs: Vec<Option<FontGlyph>>,
    composite_glyphs: FxHashMap<Code, FontGlyph>,
    sequences: Vec<Vec<char>>,
}

impl<'a> Font<'a> {
    fn read(dictionary: Dict<'a>, decoder: &mut StreamDecoder) -> Result<Self> {
        let descendant = match dictionary.get::<Object>("DescendantFonts") {
            Some(Object::Array(descendants)) => descendants.iter::<Dict>().next(),
            descendant => descendant.and_then(Object::into_dict),
        };
        let descriptor: Dict =
            descendant.as_ref().unwrap_or(&dictionary).get("FontDescriptor").unwrap_or_default();
        let base_font = dictionary.get::<Name>("BaseFont").or_else(|| descriptor.get("FontName"));
        let name = FontName::new(base_font.as_deref().unwrap_or_default());
        let codes = match &descendant {
            Some(descendant) => Codes::Composite(CompositeCodes::read(&dictionary, descendant, decoder)?),
            None => Codes::Simple(SimpleCodes::read(&dictionary, &descriptor)),
        };
        let (is_vertical, size_scale, is_fixed_pitch, simple_glyph_count) = match &codes {
            Codes::Simple(codes) => {
                (false, codes.estimate_size_scale(), codes.is_fixed_pitch(&descriptor), 256)
            }
            Codes::Composite(codes) => (codes.is_vertical(), 1.0, false, 0),
        };
        let (to_unicode, symbol_font) =
            (ToUnicode::read(&dictionary, decoder)?, SymbolFont::from_name(&name));
        let has_private_codes = matches!(&codes, Codes::Simple(codes) if codes.has_private_codes());
        let is_incomplete = dictionary.is_empty()
            || ["DescendantFonts", "Encoding", "ToUnicode", "Widths"]
                .iter()
                .any(|key| dictionary.contains_key(key) && dictionary.get::<Object>(key).is_none())
            || (descendant.is_none() && dictionary.contains_key("DescendantFonts"));
        let mut style = name.infer_style(&descriptor, is_fixed_pitch);
        let program = FontProgram::new(dictionary, descriptor);
        if name.is_generated() {
            style = program.read_style(decoder)?.unwrap_or(style);
        }
        Ok(Self {
            is_incomplete,
            is_encoding_guessed: has_private_codes && to_unicode.is_empty() && symbol_font.is_none(),
            id: name.compute_id(),
            style,
            is_vertical,
            size_scale,
            codes,
            to_unicode,
            symbol_font,
            program,
            simple_glyphs: vec![None; simple_glyph_count],
            composite_glyphs: FxHashMap::default(),
            sequences: Vec::new(),
        })
    }

    /// Returns the length of the first code in the non-empty `bytes`, and its glyph.
    #[inline]
    pub fn read_glyph(&mut self, bytes: &[u8], decoder: &mut StreamDecoder) -> Result<(usize, FontGlyph)> {
        if let Some(Some(glyph)) = self.simple_glyphs.get(usize::from(bytes[0])) {
            return Ok((1, *glyph));
        }
        let code = match &self.codes {
            Codes::Simple(_) => Code { value: bytes[0].into(), length: 1 },
            Codes::Composite(codes) => codes.read_code(bytes),
        };
        let glyph = match self.composite_glyphs.get(&code) {
            Some(glyph) => *glyph,
            None => self.decode_glyph(code, decoder)?,
        };
        Ok((code.length.into(), glyph))
    }

    /// Returns the characters in visual order.
    pub fn get_sequence(&self, index: u32) -> &[char] {
        &self.sequences[index as usize]
    }

    #[cold]
    fn decode_glyph(&mut self, code: Code, decoder: &mut StreamDecoder) -> Result<FontGlyph> {
        let width = match &self.codes {
            Codes::Simple(codes) => match codes.get_width(code.value as u8) {
                Some(width) => width,
                None => self.program.read_width(code, decoder)?,
            },
            Codes::Composite(codes) => codes.get_width(code),
        };
        let mut characters = Vec::new();
        match self.decode_text(code, decoder)? {
            Some(text) => {
                for character in text.chars().take(MAX_SEQUENCE_LENGTH) {
                    push_normalized(symbols::convert_symbol(self.symbol_font, character), &mut characters);
                }
            }
            None => characters.push(UNDECODED),
        }
        let text = if characters.len() <= 1 {
            GlyphText::Character(characters.pop().unwrap_or(SILENT))
        } else {
            convert_to_visual_order(&mut characters);
            self.sequences.push(characters);
            GlyphText::Sequence(self.sequences.len() as u32 - 1)
        };
        let glyph = FontGlyph { width, text };
        match self.codes {
            Codes::Simple(_) => self.simple_glyphs[code.value as usize] = Some(glyph),
            Codes::Composite(_) => _ = self.composite_glyphs.insert(code, glyph),
        }
        Ok(glyph)
    }

    fn decode_text(&mut self, code: Code, decoder: &mut StreamDecoder) -> Result<Option<String>> {
        if let Some(text) = self.to_unicode.find_text(code.value)
            && !self.is_unknown_to_producer(code, &text, decoder)?
        {
            return Ok(Some(text));
        }
        let (symbol_font, program) = (self.symbol_font, &mut self.program);
        match &self.codes {
            Codes::Simple(codes) => codes.decode_text(code, symbol_font, program, decoder),
            Codes::Composite(codes) => codes.decode_text(code, symbol_font, program, decoder),
        }
    }

    /// Tests whether `text`, which the `ToUnicode` CMap has for `code`, only fills the entry. Word writes a space
    /// for a glyph that it cannot identify, and Acrobat repeats the glyph identifier of a symbol.
    fn is_unknown_to_producer(
        &mut self,
        code: Code,
        text: &str,
        decoder: &mut StreamDecoder,
    ) -> Result<bool> {
        if text == " " {
            return Ok(self.to_unicode.has_many_spaces() && self.program.has_outline(code, decoder)?);
        }
        let is_picture_font = self.symbol_font.is_some_and(|font| font != SymbolFont::Symbol);
        let is_glyph_id =
            code.length == 2 && code.value <= 0xFF && text.chars().map(u32::from).eq([code.value]);
        Ok(is_placeholder(text) || (is_picture_font && is_glyph_id))
    }
}
