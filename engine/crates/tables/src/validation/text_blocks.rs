//! Recognizes text that is set in columns without being a table.

use crate::grid::{Cell, Fragment, Grid, count_cells};
use crate::page::PageIndex;
use crate::statistics::compute_share;
use crate::text;

/// The share of a column's cells that must have a property for the column to have it. The rest are headings
/// and stray lines.
const MIN_COLUMN_SHARE: f32 = 0.7;
/// A table with more lines of prose than this in every column would rule its rows.
const MAX_CELL_PROSE_LINE_COUNT: usize = 12;
/// The first column of a table holds labels, which take fewer lines than this between two rules.
const MIN_PROSE_LINES_PER_RULE: usize = 3;
/// Between its running header and footer, a typed page has another font only in a stamp.
const MIN_TYPED_PAGE_SHARE: f32 = 0.98;
/// This share of a formula's rows has an operator. The others hold numerators, limits and indices.
const MIN_FORMULA_ROW_SHARE: f32 = 0.3;
/// This share of a formula's words are variables and signs. The others name functions or conditions.
const MIN_VARIABLE_SHARE: f32 = 0.6;

/// A table divides a bracket in fewer rows than this share, where a long entry is cut off.
const MIN_DIVIDED_BRACKET_ROW_SHARE: f32 = 0.5;

/// Section labels and overlong entries cross the first gutter in fewer lines than this count or this share.
const MIN_PARAGRAPH_LINE_COUNT: usize = 4;
const MAX_SPANNING_STUB_SHARE: f32 = 0.3;

/// Whether `column` holds the labels of list items, clauses or notes.
fn is_label_column(page: &PageIndex, grid: &Grid, column: usize) -> bool {
    let is_label = |cell: &Cell| {
        cell.iter().all(|fragment| {
            fragment.phrase.word_count() == 1 && text::is_list_label(page.get_text(fragment.phrase.start))
        })
    };
    compute_share(grid.iter_column(column), is_label) >= MIN_COLUMN_SHARE
}

/// Whether the grid is labels with hanging text: one list, nested lists, or lists side by side.
pub fn is_list(page: &PageIndex, grid: &Grid) -> bool {
    let starts_with_bullet = |cell: &Cell| text::is_bullet(page.get_text(cell[0].phrase.start));
    let text_columns: Vec<usize> =
        (0..grid.column_count()).filter(|&column| !is_label_column(page, grid, column)).collect();
    let is_labeled = |&column: &usize| {
        (column > 0 && !text_columns.contains(&(column - 1)) && !grid.layout.columns[column].has_values)
            || compute_share(grid.iter_column(column), starts_with_bullet) >= 0.5
    };
    compute_share(grid.iter_column(0), starts_with_bullet) >= MIN_COLUMN_SHARE
        || (text_columns.last() == Some(&(grid.column_count() - 1)) && text_columns.iter().all(is_labeled))
}

/// Whether the grid is a listing. On a page that is typed throughout, the font tells nothing.
pub fn is_code(page: &PageIndex, grid: &Grid) -> bool {
    let is_monospaced = |fragment: &Fragment| page.get_word(fragment.phrase.start).style.is_code;
    let is_comment =
        |fragment: &Fragment| matches!(page.get_text(fragment.phrase.start), "#" | "##" | "//" | "/*");
    // Line numbers and section numbers are in a font of their own.
    let starts_with_number = |fragment: &Fragment| {
        fragment.first_column == 0 && text::is_number(page.get_text(fragment.phrase.start))
    };
    let code_fragments = grid.rows.iter().flat_map(|row| {
        row.iter()
            .take_while(|cell| {
                !cell.first().is_some_and(|fragment| is_comment(fragment) && !is_monospaced(fragment))
            })
            .flatten()
    });
    if compute_share(
        code_fragments.filter(|fragment| is_monospaced(fragment) || !starts_with_number(fragment)),
        is_monospaced,
    ) < MIN_COLUMN_SHARE
        && compute_share(&grid.rows, |row| row.iter().flatten().any(is_comment)) < MIN_COLUMN_SHARE
    {
        return false;
    }
    let header = || grid.rows[0].iter().flatten();
    let has_proportional_header = !header().any(is_comment)
        && header().filter(|fragment| !is_monospaced(fragment) && !starts_with_number(fragment)).count() * 2
            >= grid.column_count().max(3);
    let is_typed_page =
        compute_share(&page.content.words, |word| word.style.is_code || page.is_in_margin(word.bounds))
            > MIN_TYPED_PAGE_SHARE;
    let has_values = grid.layout.columns[1..].iter().any(|column| column.has_values);
    !(has_proportional_header || is_typed_page && has_values)
}

/// Whether the first column holds only bullets, whatever symbol they are.
pub fn has_bullet_column(page: &PageIndex, grid: &Grid) -> bool {
    let is_symbol = |fragment: &Fragment| {
        let mut characters = page.iter_texts(&fragment.phrase).flat_map(str::chars);
        characters.next().is_some_and(|character| !character.is_alphanumeric()) && characters.next().is_none()
    };
    grid.column_count() == 2
        && !grid.layout.columns[1].has_values
        && compute_share(grid.iter_column(0), |cell| is_symbol(&cell[0])) > 0.5
}

/// Whether the grid is displayed formulas, with their relations, conditions and numbers in columns.
pub fn is_formula(page: &PageIndex, grid: &Grid) -> bool {
    let has_symbol = |cell: &Cell| {
        cell.iter()
            .flat_map(|fragment| page.iter_texts(&fragment.phrase))
            .flat_map(str::chars)
            .any(text::is_mathematical)
    };
    let is_variable = |word: &str| word.chars().filter(|character| character.is_alphabetic()).count() <= 2;
    let words = || grid.iter_fragments().flat_map(|fragment| page.iter_texts(&fragment.phrase));
    let symbol_row_share = compute_share(&grid.rows, |row| row.iter().any(has_symbol));
    symbol_row_share >= MIN_FORMULA_ROW_SHARE
        && compute_share(words(), is_variable) > MIN_VARIABLE_SHARE
        && compute_share(words(), text::is_number) < 0.5
}

/// Whether expressions open a bracket in one cell and close it in another, as formulas and code do.
/// An interval of two numbers can take two columns of a table.
pub fn has_divided_brackets(page: &PageIndex, grid: &Grid) -> bool {
    let leaves_bracket_open = |cell: &Cell| {
        let (mut depth, mut has_letter) = (0_usize, false);
        for character in
            cell.iter().flat_map(|fragment| page.iter_texts(&fragment.phrase)).flat_map(str::chars)
        {
            match character {
                '(' => depth += 1,
                ')' => depth = depth.saturating_sub(1),
                _ => has_letter |= depth > 0 && character.is_alphabetic(),
            }
        }
        depth > 0 && has_letter
    };
    let full_rows = grid.rows.iter().filter(|row| count_cells(row) >= 2);
    compute_share(full_rows, |row| row.iter().any(leaves_bracket_open)) >= MIN_DIVIDED_BRACKET_ROW_SHARE
}

/// Whether the grid holds symbols and variables only, as a matrix or the labels of a drawing do.
/// A table has words in it, or else numbers in nearly every cell.
pub fn is_symbolic(page: &PageIndex, grid: &Grid) -> bool {
    let has_character = |cell: &Cell, predicate: fn(&str) -> bool| {
        cell.iter().any(|fragment| page.iter_texts(&fragment.phrase).any(predicate))
    };
    let is_alphanumeric = |cell: &&Cell| has_character(cell, |word| word.contains(char::is_alphanumeric));
    let has_full_row = grid.rows.iter().any(|row| row.iter().filter(is_alphanumeric).count() >= 2);
    let word_cell_count =
        grid.rows.iter().flatten().filter(|cell| has_character(cell, text::is_word)).take(2).count();
    let is_numeric = || {
        compute_share(grid.rows.iter().flatten(), |cell| {
            has_character(cell, |word| word.contains(char::is_numeric))
        }) >= MIN_COLUMN_SHARE
    };
    !has_full_row || (word_cell_count < 2 && !(grid.rows.len() >= 3 && is_numeric()))
}

/// Whether many lines of the body run from the first column into the next, as paragraphs between lists do.
pub fn has_paragraphs(grid: &Grid) -> bool {
    let stubs = grid.rows[grid.header_row_count..].iter().flat_map(|row| &row[0]);
    !grid.layout.columns.iter().any(|column| column.has_values)
        && stubs.clone().filter(|stub| stub.is_spanning()).count() >= MIN_PARAGRAPH_LINE_COUNT
        && compute_share(stubs, Fragment::is_spanning) > MAX_SPANNING_STUB_SHARE
}

/// Whether the second of two columns repeats one tag, such as "[Function]" beside each definition.
pub fn has_repeated_tag(page: &PageIndex, grid: &Grid) -> bool {
    let mut tags = grid.iter_column(1).flatten().map(|fragment| page.get_text(fragment.phrase.start));
    grid.column_count() == 2
        && tags.next().is_some_and(|first| first.starts_with('[') && tags.all(|tag| tag == first))
}

/// Whether most cells are fields such as "Age: 50", each with a label of its own, which no column relates.
pub fn is_fields(page: &PageIndex, grid: &Grid) -> bool {
    let has_label = |cell: &Cell| {
        let mut words = page.iter_texts(&cell[0].phrase);
        words.any(|word| {
            word.split_once([':', '：']).is_some_and(|(label, rest)| {
                label.ends_with(char::is_alphabetic) && !rest.starts_with([':', '/'])
            })
        })
    };
    let cells = grid.rows.iter().flatten().filter(|cell| !cell.is_empty());
    grid.column_count() > 2 && compute_share(cells, has_label) >= MIN_COLUMN_SHARE
}

/// Whether the grid is a page of prose in columns, with rules around its header, footer or section titles.
pub fn is_prose_in_columns(page: &PageIndex, grid: &Grid) -> bool {
    let left = grid.bounds.left;
    let has_border =
        page.vertical_rulings.crosses(left - grid.font_size, left + grid.font_size, grid.bounds.center_y());
    if has_border && grid.separator_count > 2 {
        return false;
    }
    let has_prose_columns = |min_line_count: usize| {
        (0..grid.column_count()).all(|column| {
            let mut prose =
                grid.iter_column(column).flatten().filter(|fragment| page.is_prose(&fragment.phrase));
            prose.nth(min_line_count).is_some()
        })
    };
    has_prose_columns(MIN_PROSE_LINES_PER_RULE)
        && (has_prose_columns(MAX_CELL_PROSE_LINE_COUNT.max(grid.separator_count * MIN_PROSE_LINES_PER_RULE))
            || has_flowing_text(page, grid))
}

/// Whether sentences run on from the end of one cell to the start of the next in the same row.
fn has_flowing_text(page: &PageIndex, grid: &Grid) -> bool {
    let pairs = grid.rows.iter().flat_map(|row| row.windows(2));
    let long_pairs = pairs.filter(|pair| pair.iter().all(|cell| cell.len() >= MIN_PROSE_LINES_PER_RULE));
    let runs_on = |pair: &[Cell]| {
        let (last, first) = (&pair[0][pair[0].len() - 1].phrase, &pair[1][0].phrase);
        !text::ends_sentence(page.get_text(last.end - 1))
            && text::starts_lowercase(page.get_text(first.start))
    };
    compute_share(long_pairs, runs_on) >= 0.5
}
