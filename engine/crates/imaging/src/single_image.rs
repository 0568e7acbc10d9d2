//! Renders a page that shows one opaque image and nothing else, as most scanned pages do.
//!
//! The image is decoded and scaled in its own channels, without the general renderer's two RGBA copies of the page.
//! Both share the interpreter, so filters, colour spaces, decode arrays and optional content have the same effect.

use hayro::hayro_interpret::font::GlyphRun;
use hayro::hayro_interpret::{
    BlendMode, ClipPath, Context, Device, DrawMode, DrawProps, Image, ImageData, ImageDrawProps,
    InterpreterCache, InterpreterSettings, LumaData, Paint, RgbData, SoftMask, TransformExt, interpret_page,
};
use hayro::hayro_syntax::object::Dict;
use hayro::hayro_syntax::object::dict::keys::{HEIGHT, MASK, SMASK, SMASK_IN_DATA, WIDTH};
use hayro::hayro_syntax::page::Page;
use hayro::kurbo::{Affine, BezPath, Rect, Shape};
use pic_scale::Scaler;
use plainleaf_bitmap::Bitmap;

use crate::placement::Placement;

const BLACK: [u8; 4] = [0, 0, 0, 255];
const WHITE: [u8; 4] = [255; 4];

pub enum PageBitmap {
    Gray(Bitmap<1>),
    Color(Bitmap<3>),
}

/// Returns `None` when the page needs the general renderer, which includes an image that does not decode.
pub fn render_single_image<'a>(
    page: &'a Page<'a>,
    scale: f32,
    (width, height): (u16, u16),
) -> Option<PageBitmap> {
    let page_bounds = Rect::new(0.0, 0.0, width.into(), height.into());
    let transform = Affine::scale(scale.into()) * page.initial_transform(true).to_kurbo();
    let cache = InterpreterCache::new();
    let interpret = |decodes_image| {
        let mut device = SingleImageDevice { page_bounds, decodes_image, ..SingleImageDevice::default() };
        let mut context =
            Context::new(transform, page_bounds, &cache, page.xref(), InterpreterSettings::default());
        interpret_page(page, &mut context, &mut device);
        (device.has_image && !device.has_other_content).then_some(device)
    };
    // The first pass decodes nothing, so an image under a stamp is decoded only by the general renderer.
    interpret(false)?;
    interpret(true)?.bitmap
}

/// Returns the width and height in an image's dictionary, and zeros for any other object.
pub fn get_image_size(dictionary: &Dict) -> (u32, u32) {
    (dictionary.get(WIDTH).unwrap_or(0), dictionary.get(HEIGHT).unwrap_or(0))
}

#[derive(Default)]
struct SingleImageDevice {
    page_bounds: Rect,
    decodes_image: bool,
    /// The active clips, with `None` for one that is not a rectangle.
    clips: Vec<Option<Rect>>,
    has_image: bool,
    has_other_content: bool,
    bitmap: Option<PageBitmap>,
}

fn has_color(paint: &Paint, rgba: [u8; 4]) -> bool {
    matches!(paint, Paint::Color(color) if color.to_rgba().to_rgba8() == rgba)
}

/// A path of few segments that fills its bounding box is that box.
fn convert_to_rect(path: &BezPath) -> Option<Rect> {
    const MAX_SEGMENT_COUNT: usize = 5;
    let bounds = path.bounding_box();
    (path.segments().count() <= MAX_SEGMENT_COUNT && (bounds.area() - path.area().abs()).abs() < 1.0)
        .then_some(bounds)
}

/// Returns `None` for a stencil that is not black, and for data that does not cover the image's `size`.
fn decode_image(image: &Image, size: (u32, u32), placement: &Placement) -> Option<PageBitmap> {
    let mut data = None;
    // JPEG 2000 skips the resolutions above this size.
    let size_hint = Some(placement.get_scaled_size());
    match image {
        Image::Raster(raster) => raster.with_rgba(|decoded, _| data = Some(decoded), size_hint),
        Image::Stencil(stencil) => stencil.with_stencil(
            |mut opacities, paint| {
                opacities.data.iter_mut().for_each(|opacity| *opacity = u8::MAX - *opacity);
                data = has_color(paint, BLACK).then_some(ImageData::Luma(opacities));
            },
            size_hint,
        ),
    }
    let data = data?;
    let (width, height) = (data.width() as usize, data.height() as usize);
    let (x_factor, y_factor) = data.scale_factors();
    if ((width as f32 * x_factor).round() as u32, (height as f32 * y_factor).round() as u32) != size {
        return None;
    }
    match data {
        ImageData::Luma(LumaData { data: levels, .. }) => placement
            .draw(Bitmap { width, height, levels }, Scaler::plan_planar_resampling)
            .map(PageBitmap::Gray),
        ImageData::Rgb(RgbData { data: levels, .. }) => placement
            .draw(Bitmap { width, height, levels }, Scaler::plan_rgb_resampling)
            .map(PageBitmap::Color),
    }
}

impl SingleImageDevice {
    /// Returns `None` when the image is masked, clipped to a curve or skewed.
    fn place_image(&self, dictionary: &Dict, transform: Affine) -> Option<Placement> {
        if [MASK, SMASK, SMASK_IN_DATA].iter().any(|key| dictionary.contains_key(key)) {
            return None;
        }
        let clip =
            self.clips.iter().try_fold(self.page_bounds, |area, clip| Some(area.intersect((*clip)?)))?;
        let (width, height) = get_image_size(dictionary);
        Placement::new(transform.pre_scale_non_uniform(width.into(), height.into()), clip, self.page_bounds)
    }
}

impl<'a> Device<'a> for SingleImageDevice {
    fn draw_image(&mut self, image: Image<'a, '_>, props: ImageDrawProps<'a>) {
        let dictionary = match &image {
            Image::Raster(raster) => raster.stream().dict(),
            Image::Stencil(stencil) => stencil.stream().dict(),
        };
        let placement = self.place_image(dictionary, props.transform);
        self.has_other_content |= self.has_image || placement.is_none();
        self.has_image = true;
        if self.decodes_image {
            self.bitmap =
                placement.and_then(|placement| decode_image(&image, get_image_size(dictionary), &placement));
        }
    }

    fn draw_path(&mut self, _: &BezPath, props: DrawProps<'a>, draw_mode: &DrawMode) {
        // Some producers paint the page white before the image.
        let is_background = !self.has_image
            && matches!(draw_mode, DrawMode::Fill(_))
            && props.blend_mode == BlendMode::Normal
            && has_color(&props.paint, WHITE);
        self.has_other_content |= !is_background;
    }

    fn draw_glyph_run(&mut self, _: &GlyphRun<'_, 'a>, _: DrawProps<'a>, draw_mode: &DrawMode) {
        self.has_other_content |= !matches!(draw_mode, DrawMode::Invisible);
    }

    fn push_clip_path(&mut self, clip_path: &ClipPath) {
        self.clips.push(convert_to_rect(&clip_path.path));
    }

    fn pop_clip(&mut self) {
        self.clips.pop();
    }

    /// The interpreter passes an image's opacity, soft mask and blend mode as a group around it.
    fn push_transparency_group(
        &mut self,
        opacity: f32,
        mask: Option<SoftMask<'a>>,
        blend_mode: BlendMode,
        _: bool,
        _: bool,
    ) {
        self.has_other_content |= opacity < 1.0 || mask.is_some() || blend_mode != BlendMode::Normal;
    }

    fn pop_transparency_group(&mut self) {}
}

#[cfg(test)]
mod tests;
