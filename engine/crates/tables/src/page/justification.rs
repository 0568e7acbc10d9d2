//! Rejoins justified lines whose spaces are stretched as wide as a gutter.

use plainleaf_model::PageContent;

use super::{Phrase, Rulings, is_recognized};
use crate::text;

/// Even a narrow column with long words stretches its spaces no further.
const MAX_STRETCHED_SPACE_EM: f32 = 4.0;
/// Justification stretches all spaces of a line equally, up to rounding or to the error of OCR boxes.
const SPACE_TOLERANCE_EM: f32 = 0.08;
const OCR_SPACE_TOLERANCE_EM: f32 = 0.25;
/// Words of one line differ in baseline only by the error of OCR boxes.
const BASELINE_TOLERANCE_EM: f32 = 0.3;

/// Joins each series of three or more consecutive chains that are evenly spaced words of a sentence.
pub fn join_stretched_lines(
    content: &PageContent,
    chains: &[Phrase],
    vertical_rulings: &Rulings,
) -> Vec<Phrase> {
    let tolerance = if is_recognized(content) { OCR_SPACE_TOLERANCE_EM } else { SPACE_TOLERANCE_EM };
    let mut joined = Vec::with_capacity(chains.len());
    let mut remaining = chains;
    while let Some(&(mut chain)) = remaining.first() {
        let mut spaces = remaining
            .windows(2)
            .map_while(|pair| measure_space_em(content, &pair[0], &pair[1], vertical_rulings));
        let count = spaces
            .next()
            .map_or(1, |first| 2 + spaces.take_while(|space| (space - first).abs() < tolerance).count());
        let (series, rest) = remaining.split_at(count);
        let starts_lowercase =
            |chain: &&Phrase| text::starts_lowercase(content.get_word_text(&content.words[chain.start]));
        if count < 3 {
            joined.push(chain);
            remaining = &remaining[1..];
            continue;
        }
        if series.iter().filter(starts_lowercase).count() * 3 >= count {
            series[1..].iter().for_each(|next| chain.append(next));
            joined.push(chain);
        } else {
            joined.extend(series);
        }
        remaining = rest;
    }
    joined
}

/// Returns the width of the space between two single words of proportional text on one line.
fn measure_space_em(
    content: &PageContent,
    left: &Phrase,
    right: &Phrase,
    vertical_rulings: &Rulings,
) -> Option<f32> {
    let space_em = (right.bounds.left - left.bounds.right) / left.font_size;
    let is_single_word =
        |chain: &Phrase| content.words[chain.start + 1..chain.end].iter().all(|word| word.is_attached);
    let is_space = left.end == right.start
        && (0.0..MAX_STRETCHED_SPACE_EM).contains(&space_em)
        && (left.baseline - right.baseline).abs() < left.font_size * BASELINE_TOLERANCE_EM
        && is_single_word(left)
        && is_single_word(right)
        && !content.words[left.start].style.is_code
        && !vertical_rulings.crosses(left.bounds.right, right.bounds.left, left.bounds.center_y());
    is_space.then_some(space_em)
}
