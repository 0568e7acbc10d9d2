//! Turns a page whose text runs sideways or upside down, so that layout analysis sees upright lines.

use plainleaf_model::{PageContent, Rect};

use crate::words::DESCENT;

/// `glyph_counts` holds the number of glyphs for each value of `Word::quarter_turns`.
pub fn turn_page_upright(content: &mut PageContent, glyph_counts: [usize; 4]) {
    let quarter_turns = (0..4u8).rev().max_by_key(|turns| glyph_counts[usize::from(*turns)]).unwrap_or(0);
    if quarter_turns == 0 {
        return;
    }
    let (width, height) = (content.width, content.height);
    let turn_rect = |Rect { left, top, right, bottom }| match quarter_turns {
        1 => Rect::new(top, width - right, bottom, width - left),
        2 => Rect::new(width - right, height - bottom, width - left, height - top),
        _ => Rect::new(height - bottom, left, height - top, right),
    };
    for word in &mut content.words {
        word.bounds = turn_rect(word.bounds);
        word.baseline = word.bounds.bottom - DESCENT * word.font_size;
        word.quarter_turns = (word.quarter_turns + 4 - quarter_turns) % 4;
    }
    for rule in &mut content.rules {
        rule.bounds = turn_rect(rule.bounds);
    }
    for shape in &mut content.shapes {
        shape.bounds = turn_rect(shape.bounds);
    }
    if quarter_turns != 2 {
        (content.width, content.height) = (height, width);
    }
}
