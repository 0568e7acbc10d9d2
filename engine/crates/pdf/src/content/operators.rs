//! Operator dispatch, and the graphics state and path operators. An operator with invalid operands is skipped.

use hayro_syntax::object::{Dict, Name, ObjRef};
use plainleaf_model::Result;
use rustc_hash::FxHashMap;

use super::caches::Transparency;
use super::color::ColorSpace;
use super::state::Paint;
use super::{Scope, Walker};
use crate::limits::{MAX_STACK_DEPTH, check_limit};
use crate::matrix::{Matrix, intersect_rects};
use crate::syntax::{Operand, get_numbers};

impl<'a> Walker<'a, '_> {
    #[inline]
    pub(super) fn run_operator(
        &mut self,
        operator: &[u8],
        operands: &[Operand],
        scope: &Scope<'a, '_>,
    ) -> Result<()> {
        match operator {
            [b'T', suffix] => return self.run_text_operator(*suffix, operands, scope),
            b"'" | b"\"" => return self.show_on_next_line(operands),
            b"BT" => self.set_text_matrix(Matrix::IDENTITY),
            b"q" => {
                self.saved_states.push(self.state);
                return check_limit(self.saved_states.len(), MAX_STACK_DEPTH);
            }
            b"Q" if self.saved_states.len() > scope.base_state_depth => {
                self.state = self.saved_states.pop().unwrap_or(self.state);
            }
            b"cm" => {
                if let Some(coefficients) = get_numbers(operands) {
                    self.state.matrix = Matrix(coefficients).concatenate(&self.state.matrix);
                }
            }
            b"w" => {
                self.state.line_width = get_numbers(operands).map_or(self.state.line_width, |[width]| width)
            }
            b"gs" => self.apply_parameters(operands, scope),
            b"m" | b"l" | b"c" | b"v" | b"y" => self.extend_path(operator[0], operands),
            b"h" => self.path.close(),
            b"re" => self.add_rectangle(operands),
            b"W" | b"W*" => self.is_clip_pending = true,
            b"n" | b"f" | b"F" | b"f*" | b"S" | b"s" | b"B" | b"B*" | b"b" | b"b*" => {
                self.paint_path(operator[0])
            }
            b"g" | b"rg" | b"k" => set_color(&mut self.state.fill, Some(ColorSpace::Process), operands),
            b"G" | b"RG" | b"K" => set_color(&mut self.state.stroke, Some(ColorSpace::Process), operands),
            b"sc" | b"scn" => set_color(&mut self.state.fill, None, operands),
            b"SC" | b"SCN" => set_color(&mut self.state.stroke, None, operands),
            b"cs" => self.state.fill.color_space = self.resolve_color_space(operands, scope),
            b"CS" => self.state.stroke.color_space = self.resolve_color_space(operands, scope),
            b"Do" => return self.draw_xobject(operands, scope),
            b"BMC" | b"BDC" => return self.begin_marked_content(operands, scope),
            b"EMC" => self.end_marked_content(scope),
            _ => {}
        }
        Ok(())
    }

    fn extend_path(&mut self, operator: u8, operands: &[Operand]) {
        let Some([x, y]) = get_numbers(operands) else { return };
        let point = self.state.matrix.transform_point(x, y);
        match operator {
            b'm' => self.path.move_to(point),
            b'l' => self.path.line_to(point),
            _ => self.path.curve_to(point),
        }
    }

    fn add_rectangle(&mut self, operands: &[Operand]) {
        let Some([x, y, width, height]) = get_numbers(operands) else { return };
        let corners = [(x, y), (x + width, y), (x + width, y + height), (x, y + height)];
        self.path.add_quadrilateral(corners.map(|(x, y)| self.state.matrix.transform_point(x, y)));
    }

    /// `operator` is the first letter of a path-painting operator.
    fn paint_path(&mut self, operator: u8) {
        if matches!(operator, b's' | b'b') {
            self.path.close();
        }
        if !self.marked_content.is_hidden {
            if matches!(operator, b'f' | b'F' | b'B' | b'b') && !self.state.fill.is_transparent {
                self.graphics.fill_path(&self.path, &self.state);
            }
            if matches!(operator, b'S' | b's' | b'B' | b'b') && !self.state.stroke.is_transparent {
                self.graphics.stroke_path(&self.path, &self.state);
            }
        }
        if std::mem::take(&mut self.is_clip_pending)
            && let Some(bounds) = self.path.get_bounds()
        {
            self.state.clip = intersect_rects(&self.state.clip, &bounds);
        }
        self.path.clear();
    }

    fn resolve_color_space(&mut self, operands: &[Operand], scope: &Scope<'a, '_>) -> ColorSpace {
        let Some(name) = operands.last().and_then(|operand| operand.to_name()) else {
            return ColorSpace::Process;
        };
        let color_spaces = &scope.resources.color_spaces;
        read_cached(&mut self.caches.color_spaces, color_spaces, &name, || {
            ColorSpace::resolve(&name, color_spaces)
        })
    }

    fn apply_parameters(&mut self, operands: &[Operand], scope: &Scope<'a, '_>) {
        let Some(name) = operands.last().and_then(|operand| operand.to_name()) else { return };
        let transparency =
            read_cached(&mut self.caches.transparencies, &scope.resources.ext_g_states, &name, || {
                let parameters = scope.resources.get_ext_g_state(&name).unwrap_or_default();
                let is_zero = |key: &str| parameters.get::<f32>(key).map(|opacity| opacity <= 0.0);
                Transparency { is_fill_transparent: is_zero("ca"), is_stroke_transparent: is_zero("CA") }
            });
        let (fill, stroke) = (&mut self.state.fill, &mut self.state.stroke);
        fill.is_transparent = transparency.is_fill_transparent.unwrap_or(fill.is_transparent);
        stroke.is_transparent = transparency.is_stroke_transparent.unwrap_or(stroke.is_transparent);
    }
}

fn set_color(paint: &mut Paint, color_space: Option<ColorSpace>, operands: &[Operand]) {
    paint.color_space = color_space.unwrap_or(paint.color_space);
    paint.color = paint.color_space.convert_color(operands);
}

/// Calls `read` once for each indirect resource, and every time for one that is written in `resources` itself.
fn read_cached<T: Copy>(
    cache: &mut FxHashMap<ObjRef, T>,
    resources: &Dict,
    name: &Name,
    read: impl FnOnce() -> T,
) -> T {
    match resources.get_ref(name) {
        Some(reference) => *cache.entry(reference).or_insert_with(read),
        None => read(),
    }
}
