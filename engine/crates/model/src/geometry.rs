/// An axis-aligned rectangle in points. The origin is the top-left corner of the displayed page and y grows downward.
#[derive(Debug, Clone, Copy, Default, PartialEq)]
pub struct Rect {
    pub left: f32,
    pub top: f32,
    pub right: f32,
    pub bottom: f32,
}

impl Rect {
    pub const fn new(left: f32, top: f32, right: f32, bottom: f32) -> Self {
        Self { left, top, right, bottom }
    }

    /// Returns the bounding box of `rectangles`, or `None` when there is none.
    pub fn enclose(rectangles: impl IntoIterator<Item = Self>) -> Option<Self> {
        rectangles.into_iter().reduce(|bounds, other| bounds.union(&other))
    }

    pub fn width(&self) -> f32 {
        self.right - self.left
    }

    pub fn height(&self) -> f32 {
        self.bottom - self.top
    }

    pub fn area(&self) -> f32 {
        self.width() * self.height()
    }

    pub fn center_x(&self) -> f32 {
        (self.left + self.right) / 2.0
    }

    pub fn center_y(&self) -> f32 {
        (self.top + self.bottom) / 2.0
    }

    pub fn union(&self, other: &Self) -> Self {
        Self::new(
            self.left.min(other.left),
            self.top.min(other.top),
            self.right.max(other.right),
            self.bottom.max(other.bottom),
        )
    }

    /// The length that the x ranges share. It is negative, the gap, when they are disjoint.
    pub fn horizontal_overlap(&self, other: &Self) -> f32 {
        self.right.min(other.right) - self.left.max(other.left)
    }

    /// The length that the y ranges share. It is negative, the gap, when they are disjoint.
    pub fn vertical_overlap(&self, other: &Self) -> f32 {
        self.bottom.min(other.bottom) - self.top.max(other.top)
    }

    pub fn intersects(&self, other: &Self) -> bool {
        self.horizontal_overlap(other) >= 0.0 && self.vertical_overlap(other) >= 0.0
    }

    pub fn contains_center_of(&self, other: &Self) -> bool {
        (self.left..=self.right).contains(&other.center_x())
            && (self.top..=self.bottom).contains(&other.center_y())
    }

    /// Moves every edge outward by `margin`.
    pub fn expand(&self, margin: f32) -> Self {
        Self::new(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)
    }
}
