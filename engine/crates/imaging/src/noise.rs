//! Removes what a recognizer read into graphics. Letters and digits are removed only where it is unsure of them.

use plainleaf_model::{Rect, Shape, ShapeKind};

use crate::text_runs::{ScannedWord, TextRun, remove_words};
use crate::typography::find_median_stroke_width;

/// In body font sizes. The smallest footnote letters are taller.
const MAX_LEADER_HEIGHT: f32 = 0.28;
/// A solid shape is thicker than this many of the page's strokes, and than this fraction of its own height.
const MAX_STROKE_RATIO: f32 = 2.2;
const MAX_STROKE_TO_HEIGHT: f32 = 0.22;
/// In body font sizes. A shape that is read as letters is usually much larger than the text around it.
const MAX_PLAUSIBLE_SIZE: f32 = 1.5;
const MAX_NOISE_CHAR_COUNT: usize = 12;

fn is_doubtful(run: &TextRun) -> bool {
    run.words.iter().all(|word| word.source.is_doubtful())
}

/// Removes the letters that were read from a row of dots, a legend's square or a chart's bar.
pub(crate) fn remove_misread_marks(runs: &mut Vec<TextRun>, body_font_size: f32) {
    let max_stroke_width = MAX_STROKE_RATIO * find_median_stroke_width(runs).unwrap_or(f32::INFINITY);
    let is_misread = |word: &ScannedWord| {
        let Some(ink) = word.ink.filter(|_| word.source.is_doubtful() && word.source.has_alphanumeric())
        else {
            return false;
        };
        ink.bounds.height() <= MAX_LEADER_HEIGHT * body_font_size
            || ink.stroke_width > max_stroke_width.max(MAX_STROKE_TO_HEIGHT * ink.bounds.height())
    };
    remove_words(runs, is_misread);
}

/// Removes the bars and underscores that were read from the edges of table cells.
pub(crate) fn remove_misread_rules(runs: &mut Vec<TextRun>, rules: &[Rect]) {
    remove_words(runs, |word| {
        word.source.text.chars().all(|character| matches!(character, '|' | '¦' | '_' | '[' | ']'))
            && rules.iter().any(|rule| rule.intersects(&word.bounds))
    });
}

/// Gives the body size to punctuation, whose size cannot be measured, and to doubtful runs that would otherwise
/// become headings.
pub(crate) fn reset_unreliable_sizes(runs: &mut [TextRun], body_font_size: f32) {
    for run in runs {
        let is_short_suspect = is_suspect(run, body_font_size) && run.count_chars() <= MAX_NOISE_CHAR_COUNT;
        if is_short_suspect || !run.has_alphanumeric() {
            run.set_font_size(body_font_size);
            run.words.iter_mut().for_each(|word| word.is_bold = false);
        }
    }
}

/// Whether `run` may be part of a picture, so that its ink must stay in the image while pictures are looked for.
pub(crate) fn is_suspect(run: &TextRun, body_font_size: f32) -> bool {
    is_doubtful(run) && run.font_size > MAX_PLAUSIBLE_SIZE * body_font_size
}

/// Recognizers find a few letters in the texture of a photograph and in the curves of a chart.
pub(crate) fn is_picture_noise(run: &TextRun, shapes: &[Shape]) -> bool {
    let bounds = run.compute_bounds();
    // Large handwriting is a picture of its own, which is no reason to remove it.
    let is_part_of =
        |shape: &Shape| shape.bounds.contains_center_of(&bounds) && shape.bounds.area() > 2.0 * bounds.area();
    (!run.has_alphanumeric() || (is_doubtful(run) && run.count_chars() <= MAX_NOISE_CHAR_COUNT))
        && shapes
            .iter()
            .any(|shape| matches!(shape.kind, ShapeKind::Image | ShapeKind::Path) && is_part_of(shape))
}
