//! Tells data tables from layout tables, and places their cells on a grid.

use plainleaf_model::{RichText, Table};

use crate::tree::{Clutter, Tree};

/// A cell with this much text and most of its table's holds an article.
const MIN_LAYOUT_CELL_LENGTH: usize = 500;
const MAX_COLUMN_COUNT: usize = 100;

pub(crate) fn is_part_of_data_table(tree: &Tree, index: usize) -> bool {
    matches!(tree.nodes[index].get_tag(), "table" | "thead" | "tbody" | "tfoot" | "tr" | "td" | "th")
        && std::iter::once(index)
            .chain(tree.list_ancestors(index))
            .find(|&ancestor| tree.nodes[ancestor].get_tag() == "table")
            .is_some_and(|table_index| is_data_table(tree, table_index))
}

pub(crate) fn is_data_table(tree: &Tree, table_index: usize) -> bool {
    let table = &tree.nodes[table_index];
    let rows = list_rows(tree, table_index);
    let holds_article = |cell_index: usize| {
        let text_length = tree.nodes[cell_index].text_length;
        text_length >= MIN_LAYOUT_CELL_LENGTH && text_length * 2 > table.text_length
    };
    rows.len() > 1
        && table.element.get_attribute("role") != Some("presentation")
        && rows
            .iter()
            .any(|&row| list_cells(tree, row).filter(|&cell| tree.nodes[cell].text_length > 0).count() > 1)
        && !rows.iter().any(|&row| list_cells(tree, row).any(holds_article))
        && !tree.get_subtree(table_index)[1..]
            .iter()
            .any(|node| matches!(node.get_tag(), "pre" | "h1" | "table"))
}

/// A merged cell's text goes in its top-left position. Empty rows and columns are dropped.
pub(crate) fn convert_table(
    tree: &Tree,
    table_index: usize,
    convert_cell: impl Fn(usize) -> RichText,
) -> Table {
    let mut rows = Vec::new();
    // For each column, the index of the first row that no cell above covers.
    let mut free_row_indexes = [0; MAX_COLUMN_COUNT];
    for (row_index, row_node_index) in list_rows(tree, table_index).into_iter().enumerate() {
        let mut row: Vec<RichText> = Vec::new();
        let mut column_index = 0;
        for cell_index in list_cells(tree, row_node_index) {
            let get_span = |name| {
                let value = tree.nodes[cell_index].element.get_attribute(name);
                usize::from(value.and_then(|value| value.trim().parse::<u16>().ok()).unwrap_or(1).max(1))
            };
            column_index +=
                free_row_indexes.iter().skip(column_index).take_while(|&&free| free > row_index).count();
            row.resize(column_index, RichText::default());
            row.push(convert_cell(cell_index));
            let end_index = (column_index + get_span("colspan")).min(MAX_COLUMN_COUNT);
            free_row_indexes
                .get_mut(column_index..end_index)
                .unwrap_or_default()
                .fill(row_index + get_span("rowspan"));
            column_index = end_index.max(column_index + 1);
        }
        if row.iter().any(|cell| !cell.text.is_empty()) {
            rows.push(row);
        }
    }
    let mut is_column_used = vec![false; rows.iter().map(Vec::len).max().unwrap_or(0)];
    for (column_index, cell) in rows.iter().flat_map(|row| row.iter().enumerate()) {
        is_column_used[column_index] |= !cell.text.is_empty();
    }
    let fill_row = |row: Vec<RichText>| {
        let cells = row.into_iter().chain(std::iter::repeat_with(RichText::default));
        cells.zip(&is_column_used).filter_map(|(cell, &is_used)| is_used.then_some(cell)).collect()
    };
    Table { rows: rows.into_iter().map(fill_row).collect() }
}

/// In display order: a `tfoot` comes last wherever it is written.
fn list_rows(tree: &Tree, table_index: usize) -> Vec<usize> {
    let mut sections: Vec<usize> = tree.list_children(table_index).collect();
    sections.sort_by_key(|&section| tree.nodes[section].get_tag() == "tfoot");
    let rows = sections.into_iter().flat_map(|section| tree.list_children(section));
    rows.filter(|&row| tree.nodes[row].get_tag() == "tr" && tree.nodes[row].clutter == Clutter::None)
        .collect()
}

fn list_cells(tree: &Tree, row_index: usize) -> impl Iterator<Item = usize> {
    tree.list_children(row_index).filter(|&cell| matches!(tree.nodes[cell].get_tag(), "td" | "th"))
}
