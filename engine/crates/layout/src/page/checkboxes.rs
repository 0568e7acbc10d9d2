//! Turns checkboxes that are drawn with lines into characters. Without them a form reads "Yes No".

use plainleaf_model::{PageContent, Rect, ShapeKind, WHITE, Word};

/// A checkbox is about as large as a capital letter, in points.
const SIDE_LENGTH: std::ops::RangeInclusive<f32> = 6.0..=15.0;
/// The sides of a square differ by the stroke width at most, in points.
const SIDE_TOLERANCE: f32 = 1.2;
/// The label follows its box within a short tab.
const MAX_LABEL_GAP_EM: f32 = 2.0;
/// A mark covers at least this fraction of its box's width.
const MIN_MARK_FRACTION: f32 = 0.4;
/// A form has fewer boxes than this. More are the cells of a grid, and the limit bounds the search for labels.
const MAX_CHECKBOX_COUNT: usize = 200;

/// Returns a copy of `page` with a word for each labelled checkbox, or `None` when it has none.
pub fn insert_checkboxes(page: &PageContent) -> Option<PageContent> {
    let squares: Vec<Rect> =
        page.rules.windows(4).filter_map(|sides| read_square(sides.iter().map(|side| side.bounds))).collect();
    if squares.len() > MAX_CHECKBOX_COUNT {
        return None;
    }
    let mut checkboxes: Vec<(usize, Rect)> = squares
        .iter()
        .filter(|square| !is_filled(page, square))
        .filter_map(|square| Some((find_label(page, square)?, *square)))
        .collect();
    if checkboxes.is_empty() {
        return None;
    }
    checkboxes.sort_by_key(|&(label_index, _)| label_index);
    checkboxes.dedup_by_key(|&mut (label_index, _)| label_index);

    let mut result = page.clone();
    result.rules.retain(|rule| !checkboxes.iter().any(|(_, square)| square.contains_center_of(&rule.bounds)));
    result.shapes.retain(|shape| !checkboxes.iter().any(|(_, square)| is_mark(&shape.bounds, square)));
    for &(label_index, square) in checkboxes.iter().rev() {
        let is_checked =
            page.shapes.iter().any(|shape| shape.kind == ShapeKind::Path && is_mark(&shape.bounds, &square));
        let label = &page.words[label_index];
        let bounds = Rect { left: square.left, right: square.right, ..label.bounds };
        result.push_word(if is_checked { "☒" } else { "☐" }, Word { bounds, ..label.clone() });
        result.words[label_index..].rotate_right(1);
    }
    Some(result)
}

/// Returns the square that four consecutively drawn `sides` enclose.
fn read_square(sides: impl Iterator<Item = Rect> + Clone) -> Option<Rect> {
    let bounds = Rect::enclose(sides.clone())?;
    let is_square =
        SIDE_LENGTH.contains(&bounds.width()) && (bounds.width() - bounds.height()).abs() <= SIDE_TOLERANCE;
    let horizontal_count =
        || sides.clone().filter(|side| side.width() >= bounds.width() - 2.0 * SIDE_TOLERANCE).count();
    let vertical_count =
        || sides.clone().filter(|side| side.height() >= bounds.height() - 2.0 * SIDE_TOLERANCE).count();
    (is_square && horizontal_count() == 2 && vertical_count() == 2).then_some(bounds)
}

/// A coloured square is the key of a chart's legend.
fn is_filled(page: &PageContent, square: &Rect) -> bool {
    page.shapes.iter().any(|shape| {
        let is_painted = match shape.kind {
            ShapeKind::FilledRectangle { color } => color != WHITE,
            ShapeKind::Image => true,
            ShapeKind::Path => false,
        };
        is_painted && is_mark(&shape.bounds, square)
    })
}

fn is_mark(bounds: &Rect, square: &Rect) -> bool {
    square.contains_center_of(bounds)
        && (MIN_MARK_FRACTION * square.width()..=2.0 * square.width()).contains(&bounds.width())
}

/// Returns the index of the word after `square`, unless a word in the box already shows its state.
fn find_label(page: &PageContent, square: &Rect) -> Option<usize> {
    let on_row = |(_, word): &(usize, &Word)| {
        (word.bounds.top..=word.bounds.bottom).contains(&square.center_y()) && word.bounds.right > square.left
    };
    let (index, word) = page
        .words
        .iter()
        .enumerate()
        .filter(on_row)
        .min_by(|first, second| first.1.bounds.left.total_cmp(&second.1.bounds.left))?;
    let gap = word.bounds.left - square.right;
    (word.quarter_turns == 0
        && page.get_word_text(word).chars().any(char::is_alphabetic)
        && (-SIDE_TOLERANCE..=MAX_LABEL_GAP_EM * word.font_size).contains(&gap))
    .then_some(index)
}
