use plainleaf_model::{Rect, ShapeKind};

use crate::test_page::{LEFT, PROSE_LINES, RIGHT_COLUMN_LEFT, TestPage, get_prose};

const LEFT_LINES: [&str; 4] = [
    "Alpha opens the left column with a line that",
    "runs on for quite a while, and then for some",
    "more words until it comes to the last line of",
    "the column.",
];
const RIGHT_LINES: [&str; 4] = [
    "Beta opens the right column with a line that",
    "runs on for quite a while, and then for some",
    "more words until it comes to the last line of",
    "the page.",
];

fn get_both_columns() -> String {
    format!("{}\n\n{}", LEFT_LINES.join(" "), RIGHT_LINES.join(" "))
}

fn draw_columns(page: TestPage) -> TestPage {
    page.with_regular_font().draw_lines(LEFT, 300.0, &LEFT_LINES).draw_lines(
        RIGHT_COLUMN_LEFT,
        300.0,
        &RIGHT_LINES,
    )
}

#[test]
fn the_left_column_is_read_first_whatever_the_drawing_order() {
    let page = TestPage::new().draw_lines(RIGHT_COLUMN_LEFT, 300.0, &RIGHT_LINES).draw_lines(
        LEFT,
        300.0,
        &LEFT_LINES,
    );
    assert_eq!(page.into_markdown(), get_both_columns());
}

#[test]
fn columns_drawn_row_by_row_are_read_column_by_column() {
    let page = (0..4).fold(TestPage::new(), |page, index| {
        let baseline = 300.0 + 12.0 * index as f32;
        page.draw_text(LEFT, baseline, LEFT_LINES[index]).draw_text(
            RIGHT_COLUMN_LEFT,
            baseline,
            RIGHT_LINES[index],
        )
    });
    assert_eq!(page.into_markdown(), get_both_columns());
}

#[test]
fn a_spanning_title_precedes_both_columns() {
    let page = draw_columns(TestPage::new()).with_size(20.0).draw_text(200.0, 270.0, "Harbour Annual Report");
    assert_eq!(page.into_markdown(), format!("# Harbour Annual Report\n\n{}", get_both_columns()));
}

#[test]
fn a_section_under_two_columns_follows_both() {
    let page = draw_columns(TestPage::new()).draw_prose(380.0);
    assert_eq!(page.into_markdown(), format!("{}\n\n{}", get_both_columns(), get_prose()));
}

#[test]
fn paragraph_gaps_that_line_up_do_not_cut_the_columns() {
    let page = TestPage::new().draw_lines(LEFT, 300.0, &LEFT_LINES).draw_prose(360.0);
    let page = page.draw_lines(RIGHT_COLUMN_LEFT, 300.0, &RIGHT_LINES).draw_lines(
        RIGHT_COLUMN_LEFT,
        360.0,
        &PROSE_LINES,
    );
    let expected = [LEFT_LINES.join(" "), get_prose(), RIGHT_LINES.join(" "), get_prose()];
    assert_eq!(page.into_markdown(), expected.join("\n\n"));
}

#[test]
fn a_footnote_follows_the_text_of_both_columns() {
    let page = TestPage::new().draw_lines(LEFT, 600.0, &LEFT_LINES).with_size(8.0).draw_text(
        LEFT,
        660.0,
        "1 See the annex.",
    );
    let page = page.with_regular_font().draw_lines(RIGHT_COLUMN_LEFT, 600.0, &RIGHT_LINES);
    assert_eq!(page.into_markdown(), format!("{}\n\n1 See the annex.", get_both_columns()));
}

#[test]
fn a_footnote_that_runs_into_the_next_column_keeps_its_order() {
    let page = TestPage::new().draw_lines(LEFT, 600.0, &LEFT_LINES).with_size(8.0).draw_text(
        LEFT,
        660.0,
        "1 See the",
    );
    let page = page.with_regular_font().draw_lines(RIGHT_COLUMN_LEFT, 600.0, &RIGHT_LINES);
    let page = page.with_size(8.0).draw_text(RIGHT_COLUMN_LEFT, 660.0, "annex.");
    assert_eq!(page.into_markdown(), format!("{}\n\n1 See the\n\nannex.", get_both_columns()));
}

#[test]
fn the_right_column_is_read_first_on_a_right_to_left_page() {
    let page = TestPage::new().draw_text(LEFT, 300.0, "שמאל").draw_text(LEFT, 330.0, "סוף");
    let page = page.draw_text(400.0, 305.0, "ימין").draw_text(400.0, 335.0, "אמצע");
    assert_eq!(page.into_markdown(), "ימין\n\nאמצע\n\nשמאל\n\nסוף");
}

#[test]
fn a_sidebar_is_read_whole_although_its_gaps_alternate_with_the_main_column() {
    let page = TestPage::new().draw_text(LEFT, 300.0, "Phone.").draw_text(LEFT, 360.0, "Skills.");
    let page = page
        .draw_text(200.0, 300.0, "Name.")
        .draw_text(200.0, 330.0, "Role.")
        .draw_text(200.0, 360.0, "Career.");
    assert_eq!(page.into_markdown(), "Phone.\n\nSkills.\n\nName.\n\nRole.\n\nCareer.");
}

#[test]
fn a_grid_drawn_row_by_row_is_read_row_by_row() {
    let page =
        draw_columns(TestPage::new()).draw_prose(360.0).draw_lines(RIGHT_COLUMN_LEFT, 360.0, &PROSE_LINES);
    assert_eq!(page.into_markdown(), format!("{}\n\n{1}\n\n{1}", get_both_columns(), get_prose()));
}

#[test]
fn the_end_of_a_column_in_the_bottom_margin_is_not_a_footer() {
    let page = TestPage::new().draw_lines(LEFT, 660.0, &LEFT_LINES).draw_text(LEFT, 716.0, "One more line.");
    let page = page.draw_lines(RIGHT_COLUMN_LEFT, 660.0, &RIGHT_LINES);
    assert_eq!(
        page.into_markdown(),
        format!("{}\n\nOne more line.\n\n{}", LEFT_LINES.join(" "), RIGHT_LINES.join(" "))
    );
}

#[test]
fn a_caption_beside_a_spanning_picture_precedes_the_columns() {
    let page = TestPage::new().draw_lines(LEFT, 300.0, &LEFT_LINES).draw_text(420.0, 275.0, "The old quay.");
    let page = page
        .draw_lines(RIGHT_COLUMN_LEFT, 300.0, &RIGHT_LINES)
        .draw_shape(ShapeKind::Image, Rect::new(LEFT, 120.0, 400.0, 280.0));
    assert_eq!(page.into_markdown(), format!("The old quay.\n\n{}", get_both_columns()));
}

#[test]
fn wide_spaces_that_line_up_in_justified_text_are_not_a_gutter() {
    let page = TestPage::new().draw_lines(
        LEFT,
        300.0,
        &["harbour   offices   postpone   further   storage   reviews"; 4],
    );
    assert_eq!(page.into_markdown(), ["harbour offices postpone further storage reviews"; 4].join(" "));
}

#[test]
fn values_drawn_after_all_labels_follow_their_labels() {
    let page = TestPage::new()
        .draw_text(LEFT, 200.0, "Given name of the applicant")
        .draw_text(LEFT, 240.0, "Town or city of birth")
        .draw_text(LEFT, 280.0, "Current occupation or trade")
        .with_size(11.0)
        .draw_text(RIGHT_COLUMN_LEFT, 200.0, "Ada")
        .draw_text(RIGHT_COLUMN_LEFT, 240.0, "Leeds")
        .draw_text(RIGHT_COLUMN_LEFT, 280.0, "Baker");
    assert!(page.into_markdown().contains("Ada\n\nTown or city of birth\n\nLeeds\n\nCurrent"));
}
