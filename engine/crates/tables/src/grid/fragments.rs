//! Assigns the text of each line to columns.

use std::ops::Range;

use plainleaf_model::compute_median;

use super::columns::Edge;
use crate::page::{Line, PageIndex, Phrase};
use crate::text;

/// Entries of one column line up within this distance.
const ALIGNMENT_TOLERANCE_EM: f32 = 0.3;

/// The text that one line has in one cell.
#[derive(Debug, Clone, Copy)]
pub struct Fragment {
    pub phrase: Phrase,
    pub first_column: usize,
    pub last_column: usize,
    pub is_value: bool,
}

impl Fragment {
    pub fn is_spanning(&self) -> bool {
        self.last_column > self.first_column
    }

    pub fn shares_column_with(&self, other: &Self) -> bool {
        self.first_column <= other.last_column && other.first_column <= self.last_column
    }
}

/// A line divided at the column edges.
#[derive(Debug, Clone)]
pub struct GridLine {
    /// From left to right, and never empty.
    pub fragments: Vec<Fragment>,
    pub baseline: f32,
    pub middle: f32,
    pub font_size: f32,
    /// Whether any fragment starts with a lowercase letter, as wrapped text does.
    pub starts_lowercase: bool,
}

impl GridLine {
    pub fn get_fragment(&self, column: usize) -> Option<&Fragment> {
        let index = self.fragments.partition_point(|fragment| fragment.first_column < column);
        self.fragments.get(index).filter(|fragment| fragment.first_column == column)
    }

    /// Whether the line has text in the first column, which holds the row labels.
    pub fn has_stub(&self) -> bool {
        self.fragments[0].first_column == 0
    }

    /// Whether the line has a row label and further cells.
    pub fn is_labeled(&self) -> bool {
        self.has_stub() && self.fragments.len() > 1
    }

    /// The distance between the baselines of this line and `other`, in em.
    pub fn measure_pitch_em(&self, other: &Self) -> f32 {
        (self.baseline - other.baseline).abs() / self.font_size.max(other.font_size)
    }
}

/// Where the entries of a column are.
#[derive(Debug, Clone, Copy)]
pub struct Column {
    /// The median left and right of the entries.
    pub left: f32,
    pub right: f32,
    /// The width of the widest entry.
    pub max_width: f32,
    /// Whether most entries are values.
    pub has_values: bool,
}

impl Column {
    pub fn center(&self) -> f32 {
        (self.left + self.right) / 2.0
    }
}

/// Measures each column from the phrases that lie inside it.
pub fn measure_columns(page: &PageIndex, lines: &[Line], edges: &[Edge]) -> Vec<Column> {
    let mut entries: Vec<Vec<&Phrase>> = vec![Vec::new(); edges.len() + 1];
    for phrase in lines.iter().flat_map(|line| &line.phrases) {
        let (first, last) = find_columns(phrase, edges);
        if first == last {
            entries[first].push(phrase);
        }
    }
    let measure = |(index, phrases): (usize, &Vec<&Phrase>)| {
        let fallback = edges[index.min(edges.len() - 1)].center();
        Column {
            left: compute_median(phrases.iter().map(|phrase| phrase.bounds.left)).unwrap_or(fallback),
            right: compute_median(phrases.iter().map(|phrase| phrase.bounds.right)).unwrap_or(fallback),
            max_width: phrases.iter().map(|phrase| phrase.bounds.width()).fold(0.0, f32::max),
            has_values: phrases.iter().filter(|phrase| page.is_value(phrase)).count() * 2
                >= phrases.len().max(1),
        }
    };
    entries.iter().enumerate().map(measure).collect()
}

pub fn split_line(page: &PageIndex, line: &Line, edges: &[Edge], columns: &[Column]) -> GridLine {
    let mut fragments: Vec<Fragment> = Vec::with_capacity(line.phrases.len());
    let mut push = |phrase: Phrase| {
        let (first_column, last_column) = find_columns(&phrase, edges);
        let is_value = page.is_value(&phrase);
        match fragments.last_mut() {
            // Wide spaces of justified text split a cell's line into several phrases.
            Some(last) if last.first_column == first_column && last.phrase.end == phrase.start => {
                last.phrase.append(&phrase);
                last.last_column = last.last_column.max(last_column);
                last.is_value &= is_value;
            }
            _ => fragments.push(Fragment { phrase, first_column, last_column, is_value }),
        }
    };
    for phrase in &line.phrases {
        let (first, last) = find_columns(phrase, edges);
        let mut remaining = *phrase;
        for column in first..last {
            if let Some(position) =
                find_cell_break(page, &remaining, &edges[column], &columns[column..=column + 1], line)
            {
                push(page.slice_phrase(remaining.start..position));
                remaining = page.slice_phrase(position..remaining.end);
            }
        }
        push(remaining);
    }
    fragments.sort_by_key(|fragment| fragment.first_column);
    let starts_lowercase =
        fragments.iter().any(|fragment| text::starts_lowercase(page.get_text(fragment.phrase.start)));
    GridLine {
        fragments,
        starts_lowercase,
        baseline: line.baseline,
        middle: line.middle(),
        font_size: line.font_size,
    }
}

/// Gives all `lines` their median size. Sizes from OCR are estimates whose error would hide the row pitch.
pub fn equalize_font_sizes(lines: &mut [GridLine]) {
    if let Some(font_size) = compute_median(lines.iter().map(|line| line.font_size)) {
        lines.iter_mut().for_each(|line| line.font_size = font_size);
    }
}

/// Returns the first and the last column that `phrase` reaches into.
fn find_columns(phrase: &Phrase, edges: &[Edge]) -> (usize, usize) {
    let inset = (phrase.font_size * ALIGNMENT_TOLERANCE_EM).min(phrase.bounds.width() / 2.0);
    let first = edges.partition_point(|edge| edge.left < phrase.bounds.left + inset);
    let last = edges.partition_point(|edge| edge.right < phrase.bounds.right - inset);
    if first <= last {
        return (first, last);
    }
    let nearest = edges.partition_point(|edge| edge.center() < phrase.bounds.center_x());
    (nearest, nearest)
}

/// Returns the position of the word that starts the second cell, when `phrase` is two tightly set cells on either
/// side of `edge` and not one spanning cell.
fn find_cell_break(
    page: &PageIndex,
    phrase: &Phrase,
    edge: &Edge,
    columns: &[Column],
    line: &Line,
) -> Option<usize> {
    let tolerance = phrase.font_size * ALIGNMENT_TOLERANCE_EM;
    (phrase.start + 1..phrase.end).find(|&position| {
        let (before, after) = (page.get_word(position - 1).bounds, page.get_word(position).bounds);
        let is_on_edge = before.right < edge.right + tolerance && after.left > edge.left - tolerance;
        if !is_on_edge || page.get_word(position).is_attached {
            return false;
        }
        let fits_column = |positions: Range<usize>, column: &Column| {
            positions.map(|position| page.get_word(position).bounds).any(|word| {
                (word.left - column.left).abs() < tolerance || (word.right - column.right).abs() < tolerance
            })
        };
        let is_aligned = fits_column(phrase.start..position, &columns[0])
            && fits_column(position..phrase.end, &columns[1])
            && ((before.right - columns[0].right).abs() < tolerance
                || (after.left - columns[1].left).abs() < tolerance);
        let are_numbers =
            text::is_number(page.get_text(position - 1)) && text::is_number(page.get_text(position));
        // The longest label of a list of amounts leaves no more than a space before its amount.
        let is_final_amount = position + 1 == phrase.end
            && columns[1].has_values
            && text::is_amount(page.get_text(position))
            && (after.right - columns[1].right).abs() < tolerance;
        (is_final_amount && !edge.is_ruled)
            || (line.has_gutter() && ((is_aligned && !edge.is_ruled) || are_numbers))
    })
}
