//! Renders a PDF page to a JPEG file, for OCR and for display.

use std::collections::HashSet;
use std::path::Path;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use hayro::hayro_interpret::{InterpreterSettings, InterpreterWarning};
use hayro::hayro_syntax::object::dict::keys::RESOURCES;
use hayro::hayro_syntax::page::{Page, Resources};
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::vello_cpu::peniko::ImageAlphaType;
use hayro::{PixmapSettings, RenderCache, RenderSettings};
use plainleaf_bitmap::{Bitmap, MAX_SIDE_PIXELS};
use plainleaf_model::{EngineError, Result};
use serde::{Deserialize, Serialize};

use crate::single_image::{PageBitmap, get_image_size, render_single_image};

pub(crate) const POINTS_PER_INCH: f32 = 72.0;
/// US Legal at 300 DPI fits. Larger pages get a lower resolution.
const MAX_PAGE_PIXEL_COUNT: f32 = 12_000_000.0;
/// The renderer decodes an embedded image whole. A3 at 600 DPI fits, and so does A4 at 1,200 DPI.
const MAX_EMBEDDED_PIXEL_COUNT: u64 = 150_000_000;
/// A6 at 100 DPI. A page whose images are smaller is not a scan, and is not inspected for being one.
const MIN_SCAN_PIXEL_COUNT: u64 = 240_000;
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
    let image_pixel_count = measure_largest_image(page);
    if image_pixel_count > MAX_EMBEDDED_PIXEL_COUNT {
        return Err(EngineError::TooLarge);
    }
    let (width_points, height_points) = page.render_dimensions();
    let scale = compute_scale((width_points, height_points), size);
    let (width, height) = ((width_points * scale) as u16, (height_points * scale) as u16);
    if width == 0 || height == 0 {
        return Err(EngineError::Corrupt);
    }

    let may_be_scan = image_pixel_count >= MIN_SCAN_PIXEL_COUNT;
    let mut has_unreadable_image = false;
    match may_be_scan.then(|| render_single_image(page, scale, (width, height))).flatten() {
        Some(PageBitmap::Gray(bitmap)) => bitmap.write_jpeg(output_path, JPEG_QUALITY)?,
        Some(PageBitmap::Color(bitmap)) => bitmap.write_jpeg(output_path, JPEG_QUALITY)?,
        None => {
            let bitmap;
            (bitmap, has_unreadable_image) = rasterize_page(page, scale);
            bitmap.write_jpeg(output_path, JPEG_QUALITY)?;
        }
    }
    Ok(RenderedPage { width, height, dpi: scale * POINTS_PER_INCH, has_unreadable_image })
}

/// The general renderer. Returns the page, and whether an image on it did not decode.
pub(crate) fn rasterize_page<'a>(page: &'a Page<'a>, scale: f32) -> (Bitmap<4>, bool) {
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
    let (width, height) = (pixmap.width().into(), pixmap.height().into());
    let levels = pixmap.take_rgba8(ImageAlphaType::AlphaPremultiplied);
    (Bitmap { width, height, levels }, has_unreadable_image.load(Ordering::Relaxed))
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
        .min(MAX_SIDE_PIXELS as f32 / width.max(height))
}

/// Returns the pixel count of the largest image that the page's resources name, directly or through forms.
fn measure_largest_image(page: &Page) -> u64 {
    let mut pending_resources = vec![page.resources().clone()];
    let mut visited_ids = HashSet::new();
    let mut max_pixel_count = 0;
    while let Some(resources) = pending_resources.pop() {
        let streams = resources.x_objects.keys().filter_map(|name| resources.get_x_object(&name));
        for stream in streams.filter(|stream| visited_ids.insert(stream.obj_id())) {
            let (width, height) = get_image_size(stream.dict());
            max_pixel_count = max_pixel_count.max(u64::from(width) * u64::from(height));
            pending_resources.extend(stream.dict().get(RESOURCES).map(Resources::new));
        }
    }
    max_pixel_count
}
