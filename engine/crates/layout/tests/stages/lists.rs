use plainleaf_model::{Rect, ShapeKind};

use crate::test_page::{LEFT, PROSE_LINES, TestPage, convert_to_markdown};

fn draw_item(page: TestPage, indent: f32, baseline: f32, label: &str, text: &str) -> TestPage {
    page.draw_text(LEFT + indent, baseline, label).draw_text(LEFT + indent + 18.0, baseline, text)
}

#[test]
fn bullet_glyphs_form_a_list() {
    let page =
        TestPage::new().draw_lines(LEFT, 300.0, &["• Inspect the roof", "\u{f0b7} Replace the gutters"]);
    assert_eq!(page.into_markdown(), "- Inspect the roof\n- Replace the gutters");
}

#[test]
fn bullets_drawn_as_shapes_form_a_list() {
    let page = TestPage::new().draw_lines(LEFT + 12.0, 300.0, &["Inspect the roof", "Replace the gutters"]);
    let page = [295.0, 307.0].into_iter().fold(page, |page, top| {
        page.draw_shape(ShapeKind::Path, Rect::new(LEFT, top, LEFT + 4.0, top + 4.0))
    });
    assert_eq!(page.into_markdown(), "- Inspect the roof\n- Replace the gutters");
}

#[test]
fn the_word_o_is_not_a_bullet() {
    assert_eq!(
        TestPage::new().draw_text(LEFT, 300.0, "o contrato foi assinado").into_markdown(),
        "o contrato foi assinado"
    );
}

#[test]
fn an_indented_item_nests_under_its_parent() {
    let page = draw_item(TestPage::new(), 0.0, 300.0, "3.", "Inspect the roof");
    let page = draw_item(page, 18.0, 312.0, "o", "Check the tiles");
    let page = draw_item(page, 0.0, 324.0, "4.", "Replace the gutters");
    assert_eq!(page.into_markdown(), "3. Inspect the roof\n   - Check the tiles\n4. Replace the gutters");
}

#[test]
fn letter_labels_are_kept() {
    let page = draw_item(TestPage::new(), 0.0, 300.0, "1.", "The tenant shall:");
    let page = draw_item(page, 18.0, 312.0, "(a)", "pay the rent;");
    let page = draw_item(page, 18.0, 324.0, "(b)", "clean the yard.");
    assert_eq!(
        page.into_markdown(),
        "1. The tenant shall:\n   - (a) pay the rent;\n   - (b) clean the yard."
    );
}

#[test]
fn a_number_that_starts_a_wrapped_line_is_text() {
    let lines = [PROSE_LINES[0], "revised timetable that is described in section", "3. Both were approved."];
    assert_eq!(TestPage::new().draw_lines(LEFT, 300.0, &lines).into_markdown(), lines.join(" "));
}

#[test]
fn a_list_continues_on_the_next_page() {
    let first = draw_item(TestPage::new(), 0.0, 600.0, "1.", "Inspect the roof");
    let second = draw_item(TestPage::new(), 0.0, 200.0, "2.", "Replace the gutters");
    assert_eq!(convert_to_markdown([first, second]), "1. Inspect the roof\n2. Replace the gutters");
}

#[test]
fn a_single_asterisk_marks_a_note() {
    assert_eq!(
        TestPage::new().draw_text(LEFT, 300.0, "* Prices include tax.").into_markdown(),
        "\\* Prices include tax."
    );
}
