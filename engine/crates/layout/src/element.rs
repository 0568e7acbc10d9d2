//! What the page stages hand to the document stages.

use plainleaf_model::{PageMethod, Rect, RichText, StructureRole, Table};

use crate::characters::ends_sentence;
use crate::marker::Marker;

/// A type scale steps by 8% or more (11 to 12 points), so a smaller difference is rounding.
const TEXT_SIZE_TOLERANCE: f32 = 1.06;
/// OCR estimates sizes from ink heights, which vary with the ascenders and descenders of a line.
const OCR_SIZE_TOLERANCE: f32 = 1.2;
/// A paragraph indent is 1 em or more. Smaller offsets are side bearings, hung quotes or OCR jitter.
pub const MIN_INDENT_EM: f32 = 0.6;
/// Titles and labels are shorter than this, in bytes.
const MAX_PHRASE_LENGTH: usize = 150;
/// Shorter text that ends in a period or colon is a label, in bytes.
const MIN_SENTENCE_LENGTH: usize = 40;
/// No listing is indented further, whatever the geometry says.
const MAX_SPACE_COUNT: usize = 120;

/// The result of the per-page stages, compact enough to keep for every page of a document.
#[derive(Debug, Clone, Default)]
pub struct PageLayout {
    pub(crate) method: PageMethod,
    pub(crate) width: f32,
    pub(crate) height: f32,
    /// The page has no justified text. OCR positions are too coarse to tell.
    pub(crate) is_ragged: bool,
    /// In reading order.
    pub(crate) elements: Vec<Element>,
    pub(crate) leading_rows: Vec<LeadingRows>,
}

/// A reading of the page's first paragraphs as rows, which can end a table from the previous page.
#[derive(Debug, Clone)]
pub struct LeadingRows {
    pub bounds: Rect,
    pub content: PageTable,
    /// The bounds of the text of each cell in `content`, or `None` for an empty cell.
    pub cell_bounds: Vec<Vec<Option<Rect>>>,
}

/// On a right-to-left page all x coordinates are mirrored, so `left` is always where lines start.
#[derive(Debug, Clone)]
pub struct Element {
    pub bounds: Rect,
    /// The bounds of the column that holds the element.
    pub column: Rect,
    pub zone: Zone,
    pub content: Content,
}

impl Element {
    pub fn as_paragraph(&self) -> Option<&Paragraph> {
        match &self.content {
            Content::Paragraph(paragraph) => Some(paragraph),
            _ => None,
        }
    }

    pub fn get_indent(&self) -> f32 {
        self.bounds.left - self.column.left
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Zone {
    Body,
    /// Set apart in the top margin.
    Header,
    /// Set apart in the bottom margin.
    Footer,
    Footnote,
    /// A label inside a chart or drawing, or rotated text.
    Figure,
}

#[derive(Debug, Clone)]
pub enum Content {
    Paragraph(Paragraph),
    Code(Listing),
    Table(PageTable),
}

#[derive(Debug, Clone)]
pub struct PageTable {
    pub table: Table,
    /// The x of each column boundary, outer edges included.
    pub column_edges: Vec<f32>,
    /// The first row is a title inside the border.
    pub has_title: bool,
}

#[derive(Debug, Clone, Default)]
pub struct Paragraph {
    /// Includes the list label.
    pub text: RichText,
    pub font: Font,
    pub line_count: u32,
    pub marker: Option<Marker>,
    /// How far the first line starts to the right of the paragraph's left edge.
    pub first_line_indent: f32,
    /// How far the text after the list label starts to the right of the paragraph's left edge.
    pub text_indent: f32,
    pub first_word_width: f32,
    /// The width left at the end of the last line. With little room, the paragraph may continue elsewhere.
    pub last_line_room: f32,
    /// An entry of a table of contents or an index, which ends in a page number.
    pub is_contents_entry: bool,
    /// Every line has a gap as wide as a tab stop.
    pub has_tab_gap: bool,
    pub is_rotated: bool,
    /// A single line with a rule of its own length under it.
    pub is_underlined: bool,
    /// The role and identity of the structure element in a tagged PDF.
    pub role: Option<StructureRole>,
    pub element_id: Option<u32>,
    pub heading_level: Option<u8>,
}

impl Paragraph {
    /// Whether this is a bullet item, a sentence of some length, or too long for anything but running text.
    pub fn is_prose(&self) -> bool {
        let text = &self.text.text;
        text.len() > MAX_PHRASE_LENGTH
            || (text.len() >= MIN_SENTENCE_LENGTH && ends_sentence(text))
            || self.marker.is_some_and(|marker| marker.is_bullet())
    }

    pub fn get_first_word(&self) -> &str {
        self.text.text.split([' ', '\n']).next().unwrap_or_default()
    }
}

#[derive(Debug, Clone)]
pub struct Listing {
    pub text: String,
    pub font_size: f32,
    /// The width of one character.
    pub advance: f32,
}

impl Listing {
    /// Returns the number of spaces that fill `width`.
    pub fn count_spaces(&self, width: f32) -> usize {
        ((width / self.advance).round() as usize).min(MAX_SPACE_COUNT)
    }
}

/// The dominant typeface of a line or paragraph.
#[derive(Debug, Clone, Copy, Default, PartialEq)]
pub struct Font {
    pub size: f32,
    pub id: u32,
    pub color: u32,
    /// Nearly all of the text is bold. The same holds for the other flags.
    pub is_bold: bool,
    pub is_italic: bool,
    pub is_monospaced: bool,
    /// Nearly all of the text has this `id` and `color`.
    pub is_uniform: bool,
    /// `size` and `is_bold` are OCR estimates.
    pub is_estimated: bool,
}

impl Font {
    pub fn is_larger_than(&self, other: &Self) -> bool {
        let is_estimated = self.is_estimated || other.is_estimated;
        self.size > other.size * if is_estimated { OCR_SIZE_TOLERANCE } else { TEXT_SIZE_TOLERANCE }
    }

    pub fn has_size_of(&self, other: &Self) -> bool {
        !self.is_larger_than(other) && !other.is_larger_than(self)
    }
}
