//! Finds word boundaries. Many producers draw no spaces, so a boundary is a gap wider than the letter spacing.

use super::bidi::is_right_to_left;
use crate::glyph::{Glyph, Run};

// All distances are in em.
/// Kerning and italic correction stay below this. TeX's thin space, 0.167, and a shrunk word space exceed it.
const MIN_WORD_GAP: f32 = 0.135;
/// Chinese and Japanese have no word spaces, and justification spreads their characters.
const MIN_IDEOGRAPH_GAP: f32 = 0.6;
/// A space that the next glyph is drawn over is an artefact, as after a ligature.
const MIN_SPACE_ADVANCE: f32 = 0.04;
/// Kerning moves a glyph back by less than this. A larger step starts other text.
const MAX_OVERLAP: f32 = 0.6;
const MAX_BASELINE_JITTER: f32 = 0.08;
/// Superscripts and subscripts are shifted by less than this, and the next line by more.
const MAX_SCRIPT_SHIFT: f32 = 0.65;
const MAX_SIZE_DIFFERENCE: f32 = 0.04;
/// Letter spacing from which gaps can be taken for spaces, up to the widest that display type uses.
const LETTER_SPACINGS: std::ops::RangeInclusive<f32> = 0.04..=0.55;
/// Word gaps in letter-spaced text stay below this, and gaps between columns exceed it.
const MAX_PHRASE_GAP: f32 = 1.5;
const MIN_LETTER_SPACED_PAIR_COUNT: usize = 3;
/// Kerning closes some of the gaps in letter-spaced text.
const MIN_LETTER_SPACED_SHARE: f32 = 0.75;

/// What separates a glyph from the one before it.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Boundary {
    None,
    /// The glyphs touch, but their style, size or baseline differs.
    StyleChange,
    Space,
}

/// Returns the boundary before each glyph. A space glyph that separates words is a word of its own.
pub fn classify_boundaries(glyphs: &[Glyph], runs: &[Run]) -> Vec<Boundary> {
    let mut boundaries = Vec::with_capacity(glyphs.len());
    let mut start = 0;
    while start < glyphs.len() {
        let run = &runs[glyphs[start].run_index as usize];
        let phrase = take_phrase(&glyphs[start..], runs);
        let previous = start.checked_sub(1).map(|index| &glyphs[index]);
        boundaries.push(
            previous.map_or(Boundary::Space, |previous| classify_phrase_boundary(previous, &phrase[0], runs)),
        );
        classify_phrase(phrase, run, &mut boundaries);
        start += phrase.len();
    }
    boundaries
}

/// Returns the leading glyphs that follow each other in one style, size and baseline.
fn take_phrase<'a>(glyphs: &'a [Glyph], runs: &[Run]) -> &'a [Glyph] {
    let run = &runs[glyphs[0].run_index as usize];
    let is_continued = |pair: &&[Glyph]| {
        let (previous, next) = (&pair[0], &pair[1]);
        (next.baseline - previous.baseline).abs() <= MAX_BASELINE_JITTER * run.font_size
            && (-MAX_OVERLAP * run.font_size..MAX_PHRASE_GAP * run.font_size)
                .contains(&measure_gap(previous, next))
            && (next.run_index == previous.run_index || is_same_style(run, &runs[next.run_index as usize]))
    };
    &glyphs[..1 + glyphs.windows(2).take_while(is_continued).count()]
}

fn is_same_style(first: &Run, second: &Run) -> bool {
    first.frame == second.frame
        && first.style == second.style
        && first.tag == second.tag
        && (first.font_size - second.font_size).abs() <= MAX_SIZE_DIFFERENCE * first.font_size
}

/// Some producers draw right-to-left text in logical order, so its next glyph can be on either side.
#[inline]
fn measure_gap(previous: &Glyph, next: &Glyph) -> f32 {
    if next.start < previous.start
        && (is_right_to_left(previous.character) || is_right_to_left(next.character))
    {
        previous.start - next.end
    } else {
        next.start - previous.end
    }
}

fn classify_phrase_boundary(previous: &Glyph, next: &Glyph, runs: &[Run]) -> Boundary {
    let (previous_run, next_run) = (&runs[previous.run_index as usize], &runs[next.run_index as usize]);
    let font_size = previous_run.font_size.max(next_run.font_size);
    let is_touching = previous.character != ' '
        && next.character != ' '
        && previous_run.frame == next_run.frame
        && (next.baseline - previous.baseline).abs() <= MAX_SCRIPT_SHIFT * font_size
        && (-MAX_OVERLAP..MIN_WORD_GAP).contains(&(measure_gap(previous, next) / font_size));
    if is_touching { Boundary::StyleChange } else { Boundary::Space }
}

/// Appends the boundary before each glyph of `phrase` but the first.
fn classify_phrase(phrase: &[Glyph], run: &Run, boundaries: &mut Vec<Boundary>) {
    let min_word_gap = measure_letter_spacing(phrase, run.font_size) + MIN_WORD_GAP * run.font_size;
    let is_separating_space = |index: usize| {
        phrase[index].character == ' ' && (run.is_invisible || !is_overdrawn(phrase, index, run.font_size))
    };
    boundaries.extend(phrase.windows(2).enumerate().map(|(index, pair)| {
        let (previous, next) = (&pair[0], &pair[1]);
        let gap = measure_gap(previous, next);
        let is_wide = gap > min_word_gap
            && (gap > MIN_IDEOGRAPH_GAP * run.font_size
                || !is_ideograph(previous.character)
                || !is_ideograph(next.character));
        if is_wide || is_separating_space(index) || is_separating_space(index + 1) {
            Boundary::Space
        } else {
            Boundary::None
        }
    }));
}

/// Tests whether the glyphs on both sides of the space at `index` touch each other.
fn is_overdrawn(phrase: &[Glyph], index: usize, font_size: f32) -> bool {
    let (Some(previous), Some(next)) =
        (index.checked_sub(1).map(|index| &phrase[index]), phrase.get(index + 1))
    else {
        return false;
    };
    let min_advance = MIN_SPACE_ADVANCE * font_size;
    previous.character != ' '
        && next.character != ' '
        && measure_gap(previous, next) < min_advance
        && next.start - phrase[index].start < min_advance
        && !is_right_to_left(next.character)
}

/// Returns the usual gap between the letters of a letter-spaced phrase, and 0 for any other phrase.
fn measure_letter_spacing(phrase: &[Glyph], font_size: f32) -> f32 {
    let pairs = || phrase.windows(2).filter(|pair| pair[0].character != ' ' && pair[1].character != ' ');
    let max_tight_count = ((1.0 - MIN_LETTER_SPACED_SHARE) * phrase.len() as f32) as usize;
    let is_tight = |pair: &&[Glyph]| pair[1].start - pair[0].end < LETTER_SPACINGS.start() * font_size;
    if phrase.len() <= MIN_LETTER_SPACED_PAIR_COUNT || pairs().filter(is_tight).nth(max_tight_count).is_some()
    {
        return 0.0;
    }
    // Evenly spaced digits and dots are table cells and leaders, so only letters count.
    let letter_pairs =
        pairs().filter(|pair| pair[0].character.is_alphabetic() && pair[1].character.is_alphabetic());
    let mut gaps: Vec<f32> = letter_pairs.map(|pair| pair[1].start - pair[0].end).collect();
    if gaps.len() < MIN_LETTER_SPACED_PAIR_COUNT || 2 * gaps.len() < pairs().count() {
        return 0.0;
    }
    let median_index = gaps.len() / 2;
    let median_gap = *gaps.select_nth_unstable_by(median_index, f32::total_cmp).1;
    if LETTER_SPACINGS.contains(&(median_gap / font_size)) { median_gap } else { 0.0 }
}

/// Includes kana and full-width punctuation. Korean separates its words with spaces.
fn is_ideograph(character: char) -> bool {
    matches!(character, '\u{3001}'..='\u{30FF}' | '\u{3400}'..='\u{9FFF}' | '\u{FF01}'..='\u{FF9F}' | '\u{20000}'..='\u{3FFFF}')
}
