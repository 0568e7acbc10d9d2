//! Groups phrases by baseline.

use plainleaf_model::Rect;

use super::Phrase;

/// Baselines of one line differ by OCR jitter or mixed fonts. Vertically centered cells are offset by half a
/// line, about 0.6 em, and stay apart.
const MAX_BASELINE_OFFSET_EM: f32 = 0.4;
/// Lowercase letters are about 0.6 em tall at most.
const HALF_X_HEIGHT_EM: f32 = 0.3;
/// Text that is larger by more than this ratio, such as a drop cap, does not widen the tolerance further.
const MAX_SIZE_RATIO: f32 = 1.5;

/// Phrases that share a baseline.
#[derive(Debug, Clone)]
pub struct Line {
    /// From left to right, and never empty.
    pub phrases: Vec<Phrase>,
    pub bounds: Rect,
    pub baseline: f32,
    pub font_size: f32,
}

impl Line {
    /// Returns `None` when `phrases` is empty.
    pub fn new(mut phrases: Vec<Phrase>) -> Option<Self> {
        let Phrase { baseline, font_size, .. } = *phrases.get(phrases.len() / 2)?;
        phrases.sort_by(|first, second| first.bounds.left.total_cmp(&second.bounds.left));
        let bounds = Rect::enclose(phrases.iter().map(|phrase| phrase.bounds))?;
        Some(Self { phrases, bounds, baseline, font_size })
    }

    /// The y halfway up a lowercase letter. No rule that separates lines passes through it.
    pub fn middle(&self) -> f32 {
        self.baseline - self.font_size * HALF_X_HEIGHT_EM
    }

    pub fn has_gutter(&self) -> bool {
        self.phrases.len() > 1
    }

    /// Returns the phrases that overlap the x range of `bounds`.
    pub fn find_overlapping(&self, bounds: Rect) -> &[Phrase] {
        let rest = &self.phrases[self.phrases.partition_point(|phrase| phrase.bounds.right <= bounds.left)..];
        &rest[..rest.partition_point(|phrase| phrase.bounds.left < bounds.right)]
    }

    /// Returns the phrases nearest to `x` on its left and on its right.
    pub fn find_neighbors(&self, x: f32) -> (Option<&Phrase>, Option<&Phrase>) {
        let index = self.phrases.partition_point(|phrase| phrase.bounds.center_x() < x);
        (self.phrases[..index].last(), self.phrases.get(index))
    }

    /// The blank height between this line and `other`, in em.
    pub fn measure_gap_em(&self, other: &Self) -> f32 {
        -self.bounds.vertical_overlap(&other.bounds) / self.font_size.min(other.font_size)
    }
}

/// Returns the lines of `phrases` from top to bottom.
pub fn group_lines(mut phrases: Vec<Phrase>) -> Vec<Line> {
    phrases.sort_by(|first, second| first.baseline.total_cmp(&second.baseline));
    let mut lines = Vec::new();
    let mut remaining = phrases.as_slice();
    while let Some(first) = remaining.first() {
        let shares_baseline = |phrase: &&Phrase| {
            phrase.baseline - first.baseline
                <= first.font_size.max(phrase.font_size).min(first.font_size * MAX_SIZE_RATIO)
                    * MAX_BASELINE_OFFSET_EM
        };
        let (line, rest) = remaining.split_at(1 + remaining[1..].iter().take_while(shares_baseline).count());
        lines.extend(Line::new(line.to_vec()));
        remaining = rest;
    }
    lines
}

pub fn compute_bounds(lines: &[Line]) -> Rect {
    Rect::enclose(lines.iter().map(|line| line.bounds)).unwrap_or_default()
}

/// Whether the cells of line `index` are vertically centered beside a cell of two lines, which are its neighbors.
pub fn is_centered_row(lines: &[Line], index: usize) -> bool {
    let Some([above, row, below]) = index.checked_sub(1).and_then(|start| lines.get(start..index + 2)) else {
        return false;
    };
    let ([first], [second]) = (&above.phrases[..], &below.phrases[..]) else { return false };
    row.has_gutter() && row.phrases.iter().all(|cell| cell.is_beside(first) && cell.is_beside(second))
}
