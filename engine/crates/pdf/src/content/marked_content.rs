//! Marked content: hidden layers, structure tags and replacement text.

use hayro_syntax::object::{Dict, String as PdfString};
use plainleaf_model::{Result, StructureRole, StructureTag};

use super::{Scope, Walker};
use crate::font::push_normalized;
use crate::glyph::{Glyph, UNDECODED};
use crate::limits::{MAX_STACK_DEPTH, check_limit};
use crate::structure::StructureTree;
use crate::syntax::{Lexer, Operand};
use crate::text_string::decode_text_string;
use crate::words::convert_to_visual_order;

/// Bounds the glyphs that one shared property list can add each time it is used.
const MAX_ACTUAL_TEXT_BYTES: usize = 2048;

/// What the enclosing marked-content sequences say about the current operator.
#[derive(Debug, Clone, Copy, Default)]
pub struct MarkedContent {
    pub is_hidden: bool,
    pub tag: Option<StructureTag>,
}

/// The entries of a marked-content sequence's property list that affect its text.
#[derive(Default)]
struct Properties {
    identifier: Option<usize>,
    actual_text: Option<Vec<u8>>,
}

/// The replacement for the glyphs of an open marked-content sequence.
pub struct ActualText {
    text: String,
    first_glyph_index: usize,
    depth: usize,
}

impl<'a> Walker<'a, '_> {
    pub(super) fn get_structure_tree(&mut self) -> &mut StructureTree<'a> {
        let file = self.file;
        self.caches
            .structure_tree
            .get_or_insert_with(|| StructureTree::read(file.pdf.xref(), &file.get_catalog()))
    }

    pub(super) fn begin_marked_content(&mut self, operands: &[Operand], scope: &Scope<'a, '_>) -> Result<()> {
        self.outer_marked_contents.push(self.marked_content);
        check_limit(self.outer_marked_contents.len(), MAX_STACK_DEPTH)?;
        if operands.first() == Some(&Operand::Name(b"Artifact")) {
            self.marked_content.tag = Some(StructureTag { role: StructureRole::Artifact, element_id: 0 });
            return Ok(());
        }
        let properties = match operands {
            [_, Operand::Dictionary(bytes)] => parse_inline_properties(bytes),
            [tag, name] => {
                let dictionary = name.to_name().and_then(|name| scope.resources.properties.get::<Dict>(name));
                let Some(dictionary) = dictionary else { return Ok(()) };
                if *tag == Operand::Name(b"OC") {
                    self.marked_content.is_hidden |=
                        !self.file.get_optional_content().is_visible(&dictionary);
                }
                let actual_text = dictionary.get::<PdfString>("ActualText").map(|text| text.to_vec());
                Properties { identifier: dictionary.get("MCID"), actual_text }
            }
            _ => return Ok(()),
        };
        if let Some(Some(element)) = properties.identifier.and_then(|index| scope.elements.get(index)) {
            self.marked_content.tag = self.get_structure_tree().find_tag(*element);
        }
        if self.actual_text.is_none()
            && let Some(text) = properties.actual_text.filter(|text| text.len() <= MAX_ACTUAL_TEXT_BYTES)
        {
            self.actual_text = Some(ActualText {
                text: decode_text_string(&text),
                first_glyph_index: self.get_glyph_count(),
                depth: self.outer_marked_contents.len(),
            });
        }
        Ok(())
    }

    pub(super) fn end_marked_content(&mut self, scope: &Scope<'a, '_>) {
        let depth = self.outer_marked_contents.len();
        if depth <= scope.base_marked_content_depth {
            return;
        }
        if let Some(actual_text) = self.actual_text.take_if(|actual_text| actual_text.depth == depth) {
            self.replace_glyphs(&actual_text);
        }
        self.marked_content = self.outer_marked_contents.pop().unwrap_or_default();
    }

    /// Spreads the replacement text evenly over the extent of the glyphs that it replaces.
    fn replace_glyphs(&mut self, actual_text: &ActualText) {
        let drawn = &self.page_glyphs.glyphs[actual_text.first_glyph_index..];
        // Marks have no width and a shifted baseline, so the first glyph with a width gives the position.
        let Some(&first) = drawn.iter().find(|glyph| glyph.end > glyph.start).or(drawn.first()) else {
            return;
        };
        let mut characters = Vec::new();
        actual_text.text.chars().for_each(|character| push_normalized(character, &mut characters));
        let font_size = self.page_glyphs.runs[first.run_index as usize].font_size;
        let is_on_first_line = |glyph: &&Glyph| (glyph.baseline - first.baseline).abs() < font_size;
        // Several lines keep their own glyphs, because the replacement does not say where it wraps.
        // A line-end hyphen stays too, since layout analysis needs it to join the word.
        let is_decoded = drawn.iter().all(|glyph| glyph.character != UNDECODED);
        let is_multiline = !drawn.iter().all(|glyph| is_on_first_line(&glyph));
        let is_hyphen = drawn.len() == 1 && first.character == '-';
        if characters.contains(&UNDECODED) || (is_decoded && is_multiline) || is_hyphen {
            return;
        }
        let (start, end) = drawn
            .iter()
            .filter(|glyph| glyph.end > glyph.start && is_on_first_line(glyph))
            .fold((first.start, first.end), |(start, end), glyph| {
                (start.min(glyph.start), end.max(glyph.end))
            });
        let template = Glyph { start, end, follows_space: drawn[0].follows_space, ..first };
        convert_to_visual_order(&mut characters);
        self.page_glyphs.replace_tail(actual_text.first_glyph_index, &characters, template);
    }
}

/// `dictionary` includes its opening delimiter.
fn parse_inline_properties(dictionary: &[u8]) -> Properties {
    let mut properties = Properties::default();
    let mut lexer = Lexer::new(&dictionary[2..]);
    let mut operands = Vec::new();
    let mut has_more = true;
    while has_more {
        // The lexer takes the values `true`, `false` and `null` for operators.
        has_more = lexer.read_operation(&mut operands).is_some();
        for pair in operands.windows(2) {
            match (pair[0], pair[1]) {
                (Operand::Name(b"MCID"), Operand::Number(identifier)) => {
                    properties.identifier = Some(identifier as usize)
                }
                (Operand::Name(b"ActualText"), text) => {
                    properties.actual_text = text.decode_string(&mut Vec::new()).map(<[u8]>::to_vec);
                }
                _ => {}
            }
        }
    }
    properties
}
