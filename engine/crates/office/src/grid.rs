//! Finds the titles, tables and notes on a sheet or in a CSV file.

use std::collections::BTreeSet;

use plainleaf_model::{Block, EngineError, Result, RichText, Table};

use crate::convert::has_text;

/// A cell takes about 80 bytes besides its text.
const MAX_CELL_COUNT: usize = 2_000_000;
pub(crate) const MAX_TEXT_BYTES: usize = 64 * 1024 * 1024;
/// More single-cell rows than this are a column of data, not a title.
const MAX_TITLE_ROW_COUNT: usize = 8;

/// The non-empty cells of a row, with their column indexes in ascending order.
type Row = Vec<(usize, RichText)>;

/// Sparse rows, in groups that empty rows separate.
#[derive(Default)]
pub(crate) struct Grid {
    groups: Vec<Vec<Row>>,
    is_group_open: bool,
    pub budget: CellBudget,
}

/// The cells and text used so far. A workbook shares one budget among its sheets.
#[derive(Default, Clone, Copy)]
pub(crate) struct CellBudget {
    cell_count: usize,
    text_bytes: usize,
}

impl CellBudget {
    pub fn add_cell(&mut self, text: &str) -> Result<()> {
        self.text_bytes += text.len();
        self.add_empty_cells(1)
    }

    fn add_empty_cells(&mut self, count: usize) -> Result<()> {
        self.cell_count = self.cell_count.saturating_add(count);
        let is_exceeded = self.cell_count > MAX_CELL_COUNT || self.text_bytes > MAX_TEXT_BYTES;
        if is_exceeded { Err(EngineError::TooLarge) } else { Ok(()) }
    }
}

impl Grid {
    pub fn with_budget(budget: CellBudget) -> Self {
        Self { budget, ..Self::default() }
    }

    pub fn push_row(&mut self, cells: impl Iterator<Item = (usize, RichText)>) -> Result<()> {
        let mut row = Row::new();
        for (column_index, text) in cells.filter(|(_, text)| has_text(text)) {
            self.budget.add_cell(&text.text)?;
            row.push((column_index, text));
        }
        if row.is_empty() {
            self.push_empty_row();
            return Ok(());
        }
        row.shrink_to_fit();
        match self.groups.last_mut().filter(|_| self.is_group_open) {
            Some(group) => group.push(row),
            None => self.groups.push(vec![row]),
        }
        self.is_group_open = true;
        Ok(())
    }

    pub fn push_empty_row(&mut self) {
        self.is_group_open = false;
    }

    /// An empty row ends a table only where a note or a table with other columns follows it.
    pub fn take_blocks(&mut self) -> Result<Vec<Block>> {
        let groups = std::mem::take(&mut self.groups);
        let last_table_index = groups.iter().rposition(|group| group.iter().any(|row| row.len() > 1));
        let mut blocks = Vec::new();
        let mut rows = Vec::new();
        let mut columns = BTreeSet::new();
        let mut title_row_count = 0;
        for (group_index, group) in groups.into_iter().enumerate() {
            let own_title_row_count = count_title_rows(&group);
            let body = &group[own_title_row_count..];
            let starts_notes = last_table_index.is_some_and(|index| group_index == index + 1);
            if starts_notes || (!columns.is_empty() && starts_other_table(body, &columns)) {
                // Single-cell rows directly above belong to the next table, as its title.
                let title_rows = rows.split_off(rows.len() - if starts_notes { 0 } else { title_row_count });
                self.append_section(std::mem::replace(&mut rows, title_rows), &mut blocks)?;
                columns.clear();
            }
            title_row_count = if body.is_empty() { title_row_count + group.len() } else { 0 };
            columns.extend(list_columns(body));
            rows.extend(group);
        }
        if last_table_index.is_some() && rows.iter().all(|row| row.len() == 1) {
            blocks.extend(rows.into_iter().flatten().map(|(_, text)| Block::Paragraph(text)));
        } else {
            self.append_section(rows, &mut blocks)?;
        }
        Ok(blocks)
    }

    fn append_section(&mut self, mut rows: Vec<Row>, blocks: &mut Vec<Block>) -> Result<()> {
        let is_single_column = rows.len() > 1 && list_columns(&rows).len() == 1;
        let title_row_count = if is_single_column { 0 } else { count_title_rows(&rows) };
        blocks.extend(rows.drain(..title_row_count).flatten().map(|(_, text)| Block::Paragraph(text)));
        if rows.is_empty() {
            return Ok(());
        }
        let columns: Vec<usize> = list_columns(&rows).into_iter().collect();
        let filled_cell_count: usize = rows.iter().map(Vec::len).sum();
        self.budget
            .add_empty_cells(rows.len().saturating_mul(columns.len()).saturating_sub(filled_cell_count))?;
        let fill_row = |row: Row| {
            let mut cells = vec![RichText::default(); columns.len()];
            for (column_index, text) in row {
                cells[columns.partition_point(|&column| column < column_index)] = text;
            }
            cells
        };
        blocks.push(Block::Table(Table { rows: rows.into_iter().map(fill_row).collect() }));
        Ok(())
    }
}

fn list_columns(rows: &[Row]) -> BTreeSet<usize> {
    let mut columns = BTreeSet::new();
    for (column_index, _) in rows.iter().flatten() {
        columns.insert(*column_index);
    }
    columns
}

/// Counts the leading rows that hold a single cell.
fn count_title_rows(rows: &[Row]) -> usize {
    let count = rows.iter().take_while(|row| row.len() == 1).count();
    if count > MAX_TITLE_ROW_COUNT {
        return 0;
    }
    // The header of two columns with an empty corner cell has a single cell too.
    let is_header =
        count > 0 && rows.get(count).is_some_and(|next| next.len() == 2 && rows[count - 1][0].0 == next[1].0);
    count - usize::from(is_header)
}

/// Whether `rows` start with a header of their own, above other columns than `current_columns`.
fn starts_other_table(rows: &[Row], current_columns: &BTreeSet<usize>) -> bool {
    let [header, _, ..] = rows else { return false };
    let columns = list_columns(rows);
    let is_label = |text: &RichText| text.text.trim_start().starts_with(char::is_alphabetic);
    columns != *current_columns
        && header.len() > 1
        && header.len() + 1 >= columns.len()
        && header.iter().all(|(_, text)| is_label(text))
}
