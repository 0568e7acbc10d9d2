//! What the content stream walker hands to the word builder.

use plainleaf_model::{Rect, StructureTag, TextStyle};
use unicode_normalization::char::is_combining_mark;

use crate::matrix::{Matrix, Point};

/// Stands for a glyph whose code has no Unicode value.
pub const UNDECODED: char = char::REPLACEMENT_CHARACTER;
/// Stands for a glyph that takes up room in a word and adds no text, such as a stroke that justifies Arabic.
pub const SILENT: char = '\u{200B}';

/// One character, positioned in the [`Frame`] of its run. A ligature is several of these.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Glyph {
    pub character: char,
    pub start: f32,
    pub end: f32,
    pub baseline: f32,
    pub run_index: u32,
    /// A space was drawn between the previous glyph and this one. Spaces are not glyphs themselves.
    pub follows_space: bool,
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
    /// Drawn without ink, as the text layer of a searchable scan is.
    pub is_invisible: bool,
    /// The font states neither an encoding nor Unicode values, so its codes are taken for ASCII.
    pub is_encoding_guessed: bool,
}

#[derive(Debug, Default)]
pub struct PageGlyphs {
    pub glyphs: Vec<Glyph>,
    pub runs: Vec<Run>,
    has_pending_space: bool,
}

impl PageGlyphs {
    pub fn clear(&mut self) {
        self.glyphs.clear();
        self.runs.clear();
        self.has_pending_space = false;
    }

    /// Appends `glyph`, or records it on the next glyph if it is a space.
    #[inline]
    pub fn push_glyph(&mut self, glyph: Glyph) {
        let follows_space = std::mem::replace(&mut self.has_pending_space, glyph.character == ' ');
        if glyph.character != ' ' {
            self.glyphs.push(Glyph { follows_space, ..glyph });
        }
    }

    /// Replaces the glyphs from `first_index` on with `characters`, spread over the extent of `template`.
    pub fn replace_tail(&mut self, first_index: usize, characters: &[char], template: Glyph) {
        let has_trailing_space = std::mem::replace(&mut self.has_pending_space, template.follows_space);
        self.glyphs.truncate(first_index);
        self.push_spread(characters, template);
        self.has_pending_space |= has_trailing_space;
    }

    /// Returns the index of `run`, which is appended unless it equals the last one.
    pub fn push_run(&mut self, run: Run) -> u32 {
        if self.runs.last() != Some(&run) {
            self.runs.push(run);
        }
        self.runs.len() as u32 - 1
    }

    /// Appends `characters` in equal shares of the extent of `template`. A mark has the share of its letter.
    pub fn push_spread(&mut self, characters: &[char], template: Glyph) {
        let clusters = characters.chunk_by(|_, next| !next.is_ascii() && is_combining_mark(*next));
        let width = (template.end - template.start) / clusters.clone().count() as f32;
        for (index, cluster) in clusters.enumerate() {
            let start = template.start + width * index as f32;
            for &character in cluster {
                self.push_glyph(Glyph { character, start, end: start + width, ..template });
            }
        }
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
    pub const DOWNWARD: Self = Self { direction: Point { x: 0.0, y: 1.0 } };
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
    #[inline]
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
