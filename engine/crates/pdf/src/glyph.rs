//! What the content stream walker hands to the word builder.

use plainleaf_model::{Rect, StructureTag, TextStyle};

use crate::matrix::{Matrix, Point};

/// Stands for a glyph whose code has no Unicode value.
pub const UNDECODED: char = char::REPLACEMENT_CHARACTER;

/// One character, positioned in the [`Frame`] of its run. A ligature is several of these.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Glyph {
    pub character: char,
    pub start: f32,
    pub end: f32,
    pub baseline: f32,
    pub run_index: u32,
}

/// The attributes that consecutive glyphs share.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Run {
    pub frame: Frame,
    pub font_size: f32,
    pub font_id: u32,
    pub color: u32,
    pub style: TextStyle,
    pub tag: Option<StructureTag>,
    /// Drawn with text rendering mode 3 or 7, as the text layer of a searchable scan is.
    pub is_invisible: bool,
}

#[derive(Debug, Default)]
pub struct PageGlyphs {
    pub glyphs: Vec<Glyph>,
    pub runs: Vec<Run>,
}

impl PageGlyphs {
    pub fn clear(&mut self) {
        self.glyphs.clear();
        self.runs.clear();
    }

    /// Returns the index of `run`, which is appended unless it equals the last one.
    pub fn push_run(&mut self, run: Run) -> u32 {
        if self.runs.last() != Some(&run) {
            self.runs.push(run);
        }
        self.runs.len() as u32 - 1
    }

    /// Appends `characters` in equal shares of the extent of `template`.
    pub fn push_spread(&mut self, characters: &[char], template: Glyph) {
        let width = (template.end - template.start) / characters.len() as f32;
        self.glyphs.extend(characters.iter().enumerate().map(|(index, &character)| {
            let start = template.start + width * index as f32;
            Glyph { character, start, end: start + width, ..template }
        }));
    }
}

/// Page coordinates rotated so that x runs along the writing direction and y toward the next line.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Frame {
    /// A unit vector in page coordinates.
    direction: Point,
}

impl Frame {
    pub const UPRIGHT: Self = Self { direction: Point { x: 1.0, y: 0.0 } };
    /// The cosine of 10 degrees. Text within it of an axis, as on a skewed scan, is read along that axis.
    const MIN_AXIS_COSINE: f32 = 0.985;

    pub fn new(direction: Point) -> Self {
        let direction = if direction.x.abs() >= Self::MIN_AXIS_COSINE {
            Point { x: direction.x.signum(), y: 0.0 }
        } else if direction.y.abs() >= Self::MIN_AXIS_COSINE {
            Point { x: 0.0, y: direction.y.signum() }
        } else {
            direction
        };
        Self { direction }
    }

    pub fn is_diagonal(&self) -> bool {
        self.direction.x != 0.0 && self.direction.y != 0.0
    }

    /// Diagonal text, such as a watermark, counts as turned, so that it stays out of the upright lines.
    pub fn get_quarter_turns(&self) -> u8 {
        match (self.direction.x, self.direction.y) {
            (_, y) if y > 0.0 => 1,
            (_, y) if y < 0.0 => 3,
            (x, _) if x < 0.0 => 2,
            _ => 0,
        }
    }

    pub fn convert_from_page(&self, point: Point) -> Point {
        let Point { x: cosine, y: sine } = self.direction;
        Point { x: point.x * cosine + point.y * sine, y: point.y * cosine - point.x * sine }
    }

    /// Returns the bounding box on the page of `bounds`, which is in this frame.
    pub fn convert_to_page(&self, bounds: Rect) -> Rect {
        if *self == Self::UPRIGHT {
            return bounds;
        }
        let Point { x: cosine, y: sine } = self.direction;
        Matrix([cosine, sine, -sine, cosine, 0.0, 0.0]).transform_box([
            bounds.left,
            bounds.top,
            bounds.right,
            bounds.bottom,
        ])
    }
}
