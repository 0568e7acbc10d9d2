//! Grows a run of lines that share gutters, upward and downward from one line.

use std::borrow::Cow;
use std::ops::Range;

use super::profile::{Fit, Profile};
use crate::page::{Line, PageIndex, split_at_narrow_gutters, split_before_values};
use crate::text;

/// Rows follow each other within about one blank line.
pub const MAX_ROW_GAP_EM: f32 = 1.7;
/// A row that lines up with the columns, or that a ruling ties to them, may follow a wider gap.
const MAX_ALIGNED_ROW_GAP_EM: f32 = 3.5;
/// A label that starts a group of rows follows a blank row.
const MAX_SECTION_GAP_EM: f32 = 2.4;
/// Two phrases that line up with no column are a row only when they follow this closely.
const MAX_UNALIGNED_PAIR_GAP_EM: f32 = 1.0;
/// Text across more than this share of the run's width is a paragraph and not a label.
const MAX_LABEL_WIDTH_SHARE: f32 = 0.75;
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
pub enum Role {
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
    let range = first - growth.count_header_lines(first, last, &above)
        ..last + 1 + growth.count_closing_lines(first, last, &below);
    Run { range, profile: growth.profile }
}

/// A run while it grows.
pub struct Growth<'a> {
    pub page: &'a PageIndex<'a>,
    pub lines: &'a [Line],
    seed: usize,
    pub profile: Profile,
}

impl Growth<'_> {
    /// Walks `indexes` while the lines fit. Returns the last row, and the roles of the fitting lines beyond it.
    fn extend(&mut self, indexes: impl Iterator<Item = usize>) -> (usize, Vec<(Role, Fit)>) {
        let (mut last_row, mut previous) = (self.seed, self.seed);
        let mut pending: Vec<(Role, Fit)> = Vec::new();
        let mut spanning_count = 0;
        for index in indexes {
            let (line, fit) = self.fit_line(&self.lines[index]);
            let line = line.as_ref();
            let Some(role) = self.classify_line(line, &self.lines[previous], &fit) else { break };
            if let Some(&(previous_role, _)) = pending.last()
                && self.is_heading_with_paragraph((previous, previous_role), (index, role))
            {
                pending.pop();
                break;
            }
            spanning_count += usize::from(role == Role::Spanning);
            if spanning_count > MAX_SPANNING_LINE_COUNT + usize::from(index < self.seed) {
                break;
            }
            if role == Role::Row {
                self.profile.add(line);
                pending.clear();
                (last_row, spanning_count) = (index, 0);
            } else {
                // Prose beside the run reveals a gutter between page columns.
                if fit.outside_count > 0 && role == Role::Partial && self.page.is_prose(&line.phrases[0]) {
                    self.profile.add(line);
                }
                pending.push((role, fit));
            }
            previous = index;
        }
        (last_row, pending)
    }

    /// Whether the lines at two adjacent indexes, each with its role, are a bold heading and the start of its
    /// paragraph, in either order. A section label in a table is followed by rows.
    fn is_heading_with_paragraph(&self, first: (usize, Role), second: (usize, Role)) -> bool {
        let ((upper, _), (lower, lower_role)) =
            if first.0 < second.0 { (first, second) } else { (second, first) };
        let ([heading], [text]) = (&self.lines[upper].phrases[..], &self.lines[lower].phrases[..]) else {
            return false;
        };
        self.page.is_bold(heading)
            && !self.page.is_bold(text)
            && text.bounds.left <= self.profile.bands[0].right
            && (lower_role == Role::Spanning || text::ends_sentence(self.page.get_text(text.end - 1)))
    }

    /// Divides `line` further when its cells are so full that only narrow gaps are left on the run's gutters.
    fn fit_line<'b>(&self, line: &'b Line) -> (Cow<'b, Line>, Fit) {
        let fit = self.profile.measure_fit(line);
        if fit.closed_gutter_count == 0 {
            return (Cow::Borrowed(line), fit);
        }
        let try_fit = |divided: Line| {
            let fit = self.profile.measure_fit(&divided);
            (fit.closed_gutter_count == 0 && fit.aligned_count == divided.phrases.len())
                .then_some((Cow::Owned(divided), fit))
        };
        let ends_with_value =
            || line.phrases.last().is_some_and(|phrase| text::is_value([self.page.get_text(phrase.end - 1)]));
        try_fit(split_at_narrow_gutters(self.page, line))
            .or_else(|| ends_with_value().then(|| split_before_values(self.page, line)).and_then(try_fit))
            .unwrap_or((Cow::Borrowed(line), fit))
    }

    pub fn has_rule_between(&self, top: f32, bottom: f32) -> bool {
        self.page.has_rule(top.min(bottom)..top.max(bottom), self.profile.left()..self.profile.right())
    }

    /// Returns `None` when `line`, which is next to `previous`, ends the run.
    fn classify_line(&self, line: &Line, previous: &Line, fit: &Fit) -> Option<Role> {
        let gap_em = line.measure_gap_em(previous);
        let keeps_gutters = fit.closed_gutter_count == 0;
        let is_aligned =
            keeps_gutters && fit.aligned_count >= 2 && fit.aligned_count * 3 >= line.phrases.len() * 2;
        let is_heading =
            !is_aligned && line.font_size > self.lines[self.seed].font_size * MIN_HEADING_SIZE_RATIO;
        let max_gap_em = if is_aligned || self.has_rule_between(previous.middle(), line.middle()) {
            MAX_ALIGNED_ROW_GAP_EM
        } else if keeps_gutters && fit.has_stub && !line.has_gutter() {
            MAX_SECTION_GAP_EM
        } else {
            MAX_ROW_GAP_EM
        };
        if gap_em > max_gap_em
            || is_heading
            || ((fit.has_stub || !keeps_gutters)
                && fit.aligned_count < 3
                && self.page.is_caption_or_note(line))
        {
            return None;
        }
        if keeps_gutters {
            let is_row = line.has_gutter()
                && (fit.aligned_count >= 2 || gap_em < MAX_UNALIGNED_PAIR_GAP_EM || line.phrases.len() > 2);
            return Some(if is_row { Role::Row } else { Role::Partial });
        }
        if fit.aligned_count >= 2 && fit.closed_gutter_count * 2 <= self.profile.gutter_count() {
            return Some(Role::Row);
        }
        let prose = line.phrases.iter().filter(|phrase| self.page.is_prose(phrase));
        let prose_share = prose.map(|phrase| phrase.bounds.width()).sum::<f32>()
            / (self.profile.right() - self.profile.left());
        (!fit.has_stub || prose_share <= MAX_LABEL_WIDTH_SHARE).then_some(Role::Spanning)
    }
}
