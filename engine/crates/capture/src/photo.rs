use std::fs;
use std::path::Path;

use jpeg_encoder::{ColorType, Encoder};
use plainleaf_model::{EngineError, Result};
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

/// The app scales photos down before the engine sees them, so a larger one is not the app's.
const MAX_SIDE_PIXELS: usize = 8192;
const JPEG_QUALITY: u8 = 90;

/// An RGB image with at least one pixel, row by row.
#[derive(Debug, Clone)]
pub struct Photo {
    pub width: usize,
    pub height: usize,
    pub pixels: Vec<u8>,
}

impl Photo {
    /// Builds an image from the colour at each `(x, y)`.
    pub fn from_fn(width: usize, height: usize, get_color: impl Fn(usize, usize) -> [u8; 3]) -> Self {
        let mut pixels = Vec::with_capacity(width * height * 3);
        for y in 0..height {
            for x in 0..width {
                pixels.extend(get_color(x, y));
            }
        }
        Self { width, height, pixels }
    }

    pub fn get_pixel(&self, x: usize, y: usize) -> [u8; 3] {
        let offset = (y * self.width + x) * 3;
        [self.pixels[offset], self.pixels[offset + 1], self.pixels[offset + 2]]
    }

    pub(crate) fn read_jpeg(path: &Path) -> Result<Self> {
        let bytes = fs::read(path).map_err(|_| EngineError::Corrupt)?;
        let options = DecoderOptions::default()
            .jpeg_set_out_colorspace(ColorSpace::RGB)
            .set_max_width(MAX_SIDE_PIXELS)
            .set_max_height(MAX_SIDE_PIXELS);
        let mut decoder = JpegDecoder::new_with_options(ZCursor::new(&bytes), options);
        let pixels = decoder.decode().map_err(|_| EngineError::Corrupt)?;
        let (width, height) = decoder.dimensions().ok_or(EngineError::Corrupt)?;
        Ok(Self { width, height, pixels })
    }

    pub(crate) fn write_jpeg(&self, path: &Path) -> Result<()> {
        let mut bytes = Vec::new();
        Encoder::new(&mut bytes, JPEG_QUALITY)
            .encode(&self.pixels, self.width as u16, self.height as u16, ColorType::Rgb)
            .map_err(|_| EngineError::WriteFailed)?;
        fs::write(path, bytes).map_err(|_| EngineError::WriteFailed)
    }
}
