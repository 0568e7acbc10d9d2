use plainleaf_model::TextStyle;

use crate::test_page::{LEFT, PROSE_LINES, TestPage, get_prose};

fn use_fixed_pitch(page: TestPage) -> TestPage {
    page.with_font(10.0, TextStyle { is_code: true, ..TextStyle::default() })
}

#[test]
fn a_listing_keeps_its_lines_and_indentation() {
    let page = use_fixed_pitch(TestPage::new().draw_prose(300.0)).draw_lines(
        LEFT,
        350.0,
        &["if (x) {", "    run();", "}"],
    );
    assert_eq!(page.into_markdown(), format!("{}\n\n```\nif (x) {{\n    run();\n}}\n```", get_prose()));
}

#[test]
fn a_blank_line_does_not_end_a_listing() {
    let page = use_fixed_pitch(TestPage::new().draw_prose(300.0)).draw_lines(
        LEFT,
        350.0,
        &["open();", "", "close();"],
    );
    assert_eq!(page.into_markdown(), format!("{}\n\n```\nopen();\n\nclose();\n```", get_prose()));
}

#[test]
fn a_typewritten_page_is_prose() {
    assert_eq!(
        use_fixed_pitch(TestPage::new()).draw_lines(LEFT, 300.0, &PROSE_LINES).into_markdown(),
        get_prose()
    );
}

#[test]
fn a_footnote_with_a_fixed_pitch_address_is_no_listing() {
    let style = TextStyle { is_code: true, ..TextStyle::default() };
    let page = TestPage::new().draw_prose(300.0).with_font(6.0, style).draw_text(LEFT, 696.5, "1");
    let markdown = use_fixed_pitch(page).draw_text(LEFT + 6.0, 700.0, "example.org/report").into_markdown();
    assert!(markdown.contains('¹') && !markdown.contains("```"), "{markdown}");
}
