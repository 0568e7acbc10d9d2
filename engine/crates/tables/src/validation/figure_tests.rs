use plainleaf_model::{Rect, ShapeKind};

use crate::test_page::{TOP, TestPage, assert_no_table, assert_table};

#[test]
fn a_flowchart_is_not_a_table() {
    let picture = "
                  +-----------+
                  | Test acid |
                  +-----+-----+
                        |
             +----------+----------+
             |                     |
        +----+-----+         +-----+----+
        | Low gap  |         | High gap |
        +----+-----+         +-----+----+
             |                     |
        +----+-----+         +-----+----+
        | Rest now |         | Get help |
        +----+-----+         +-----+----+
             |                     |
        +----+-----+         +-----+----+
        | Go home  |         | Stay in  |
        +----------+         +----------+
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn a_stacked_bar_is_not_a_table() {
    let picture = "
        +--------+--------+
        | Sodium | Other  |
        |        +--------+
        |        |        |
        |        |        |
        |        |        |
        |        |        |
        |        |        |
        |        | Iodine |
        | 140    | 126    |
        |        |        |
        |        |        |
        |        |        |
        +--------+--------+
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn a_grid_of_symbols_without_labels_is_not_a_table() {
    let picture = "
        +---+---+---+
        | # | # | # |
        +---+---+---+
        | # | # | # |
        +---+---+---+
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn a_grid_of_symbols_under_labels_is_a_table() {
    let picture = "
        +---+---+---+
        |   | a | b |
        +---+---+---+
        | a | # | + |
        +---+---+---+
        | b | + | # |
        +---+---+---+
        ";
    assert_table(picture, &["|a|b", "a|#|+", "b|+|#"]);
}

#[test]
fn the_titles_of_chart_panels_are_not_a_table() {
    let picture = "
          2004    2005    2006
        +-------+-------+-------+
        | Spain | Italy | Malta |
        +-------+-------+-------+
        |       |       |       |
        |       |       |       |
        +-------+-------+-------+
        ";
    let page = (0..8).fold(TestPage::new(picture), |page, index| {
        let left = 5.0 + 12.0 * index as f32;
        page.with_shape(ShapeKind::Path, Rect::new(left, TOP + 50.0, left + 20.0, TOP + 52.0))
    });
    assert_no_table(&page);
}

const NUMBERS: &str = "
    13    27    45
    62    18    71
    34    90    56
    ";

#[test]
fn numbers_on_a_picture_are_its_labels() {
    assert_no_table(
        &TestPage::new(NUMBERS).with_shape(ShapeKind::Image, Rect::new(0.0, TOP - 20.0, 150.0, TOP + 70.0)),
    );
}

#[test]
fn numbers_on_the_background_image_of_the_page_are_a_table() {
    let page = TestPage::new(NUMBERS).with_shape(ShapeKind::Image, Rect::new(0.0, 0.0, 600.0, 1000.0));
    assert_eq!(page.read_tables(), [["13|27|45", "62|18|71", "34|90|56"]]);
}
