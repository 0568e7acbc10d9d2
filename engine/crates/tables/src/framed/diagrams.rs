//! Recognizes flowcharts, whose boxes and connectors are connected rulings too.

use super::frames::JOINT_TOLERANCE;
use crate::page::Segment;
use crate::statistics::compute_share;

/// Three boxes have this many horizontal rulings.
const MIN_HORIZONTAL_COUNT: usize = 6;
/// Boxes and connectors end in corners. The rulings of a table end on its border, except for the first and last.
const MIN_CORNER_SHARE: f32 = 0.6;
/// Cells with a border each end in corners too, but their sides line up along this share of the height.
const MIN_ALIGNED_SIDE_SHARE: f32 = 0.7;

/// Whether the connected rulings, which have `height`, are boxes at different levels.
/// `vertical` must be sorted by position.
pub fn is_diagram(horizontal: &[Segment], vertical: &[Segment], height: f32) -> bool {
    let has_aligned_sides = || {
        vertical.chunk_by(|first, second| first.position == second.position).any(|track| {
            track.iter().map(|side| side.end - side.start).sum::<f32>() >= height * MIN_ALIGNED_SIDE_SHARE
        })
    };
    let is_corner = |(x, y): (f32, f32)| {
        vertical[vertical.partition_point(|side| side.position < x - JOINT_TOLERANCE)..]
            .iter()
            .take_while(|side| side.position <= x + JOINT_TOLERANCE)
            .any(|side| (side.start - y).abs().min((side.end - y).abs()) <= JOINT_TOLERANCE)
    };
    let ends = horizontal.iter().flat_map(|row| [(row.start, row.position), (row.end, row.position)]);
    horizontal.len() >= MIN_HORIZONTAL_COUNT
        && !has_aligned_sides()
        && compute_share(ends, is_corner) >= MIN_CORNER_SHARE
}
