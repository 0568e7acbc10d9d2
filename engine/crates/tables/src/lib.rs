//! Finds tables and their cells among positioned words.

use plainleaf_model::{PageContent, Rect};

/// A table on one page. No word belongs to two cells.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct TableRegion {
    pub bounds: Rect,
    /// The x of each column boundary, outer edges included.
    pub column_edges: Vec<f32>,
    /// Rows of equal length. A cell lists indexes into [`PageContent::words`], line by line from left to right.
    pub rows: Vec<Vec<Vec<u32>>>,
}

pub fn find_tables(_page: &PageContent) -> Vec<TableRegion> {
    Vec::new()
}
