//! Finds the visible edges of shaded areas, which divide cells as rules do.

use plainleaf_model::{Rect, Shape, ShapeKind, WHITE};

use super::{Rulings, Segment};

/// Fills of one color that are closer than this show no seam.
const SEAM_TOLERANCE: f32 = 0.3;
/// Word processors repaint each line of a shaded cell right after the cell, or after its row.
const REPAINT_LOOKBACK_COUNT: usize = 16;

/// Returns the horizontal and the vertical edges at which the fill color changes.
pub fn find_visible_edges(shapes: &[Shape]) -> (Vec<Segment>, Vec<Segment>) {
    let mut fills = collect_fills(shapes);
    fills.sort_by_key(|(color, _)| *color);
    let (mut horizontal, mut vertical) = (Vec::new(), Vec::new());
    for group in fills.chunk_by(|first, second| first.0 == second.0) {
        let collect_edges = |get_edge: fn(&Rect) -> (f32, f32, f32)| {
            let edges = group.iter().map(|(_, bounds)| get_edge(bounds));
            Rulings::merge(
                edges.map(|(position, start, end)| Segment { position, start, end }).collect(),
                SEAM_TOLERANCE,
            )
        };
        let tops = collect_edges(|fill| (fill.top, fill.left, fill.right));
        let bottoms = collect_edges(|fill| (fill.bottom, fill.left, fill.right));
        let lefts = collect_edges(|fill| (fill.left, fill.top, fill.bottom));
        let rights = collect_edges(|fill| (fill.right, fill.top, fill.bottom));
        subtract_edges(&tops, &bottoms, &mut horizontal);
        subtract_edges(&bottoms, &tops, &mut horizontal);
        subtract_edges(&lefts, &rights, &mut vertical);
        subtract_edges(&rights, &lefts, &mut vertical);
    }
    (horizontal, vertical)
}

/// Returns the color and bounds of the fills that are neither white nor inside a fill of their own color.
fn collect_fills(shapes: &[Shape]) -> Vec<(u32, Rect)> {
    let mut fills: Vec<(u32, Rect)> = Vec::new();
    for shape in shapes {
        let ShapeKind::FilledRectangle { color } = shape.kind else { continue };
        let is_repaint = fills.iter().rev().take(REPAINT_LOOKBACK_COUNT).any(|(outer_color, outer)| {
            let outer = outer.expand(SEAM_TOLERANCE);
            *outer_color == color && outer.union(&shape.bounds) == outer
        });
        if color != WHITE && !is_repaint {
            fills.push((color, shape.bounds));
        }
    }
    fills
}

/// Appends to `output` the parts of `edges` that no segment of `opposite_edges` abuts.
fn subtract_edges(edges: &Rulings, opposite_edges: &Rulings, output: &mut Vec<Segment>) {
    for edge in &edges.segments {
        let mut start = edge.start;
        let positions = edge.position - SEAM_TOLERANCE..edge.position + SEAM_TOLERANCE;
        for opposite in opposite_edges.find(positions, edge.start..edge.end) {
            if opposite.start > start + SEAM_TOLERANCE {
                output.push(Segment { start, end: opposite.start, ..*edge });
            }
            start = start.max(opposite.end);
        }
        if edge.end > start + SEAM_TOLERANCE {
            output.push(Segment { start, ..*edge });
        }
    }
}
