//! Compares the runs of a page with each other, to remove the noise from their font sizes and to find bold type.

use crate::statistics::{find_weighted_median, find_weighted_quantile};
use crate::text_runs::{ScannedWord, TextRun};

/// The relative error of the font size of a long run. Designers separate sizes by more.
const MIN_SIZE_TOLERANCE: f32 = 0.05;
/// The additional relative error of a size measured on one word.
const SINGLE_WORD_SIZE_TOLERANCE: f32 = 0.08;
/// Regular type is taken from the lighter part of the page, which also works where most of it is bold.
const REGULAR_WEIGHT_QUANTILE: f32 = 0.35;
/// Bold stems are 1.4 to 1.8 times as thick as regular ones, and blur brings the measured ratio closer to 1.
const MIN_BOLD_RATIO: f32 = 1.22;
/// The evidence, as stroke ratio times letters, that a change of weight inside a run needs.
const WEIGHT_CHANGE_COST: f32 = 0.35;

fn is_size_compatible(run: &TextRun, font_size: f32) -> bool {
    let tolerance = MIN_SIZE_TOLERANCE + SINGLE_WORD_SIZE_TOLERANCE / run.sum_size_weights().max(0.2).sqrt();
    (run.font_size / font_size).ln().abs() <= tolerance
}

/// Gives runs of nearly the same size exactly the same size, starting with the most common one.
pub(crate) fn unify_font_sizes(runs: &mut [TextRun]) {
    let mut remaining: Vec<&mut TextRun> = runs.iter_mut().collect();
    while let Some(font_size) = find_common_size(&remaining) {
        remaining.retain_mut(|run| {
            let is_compatible = is_size_compatible(run, font_size);
            if is_compatible {
                run.font_size = font_size;
            }
            !is_compatible
        });
    }
}

fn find_common_size(runs: &[&mut TextRun]) -> Option<f32> {
    let mut samples: Vec<(f32, f32)> =
        runs.iter().map(|run| (run.font_size, run.sum_size_weights())).collect();
    samples.sort_by(|first, second| first.0.total_cmp(&second.0));
    let sum_weights = |window: &[(f32, f32)]| window.iter().map(|(_, weight)| weight).sum::<f32>();
    let heaviest_window = (0..samples.len())
        .map(|start| {
            let max_size = samples[start].0 * (1.0 + 2.0 * MIN_SIZE_TOLERANCE);
            &samples[start..samples.partition_point(|(size, _)| *size <= max_size)]
        })
        .max_by(|first, second| sum_weights(first).total_cmp(&sum_weights(second)))?;
    find_weighted_median(heaviest_window.iter().copied())
}

pub(crate) fn find_body_font_size(runs: &[TextRun]) -> Option<f32> {
    find_weighted_median(runs.iter().map(|run| (run.font_size, run.sum_size_weights())))
}

/// Returns the word's stroke width and the number of letters and digits that it was measured on.
fn measure_stroke(word: &ScannedWord) -> (f32, f32) {
    let letter_count = word.source.text.chars().filter(|character| character.is_alphanumeric()).count();
    word.ink.map_or((0.0, 0.0), |ink| (ink.stroke_width, letter_count as f32))
}

/// Blur adds the same width to every stroke, so measured strokes grow more slowly than the font size.
fn scale_stroke(font_size: f32) -> f32 {
    const STROKE_GROWTH_EXPONENT: f32 = 0.75;
    font_size.powf(STROKE_GROWTH_EXPONENT)
}

pub(crate) fn find_median_stroke_width(runs: &[TextRun]) -> Option<f32> {
    find_weighted_median(runs.iter().flat_map(|run| &run.words).map(measure_stroke))
}

pub(crate) fn mark_bold_words(runs: &mut [TextRun]) {
    let relative_strokes = runs.iter().flat_map(|run| {
        let strokes = run.words.iter().map(measure_stroke);
        strokes.map(|(width, letter_count)| (width / scale_stroke(run.font_size), letter_count))
    });
    let Some(regular_stroke) = find_weighted_quantile(relative_strokes, REGULAR_WEIGHT_QUANTILE) else {
        return;
    };
    for run in runs {
        let regular_width = regular_stroke * scale_stroke(run.font_size);
        let strokes = run.words.iter().map(measure_stroke);
        let evidence: Vec<f32> = strokes
            .map(|(width, letter_count)| (width / regular_width - MIN_BOLD_RATIO) * letter_count)
            .collect();
        for (word, is_bold) in run.words.iter_mut().zip(choose_weights(&evidence)) {
            word.is_bold = is_bold;
        }
    }
}

/// Returns which words are bold, maximizing their `evidence` less the cost of each change of weight (Viterbi).
fn choose_weights(evidence: &[f32]) -> Vec<bool> {
    // How much better the best choice so far scores when it ends in bold than when it ends in regular.
    let mut bold_advantage: f32 = 0.0;
    let advantages: Vec<f32> = evidence
        .iter()
        .map(|word_evidence| {
            bold_advantage = bold_advantage.clamp(-WEIGHT_CHANGE_COST, WEIGHT_CHANGE_COST) + word_evidence;
            bold_advantage
        })
        .collect();
    let mut weights = vec![false; evidence.len()];
    let mut threshold = 0.0;
    for (is_bold, advantage) in weights.iter_mut().zip(advantages).rev() {
        *is_bold = advantage > threshold;
        threshold = if *is_bold { -WEIGHT_CHANGE_COST } else { WEIGHT_CHANGE_COST };
    }
    weights
}
