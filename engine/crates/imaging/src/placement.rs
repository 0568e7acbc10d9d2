//! Scales, turns and crops an image whose sides are parallel to the page's.

use std::sync::Arc;

use hayro::kurbo::{Affine, Rect};
use pic_scale::{
    ImageSize, ImageStore, ImageStoreMut, PicScaleError, Resampling, ResamplingFunction, Scaler,
};
use plainleaf_bitmap::Bitmap;

/// A side counts as parallel when its ends are offset by less than this many pixels.
const MAX_SKEW_PIXELS: f64 = 0.25;
/// The whole image is scaled, so most of the work would be lost on one that the page shows only a part of.
const MAX_AREA_RATIO: f64 = 2.0;
const WHITE_LEVEL: u8 = 255;

/// One of [`Scaler`]'s planning methods, which fixes the number of channels.
pub type PlanResampling<const CHANNEL_COUNT: usize> =
    fn(&Scaler, ImageSize, ImageSize) -> Result<Arc<Resampling<u8, CHANNEL_COUNT>>, PicScaleError>;

/// Where an image lies on the page. All rectangles are in whole pixels of the page.
pub struct Placement {
    page: Rect,
    bounds: Rect,
    visible_bounds: Rect,
    is_transposed: bool,
    is_flipped_horizontally: bool,
    is_flipped_vertically: bool,
}

/// The page's size is truncated to whole pixels, so an edge within a pixel of the page's edge is that edge.
fn round_to_pixels(rect: Rect, page: Rect) -> Rect {
    let round_edge =
        |edge: f64, page_edge: f64| if (edge - page_edge).abs() < 1.0 { page_edge } else { edge.round() };
    Rect::new(
        round_edge(rect.x0, page.x0),
        round_edge(rect.y0, page.y0),
        round_edge(rect.x1, page.x1),
        round_edge(rect.y1, page.y1),
    )
}

impl Placement {
    /// `transform` maps the unit square, with the image's first pixel at its origin, to pixels of `page`.
    /// Returns `None` for an image that is skewed, invisible, or much larger than the page.
    pub fn new(transform: Affine, clip: Rect, page: Rect) -> Option<Self> {
        let [x_per_width, y_per_width, x_per_height, y_per_height, ..] = transform.as_coeffs();
        let is_transposed = y_per_width.abs() > x_per_width.abs();
        let ([x_extent, y_extent], skews) = if is_transposed {
            ([x_per_height, y_per_width], [x_per_width, y_per_height])
        } else {
            ([x_per_width, y_per_height], [x_per_height, y_per_width])
        };
        let bounds = round_to_pixels(transform.transform_rect_bbox(Rect::new(0.0, 0.0, 1.0, 1.0)), page);
        let visible_bounds = bounds.intersect(round_to_pixels(clip, page)).intersect(page);
        let is_supported = skews.iter().all(|skew| skew.abs() < MAX_SKEW_PIXELS)
            && visible_bounds.area() > 0.0
            && bounds.area() <= MAX_AREA_RATIO * page.area();
        is_supported.then_some(Self {
            page,
            bounds,
            visible_bounds,
            is_transposed,
            is_flipped_horizontally: x_extent < 0.0,
            is_flipped_vertically: y_extent < 0.0,
        })
    }

    /// Returns the width and height that the image is scaled to before it is turned.
    pub fn get_scaled_size(&self) -> (u32, u32) {
        let (width, height) = (self.bounds.width() as u32, self.bounds.height() as u32);
        if self.is_transposed { (height, width) } else { (width, height) }
    }

    /// Returns a white page with `image` on it.
    pub fn draw<const CHANNEL_COUNT: usize>(
        &self,
        image: Bitmap<CHANNEL_COUNT>,
        plan_resampling: PlanResampling<CHANNEL_COUNT>,
    ) -> Option<Bitmap<CHANNEL_COUNT>> {
        let mut image = resize_image(image, self.get_scaled_size(), plan_resampling).ok()?;
        if self.is_transposed {
            image = image.transpose();
        }
        if self.is_flipped_horizontally {
            image.flip_horizontally();
        }
        if self.is_flipped_vertically {
            image.flip_vertically();
        }
        let fills_page = self.bounds == self.page && self.visible_bounds == self.page;
        Some(if fills_page { image } else { self.copy_to_page(&image) })
    }

    fn copy_to_page<const CHANNEL_COUNT: usize>(
        &self,
        image: &Bitmap<CHANNEL_COUNT>,
    ) -> Bitmap<CHANNEL_COUNT> {
        let (width, height) = (self.page.width() as usize, self.page.height() as usize);
        let mut levels = vec![WHITE_LEVEL; width * height * CHANNEL_COUNT];
        let (source, target) = (self.visible_bounds - self.bounds.origin().to_vec2(), self.visible_bounds);
        let get_offsets = |rect: Rect| rect.x0 as usize * CHANNEL_COUNT..rect.x1 as usize * CHANNEL_COUNT;
        let target_rows = levels.chunks_exact_mut(width * CHANNEL_COUNT).skip(target.y0 as usize);
        for (y, target_row) in (source.y0 as usize..source.y1 as usize).zip(target_rows) {
            target_row[get_offsets(target)].copy_from_slice(&image.get_row(y)[get_offsets(source)]);
        }
        Bitmap { width, height, levels }
    }
}

/// Uses the filter that the general renderer scales images down with.
fn resize_image<const CHANNEL_COUNT: usize>(
    image: Bitmap<CHANNEL_COUNT>,
    (width, height): (u32, u32),
    plan_resampling: PlanResampling<CHANNEL_COUNT>,
) -> Result<Bitmap<CHANNEL_COUNT>, PicScaleError> {
    let (width, height) = (width as usize, height as usize);
    if (width, height) == (image.width, image.height) {
        return Ok(image);
    }
    let mut levels = vec![0; width * height * CHANNEL_COUNT];
    let source = ImageStore::from_slice(&image.levels, image.width, image.height)?;
    let mut target = ImageStoreMut::from_slice(&mut levels, width, height)?;
    plan_resampling(&Scaler::new(ResamplingFunction::Hermite), source.size(), target.size())?
        .resample(&source, &mut target)?;
    Ok(Bitmap { width, height, levels })
}
