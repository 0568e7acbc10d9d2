//! Measures the ink inside a word's box. Recognizers differ in how loosely they draw the box.

use std::ops::Range;

use plainleaf_model::Rect;

use crate::GrayImage;

/// The margin around a box, which shows the background even when the box is tight.
const MARGIN_PIXELS: f32 = 2.0;
/// A smaller difference in gray levels is paper texture or compression noise.
pub(crate) const MIN_INK_CONTRAST: u8 = 40;
/// A pixel with this coverage is ink. It is below one half so that hairlines stay connected.
const INK_COVERAGE: f32 = 0.4;

#[derive(Debug, Clone, Copy)]
pub(crate) struct Ink {
    pub bounds: Rect,
    /// The mean thickness of the strokes, in pixels.
    pub stroke_width: f32,
    /// The fraction of `bounds` that is ink.
    pub density: f32,
    pub background_level: u8,
}

/// Each pixel's position between the background (0) and the strongest ink (1).
struct Coverage {
    width: usize,
    values: Vec<f32>,
}

fn find_background_level(image: &GrayImage, columns: &Range<usize>, rows: &Range<usize>) -> u8 {
    let mut border: Vec<u8> = rows
        .clone()
        .flat_map(|y| [image.get_row(y)[columns.start], image.get_row(y)[columns.end - 1]])
        .collect();
    for y in [rows.start, rows.end - 1] {
        border.extend(&image.get_row(y)[columns.clone()]);
    }
    let middle_index = border.len() / 2;
    *border.select_nth_unstable(middle_index).1
}

impl Coverage {
    /// Ink may be darker or lighter than `background_level`: the side with more of it wins.
    fn compute(
        image: &GrayImage,
        columns: &Range<usize>,
        rows: &Range<usize>,
        background_level: u8,
    ) -> Option<Self> {
        let mut values = Vec::with_capacity(columns.len() * rows.len());
        for y in rows.clone() {
            let levels = &image.get_row(y)[columns.clone()];
            values.extend(levels.iter().map(|&level| f32::from(level) - f32::from(background_level)));
        }
        let sign = values.iter().sum::<f32>().signum();
        let contrast = values.iter().fold(0.0, |contrast, difference| (difference * sign).max(contrast));
        if contrast < f32::from(MIN_INK_CONTRAST) {
            return None;
        }
        values.iter_mut().for_each(|value| *value = (*value * sign / contrast).max(0.0));
        Some(Self { width: columns.len(), values })
    }

    /// Clears the rows and columns that are ink from edge to edge: underlines and table rules.
    fn erase_crossing_lines(&mut self) {
        let is_ink = |value: &f32| *value >= INK_COVERAGE / 2.0;
        let crossing_columns: Vec<usize> =
            (0..self.width).filter(|&x| self.values[x..].iter().step_by(self.width).all(is_ink)).collect();
        for row in self.values.chunks_exact_mut(self.width) {
            if row.iter().all(is_ink) {
                row.fill(0.0);
            }
            crossing_columns.iter().for_each(|&x| row[x] = 0.0);
        }
    }

    fn list_rows(&self) -> std::slice::ChunksExact<'_, f32> {
        self.values.chunks_exact(self.width)
    }

    /// Returns the unbroken band of ink rows with the most ink, which leaves out the neighbouring lines, and its
    /// top and bottom to a fraction of a pixel.
    fn find_band(&self) -> Option<(Range<usize>, f32, f32)> {
        let peaks: Vec<f32> = self.list_rows().map(|row| row.iter().copied().fold(0.0, f32::max)).collect();
        let mut bands = Vec::new();
        let mut start = 0;
        for group in peaks.chunk_by(|first, second| (*first >= INK_COVERAGE) == (*second >= INK_COVERAGE)) {
            if group[0] >= INK_COVERAGE {
                bands.push(start..start + group.len());
            }
            start += group.len();
        }
        let band = bands.into_iter().max_by_key(|band| self.sum_rows(band) as usize)?;
        let get_peak = |y: usize| peaks.get(y).copied().unwrap_or(0.0);
        let top = (band.start + 1) as f32 - peaks[band.start] - get_peak(band.start.wrapping_sub(1));
        let bottom = (band.end - 1) as f32 + peaks[band.end - 1] + get_peak(band.end);
        Some((band, top, bottom.max(top + 1.0)))
    }

    fn sum_rows(&self, rows: &Range<usize>) -> f32 {
        self.values[rows.start * self.width..rows.end * self.width].iter().sum()
    }

    fn find_ink_columns(&self, rows: &Range<usize>) -> Option<Range<usize>> {
        let has_ink = |x: &usize| rows.clone().any(|y| self.values[y * self.width + x] >= INK_COVERAGE);
        Some((0..self.width).find(has_ink)?..(0..self.width).rfind(has_ink)? + 1)
    }

    /// Returns the length of the outline of the ink in `rows`, as the sum of the gradient.
    fn measure_outline(&self, rows: &Range<usize>) -> f32 {
        let row_pairs = self.list_rows().zip(self.list_rows().skip(1));
        let first_row = rows.start.saturating_sub(1);
        let mut length = 0.0;
        for (row, next_row) in row_pairs.take(rows.end).skip(first_row) {
            for (pair, below) in row.windows(2).zip(next_row) {
                length += ((pair[1] - pair[0]).powi(2) + (below - pair[0]).powi(2)).sqrt();
            }
        }
        length
    }
}

/// Returns `None` when `bounds` holds no ink.
pub(crate) fn measure_ink(image: &GrayImage, bounds: &Rect) -> Option<Ink> {
    let (columns, rows) = image.clip(&bounds.expand(MARGIN_PIXELS));
    if columns.is_empty() || rows.is_empty() {
        return None;
    }
    let background_level = find_background_level(image, &columns, &rows);
    let mut coverage = Coverage::compute(image, &columns, &rows, background_level)?;
    coverage.erase_crossing_lines();
    let (band, top, bottom) = coverage.find_band()?;
    let ink_columns = coverage.find_ink_columns(&band)?;
    let bounds = Rect::new(
        (columns.start + ink_columns.start) as f32,
        rows.start as f32 + top,
        (columns.start + ink_columns.end) as f32,
        rows.start as f32 + bottom,
    );
    let area = coverage.sum_rows(&band);
    // A stroke has an outline on both sides.
    let stroke_width = 2.0 * area / coverage.measure_outline(&band).max(1.0);
    Some(Ink { bounds, stroke_width, density: area / bounds.area(), background_level })
}
