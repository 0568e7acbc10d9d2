use plainleaf_model::{Rect, ShapeKind};

use crate::test_page::{LEFT, TestPage, get_prose};

const DRAWING: Rect = Rect { left: 100.0, top: 200.0, right: 280.0, bottom: 320.0 };

fn draw_labels(page: TestPage, labels: [&str; 3]) -> TestPage {
    let draw_label = |page: TestPage, (label, baseline)| page.draw_text(150.0, baseline, label);
    labels.into_iter().zip([220.0, 260.0, 300.0]).fold(page, draw_label)
}

fn draw_figure(labels: [&str; 3]) -> TestPage {
    draw_labels(TestPage::new().draw_prose(130.0).draw_shape(ShapeKind::Path, DRAWING), labels)
}

#[test]
fn the_labels_above_a_caption_form_one_paragraph() {
    let page =
        draw_figure(["Input image", "Encoder", "Decoder"]).draw_text(LEFT, 350.0, "Figure 2: The model");
    let expected = format!("{}\n\nInput image; Encoder Decoder\n\nFigure 2: The model", get_prose());
    assert_eq!(page.into_markdown(), expected);
}

#[test]
fn the_values_of_a_chart_need_no_caption() {
    assert_eq!(draw_figure(["12%", "47%", "8%"]).into_markdown(), format!("{}\n\n12% 47% 8%", get_prose()));
}

#[test]
fn each_bar_keeps_its_name_and_value_together() {
    let rows = [("Ottawa", "7%", 220.0), ("Gatineau", "9%", 260.0), ("Chelsea", "6%", 300.0)];
    let page = TestPage::new().draw_shape(ShapeKind::FilledRectangle { color: 0xff }, DRAWING);
    let page = rows.iter().fold(page, |page, (name, _, y)| page.draw_text(LEFT - 20.0, *y, name));
    let page = rows.iter().fold(page, |page, (_, value, y)| page.draw_text(y - 60.0, *y, value));
    assert_eq!(page.into_markdown(), "Ottawa 7%; Gatineau 9%; Chelsea 6%");
}

#[test]
fn a_source_note_is_no_label() {
    let page = draw_figure(["12%", "47%", "8%"]).draw_text(LEFT, 335.0, "Source: Eurostat");
    assert_eq!(page.into_markdown(), format!("{}\n\n12% 47% 8%\n\nSource: Eurostat", get_prose()));
}

#[test]
fn short_paragraphs_on_a_panel_stay_apart() {
    let page = draw_figure(["Bread", "Cheese", "Olives"]);
    assert_eq!(page.into_markdown(), format!("{}\n\nBread\n\nCheese\n\nOlives", get_prose()));
}

#[test]
fn numbers_without_a_drawing_stay_apart() {
    assert_eq!(draw_labels(TestPage::new(), ["12%", "47%", "8%"]).into_markdown(), "12%\n\n47%\n\n8%");
}
