use plainleaf_model::{EngineError, Result};

use crate::lines::Position;
use crate::{Corner, Photo};

/// The projective map from the unit square to a convex quadrilateral.
struct Homography {
    x: [f32; 3],
    y: [f32; 3],
    divisor: [f32; 3],
}

impl Homography {
    fn new([(x0, y0), (x1, y1), (x2, y2), (x3, y3)]: [Position; 4]) -> Self {
        let (skew_x, skew_y) = (x0 - x1 + x2 - x3, y0 - y1 + y2 - y3);
        let determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
        let u_weight = (skew_x * (y3 - y2) - (x3 - x2) * skew_y) / determinant;
        let v_weight = ((x1 - x2) * skew_y - skew_x * (y1 - y2)) / determinant;
        Self {
            x: [x1 - x0 + u_weight * x1, x3 - x0 + v_weight * x3, x0],
            y: [y1 - y0 + u_weight * y1, y3 - y0 + v_weight * y3, y0],
            divisor: [u_weight, v_weight, 1.0],
        }
    }

    fn map(&self, u: f32, v: f32) -> Position {
        let evaluate = |row: &[f32; 3]| row[0] * u + row[1] * v + row[2];
        (evaluate(&self.x) / evaluate(&self.divisor), evaluate(&self.y) / evaluate(&self.divisor))
    }
}

fn is_convex_and_clockwise(corners: &[Position; 4]) -> bool {
    (0..4).all(|index| {
        let [first, second, third] = [0, 1, 2].map(|step| corners[(index + step) % 4]);
        (second.0 - first.0) * (third.1 - second.1) - (second.1 - first.1) * (third.0 - second.0) > 0.0
    })
}

/// Stretches the area within `corners` to a rectangle. They run clockwise, and the first becomes the top left,
/// so starting at another corner rotates the page.
pub fn rectify_photo(photo: &Photo, corners: [Corner; 4]) -> Result<Photo> {
    let positions = corners.map(|Corner { x, y }| {
        (x.clamp(0.0, 1.0) * photo.width as f32, y.clamp(0.0, 1.0) * photo.height as f32)
    });
    if !is_convex_and_clockwise(&positions) {
        return Err(EngineError::Corrupt);
    }
    let measure = |from: usize, to: usize| {
        (positions[to].0 - positions[from].0).hypot(positions[to].1 - positions[from].1).round().max(1.0)
    };
    // The longer of two opposite sides is nearer to the camera, and keeps all of its detail.
    let (width, height) = (measure(0, 1).max(measure(3, 2)), measure(0, 3).max(measure(1, 2)));
    let homography = Homography::new(positions);
    Ok(Photo::from_fn(width as usize, height as usize, |x, y| {
        let (source_x, source_y) = homography.map((x as f32 + 0.5) / width, (y as f32 + 0.5) / height);
        photo.sample(source_x, source_y)
    }))
}
