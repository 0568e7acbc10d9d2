//! Merges rules and the edges of shading into long segments that can be looked up by position.

use std::ops::Range;

use plainleaf_model::{PageContent, Rect};

use super::shading;
use crate::text;

/// Pieces of one ruling differ in position, or stop short of each other, by up to a line width.
pub const RULING_TOLERANCE: f32 = 2.0;
/// Anything shorter is a corner piece, a tick mark or part of a glyph.
const MIN_SEGMENT_LENGTH: f32 = 5.0;

/// A horizontal segment at y = `position` from x = `start` to `end`, or a vertical one with the axes swapped.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Segment {
    pub position: f32,
    pub start: f32,
    pub end: f32,
}

impl Segment {
    pub fn covers(&self, coordinate: f32) -> bool {
        self.start <= coordinate && coordinate <= self.end
    }

    pub fn measure_overlap(&self, start: f32, end: f32) -> f32 {
        self.end.min(end) - self.start.max(start)
    }
}

/// Segments of one orientation.
#[derive(Debug, Default)]
pub struct Rulings {
    /// Sorted by position, then by start. Segments of equal position are disjoint.
    pub segments: Vec<Segment>,
    /// The position and the range in `segments` of each set of collinear segments.
    tracks: Vec<(f32, Range<usize>)>,
}

impl Rulings {
    /// Joins the `pieces` that are collinear and adjacent within `tolerance`.
    pub fn merge(mut pieces: Vec<Segment>, tolerance: f32) -> Self {
        pieces.sort_unstable_by(|first, second| first.position.total_cmp(&second.position));
        let mut rulings = Self::default();
        let mut remaining = pieces.as_mut_slice();
        while let Some(&Segment { position, .. }) = remaining.first() {
            let count = 1 + remaining[1..].partition_point(|piece| piece.position - position <= tolerance);
            let (track, rest) = remaining.split_at_mut(count);
            rulings.push_track(track, tolerance);
            remaining = rest;
        }
        rulings
    }

    fn push_track(&mut self, pieces: &mut [Segment], tolerance: f32) {
        let position = pieces[pieces.len() / 2].position;
        pieces.sort_unstable_by(|first, second| first.start.total_cmp(&second.start));
        let first_index = self.segments.len();
        let mut pieces = pieces.iter().peekable();
        while let Some(&Segment { start, mut end, .. }) = pieces.next() {
            while let Some(piece) = pieces.next_if(|piece| piece.start <= end + tolerance) {
                end = end.max(piece.end);
            }
            if end - start >= MIN_SEGMENT_LENGTH {
                self.segments.push(Segment { position, start, end });
            }
        }
        if self.segments.len() > first_index {
            self.tracks.push((position, first_index..self.segments.len()));
        }
    }

    /// Returns the indexes of the segments positioned within `positions` that touch `extent`.
    pub fn find_indexes(&self, positions: Range<f32>, extent: Range<f32>) -> impl Iterator<Item = usize> {
        let first_track = self.tracks.partition_point(|(position, _)| *position < positions.start);
        self.tracks[first_track..]
            .iter()
            .take_while(move |(position, _)| *position <= positions.end)
            .flat_map(move |(_, indexes)| {
                let skipped =
                    self.segments[indexes.clone()].partition_point(|segment| segment.end < extent.start);
                (indexes.start + skipped..indexes.end)
                    .take_while(move |&index| self.segments[index].start <= extent.end)
            })
    }

    pub fn find(&self, positions: Range<f32>, extent: Range<f32>) -> impl Iterator<Item = &Segment> {
        self.find_indexes(positions, extent).map(|index| &self.segments[index])
    }

    /// Whether a segment positioned from `min_position` to `max_position` covers `coordinate`.
    pub fn crosses(&self, min_position: f32, max_position: f32, coordinate: f32) -> bool {
        !self.tracks.is_empty()
            && self.find(min_position..max_position, coordinate..coordinate).next().is_some()
    }
}

/// Returns the horizontal and the vertical rulings of `content`.
pub fn collect_rulings(content: &PageContent, filler_words: &[u32]) -> (Rulings, Rulings) {
    let to_horizontal =
        |bounds: Rect| Segment { position: bounds.center_y(), start: bounds.left, end: bounds.right };
    let to_vertical =
        |bounds: Rect| Segment { position: bounds.center_x(), start: bounds.top, end: bounds.bottom };
    let (mut horizontal, mut vertical) = shading::find_visible_edges(&content.shapes);
    for rule in &content.rules {
        let bounds = rule.bounds;
        if rule.is_horizontal() {
            horizontal.push(to_horizontal(bounds));
        } else {
            vertical.push(to_vertical(bounds));
        }
    }
    for word in filler_words.iter().map(|&index| &content.words[index as usize]) {
        match content.get_word_text(word) {
            text if text::is_typed_rule(text) => horizontal.push(to_horizontal(word.bounds)),
            text if text::is_bar(text) => vertical.push(to_vertical(word.bounds)),
            _ => {}
        }
    }
    (Rulings::merge(horizontal, RULING_TOLERANCE), Rulings::merge(vertical, RULING_TOLERANCE))
}
