use crate::test_page::{LEFT, PROSE_LINES, TestPage, convert_to_markdown};

/// Converts a paragraph whose first line ends in `head` and whose second line is `rest`.
fn join_lines(head: &str, rest: &str) -> String {
    let prefix = "The committee has now reviewed the ";
    let markdown =
        TestPage::new().draw_lines(LEFT, 300.0, &[&format!("{prefix}{head}"), rest]).into_markdown();
    markdown.strip_prefix(prefix).unwrap().to_owned()
}

#[test]
fn a_divided_word_is_joined() {
    assert_eq!(join_lines("time-", "table."), "timetable.");
}

#[test]
fn a_compound_that_the_document_hyphenates_keeps_its_hyphen() {
    assert_eq!(join_lines("by-", "laws and other by-laws."), "by-laws and other by-laws.");
}

#[test]
fn a_hyphen_before_a_capital_is_kept() {
    assert_eq!(join_lines("Anglo-", "French treaty."), "Anglo-French treaty.");
}

#[test]
fn a_compound_with_several_hyphens_keeps_them_all() {
    assert_eq!(join_lines("state-of-", "the-art crane."), "state-of-the-art crane.");
}

#[test]
fn a_common_compound_keeps_its_hyphen() {
    assert_eq!(join_lines("self-", "employed staff."), "self-employed staff.");
}

#[test]
fn a_style_still_covers_a_joined_word() {
    let page =
        TestPage::new().draw_text(LEFT, 300.0, "The committee has now reviewed the").with_bold_font(10.0);
    let page =
        page.append_text("time-").draw_text(LEFT, 312.0, "table").with_regular_font().append_text("again.");
    assert_eq!(page.into_markdown(), "The committee has now reviewed the **timetable** again.");
}

#[test]
fn a_compound_on_a_distant_page_keeps_its_hyphen() {
    let first = TestPage::new().draw_lines(LEFT, 300.0, &["The committee has now reviewed the by-", "laws."]);
    let others = (0..20).map(|_| TestPage::new().draw_prose(300.0));
    let last = TestPage::new().draw_text(LEFT, 300.0, "The by-laws apply.");
    let markdown = convert_to_markdown([first].into_iter().chain(others).chain([last]));
    assert!(markdown.starts_with("The committee has now reviewed the by-laws."));
}

#[test]
fn a_hyphen_beside_a_single_letter_stays() {
    let lines = ["The committee reviewed the cost of the main-", "d’œuvre before the spring meeting."];
    assert!(TestPage::new().draw_lines(LEFT, 200.0, &lines).into_markdown().contains("main-d’œuvre"));
}

/// Converts a paragraph that breaks "heavy-duty", then 24 pages that each have `lines`.
fn convert_long_document(lines: &[&str]) -> String {
    let first = TestPage::new().draw_lines(
        LEFT,
        300.0,
        &["The committee has now reviewed the heavy-", "duty crane."],
    );
    convert_to_markdown(
        [first].into_iter().chain((0..24).map(|_| TestPage::new().draw_lines(LEFT, 300.0, lines))),
    )
}

#[test]
fn a_long_document_that_divides_no_word_keeps_its_hyphens() {
    assert!(convert_long_document(&PROSE_LINES).contains("heavy-duty"));
}

#[test]
fn a_long_document_that_divides_words_joins_them() {
    let markdown = convert_long_document(&["The committee has now reviewed the time-", "table."]);
    assert!(!markdown.contains("time-table"));
}
