//! Finds the sets of connected rulings that enclose columns.

use plainleaf_model::Rect;

use super::diagrams::is_diagram;
use crate::page::{Line, PageIndex, RULING_TOLERANCE, Segment};

/// A vertical ruling this close to the outer edge is part of the border, since no text fits between them.
const MIN_COLUMN_WIDTH: f32 = 8.0;
/// Double borders and cell spacing leave gaps wider than a line width at the joints.
pub const JOINT_TOLERANCE: f32 = RULING_TOLERANCE * 1.5;

/// More joints than this are hatching or graph paper, whose cost grows with the square of the rule count.
const MAX_JOINT_COUNT: usize = 1_000_000;
/// Bounds the work on drawings. Only the largest frames are kept.
const MAX_FRAME_COUNT: usize = 128;
/// A box around text has a top, a bottom, and rules that set off a title and a footer.
const MAX_BOX_EDGE_COUNT: usize = 4;

/// Connected rulings that divide a box into columns or into several rows.
#[derive(Debug, Clone, Default)]
pub struct Frame {
    pub bounds: Rect,
    /// The vertical rulings inside the border, from left to right.
    pub dividers: Vec<Segment>,
    /// The ascending y of the horizontal rulings.
    pub row_edges: Vec<f32>,
    /// Whether the rulings are the boxes and connectors of a diagram.
    pub is_diagram: bool,
}

impl Frame {
    /// Returns the number of horizontal rulings above `line`.
    pub fn find_band_index(&self, line: &Line) -> usize {
        self.row_edges.partition_point(|&edge| edge < line.middle())
    }
}

/// Returns the frames of `page` from the smallest to the largest, so that a table precedes a box around it.
pub fn find_frames(page: &PageIndex) -> Vec<Frame> {
    let (horizontal, vertical) = (&page.horizontal_rulings.segments, &page.vertical_rulings.segments);
    if horizontal.is_empty() || vertical.is_empty() {
        return Vec::new();
    }
    let Some(roots) = connect_rulings(page) else { return Vec::new() };
    let mut indexes: Vec<usize> = (0..roots.len()).collect();
    indexes.sort_by_key(|&index| roots[index]);
    let mut frames: Vec<Frame> = indexes
        .chunk_by(|&first, &second| roots[first] == roots[second])
        .filter_map(|members| {
            let (rows, columns) =
                members.split_at(members.partition_point(|&index| index < horizontal.len()));
            if rows.is_empty() || columns.is_empty() {
                return None;
            }
            build_frame(
                rows.iter().map(|&index| horizontal[index]).collect(),
                columns.iter().map(|&index| vertical[index - horizontal.len()]).collect(),
            )
        })
        .collect();
    frames.sort_by(|first, second| first.bounds.area().total_cmp(&second.bounds.area()));
    frames.split_off(frames.len().saturating_sub(MAX_FRAME_COUNT))
}

/// Returns the component of each horizontal segment, followed by that of each vertical segment.
/// Returns `None` when the rulings have more than `MAX_JOINT_COUNT` joints.
fn connect_rulings(page: &PageIndex) -> Option<Vec<usize>> {
    let mut remaining_joint_count = MAX_JOINT_COUNT;
    let horizontal_count = page.horizontal_rulings.segments.len();
    let mut parents: Vec<usize> = (0..horizontal_count + page.vertical_rulings.segments.len()).collect();
    for (index, segment) in page.vertical_rulings.segments.iter().enumerate() {
        let positions = segment.start - JOINT_TOLERANCE..segment.end + JOINT_TOLERANCE;
        let extent = segment.position - JOINT_TOLERANCE..segment.position + JOINT_TOLERANCE;
        for horizontal_index in page.horizontal_rulings.find_indexes(positions, extent) {
            remaining_joint_count = remaining_joint_count.checked_sub(1)?;
            let root = find_root(&mut parents, horizontal_index);
            parents[root] = horizontal_count + index;
        }
    }
    Some((0..parents.len()).map(|index| find_root(&mut parents, index)).collect())
}

fn find_root(parents: &mut [usize], mut index: usize) -> usize {
    while parents[index] != index {
        parents[index] = parents[parents[index]];
        index = parents[index];
    }
    index
}

fn build_frame(horizontal: Vec<Segment>, mut vertical: Vec<Segment>) -> Option<Frame> {
    let rows = horizontal.iter().map(|row| Rect::new(row.start, row.position, row.end, row.position));
    let columns =
        vertical.iter().map(|column| Rect::new(column.position, column.start, column.position, column.end));
    let bounds = Rect::enclose(rows.chain(columns))?;
    let is_diagram = is_diagram(&horizontal, &vertical, bounds.height());
    vertical.retain(|column| {
        (bounds.left + MIN_COLUMN_WIDTH..bounds.right - MIN_COLUMN_WIDTH).contains(&column.position)
    });
    let mut row_edges: Vec<f32> = horizontal.iter().map(|row| row.position).collect();
    row_edges.dedup();
    (!vertical.is_empty() || row_edges.len() > MAX_BOX_EDGE_COUNT).then_some(Frame {
        bounds,
        dividers: vertical,
        row_edges,
        is_diagram,
    })
}
