use plainleaf_model::Rect;

use crate::test_page::{LEFT, TestPage, convert_to_markdown, get_prose};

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

/// Draws a table of two columns whose first row is `title`, in one cell across them.
fn draw_titled_table(top: f32, title: &str, rows: &[&[&str]]) -> TestPage {
    TestPage::new()
        .draw_frame(Rect::new(LEFT, top, LEFT + 300.0, top + 30.0))
        .draw_text(LEFT + 5.0, top + 12.0, title)
        .draw_table(top + 30.0, rows)
}

#[test]
fn a_title_inside_the_border_stands_before_the_table() {
    let markdown = draw_titled_table(260.0, "Roofing", &FIRST_ROWS).into_markdown();
    assert_eq!(markdown, format!("Roofing\n\n{FIRST_MARKDOWN}"));
}

#[test]
fn a_title_that_repeats_with_the_header_appears_once() {
    let second = draw_titled_table(100.0, "Roofing", &[HEADER, &["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([draw_titled_table(570.0, "Roofing", &FIRST_ROWS), second]);
    assert_eq!(markdown, format!("Roofing\n\n{FIRST_MARKDOWN}\n| Paint | 45 |\n| Glue | 6 |"));
}

#[test]
fn a_title_marked_as_continued_appears_once() {
    let second = draw_titled_table(100.0, "Roofing (cont'd)", &[HEADER, &["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([draw_titled_table(570.0, "Roofing", &FIRST_ROWS), second]);
    assert_eq!(markdown, format!("Roofing\n\n{FIRST_MARKDOWN}\n| Paint | 45 |\n| Glue | 6 |"));
}

#[test]
fn a_header_that_repeats_without_the_title_appears_once() {
    let second = TestPage::new().draw_table(100.0, &[HEADER, &["Paint", "45"], &["Glue", "6"]]);
    let markdown = convert_to_markdown([draw_titled_table(570.0, "Roofing", &FIRST_ROWS), second]);
    assert_eq!(markdown, format!("Roofing\n\n{FIRST_MARKDOWN}\n| Paint | 45 |\n| Glue | 6 |"));
}

#[test]
fn another_title_after_a_page_break_starts_a_table() {
    let markdown = convert_to_markdown([
        draw_titled_table(570.0, "Roofing", &FIRST_ROWS),
        draw_titled_table(100.0, "Flooring", &FIRST_ROWS),
    ]);
    assert_eq!(markdown, format!("Roofing\n\n{FIRST_MARKDOWN}\n\nFlooring\n\n{FIRST_MARKDOWN}"));
}

#[test]
fn a_doubled_font_size_in_a_scan_does_not_join_the_lines_of_a_cell() {
    let mut page =
        TestPage::new().draw_table(260.0, &[HEADER, &["Roofing\nmembrane", "120"], &["Nails", "8"]]);
    page.content.is_text_invisible = true;
    let word = &mut page.content.words[3];
    word.font_size = 20.0;
    word.bounds.top = word.baseline - 16.0;
    assert!(page.into_markdown().contains("| Roofing membrane | 120 |"));
}

#[test]
fn a_word_broken_without_a_hyphen_is_rejoined_where_it_also_occurs_whole() {
    let rows: [&[&str]; 3] = [HEADER, &["Waterpro\nofing", "120"], &["Waterproofing tape", "8"]];
    assert!(TestPage::new().draw_table(260.0, &rows).into_markdown().contains("| Waterproofing | 120 |"));
}

#[test]
fn numbered_items_in_a_cell_keep_their_lines() {
    let page = TestPage::new().draw_table(260.0, &[HEADER, &["1. Tiles\n2. Slates", "120"], &["Nails", "8"]]);
    assert!(page.into_markdown().contains("| 1. Tiles<br>2. Slates | 120 |"));
}

#[test]
fn one_number_at_the_start_of_a_wrapped_line_is_not_an_item() {
    let page =
        TestPage::new().draw_table(260.0, &[HEADER, &["Tiles of type\n2. Grey", "120"], &["Nails", "8"]]);
    assert!(page.into_markdown().contains("| Tiles of type 2. Grey | 120 |"));
}

#[test]
fn a_note_mark_that_is_drawn_apart_follows_its_label() {
    let page =
        TestPage::new().draw_table(260.0, &FIRST_ROWS).with_size(6.0).draw_text(LEFT + 30.0, 297.5, "2");
    assert!(page.into_markdown().contains("| Tiles² | 120 |"));
}
