//! Grows a run of lines that share gutters, upward and downward from one line.

use std::ops::Range;

use super::profile::{Fit, Profile};
use crate::page::{Line, PageIndex};

/// Rows follow each other within about one blank line.
const MAX_ROW_GAP_EM: f32 = 1.7;
/// A row that lines up with the columns, or that a ruling ties to them, may follow a wider gap.
const MAX_ALIGNED_ROW_GAP_EM: f32 = 3.5;
/// A label that starts a group of rows follows a blank row.
const MAX_SECTION_GAP_EM: f32 = 2.4;
/// The blank height between the lines of one cell.
const MAX_WRAP_GAP_EM: f32 = 0.6;
/// A line this much larger than the table's text is a heading.
const MIN_HEADING_SIZE_RATIO: f32 = 1.3;
/// A label across the columns takes one line, or two when it wraps. More lines are a paragraph.
const MAX_SPANNING_LINE_COUNT: usize = 2;

/// Consecutive lines and the columns they occupy.
pub struct Run {
    pub range: Range<usize>,
    pub profile: Profile,
}

/// What a line can be in the run.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum Role {
    /// It has entries in several columns.
    Row,
    /// It has text inside one column: a wrapped cell or a section label.
    Partial,
    /// It has text across columns: a spanning header or a long label.
    Spanning,
}

/// Returns the run around line `seed`. It includes only lines for which `is_available` holds.
pub fn grow_run(page: &PageIndex, lines: &[Line], seed: usize, is_available: impl Fn(usize) -> bool) -> Run {
    let mut growth = Growth { page, lines, seed, profile: Profile::new(&lines[seed]) };
    let (last, below) = growth.extend((seed + 1..lines.len()).take_while(|&index| is_available(index)));
    let (first, above) = growth.extend((0..seed).rev().take_while(|&index| is_available(index)));
    let range = first - growth.count_header_lines(first, &above)
        ..last + 1 + growth.count_closing_lines(first, last, &below);
    Run { range, profile: growth.profile }
}

struct Growth<'a> {
    page: &'a PageIndex<'a>,
    lines: &'a [Line],
    seed: usize,
    profile: Profile,
}

impl Growth<'_> {
    /// Walks `indexes` while the lines fit. Returns the last row, and the roles of the fitting lines beyond it.
    fn extend(&mut self, indexes: impl Iterator<Item = usize>) -> (usize, Vec<(Role, Fit)>) {
        let (mut last_row, mut previous) = (self.seed, self.seed);
        let mut pending: Vec<(Role, Fit)> = Vec::new();
        let mut spanning_count = 0;
        for index in indexes {
            let line = &self.lines[index];
            let fit = self.profile.measure_fit(line);
            let Some(role) = self.classify_line(line, &self.lines[previous], &fit) else { break };
            spanning_count += usize::from(role == Role::Spanning);
            if spanning_count > MAX_SPANNING_LINE_COUNT + usize::from(index < self.seed) {
                break;
            }
            if role == Role::Row {
                self.profile.add(line);
                pending.clear();
                (last_row, spanning_count) = (index, 0);
            } else {
                if fit.outside_count > 0 && role == Role::Partial && self.page.is_prose(&line.phrases[0]) {
                    self.profile.add(line);
                }
                pending.push((role, fit));
            }
            previous = index;
        }
        (last_row, pending)
    }

    fn has_rule_between(&self, top: f32, bottom: f32) -> bool {
        self.page.has_rule(top.min(bottom)..top.max(bottom), self.profile.left()..self.profile.right())
    }

    /// Returns `None` when `line`, which is next to `previous`, ends the run.
    fn classify_line(&self, line: &Line, previous: &Line, fit: &Fit) -> Option<Role> {
        let gap_em = line.measure_gap_em(previous);
        let is_aligned = fit.closed_gutter_count == 0
            && fit.aligned_count >= 2
            && fit.aligned_count * 3 >= line.phrases.len() * 2;
        let is_heading =
            !is_aligned && line.font_size > self.lines[self.seed].font_size * MIN_HEADING_SIZE_RATIO;
        if gap_em > MAX_ALIGNED_ROW_GAP_EM
            || is_heading
            || (fit.has_stub && fit.aligned_count < 3 && self.page.is_caption_or_note(line))
        {
            return None;
        }
        let is_section_label =
            fit.has_stub && !line.has_gutter() && fit.closed_gutter_count == 0 && gap_em < MAX_SECTION_GAP_EM;
        if gap_em > MAX_ROW_GAP_EM
            && !is_aligned
            && !is_section_label
            && !self.has_rule_between(previous.middle(), line.middle())
        {
            return None;
        }
        if fit.closed_gutter_count == 0 {
            let is_row =
                line.has_gutter() && (fit.aligned_count >= 2 || gap_em < 1.0 || line.phrases.len() > 2);
            return Some(if is_row { Role::Row } else { Role::Partial });
        }
        if fit.aligned_count >= 2 && fit.closed_gutter_count * 2 <= self.profile.gutter_count() {
            return Some(Role::Row);
        }
        let width = self.profile.right() - self.profile.left();
        let prose_width: f32 = line
            .phrases
            .iter()
            .filter(|phrase| self.page.is_prose(phrase))
            .map(|phrase| phrase.bounds.width())
            .sum();
        let is_paragraph = fit.has_stub && prose_width > width * 0.75;
        (!is_paragraph).then_some(Role::Spanning)
    }

    /// Returns how many of the lines above row `first`, which have `roles`, belong to the header.
    fn count_header_lines(&self, first: usize, roles: &[(Role, Fit)]) -> usize {
        let mut count = 0;
        // Whether every line so far is set as part of a header, with or without a ruling above it.
        let mut is_attached = true;
        for (offset, (role, fit)) in roles.iter().enumerate() {
            let (line, below) = (&self.lines[first - offset - 1], &self.lines[first - offset]);
            let is_ruled_off = self.has_rule_between(line.middle(), below.middle());
            let is_title = !line.has_gutter() && fit.has_stub;
            let gap_em = line.measure_gap_em(below);
            is_attached &= !is_title
                && gap_em < if is_ruled_off || line.has_gutter() { 1.5 } else { 1.0 }
                && (line.has_gutter() || !is_ruled_off);
            let is_under_rule = self.has_rule_between(line.middle() - line.font_size * 1.8, line.middle());
            if is_title && (*role == Role::Spanning || is_ruled_off && !is_under_rule)
                || gap_em > MAX_ROW_GAP_EM
            {
                break;
            }
            if is_attached || is_under_rule {
                count = offset + 1;
            }
        }
        count
    }

    /// Returns how many of the lines below row `last`, which have `roles`, belong to the table.
    fn count_closing_lines(&self, first: usize, last: usize, roles: &[(Role, Fit)]) -> usize {
        let is_ruled = self.has_rule_between(
            self.lines[first].middle() - self.lines[first].font_size * 2.0,
            self.lines[last].middle(),
        );
        let mut count = 0;
        let mut is_attached = true;
        for (offset, (role, fit)) in roles.iter().enumerate() {
            let (above, line) = (&self.lines[last + offset], &self.lines[last + offset + 1]);
            let is_total = line.has_gutter()
                && line.phrases.last().is_some_and(|phrase| self.page.is_value(phrase))
                && fit.aligned_count > 0;
            if !is_total && (*role == Role::Spanning || self.has_rule_between(above.middle(), line.middle()))
            {
                break;
            }
            let continues_stub = crate::text::starts_lowercase(self.page.get_text(line.phrases[0].start))
                || (line.font_size == above.font_size
                    && above.bounds.left <= line.bounds.left + line.font_size / 2.0
                    && line.bounds.right <= self.profile.bands[0].right);
            let gap_em = line.measure_gap_em(above);
            is_attached &= if is_total {
                gap_em < MAX_ROW_GAP_EM
            } else {
                gap_em < MAX_WRAP_GAP_EM && fit.outside_count == 0 && (!fit.has_stub || continues_stub)
            };
            if is_attached
                || (is_ruled && self.has_rule_between(line.middle(), line.middle() + line.font_size * 1.8))
            {
                count = offset + 1;
            }
        }
        count
    }
}
