//! Decides which lines start a row where no ruling tells.

use super::Layout;
use super::cell_order::find_row_starts;
use super::centering::find_centered_row_starts;
use super::continuation::{Continuation, OpenCell, completes_date, weigh_continuation};
use super::fragments::{Fragment, GridLine};
use super::spacing::{MAX_OVERLAP_PITCH_EM, Spacing};
use crate::page::PageIndex;
use crate::text;

/// A blank gap between rows adds at least this to the leading.
const MIN_BLANK_GAP_EM: f32 = 0.5;
/// Labels of one level start within this distance of each other.
const INDENT_TOLERANCE_EM: f32 = 0.2;

/// A line that wraps fills at least this share of its column.
const MIN_WRAPPED_WIDTH_SHARE: f32 = 0.7;

/// How a line relates to the line above it.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum RowBreak {
    /// The line continues the row.
    None,
    /// Nothing suggests that the line continues the row.
    Weak,
    /// The line also has a label of its own and further cells.
    Labeled,
    /// The line has a label of its own and follows a blank gap.
    Gap,
    /// The line has a label and values of its own.
    Record,
}

/// Returns the break above each of `lines`. That of the first line is [`RowBreak::None`].
pub fn find_row_breaks(
    page: &PageIndex,
    layout: &Layout,
    spacing: &Spacing,
    lines: &[GridLine],
) -> Vec<RowBreak> {
    if let Some(starts) = find_centered_row_starts(layout, spacing, lines) {
        let to_break =
            |(index, starts_row)| if starts_row && index > 0 { RowBreak::Record } else { RowBreak::None };
        return starts.into_iter().enumerate().map(to_break).collect();
    }
    let mut row = OpenRow { page, layout, spacing, cells: vec![None; layout.columns.len()], is_first: true };
    let drawn_starts = find_row_starts(page, lines);
    let mut breaks = Vec::with_capacity(lines.len());
    for (index, line) in lines.iter().enumerate() {
        let row_break = index.checked_sub(1).map_or(RowBreak::None, |above| {
            let row_break =
                row.classify_break(line, line.measure_pitch_em(&lines[above]), lines.get(index + 1));
            match (row_break, drawn_starts[index]) {
                (RowBreak::Record, _) | (_, Some(true)) => RowBreak::Record,
                (_, Some(false)) => RowBreak::None,
                (_, None) => row_break,
            }
        });
        if row_break != RowBreak::None {
            row.cells.fill(None);
            row.is_first = false;
        }
        for fragment in &line.fragments {
            row.cells[fragment.first_column]
                .get_or_insert(OpenCell { first: fragment, last: fragment })
                .last = fragment;
        }
        breaks.push(row_break);
    }
    mark_centered_labels(lines, &mut breaks);
    breaks
}

/// Marks as labeled each row whose label is centered beside taller cells, and so is not on its first line.
fn mark_centered_labels(lines: &[GridLine], breaks: &mut [RowBreak]) {
    let mut start = 0;
    for (index, line) in lines.iter().enumerate() {
        if breaks[index] != RowBreak::None {
            start = index;
        } else if line.has_stub() && !lines[start].has_stub() && breaks[start] == RowBreak::Weak {
            breaks[start] = RowBreak::Labeled;
        }
    }
}

/// The row that the lines so far end with.
struct OpenRow<'a> {
    page: &'a PageIndex<'a>,
    layout: &'a Layout,
    spacing: &'a Spacing,
    cells: Vec<Option<OpenCell<'a>>>,
    is_first: bool,
}

impl OpenRow<'_> {
    fn weigh(&self, fragment: &Fragment) -> Option<Continuation> {
        self.cells[fragment.first_column]
            .map(|cell| weigh_continuation(self.page, self.layout, cell, fragment))
    }

    /// Whether `fragment` is a value under a complete value. A cell holds only one.
    fn is_second_value(&self, fragment: &Fragment) -> bool {
        fragment.is_value
            && self.layout.columns[fragment.first_column].has_values
            && self.cells[fragment.first_column].is_some_and(|cell| {
                cell.last.is_value
                    && !completes_date(self.page, cell.last, fragment)
                    && !text::ends_incomplete(self.page.get_text(cell.last.phrase.end - 1))
            })
    }

    /// Whether both `line` and the row have an amount of money. A transaction has its amounts on one line,
    /// so a credit under a debit is a new row although their columns differ.
    fn has_second_amount(&self, line: &GridLine) -> bool {
        let is_amount = |fragment: &Fragment| {
            fragment.is_value
                && fragment.first_column > 0
                && self.layout.columns[fragment.first_column].has_values
                && text::is_amount(self.page.get_text(fragment.phrase.end - 1))
        };
        line.fragments.iter().any(is_amount) && self.cells.iter().flatten().any(|cell| is_amount(cell.last))
    }

    /// Whether `line` is a bold label and its plain value under another such pair, and neither of them wraps.
    /// Of two lists of fields side by side, the longer one goes on without text in the first column.
    fn is_next_field(&self, line: &GridLine) -> bool {
        let [label, value] = &line.fragments[..] else { return false };
        let starts_cell = |fragment: &Fragment, is_bold: bool| {
            self.page.is_bold(&fragment.phrase) == is_bold
                && self.cells[fragment.first_column]
                    .is_some_and(|cell| self.page.is_bold(&cell.last.phrase) == is_bold)
                && self.weigh(fragment) <= Some(Continuation::Unlikely)
        };
        !line.has_stub() && starts_cell(label, true) && starts_cell(value, false)
    }

    fn classify_break(&self, line: &GridLine, pitch_em: f32, next_line: Option<&GridLine>) -> RowBreak {
        let is_spaced = pitch_em > self.spacing.max_leading_em;
        let is_labeled = line.is_labeled();
        let label = &line.fragments[0];
        let has_new_label =
            (is_labeled || !label.is_value) && self.weigh(label) != Some(Continuation::Certain);
        if line.fragments.iter().any(|fragment| self.is_second_value(fragment)) {
            if has_new_label && line.fragments[1..].iter().any(|fragment| self.is_second_value(fragment)) {
                return RowBreak::Record;
            }
            if !self.spacing.is_padded {
                return if self.is_single_line_row(line) { RowBreak::Labeled } else { RowBreak::Weak };
            }
        }
        let starts_record = (has_new_label && self.has_second_amount(line)) || self.is_next_field(line);
        if starts_record && pitch_em > MAX_OVERLAP_PITCH_EM {
            RowBreak::Record
        } else if !is_spaced && self.is_continued_by(line, pitch_em, next_line) {
            RowBreak::None
        } else if !is_labeled || !has_new_label || text::is_bullet(self.page.get_text(label.phrase.start)) {
            RowBreak::Weak
        } else if pitch_em > self.spacing.max_leading_em + MIN_BLANK_GAP_EM && self.cells[0].is_some() {
            RowBreak::Gap
        } else {
            RowBreak::Labeled
        }
    }

    fn is_continued_by(&self, line: &GridLine, pitch_em: f32, next_line: Option<&GridLine>) -> bool {
        let stub_evidence = line.get_fragment(0).and_then(|stub| self.weigh(stub));
        let other_evidence = || {
            line.fragments
                .iter()
                .filter(|fragment| fragment.first_column > 0)
                .filter_map(|fragment| self.weigh(fragment))
        };
        if pitch_em < MAX_OVERLAP_PITCH_EM {
            return true;
        }
        if stub_evidence == Some(Continuation::Excluded) {
            return false;
        }
        if self.spacing.is_padded {
            return true;
        }
        if self.is_single_line_row(line) {
            return false;
        }
        let cell_count = self.cells.iter().flatten().count();
        let is_label_only = line.fragments.len() == 1 || cell_count == 1;
        match stub_evidence {
            // Unlabeled lines at the top of a page more often end the previous page's row than start this one.
            None if line.has_stub() && self.is_first => {
                other_evidence().all(|evidence| evidence >= Continuation::Likely)
            }
            None if line.has_stub() => other_evidence().all(|evidence| evidence >= Continuation::Possible),
            None => {
                other_evidence().count() * 2 <= self.cells.len()
                    || other_evidence().any(|evidence| evidence >= Continuation::Possible)
            }
            Some(Continuation::Certain) => true,
            Some(Continuation::Likely) if is_label_only => true,
            // The entries under a section label are indented too, and there are several of them.
            Some(Continuation::Indented) if is_label_only => {
                line.fragments.len() == 1 || !next_line.is_some_and(|next| has_same_indent(line, next))
            }
            Some(Continuation::Possible) if is_label_only => {
                cell_count > 1
                    && !next_line.is_some_and(|next| is_indented_under(line, next))
                    && self.is_stub_wrapped()
            }
            Some(Continuation::Unlikely) if is_label_only => false,
            _ => {
                // Wrapped text fills fewer cells than the first line of its row.
                let is_wrapped_stub =
                    stub_evidence >= Some(Continuation::Possible) && line.fragments.len() < cell_count;
                other_evidence().all(|evidence| evidence >= Continuation::Possible)
                    && (is_wrapped_stub || other_evidence().any(|evidence| evidence == Continuation::Certain))
            }
        }
    }

    /// Whether `line` fills all columns of a table whose cells do not wrap.
    fn is_single_line_row(&self, line: &GridLine) -> bool {
        self.spacing.has_single_line_rows && line.fragments.len() == self.cells.len()
    }

    /// Whether the row's label is long enough to have wrapped.
    fn is_stub_wrapped(&self) -> bool {
        self.cells[0].is_some_and(|cell| {
            cell.last.phrase.bounds.width() > self.layout.columns[0].max_width * MIN_WRAPPED_WIDTH_SHARE
        })
    }
}

fn measure_indent_em(line: &GridLine, next: &GridLine) -> f32 {
    (next.fragments[0].phrase.bounds.left - line.fragments[0].phrase.bounds.left) / line.font_size
}

fn has_same_indent(line: &GridLine, next: &GridLine) -> bool {
    measure_indent_em(line, next).abs() < INDENT_TOLERANCE_EM
}

fn is_indented_under(line: &GridLine, next: &GridLine) -> bool {
    next.has_stub() && measure_indent_em(line, next) >= INDENT_TOLERANCE_EM
}
