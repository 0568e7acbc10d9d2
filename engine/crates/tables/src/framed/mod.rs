//! Finds tables inside frames of connected rulings.

mod diagrams;
mod frames;
#[cfg(test)]
mod header_tests;
mod sections;
mod single_column;
#[cfg(test)]
mod tests;

use std::ops::Range;

use plainleaf_model::Rect;

use crate::grid::Grid;
use crate::page::{Line, PageIndex, Phrase, RULING_TOLERANCE, compute_bounds, group_lines};
use crate::statistics::compute_share;
use crate::{PageTables, validation};
pub use frames::Frame;

/// A row outside the frame is no farther from it than one blank line.
const MAX_OUTSIDE_ROW_GAP_EM: f32 = 1.2;
/// The blank height between the lines of one cell.
const MAX_WRAP_GAP_EM: f32 = 0.6;
/// Cells of one row share their baseline more exactly than unrelated text does.
const BASELINE_TOLERANCE_EM: f32 = 0.15;
/// Unrelated text beside a frame is level with no more than this share of its rows.
const MAX_CHANCE_ALIGNED_SHARE: f32 = 0.7;

/// A header is at most one type size larger than its table.
const MIN_TITLE_SIZE_RATIO: f32 = 1.25;

/// Returns the framed tables, and removes their phrases and the labels of diagrams from `lines`.
pub fn extract_tables(page: &PageIndex, lines: &mut Vec<Line>) -> PageTables {
    let frames = frames::find_frames(page);
    if frames.is_empty() {
        return PageTables::default();
    }
    let mut pool = PhrasePool { lines, is_claimed: vec![false; page.content.words.len()], frames: &frames };
    let (mut tables, mut leading_rows) = (Vec::new(), Vec::new());
    for frame in &frames {
        let inside = group_lines(pool.collect(frame.bounds));
        if frame.is_diagram {
            pool.claim(&inside);
            continue;
        }
        if frame.dividers.is_empty() {
            if let Some(table) = single_column::build_table(page, frame, &inside)
                .filter(|_| !pool.has_columns_beside(page, frame, &inside))
            {
                pool.claim(&inside);
                tables.push(table);
            }
            continue;
        }
        for (mut section, mut section_lines) in sections::split_frame(page, frame, inside) {
            if pool.has_columns_beside(page, frame, &section_lines) {
                continue;
            }
            pool.add_outside_rows(page, &mut section, &mut section_lines);
            let Some(grid) = Grid::build(page, &section_lines, section.bounds, Some(&section)) else {
                continue;
            };
            if validation::is_framed_table(page, &grid, &section) {
                pool.claim(&section_lines);
                tables.push(grid.into_region(page));
            } else if validation::is_whole_chart(page, &grid, frame) {
                pool.claim(&section_lines);
            } else if page.is_near_top(section.bounds) {
                leading_rows.push(grid.into_region(page));
            }
        }
    }
    if pool.is_claimed.contains(&true) {
        let phrases = pool.lines.iter().flat_map(|line| &line.phrases);
        *lines = group_lines(phrases.filter(|phrase| !pool.is_claimed[phrase.start]).copied().collect());
    }
    PageTables { tables, leading_rows }
}

/// Whether `line` can be a row above `first_row`. A title is larger, and data above labels ends another table.
fn can_precede(page: &PageIndex, line: &Line, first_row: &Line) -> bool {
    let has_quantity = |line: &Line| line.phrases.iter().any(|phrase| page.is_quantity(phrase));
    let is_title = !page.is_recognized() && line.font_size > first_row.font_size * MIN_TITLE_SIZE_RATIO;
    !is_title && (has_quantity(first_row) || !has_quantity(line))
}

/// The phrases of the page that no table has taken yet.
struct PhrasePool<'a> {
    lines: &'a [Line],
    /// Indexed by [`Phrase::start`].
    is_claimed: Vec<bool>,
    frames: &'a [Frame],
}

impl PhrasePool<'_> {
    fn claim(&mut self, lines: &[Line]) {
        for phrase in lines.iter().flat_map(|line| &line.phrases) {
            self.is_claimed[phrase.start] = true;
        }
    }

    fn find_line_range(&self, top: f32, bottom: f32) -> Range<usize> {
        let start = self.lines.partition_point(|line| line.baseline < top);
        start..start + self.lines[start..].partition_point(|line| line.baseline <= bottom)
    }

    /// Returns the unclaimed phrases of `line` that overlap the x range of `bounds`.
    fn iter_overlapping<'b>(&'b self, line: &'b Line, bounds: Rect) -> impl Iterator<Item = &'b Phrase> {
        line.find_overlapping(bounds).iter().filter(|phrase| !self.is_claimed[phrase.start])
    }

    fn collect(&self, bounds: Rect) -> Vec<Phrase> {
        /// A line's baseline is this close to the center of each of its phrases, at any usual font size.
        const BASELINE_MARGIN: f32 = 20.0;
        self.lines[self.find_line_range(bounds.top - BASELINE_MARGIN, bounds.bottom + BASELINE_MARGIN)]
            .iter()
            .flat_map(|line| self.iter_overlapping(line, bounds))
            .filter(|phrase| bounds.contains_center_of(&phrase.bounds))
            .copied()
            .collect()
    }

    /// Whether most rows go on outside `frame`, which then only highlights part of a wider table.
    fn has_columns_beside(&self, page: &PageIndex, frame: &Frame, rows: &[Line]) -> bool {
        let continues_outside = |row: &Line| {
            let tolerance = row.font_size * BASELINE_TOLERANCE_EM;
            let mut phrases = self.lines
                [self.find_line_range(row.baseline - tolerance, row.baseline + tolerance)]
            .iter()
            .flat_map(|line| {
                let before = line.phrases.partition_point(|phrase| phrase.bounds.right < frame.bounds.left);
                let after = line.phrases.partition_point(|phrase| phrase.bounds.left < frame.bounds.right);
                line.phrases[..before].last().into_iter().chain(line.phrases.get(after))
            });
            phrases.any(|phrase| {
                !self.is_claimed[phrase.start] && !page.is_prose(phrase) && !self.is_in_frame(phrase)
            })
        };
        compute_share(rows, continues_outside) > MAX_CHANCE_ALIGNED_SHARE
    }

    fn is_in_frame(&self, phrase: &Phrase) -> bool {
        self.frames.iter().any(|frame| frame.bounds.contains_center_of(&phrase.bounds))
    }

    /// Adds the lines outside the frame that are next to `section` and keep its columns: an unboxed header, or rows
    /// under a boxed header.
    fn add_outside_rows(&self, page: &PageIndex, section: &mut Frame, rows: &mut Vec<Line>) {
        let (Some(first), Some(last)) = (rows.first(), rows.last()) else { return };
        let inside = self.find_line_range(first.bounds.top, last.bounds.bottom);
        let mut above = self.take_rows(page, section, self.lines[..inside.start].iter().rev());
        above.truncate(above.iter().take_while(|line| can_precede(page, line, first)).count());
        rows.extend(self.take_rows(page, section, self.lines[inside.end..].iter()));
        rows.splice(..0, above.into_iter().rev());
        let text_bounds = compute_bounds(rows);
        section.bounds.top = section.bounds.top.min(text_bounds.top);
        section.bounds.bottom = section.bounds.bottom.max(text_bounds.bottom);
    }

    fn take_rows<'b>(
        &self,
        page: &PageIndex,
        frame: &Frame,
        lines: impl Iterator<Item = &'b Line>,
    ) -> Vec<Line> {
        let mut rows = Vec::new();
        let mut previous = frame.bounds;
        for line in lines {
            if -previous.vertical_overlap(&line.bounds) > line.font_size * MAX_OUTSIDE_ROW_GAP_EM {
                break;
            }
            let Some(row) = Line::new(self.iter_overlapping(line, frame.bounds).copied().collect()) else {
                continue;
            };
            let fits_column = |phrase: &Phrase| {
                // A label without padding touches the ruling beside it.
                let (left, right) =
                    (phrase.bounds.left + RULING_TOLERANCE, phrase.bounds.right - RULING_TOLERANCE);
                !frame.dividers.iter().any(|divider| left < divider.position && divider.position < right)
                    && !frame.bounds.contains_center_of(&phrase.bounds)
                    && !self.is_in_frame(phrase)
            };
            let is_wrapped_cell = !rows.is_empty()
                && -previous.vertical_overlap(&row.bounds) < row.font_size * MAX_WRAP_GAP_EM
                && frame.dividers.first().is_some_and(|divider| divider.position < row.bounds.left);
            if !(row.has_gutter() || is_wrapped_cell)
                || page.is_caption_or_note(&row)
                || !row.phrases.iter().all(fits_column)
            {
                break;
            }
            previous = row.bounds;
            rows.push(row);
        }
        rows
    }
}
