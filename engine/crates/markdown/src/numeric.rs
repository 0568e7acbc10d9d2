use plainleaf_model::Table;

/// A column is numeric when its body has a number and, besides numbers, only empty cells and dashes.
pub(crate) fn is_numeric_column(table: &Table, column_index: usize) -> bool {
    let mut values = table
        .rows
        .iter()
        .skip(1)
        .filter_map(|row| row.get(column_index))
        .map(|cell| cell.text.trim())
        .filter(|text| !matches!(*text, "" | "-" | "–" | "—"))
        .peekable();
    values.peek().is_some() && values.all(is_number)
}

/// Accepts "1,234.50", "-3 %", "(12)" and "1.234,50 €". Rejects dates such as "2024-01-05" and "5.1.2024".
fn is_number(text: &str) -> bool {
    let digits =
        text.trim_matches(|character: char| character.is_whitespace() || "+-−–()%$€£¥₹".contains(character));
    let is_separator = |character: char| matches!(character, '.' | ',' | '\'' | ' ' | '\u{a0}' | '\u{202f}');
    let mut groups = digits.split(is_separator);
    let is_digit_group = |group: &str| group.bytes().all(|byte| byte.is_ascii_digit());
    let is_thousands_group = |group: &str| group.len() == 3 && is_digit_group(group);
    groups.next_back().is_some_and(|last| !last.is_empty() && is_digit_group(last))
        && groups.next().is_none_or(is_digit_group)
        && groups.all(is_thousands_group)
}
