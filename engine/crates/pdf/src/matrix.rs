use plainleaf_model::Rect;

#[derive(Debug, Clone, Copy, Default, PartialEq)]
pub struct Point {
    pub x: f32,
    pub y: f32,
}

impl Point {
    pub fn get_length(self) -> f32 {
        (self.x * self.x + self.y * self.y).sqrt()
    }

    pub fn to_rect(self) -> Rect {
        Rect::new(self.x, self.y, self.x, self.y)
    }
}

/// An affine transform in PDF's notation `[a b c d e f]`.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Matrix(pub [f32; 6]);

impl Matrix {
    pub const IDENTITY: Self = Self([1.0, 0.0, 0.0, 1.0, 0.0, 0.0]);

    /// Returns the transform that applies `self` and then `outer`.
    pub fn concatenate(&self, outer: &Self) -> Self {
        let [a, b, c, d, e, f] = self.0;
        let x_axis = outer.transform_vector(a, b);
        let y_axis = outer.transform_vector(c, d);
        let origin = outer.transform_point(e, f);
        Self([x_axis.x, x_axis.y, y_axis.x, y_axis.y, origin.x, origin.y])
    }

    /// Moves the origin by `x` and `y`, in the transform's own input space.
    pub fn translate(&mut self, x: f32, y: f32) {
        let origin = self.transform_point(x, y);
        self.0[4] = origin.x;
        self.0[5] = origin.y;
    }

    pub fn transform_vector(&self, x: f32, y: f32) -> Point {
        let [a, b, c, d, ..] = self.0;
        Point { x: a * x + c * y, y: b * x + d * y }
    }

    pub fn transform_point(&self, x: f32, y: f32) -> Point {
        let vector = self.transform_vector(x, y);
        Point { x: vector.x + self.0[4], y: vector.y + self.0[5] }
    }

    /// Returns the bounding box of the transformed rectangle with opposite corners `x0, y0` and `x1, y1`.
    pub fn transform_box(&self, [x0, y0, x1, y1]: [f32; 4]) -> Rect {
        [(x0, y1), (x1, y0), (x1, y1)]
            .into_iter()
            .fold(self.transform_point(x0, y0).to_rect(), |bounds, (x, y)| {
                bounds.union(&self.transform_point(x, y).to_rect())
            })
    }

    /// Returns the geometric mean of the horizontal and vertical scale factors.
    pub fn get_mean_scale(&self) -> f32 {
        let [a, b, c, d, ..] = self.0;
        (a * d - b * c).abs().sqrt()
    }
}

/// Returns the common part of two rectangles. Its width or height is negative when they are disjoint.
pub fn intersect_rects(first: &Rect, second: &Rect) -> Rect {
    Rect::new(
        first.left.max(second.left),
        first.top.max(second.top),
        first.right.min(second.right),
        first.bottom.min(second.bottom),
    )
}
