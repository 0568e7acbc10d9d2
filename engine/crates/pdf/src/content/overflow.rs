//! A spreadsheet draws a long cell whole and clips it. Its hidden end lies over the cells to its right.

use crate::glyph::Glyph;

/// A glyph's side bearing or a trailing letter can cross the clip without reaching the next cell's text, in em.
const MIN_OVERFLOW: f32 = 1.0;
/// A word space of 0.25 em that is scaled by less than this no longer separates its words.
const MIN_SCALE: f32 = 0.2;
/// A gap this wide, in em, is a word space even where none is drawn.
const MIN_SPACE_WIDTH: f32 = 0.2;

/// Condenses the upright string `glyphs` so that it ends at `clip_right`, and stays in its own cell.
#[inline]
pub fn fit_to_clip(glyphs: &mut [Glyph], clip_right: f32, font_size: f32) {
    let (Some(&first), Some(last)) = (glyphs.first(), glyphs.last()) else { return };
    if last.end - clip_right < MIN_OVERFLOW * font_size || first.start >= clip_right {
        return;
    }
    let scale = ((clip_right - first.start) / (last.end - first.start)).max(MIN_SCALE);
    let mut previous_end = first.start;
    for glyph in glyphs {
        glyph.follows_space |= glyph.start - previous_end >= MIN_SPACE_WIDTH * font_size;
        previous_end = glyph.end;
        glyph.start = first.start + scale * (glyph.start - first.start);
        glyph.end = first.start + scale * (glyph.end - first.start);
    }
}
