use std::ops::Range;

use plainleaf_model::{EngineError, Rect, Result};
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

/// Page images are scaled down before OCR, so a larger one is a caller's fault.
const MAX_SIDE_PIXELS: usize = 8192;

/// One byte a pixel, row by row, with 0 for black.
#[derive(Debug, Clone)]
pub struct GrayImage {
    pub width: usize,
    pub height: usize,
    pub levels: Vec<u8>,
}

/// Converts `rect` between pixels and another unit.
pub(crate) fn scale_rect(rect: &Rect, scale: f32) -> Rect {
    Rect::new(rect.left * scale, rect.top * scale, rect.right * scale, rect.bottom * scale)
}

impl GrayImage {
    pub fn decode_jpeg(bytes: &[u8]) -> Result<Self> {
        let options = DecoderOptions::default()
            .jpeg_set_out_colorspace(ColorSpace::Luma)
            .set_max_width(MAX_SIDE_PIXELS)
            .set_max_height(MAX_SIDE_PIXELS);
        let mut decoder = JpegDecoder::new_with_options(ZCursor::new(bytes), options);
        let levels = decoder.decode().map_err(|_| EngineError::Corrupt)?;
        let (width, height) = decoder.dimensions().ok_or(EngineError::Corrupt)?;
        if levels.len() != width * height {
            return Err(EngineError::Corrupt);
        }
        Ok(Self { width, height, levels })
    }

    pub(crate) fn get_row(&self, y: usize) -> &[u8] {
        &self.levels[y * self.width..(y + 1) * self.width]
    }

    /// Returns the columns and rows of the image that `bounds` touches.
    pub(crate) fn clip(&self, bounds: &Rect) -> (Range<usize>, Range<usize>) {
        let clip_range = |start: f32, end: f32, length: usize| {
            let end = (end.ceil() as usize).min(length);
            (start as usize).min(end)..end
        };
        (
            clip_range(bounds.left, bounds.right, self.width),
            clip_range(bounds.top, bounds.bottom, self.height),
        )
    }

    pub(crate) fn fill(&mut self, bounds: &Rect, level: u8) {
        let (columns, rows) = self.clip(bounds);
        for y in rows {
            self.levels[y * self.width..][columns.clone()].fill(level);
        }
    }

    pub(crate) fn transpose(&self) -> Self {
        // A strip of rows stays in the cache while its columns are read.
        const STRIP_HEIGHT: usize = 32;
        let mut levels = vec![0; self.levels.len()];
        for (strip_index, strip) in self.levels.chunks(STRIP_HEIGHT * self.width).enumerate() {
            for (x, column) in levels.chunks_exact_mut(self.height).enumerate() {
                for (level, row) in
                    column[strip_index * STRIP_HEIGHT..].iter_mut().zip(strip.chunks(self.width))
                {
                    *level = row[x];
                }
            }
        }
        Self { width: self.height, height: self.width, levels }
    }

    /// Interpolates between the four pixel centres around a point. Outside the image, the edge continues.
    pub(crate) fn sample(&self, x: f32, y: f32) -> u8 {
        let x = (x - 0.5).clamp(0.0, (self.width - 1) as f32);
        let y = (y - 0.5).clamp(0.0, (self.height - 1) as f32);
        let (left, top) = (x as usize, y as usize);
        let right = (left + 1).min(self.width - 1);
        let interpolate = |start: f32, end: f32, fraction: f32| start + (end - start) * fraction;
        let [upper, lower] = [top, (top + 1).min(self.height - 1)].map(|row_index| {
            let row = self.get_row(row_index);
            interpolate(row[left].into(), row[right].into(), x - left as f32)
        });
        (interpolate(upper, lower, y - top as f32) + 0.5) as u8
    }
}
