//! Renders a PDF page to a JPEG file, for OCR and for display.

use std::path::Path;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use hayro::hayro_interpret::{InterpreterSettings, InterpreterWarning};
use hayro::hayro_syntax::object::dict::keys::{HEIGHT, WIDTH};
use hayro::hayro_syntax::page::Page;
use hayro::vello_cpu::Pixmap;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::{PixmapSettings, RenderCache, RenderSettings};
use jpeg_encoder::{ColorType, Encoder};
use plainleaf_model::{EngineError, Result};
use serde::{Deserialize, Serialize};

pub(crate) const POINTS_PER_INCH: f32 = 72.0;
/// US Legal at 300 DPI fits. Larger pages get a lower resolution.
const MAX_PAGE_PIXEL_COUNT: f32 = 12_000_000.0;
/// The largest texture that the phones' recognizers and image views accept.
const MAX_SIDE_PIXELS: f32 = 8192.0;
/// The renderer decodes an embedded image whole. A3 at 600 DPI fits, and so does A4 at 1,200 DPI.
const MAX_EMBEDDED_PIXEL_COUNT: u64 = 150_000_000;
const JPEG_QUALITY: u8 = 88;

#[derive(Debug, Clone, Copy, Deserialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub enum RenderSize {
    Dpi(u16),
    WidthPixels(u16),
}

#[derive(Debug, PartialEq, Serialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct RenderedPage {
    pub width: u16,
    pub height: u16,
    /// The actual resolution, which the pixel cap may have lowered.
    pub dpi: f32,
    /// An image on the page did not decode and is missing from the output.
    pub has_unreadable_image: bool,
}

pub fn render_page<'a>(page: &'a Page<'a>, size: RenderSize, output_path: &Path) -> Result<RenderedPage> {
    check_embedded_images(page)?;
    let scale = compute_scale(page.render_dimensions(), size);
    let has_unreadable_image = Arc::new(AtomicBool::new(false));
    let sink_flag = Arc::clone(&has_unreadable_image);
    let interpreter_settings = InterpreterSettings {
        warning_sink: Arc::new(move |warning| {
            sink_flag.fetch_or(matches!(warning, InterpreterWarning::ImageDecodeFailure), Ordering::Relaxed);
        }),
        ..InterpreterSettings::default()
    };
    let pixmap = hayro::render(
        page,
        &RenderCache::new(),
        &interpreter_settings,
        &RenderSettings::default(),
        &PixmapSettings { x_scale: scale, y_scale: scale, bg_color: WHITE },
    );
    if pixmap.data().is_empty() {
        return Err(EngineError::Corrupt);
    }
    std::fs::write(output_path, encode_jpeg(&pixmap)?).map_err(|_| EngineError::WriteFailed)?;
    Ok(RenderedPage {
        width: pixmap.width(),
        height: pixmap.height(),
        dpi: scale * POINTS_PER_INCH,
        has_unreadable_image: has_unreadable_image.load(Ordering::Relaxed),
    })
}

/// Returns pixels per point.
fn compute_scale((width, height): (f32, f32), size: RenderSize) -> f32 {
    // The renderer truncates the pixel size, so an exact product could come out one pixel short.
    const ROUNDING_MARGIN: f32 = 1.000_001;
    let requested_scale = match size {
        RenderSize::Dpi(dpi) => f32::from(dpi) / POINTS_PER_INCH,
        RenderSize::WidthPixels(width_pixels) => f32::from(width_pixels) / width,
    };
    (requested_scale * ROUNDING_MARGIN)
        .min((MAX_PAGE_PIXEL_COUNT / (width * height)).sqrt())
        .min(MAX_SIDE_PIXELS / width.max(height))
}

fn check_embedded_images(page: &Page) -> Result<()> {
    let resources = page.resources();
    let is_too_large =
        resources.x_objects.keys().filter_map(|name| resources.get_x_object(&name)).any(|stream| {
            let get_side = |key| u64::from(stream.dict().get::<u32>(key).unwrap_or(0));
            get_side(WIDTH) * get_side(HEIGHT) > MAX_EMBEDDED_PIXEL_COUNT
        });
    if is_too_large { Err(EngineError::TooLarge) } else { Ok(()) }
}

/// A page without colour gets one channel, which encodes and decodes faster.
fn encode_jpeg(pixmap: &Pixmap) -> Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    let encoder = Encoder::new(&mut jpeg, JPEG_QUALITY);
    let (width, height) = (pixmap.width(), pixmap.height());
    let is_gray = pixmap.data().iter().all(|pixel| pixel.r == pixel.g && pixel.g == pixel.b);
    if is_gray {
        let levels: Vec<u8> = pixmap.data().iter().map(|pixel| pixel.r).collect();
        encoder.encode(&levels, width, height, ColorType::Luma)
    } else {
        encoder.encode(pixmap.data_as_u8_slice(), width, height, ColorType::Rgba)
    }
    .map_err(|_| EngineError::WriteFailed)?;
    Ok(jpeg)
}
