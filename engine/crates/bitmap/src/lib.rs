//! An 8-bit image in memory, and its JPEG files. Page rendering, OCR analysis and capture share it.

mod geometry;
mod jpeg;

use std::ops::Range;

use plainleaf_model::Rect;

pub use jpeg::MAX_SIDE_PIXELS;

/// An image with at least one pixel. Its channels are gray (1), RGB (3) or RGBA that is opaque (4).
#[derive(Debug, Clone, PartialEq)]
pub struct Bitmap<const CHANNEL_COUNT: usize> {
    pub width: usize,
    pub height: usize,
    /// One byte for each channel of each pixel, row by row, with 0 for black.
    pub levels: Vec<u8>,
}

impl<const CHANNEL_COUNT: usize> Bitmap<CHANNEL_COUNT> {
    /// Builds an image from the pixel at each `(x, y)`.
    pub fn from_fn(
        width: usize,
        height: usize,
        get_pixel: impl Fn(usize, usize) -> [u8; CHANNEL_COUNT],
    ) -> Self {
        let mut pixels = Vec::with_capacity(width * height);
        for y in 0..height {
            pixels.extend((0..width).map(|x| get_pixel(x, y)));
        }
        Self { width, height, levels: pixels.into_flattened() }
    }

    fn get_pixels(&self) -> &[[u8; CHANNEL_COUNT]] {
        self.levels.as_chunks().0
    }

    pub fn get_pixel(&self, x: usize, y: usize) -> [u8; CHANNEL_COUNT] {
        self.get_pixels()[y * self.width + x]
    }

    pub fn get_row(&self, y: usize) -> &[u8] {
        let row_length = self.width * CHANNEL_COUNT;
        &self.levels[y * row_length..][..row_length]
    }

    /// Returns the columns and rows of the image that `bounds` touches.
    pub fn clip(&self, bounds: &Rect) -> (Range<usize>, Range<usize>) {
        let clip_range = |start: f32, end: f32, length: usize| {
            let end = (end.ceil() as usize).min(length);
            (start as usize).min(end)..end
        };
        (
            clip_range(bounds.left, bounds.right, self.width),
            clip_range(bounds.top, bounds.bottom, self.height),
        )
    }

    pub fn fill(&mut self, bounds: &Rect, pixel: [u8; CHANNEL_COUNT]) {
        let (columns, rows) = self.clip(bounds);
        let pixels = self.levels.as_chunks_mut().0;
        for y in rows {
            pixels[y * self.width..][columns.clone()].fill(pixel);
        }
    }

    /// Interpolates between the four pixel centres around a point. Outside the image, the edge continues.
    pub fn sample(&self, x: f32, y: f32) -> [u8; CHANNEL_COUNT] {
        let x = (x - 0.5).clamp(0.0, (self.width - 1) as f32);
        let y = (y - 0.5).clamp(0.0, (self.height - 1) as f32);
        let (left, top) = (x as usize, y as usize);
        let (right, bottom) = ((left + 1).min(self.width - 1), (top + 1).min(self.height - 1));
        let upper_pixels = (self.get_pixel(left, top), self.get_pixel(right, top));
        let lower_pixels = (self.get_pixel(left, bottom), self.get_pixel(right, bottom));
        let interpolate = |start: f32, end: f32, fraction: f32| start + (end - start) * fraction;
        std::array::from_fn(|channel| {
            let [upper, lower] = [upper_pixels, lower_pixels]
                .map(|(start, end)| interpolate(start[channel].into(), end[channel].into(), x - left as f32));
            (interpolate(upper, lower, y - top as f32) + 0.5) as u8
        })
    }
}
