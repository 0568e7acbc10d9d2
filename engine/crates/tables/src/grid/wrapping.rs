//! Decides which lines start a row where no ruling tells.

use super::Layout;
use super::fragments::{Fragment, GridLine};
use crate::page::PageIndex;
use crate::statistics::compute_median;
use crate::text;

/// Lines closer than this overlap, so they are cells of one row that are centered vertically.
const MAX_OVERLAP_PITCH_EM: f32 = 0.85;
/// The widest leading of wrapped text in a cell.
const MAX_LEADING_EM: f32 = 1.65;
/// Cell padding makes the pitch between rows at least this multiple of the leading.
const MIN_PADDED_PITCH_RATIO: f32 = 1.17;

/// How a line relates to the line above it.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum RowBreak {
    /// The line continues the row.
    None,
    /// Nothing suggests that the line continues the row.
    Weak,
    /// The line has a label of its own and follows a blank gap.
    Gap,
    /// The line has a label and values of its own.
    Record,
}

/// The vertical rhythm of a table's body.
pub struct Spacing {
    /// A greater pitch than this separates rows.
    max_leading_em: f32,
    /// Whether the rows are farther apart than the lines of a cell, so that the pitch alone tells them apart.
    is_padded: bool,
}

impl Spacing {
    pub fn measure(lines: &[GridLine], column_count: usize) -> Self {
        let mut previous: Vec<Option<&GridLine>> = vec![None; column_count];
        let mut pitches = Vec::new();
        for line in lines {
            let above =
                line.fragments.iter().filter_map(|fragment| previous[fragment.first_column].replace(line));
            pitches.extend(above.map(|above| line.measure_pitch_em(above)).reduce(f32::min));
        }
        let tightest =
            pitches.iter().copied().filter(|&pitch| pitch > MAX_OVERLAP_PITCH_EM).fold(f32::MAX, f32::min);
        let leading = compute_median(
            pitches.iter().copied().filter(|&pitch| pitch < tightest * MIN_PADDED_PITCH_RATIO),
        );
        let max_leading_em = (leading.unwrap_or(tightest) * MIN_PADDED_PITCH_RATIO).min(MAX_LEADING_EM);

        let is_full = |line: &GridLine| line.has_stub() && line.fragments.len() * 2 > column_count;
        let (mut tight_count, mut padded_count) = (0, 0);
        for pair in lines.windows(2) {
            if pair[1].measure_pitch_em(&pair[0]) > max_leading_em {
                padded_count += 1;
            } else if is_full(&pair[1])
                && (is_full(&pair[0]) || pair[1].fragments[1..].iter().any(|fragment| fragment.is_value))
            {
                tight_count += 1;
            }
        }
        Self { max_leading_em, is_padded: padded_count > tight_count * 2 }
    }
}

/// Returns the break above each of `lines`. That of the first line is [`RowBreak::None`].
pub fn find_row_breaks(
    page: &PageIndex,
    layout: &Layout,
    spacing: &Spacing,
    lines: &[GridLine],
) -> Vec<RowBreak> {
    let mut breaks = Vec::with_capacity(lines.len());
    // The lowest fragment of the current row in each column.
    let mut row: Vec<Option<&Fragment>> = vec![None; layout.columns.len()];
    for (index, line) in lines.iter().enumerate() {
        let row_break = match index.checked_sub(1) {
            Some(above) => {
                classify_break(page, layout, spacing, &row, line, line.measure_pitch_em(&lines[above]))
            }
            None => RowBreak::None,
        };
        if row_break != RowBreak::None {
            row.fill(None);
        }
        for fragment in &line.fragments {
            row[fragment.first_column] = Some(fragment);
        }
        breaks.push(row_break);
    }
    breaks
}

fn classify_break(
    page: &PageIndex,
    layout: &Layout,
    spacing: &Spacing,
    row: &[Option<&Fragment>],
    line: &GridLine,
    pitch_em: f32,
) -> RowBreak {
    let iter_pairs = || line.fragments.iter().filter_map(|below| Some((row[below.first_column]?, below)));
    let is_value_pair = |(above, below): &(&Fragment, &Fragment)| {
        above.is_value
            && below.is_value
            && layout.columns[below.first_column].has_values
            && !text::ends_incomplete(page.get_text(above.phrase.end - 1))
    };
    let has_second_value = iter_pairs().any(|pair| is_value_pair(&pair));
    let is_labeled = line.has_stub() && line.fragments.len() > 1;
    let is_spaced = pitch_em > spacing.max_leading_em;
    let stub_evidence =
        row[0].zip(line.get_fragment(0)).map(|(above, below)| weigh_continuation(page, layout, above, below));

    if has_second_value && (is_spaced || !spacing.is_padded || is_labeled) {
        let has_own_values = iter_pairs().any(|pair| pair.1.first_column > 0 && is_value_pair(&pair));
        let is_wrapped_stub = stub_evidence == Some(Continuation::Certain) && !is_spaced;
        return if is_labeled && has_own_values && !is_wrapped_stub {
            RowBreak::Record
        } else {
            RowBreak::Weak
        };
    }
    if is_spaced {
        return if is_labeled && row[0].is_some() && stub_evidence != Some(Continuation::Certain) {
            RowBreak::Gap
        } else {
            RowBreak::Weak
        };
    }
    if pitch_em < MAX_OVERLAP_PITCH_EM || (spacing.is_padded && stub_evidence != Some(Continuation::Excluded))
    {
        return RowBreak::None;
    }
    let row_has_cells = row[1..].iter().any(Option::is_some);
    let is_continued = match stub_evidence {
        None if line.has_stub() => iter_pairs()
            .all(|(above, below)| weigh_continuation(page, layout, above, below) >= Continuation::Possible),
        None => {
            iter_pairs().count() * 2 <= row.len()
                || iter_pairs().any(|(above, below)| {
                    weigh_continuation(page, layout, above, below) >= Continuation::Possible
                })
        }
        Some(Continuation::Excluded | Continuation::Unlikely) => false,
        Some(Continuation::Certain) => true,
        Some(Continuation::Likely) if !is_labeled || !row_has_cells => true,
        Some(Continuation::Possible) if !is_labeled || !row_has_cells => false,
        // A line that fills fewer cells than the row, each continuing the text above it, is wrapped text.
        Some(_) => {
            let is_shorter = line.fragments.len() < row.iter().flatten().count();
            let min_evidence = if is_shorter { Continuation::Possible } else { Continuation::Likely };
            iter_pairs()
                .filter(|(_, below)| below.first_column > 0)
                .all(|(above, below)| weigh_continuation(page, layout, above, below) >= min_evidence)
                && (is_shorter || iter_pairs().any(|(above, _)| page.is_prose(&above.phrase)))
        }
    };
    if is_continued { RowBreak::None } else { RowBreak::Weak }
}

/// The evidence that a fragment continues the one above it.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Continuation {
    Excluded,
    Unlikely,
    Possible,
    Likely,
    Certain,
}

fn weigh_continuation(page: &PageIndex, layout: &Layout, above: &Fragment, below: &Fragment) -> Continuation {
    let (last_word, next_word) = (page.get_word(above.phrase.end - 1), page.get_word(below.phrase.start));
    if page.is_tagged_cell(&above.phrase)
        && last_word.tag == next_word.tag
        && !page.get_word(above.phrase.start).tag.is_none()
    {
        return Continuation::Certain;
    }
    let (last_text, next_text) = (page.get_text(above.phrase.end - 1), page.get_text(below.phrase.start));
    if page.is_bold(&below.phrase) && !last_word.style.is_bold {
        return Continuation::Excluded;
    }
    if last_text.ends_with(':') || last_word.style.is_bold != next_word.style.is_bold {
        return Continuation::Unlikely;
    }
    let font_size = above.phrase.font_size;
    // Text wraps only when the next word does not fit on the line.
    let needed_width = above.phrase.bounds.width() + font_size * 0.3 + next_word.bounds.width();
    let is_full = needed_width > layout.columns[above.first_column].max_width;
    let indent = below.phrase.bounds.left - above.phrase.bounds.left;
    let starts_lowercase = text::starts_lowercase(next_text) || next_text.starts_with('(');
    let changes_case = starts_lowercase && !text::starts_lowercase(page.get_text(above.phrase.start));
    if text::ends_incomplete(last_text) || (changes_case && is_full) {
        Continuation::Certain
    } else if changes_case
        || (is_full && above.phrase.word_count() > 1 && (starts_lowercase || indent > font_size * 0.3))
    {
        Continuation::Likely
    } else if is_full && above.phrase.word_count() > 1 {
        Continuation::Possible
    } else {
        Continuation::Unlikely
    }
}
