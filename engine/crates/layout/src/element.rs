//! What the page stages hand to the document stages.

use plainleaf_model::{PageMethod, Rect, RichText, StructureRole, Table};

use crate::marker::Marker;

/// A type scale steps by 8% or more (11 to 12 points), so a smaller difference is rounding.
const TEXT_SIZE_TOLERANCE: f32 = 1.06;
/// OCR estimates sizes from ink heights, which vary with the ascenders and descenders of a line.
const OCR_SIZE_TOLERANCE: f32 = 1.2;
/// Stands in for the body size of a page without running text, in points.
const DEFAULT_FONT_SIZE: f32 = 10.0;

/// The result of the per-page stages, compact enough to keep for every page of a document.
#[derive(Debug, Clone, Default)]
pub struct PageLayout {
    pub(crate) method: PageMethod,
    pub(crate) height: f32,
    /// In reading order.
    pub(crate) elements: Vec<Element>,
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
    Code(String),
    Table { table: Table, column_edges: Vec<f32> },
}

#[derive(Debug, Clone, Default)]
pub struct Paragraph {
    /// Includes the list label, except for a bullet.
    pub text: RichText,
    pub font: Font,
    pub line_count: u32,
    pub marker: Option<Marker>,
    /// How far the first line starts to the right of the paragraph's left edge.
    pub first_line_indent: f32,
    /// How far the text after the list label starts to the right of the paragraph's left edge.
    pub text_indent: f32,
    /// The last line reaches the right edge of its column, so the paragraph may continue elsewhere.
    pub is_last_line_full: bool,
    /// An entry of a table of contents or an index, which ends in a page number.
    pub is_contents_entry: bool,
    /// A line has a gap as wide as a tab stop.
    pub has_tab_gap: bool,
    pub is_rotated: bool,
    pub role: Option<StructureRole>,
    pub heading_level: Option<u8>,
}

impl Paragraph {
    pub fn get_first_word(&self) -> &str {
        self.text.text.split([' ', '\n']).next().unwrap_or_default()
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

/// Returns the font that sets the most text, given each font's amount of text.
pub fn find_body_font<'a>(fonts: impl Iterator<Item = (&'a Font, usize)>) -> Font {
    let mut fonts: Vec<(&Font, usize)> = fonts.collect();
    fonts.sort_by(|first, second| first.0.size.total_cmp(&second.0.size));
    let sum_weights = |group: &[(&Font, usize)]| group.iter().map(|(_, weight)| weight).sum::<usize>();
    // The weighted median is robust against OCR noise, which spreads one size over many values.
    let mut remaining_weight = sum_weights(&fonts) / 2;
    let median = fonts.iter().find(|(_, weight)| {
        let is_median = *weight > remaining_weight;
        remaining_weight = remaining_weight.saturating_sub(*weight);
        is_median
    });
    let Some(&(median, _)) = median else {
        return Font { size: DEFAULT_FONT_SIZE, ..Font::default() };
    };
    fonts.retain(|(font, _)| font.has_size_of(median));
    let get_face = |(font, _): &(&Font, usize)| (font.id, font.color, font.is_bold, font.is_italic);
    fonts.sort_by_key(get_face);
    let face = fonts
        .chunk_by(|first, second| get_face(first) == get_face(second))
        .max_by_key(|group| sum_weights(group));
    Font { size: median.size, ..*face.map_or(median, |group| group[0].0) }
}
