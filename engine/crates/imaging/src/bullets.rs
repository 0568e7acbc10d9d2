//! Finds list bullets in the image. Recognizers skip them, or read them as "e", "«" or "o".

use plainleaf_model::Rect;

use crate::GrayImage;
use crate::ink::{Ink, MIN_INK_CONTRAST, measure_ink};
use crate::text_runs::{TextRun, remove_words};

/// In font sizes. A full stop is smaller, and a lowercase letter is about as large as the largest bullet.
const BULLET_SIZES: std::ops::RangeInclusive<f32> = 0.19..=0.6;
/// In font sizes above the baseline: a bullet is centred on the lowercase letters.
const BULLET_CENTER_HEIGHTS: std::ops::RangeInclusive<f32> = 0.15..=0.55;
const MAX_ASPECT_RATIO: f32 = 1.45;
/// A disc covers 0.79 of its box, less when its edge is blurred.
const MIN_DENSITY: f32 = 0.58;
/// As a fraction of the size. It is 0.5 for a disc or a square, and about 0.25 for a bold letter.
const MIN_STROKE_RATIO: f32 = 0.36;
/// In font sizes: the widest usual hanging indent.
const MAX_BULLET_DISTANCE: f32 = 3.0;

fn is_solid_mark(ink: &Ink) -> bool {
    let (width, height) = (ink.bounds.width(), ink.bounds.height());
    width.max(height) <= MAX_ASPECT_RATIO * width.min(height)
        && ink.density >= MIN_DENSITY
        && ink.stroke_width >= MIN_STROKE_RATIO * width.min(height)
}

fn is_bullet_of(ink: &Ink, run: &TextRun) -> bool {
    is_solid_mark(ink)
        && BULLET_SIZES.contains(&(ink.bounds.height() / run.font_size))
        && BULLET_CENTER_HEIGHTS.contains(&((run.baseline - ink.bounds.center_y()) / run.font_size))
}

/// Measures the nearest mark to the left of the word at `word_index`.
fn find_mark_before(image: &GrayImage, run: &TextRun, word_index: usize) -> Option<Ink> {
    let word_ink = run.words.get(word_index)?.ink?;
    let right = word_ink.bounds.left - 0.15 * run.font_size;
    let left = right - MAX_BULLET_DISTANCE * run.font_size;
    let area = Rect::new(left, run.baseline - 0.8 * run.font_size, right, run.baseline + 0.1 * run.font_size);
    let (columns, rows) = image.clip(&area);
    let has_ink = |x: &usize| {
        rows.clone().any(|y| image.get_row(y)[*x].abs_diff(word_ink.background_level) >= MIN_INK_CONTRAST)
    };
    let last_column = columns.clone().rfind(has_ink)?;
    let blank_column = (columns.start..last_column).rfind(|x| !has_ink(x))?;
    measure_ink(image, &Rect { left: blank_column as f32, right: (last_column + 1) as f32, ..area })
}

/// Sets each run's `bullet`, and removes the words that were read from one.
pub(crate) fn find_bullets(image: &GrayImage, runs: &mut Vec<TextRun>) {
    const MAX_MISREAD_CHAR_COUNT: usize = 2;
    let mut bullets = Vec::new();
    for run in runs.iter_mut().filter(|run| run.has_alphanumeric()) {
        let may_start_with_bullet = run.words[0].source.count_chars() <= MAX_MISREAD_CHAR_COUNT;
        let word_indexes = if may_start_with_bullet { 0..2 } else { 0..1 };
        let mut marks = word_indexes.rev().filter_map(|word_index| find_mark_before(image, run, word_index));
        run.bullet = marks.find(|mark| is_bullet_of(mark, run)).map(|mark| mark.bounds);
        bullets.extend(run.bullet);
    }
    remove_words(runs, |word| {
        word.source.count_chars() <= MAX_MISREAD_CHAR_COUNT
            && bullets.iter().any(|bullet| bullet.contains_center_of(&word.bounds))
    });
}
