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

use page::{PageIndex, scan_layer};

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
    /// Dot leaders and typed rules inside `bounds`. They are in no cell and carry no text.
    pub filler_words: Vec<u32>,
}

/// Returns the tables of `content` from top to bottom.
pub fn find_tables(content: &PageContent) -> Vec<TableRegion> {
    if !content.is_text_invisible {
        return find_level_tables(content);
    }
    let mut tables = find_level_tables(&scan_layer::correct_geometry(content));
    tables.iter_mut().for_each(|table| scan_layer::restore_bounds(content, table));
    tables
}

/// The lines of `content` must be level.
fn find_level_tables(content: &PageContent) -> Vec<TableRegion> {
    let (page, mut lines) = PageIndex::build(content);
    let mut tables = framed::extract_tables(&page, &mut lines);
    tables.extend(unframed::find_tables(&page, lines));
    page.attach_filler_words(&mut tables);
    tables.sort_by(|first, second| first.bounds.top.total_cmp(&second.bounds.top));
    tables
}
