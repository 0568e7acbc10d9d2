//! Finds the page in a photo and corrects its perspective.
//!
//! Detection shrinks the photo, erases text and thin lines, finds straight edges, and picks the four that best
//! enclose an area whiter than its surroundings. It needs all four sides in view. Rather than cut into a page, it
//! finds none.

mod edges;
mod lines;
mod outline;
mod paper_map;
mod rectify;

use std::path::Path;

use plainleaf_bitmap::Bitmap;
use plainleaf_model::Result;
use serde::{Deserialize, Serialize};

pub use rectify::rectify_photo;

const JPEG_QUALITY: u8 = 90;

/// An RGB image.
pub type Photo = Bitmap<3>;

/// A position in fractions of the photo's width and height, from its top-left corner.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
pub struct Corner {
    pub x: f32,
    pub y: f32,
}

/// Returns the page's corners clockwise from the top left, or `None` when no page stands out.
pub fn find_corners(photo: &Photo) -> Option<[Corner; 4]> {
    let map = paper_map::PaperMap::from_photo(photo);
    let edges = edges::EdgeMap::from_paper_map(&map);
    let corners = outline::find_outline(&edges, &lines::find_lines(&edges))?;
    Some(corners.map(|(x, y)| Corner {
        x: ((x + 0.5) / map.width as f32).clamp(0.0, 1.0),
        y: ((y + 0.5) / map.height as f32).clamp(0.0, 1.0),
    }))
}

/// Runs [`find_corners`] on the JPEG file at `image_path`.
pub fn detect_page_corners(image_path: &Path) -> Result<Option<[Corner; 4]>> {
    Ok(find_corners(&Photo::read_jpeg(image_path)?))
}

/// Runs [`rectify_photo`] on the JPEG file at `image_path` and writes a JPEG file to `output_path`.
pub fn rectify_page(image_path: &Path, corners: [Corner; 4], output_path: &Path) -> Result<()> {
    rectify_photo(&Photo::read_jpeg(image_path)?, corners)?.write_jpeg(output_path, JPEG_QUALITY)
}
