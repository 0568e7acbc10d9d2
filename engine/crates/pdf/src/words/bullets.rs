//! Bullets from icon fonts, which have no Unicode value.

use crate::glyph::{PageGlyphs, UNDECODED};

/// The space between a bullet and its text, in em.
const BULLET_GAPS: std::ops::RangeInclusive<f32> = 0.15..=3.0;
/// Glyphs of one line are shifted against each other by less than this, in em.
const MAX_BASELINE_SHIFT: f32 = 0.4;

/// Takes an undecoded glyph that stands alone at the start of a line of text for a bullet.
pub fn decode_bullets(page_glyphs: &mut PageGlyphs) {
    let PageGlyphs { glyphs, runs, .. } = page_glyphs;
    for index in 1..glyphs.len() {
        if glyphs[index - 1].character != UNDECODED {
            continue;
        }
        let (bullet, next) = (glyphs[index - 1], glyphs[index]);
        let font_size = runs[next.run_index as usize].font_size;
        let is_on_line = |baseline: f32| (baseline - bullet.baseline).abs() <= MAX_BASELINE_SHIFT * font_size;
        let starts_line = index == 1 || !is_on_line(glyphs[index - 2].baseline);
        if starts_line
            && next.character.is_alphanumeric()
            && is_on_line(next.baseline)
            && BULLET_GAPS.contains(&((next.start - bullet.end) / font_size))
        {
            glyphs[index - 1].character = '•';
        }
    }
}
