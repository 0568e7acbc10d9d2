use plainleaf_model::{Rect, Rule};

use crate::test_page::{LEFT, PROSE_LINES, TestPage, get_prose};

const BASELINE: f32 = 300.0;

fn draw_bar(mut page: TestPage, left: f32, right: f32, y: f32) -> TestPage {
    page.content.rules.push(Rule { bounds: Rect::new(left, y - 0.2, right, y + 0.2) });
    page
}

/// Draws "y =" up to x 213, where the stacked part follows.
fn start_formula() -> TestPage {
    TestPage::new().draw_text(200.0, BASELINE, "y =")
}

#[test]
fn a_fraction_of_single_terms_gets_a_slash() {
    let page = start_formula().draw_text(218.5, 293.0, "1").draw_text(216.0, 307.0, "12");
    assert_eq!(draw_bar(page, 216.0, 226.0, 297.5).into_markdown(), "y = 1/12");
}

#[test]
fn a_sum_in_a_fraction_gets_parentheses() {
    let page = start_formula().draw_text(216.0, 293.0, "a + b").draw_text(224.0, 307.0, "c");
    assert_eq!(draw_bar(page, 216.0, 237.0, 297.5).into_markdown(), "y = (a + b)/c");
}

#[test]
fn a_small_numerator_is_no_superscript() {
    let page = start_formula().with_size(7.0).draw_text(216.0, 296.0, "1").draw_text(216.0, 303.5, "2");
    assert_eq!(draw_bar(page, 216.0, 219.5, 297.5).into_markdown(), "y = 1/2");
}

#[test]
fn nested_fractions_keep_their_grouping() {
    let parts = [("a", 289.0), ("b", 296.0), ("c", 303.0), ("d", 310.0)];
    let page =
        parts.iter().fold(start_formula().with_size(7.0), |page, (text, y)| page.draw_text(217.0, *y, text));
    let page = draw_bar(draw_bar(page, 217.0, 220.5, 290.5), 217.0, 220.5, 304.5);
    assert_eq!(draw_bar(page, 216.0, 221.5, 297.5).into_markdown(), "y = (a/b)/(c/d)");
}

#[test]
fn an_underlined_amount_above_its_total_is_no_fraction() {
    let page = TestPage::new().draw_lines(200.0, BASELINE, &["1,200", "3,400"]);
    assert_eq!(draw_bar(page, 200.0, 225.0, 302.0).into_markdown(), "1,200\\\n3,400");
}

#[test]
fn a_matrix_stays_in_its_line() {
    let page = start_formula()
        .draw_text(216.0, 286.0, "(")
        .draw_lines(223.0, 294.0, &["a b", "c d"])
        .draw_text(238.0, 286.0, ")")
        .draw_text(246.0, BASELINE, "+ z");
    assert_eq!(page.into_markdown(), "y = ( a b c d ) + z");
}

#[test]
fn a_vector_before_the_relation_stays_in_its_line() {
    let page = TestPage::new().draw_lines(200.0, 288.0, &["a", "b", "c"]).draw_text(216.0, BASELINE, "= v");
    assert_eq!(page.into_markdown(), "a b c = v");
}

#[test]
fn cases_follow_their_brace() {
    let page = start_formula().draw_text(216.0, 283.0, "{").draw_lines(224.0, 294.0, &["0 if x", "1 else"]);
    assert_eq!(page.into_markdown(), "y = { 0 if x 1 else");
}

#[test]
fn the_lines_of_a_derivation_form_one_paragraph() {
    let page =
        start_formula().append_text("a + a").draw_text(208.0, 325.0, "= 2a").draw_text(216.0, 350.0, "− b");
    assert_eq!(page.into_markdown(), "y = a + a\\\n= 2a\\\n− b");
}

#[test]
fn successive_equations_keep_their_lines() {
    let page = TestPage::new().draw_lines(150.0, BASELINE, &["y = a + b", "z = a − b"]);
    assert_eq!(page.into_markdown(), "y = a + b\\\nz = a − b");
}

#[test]
fn an_equation_number_stays_with_its_formula() {
    let page = TestPage::new()
        .draw_prose(240.0)
        .draw_lines(150.0, BASELINE, &["y = a + b", "z = a − b"])
        .draw_text(275.0, 306.0, "(3)")
        .draw_prose(350.0);
    assert_eq!(page.into_markdown(), format!("{0}\n\ny = a + b\\\nz = a − b (3)\n\n{0}", get_prose()));
}

#[test]
fn text_after_a_numbered_formula_starts_a_paragraph() {
    let page =
        TestPage::new().draw_text(LEFT, BASELINE, "distance = speed × time + offset + error (3)").draw_lines(
            LEFT,
            320.0,
            &["where the offset is the distance at the", "start of the first measurement."],
        );
    let expected = "distance = speed × time + offset + error (3)\n\n\
                    where the offset is the distance at the start of the first measurement.";
    assert_eq!(page.into_markdown(), expected);
}

#[test]
fn the_box_that_ends_a_proof_ends_its_paragraph() {
    let page = TestPage::new()
        .draw_lines(LEFT, BASELINE, &[PROSE_LINES[0], "which was to be shown"])
        .draw_text(LEFT + 224.0, BASELINE + 12.0, "■")
        .draw_prose(BASELINE + 24.0);
    assert_eq!(
        page.into_markdown(),
        format!("{} which was to be shown ■\n\n{}", PROSE_LINES[0], get_prose())
    );
}
