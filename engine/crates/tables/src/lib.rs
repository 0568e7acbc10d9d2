//! Finds tables and their cells among positioned words.
//!
//! | Module       | Job                                                              |
//! | ------------ | ---------------------------------------------------------------- |
//! | `page`       | Groups words into phrases and lines, and graphics into rulings.  |
//! | `framed`     | Finds candidates where horizontal and vertical rulings connect.  |
//! | `unframed`   | Finds candidates among the other lines by their shared gutters.  |
//! | `grid`       | Divides a candidate into columns, rows and cells.                |
//! | `validation` | Rejects prose, lists, contents pages, code, formulas and charts. |
//!
//! Lengths named `*_EM` are multiples of the font size. Other lengths are in points.

mod framed;
mod grid;
mod page;
mod statistics;
#[cfg(test)]
mod test_page;
mod text;
mod unframed;
mod validation;

use plainleaf_model::{PageContent, Rect};

pub use page::MAX_PAGE_START_SHARE;
use page::{PageIndex, scan_layer};

/// With more rows than this, a part of a table shows the same columns as the part before it.
const MAX_LEADING_ROW_COUNT: usize = 6;

/// A table on one page. No word belongs to two cells.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct TableRegion {
    pub bounds: Rect,
    /// The x of each column boundary, outer edges included.
    pub column_edges: Vec<f32>,
    /// Rows of equal length. A cell lists indexes into [`PageContent::words`], line by line from left to right.
    /// A merged cell has its words in its top-left position.
    pub rows: Vec<Vec<Vec<u32>>>,
    /// The number of leading rows that label the columns. 0 when nothing sets a header apart.
    pub header_row_count: usize,
    /// The first row is a title inside the border, above the labels of the columns. It counts as a header row.
    pub has_title: bool,
    /// Dot leaders and typed rules inside `bounds`. They are in no cell and carry no text.
    pub filler_words: Vec<u32>,
}

#[derive(Debug, Clone, Default, PartialEq)]
pub struct PageTables {
    /// From top to bottom.
    pub tables: Vec<TableRegion>,
    /// Rows at the top of the page that can end a table from the previous page, and are too few to show its columns.
    /// They are alternatives, which can share words with each other and with the first of `tables`.
    pub leading_rows: Vec<TableRegion>,
}

pub fn find_tables(content: &PageContent) -> PageTables {
    if !content.is_text_invisible {
        return find_level_tables(content);
    }
    let mut found = find_level_tables(&scan_layer::correct_geometry(content));
    for table in found.tables.iter_mut().chain(&mut found.leading_rows) {
        scan_layer::restore_bounds(content, table);
    }
    found
}

/// The lines of `content` must be level.
fn find_level_tables(content: &PageContent) -> PageTables {
    let (page, mut lines) = PageIndex::build(content);
    let PageTables { mut tables, mut leading_rows } = framed::extract_tables(&page, &mut lines);
    unframed::remove_rotated_phrases(&mut lines);
    tables.extend(unframed::find_tables(&page, &lines));
    page.attach_filler_words(&mut tables);
    tables.sort_by(|first, second| first.bounds.top.total_cmp(&second.bounds.top));
    let first_top = tables.first().map_or(f32::MAX, |table| table.bounds.top);
    let leading_line_count = lines.iter().take_while(|line| line.bounds.bottom <= first_top).count();
    leading_rows.retain(|rows| rows.bounds.bottom <= first_top);
    leading_rows.extend(unframed::find_leading_rows(&page, &lines[..leading_line_count]));
    let is_short_part = |table: &&TableRegion| {
        table.rows.len() <= MAX_LEADING_ROW_COUNT && !table.has_title && page.is_near_top(table.bounds)
    };
    leading_rows.extend(tables.first().filter(is_short_part).cloned());
    PageTables { tables, leading_rows }
}
