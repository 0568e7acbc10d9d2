//! The current path, reduced to what tells rules and rectangles from drawings.

use plainleaf_model::Rect;

use crate::matrix::Point;

/// A segment whose ends differ by less than this across its direction, in points, is horizontal or vertical.
const MAX_AXIS_DEVIATION: f32 = 0.6;
/// Only a map has more segments or subpaths in one path. Further ones extend the last subpath's bounds.
const MAX_SEGMENT_COUNT: usize = 200_000;

#[derive(Debug, Clone, Copy)]
pub struct Subpath {
    pub bounds: Rect,
    /// The end of this subpath's entries in [`Path::axis_segments`].
    pub segment_end: usize,
    pub has_curves: bool,
    pub has_diagonals: bool,
}

/// Coordinates are on the displayed page.
#[derive(Debug, Default)]
pub struct Path {
    pub subpaths: Vec<Subpath>,
    /// The bounding boxes of the horizontal and vertical segments.
    pub axis_segments: Vec<Rect>,
    start: Point,
    current: Point,
    is_subpath_open: bool,
}

impl Path {
    pub fn clear(&mut self) {
        self.subpaths.clear();
        self.axis_segments.clear();
        self.is_subpath_open = false;
    }

    pub fn get_bounds(&self) -> Option<Rect> {
        Rect::enclose(self.subpaths.iter().map(|subpath| subpath.bounds))
    }

    pub fn move_to(&mut self, point: Point) {
        self.start = point;
        self.current = point;
        self.is_subpath_open = false;
    }

    pub fn line_to(&mut self, point: Point) {
        let segment = self.current.to_rect().union(&point.to_rect());
        let is_diagonal = segment.width().min(segment.height()) > MAX_AXIS_DEVIATION;
        if !is_diagonal && self.axis_segments.len() < MAX_SEGMENT_COUNT {
            self.axis_segments.push(segment);
        }
        self.extend_subpath(point).has_diagonals |= is_diagonal;
    }

    /// Control points are left out: the end points of real curves lie on or near their extremes.
    pub fn curve_to(&mut self, end: Point) {
        self.extend_subpath(end).has_curves = true;
    }

    pub fn close(&mut self) {
        if self.is_subpath_open && self.current != self.start {
            self.line_to(self.start);
        }
        self.is_subpath_open = false;
    }

    pub fn add_quadrilateral(&mut self, [first, later_corners @ ..]: [Point; 4]) {
        self.move_to(first);
        for corner in later_corners {
            self.line_to(corner);
        }
        self.close();
    }

    fn extend_subpath(&mut self, point: Point) -> &mut Subpath {
        if !self.is_subpath_open && self.subpaths.len() < MAX_SEGMENT_COUNT {
            self.is_subpath_open = true;
            let bounds = self.current.to_rect();
            self.subpaths.push(Subpath { bounds, segment_end: 0, has_curves: false, has_diagonals: false });
        }
        self.current = point;
        let last_index = self.subpaths.len() - 1;
        let subpath = &mut self.subpaths[last_index];
        subpath.bounds = subpath.bounds.union(&point.to_rect());
        subpath.segment_end = self.axis_segments.len();
        subpath
    }
}
