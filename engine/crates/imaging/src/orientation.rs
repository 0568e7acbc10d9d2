//! Finds the angle of a page's text, and turns the image so that the text is upright.

use std::f32::consts::{FRAC_PI_2, PI};

use plainleaf_model::Rect;

use crate::recognition::enclose_points;
use crate::statistics::find_weighted_median;
use crate::{GrayImage, Point, RecognizedLine, RecognizedWord};

/// Over a page's width, a smaller skew moves the baseline by about a pixel.
const MIN_SKEW_RADIANS: f32 = 0.001;
/// In word heights. Over a shorter distance, ascenders and descenders tilt the line through the word centres.
const MIN_FITTED_LINE_LENGTH: f32 = 12.0;

/// Maps the recognized image to an upright one that holds all of it.
pub(crate) struct Orientation {
    /// Clockwise, in radians: the direction in which most of the text runs in the recognized image.
    angle: f32,
    source_center: Point,
    upright_width: f32,
    upright_height: f32,
}

fn measure_distance(start: Point, end: Point) -> f32 {
    (end.x - start.x).hypot(end.y - start.y)
}

fn measure_angle(start: Point, end: Point) -> f32 {
    (end.y - start.y).atan2(end.x - start.x)
}

fn find_center(word: &RecognizedWord) -> Point {
    let bounds = enclose_points(word.corners);
    Point { x: bounds.center_x(), y: bounds.center_y() }
}

fn count_quarter_turns(angle: f32) -> u8 {
    (angle / FRAC_PI_2).round().rem_euclid(4.0) as u8
}

/// Returns the angle that differs from `angle` by a multiple of `period` and is nearest to `reference`.
fn find_nearest_angle(angle: f32, reference: f32, period: f32) -> f32 {
    angle - ((angle - reference) / period).round() * period
}

/// Returns a line's angle and length. A recognizer may report axis-aligned boxes along a slightly skewed line, so
/// the positions of a long line's words are more exact than their corners.
fn measure_line(line: &RecognizedLine) -> Option<(f32, f32)> {
    let longest_word = line.words.iter().max_by_key(|word| word.count_chars())?;
    let [top_left, top_right, _, bottom_left] = longest_word.corners;
    let corner_angle = measure_angle(top_left, top_right);
    let (start, end) = (find_center(line.words.first()?), find_center(line.words.last()?));
    let length = measure_distance(start, end);
    if length < MIN_FITTED_LINE_LENGTH * measure_distance(top_left, bottom_left) {
        return Some((corner_angle, length + measure_distance(top_left, top_right)));
    }
    // A right-to-left line runs against its corners.
    Some((find_nearest_angle(measure_angle(start, end), corner_angle, PI), length))
}

fn find_text_angle(lines: &[RecognizedLine]) -> f32 {
    let measurements: Vec<(f32, f32)> = lines.iter().filter_map(measure_line).collect();
    let select_lines =
        |turns: u8| measurements.iter().filter(move |(angle, _)| count_quarter_turns(*angle) == turns);
    let sum_lengths = |turns: u8| select_lines(turns).map(|(_, length)| *length as usize).sum::<usize>();
    // Reversed, so that a tie leaves the page as it is.
    let turns = (0..4).rev().max_by_key(|&turns| sum_lengths(turns)).unwrap_or(0);
    let skews =
        select_lines(turns).map(|&(angle, length)| (find_nearest_angle(angle, 0.0, FRAC_PI_2), length));
    let skew = find_weighted_median(skews).filter(|skew| skew.abs() >= MIN_SKEW_RADIANS);
    f32::from(turns) * FRAC_PI_2 + skew.unwrap_or(0.0)
}

impl Orientation {
    pub fn detect(image: &GrayImage, lines: &[RecognizedLine]) -> Self {
        let angle = find_text_angle(lines);
        let (width, height) = (image.width as f32, image.height as f32);
        let (sine, cosine) = (angle.sin().abs(), angle.cos().abs());
        Self {
            angle,
            source_center: Point { x: width / 2.0, y: height / 2.0 },
            upright_width: (width * cosine + height * sine).round(),
            upright_height: (width * sine + height * cosine).round(),
        }
    }

    /// Returns the word's box in the upright image, and its clockwise quarter turns there.
    pub fn locate_word(&self, word: &RecognizedWord) -> (Rect, u8) {
        let (sine, cosine) = self.angle.sin_cos();
        let corners = word.corners.map(|point| {
            let (x, y) = (point.x - self.source_center.x, point.y - self.source_center.y);
            Point {
                x: x * cosine + y * sine + self.upright_width / 2.0,
                y: y * cosine - x * sine + self.upright_height / 2.0,
            }
        });
        (enclose_points(corners), count_quarter_turns(measure_angle(corners[0], corners[1])))
    }

    pub fn turn_upright(&self, image: GrayImage) -> GrayImage {
        if self.angle == 0.0 {
            return image;
        }
        let (sine, cosine) = self.angle.sin_cos();
        GrayImage::from_fn(
            self.upright_width as usize,
            self.upright_height as usize,
            |column_index, row_index| {
                let x = column_index as f32 + 0.5 - self.upright_width / 2.0;
                let y = row_index as f32 + 0.5 - self.upright_height / 2.0;
                image.sample(
                    x * cosine - y * sine + self.source_center.x,
                    x * sine + y * cosine + self.source_center.y,
                )
            },
        )
    }
}
