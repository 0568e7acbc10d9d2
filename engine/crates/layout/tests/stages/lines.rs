use plainleaf_model::{PageMethod, Rect, ShapeKind, TextStyle};

use crate::test_page::{LEFT, TestPage};

#[test]
fn words_drawn_out_of_order_read_from_left_to_right() {
    let page = TestPage::new().draw_text(LEFT + 28.0, 300.0, "second").draw_text(LEFT, 300.0, "first");
    assert_eq!(page.into_markdown(), "first second");
}

#[test]
fn a_raised_number_becomes_a_superscript_in_its_line() {
    let page = TestPage::new().draw_text(LEFT, 300.0, "An area of 10").with_size(7.0).attach_text(4.0, "2");
    let page = page.with_regular_font().attach_text(-4.0, ", or more");
    assert_eq!(page.into_markdown(), "An area of 10², or more");
}

#[test]
fn a_note_reference_keeps_its_parenthesis_raised() {
    let page = TestPage::new().draw_text(LEFT, 300.0, "Up by 12").with_size(7.0).attach_text(4.0, "1)");
    assert_eq!(page.into_markdown(), "Up by 12¹⁾");
}

#[test]
fn a_subscript_stays_in_its_word() {
    let page = TestPage::new().draw_text(LEFT, 300.0, "Pure H").with_size(7.0).attach_text(-2.0, "2");
    assert_eq!(page.with_regular_font().attach_text(2.0, "O boils").into_markdown(), "Pure H2O boils");
}

#[test]
fn a_drop_cap_starts_its_word() {
    let page = TestPage::new().with_size(32.0).draw_text(LEFT, 312.0, "T").with_regular_font();
    let page = page.draw_lines(
        LEFT + 18.0,
        300.0,
        &["he harbour office has reviewed", "the annual budget and approved"],
    );
    assert_eq!(
        page.draw_text(LEFT, 324.0, "the timetable.").into_markdown(),
        "The harbour office has reviewed the annual budget and approved the timetable."
    );
}

#[test]
fn rotated_words_are_kept() {
    let mut page =
        TestPage::new().with_attributes(|word| word.quarter_turns = 3).draw_text(0.0, 0.0, "Annual revenue");
    page.content.words[0].bounds = Rect::new(40.0, 370.0, 50.0, 400.0);
    page.content.words[1].bounds = Rect::new(40.0, 332.0, 50.0, 367.0);
    assert_eq!(page.into_markdown(), "Annual revenue");
}

#[test]
fn a_right_to_left_line_is_in_logical_order() {
    let page = TestPage::new().draw_text(300.0, 300.0, "התחיל 2026 בשנת החוזה");
    assert_eq!(page.into_markdown(), "החוזה בשנת 2026 התחיל");
}

#[test]
fn latin_words_keep_their_order_in_a_right_to_left_line() {
    let page = TestPage::new().draw_text(300.0, 300.0, "אתמול New York בעיר נחתם החוזה");
    assert_eq!(page.into_markdown(), "החוזה נחתם בעיר New York אתמול");
}

#[test]
fn cjk_words_join_without_spaces() {
    assert_eq!(
        TestPage::new().draw_text(LEFT, 300.0, "本合同 自双方 签字").into_markdown(),
        "本合同自双方签字"
    );
}

#[test]
fn styles_and_links_span_their_spaces() {
    let mut page =
        TestPage::new().draw_text(LEFT, 300.0, "Read the").with_bold_font(10.0).append_text("full terms");
    page.content.links.push("https://example.org".into());
    let page =
        page.with_font(10.0, TextStyle { is_italic: true, ..TextStyle::default() }).append_text("right now");
    let page =
        page.with_regular_font().with_attributes(|word| word.link_index = Some(0)).append_text("on our site");
    assert_eq!(
        page.into_markdown(),
        "Read the **full terms** *right now* [on our site](https://example.org)"
    );
}

#[test]
fn recognized_words_with_jitter_form_one_paragraph() {
    let mut page = TestPage::new().draw_prose(300.0);
    page.content.method = PageMethod::Ocr;
    for (word, jitter) in page.content.words.iter_mut().zip([0.9, -0.7, 0.2].into_iter().cycle()) {
        word.baseline += jitter;
        word.font_size += jitter;
    }
    assert_eq!(page.into_markdown(), crate::test_page::get_prose());
}

#[test]
fn a_form_value_drawn_last_follows_its_label() {
    let page = TestPage::new().draw_text(LEFT, 300.0, "Full name:").draw_text(LEFT, 340.0, "Thank you.");
    assert_eq!(
        page.draw_text(150.0, 300.0, "Ada Lovelace").into_markdown(),
        "Full name: Ada Lovelace\n\nThank you."
    );
}

#[test]
fn drawn_checkboxes_show_their_state() {
    let page = TestPage::new().draw_text(LEFT + 12.0, 300.0, "Yes").draw_text(LEFT + 52.0, 300.0, "No");
    let (first, second) =
        (Rect::new(LEFT, 292.0, LEFT + 9.0, 301.0), Rect::new(LEFT + 40.0, 292.0, LEFT + 49.0, 301.0));
    assert_eq!(
        page.draw_frame(first).draw_frame(second).draw_shape(ShapeKind::Path, second).into_markdown(),
        "☐ Yes ☒ No"
    );
}

#[test]
fn a_superscript_directly_follows_a_subscript() {
    let page = TestPage::new()
        .draw_text(LEFT, 200.0, "HCO")
        .with_size(6.0)
        .attach_text(-2.0, "3")
        .draw_text(LEFT + 18.0, 196.0, "-")
        .with_regular_font()
        .draw_text(LEFT + 24.0, 200.0, "falls");
    assert_eq!(page.into_markdown(), "HCO3⁻ falls");
}

fn convert_banner_titles(second_banner_left: f32) -> String {
    let shading = ShapeKind::FilledRectangle { color: 0 };
    TestPage::new()
        .draw_shape(shading, Rect::new(72.0, 290.0, 250.0, 304.0))
        .draw_shape(shading, Rect::new(second_banner_left, 290.0, 480.0, 304.0))
        .with_bold_font(10.0)
        .draw_text(130.0, 300.0, "Customer")
        .draw_text(360.0, 300.0, "Vehicle")
        .into_markdown()
}

#[test]
fn titles_on_separate_banners_stay_apart() {
    assert_eq!(convert_banner_titles(300.0), "**Customer**\n\n**Vehicle**");
}

#[test]
fn titles_in_adjoining_shaded_cells_form_one_line() {
    assert_eq!(convert_banner_titles(250.0), "**Customer Vehicle**");
}
