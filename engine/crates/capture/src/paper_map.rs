use crate::Photo;

/// At this size a line of text is a few pixels tall, and a pixel is 0.2% of the diagonal.
const MAP_SIDE_PIXELS: usize = 400;
/// Dark marks up to twice this wide disappear: text, table rules, wood grain and dark joints.
const DARK_MARK_RADIUS: usize = 2;
/// So do light marks up to twice this wide, such as grout and cables. A page's margin is wider.
const LIGHT_MARK_RADIUS: usize = 2;
/// Keeps the sensor noise of dark areas from dominating on the logarithmic scale.
const BLACK_OFFSET: f32 = 24.0;

/// A small copy of a photo that holds how white each pixel is, without text.
///
/// Values are logarithms, so that a paper edge has the same step in shadow as in full light.
#[derive(Clone)]
pub struct PaperMap {
    pub width: usize,
    pub height: usize,
    pub values: Vec<f32>,
}

fn find_max(window: &[f32]) -> f32 {
    window.iter().copied().fold(f32::MIN, f32::max)
}

fn find_min(window: &[f32]) -> f32 {
    window.iter().copied().fold(f32::MAX, f32::min)
}

impl PaperMap {
    pub fn from_photo(photo: &Photo) -> Self {
        let compute_mean = |window: &[f32]| window.iter().sum::<f32>() / window.len() as f32;
        // A closing erases the dark marks and an opening the light ones. Their two erosions are one filter.
        Self::shrink_photo(photo)
            .filter(DARK_MARK_RADIUS, find_max)
            .filter(DARK_MARK_RADIUS + LIGHT_MARK_RADIUS, find_min)
            .filter(LIGHT_MARK_RADIUS, find_max)
            .filter(1, compute_mean)
            .filter(1, compute_mean)
    }

    /// Returns the greatest whiteness within `radius` of each pixel.
    pub fn find_local_maxima(&self, radius: usize) -> Vec<f32> {
        self.clone().filter(radius, find_max).values
    }

    /// Whiteness is the weakest channel, which sets paper apart from a bright but coloured desk.
    fn shrink_photo(photo: &Photo) -> Self {
        let long_side = photo.width.max(photo.height).max(MAP_SIDE_PIXELS);
        let width = (photo.width * MAP_SIDE_PIXELS / long_side).max(1);
        let height = (photo.height * MAP_SIDE_PIXELS / long_side).max(1);
        let mut values = Vec::with_capacity(width * height);
        for y in 0..height {
            let rows = y * photo.height / height..(y + 1) * photo.height / height;
            for x in 0..width {
                let columns = x * photo.width / width..(x + 1) * photo.width / width;
                let mut sum = 0;
                for row in rows.clone() {
                    for column in columns.clone() {
                        let [red, green, blue] = photo.get_pixel(column, row);
                        sum += u32::from(red.min(green).min(blue));
                    }
                }
                values.push((sum as f32 / (rows.len() * columns.len()) as f32 + BLACK_OFFSET).ln());
            }
        }
        Self { width, height, values }
    }

    /// Replaces each value by `reduce` over the square of `radius` around it, one axis at a time.
    fn filter(self, radius: usize, reduce: impl Fn(&[f32]) -> f32) -> Self {
        self.filter_rows_and_transpose(radius, &reduce).filter_rows_and_transpose(radius, &reduce)
    }

    fn filter_rows_and_transpose(self, radius: usize, reduce: &impl Fn(&[f32]) -> f32) -> Self {
        let Self { width, height, .. } = self;
        let mut values = vec![0.0; width * height];
        for (y, row) in self.values.chunks_exact(width).enumerate() {
            for x in 0..width {
                values[x * height + y] = reduce(&row[x.saturating_sub(radius)..(x + radius + 1).min(width)]);
            }
        }
        Self { width: height, height: width, values }
    }
}
