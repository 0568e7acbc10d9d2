//! Classifies painted paths and images as rules and shapes.

use plainleaf_model::{Rect, Rule, Shape, ShapeKind};

use super::path::{Path, Subpath};
use super::state::GraphicsState;
use crate::matrix::intersect_rects;

/// Table borders are up to 3 points thick. Anything thicker is a bar or a panel.
const MAX_RULE_THICKNESS: f32 = 3.2;
/// A filled box shorter than this many times its thickness is a square bullet or a joint, not a line.
const MIN_RULE_ASPECT_RATIO: f32 = 2.0;
/// A stroke of width 0 is drawn one device pixel wide.
const MIN_STROKE_WIDTH: f32 = 0.1;
/// A rounded rectangle is straight along most of its outline. Circles and letter shapes are not.
const MIN_STRAIGHT_OUTLINE_SHARE: f32 = 0.7;
/// A rounded rectangle has four straight sides, which some producers draw in two halves.
const MAX_RECTANGLE_SEGMENT_COUNT: usize = 8;
/// Only maps and scatter plots have more rules or shapes, and further ones add nothing to their analysis.
const MAX_GRAPHIC_COUNT: usize = 30_000;

#[derive(Debug, Default)]
pub struct Graphics {
    pub rules: Vec<Rule>,
    pub shapes: Vec<Shape>,
}

impl Graphics {
    pub fn fill_path(&mut self, path: &Path, state: &GraphicsState) {
        let mut drawing_bounds = None;
        for (subpath, segments) in iterate_subpaths(path) {
            if is_thin(&subpath.bounds) {
                self.push_rule(subpath.bounds, state);
            } else if is_rectangle(subpath, segments) {
                self.push_shape(
                    subpath.bounds,
                    ShapeKind::FilledRectangle { color: state.fill.color },
                    state,
                );
            } else {
                drawing_bounds = Some(subpath.bounds.union(&drawing_bounds.unwrap_or(subpath.bounds)));
            }
        }
        if let Some(bounds) = drawing_bounds {
            self.push_shape(bounds, ShapeKind::Path, state);
        }
    }

    pub fn stroke_path(&mut self, path: &Path, state: &GraphicsState) {
        let width = (state.line_width * state.matrix.get_mean_scale()).max(MIN_STROKE_WIDTH);
        let mut drawing_bounds = None;
        for (subpath, segments) in iterate_subpaths(path) {
            if subpath.has_diagonals || (subpath.has_curves && !is_rectangle(subpath, segments)) {
                drawing_bounds = Some(subpath.bounds.union(&drawing_bounds.unwrap_or(subpath.bounds)));
                continue;
            }
            for segment in segments.iter().filter(|segment| segment.width() + segment.height() > 0.0) {
                let bounds = widen_segment(segment, width);
                if width <= MAX_RULE_THICKNESS {
                    self.push_rule(bounds, state);
                } else {
                    self.push_shape(bounds, ShapeKind::FilledRectangle { color: state.stroke.color }, state);
                }
            }
        }
        if let Some(bounds) = drawing_bounds {
            self.push_shape(bounds, ShapeKind::Path, state);
        }
    }

    /// An image fills the unit square of user space. TeX and some printer drivers draw rules as thin images.
    pub fn draw_image(&mut self, state: &GraphicsState, is_mask: bool) {
        let bounds = state.matrix.transform_box([0.0, 0.0, 1.0, 1.0]);
        if is_mask && is_thin(&bounds) {
            self.push_rule(bounds, state);
        } else {
            self.push_shape(bounds, ShapeKind::Image, state);
        }
    }

    fn push_rule(&mut self, bounds: Rect, state: &GraphicsState) {
        if self.rules.len() < MAX_GRAPHIC_COUNT {
            self.rules.extend(clip_bounds(bounds, state).map(|bounds| Rule { bounds }));
        }
    }

    fn push_shape(&mut self, bounds: Rect, kind: ShapeKind, state: &GraphicsState) {
        if self.shapes.len() < MAX_GRAPHIC_COUNT {
            self.shapes.extend(clip_bounds(bounds, state).map(|bounds| Shape { bounds, kind }));
        }
    }
}

fn iterate_subpaths(path: &Path) -> impl Iterator<Item = (&Subpath, &[Rect])> {
    path.subpaths.iter().scan(0, |segment_start, subpath| {
        let segments = &path.axis_segments[*segment_start..subpath.segment_end];
        *segment_start = subpath.segment_end;
        Some((subpath, segments))
    })
}

fn is_thin(bounds: &Rect) -> bool {
    let (thickness, length) = (bounds.width().min(bounds.height()), bounds.width().max(bounds.height()));
    thickness <= MAX_RULE_THICKNESS && length > MIN_RULE_ASPECT_RATIO * thickness
}

/// Accepts rounded corners, and a fourth side that only the fill closes.
fn is_rectangle(subpath: &Subpath, segments: &[Rect]) -> bool {
    if subpath.has_diagonals || !(3..=MAX_RECTANGLE_SEGMENT_COUNT).contains(&segments.len()) {
        return false;
    }
    let straight_length: f32 = segments.iter().map(|segment| segment.width() + segment.height()).sum();
    let perimeter = 2.0 * (subpath.bounds.width() + subpath.bounds.height());
    !subpath.has_curves || straight_length >= MIN_STRAIGHT_OUTLINE_SHARE * perimeter
}

fn widen_segment(segment: &Rect, width: f32) -> Rect {
    let margin = width / 2.0;
    if segment.width() >= segment.height() {
        Rect::new(segment.left, segment.top - margin, segment.right, segment.bottom + margin)
    } else {
        Rect::new(segment.left - margin, segment.top, segment.right + margin, segment.bottom)
    }
}

fn clip_bounds(bounds: Rect, state: &GraphicsState) -> Option<Rect> {
    let clipped = intersect_rects(&bounds, &state.clip);
    (bounds.area().is_finite() && clipped.width() >= 0.0 && clipped.height() >= 0.0).then_some(clipped)
}
