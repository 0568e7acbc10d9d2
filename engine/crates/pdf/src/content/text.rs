//! The text operators.

use plainleaf_model::{Rect, Result, TextStyle};

use super::overflow::fit_to_clip;
use super::{Scope, Walker};
use crate::font::{Font, GlyphText, push_normalized};
use crate::glyph::{Frame, Glyph, Run};
use crate::limits::{MAX_PAGE_GLYPH_COUNT, check_limit};
use crate::matrix::{Matrix, Point};
use crate::syntax::{Operand, get_numbers};
use crate::words::{ASCENT, DESCENT, convert_to_visual_order};

/// Text below this size, in points, cannot be seen at any zoom level that a reader uses.
const MIN_FONT_SIZE: f32 = 0.2;
/// A word processor slants a font without an italic by 11 to 20 degrees. This is the sine of 8 degrees.
const MIN_ITALIC_SLANT: f32 = 0.14;
/// The size and mean character width of a field value or text box that has no appearance stream.
const PLAIN_TEXT_FONT_SIZE: f32 = 10.0;
const PLAIN_TEXT_CHARACTER_WIDTH: f32 = 0.5;

/// Maps distances along the writing direction in text space to a run's frame.
struct Pen {
    origin: Point,
    step: Point,
    run: Run,
}

impl<'a> Walker<'a, '_> {
    /// Runs the operator whose name is `T` followed by `suffix`.
    #[inline]
    pub(super) fn run_text_operator(
        &mut self,
        suffix: u8,
        operands: &[Operand],
        scope: &Scope<'a, '_>,
    ) -> Result<()> {
        let state = &mut self.state.text;
        match (suffix, get_numbers(operands)) {
            (b'j' | b'J', _) => return self.show_text(operands),
            (b'd' | b'D', _) => {
                if let Some([x, y]) = get_numbers(operands) {
                    state.leading = if suffix == b'D' { -y } else { state.leading };
                    self.move_line(x, y);
                }
            }
            (b'm', _) => self.set_text_matrix(get_numbers(operands).map_or(self.text_matrix, Matrix)),
            (b'*', _) => self.move_line(0.0, -self.state.text.leading),
            (b'f', Some([size])) => {
                let name = operands.iter().rev().find_map(|operand| operand.to_name());
                state.font_size = size;
                state.font_index = Some(self.caches.fonts.load_font(
                    &scope.resources.fonts,
                    name.as_deref().unwrap_or_default(),
                    &mut self.caches.decoder,
                )?);
            }
            (b'c', Some([spacing])) => state.character_spacing = spacing,
            (b'w', Some([spacing])) => state.word_spacing = spacing,
            (b'z', Some([percentage])) => state.horizontal_scale = percentage / 100.0,
            (b'L', Some([leading])) => state.leading = leading,
            (b's', Some([rise])) => state.rise = rise,
            (b'r', Some([mode])) => state.rendering_mode = mode as u8,
            _ => {}
        }
        Ok(())
    }

    pub(super) fn set_text_matrix(&mut self, matrix: Matrix) {
        self.text_matrix = matrix;
        self.line_matrix = matrix;
    }

    /// Runs the `'` and `"` operators.
    pub(super) fn show_on_next_line(&mut self, operands: &[Operand]) -> Result<()> {
        let (spacings, string) = operands.split_at(operands.len().saturating_sub(1));
        if let Some([word_spacing, character_spacing]) = get_numbers(spacings) {
            self.state.text.word_spacing = word_spacing;
            self.state.text.character_spacing = character_spacing;
        }
        self.move_line(0.0, -self.state.text.leading);
        self.show_text(string)
    }

    /// Lays `text` out from the top-left corner of `bounds`, one line for each of its lines.
    pub fn draw_plain_text(&mut self, text: &str, bounds: Rect) -> Result<()> {
        if !self.page_bounds.contains_center_of(&bounds) || bounds.width() < 1.0 || bounds.height() < 1.0 {
            return Ok(());
        }
        let lines: Vec<&str> = text.split(['\r', '\n']).filter(|line| !line.is_empty()).collect();
        let font_size = PLAIN_TEXT_FONT_SIZE.min(bounds.height() / lines.len() as f32).max(MIN_FONT_SIZE);
        let line_height = (bounds.height() / lines.len() as f32).min(2.0 * font_size);
        let run_index = self.page_glyphs.push_run(Run {
            frame: Frame::UPRIGHT,
            font_size,
            font_id: 0,
            color: 0,
            style: TextStyle::default(),
            tag: None,
            is_invisible: false,
            is_encoding_guessed: false,
        });
        for (line_index, line) in lines.iter().enumerate() {
            let mut characters = Vec::new();
            line.chars().for_each(|character| push_normalized(character, &mut characters));
            convert_to_visual_order(&mut characters);
            let width = bounds.width().min(characters.len() as f32 * PLAIN_TEXT_CHARACTER_WIDTH * font_size);
            let center_y = bounds.top + (line_index as f32 + 0.5) * line_height;
            let baseline = center_y + (ASCENT - DESCENT) / 2.0 * font_size;
            let template = Glyph {
                character: ' ',
                start: bounds.left,
                end: bounds.left + width,
                baseline,
                run_index,
                follows_space: false,
            };
            self.page_glyphs.push_spread(&characters, template);
        }
        check_limit(self.get_glyph_count(), MAX_PAGE_GLYPH_COUNT)
    }

    fn move_line(&mut self, x: f32, y: f32) {
        self.line_matrix.translate(x, y);
        self.text_matrix = self.line_matrix;
    }

    /// Shows the strings among `operands`. The numbers between them are position adjustments.
    fn show_text(&mut self, operands: &[Operand]) -> Result<()> {
        let state = self.state.text;
        let Some(font_index) = state.font_index else { return Ok(()) };
        let pen = self.create_pen(self.caches.fonts.get_font(font_index));
        let run_index = self.page_glyphs.push_run(pen.run);
        let first_glyph_index = self.get_glyph_count();
        let font = self.caches.fonts.get_font_mut(font_index);
        self.damage.has_missing_resource |= font.is_incomplete;
        // Vertical writing advances toward negative y, which reverses the sign of adjustments and spacings.
        let sign = if font.is_vertical { -1.0 } else { 1.0 };
        let (character_spacing, word_spacing) = (sign * state.character_spacing, sign * state.word_spacing);
        let mut distance = 0.0;
        for operand in operands {
            if let Operand::Number(adjustment) = operand {
                distance -= sign * adjustment * 0.001 * state.font_size;
                continue;
            }
            let Some(mut bytes) = operand.decode_string(&mut self.string_buffer) else { continue };
            check_limit(self.page_glyphs.glyphs.len() + bytes.len() / 2, MAX_PAGE_GLYPH_COUNT)?;
            while !bytes.is_empty() {
                let (code_length, font_glyph) = font.read_glyph(bytes, &mut self.caches.decoder)?;
                let width = font_glyph.width * state.font_size;
                let start = pen.origin.x + distance * pen.step.x;
                let end = start + (width * pen.step.x).max(0.0);
                let glyph = Glyph {
                    character: ' ',
                    start,
                    end,
                    baseline: pen.origin.y + distance * pen.step.y,
                    run_index,
                    follows_space: false,
                };
                match font_glyph.text {
                    GlyphText::Character(character) => {
                        self.page_glyphs.push_glyph(Glyph { character, ..glyph })
                    }
                    GlyphText::Sequence(index) => {
                        self.page_glyphs.push_spread(font.get_sequence(index), glyph);
                        check_limit(self.page_glyphs.glyphs.len(), MAX_PAGE_GLYPH_COUNT)?;
                    }
                }
                distance += width + character_spacing;
                if code_length == 1 && bytes[0] == b' ' {
                    distance += word_spacing;
                }
                bytes = &bytes[code_length..];
            }
        }
        if font.is_vertical {
            self.text_matrix.translate(0.0, -distance);
        } else {
            self.text_matrix.translate(distance * state.horizontal_scale, 0.0);
        }
        if !self.is_visible(&self.page_glyphs.glyphs[first_glyph_index..], &pen.run) {
            self.page_glyphs.glyphs.truncate(first_glyph_index);
        } else if self.state.clip.right < self.page_bounds.right && pen.run.frame == Frame::UPRIGHT {
            fit_to_clip(
                &mut self.page_glyphs.glyphs[first_glyph_index..],
                self.state.clip.right,
                pen.run.font_size,
            );
        }
        Ok(())
    }

    fn create_pen(&self, font: &Font) -> Pen {
        let state = &self.state.text;
        let matrix = self.text_matrix.concatenate(&self.state.matrix);
        let (x_axis, y_axis) =
            (matrix.transform_vector(state.horizontal_scale, 0.0), matrix.transform_vector(0.0, 1.0));
        let (step, cross_axis) =
            if font.is_vertical { (matrix.transform_vector(0.0, -1.0), x_axis) } else { (x_axis, y_axis) };
        let step_length = step.get_length() * state.font_size.signum();
        let direction = Point { x: step.x / step_length, y: step.y / step_length };
        let height = (direction.x * cross_axis.y - direction.y * cross_axis.x).abs();
        let slant = (direction.x * cross_axis.x + direction.y * cross_axis.y).abs();
        let font_size = height * state.font_size.abs() * font.size_scale;

        let mut style = font.style;
        style.is_italic |= slant > MIN_ITALIC_SLANT * height;
        // Stroking the outline in the fill colour is how producers embolden a font that has no bold.
        style.is_bold |=
            matches!(state.rendering_mode, 2 | 6) && self.state.stroke.color == self.state.fill.color;
        let is_invisible = matches!(state.rendering_mode, 3 | 7)
            || (state.rendering_mode == 0 && self.state.fill.is_transparent);
        // The font of an OCR layer is a placeholder, often a fixed-pitch one.
        style.is_code &= !is_invisible;

        let frame = Frame::new(direction);
        let mut origin = frame.convert_from_page(matrix.transform_point(0.0, state.rise));
        if font.is_vertical {
            // Vertical glyphs are centred on the pen.
            origin.y += (ASCENT - DESCENT) / 2.0 * font_size;
        }
        let (color, tag) = (self.state.fill.color, self.marked_content.tag);
        let run = Run {
            frame,
            font_size,
            font_id: font.id,
            color,
            style,
            tag,
            is_invisible,
            is_encoding_guessed: font.is_encoding_guessed,
        };
        Pen { origin, step: frame.convert_from_page(step), run }
    }

    /// A string that is partly visible is kept whole: the clipped end of a spreadsheet cell is still its text.
    fn is_visible(&self, glyphs: &[Glyph], run: &Run) -> bool {
        let (Some(first), Some(last)) = (glyphs.first(), glyphs.last()) else { return true };
        let bounds = run.frame.convert_to_page(Rect::new(
            first.start.min(last.start),
            first.baseline - ASCENT * run.font_size,
            first.end.max(last.end),
            first.baseline + DESCENT * run.font_size,
        ));
        !self.marked_content.is_hidden
            && (MIN_FONT_SIZE..=self.page_bounds.width().max(self.page_bounds.height()))
                .contains(&run.font_size)
            && (bounds.area() + last.start + last.baseline).is_finite()
            && bounds.intersects(&self.state.clip)
    }
}
