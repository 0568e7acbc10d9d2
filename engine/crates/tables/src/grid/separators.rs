//! Finds the horizontal rulings between consecutive lines.

use super::fragments::{Column, GridLine};
use crate::page::{PageIndex, Segment};

/// An underline lies within this distance below the baseline and ends within it of the text.
const UNDERLINE_TOLERANCE_EM: f32 = 0.3;

/// The rulings above a line.
#[derive(Debug, Clone, Default)]
pub struct Separator {
    pub segments: Vec<Segment>,
    /// Bit `n` is set when a segment covers column `n`.
    column_mask: u128,
    pub covers_all_columns: bool,
}

impl Separator {
    pub const MAX_COLUMN_COUNT: usize = u128::BITS as usize;

    pub fn covers(&self, column: usize) -> bool {
        self.column_mask & (1 << column) != 0
    }

    pub fn is_present(&self) -> bool {
        self.column_mask != 0
    }
}

/// Returns the separator above each of `lines`. That of the first line is empty.
pub fn find_separators(page: &PageIndex, lines: &[GridLine], columns: &[Column]) -> Vec<Separator> {
    let extent = columns[0].left..columns[columns.len() - 1].right;
    let find_between = |pair: &[GridLine]| {
        let segments: Vec<Segment> = page
            .horizontal_rulings
            .find(pair[0].middle..pair[1].middle, extent.clone())
            .filter(|segment| !is_underline(segment, &pair[0]))
            .copied()
            .collect();
        let column_mask = (0..columns.len())
            .filter(|&index| segments.iter().any(|segment| segment.covers(columns[index].center())))
            .fold(0_u128, |mask, index| mask | 1 << index);
        Separator {
            segments,
            column_mask,
            covers_all_columns: column_mask.count_ones() as usize == columns.len(),
        }
    };
    std::iter::once(Separator::default()).chain(lines.windows(2).map(find_between)).collect()
}

fn is_underline(segment: &Segment, line: &GridLine) -> bool {
    let tolerance = line.font_size * UNDERLINE_TOLERANCE_EM;
    segment.position < line.baseline + tolerance
        && line.fragments.iter().any(|fragment| {
            let bounds = fragment.phrase.bounds.expand(tolerance);
            bounds.left < segment.start && segment.end < bounds.right
        })
}
