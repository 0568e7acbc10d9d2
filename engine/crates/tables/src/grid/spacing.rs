//! Measures the vertical rhythm of a table's body.

use plainleaf_model::compute_median;

use super::fragments::GridLine;
use crate::statistics::compute_share;

/// Lines closer than this overlap, so they are cells of one row that are centered vertically.
pub const MAX_OVERLAP_PITCH_EM: f32 = 0.85;
/// The widest leading of wrapped text in a cell.
pub const MAX_LEADING_EM: f32 = 1.6;
/// Cell padding adds at least this to the leading. Less is rounding, or the error of OCR boxes.
const MIN_PADDING_EM: f32 = 0.15;
const MIN_OCR_PADDING_EM: f32 = 0.3;

/// Cells that wrap differ in length, so fewer of their lines than this share have text in every column.
const MIN_SINGLE_LINE_ROW_SHARE: f32 = 0.85;
const MIN_SINGLE_LINE_ROW_COUNT: usize = 5;
/// A line of wrapped prose has more words than this.
const MAX_SHORT_LABEL_WORD_COUNT: usize = 2;

pub struct Spacing {
    /// A greater pitch than this separates rows.
    pub max_leading_em: f32,
    /// Whether the rows are farther apart than the lines of a cell, so that the pitch alone tells them apart.
    pub is_padded: bool,
    /// Whether nearly every line has a short entry and fills all columns, so that the cells do not wrap.
    pub has_single_line_rows: bool,
}

impl Spacing {
    pub fn measure(lines: &[GridLine], column_count: usize, is_recognized: bool) -> Self {
        let padding_em = if is_recognized { MIN_OCR_PADDING_EM } else { MIN_PADDING_EM };
        let pitches = collect_column_pitches(lines, column_count);
        let tightest = pitches.iter().copied().fold(MAX_LEADING_EM, f32::min);
        let leading = compute_median(
            pitches.into_iter().filter(|&pitch| pitch < (tightest + padding_em).min(MAX_LEADING_EM)),
        );
        let max_leading_em = leading.map_or(MAX_LEADING_EM, |leading| leading + padding_em);

        let is_full = |line: &GridLine| line.has_stub() && line.fragments.len() * 2 > column_count;
        let (mut tight_count, mut padded_count) = (0, 0);
        for pair in lines.windows(2) {
            let has_value = pair[1].fragments[1..].iter().any(|fragment| fragment.is_value);
            let pitch_em = pair[1].measure_pitch_em(&pair[0]);
            if pitch_em > max_leading_em {
                padded_count += 1;
            } else if pitch_em > MAX_OVERLAP_PITCH_EM
                && is_full(&pair[1])
                && (has_value
                    || (is_full(&pair[0])
                        && pair[1].fragments.len() == column_count
                        && !pair[1].starts_lowercase))
            {
                tight_count += 1;
            }
        }
        let is_complete_row = |line: &GridLine| {
            line.fragments.len() == column_count
                && line
                    .fragments
                    .iter()
                    .any(|fragment| fragment.phrase.word_count() <= MAX_SHORT_LABEL_WORD_COUNT)
        };
        Self {
            max_leading_em,
            is_padded: padded_count > tight_count * 2,
            has_single_line_rows: lines.len() >= MIN_SINGLE_LINE_ROW_COUNT
                && compute_share(lines, is_complete_row) >= MIN_SINGLE_LINE_ROW_SHARE,
        }
    }
}

/// Returns the pitch from each line to the nearest line above it that has text in one of its columns.
fn collect_column_pitches(lines: &[GridLine], column_count: usize) -> Vec<f32> {
    let mut previous: Vec<Option<&GridLine>> = vec![None; column_count];
    let mut pitches = Vec::with_capacity(lines.len());
    for line in lines {
        let above =
            line.fragments.iter().filter_map(|fragment| previous[fragment.first_column].replace(line));
        let pitch_em = above.map(|above| line.measure_pitch_em(above)).reduce(f32::min);
        pitches.extend(pitch_em.filter(|&pitch_em| pitch_em > MAX_OVERLAP_PITCH_EM));
    }
    pitches
}
