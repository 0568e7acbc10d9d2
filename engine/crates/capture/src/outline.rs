//! Chooses the four lines that outline the page.

use crate::edges::EdgeMap;
use crate::lines::{Line, Position, dot};

/// Perspective keeps a page's corners within 40 degrees of a right angle.
const MIN_CORNER_SINE: f32 = 0.75;
/// Paper curls, so an edge this many pixels from a line still supports it.
const EDGE_TOLERANCE: i8 = 2;
/// Where a stripe of the desk meets the page, the two gradients add up, and turn by up to 30 degrees.
const MIN_EDGE_COSINE: f32 = 0.86;
/// A thumb or a highlight may hide part of a side, but most of each must be visible.
const MIN_SIDE_SUPPORT: f32 = 0.55;
const MIN_OUTLINE_SUPPORT: f32 = 0.75;
/// A missing edge costs more than a present one earns, so an outline does not grow past the page.
const GAP_PENALTY: f32 = 1.5;
/// Anything smaller is a label or a panel on the page, not the page.
const MIN_AREA_FRACTION: f32 = 0.12;
/// A corner may be just out of view.
const MAX_OVERSHOOT_FRACTION: f32 = 0.03;
/// The distances past a corner between which a side's edge is looked for, in pixels. Nearer to a shadow's border,
/// the shaded paper is not the whitest thing around and has no edge.
const OVERRUN_DISTANCES: [f32; 2] = [10.0, 30.0];
const MIN_OVERRUN_SUPPORT: f32 = 0.7;

/// A line with a running count of the pixels along it that have a matching edge.
struct Side {
    line: Line,
    start: f32,
    supported_counts: Vec<u32>,
}

impl Side {
    fn new(line: Line, edges: &EdgeMap) -> Self {
        let reach = edges.get_diagonal().ceil();
        let direction = line.get_direction();
        let is_supported = |along: f32| {
            (-EDGE_TOLERANCE..=EDGE_TOLERANCE).any(|shift| {
                let across = line.offset + f32::from(shift);
                edges
                    .get_edge(
                        line.normal.0 * across + direction.0 * along,
                        line.normal.1 * across + direction.1 * along,
                    )
                    .is_some_and(|edge| dot(edge.normal, line.normal) >= MIN_EDGE_COSINE)
            })
        };
        let supported_counts = (0..=2 * reach as usize)
            .scan(0, |count, step| {
                *count += u32::from(is_supported(step as f32 - reach));
                Some(*count)
            })
            .collect();
        Self { line, start: -reach, supported_counts }
    }

    /// Returns the length from `from` clockwise to `to`, and how much of it has an edge.
    fn measure(&self, from: Position, to: Position) -> (f32, f32) {
        let direction = self.line.get_direction();
        let count_until = |position: Position| {
            let index = (dot(position, direction) - self.start) as usize;
            self.supported_counts[index.min(self.supported_counts.len() - 1)] as f32
        };
        (dot(to, direction) - dot(from, direction), count_until(to) - count_until(from))
    }

    /// Whether the edge goes on past `corner`: clockwise for a `sign` of 1, and anticlockwise for -1.
    fn overruns(&self, corner: Position, sign: f32) -> bool {
        let (x, y) = self.line.get_direction();
        let [from, to] = OVERRUN_DISTANCES
            .map(|distance| (corner.0 + x * sign * distance, corner.1 + y * sign * distance));
        let (length, supported) = self.measure(from, to);
        supported / length >= MIN_OVERRUN_SUPPORT
    }

    /// Whether `next` turns clockwise from this side by about a right angle.
    fn is_followed_by(&self, next: &Self) -> bool {
        dot(next.line.get_direction(), self.line.normal) >= MIN_CORNER_SINE
    }
}

fn compute_area(corners: &[Position; 4]) -> f32 {
    let [first, second, third, fourth] = corners;
    ((third.0 - first.0) * (fourth.1 - second.1) - (third.1 - first.1) * (fourth.0 - second.0)) / 2.0
}

/// Returns the score and the clockwise corners of the outline that `sides` form, if it could be a page.
fn score_outline(sides: [&Side; 4], edges: &EdgeMap) -> Option<(f32, [Position; 4])> {
    let corners: [Position; 4] =
        std::array::from_fn(|index| sides[(index + 3) % 4].line.intersect(&sides[index].line));
    let (width, height) = (edges.width as f32, edges.height as f32);
    let margin = edges.get_diagonal() * MAX_OVERSHOOT_FRACTION;
    let is_in_view =
        |(x, y): &Position| (-margin..width + margin).contains(x) && (-margin..height + margin).contains(y);
    if !corners.iter().all(is_in_view) || compute_area(&corners) < MIN_AREA_FRACTION * width * height {
        return None;
    }

    let (mut perimeter, mut supported_length) = (0.0, 0.0);
    for (index, side) in sides.iter().enumerate() {
        let (from, to) = (corners[index], corners[(index + 1) % 4]);
        let (length, supported) = side.measure(from, to);
        // When both neighbours go on past a side, it is the edge of a picture or a shadow that crosses the page.
        let crosses_page =
            sides[(index + 3) % 4].overruns(from, 1.0) && sides[(index + 1) % 4].overruns(to, -1.0);
        if length <= 0.0 || supported < MIN_SIDE_SUPPORT * length || crosses_page {
            return None;
        }
        perimeter += length;
        supported_length += supported;
    }
    let score = supported_length - GAP_PENALTY * (perimeter - supported_length);
    (supported_length >= MIN_OUTLINE_SUPPORT * perimeter).then_some((score, corners))
}

/// Returns the corners of the best outline, clockwise from the top left.
pub fn find_outline(edges: &EdgeMap, lines: &[Line]) -> Option<[Position; 4]> {
    let sides: Vec<Side> = lines.iter().map(|line| Side::new(*line, edges)).collect();
    let mut outlines = Vec::new();
    for first in &sides {
        for second in sides.iter().filter(|side| first.is_followed_by(side)) {
            for third in sides.iter().filter(|side| second.is_followed_by(side)) {
                for fourth in
                    sides.iter().filter(|side| third.is_followed_by(side) && side.is_followed_by(first))
                {
                    outlines.extend(score_outline([first, second, third, fourth], edges));
                }
            }
        }
    }

    let (_, mut corners) = outlines.into_iter().max_by(|left, right| left.0.total_cmp(&right.0))?;
    let get_side_y = |index: &usize| corners[*index].1 + corners[(index + 1) % 4].1;
    let top_side_index = (0..4).min_by(|left, right| get_side_y(left).total_cmp(&get_side_y(right)))?;
    corners.rotate_left(top_side_index);
    Some(corners)
}
