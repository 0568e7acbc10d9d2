//! Finds the horizontal and vertical lines of an upright image. All lengths are pixels unless stated.

use plainleaf_model::Rect;

use crate::GrayImage;

/// In gray levels: a light gray hairline still counts.
const MIN_RULE_CONTRAST: u8 = 18;
/// The next four are in font sizes. A thicker line is a filled shape.
const MAX_RULE_THICKNESS: f32 = 0.2;
/// Longer than the serifs and bars of letters.
const MIN_SEGMENT_LENGTH: f32 = 0.8;
/// A rule is interrupted where another one crosses it.
const MAX_GAP_LENGTH: f32 = 0.35;
/// The side of a table's lowest row.
const MIN_RULE_LENGTH: f32 = 1.15;

/// Marks the pixels that are darker than both neighbours across the line, or lighter than both. The comparison is
/// local, so shadows and shaded cells do not matter.
fn mark_ridge_pixels(above: &[u8], row: &[u8], below: &[u8], is_ridge: &mut [bool]) {
    for (((is_ridge, &level), &above), &below) in is_ridge.iter_mut().zip(row).zip(above).zip(below) {
        let contrast = above.min(below).saturating_sub(level).max(level.saturating_sub(above.max(below)));
        *is_ridge = contrast >= MIN_RULE_CONTRAST;
    }
}

/// Adds `segment` to the lines that it continues. A line in a photo drifts from row to row.
fn attach_segment(lines: &mut Vec<Rect>, segment: Rect, max_gap: f32) {
    let mut merged = segment;
    lines.retain(|line| {
        let is_continued = line.horizontal_overlap(&segment) >= -max_gap;
        if is_continued {
            merged = merged.union(line);
        }
        !is_continued
    });
    lines.push(merged);
}

fn find_horizontal_lines(image: &GrayImage, font_size: f32) -> Vec<Rect> {
    let offset = (MAX_RULE_THICKNESS * font_size).round().max(3.0) as usize;
    let mut is_ridge = vec![false; image.width];
    let mut open_lines: Vec<Rect> = Vec::new();
    let mut lines = Vec::new();
    for y in offset..image.height.saturating_sub(offset) {
        mark_ridge_pixels(
            image.get_row(y - offset),
            image.get_row(y),
            image.get_row(y + offset),
            &mut is_ridge,
        );
        let mut x = 0;
        for group in is_ridge.chunk_by(|first, second| first == second) {
            if group[0] && group.len() as f32 >= MIN_SEGMENT_LENGTH * font_size {
                let segment = Rect::new(x as f32, y as f32, (x + group.len()) as f32, (y + 1) as f32);
                attach_segment(&mut open_lines, segment, MAX_GAP_LENGTH * font_size);
            }
            x += group.len();
        }
        lines.extend(open_lines.extract_if(.., |line| line.bottom < y as f32));
    }
    lines.append(&mut open_lines);
    lines.retain(|line| is_straight_rule(line, font_size));
    lines
        .into_iter()
        .map(|line| Rect { top: line.center_y() - 0.5, bottom: line.center_y() + 0.5, ..line })
        .collect()
}

fn is_straight_rule(line: &Rect, font_size: f32) -> bool {
    /// The slope that perspective and page curl leave.
    const MAX_SLOPE: f32 = 0.02;
    line.width() >= MIN_RULE_LENGTH * font_size
        && line.height() <= 2.0 * MAX_RULE_THICKNESS * font_size + MAX_SLOPE * line.width()
}

/// Returns the rules' centre lines. `font_size` is the body text's, and `word_bounds` hold strokes that are text.
pub(crate) fn find_rules(image: &GrayImage, font_size: f32, word_bounds: &[Rect]) -> Vec<Rect> {
    let mut rules = find_horizontal_lines(image, font_size);
    let transposed_rules = find_horizontal_lines(&image.transpose(), font_size);
    rules.extend(transposed_rules.iter().map(|rule| Rect::new(rule.top, rule.left, rule.bottom, rule.right)));
    rules.retain(|rule| {
        let length = rule.width().max(rule.height());
        let covered_length: f32 = word_bounds
            .iter()
            .filter(|word| word.intersects(rule))
            .map(|word| word.horizontal_overlap(rule).max(word.vertical_overlap(rule)))
            .sum();
        covered_length < 0.7 * length
    });
    rules
}
