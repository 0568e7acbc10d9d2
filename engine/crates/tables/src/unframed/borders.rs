//! Decides which of the lines before a run's first row and after its last row belong to the table.

use super::growth::{Growth, MAX_ROW_GAP_EM, Role};
use super::profile::Fit;
use crate::page::{Line, Phrase, is_centered_row};
use crate::text;

/// Cell padding puts a rule at most this far from the middle of the nearest line.
const MAX_RULE_DISTANCE_EM: f32 = 1.8;
/// The blank height between the lines of one cell.
const MAX_WRAP_GAP_EM: f32 = 0.6;
/// The blank height under a spanning header that is alone in its line. A title stands farther off.
const MAX_LONE_HEADER_GAP_EM: f32 = 1.0;
/// The lines of a column's label have the usual leading.
const MAX_LABEL_WRAP_GAP_EM: f32 = 0.4;

impl Growth<'_> {
    /// Returns how many of the lines above the rows `first..=last`, which have `roles`, belong to the header.
    pub fn count_header_lines(&self, first: usize, last: usize, roles: &[(Role, Fit)]) -> usize {
        // The rule under a running header has no second rule under the table's header.
        let is_ruled =
            self.has_rule_between(self.lines[first.saturating_sub(1)].middle(), self.lines[last].middle());
        let mut count = 0;
        // Whether every line so far is set as part of a header, so that it needs no rule above it.
        let mut is_attached = true;
        for (offset, (role, fit)) in roles.iter().enumerate() {
            let (line, below) = (&self.lines[first - offset - 1], &self.lines[first - offset]);
            let is_ruled_off = self.has_rule_between(line.middle(), below.middle());
            let is_under_rule = is_ruled
                && self
                    .has_rule_between(line.middle() - line.font_size * MAX_RULE_DISTANCE_EM, line.middle());
            let gap_em = line.measure_gap_em(below);
            // A title between the table's own rules is its first row.
            let is_boxed = is_ruled_off && is_under_rule;
            let Phrase { start, end, .. } = line.phrases[0];
            // An abbreviated label such as "No." also ends with a period, but is capitalized and fits its column.
            let ends_caption = !is_under_rule
                && text::ends_sentence(self.page.get_text(end - 1))
                && (*role == Role::Spanning || text::starts_lowercase(self.page.get_text(start)));
            let is_title = !line.has_gutter()
                && !is_boxed
                && (ends_caption || (fit.has_stub && (*role == Role::Spanning || is_ruled_off)));
            if is_title || gap_em > MAX_ROW_GAP_EM {
                break;
            }
            // The end of a row from the previous page is ruled off from the first record, as any row is.
            let ends_row = fit.aligned_count > 0 && self.is_record(&self.lines[first]);
            is_attached &= line.has_gutter()
                || (offset == 0 && is_centered_row(self.lines, first))
                || (!fit.has_stub && (!is_ruled_off || ends_row) && gap_em < MAX_LONE_HEADER_GAP_EM)
                || (*role == Role::Partial && self.starts_first_label(line, below));
            if is_attached || is_under_rule {
                count = offset + 1;
            }
        }
        count
    }

    /// Returns how many of the lines below the rows `first..=last`, which have `roles`, belong to the table.
    pub fn count_closing_lines(&self, first: usize, last: usize, roles: &[(Role, Fit)]) -> usize {
        let top = self.lines[first].middle() - self.lines[first].font_size * MAX_RULE_DISTANCE_EM;
        let is_ruled = self.has_rule_between(top, self.lines[last].middle());
        let mut count = 0;
        // Whether every line so far continues the table, so that it needs no rule below it.
        let mut is_attached = true;
        for (offset, (role, fit)) in roles.iter().enumerate() {
            let (above, line) = (&self.lines[last + offset], &self.lines[last + offset + 1]);
            if self.is_total(line, fit) {
                is_attached &= line.measure_gap_em(above) < MAX_ROW_GAP_EM;
            } else if *role == Role::Spanning || self.has_rule_between(above.middle(), line.middle()) {
                break;
            } else {
                is_attached &= self.is_wrapped_text(above, line, fit)
                    || (offset == 0 && is_centered_row(self.lines, last));
            }
            let bottom = line.middle() + line.font_size * MAX_RULE_DISTANCE_EM;
            if is_attached || (is_ruled && self.has_rule_between(line.middle(), bottom)) {
                count = offset + 1;
            }
        }
        count
    }

    fn is_record(&self, line: &Line) -> bool {
        line.phrases[1..].iter().any(|phrase| self.page.is_quantity(phrase))
    }

    /// Whether `line` starts the bold label of the first column, which wraps into the line `below`.
    /// A title stands farther off or is larger.
    fn starts_first_label(&self, line: &Line, below: &Line) -> bool {
        below.has_gutter()
            && line.font_size == below.font_size
            && line.measure_gap_em(below) < MAX_LABEL_WRAP_GAP_EM
            && !self.page.get_text(line.phrases[0].end - 1).ends_with(':')
            && line.phrases.iter().chain(&below.phrases).all(|phrase| self.page.is_bold(phrase))
    }

    /// Whether `line` is a label, possibly across columns, with a value in a column.
    fn is_total(&self, line: &Line, fit: &Fit) -> bool {
        line.has_gutter()
            && fit.aligned_count > 0
            && line.phrases.last().is_some_and(|phrase| self.page.is_value(phrase))
    }

    /// Whether `line` continues a cell of the line `above`. A note also starts under the first column, but is
    /// smaller or wider than the labels.
    fn is_wrapped_text(&self, above: &Line, line: &Line, fit: &Fit) -> bool {
        // Values that are centered beside a wrapped label are on a line without a label.
        let first_band = self.profile.bands[0];
        let label_left =
            if above.bounds.left > first_band.right { first_band.left } else { above.bounds.left };
        let fits_first_column = line.font_size == above.font_size
            && label_left <= line.bounds.left + line.font_size / 2.0
            && line.bounds.right <= first_band.right;
        line.measure_gap_em(above) < MAX_WRAP_GAP_EM
            && fit.outside_count == 0
            && (!fit.has_stub
                || fits_first_column
                || text::starts_lowercase(self.page.get_text(line.phrases[0].start)))
    }
}
