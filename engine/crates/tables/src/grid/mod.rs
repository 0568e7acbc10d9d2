//! Divides the lines of a candidate into columns, rows and cells.

mod blank_rows;
mod cell_order;
mod centering;
mod columns;
mod continuation;
mod fragments;
mod gutters;
mod header;
mod header_rows;
mod rows;
mod separators;
mod spacing;
mod spans;
#[cfg(test)]
mod tests;
mod title;
#[cfg(test)]
mod title_tests;
mod wrapping;
#[cfg(test)]
mod wrapping_tests;

use plainleaf_model::Rect;

use crate::TableRegion;
use crate::framed::Frame;
use crate::page::{Line, PageIndex, split_at_narrow_gutters};
use columns::Edge;
use fragments::GridLine;
pub use fragments::{Column, Fragment};
use separators::Separator;

/// The lines of a cell from top to bottom.
pub type Cell = Vec<Fragment>;
pub type Row = Vec<Cell>;

/// Counts the cells of `row` that have text.
pub fn count_cells(row: &[Cell]) -> usize {
    row.iter().filter(|cell| !cell.is_empty()).count()
}

/// The horizontal structure of a candidate.
pub struct Layout {
    /// One fewer than `columns`.
    edges: Vec<Edge>,
    pub columns: Vec<Column>,
    is_framed: bool,
}

/// A candidate divided into cells. It has at least two columns.
pub struct Grid {
    pub bounds: Rect,
    pub layout: Layout,
    pub rows: Vec<Row>,
    pub header_row_count: usize,
    has_title: bool,
    /// The size of the text in the middle line.
    pub font_size: f32,
    /// The number of rulings that separate lines across all columns.
    pub separator_count: usize,
}

impl Grid {
    /// Returns `None` when `lines` have a single column, or more columns than a page can show.
    pub fn build(page: &PageIndex, page_lines: &[Line], bounds: Rect, frame: Option<&Frame>) -> Option<Self> {
        let lines: &[Line] =
            &page_lines.iter().map(|line| split_at_narrow_gutters(page, line)).collect::<Vec<_>>();
        let edges = columns::find_edges(page, lines, frame);
        if !(1..Separator::MAX_COLUMN_COUNT).contains(&edges.len()) {
            return None;
        }
        let columns = fragments::measure_columns(page, lines, &edges);
        let layout = Layout { edges, columns, is_framed: frame.is_some() };
        let mut lines: Vec<GridLine> = lines
            .iter()
            .map(|line| fragments::split_line(page, line, &layout.edges, &layout.columns))
            .collect();
        if page.is_recognized() {
            fragments::equalize_font_sizes(&mut lines);
        }
        let separators = separators::find_separators(page, &lines, &layout.columns);
        if layout.is_framed {
            let starts_band = |index: usize| {
                separators[index].is_present()
                    || (index == 1 && spans::starts_ruling(page, &layout, &lines[0], &lines[1]))
            };
            for band in rows::split_before(0..lines.len(), starts_band) {
                spans::widen_to_rulings(page, &layout, &mut lines[band]);
            }
        }

        let header_line_count = header::count_header_lines(page, &layout, &lines, &separators);
        if layout.edges.iter().any(|edge| !edge.is_ruled) {
            for index in (1..header_line_count).rev() {
                let (above, below) = lines[..header_line_count].split_at_mut(index);
                spans::widen_header(&layout, &mut above[index - 1], below, &separators[index]);
            }
        }
        let (header_lines, body_lines) = lines.split_at(header_line_count);
        let (header_separators, body_separators) = separators.split_at(header_line_count);
        let mut rows = header_rows::build_header_rows(&layout, header_lines, header_separators);
        let header_row_count = rows.len();
        rows.extend(rows::build_rows(page, &layout, body_lines, body_separators));
        if let Some(frame) = frame {
            if let Some(separator) = body_separators.first() {
                header_rows::join_labels_beside_rule(&mut rows, header_row_count, separator);
            }
            blank_rows::insert_blank_rows(page, frame, page_lines, &mut rows);
        }
        let has_title = header_row_count > 1 && title::has_title(page, &layout, &rows, &lines, &separators);
        let separator_count = separators.iter().filter(|separator| separator.covers_all_columns).count();
        Some(Self {
            bounds,
            layout,
            rows,
            header_row_count,
            has_title,
            font_size: lines[lines.len() / 2].font_size,
            separator_count,
        })
    }

    pub fn column_count(&self) -> usize {
        self.layout.columns.len()
    }

    pub fn iter_fragments(&self) -> impl Iterator<Item = &Fragment> {
        self.rows.iter().flatten().flatten()
    }

    /// Returns the cells of `column` that have text.
    pub fn iter_column(&self, column: usize) -> impl Iterator<Item = &Cell> {
        self.rows.iter().map(move |row| &row[column]).filter(|cell| !cell.is_empty())
    }

    pub fn into_region(self, page: &PageIndex) -> TableRegion {
        let list_words = |cell: &Cell| -> Vec<u32> {
            let mut indexes: Vec<u32> =
                cell.iter().flat_map(|fragment| page.get_word_indexes(&fragment.phrase)).copied().collect();
            // The lines of rotated text stand side by side, so only the drawing order tells which is first.
            if cell.iter().all(|fragment| fragment.phrase.is_rotated) {
                indexes.sort_unstable();
            }
            indexes
        };
        let inner_edges = self.layout.edges.iter().map(Edge::center);
        TableRegion {
            bounds: self.bounds,
            column_edges: [self.bounds.left]
                .into_iter()
                .chain(inner_edges)
                .chain([self.bounds.right])
                .collect(),
            rows: self.rows.iter().map(|row| row.iter().map(list_words).collect()).collect(),
            header_row_count: self.header_row_count,
            has_title: self.has_title,
            filler_words: Vec::new(),
        }
    }
}
