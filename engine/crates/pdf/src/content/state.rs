use plainleaf_model::Rect;

use super::color::ColorSpace;
use crate::matrix::Matrix;

/// The part of the graphics state that affects text, rules and shapes.
#[derive(Debug, Clone, Copy)]
pub struct GraphicsState {
    /// From user space to the displayed page.
    pub matrix: Matrix,
    /// The bounding box of the clipping path, on the displayed page.
    pub clip: Rect,
    pub line_width: f32,
    pub fill: Paint,
    pub stroke: Paint,
    pub text: TextState,
}

impl GraphicsState {
    pub fn new(matrix: Matrix, clip: Rect) -> Self {
        Self {
            matrix,
            clip,
            line_width: 1.0,
            fill: Paint::default(),
            stroke: Paint::default(),
            text: TextState::default(),
        }
    }
}

#[derive(Debug, Clone, Copy, Default)]
pub struct Paint {
    pub color_space: ColorSpace,
    pub color: u32,
    pub is_transparent: bool,
}

#[derive(Debug, Clone, Copy)]
pub struct TextState {
    /// An index into the font cache.
    pub font_index: Option<usize>,
    pub font_size: f32,
    pub character_spacing: f32,
    pub word_spacing: f32,
    pub horizontal_scale: f32,
    pub leading: f32,
    pub rise: f32,
    pub rendering_mode: u8,
}

impl Default for TextState {
    fn default() -> Self {
        Self {
            font_index: None,
            font_size: 1.0,
            character_spacing: 0.0,
            word_spacing: 0.0,
            horizontal_scale: 1.0,
            leading: 0.0,
            rise: 0.0,
            rendering_mode: 0,
        }
    }
}
