//! The x ranges that the lines of a run occupy, and how another line fits them.

use crate::page::{Line, Phrase};

/// A gutter that a phrase narrows below this width is closed.
const MIN_GUTTER_WIDTH_EM: f32 = 0.3;
/// Entries of one column share their left edge, right edge or center within this distance.
const ALIGNMENT_TOLERANCE_EM: f32 = 0.5;

/// The x range of one column.
#[derive(Debug, Clone, Copy)]
pub struct Band {
    pub left: f32,
    pub right: f32,
    /// The left and right of the latest entry.
    latest: (f32, f32),
}

/// How the phrases of a line lie in the columns.
#[derive(Debug, Clone, Copy, Default)]
pub struct Fit {
    /// The gutters that a phrase covers.
    pub closed_gutter_count: usize,
    /// The phrases that line up with the entries of a column.
    pub aligned_count: usize,
    /// The phrases in the gutters or beside all columns.
    pub outside_count: usize,
    /// Whether the line has text in the first column, or before it.
    pub has_stub: bool,
}

/// Disjoint bands from left to right. There is always at least one.
#[derive(Debug, Clone)]
pub struct Profile {
    pub bands: Vec<Band>,
}

impl Profile {
    pub fn new(line: &Line) -> Self {
        let mut profile = Self { bands: Vec::with_capacity(line.phrases.len()) };
        profile.add(line);
        profile
    }

    pub fn gutter_count(&self) -> usize {
        self.bands.len() - 1
    }

    pub fn left(&self) -> f32 {
        self.bands[0].left
    }

    pub fn right(&self) -> f32 {
        self.bands[self.bands.len() - 1].right
    }

    /// Returns the range of bands that `phrase` touches. When it is empty, it tells where the phrase lies.
    fn find_bands(&self, phrase: &Phrase) -> std::ops::Range<usize> {
        let margin = phrase.font_size * MIN_GUTTER_WIDTH_EM;
        let start = self.bands.partition_point(|band| band.right < phrase.bounds.left - margin);
        start..start + self.bands[start..].partition_point(|band| band.left <= phrase.bounds.right + margin)
    }

    pub fn measure_fit(&self, line: &Line) -> Fit {
        let mut fit = Fit { has_stub: line.bounds.left <= self.bands[0].right, ..Fit::default() };
        for phrase in &line.phrases {
            match &self.bands[self.find_bands(phrase)] {
                [] => fit.outside_count += 1,
                [band] => fit.aligned_count += usize::from(is_aligned(band, phrase)),
                bands => fit.closed_gutter_count += bands.len() - 1,
            }
        }
        fit
    }

    /// Widens the bands to the phrases of `line`, except those that span a gutter.
    pub fn add(&mut self, line: &Line) {
        for phrase in &line.phrases {
            let (left, right) = (phrase.bounds.left, phrase.bounds.right);
            let range = self.find_bands(phrase);
            match &mut self.bands[range.clone()] {
                [] => self.bands.insert(range.start, Band { left, right, latest: (left, right) }),
                [band] => {
                    *band = Band {
                        left: band.left.min(left),
                        right: band.right.max(right),
                        latest: (left, right),
                    }
                }
                _ => {}
            }
        }
    }
}

fn is_aligned(band: &Band, phrase: &Phrase) -> bool {
    [(band.left, band.right), band.latest]
        .iter()
        .any(|&(left, right)| phrase.measure_misalignment_em(left, right) < ALIGNMENT_TOLERANCE_EM)
}
