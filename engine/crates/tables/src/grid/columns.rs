//! Finds the column edges of a candidate from its vertical rulings and its whitespace.

use super::gutters::{divides_ruled_column, remove_false_gutters};
use crate::framed::Frame;
use crate::page::{Line, PageIndex, Phrase, is_centered_row};

/// Spanning headers and overlong labels cross a gutter in fewer lines than this share of its columns' lines.
const MAX_CROSSING_SHARE: f32 = 0.4;
/// A narrower channel is an accident of word spacing.
const MIN_GUTTER_WIDTH_EM: f32 = 0.25;
/// A spreadsheet leaves only its cell padding between a right-aligned number and the next left-aligned label.
const MIN_CLEAR_GUTTER_WIDTH: f32 = 0.5;

/// Spanning headers take no more lines than this.
const MAX_SPANNING_HEADER_LINE_COUNT: usize = 3;

/// The x range between two columns: a gutter, or one or more vertical rulings.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Edge {
    pub left: f32,
    pub right: f32,
    pub is_ruled: bool,
}

impl Edge {
    pub fn center(&self) -> f32 {
        (self.left + self.right) / 2.0
    }

    pub fn is_ruled_at(&self, page: &PageIndex, y: f32) -> bool {
        self.is_ruled && page.vertical_rulings.crosses(self.left, self.right, y)
    }
}

/// Returns the edges between the columns of `lines`, from left to right.
pub fn find_edges(page: &PageIndex, lines: &[Line], frame: Option<&Frame>) -> Vec<Edge> {
    let mut gutters = find_gutters(lines);
    let Some(frame) = frame else {
        remove_false_gutters(page, lines, &mut gutters);
        return gutters;
    };
    let mut edges = find_ruled_edges(lines, frame);
    gutters.retain(|gutter| divides_ruled_column(page, lines, gutter, &edges));
    edges.extend(gutters);
    edges.sort_by(|first, second| first.left.total_cmp(&second.left));
    edges
}

/// Rulings with no text between them, such as a double rule, form one edge.
fn find_ruled_edges(lines: &[Line], frame: &Frame) -> Vec<Edge> {
    let mut positions: Vec<f32> = frame.dividers.iter().map(|divider| divider.position).collect();
    positions.dedup();
    let mut has_text = vec![false; positions.len() + 1];
    let mut crossing = Vec::new();
    for phrase in lines.iter().flat_map(|line| &line.phrases) {
        let inset = (phrase.font_size / 2.0).min(phrase.bounds.width() / 2.0);
        let first = positions.partition_point(|&x| x < phrase.bounds.left + inset);
        let last = positions.partition_point(|&x| x < phrase.bounds.right - inset);
        if last <= first {
            has_text[first] = true;
        } else {
            crossing.push(first..=last);
        }
    }
    for columns in crossing {
        if !has_text[columns.clone()].contains(&true) {
            has_text[*columns.start()] = true;
        }
    }
    let text_columns: Vec<usize> = (0..has_text.len()).filter(|&column| has_text[column]).collect();
    text_columns
        .windows(2)
        .map(|pair| Edge { left: positions[pair[0]], right: positions[pair[1] - 1], is_ruled: true })
        .collect()
}

/// Returns the valleys of the profile that counts the phrases covering each x.
fn find_gutters(lines: &[Line]) -> Vec<Edge> {
    let profile = compute_profile(lines);
    let min_width = lines.first().map_or(0.0, |line| line.font_size) * MIN_GUTTER_WIDTH_EM;
    let mut gutters = Vec::new();
    let mut peak = 0;
    // The lowest step since `peak`, with its depth.
    let mut valley: Option<(Edge, i32)> = None;
    for pair in profile.windows(2) {
        let ((left, depth), (right, _)) = (pair[0], pair[1]);
        let is_valley_between =
            |floor: i32, peak: i32| floor as f32 <= peak.min(depth) as f32 * MAX_CROSSING_SHARE;
        if let Some((edge, floor)) = valley
            && depth > floor
            && is_valley_between(floor, peak)
        {
            gutters.push(edge);
            (peak, valley) = (depth, None);
        } else if depth >= peak {
            (peak, valley) = (depth, None);
        } else if right - left >= if depth == 0 { MIN_CLEAR_GUTTER_WIDTH } else { min_width }
            && valley.is_none_or(|(edge, floor)| {
                depth < floor || (depth == floor && right - left > edge.right - edge.left)
            })
        {
            valley = Some((Edge { left, right, is_ruled: false }, depth));
        }
    }
    gutters
}

/// Returns each x at which the number of covering phrases changes, with the new number.
/// Phrases that may span columns do not count: one with no cells beside it, and a header over a gap of a fuller line.
fn compute_profile(lines: &[Line]) -> Vec<(f32, i32)> {
    let top_lines = &lines[..lines.len().min(MAX_SPANNING_HEADER_LINE_COUNT + 1)];
    let is_spanning_header = |index: usize, phrase: &Phrase| {
        let mut fuller_lines =
            top_lines.iter().skip(index + 1).filter(|below| below.phrases.len() > lines[index].phrases.len());
        fuller_lines.any(|below| below.find_overlapping(phrase.bounds).len() > 1)
    };
    let is_in_centered_row =
        |index: usize| is_centered_row(lines, index + 1) || is_centered_row(lines, index.saturating_sub(1));
    let mut steps: Vec<(f32, i32)> = Vec::new();
    for (index, line) in
        lines.iter().enumerate().filter(|&(index, line)| line.has_gutter() || is_in_centered_row(index))
    {
        let phrases = line.phrases.iter().filter(|phrase| !is_spanning_header(index, phrase));
        steps.extend(phrases.flat_map(|phrase| [(phrase.bounds.left, 1), (phrase.bounds.right, -1)]));
    }
    steps.sort_unstable_by(|first, second| first.0.total_cmp(&second.0));
    let mut depth = 0;
    for step in &mut steps {
        depth += step.1;
        step.1 = depth;
    }
    steps
}
