//! Decides which channels of whitespace separate columns.

use std::ops::Range;

use super::columns::Edge;
use crate::page::{Line, MAX_MONOSPACED_SPACE_EM, PageIndex, Phrase};
use crate::statistics::compute_share;
use crate::text;

/// Where rulings divide the columns, a further gutter must show in this many lines, at this width.
const MIN_UNRULED_GUTTER_LINE_COUNT: usize = 3;
const MIN_UNRULED_GUTTER_WIDTH_EM: f32 = 1.0;

/// Numbers are right-aligned or centered, and even left-aligned ones end this close to a centered header.
const MAX_HEADER_OFFSET_EM: f32 = 4.0;

/// Long numbers are written in groups of at least this many digits.
const MIN_DIGIT_GROUP_LENGTH: usize = 3;

/// The phrases of one line in the columns on either side of a gutter.
type Neighbors<'a> = (Option<&'a Phrase>, Option<&'a Phrase>);

/// `extent` is the x range of the two columns.
fn iter_neighbors<'a>(
    lines: &'a [Line],
    gutter: &Edge,
    extent: Range<f32>,
) -> impl Iterator<Item = Neighbors<'a>> + Clone {
    let x = gutter.center();
    lines.iter().map(move |line| {
        let (before, after) = line.find_neighbors(x);
        let is_inside = |phrase: &&Phrase| extent.contains(&phrase.bounds.center_x());
        (before.filter(is_inside), after.filter(is_inside))
    })
}

/// Removes the gutters that lie inside one column.
pub fn remove_false_gutters(page: &PageIndex, lines: &[Line], gutters: &mut Vec<Edge>) {
    let mut index = 0;
    while index < gutters.len() {
        let left = index.checked_sub(1).map_or(f32::MIN, |previous| gutters[previous].center());
        let right = gutters.get(index + 1).map_or(f32::MAX, Edge::center);
        let gutter = gutters[index];
        let neighbors = iter_neighbors(lines, &gutter, left..right);
        if (is_indentation(page, neighbors.clone())
            && !precedes_empty_column(page, &gutter, neighbors.clone()))
            || is_digit_group_space(page, neighbors.clone())
            || is_river(page, &gutter, neighbors)
        {
            gutters.remove(index);
        } else {
            index += 1;
        }
    }
}

/// Whether the gutter only separates entries that are aligned differently, such as a left-aligned header over
/// right-aligned amounts. No text stands side by side across it. That also holds for debit and credit columns,
/// which have quantities on both sides.
fn is_indentation<'a>(page: &PageIndex, mut neighbors: impl Iterator<Item = Neighbors<'a>> + Clone) -> bool {
    if neighbors.clone().any(|(before, after)| before.is_some() && after.is_some())
        || has_centered_cells(&neighbors.clone().collect::<Vec<_>>())
    {
        return false;
    }
    let is_quantity = |phrase: Option<&Phrase>| phrase.is_some_and(|phrase| page.is_quantity(phrase));
    !(neighbors.clone().any(|(before, _)| is_quantity(before))
        && neighbors.any(|(_, after)| is_quantity(after)))
}

/// Whether the gutter separates quantities from a header too far to their right to be their own.
fn precedes_empty_column<'a>(
    page: &PageIndex,
    gutter: &Edge,
    mut neighbors: impl Iterator<Item = Neighbors<'a>> + Clone,
) -> bool {
    let Some((_, Some(header))) = neighbors.next() else { return false };
    gutter.right - gutter.left > header.font_size * MAX_HEADER_OFFSET_EM
        && neighbors.clone().all(|(_, after)| after.is_none())
        && neighbors.filter_map(|(before, _)| before).filter(|entry| page.is_quantity(entry)).count() > 1
}

/// Whether a line on one side of the gutter is centered beside two lines on its other side.
fn has_centered_cells(neighbors: &[Neighbors]) -> bool {
    let is_centered = |line: Option<&Phrase>, others: [Option<&Phrase>; 2]| {
        others.iter().all(|other| line.zip(*other).is_some_and(|(line, other)| line.is_beside(other)))
    };
    neighbors.windows(3).any(|lines| {
        is_centered(lines[1].0, [lines[0].1, lines[2].1]) || is_centered(lines[1].1, [lines[0].0, lines[2].0])
    })
}

/// Whether the gutter is the single typed space inside telephone, card or account numbers.
fn is_digit_group_space<'a>(page: &PageIndex, neighbors: impl Iterator<Item = Neighbors<'a>>) -> bool {
    let is_digit_group = |position: usize| {
        let word = page.get_text(position);
        page.get_word(position).style.is_code
            && word.len() >= MIN_DIGIT_GROUP_LENGTH
            && word.bytes().all(|byte| byte.is_ascii_digit())
    };
    let mut pairs = neighbors.filter_map(|(before, after)| before.zip(after)).peekable();
    pairs.peek().is_some()
        && pairs.all(|(before, after)| {
            after.bounds.left - before.bounds.right < before.font_size * MAX_MONOSPACED_SPACE_EM
                && is_digit_group(before.end - 1)
                && is_digit_group(after.start)
        })
}

/// Whether the gutter is a wide space in a few lines of prose, which as many other lines run across.
fn is_river<'a>(page: &PageIndex, gutter: &Edge, neighbors: impl Iterator<Item = Neighbors<'a>>) -> bool {
    let (mut crossing_count, mut entry_count) = (0, 0);
    for (before, after) in neighbors {
        let crosses =
            |phrase: &Phrase| phrase.bounds.left < gutter.left && gutter.right < phrase.bounds.right;
        match before.into_iter().chain(after).find(|phrase| crosses(phrase)) {
            Some(phrase) => crossing_count += usize::from(page.is_prose(phrase)),
            // A value is stronger evidence of a column than a word.
            None => entry_count += after.map_or(0, |phrase| if page.is_value(phrase) { 2 } else { 1 }),
        }
    }
    crossing_count > 0 && crossing_count >= entry_count
}

/// Whether `gutter` separates columns inside one ruled column, as where rulings only divide groups of columns.
pub fn divides_ruled_column(page: &PageIndex, lines: &[Line], gutter: &Edge, ruled_edges: &[Edge]) -> bool {
    let index = ruled_edges.partition_point(|edge| edge.right < gutter.left);
    let left = index.checked_sub(1).map_or(f32::MIN, |previous| ruled_edges[previous].right);
    let right = ruled_edges.get(index).map_or(f32::MAX, |edge| edge.left);
    if right <= gutter.right {
        return false;
    }
    let neighbors = iter_neighbors(lines, gutter, left..right);
    if precedes_empty_column(page, gutter, neighbors.clone()) {
        return true;
    }
    let line_count = neighbors.clone().filter(|(before, after)| before.or(*after).is_some()).count();
    let pairs: Vec<(&Phrase, &Phrase)> = neighbors
        .filter_map(|(before, after)| before.zip(after))
        .filter(|(before, after)| {
            after.bounds.left - before.bounds.right >= before.font_size * MIN_UNRULED_GUTTER_WIDTH_EM
        })
        .collect();
    let is_label =
        |phrase: &Phrase| phrase.word_count() == 1 && text::is_list_label(page.get_text(phrase.start));
    let is_item = |label: &Phrase, text: &Phrase| is_label(label) && !is_label(text) && !page.is_value(text);
    let is_list = compute_share(&pairs, |(before, after)| is_item(before, after)) > 0.5;
    let has_values =
        compute_share(&pairs, |(before, after)| page.is_value(before) && page.is_value(after)) >= 0.5;
    let min_pair_count = if has_values {
        MIN_UNRULED_GUTTER_LINE_COUNT.min(line_count).max(2)
    } else {
        (line_count / 2 + 1).max(2)
    };
    pairs.len() >= min_pair_count && !is_list
}
