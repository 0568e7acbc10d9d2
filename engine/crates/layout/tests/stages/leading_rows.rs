use crate::test_page::{LEFT, TestPage, convert_to_markdown, get_prose};

const STATEMENT_ROWS: [&[&str]; 4] = [
    &["Date", "Details", "Debit", "Credit"],
    &["1 May", "Rent of the office", "400.00", ""],
    &["2 May", "Interest on savings", "", "46.82"],
    &["3 May", "Garden centre", "80.00", ""],
];
const LAST_ROW: &str = "| 3 May | Garden centre | 80.00 | |";

/// Draws `rows` without rules, in columns 120 points apart.
fn draw_rows(mut page: TestPage, first_baseline: f32, rows: &[&[&str]]) -> TestPage {
    for (row_index, row) in rows.iter().enumerate() {
        for (column_index, cell) in row.iter().enumerate() {
            page = page.draw_text(
                LEFT + 120.0 * column_index as f32,
                first_baseline + 16.0 * row_index as f32,
                cell,
            );
        }
    }
    page
}

/// Returns the Markdown after the last row of a borderless statement that ends the page before `second`.
fn convert_after_statement(second: TestPage) -> String {
    let markdown = convert_to_markdown([draw_rows(TestPage::new(), 660.0, &STATEMENT_ROWS), second]);
    markdown.split_once(LAST_ROW).unwrap().1.to_owned()
}

#[test]
fn a_row_alone_on_the_next_page_joins_its_table_in_the_right_columns() {
    let second = draw_rows(TestPage::new(), 80.0, &[&["4 May", "Refund", "", "12.50"]]).draw_prose(130.0);
    assert_eq!(convert_after_statement(second), format!("\n| 4 May | Refund | | 12.50 |\n\n{}", get_prose()));
}

#[test]
fn a_short_last_part_without_one_of_the_columns_keeps_its_amounts_in_theirs() {
    let rows: [&[&str]; 3] =
        [&["4 May", "Tip", "", "12.50"], &["5 May", "Tip", "", "17.00"], &["6 May", "Tip", "", "11.00"]];
    assert_eq!(
        convert_after_statement(draw_rows(TestPage::new(), 80.0, &rows)),
        "\n| 4 May | Tip | | 12.50 |\n| 5 May | Tip | | 17.00 |\n| 6 May | Tip | | 11.00 |"
    );
}

#[test]
fn a_bold_total_alone_on_the_next_page_joins_its_table() {
    let second = draw_rows(TestPage::new().with_bold_font(10.0), 80.0, &[&["Total", "", "480.00", "46.82"]]);
    assert_eq!(convert_after_statement(second), "\n| **Total** | | **480.00** | **46.82** |");
}

#[test]
fn a_ruled_row_alone_on_the_next_page_joins_its_table() {
    let first = TestPage::new().draw_table(600.0, &[&["Name", "Town"], &["Ann", "Oslo"], &["Bo", "Lund"]]);
    let markdown = convert_to_markdown([first, TestPage::new().draw_table(72.0, &[&["Cy", "Bern"]])]);
    assert!(markdown.ends_with("| Bo | Lund |\n| Cy | Bern |"), "{markdown}");
}

#[test]
fn words_under_a_column_of_amounts_stay_text() {
    let second = draw_rows(TestPage::new(), 80.0, &[&["Date", "Place", "Signature", "Stamp"]]);
    assert!(!convert_after_statement(second).contains('|'));
}

#[test]
fn a_row_under_a_paragraph_stays_text() {
    let second = draw_rows(TestPage::new().draw_prose(120.0), 190.0, &[&["4 May", "Refund", "", "12.50"]]);
    assert!(!convert_after_statement(second).contains('|'));
}

#[test]
fn a_row_after_a_table_that_ends_in_mid_page_stays_text() {
    let second = draw_rows(TestPage::new(), 80.0, &[&["4 May", "Refund", "", "12.50"]]);
    let markdown = convert_to_markdown([draw_rows(TestPage::new(), 300.0, &STATEMENT_ROWS), second]);
    assert!(markdown.ends_with(&format!("{LAST_ROW}\n\n4 May Refund 12.50")), "{markdown}");
}

#[test]
fn a_line_of_three_phrases_without_a_number_stays_text() {
    let rows: [&[&str]; 3] = [&["Name", "Town", "Role"], &["Ann", "Oslo", "Chair"], &["Bo", "Lund", "Clerk"]];
    let second = draw_rows(TestPage::new(), 40.0, &[&["Acme", "Members", "Draft"]]);
    let markdown = convert_to_markdown([draw_rows(TestPage::new(), 660.0, &rows), second]);
    assert!(markdown.ends_with("| Bo | Lund | Clerk |\n\nAcme Members Draft"), "{markdown}");
}

#[test]
fn a_row_of_a_right_to_left_table_joins_in_the_right_columns() {
    let rows: [&[&str]; 4] = [
        &["יתרה", "זכות", "חובה", "פרטים", "חודש"],
        &["100.00", "", "400.00", "שכירות", "ינואר"],
        &["146.82", "46.82", "", "ריבית", "פברואר"],
        &["66.82", "", "80.00", "משתלה", "מרץ"],
    ];
    let second = draw_rows(TestPage::new(), 80.0, &[&["79.32", "12.50", "", "החזרים", "אפריל"]]);
    let markdown = convert_to_markdown([draw_rows(TestPage::new(), 660.0, &rows), second]);
    assert!(
        markdown.ends_with("| מרץ | משתלה | 80.00 | | 66.82 |\n| אפריל | החזרים | | 12.50 | 79.32 |"),
        "{markdown}"
    );
}
