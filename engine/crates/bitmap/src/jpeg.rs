use std::fs;
use std::path::Path;

use jpeg_encoder::{ColorType, Encoder};
use plainleaf_model::{EngineError, Result};
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

use crate::Bitmap;

/// The largest texture that the phones' recognizers and image views accept. The app scales a photo down to fit.
pub const MAX_SIDE_PIXELS: usize = 8192;

impl<const CHANNEL_COUNT: usize> Bitmap<CHANNEL_COUNT> {
    const JPEG_COLORS: (ColorSpace, ColorType) = match CHANNEL_COUNT {
        1 => (ColorSpace::Luma, ColorType::Luma),
        3 => (ColorSpace::RGB, ColorType::Rgb),
        4 => (ColorSpace::RGBA, ColorType::Rgba),
        _ => panic!("CHANNEL_COUNT must be 1, 3 or 4"),
    };

    /// Fails with [`EngineError::Corrupt`] when the file does not decode or a side exceeds [`MAX_SIDE_PIXELS`].
    pub fn read_jpeg(path: &Path) -> Result<Self> {
        let bytes = fs::read(path).map_err(|_| EngineError::Corrupt)?;
        let options = DecoderOptions::default()
            .jpeg_set_out_colorspace(Self::JPEG_COLORS.0)
            .set_max_width(MAX_SIDE_PIXELS)
            .set_max_height(MAX_SIDE_PIXELS);
        let mut decoder = JpegDecoder::new_with_options(ZCursor::new(&bytes), options);
        let levels = decoder.decode().map_err(|_| EngineError::Corrupt)?;
        let (width, height) = decoder.dimensions().ok_or(EngineError::Corrupt)?;
        if levels.len() != width * height * CHANNEL_COUNT {
            return Err(EngineError::Corrupt);
        }
        Ok(Self { width, height, levels })
    }

    /// `quality` is from 1 to 100. An image without colour gets one channel, which encodes and decodes faster.
    pub fn write_jpeg(mut self, path: &Path, quality: u8) -> Result<()> {
        let mut color_type = Self::JPEG_COLORS.1;
        if CHANNEL_COUNT > 1 && self.is_gray() {
            // In place, because a second buffer costs more in page faults than the copy itself.
            let pixel_count = self.width * self.height;
            for index in 0..pixel_count {
                self.levels[index] = self.levels[index * CHANNEL_COUNT];
            }
            self.levels.truncate(pixel_count);
            color_type = ColorType::Luma;
        }
        let mut bytes = Vec::new();
        Encoder::new(&mut bytes, quality)
            .encode(&self.levels, self.width as u16, self.height as u16, color_type)
            .map_err(|_| EngineError::WriteFailed)?;
        fs::write(path, bytes).map_err(|_| EngineError::WriteFailed)
    }

    fn is_gray(&self) -> bool {
        // A row is folded without branches, so that the loop is vectorized.
        self.get_pixels().chunks_exact(self.width).all(|row| {
            row.iter().fold(0, |difference, pixel| difference | (pixel[0] ^ pixel[1]) | (pixel[1] ^ pixel[2]))
                == 0
        })
    }
}
