use crate::test_page::{TestPage, convert_to_markdown, get_prose};

const HEADER: &[&str] = &["Item", "Price"];
const FIRST_ROWS: [&[&str]; 3] = [HEADER, &["Tiles", "120"], &["Nails", "8"]];
const FIRST_MARKDOWN: &str = "| Item | Price |\n| --- | ---: |\n| Tiles | 120 |\n| Nails | 8 |";

#[test]
fn a_table_stands_between_its_paragraphs() {
    let page = TestPage::new().draw_prose(200.0).draw_prose(400.0).draw_table(260.0, &FIRST_ROWS);
    assert_eq!(page.into_markdown(), format!("{0}\n\n{FIRST_MARKDOWN}\n\n{0}", get_prose()));
}

#[test]
fn a_wrapped_cell_is_joined_like_a_paragraph() {
    let page = TestPage::new().draw_table(260.0, &[HEADER, &["Roof insu-\nlation", "120"], &["Nails", "8"]]);
    assert!(page.into_markdown().contains("| Roof insulation | 120 |"));
}

#[test]
fn a_table_across_pages_has_its_header_once() {
    let second = TestPage::new().draw_table(100.0, &[HEADER, &["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([TestPage::new().draw_table(600.0, &FIRST_ROWS), second]);
    assert_eq!(markdown, format!("{FIRST_MARKDOWN}\n| Paint | 45 |\n| Glue | 6 |"));
}

#[test]
fn a_table_continues_without_a_repeated_header() {
    let second = TestPage::new().draw_table(100.0, &[&["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([TestPage::new().draw_table(600.0, &FIRST_ROWS), second]);
    assert_eq!(markdown, format!("{FIRST_MARKDOWN}\n| Paint | 45 |\n| Glue | 6 |"));
}

#[test]
fn tables_with_text_between_them_stay_apart() {
    let second =
        TestPage::new().draw_prose(200.0).draw_table(260.0, &[HEADER, &["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([TestPage::new().draw_table(600.0, &FIRST_ROWS), second]);
    assert_eq!(markdown.matches("| Item | Price |").count(), 2);
}

#[test]
fn a_table_that_ends_in_mid_page_does_not_continue_without_its_header() {
    let second = TestPage::new().draw_table(100.0, &[&["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([TestPage::new().draw_table(100.0, &FIRST_ROWS), second]);
    assert!(markdown.starts_with(&format!("{FIRST_MARKDOWN}\n\n")));
}

#[test]
fn the_header_row_has_no_bold_markup() {
    let markdown = TestPage::new().with_bold_font(10.0).draw_table(260.0, &FIRST_ROWS).into_markdown();
    assert!(markdown.starts_with("| Item | Price |"));
}

#[test]
fn a_table_that_starts_in_mid_page_continues_no_other_without_its_header() {
    let second = TestPage::new().draw_table(300.0, &[&["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([TestPage::new().draw_table(600.0, &FIRST_ROWS), second]);
    assert!(markdown.starts_with(&format!("{FIRST_MARKDOWN}\n\n")));
}

#[test]
fn dashed_items_in_a_cell_keep_their_lines() {
    let page = TestPage::new().draw_table(260.0, &[HEADER, &["– Tiles\n– Slates", "120"], &["Nails", "8"]]);
    assert!(page.into_markdown().contains("| – Tiles<br>– Slates | 120 |"));
}

/// Returns the Markdown of a statement whose second page has `rows`.
fn convert_statement(rows: &[&[&str]]) -> String {
    let first: [&[&str]; 3] =
        [&["Date", "Details", "Amount"], &["1 May", "Rent", "400.00"], &["2 May", "Interest", "46.82"]];
    convert_to_markdown([TestPage::new().draw_table(600.0, &first), TestPage::new().draw_table(100.0, rows)])
}

#[test]
fn a_lone_cell_after_a_page_break_ends_the_previous_row() {
    let markdown = convert_statement(&[
        &["", "Ref AB", ""],
        &["3 May", "Bakery", "12.50"],
        &["4 May", "Garage", "80.00"],
    ]);
    assert!(markdown.contains("| 2 May | Interest Ref AB | 46.82 |\n| 3 May |"), "{markdown}");
}

#[test]
fn an_amount_after_a_page_break_starts_a_row() {
    let markdown = convert_statement(&[&["", "amazon.co.uk", "75.69"], &["3 May", "Bakery", "12.50"]]);
    assert!(markdown.contains("| 2 May | Interest | 46.82 |\n| | amazon.co.uk | 75.69 |"), "{markdown}");
}

#[test]
fn a_table_continues_with_a_narrower_last_column() {
    let mut second = TestPage::new().draw_table(100.0, &[&["Paint", "45"], &["Glue", "6"]]);
    let right = second.content.rules.iter().map(|rule| rule.bounds.right).fold(0.0, f32::max) - 80.0;
    for rule in &mut second.content.rules {
        rule.bounds.left = rule.bounds.left.min(right);
        rule.bounds.right = rule.bounds.right.min(right);
    }
    let markdown = convert_to_markdown([TestPage::new().draw_table(600.0, &FIRST_ROWS), second]);
    assert_eq!(markdown, format!("{FIRST_MARKDOWN}\n| Paint | 45 |\n| Glue | 6 |"));
}

#[test]
fn several_cells_without_an_amount_after_a_page_break_end_the_previous_row() {
    let first = TestPage::new().draw_table(
        600.0,
        &[&["Date", "Payee", "Reference", "Amount"], &["1 May", "Town", "Transfer", "46.82"]],
    );
    let second = TestPage::new()
        .draw_table(100.0, &[&["", "Council", "AB", ""], &["3 May", "Bakery", "Card", "12.50"]]);
    let markdown = convert_to_markdown([first, second]);
    assert!(markdown.contains("| 1 May | Town Council | Transfer AB | 46.82 |"), "{markdown}");
}
