//! Recognizes what starts a line: a drop cap, a list label, or a bullet drawn as a shape.

use plainleaf_model::{Rect, ShapeKind, WHITE};

use super::fragments::MAX_SIZE_RATIO;
use super::lines::{Line, PageLines};
use crate::marker::{Marker, SHAPE_BULLET, is_bullet_glyph, parse_marker};

/// A bullet is between a period and a capital letter in size.
const BULLET_SIZE_EM: std::ops::RangeInclusive<f32> = 0.15..=0.75;
/// A bullet is round or square.
const MAX_BULLET_ASPECT_RATIO: f32 = 1.5;
/// A bullet hangs at most a quarter of an inch, about 2.5 em, before its text.
const MAX_BULLET_GAP_EM: f32 = 2.5;
/// No text size makes a larger shape a bullet, in points.
const MAX_BULLET_SIZE: f32 = 16.0;
/// Word's second-level bullet is the letter "o" and a tab. The word "o" is followed by a space.
const MIN_LETTER_BULLET_GAP_EM: f32 = 0.75;
/// Wider than a word space.
const MIN_SYMBOL_BULLET_GAP_EM: f32 = 0.4;
/// The lines beside a drop cap start within this distance of it.
const MAX_DROP_CAP_GAP_EM: f32 = 1.5;
/// Bounds the search for the lines beside a shape or letter, which keeps a page of any density linear in time.
const MAX_CANDIDATE_COUNT: usize = 64;

/// Returns the indexes of the lines whose baseline lies between `top` and `bottom`.
fn find_lines_between(lines: &[Line], top: f32, bottom: f32) -> std::ops::Range<usize> {
    let start = lines.partition_point(|line| line.baseline < top);
    start
        ..start
            + lines[start..]
                .iter()
                .take(MAX_CANDIDATE_COUNT)
                .take_while(|line| line.baseline <= bottom)
                .count()
}

/// Moves each drop cap into the first of the lines beside it.
pub fn attach_drop_caps(page_lines: &mut PageLines) {
    let mut attachment_flags = vec![false; page_lines.lines.len()];
    for (cap_index, is_attached) in attachment_flags.iter_mut().enumerate() {
        let cap = &page_lines.lines[cap_index];
        let letters = page_lines.get_first_text(cap).trim_start_matches(['“', '"', '‘', '«']);
        if cap.words.len() > 1 || letters.chars().count() != 1 || !letters.starts_with(char::is_uppercase) {
            continue;
        }
        let (bounds, size, word_index) =
            (cap.bounds, cap.font.size, page_lines.word_indexes[cap.words.start]);
        let has_drop_cap = cap.drop_cap.is_some();
        for line_index in find_lines_between(&page_lines.lines, bounds.top, bounds.bottom) {
            let line = &mut page_lines.lines[line_index];
            let is_beside = (line.bounds.left - bounds.right).abs() <= MAX_DROP_CAP_GAP_EM * line.font.size;
            let is_available = !has_drop_cap && line.drop_cap.is_none() && line.words.len() > 1;
            if is_beside && is_available && size > MAX_SIZE_RATIO * line.font.size {
                line.drop_cap = (!*is_attached).then_some(word_index);
                (line.bounds.left, line.text_left) = (bounds.left, bounds.left);
                *is_attached = true;
            }
        }
    }
    let mut flags = attachment_flags.into_iter();
    page_lines.lines.retain(|_| flags.next() == Some(false));
}

pub fn detect_markers(page_lines: &mut PageLines) {
    for index in 0..page_lines.lines.len() {
        if let Some((marker, text_left)) = read_marker(page_lines, &page_lines.lines[index]) {
            let line = &mut page_lines.lines[index];
            (line.marker, line.text_left) = (Some(marker), text_left);
        }
    }
    for shape in &page_lines.page.shapes {
        let bounds = page_lines.mirror(shape.bounds);
        let (short_side, long_side) =
            (bounds.width().min(bounds.height()), bounds.width().max(bounds.height()));
        let is_white = shape.kind == ShapeKind::FilledRectangle { color: WHITE };
        if long_side <= MAX_BULLET_SIZE && long_side <= MAX_BULLET_ASPECT_RATIO * short_side && !is_white {
            attach_shape_bullet(&mut page_lines.lines, bounds);
        }
    }
}

/// Returns the label that `line` starts with, and where the text after it starts.
fn read_marker(page_lines: &PageLines, line: &Line) -> Option<(Marker, f32)> {
    let text = page_lines.get_first_text(line);
    let first = page_lines.mirror(page_lines.get_first_word(line).bounds);
    if let Some(bullet) =
        text.chars().next().filter(|&glyph| is_bullet_glyph(glyph) && text.len() > glyph.len_utf8())
    {
        let is_followed_by_text = text[bullet.len_utf8()..].starts_with(char::is_alphanumeric);
        return is_followed_by_text.then_some((Marker::bullet(bullet), first.left + line.font.size / 2.0));
    }
    let second_word = page_lines.iter_words(line).nth(1)?;
    let text_left = page_lines.mirror(second_word.bounds).left;
    let gap_em = (text_left - first.right) / line.font.size;
    let is_font_changed = page_lines.get_first_word(line).font_id != second_word.font_id;
    let marker = match text.parse::<char>() {
        Ok('o') if gap_em >= MIN_LETTER_BULLET_GAP_EM => Marker::bullet('o'),
        Ok(glyph) if is_font_changed && gap_em >= MIN_SYMBOL_BULLET_GAP_EM && is_unmapped_symbol(glyph) => {
            Marker::bullet(glyph)
        }
        _ => parse_marker(text)?,
    };
    let is_separate = !second_word.is_attached || text.starts_with(is_bullet_glyph);
    is_separate.then_some((marker, text_left))
}

/// What the bullets of a symbol font decode to when the font maps its codes as if it held letters.
fn is_unmapped_symbol(glyph: char) -> bool {
    matches!(glyph, '§' | 'Ø' | 'ü' | '¾' | '¨' | 'ˆ' | '\u{ff61}'..='\u{ff9f}' | char::REPLACEMENT_CHARACTER)
}

fn attach_shape_bullet(lines: &mut [Line], bullet: Rect) {
    let candidates = find_lines_between(lines, bullet.center_y(), bullet.center_y() + MAX_BULLET_SIZE);
    let line = lines[candidates].iter_mut().find(|line| {
        let em = line.font.size;
        line.marker.is_none()
            && bullet.center_y() >= line.bounds.top
            && BULLET_SIZE_EM.contains(&(bullet.width() / em))
            && (0.0..=MAX_BULLET_GAP_EM * em).contains(&(line.bounds.left - bullet.right))
    });
    if let Some(line) = line {
        line.marker = Some(Marker::bullet(SHAPE_BULLET));
        line.bounds.left = bullet.left;
    }
}
