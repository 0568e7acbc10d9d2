use plainleaf_model::Table;

/// Leaves room for a unit row, a second header row or an "n/a".
const MIN_NUMBER_PERCENT: usize = 75;
/// The first values decide, so that a long table is not scanned twice.
const SAMPLE_VALUE_COUNT: usize = 200;

/// A column is numeric when most of its body's values are numbers. Empty cells and dashes do not count.
pub(crate) fn is_numeric_column(table: &Table, column_index: usize) -> bool {
    let cells = table.rows.iter().skip(1).filter_map(|row| row.get(column_index));
    let values = cells.map(|cell| cell.text.trim()).filter(|text| !matches!(*text, "" | "-" | "–" | "—"));
    let (value_count, number_count) = values
        .take(SAMPLE_VALUE_COUNT)
        .fold((0, 0), |(values, numbers), text| (values + 1, numbers + usize::from(is_number(text))));
    number_count > 0 && number_count * 100 >= value_count * MIN_NUMBER_PERCENT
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
