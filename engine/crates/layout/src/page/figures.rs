//! Finds the areas of charts and drawings, whose labels are neither headings nor running text.

use plainleaf_model::{PageContent, Rect, ShapeKind, WHITE};

use super::lines::PageLines;
use super::reading_order::{Region, get_extent};

/// A chart's labels are a few words long. Wider text over a drawing is running text on a background.
pub const MAX_LABEL_WIDTH_EM: f32 = 16.0;
/// The parts of one drawing lie within about two text lines of each other, in points.
const MAX_PART_DISTANCE: f32 = 20.0;
/// Tick labels stand within a line of their axis, in points.
const MAX_LABEL_DISTANCE: f32 = 12.0;
/// A panel, frame or ornament has a few shapes. A chart has more.
const MIN_SHAPE_COUNT: usize = 5;
/// A figure is at least about half an inch in both directions, in points.
const MIN_FIGURE_SIZE: f32 = 40.0;
/// Bullets and glyphs drawn as outlines are smaller than this, in points.
const MIN_PART_SIZE: f32 = 8.0;
/// A shape this wide, as a fraction of the page, is a background or a panel.
const MAX_PART_WIDTH_FRACTION: f32 = 0.55;
/// Bounds the clustering, which keeps a page of any density linear in time.
const MAX_CLUSTER_COUNT: usize = 64;

pub fn find_figures(page: &PageContent) -> Vec<Rect> {
    let mut clusters: Vec<(Rect, usize)> = Vec::new();
    for shape in &page.shapes {
        let is_part = match shape.kind {
            ShapeKind::Path => true,
            // Text shading is wider than tall, like the bars of a horizontal chart, whose labels lie outside them.
            ShapeKind::FilledRectangle { color } => {
                color != WHITE && shape.bounds.height() > shape.bounds.width()
            }
            ShapeKind::Image => false,
        };
        if !is_part
            || shape.bounds.width().max(shape.bounds.height()) < MIN_PART_SIZE
            || shape.bounds.width() > MAX_PART_WIDTH_FRACTION * page.width
        {
            continue;
        }
        let reach = shape.bounds.expand(MAX_PART_DISTANCE);
        let (mut merged_bounds, mut merged_count) = (shape.bounds, 1);
        clusters.retain(|(bounds, shape_count)| {
            let is_near = bounds.intersects(&reach);
            if is_near {
                merged_bounds = merged_bounds.union(bounds);
                merged_count += shape_count;
            }
            !is_near
        });
        if clusters.len() < MAX_CLUSTER_COUNT {
            clusters.push((merged_bounds, merged_count));
        }
    }
    clusters
        .into_iter()
        .filter(|(bounds, shape_count)| {
            *shape_count >= MIN_SHAPE_COUNT && bounds.width().min(bounds.height()) >= MIN_FIGURE_SIZE
        })
        .map(|(bounds, _)| bounds.expand(MAX_LABEL_DISTANCE))
        .collect()
}

/// Returns the bounds of the images that take room among the text `regions`, as opposed to lying behind them.
pub fn find_pictures(page_lines: &PageLines, regions: &[Region]) -> Vec<Rect> {
    let text_area = get_extent(regions);
    let is_clear = |picture: &Rect| {
        let inner = picture.expand(-MIN_PART_SIZE);
        picture.horizontal_overlap(&text_area) > 0.0
            && !regions.iter().any(|region| region.bounds.intersects(&inner))
    };
    let images = page_lines.page.shapes.iter().filter(|shape| shape.kind == ShapeKind::Image);
    images
        .map(|image| page_lines.mirror(image.bounds))
        .filter(|bounds| bounds.width().min(bounds.height()) >= MIN_FIGURE_SIZE)
        .take(MAX_CLUSTER_COUNT)
        .filter(is_clear)
        .collect()
}
