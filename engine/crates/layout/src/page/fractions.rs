//! Writes stacked fractions on their line, as "(a + b)/c". Without the bar they would read "a + b c".

use std::ops::Range;

use plainleaf_model::{PageContent, Rect, TextStyle, Word};

use super::fragments::MAX_SCRIPT_SIZE_RATIO;

/// The bar lies on the math axis, at the height of a minus sign above the line's baseline.
const AXIS_HEIGHT_EM: f32 = 0.27;
/// Math fonts put the axis between 0.25 and 0.3 em, and producers round positions.
const AXIS_TOLERANCE_EM: f32 = 0.12;
/// The bar is as wide as the wider part, and both parts are centered on it. A nested bar adds 0.12 em.
const ALIGNMENT_TOLERANCE_EM: f32 = 0.25;
/// A part that holds a fraction or a sum reaches this far from the bar.
const MAX_PART_HEIGHT_EM: f32 = 2.5;
/// An operator, with a tall parenthesis at most, stands between a fraction and the rest of its line.
const MAX_NEIGHBOR_GAP_EM: f32 = 1.5;
/// The scripts and parentheses between a fraction and the nearest word on its line.
const MAX_NEIGHBOR_WORD_COUNT: usize = 3;
/// These bound the search, which keeps a page of any density linear in time.
const MAX_PART_WORD_COUNT: usize = 60;
const MAX_CANDIDATE_COUNT: usize = 32;
const MAX_FRACTION_COUNT: usize = 256;

#[derive(Clone)]
struct Fraction {
    /// Indexes into the page's words. The denominator is drawn directly after the numerator.
    numerator: Range<usize>,
    denominator: Range<usize>,
    bar: Rect,
    /// The baseline of the text beside the fraction, if there is any at the height of the bar.
    neighbor_baseline: Option<f32>,
}

impl Fraction {
    fn contains(&self, other: &Self) -> bool {
        self.numerator.start <= other.numerator.start && other.denominator.end <= self.denominator.end
    }
}

/// Returns a copy of `page` with each fraction on its line, or `None` when it has none.
pub fn flatten_fractions(page: &PageContent) -> Option<PageContent> {
    let mut fractions = find_fractions(page);
    if fractions.is_empty() {
        return None;
    }
    let mut result = page.clone();
    result.rules.retain(|rule| !fractions.iter().any(|fraction| fraction.bar == rule.bounds));
    // A nested fraction comes first, and then moves with the part that holds it.
    fractions.sort_by_key(|fraction| fraction.denominator.end - fraction.numerator.start);
    for Fraction { numerator, denominator, bar, neighbor_baseline } in &fractions {
        let baseline = neighbor_baseline
            .unwrap_or(bar.center_y() + AXIS_HEIGHT_EM * page.words[numerator.start].font_size);
        move_part(&mut result.words[numerator.clone()], bar.left..bar.center_x(), baseline);
        move_part(&mut result.words[denominator.clone()], bar.center_x()..bar.right, baseline);
    }
    insert_punctuation(&mut result, &fractions);
    Some(result)
}

fn find_fractions(page: &PageContent) -> Vec<Fraction> {
    let mut bars: Vec<Rect> =
        page.rules.iter().filter(|rule| rule.is_horizontal()).map(|rule| rule.bounds).collect();
    if bars.is_empty() || page.is_text_invisible {
        return Vec::new();
    }
    bars.sort_unstable_by(|first, second| first.top.total_cmp(&second.top));
    let find_fraction = |index: usize| {
        let (above, below) = (&page.words[index - 1], &page.words[index]);
        (bars.partition_point(|bar| bar.top < above.baseline)..bars.len())
            .take_while(|&bar_index| bars[bar_index].top < below.baseline)
            .take(MAX_CANDIDATE_COUNT)
            .filter(|&bar_index| {
                [above, below].iter().all(|word| bars[bar_index].horizontal_overlap(&word.bounds) > 0.0)
            })
            .find_map(|bar_index| read_fraction(&page.words, index, &bars, bar_index))
    };
    let mut candidates: Vec<Fraction> = Vec::new();
    for (index, pair) in page.words.windows(2).enumerate() {
        let steps_back_and_down =
            pair[1].baseline > pair[0].baseline && pair[1].bounds.left < pair[0].bounds.right;
        if steps_back_and_down && candidates.len() < MAX_FRACTION_COUNT {
            candidates.extend(find_fraction(index + 1));
        }
    }
    // An underlined amount above its total looks the same, but has no text at the height of the rule.
    let is_in_line = |candidate: &&Fraction| {
        candidates.iter().any(|outer| outer.neighbor_baseline.is_some() && outer.contains(candidate))
    };
    candidates.iter().filter(is_in_line).cloned().collect()
}

/// Reads the fraction whose denominator starts with the word at `index`. `bars` is sorted from top to bottom.
fn read_fraction(words: &[Word], index: usize, bars: &[Rect], bar_index: usize) -> Option<Fraction> {
    let (bar, em) = (bars[bar_index], words[index].font_size);
    let room_above = measure_room(&bar, bars[..bar_index].iter().rev(), em);
    let room_below = measure_room(&bar, bars[bar_index + 1..].iter(), em);
    let tolerance = ALIGNMENT_TOLERANCE_EM * em;
    let is_in_part = |word: &Word, distance: f32, room: f32| {
        (0.0..room).contains(&distance)
            && word.bounds.left > bar.left - tolerance
            && word.bounds.right < bar.right + tolerance
            && word.quarter_turns == 0
    };
    let preceding = words[..index].iter().rev().take(MAX_PART_WORD_COUNT);
    let start =
        index - preceding.take_while(|word| is_in_part(word, bar.top - word.baseline, room_above)).count();
    let following = words[index..].iter().take(MAX_PART_WORD_COUNT);
    let end =
        index + following.take_while(|word| is_in_part(word, word.baseline - bar.top, room_below)).count();
    let parts = [get_extent(&words[start..index])?, get_extent(&words[index..end])?];
    let is_fitted = parts.iter().all(|part| (part.center_x() - bar.center_x()).abs() < tolerance)
        && parts.iter().any(|part| bar.width() - part.width() < 2.0 * tolerance);
    let is_on_axis = |word: &&Word| {
        ((word.baseline - bar.center_y()) / word.font_size - AXIS_HEIGHT_EM).abs() < AXIS_TOLERANCE_EM
            && -word.bounds.horizontal_overlap(&bar) < MAX_NEIGHBOR_GAP_EM * word.font_size
    };
    let before = words[..start].iter().rev().take(MAX_NEIGHBOR_WORD_COUNT);
    let neighbor = before.chain(words[end..].iter().take(MAX_NEIGHBOR_WORD_COUNT)).find(is_on_axis);
    is_fitted.then_some(Fraction {
        numerator: start..index,
        denominator: index..end,
        bar,
        neighbor_baseline: neighbor.map(|word| word.baseline),
    })
}

/// Returns how far a part can reach from `bar` toward `other_bars`. The bar of an enclosing fraction ends it.
fn measure_room<'a>(bar: &Rect, other_bars: impl Iterator<Item = &'a Rect>, em: f32) -> f32 {
    let enclosing =
        other_bars.take(MAX_CANDIDATE_COUNT).find(|other| other.left < bar.left && other.right > bar.right);
    enclosing.map_or(f32::INFINITY, |other| (other.top - bar.top).abs()).min(MAX_PART_HEIGHT_EM * em)
}

fn get_extent(words: &[Word]) -> Option<Rect> {
    Rect::enclose(words.iter().map(|word| word.bounds))
}

/// Returns the lowest of the largest `words`. Scripts are smaller, and large operators hang from above.
fn find_main_word(words: &[Word]) -> &Word {
    let get_key = |word: &Word| (word.font_size.round(), word.baseline);
    words.iter().fold(&words[0], |main, word| if get_key(word) > get_key(main) { word } else { main })
}

/// Fits `words` into `x_range` on `baseline`. Scripts keep their offset.
fn move_part(words: &mut [Word], x_range: Range<f32>, baseline: f32) {
    let extent = get_extent(words).unwrap_or_default();
    let scale = (x_range.end - x_range.start) / extent.width().max(1.0);
    let map_x = |x: f32| x_range.start + (x - extent.left) * scale;
    let shift = baseline - find_main_word(words).baseline;
    for word in words {
        let Rect { left, top, right, bottom } = word.bounds;
        word.bounds = Rect::new(map_x(left), top + shift, map_x(right), bottom + shift);
        word.baseline += shift;
    }
}

/// Adds the slashes and parentheses as words without width. Inner `fractions` come before outer ones.
fn insert_punctuation(page: &mut PageContent, fractions: &[Fraction]) {
    // The text that precedes and follows each word.
    let mut affixes = vec![(String::new(), String::new()); page.words.len()];
    for Fraction { numerator, denominator, .. } in fractions {
        for part in [numerator, denominator].into_iter().filter(|part| !is_single_term(page, part)) {
            affixes[part.start].0.push('(');
            affixes[part.end - 1].1.push(')');
        }
        affixes[numerator.end - 1].1.push('/');
    }
    for Fraction { numerator, denominator, .. } in fractions {
        // "3 1/2" and "1/2 x" need their spaces.
        page.words[numerator.start].is_attached = false;
        page.words[denominator.start].is_attached = true;
        let next = page.words.get(denominator.end);
        if next.is_some_and(|next| page.get_word_text(next).starts_with(char::is_alphanumeric)) {
            page.words[denominator.end].is_attached = false;
        }
    }
    for (mut word, (prefix, suffix)) in std::mem::take(&mut page.words).into_iter().zip(affixes) {
        let create_mark = |x: f32, word: &Word| Word {
            bounds: Rect { left: x, right: x, ..word.bounds },
            style: TextStyle { is_italic: false, ..word.style },
            ..word.clone()
        };
        if !prefix.is_empty() {
            page.push_word(&prefix, create_mark(word.bounds.left, &word));
            word.is_attached = true;
        }
        let closing_mark = Word { is_attached: true, ..create_mark(word.bounds.right, &word) };
        page.words.push(word);
        if !suffix.is_empty() {
            page.push_word(&suffix, closing_mark);
        }
    }
}

/// Whether `part` is one number or name with its scripts, which needs no parentheses.
fn is_single_term(page: &PageContent, part: &Range<usize>) -> bool {
    let (base, scripts) = (&page.words[part.start], &page.words[part.start + 1..part.end]);
    let text = page.get_word_text(base);
    (text.chars().all(char::is_alphabetic)
        || text.chars().all(|character| character.is_ascii_digit() || matches!(character, '.' | ',')))
        && scripts.iter().all(|script| script.font_size < MAX_SCRIPT_SIZE_RATIO * base.font_size)
}
