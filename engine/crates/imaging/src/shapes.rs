//! Finds shaded rectangles and pictures in an upright image whose words have been erased.

use plainleaf_model::{Rect, Shape, ShapeKind};

use crate::GrayImage;
use crate::scan::scale_rect;

/// In font sizes. The image is analyzed as a grid of square tiles of this size.
const TILE_SIZE: f32 = 0.25;
/// The next four are in gray levels. A tile whose levels span less has one tone.
const MAX_FLAT_RANGE: u8 = 20;
/// A shadow changes by less from tile to tile, and the edge of a fill by more.
const MAX_TONE_STEP: u8 = 3;
/// The lightest shading in common use is 5% gray.
const MIN_FILL_CONTRAST: u8 = 9;
/// The mean step between neighbouring pixels, along both axes, of a tile with curves or texture.
const MIN_TEXTURE_STEP: usize = 4;
/// The fraction of its bounding box that a shaded rectangle fills, less its unrecognized marks.
const MIN_RECTANGLE_FILL: f32 = 0.8;
/// In tiles: a fill holds at least a line of text, and a picture is larger than a few unrecognized letters.
const MIN_FILL_SIDE: f32 = 2.0;
const MIN_PICTURE_SIDE: f32 = 14.0;
/// The textured fraction of a photograph. A chart or drawing is mostly background.
const MIN_IMAGE_FILL: f32 = 0.35;

#[derive(Clone, Copy)]
struct Tile {
    level: u8,
    is_flat: bool,
    /// It varies along both axes, unlike a rule or the edge of a rectangle.
    is_textured: bool,
}

struct TileGrid {
    column_count: usize,
    row_count: usize,
    tiles: Vec<Tile>,
}

struct Region {
    /// In tiles.
    bounds: Rect,
    tile_count: usize,
    level: u8,
}

impl Region {
    fn compute_fill(&self) -> f32 {
        self.tile_count as f32 / self.bounds.area()
    }

    fn get_shorter_side(&self) -> f32 {
        self.bounds.width().min(self.bounds.height())
    }
}

fn measure_tile(image: &GrayImage, left: usize, top: usize, size: usize) -> Tile {
    let get_row = |y: usize| &image.get_row(y)[left..left + size];
    let (mut min_level, mut max_level, mut level_sum) = (u8::MAX, u8::MIN, 0);
    for &level in (top..top + size).flat_map(get_row) {
        (min_level, max_level) = (min_level.min(level), max_level.max(level));
        level_sum += usize::from(level);
    }
    let sum_steps = |first: &[u8], second: &[u8]| -> usize {
        first.iter().zip(second).map(|(first, second)| usize::from(first.abs_diff(*second))).sum()
    };
    let sum_horizontal_steps =
        || (top..top + size).map(|y| sum_steps(get_row(y), &get_row(y)[1..])).sum::<usize>();
    let sum_vertical_steps = || (top + 1..top + size).map(|y| sum_steps(get_row(y - 1), get_row(y))).sum();
    let is_flat = max_level - min_level <= MAX_FLAT_RANGE;
    let is_textured =
        !is_flat && sum_horizontal_steps().min(sum_vertical_steps()) >= MIN_TEXTURE_STEP * size * (size - 1);
    Tile { level: (level_sum / (size * size)) as u8, is_flat, is_textured }
}

impl TileGrid {
    fn measure(image: &GrayImage, tile_size: usize) -> Self {
        let (column_count, row_count) = (image.width / tile_size, image.height / tile_size);
        let tiles = (0..row_count * column_count)
            .map(|index| {
                measure_tile(
                    image,
                    index % column_count * tile_size,
                    index / column_count * tile_size,
                    tile_size,
                )
            })
            .collect();
        Self { column_count, row_count, tiles }
    }

    /// Groups the tiles that `is_member` accepts, joining those at most `reach` tiles apart that `is_joined` accepts.
    fn find_regions(
        &self,
        reach: usize,
        is_member: impl Fn(Tile) -> bool,
        is_joined: impl Fn(Tile, Tile) -> bool,
    ) -> Vec<Region> {
        let mut is_available: Vec<bool> = self.tiles.iter().map(|&tile| is_member(tile)).collect();
        let mut regions = Vec::new();
        let mut pending = Vec::new();
        for seed_index in 0..self.tiles.len() {
            if !std::mem::take(&mut is_available[seed_index]) {
                continue;
            }
            let (mut bounds, mut tile_count, mut level_sum) = (self.get_tile_bounds(seed_index), 0, 0);
            pending.push(seed_index);
            while let Some(index) = pending.pop() {
                bounds = bounds.union(&self.get_tile_bounds(index));
                tile_count += 1;
                level_sum += usize::from(self.tiles[index].level);
                let (column, row) = (index % self.column_count, index / self.column_count);
                for y in row.saturating_sub(reach)..(row + reach + 1).min(self.row_count) {
                    for x in column.saturating_sub(reach)..(column + reach + 1).min(self.column_count) {
                        let neighbor_index = y * self.column_count + x;
                        if is_available[neighbor_index]
                            && is_joined(self.tiles[index], self.tiles[neighbor_index])
                        {
                            is_available[neighbor_index] = false;
                            pending.push(neighbor_index);
                        }
                    }
                }
            }
            regions.push(Region { bounds, tile_count, level: (level_sum / tile_count) as u8 });
        }
        regions
    }

    fn get_tile_bounds(&self, index: usize) -> Rect {
        let (column, row) = ((index % self.column_count) as f32, (index / self.column_count) as f32);
        Rect::new(column, row, column + 1.0, row + 1.0)
    }
}

fn find_fills(grid: &TileGrid) -> Vec<Shape> {
    let regions = grid.find_regions(
        1,
        |tile| tile.is_flat,
        |first, second| first.level.abs_diff(second.level) <= MAX_TONE_STEP,
    );
    let Some(paper) = regions.iter().max_by_key(|region| region.tile_count) else { return Vec::new() };
    regions
        .iter()
        .filter(|region| region.level.abs_diff(paper.level) >= MIN_FILL_CONTRAST)
        .filter(|region| {
            region.get_shorter_side() >= MIN_FILL_SIDE && region.compute_fill() >= MIN_RECTANGLE_FILL
        })
        .map(|region| Shape {
            // The true edge lies in the surrounding tiles, which are not flat.
            bounds: region.bounds.expand(0.5),
            kind: ShapeKind::FilledRectangle { color: u32::from(region.level) * 0x01_01_01 },
        })
        .collect()
}

fn find_pictures(grid: &TileGrid) -> Vec<Shape> {
    grid.find_regions(2, |tile| tile.is_textured, |_, _| true)
        .iter()
        .filter(|region| region.get_shorter_side() >= MIN_PICTURE_SIDE)
        .map(|region| Shape {
            bounds: region.bounds,
            kind: if region.compute_fill() >= MIN_IMAGE_FILL { ShapeKind::Image } else { ShapeKind::Path },
        })
        .collect()
}

/// Returns shapes in pixels. `font_size` is the body text's.
pub(crate) fn find_shapes(image: &GrayImage, font_size: f32) -> Vec<Shape> {
    let tile_size = (TILE_SIZE * font_size).round().max(3.0);
    let grid = TileGrid::measure(image, tile_size as usize);
    let mut shapes = find_fills(&grid);
    shapes.append(&mut find_pictures(&grid));
    shapes.into_iter().map(|shape| Shape { bounds: scale_rect(&shape.bounds, tile_size), ..shape }).collect()
}
