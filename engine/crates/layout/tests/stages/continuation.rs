use crate::test_page::{LEFT, PROSE_LINES, RIGHT_COLUMN_LEFT, TestPage, convert_to_markdown, get_prose};

fn draw_paragraph_start() -> TestPage {
    TestPage::new().draw_lines(LEFT, 600.0, &PROSE_LINES[..2])
}

#[test]
fn a_paragraph_continues_in_the_next_column() {
    assert_eq!(
        draw_paragraph_start().draw_text(RIGHT_COLUMN_LEFT, 595.0, PROSE_LINES[2]).into_markdown(),
        get_prose()
    );
}

#[test]
fn a_paragraph_continues_on_the_next_page() {
    let second = TestPage::new().draw_text(LEFT, 200.0, PROSE_LINES[2]);
    assert_eq!(convert_to_markdown([draw_paragraph_start(), second]), get_prose());
}

#[test]
fn a_paragraph_continues_past_a_footnote() {
    let first = draw_paragraph_start().with_size(8.0).draw_text(LEFT, 660.0, "1 See the annex.");
    let second = TestPage::new().draw_text(LEFT, 200.0, PROSE_LINES[2]);
    assert_eq!(convert_to_markdown([first, second]), format!("{}\n\n1 See the annex.", get_prose()));
}

#[test]
fn a_paragraph_continues_past_a_caption() {
    let second = TestPage::new().draw_text(LEFT, 300.0, "Figure 1: The harbour.").draw_text(
        LEFT,
        340.0,
        PROSE_LINES[2],
    );
    assert_eq!(
        convert_to_markdown([draw_paragraph_start(), second]),
        format!("{}\n\nFigure 1: The harbour.", get_prose())
    );
}

#[test]
fn a_complete_paragraph_does_not_continue() {
    let pages = [TestPage::new().draw_prose(600.0), TestPage::new().draw_prose(200.0)];
    assert_eq!(convert_to_markdown(pages), format!("{0}\n\n{0}", get_prose()));
}

#[test]
fn a_paragraph_under_a_heading_continues_past_a_table() {
    let first = TestPage::new()
        .with_bold_font(14.0)
        .draw_text(LEFT, 580.0, "Budget")
        .with_regular_font()
        .draw_lines(LEFT, 600.0, &PROSE_LINES[..2]);
    let second = TestPage::new().draw_table(100.0, &[&["Item", "Price"], &["Tiles", "120"]]).draw_text(
        LEFT,
        340.0,
        PROSE_LINES[2],
    );
    assert!(convert_to_markdown([first, second]).contains(&format!("Budget\n\n{}", get_prose())));
}

#[test]
fn a_paragraph_continues_between_a_label_and_its_number() {
    let lines = [PROSE_LINES[0], "revised timetable that the annex sets out in Tab."];
    let pages =
        [TestPage::new().draw_lines(LEFT, 600.0, &lines), TestPage::new().draw_text(LEFT, 200.0, "4 below.")];
    assert!(convert_to_markdown(pages).ends_with("in Tab. 4 below."));
}

#[test]
fn a_paragraph_continues_with_a_cited_clause_number() {
    let second = TestPage::new().draw_text(LEFT, 200.0, "3.2 of the annex.");
    assert!(convert_to_markdown([draw_paragraph_start(), second]).ends_with("and 3.2 of the annex."));
}

#[test]
fn a_clause_on_the_next_page_starts_a_paragraph() {
    let second = TestPage::new().draw_text(LEFT, 200.0, "3.2 The annex applies.");
    assert!(convert_to_markdown([draw_paragraph_start(), second]).ends_with("and\n\n3.2 The annex applies."));
}
