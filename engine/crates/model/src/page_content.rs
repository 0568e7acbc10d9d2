use std::ops::Range;

use crate::{PageMethod, Rect, TextStyle};

/// What layout analysis sees of one page, from a text layer or from OCR.
/// Coordinates are finite, in points, and oriented so that most of the text is upright.
#[derive(Debug, Clone, Default)]
pub struct PageContent {
    pub width: f32,
    pub height: f32,
    /// With [`PageMethod::Ocr`], font sizes are estimates and the order of `words` is the recognizer's.
    pub method: PageMethod,
    /// The text is the invisible layer of a scan, whose font sizes and baselines are a recognizer's estimates.
    pub is_text_invisible: bool,
    /// The storage that [`Word::text_range`] indexes.
    pub text: String,
    /// In drawing order.
    pub words: Vec<Word>,
    pub rules: Vec<Rule>,
    pub shapes: Vec<Shape>,
    /// The URLs that [`Word::link_index`] indexes.
    pub links: Vec<String>,
}

impl PageContent {
    pub fn get_word_text(&self, word: &Word) -> &str {
        &self.text[word.text_range.start as usize..word.text_range.end as usize]
    }

    /// Appends `word` with its `text_range` set to a copy of `text`.
    pub fn push_word(&mut self, text: &str, word: Word) {
        let start = self.text.len() as u32;
        self.text.push_str(text);
        self.words.push(Word { text_range: start..self.text.len() as u32, ..word });
    }
}

/// A non-empty run of characters without whitespace, in one style, size and baseline, in logical order.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Word {
    pub text_range: Range<u32>,
    /// For upright text: the advance width, from 0.8 `font_size` above the baseline to 0.2 below it.
    pub bounds: Rect,
    /// The y of the baseline of upright text.
    pub baseline: f32,
    pub font_size: f32,
    /// A hash of the font's name without its subset prefix, equal across pages. 0 when the font is unknown.
    pub font_id: u32,
    /// The fill colour as `0xRRGGBB`.
    pub color: u32,
    pub style: TextStyle,
    /// No space separates this word from the previous entry of [`PageContent::words`], which it touches:
    /// only the style, size or baseline changed, as at a superscript.
    pub is_attached: bool,
    /// The text layer has a space character before this word, which can be at the end of the previous line.
    pub follows_space: bool,
    /// Clockwise quarter turns of the writing direction, 0 to 3. Upright text has 0.
    pub quarter_turns: u8,
    pub link_index: Option<u16>,
    pub tag: Option<StructureTag>,
}

/// The block-level element of a tagged PDF that holds a word.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct StructureTag {
    pub role: StructureRole,
    /// Equal for the words of one element.
    pub element_id: u32,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum StructureRole {
    Title,
    /// H1 to H6.
    Heading(u8),
    Paragraph,
    ListItem,
    TableCell,
    Caption,
    Figure,
    Code,
    Artifact,
}

/// A visible horizontal or vertical line: a stroked segment, an edge of a stroked rectangle, or a thin filled one.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Rule {
    pub bounds: Rect,
}

impl Rule {
    pub fn is_horizontal(&self) -> bool {
        self.bounds.width() >= self.bounds.height()
    }
}

/// A graphic other than a rule.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Shape {
    pub bounds: Rect,
    pub kind: ShapeKind,
}

/// A shape of this color does not show on the page.
pub const WHITE: u32 = 0xff_ffff;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ShapeKind {
    /// Cell shading, a panel, a chart's bar or a square bullet. `color` is `0xRRGGBB`.
    FilledRectangle {
        color: u32,
    },
    /// A path with curves or diagonal segments: part of a chart or drawing, or a round bullet.
    Path,
    Image,
}

/// A bookmark of the document's outline.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct OutlineEntry {
    pub title: String,
    /// 0 for a top-level entry.
    pub depth: u8,
    pub page_index: Option<usize>,
}
