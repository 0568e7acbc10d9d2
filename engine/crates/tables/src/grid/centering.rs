//! Finds the rows of a table whose cells are centered vertically, so that wrapped text surrounds its row's values.

use super::Layout;
use super::fragments::GridLine;
use super::spacing::{MAX_OVERLAP_PITCH_EM, Spacing};

/// A centered cell extends equally far above and below the row's values, within this distance.
const SYMMETRY_TOLERANCE_EM: f32 = 0.3;

/// A centered cell has no more lines than this above its row's values.
const MAX_CELL_LINE_COUNT: usize = 10;

/// Returns whether each of `lines` starts a row, or `None` when the cells are not centered.
pub fn find_centered_row_starts(layout: &Layout, spacing: &Spacing, lines: &[GridLine]) -> Option<Vec<bool>> {
    let has_value = |line: &GridLine| {
        line.fragments
            .iter()
            .any(|fragment| fragment.is_value && layout.columns[fragment.first_column].has_values)
    };
    let mut starts = vec![false; lines.len()];
    let mut has_evidence = false;
    let mut start = 0;
    while start < lines.len() {
        let center =
            (start..lines.len()).take(MAX_CELL_LINE_COUNT).find(|&index| has_value(&lines[index]))?;
        starts[start] = true;
        let Some(end) = find_mirrored_line(lines, start, center).filter(|&end| {
            // Lines that fill every column are rows of their own.
            let fills_row = |line: &GridLine| line.fragments.len() == layout.columns.len();
            let is_one_row = center == start || !lines[start..=end].iter().all(fills_row);
            is_one_row
                && !lines[center + 1..=end].iter().any(has_value)
                && lines[start..=end]
                    .windows(2)
                    .all(|pair| pair[1].measure_pitch_em(&pair[0]) <= spacing.max_leading_em)
        }) else {
            // A section label is a row without values.
            let is_section_label = lines[start].has_stub() && lines[start].fragments.len() == 1;
            start = is_section_label.then_some(start + 1)?;
            continue;
        };
        // Top-aligned rows of equal height are symmetric too, but never begin above their values or between lines.
        has_evidence |= center > start
            && (start == 0
                || lines[center].starts_lowercase
                || lines[center].measure_pitch_em(&lines[center - 1]) < MAX_OVERLAP_PITCH_EM);
        if center > start && lines[start].starts_lowercase {
            return None;
        }
        start = end + 1;
    }
    has_evidence.then_some(starts)
}

/// Returns the line that is as far below line `center` as line `start` is above it.
fn find_mirrored_line(lines: &[GridLine], start: usize, center: usize) -> Option<usize> {
    let baseline = 2.0 * lines[center].baseline - lines[start].baseline;
    let tolerance = lines[center].font_size * SYMMETRY_TOLERANCE_EM;
    let index = center + lines[center..].partition_point(|line| line.baseline < baseline - tolerance);
    lines.get(index).filter(|line| line.baseline <= baseline + tolerance).map(|_| index)
}
