//! Struck-out text, which a PDF draws as a rule through the words.

use std::ops::RangeInclusive;

use plainleaf_model::{PageContent, Rect, Word};

// All distances are in em.
/// The middle of the lower-case letters, above the baseline.
const STRIKE_HEIGHTS: RangeInclusive<f32> = 0.18..=0.4;
const MAX_STRIKE_THICKNESS: f32 = 0.13;
/// A strike ends with its words or the space after them. A grid line or a chart's axis runs on.
const MAX_OVERHANG: f32 = 0.5;
/// The share of a word that a strike covers. The rest is punctuation.
const MIN_STRUCK_SHARE: f32 = 0.6;
/// The share of a strike that words cover. The rest is the spaces between them.
const MIN_COVERED_SHARE: f32 = 0.7;
/// Bounds the search at a height that has many rules.
const MAX_CANDIDATE_COUNT: usize = 32;

/// Sets the strikethrough style of struck words, and removes their rules.
pub fn mark_struck_words(content: &mut PageContent) {
    let rules = content.rules.iter().enumerate().filter(|(_, rule)| rule.is_horizontal());
    let mut heights: Vec<(f32, usize)> = rules.map(|(index, rule)| (rule.bounds.center_y(), index)).collect();
    if heights.is_empty() {
        return;
    }
    heights.sort_by(|first, second| first.0.total_cmp(&second.0));
    let mut crossings = Vec::new();
    let (mut line_top, mut line_start) = (f32::NAN, 0);
    for (word_index, word) in content.words.iter().enumerate().filter(|(_, word)| word.quarter_turns == 0) {
        let top = word.baseline - STRIKE_HEIGHTS.end() * word.font_size;
        if top != line_top {
            (line_top, line_start) = (top, heights.partition_point(|(y, _)| *y < top));
        }
        let bottom = word.baseline - STRIKE_HEIGHTS.start() * word.font_size;
        let mut candidates =
            heights[line_start..].iter().take(MAX_CANDIDATE_COUNT).take_while(|(y, _)| *y <= bottom);
        if let Some((_, rule_index)) =
            candidates.find(|(_, index)| is_crossing(&content.rules[*index].bounds, word))
        {
            crossings.push((*rule_index, word_index));
        }
    }
    crossings.sort_unstable();
    let mut strike_indices = Vec::new();
    for group in crossings.chunk_by(|first, second| first.0 == second.0) {
        if is_strike(&content.rules[group[0].0].bounds, group.iter().map(|(_, index)| &content.words[*index]))
        {
            strike_indices.push(group[0].0);
            group.iter().for_each(|(_, index)| content.words[*index].style.is_strikethrough = true);
        }
    }
    let mut rule_indices = 0..;
    content
        .rules
        .retain(|_| rule_indices.next().is_some_and(|index| strike_indices.binary_search(&index).is_err()));
}

fn is_crossing(rule: &Rect, word: &Word) -> bool {
    rule.height() <= MAX_STRIKE_THICKNESS * word.font_size
        && rule.horizontal_overlap(&word.bounds) > MIN_STRUCK_SHARE * word.bounds.width()
}

fn is_strike<'a>(rule: &Rect, words: impl Iterator<Item = &'a Word> + Clone) -> bool {
    let covered_width: f32 = words.clone().map(|word| word.bounds.width()).sum();
    let reaches = |x: f32| {
        words.clone().any(|word| {
            let bounds = word.bounds.expand(MAX_OVERHANG * word.font_size);
            (bounds.left..=bounds.right).contains(&x)
        })
    };
    covered_width >= MIN_COVERED_SHARE * rule.width() && reaches(rule.left) && reaches(rule.right)
}
