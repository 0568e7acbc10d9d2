//! Type 0 fonts: a CMap splits strings into codes and maps them to CIDs.

use std::cell::OnceCell;
use std::sync::Arc;

use hayro_cmap::{CMap, CMapName, CidFamily, WritingMode};
use hayro_syntax::object::{Array, Dict, Object, String as PdfString};
use plainleaf_model::Result;

use super::Code;
use super::cmaps::{convert_bf_string, join_bytes, load_predefined_cmap, read_cmap};
use super::program::FontProgram;
use super::symbols::SymbolFont;
use crate::stream::StreamDecoder;
use crate::syntax::{Operand, read_number_array};

struct WidthRange {
    first_cid: u32,
    last_cid: u32,
    width: f32,
}

pub struct CompositeCodes {
    /// `None` for Identity-H and Identity-V, where a code is two bytes and equals its CID.
    encoding: Option<Arc<CMap>>,
    is_vertical: bool,
    /// Sorted by `first_cid`.
    widths: Vec<WidthRange>,
    default_width: f32,
    family: CidFamily,
    cid_to_unicode: OnceCell<Option<Arc<CMap>>>,
}

impl CompositeCodes {
    pub fn read(font: &Dict, descendant: &Dict, decoder: &mut StreamDecoder) -> Result<Self> {
        let (encoding, is_identity_vertical) = match font.get::<Object>("Encoding") {
            Some(Object::Name(name)) if name.starts_with(b"Identity") => (None, name.ends_with(b"V")),
            Some(Object::Name(name)) => (load_predefined_cmap(CMapName::from_bytes(&name)), false),
            Some(Object::Stream(stream)) => (read_cmap(&stream, decoder)?.map(Arc::new), false),
            _ => (None, false),
        };
        let metadata = encoding.as_deref().map(CMap::metadata);
        let is_vertical = is_identity_vertical
            || metadata.is_some_and(|metadata| metadata.writing_mode == Some(WritingMode::Vertical));
        let family = metadata
            .and_then(|metadata| Some(metadata.character_collection.as_ref()?.family.clone()))
            .filter(|family| family.ucs2_cmap().is_some())
            .or_else(|| read_family(descendant))
            .unwrap_or(CidFamily::AdobeIdentity);
        // Vertical text is set solid, so the default advance serves for all of its glyphs.
        let (widths, default_width) = if is_vertical {
            (Vec::new(), descendant.get::<[f32; 2]>("DW2").map_or(1000.0, |[_, advance]| -advance))
        } else {
            (descendant.get("W").map(read_widths).unwrap_or_default(), descendant.get("DW").unwrap_or(1000.0))
        };
        Ok(Self { encoding, is_vertical, widths, default_width, family, cid_to_unicode: OnceCell::new() })
    }

    pub fn is_vertical(&self) -> bool {
        self.is_vertical
    }

    /// Returns the first code in the non-empty `bytes`.
    #[inline]
    pub fn read_code(&self, bytes: &[u8]) -> Code {
        if let (None, [high, low, ..]) = (&self.encoding, bytes) {
            return Code { value: u16::from_be_bytes([*high, *low]).into(), length: 2 };
        }
        let length = self.encoding.as_deref().map_or(1, |encoding| find_code_length(encoding, bytes));
        Code { value: join_bytes(&bytes[..length]), length: length as u8 }
    }

    pub fn get_width(&self, code: Code) -> f32 {
        let cid = self.get_cid(code);
        let candidates = &self.widths[..self.widths.partition_point(|range| range.first_cid <= cid)];
        candidates
            .last()
            .filter(|range| cid <= range.last_cid)
            .map_or(self.default_width, |range| range.width)
            * 0.001
    }

    pub fn decode_text(
        &self,
        code: Code,
        symbol_font: Option<SymbolFont>,
        program: &mut FontProgram,
        decoder: &mut StreamDecoder,
    ) -> Result<Option<String>> {
        let cid = self.get_cid(code);
        match self.cid_to_unicode.get_or_init(|| load_predefined_cmap(self.family.ucs2_cmap()?)) {
            Some(cmap) => Ok(cmap.lookup_bf_string(cid).map(convert_bf_string)),
            None => {
                let character = program.find_character(code, decoder)?;
                Ok(character.or_else(|| symbol_font?.decode_glyph_id(cid)).map(String::from))
            }
        }
    }

    fn get_cid(&self, code: Code) -> u32 {
        let Some(encoding) = &self.encoding else { return code.value };
        encoding.lookup_cid_code(code.value, code.length).unwrap_or(0)
    }
}

/// Returns the shortest length at which the first bytes are a mapped code, or else lie in a code space range.
fn find_code_length(encoding: &CMap, bytes: &[u8]) -> usize {
    let mut lengths = 1..=bytes.len().min(4);
    let is_mapped =
        |length: &usize| encoding.lookup_cid_code(join_bytes(&bytes[..*length]), *length as u8).is_some();
    let is_in_code_space = |length: &usize| {
        let mut ranges =
            std::iter::successors(Some(encoding), |cmap| cmap.base()).flat_map(CMap::codespace_ranges);
        ranges.any(|range| {
            usize::from(range.byte_len()) == *length
                && (range.low()..=range.high()).contains(&join_bytes(&bytes[..*length]))
        })
    };
    lengths.clone().find(is_mapped).or_else(|| lengths.find(is_in_code_space)).unwrap_or(1)
}

fn read_family(descendant: &Dict) -> Option<CidFamily> {
    let system: Dict = descendant.get("CIDSystemInfo")?;
    Some(CidFamily::from_registry_ordering(
        &system.get::<PdfString>("Registry")?,
        &system.get::<PdfString>("Ordering")?,
    ))
}

/// Reads a `W` array, whose entries are `first [width ...]` or `first last width`.
fn read_widths(array: Array) -> Vec<WidthRange> {
    let operands = read_number_array(&array);
    let mut ranges = Vec::with_capacity(operands.len());
    let mut entries = operands.into_iter();
    while let Some(first_cid) = entries.next().and_then(Operand::to_number).map(|cid| u32::from(cid as u16)) {
        match entries.next() {
            Some(Operand::ArrayStart) => {
                let widths = entries.by_ref().map_while(Operand::to_number).zip(first_cid..);
                ranges.extend(widths.map(|(width, cid)| WidthRange { first_cid: cid, last_cid: cid, width }));
            }
            Some(Operand::Number(last_cid)) => {
                let width = entries.next().and_then(Operand::to_number);
                ranges.extend(width.map(|width| WidthRange { first_cid, last_cid: last_cid as u32, width }));
            }
            _ => break,
        }
    }
    ranges.sort_by_key(|range| range.first_cid);
    ranges
}
