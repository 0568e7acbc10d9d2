use crate::test_page::{LEFT, TestPage, convert_to_markdown, get_prose};

/// Converts three pages of prose, each with what `draw_margin` adds for its 1-based page number.
fn convert_pages(draw_margin: impl Fn(TestPage, usize) -> TestPage) -> String {
    convert_to_markdown((1..=3).map(|number| draw_margin(TestPage::new(), number).draw_prose(300.0)))
}

fn get_three_paragraphs() -> String {
    [get_prose(), get_prose(), get_prose()].join("\n\n")
}

#[test]
fn a_repeated_header_is_removed() {
    assert_eq!(convert_pages(|page, _| page.draw_text(LEFT, 40.0, "Harbour Report")), get_three_paragraphs());
}

#[test]
fn page_numbers_are_removed() {
    let markdown = convert_pages(|page, number| page.draw_text(280.0, 750.0, &format!("Page {number} of 3")));
    assert_eq!(markdown, get_three_paragraphs());
}

#[test]
fn a_running_head_with_a_changing_title_is_removed() {
    let markdown = convert_pages(|page, number| {
        page.draw_text(LEFT, 40.0, ["Scope", "Costs", "Terms"][number - 1]).draw_text(
            530.0,
            40.0,
            &number.to_string(),
        )
    });
    assert_eq!(markdown, get_three_paragraphs());
}

#[test]
fn the_header_of_a_single_page_is_kept() {
    let page = TestPage::new().draw_text(LEFT, 40.0, "Invoice 1001").draw_prose(300.0);
    assert_eq!(page.into_markdown(), format!("Invoice 1001\n\n{}", get_prose()));
}

#[test]
fn margin_text_whose_number_is_not_the_page_number_is_kept() {
    let markdown =
        convert_pages(|page, number| page.draw_text(LEFT, 750.0, &format!("Total due {}", 70 * number)));
    assert_eq!(markdown.matches("Total due").count(), 3);
}

#[test]
fn a_heading_that_counts_with_the_pages_is_kept() {
    let markdown = convert_pages(|page, number| {
        page.with_bold_font(16.0).draw_text(LEFT, 80.0, &format!("Question {number}"))
    });
    assert_eq!(markdown.matches("## Question").count(), 3);
}

#[test]
fn a_page_number_that_moves_to_the_other_edge_is_removed() {
    let markdown = convert_pages(|page, number| {
        page.draw_text(300.0, if number == 1 { 750.0 } else { 40.0 }, &number.to_string())
    });
    assert_eq!(markdown, get_three_paragraphs());
}

/// Converts three pages whose footer is `label` and the page's entry of `numbers` in bold.
fn convert_numbered_footers(label: &str, numbers: [&str; 3]) -> String {
    convert_pages(|page, number| {
        page.draw_text(LEFT, 750.0, label).with_bold_font(10.0).append_text(numbers[number - 1])
    })
}

#[test]
fn a_running_foot_is_removed_where_an_excerpt_skips_pages() {
    assert_eq!(convert_numbered_footers("Harbour Report", ["10", "11", "47"]), get_three_paragraphs());
}

#[test]
fn a_footer_whose_number_never_counts_with_the_pages_is_kept_where_it_changes() {
    assert!(convert_numbered_footers("Invoice", ["1001", "1001", "1047"]).contains("Invoice **1047**"));
}
