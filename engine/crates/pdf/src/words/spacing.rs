//! Finds word boundaries. Many producers draw no spaces, so a boundary is a gap wider than the letter spacing.

use plainleaf_model::is_cjk;

use std::ops::RangeInclusive;

use crate::glyph::{Glyph, Run};

// All distances are in em.
/// Kerning and italic correction stay below this. TeX's thin space, 0.167, and a shrunk word space exceed it.
const MIN_WORD_GAP: f32 = 0.135;
/// LaTeX's listings spread each token over columns that are wider than its glyphs. A space is a whole column.
const MIN_COLUMN_WORD_GAP: f32 = 0.45;
const MIN_COLUMN_GLYPH_GAP: f32 = 0.01;
/// Chinese and Japanese have no word spaces, and justification spreads their characters.
const MIN_IDEOGRAPH_GAP: f32 = 0.6;
/// A space between glyphs that touch is an artefact, as after a ligature, and separates nothing.
const TOUCHING_GAPS: RangeInclusive<f32> = -0.06..=0.04;
/// Kerning moves a glyph back by less than this. A larger step starts other text.
const MAX_OVERLAP: f32 = 0.6;
const MAX_BASELINE_JITTER: f32 = 0.08;
/// Superscripts and subscripts are shifted by less than this, and the next line by more.
const MAX_SCRIPT_SHIFT: f32 = 0.65;
const MAX_SIZE_DIFFERENCE: f32 = 0.04;
/// Letter spacing from which gaps can be taken for spaces, up to the widest that display type uses.
const LETTER_SPACINGS: RangeInclusive<f32> = 0.04..=0.55;
/// Word gaps in letter-spaced text stay below this, and gaps between columns exceed it.
const MAX_PHRASE_GAP: f32 = 1.5;
const MIN_LETTER_SPACED_PAIR_COUNT: usize = 3;
/// Kerning closes some of the gaps in letter-spaced text.
const MAX_TIGHT_PAIR_SHARE: f32 = 0.25;

/// Calls `visit` with the glyphs of each word, their run, and whether the word is attached to the previous one.
#[inline]
pub fn split_words(glyphs: &[Glyph], runs: &[Run], mut visit: impl FnMut(&[Glyph], &Run, bool)) {
    let mut start = 0;
    while start < glyphs.len() {
        let run = &runs[glyphs[start].run_index as usize];
        let (phrase, letter_spacing) = take_phrase(&glyphs[start..], runs);
        let mut is_attached = start > 0 && is_touching(&glyphs[start - 1], &phrase[0], runs);
        for part in phrase.chunk_by(|previous, next| !has_separating_space(previous, next, run)) {
            // A single word between drawn spaces can be letter-spaced for emphasis.
            let is_loose =
                letter_spacing == 0.0 && part.windows(2).all(|pair| !is_tight(&pair[0], &pair[1], run));
            let letter_spacing =
                if is_loose { measure_letter_spacing(part, run.font_size) } else { letter_spacing };
            let min_word_gap = if run.style.is_code && is_set_in_columns(part, run) {
                MIN_COLUMN_WORD_GAP * run.font_size
            } else {
                letter_spacing + MIN_WORD_GAP * run.font_size
            };
            for word in part.chunk_by(|previous, next| !is_word_gap(previous, next, run, min_word_gap)) {
                visit(word, run, is_attached);
                is_attached = false;
            }
        }
        start += phrase.len();
    }
}

/// Returns the leading glyphs that follow each other in one style, size and baseline, and their letter spacing.
fn take_phrase<'a>(glyphs: &'a [Glyph], runs: &[Run]) -> (&'a [Glyph], f32) {
    let run = &runs[glyphs[0].run_index as usize];
    let gaps = -MAX_OVERLAP * run.font_size..MAX_PHRASE_GAP * run.font_size;
    let (mut length, mut tight_pair_count) = (1, 0);
    for pair in glyphs.windows(2) {
        let (previous, next) = (&pair[0], &pair[1]);
        // A mark in a ligature or an `ActualText` entry has the extent of its letter.
        let is_continued = (gaps.contains(&(next.start - previous.end)) || next.end == previous.end)
            && (next.baseline - previous.baseline).abs() <= MAX_BASELINE_JITTER * run.font_size
            && (next.run_index == previous.run_index || is_same_style(run, &runs[next.run_index as usize]));
        if !is_continued {
            break;
        }
        length += 1;
        tight_pair_count += u32::from(is_tight(previous, next, run));
    }
    let phrase = &glyphs[..length];
    let is_loose = tight_pair_count as f32 <= MAX_TIGHT_PAIR_SHARE * (length - 1) as f32;
    (phrase, if is_loose { measure_letter_spacing(phrase, run.font_size) } else { 0.0 })
}

fn is_same_style(first: &Run, second: &Run) -> bool {
    first.frame == second.frame
        && first.style == second.style
        && first.tag == second.tag
        && (first.font_size - second.font_size).abs() <= MAX_SIZE_DIFFERENCE * first.font_size
}

/// Tests the last glyph of a phrase and the first of the next.
fn is_touching(previous: &Glyph, next: &Glyph, runs: &[Run]) -> bool {
    let (previous_run, next_run) = (&runs[previous.run_index as usize], &runs[next.run_index as usize]);
    let font_size = previous_run.font_size.max(next_run.font_size);
    previous_run.frame == next_run.frame
        && (next.baseline - previous.baseline).abs() <= MAX_SCRIPT_SHIFT * font_size
        && (-MAX_OVERLAP..MIN_WORD_GAP).contains(&((next.start - previous.end) / font_size))
        && !has_separating_space(previous, next, next_run)
}

/// Tests whether no glyphs of `part` touch, while some are too close for a space to stand between them.
fn is_set_in_columns(part: &[Glyph], run: &Run) -> bool {
    let mut gaps = part.windows(2).map(|pair| (pair[1].start - pair[0].end) / run.font_size);
    gaps.clone().all(|gap| gap >= MIN_COLUMN_GLYPH_GAP) && gaps.any(|gap| gap < MIN_WORD_GAP)
}

#[inline]
fn is_tight(previous: &Glyph, next: &Glyph, run: &Run) -> bool {
    next.start - previous.end < LETTER_SPACINGS.start() * run.font_size
}

#[inline]
fn is_word_gap(previous: &Glyph, next: &Glyph, run: &Run, min_word_gap: f32) -> bool {
    let gap = next.start - previous.end;
    let is_between_ideographs = || is_cjk(previous.character) && is_cjk(next.character);
    gap > min_word_gap && (!is_between_ideographs() || gap > MIN_IDEOGRAPH_GAP * run.font_size)
}

/// An OCR layer stretches its words over the scan, so there every space counts.
#[inline]
fn has_separating_space(previous: &Glyph, next: &Glyph, run: &Run) -> bool {
    next.follows_space
        && (run.is_invisible || !TOUCHING_GAPS.contains(&((next.start - previous.end) / run.font_size)))
}

/// Returns the usual gap between the letters of `phrase`, or 0 when it is not letter-spaced.
fn measure_letter_spacing(phrase: &[Glyph], font_size: f32) -> f32 {
    if phrase.len() <= MIN_LETTER_SPACED_PAIR_COUNT {
        return 0.0;
    }
    let pairs = || phrase.windows(2).filter(|pair| !pair[1].follows_space);
    // Evenly spaced digits and dots are table cells and leaders, so only letters count.
    let letter_pairs = pairs().filter(|pair| pair.iter().all(|glyph| glyph.character.is_alphabetic()));
    let mut gaps: Vec<f32> = letter_pairs.map(|pair| pair[1].start - pair[0].end).collect();
    if gaps.len() < MIN_LETTER_SPACED_PAIR_COUNT || 2 * gaps.len() < pairs().count() {
        return 0.0;
    }
    let median_index = (gaps.len() - 1) / 2;
    let median_gap = *gaps.select_nth_unstable_by(median_index, f32::total_cmp).1;
    if LETTER_SPACINGS.contains(&(median_gap / font_size)) { median_gap } else { 0.0 }
}
