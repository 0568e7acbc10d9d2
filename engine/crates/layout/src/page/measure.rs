//! Finds where justified text ends, so that an overlong URL or line of code does not widen its column.

use plainleaf_model::Rect;

use super::lines::Line;

/// Justified lines end at the same x, up to rounding, in points.
const EDGE_TOLERANCE: f32 = 0.5;
/// Ragged lines end together by chance, but rarely this many.
const MIN_JUSTIFIED_LINE_COUNT: usize = 5;
/// An overlong line runs into the margin, which is at most this fraction of its column.
const MAX_OVERRUN_FRACTION: f32 = 0.25;

/// The x coordinates, in ascending order, where many lines of a page end.
pub struct JustifiedEdges(Vec<f32>);

impl JustifiedEdges {
    pub fn find(lines: &[Line]) -> Self {
        let mut line_ends: Vec<f32> = lines.iter().map(|line| line.bounds.right).collect();
        line_ends.sort_unstable_by(f32::total_cmp);
        let groups = line_ends.chunk_by(|first, second| second - first <= EDGE_TOLERANCE);
        Self(
            groups
                .filter(|group| group.len() >= MIN_JUSTIFIED_LINE_COUNT)
                .map(|group| group[group.len() - 1])
                .collect(),
        )
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    /// Returns `bounds` without the part that runs over the nearest edge.
    pub fn trim_overrun(&self, bounds: Rect) -> Rect {
        let edges = &self.0[..self.0.partition_point(|&edge| edge <= bounds.right + EDGE_TOLERANCE)];
        match edges.last() {
            Some(&right) if bounds.right - right <= MAX_OVERRUN_FRACTION * bounds.width() => {
                Rect { right, ..bounds }
            }
            _ => bounds,
        }
    }
}
