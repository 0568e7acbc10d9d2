//! A font's `ToUnicode` CMap. Real ones are often malformed, so a bad entry is skipped and the others are kept.

use std::ops::Range;

use hayro_syntax::object::{Dict, Stream};
use plainleaf_model::Result;

use super::cmaps::join_bytes;
use crate::stream::StreamDecoder;
use crate::syntax::{Lexer, Operand};

/// Ranges overlap where a producer corrects single codes of a large one. This bounds the search for it.
const MAX_OVERLAP_COUNT: usize = 256;
/// A sound CMap maps at most the space and the no-break space to U+0020.
const MAX_SPACE_COUNT: usize = 2;

struct Mapping {
    first_code: u32,
    last_code: u32,
    /// The text of `first_code` in [`ToUnicode::code_units`]. Later codes increment its last unit.
    text_range: Range<u32>,
}

#[derive(Default)]
pub struct ToUnicode {
    /// Sorted by `first_code`.
    mappings: Vec<Mapping>,
    /// UTF-16.
    code_units: Vec<u16>,
    string_buffer: Vec<u8>,
}

impl ToUnicode {
    pub fn read(font: &Dict, decoder: &mut StreamDecoder) -> Result<Self> {
        let mut cmap = Self::default();
        let Some(stream) = font.get::<Stream>("ToUnicode") else { return Ok(cmap) };
        let data = decoder.decode(&stream)?;
        let mut lexer = Lexer::new(&data);
        let mut operands = Vec::new();
        while let Some(operator) = lexer.read_operation(&mut operands) {
            match operator {
                b"endbfchar" => {
                    operands.chunks_exact(2).for_each(|pair| cmap.add_mapping(pair[0], pair[0], pair[1]))
                }
                b"endbfrange" => cmap.add_ranges(&operands),
                _ => {}
            }
        }
        cmap.mappings.sort_by_key(|mapping| mapping.first_code);
        Ok(cmap)
    }

    pub fn is_empty(&self) -> bool {
        self.mappings.is_empty()
    }

    pub fn has_many_spaces(&self) -> bool {
        let mut spaces =
            self.mappings.iter().filter(|mapping| self.get_code_units(mapping) == [u16::from(b' ')]);
        spaces.nth(MAX_SPACE_COUNT).is_some()
    }

    fn get_code_units(&self, mapping: &Mapping) -> &[u16] {
        &self.code_units[mapping.text_range.start as usize..mapping.text_range.end as usize]
    }

    pub fn find_text(&self, code: u32) -> Option<String> {
        let candidates =
            &self.mappings[..self.mappings.partition_point(|mapping| mapping.first_code <= code)];
        let mapping =
            candidates.iter().rev().take(MAX_OVERLAP_COUNT).find(|mapping| code <= mapping.last_code)?;
        let Some((last_unit, leading_units)) = self.get_code_units(mapping).split_last() else {
            return Some(String::new());
        };
        let last_unit = last_unit.wrapping_add((code - mapping.first_code) as u16);
        char::decode_utf16(leading_units.iter().copied().chain([last_unit]))
            .map(|character| character.ok())
            .collect()
    }

    /// Each range is `first last text` or `first last [text ...]`.
    fn add_ranges(&mut self, mut operands: &[Operand]) {
        while let [first, last, target, tail @ ..] = operands {
            operands = tail;
            if *target != Operand::ArrayStart {
                self.add_mapping(*first, *last, *target);
                continue;
            }
            let text_count = tail.iter().take_while(|operand| **operand != Operand::ArrayEnd).count();
            operands = tail.get(text_count + 1..).unwrap_or_default();
            if let (Some(first_code), Some(last_code)) = (self.read_code(*first), self.read_code(*last)) {
                for (code, text) in (first_code..=last_code).zip(&tail[..text_count]) {
                    self.push_mapping(code, code, *text);
                }
            }
        }
    }

    fn add_mapping(&mut self, first: Operand, last: Operand, text: Operand) {
        if let (Some(first_code), Some(last_code)) = (self.read_code(first), self.read_code(last)) {
            self.push_mapping(first_code, last_code, text);
        }
    }

    fn push_mapping(&mut self, first_code: u32, last_code: u32, text: Operand) {
        let Some(bytes) = text.decode_string(&mut self.string_buffer) else { return };
        let start = self.code_units.len() as u32;
        // Some producers write a Latin-1 character as one byte.
        self.code_units.extend(bytes.chunks(2).map(|unit| join_bytes(unit) as u16));
        self.mappings.push(Mapping {
            first_code,
            last_code,
            text_range: start..self.code_units.len() as u32,
        });
    }

    fn read_code(&mut self, operand: Operand) -> Option<u32> {
        operand.decode_string(&mut self.string_buffer).map(join_bytes)
    }
}
