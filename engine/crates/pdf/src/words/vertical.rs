//! Vertical Chinese and Japanese that is drawn one upright glyph at a time, as browsers and word processors do.

use plainleaf_model::is_cjk;

use super::{ASCENT, DESCENT};
use crate::glyph::{Frame, Glyph, PageGlyphs, Run};

/// Vertical text is set solid, one em a glyph. Lines of horizontal text have more leading than that.
const GLYPH_PITCHES: std::ops::RangeInclusive<f32> = 0.9..=1.12;
/// In em.
const MAX_COLUMN_JITTER: f32 = 0.1;
/// Two stacked glyphs are a column only on a page that has a longer one before them.
const MIN_FIRST_COLUMN_LENGTH: usize = 4;

/// Moves each column of stacked ideographs into a frame whose writing direction is downward.
pub fn turn_vertical_columns(page_glyphs: &mut PageGlyphs) {
    let (mut start, mut min_length) = (0, MIN_FIRST_COLUMN_LENGTH);
    while let Some(offset) = page_glyphs.glyphs[start..].iter().position(|glyph| is_cjk(glyph.character)) {
        start += offset;
        let run = page_glyphs.runs[page_glyphs.glyphs[start].run_index as usize];
        let pairs = page_glyphs.glyphs[start..].windows(2);
        let end = start + 1 + pairs.take_while(|pair| is_stacked(&pair[0], &pair[1], &run)).count();
        if end - start >= min_length {
            min_length = 2;
            let run_index = page_glyphs.push_run(Run { frame: Frame::DOWNWARD, ..run });
            let baseline = -page_glyphs.glyphs[start].start - DESCENT * run.font_size;
            for glyph in &mut page_glyphs.glyphs[start..end] {
                let top = glyph.baseline - ASCENT * run.font_size;
                *glyph = Glyph { start: top, end: top + run.font_size, baseline, run_index, ..*glyph };
            }
        }
        start = end;
    }
}

fn is_stacked(previous: &Glyph, next: &Glyph, run: &Run) -> bool {
    run.frame == Frame::UPRIGHT
        && is_cjk(next.character)
        && (next.start - previous.start).abs() <= MAX_COLUMN_JITTER * run.font_size
        && GLYPH_PITCHES.contains(&((next.baseline - previous.baseline) / run.font_size))
}
