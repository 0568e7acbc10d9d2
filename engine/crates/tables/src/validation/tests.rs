use plainleaf_model::{Rect, ShapeKind};

use crate::test_page::{LINE_HEIGHT, TOP, TestPage, assert_no_table, assert_table};

#[test]
fn a_numbered_list_is_not_a_table() {
    let picture = "
        1.   Inspect
        2.   Repair
        3.   Paint
        4.   Clean
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn contents_with_leaders_are_not_a_table() {
    let picture = "
        Methods ..........  14
        Preface ..........   2
        Results ..........   9
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn contents_without_leaders_are_not_a_table() {
    let picture = "
        1    Preface      2
        2    Methods      9
        3    Results     14
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn ascending_counts_under_a_header_are_a_table() {
    let picture = "
        Team      Goals
        North         2
        South         9
        West         14
        ";
    assert_table(picture, &["Team|Goals", "North|2", "South|9", "West|14"]);
}

#[test]
fn terms_with_definitions_are_not_a_table() {
    let picture = "
        width     The extent of the box from side to side
        height    The extent of the box from top to bottom
        margin    The space that is kept free around it
        border    The line that is drawn along its edge
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn numbered_equations_are_not_a_table() {
    let picture = "
        f(x)   =   a + b     (1)
        g(x)   =   c + d     (2)
        h(x)   =   a + d     (3)
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn a_listing_is_not_a_table() {
    let picture = "
        width     =    120
        height    =     80
        margin    =     10
        These are the defaults that the program uses.
        ";
    let page = TestPage::new(picture)
        .with_words(|word| word.style.is_code = word.baseline < TOP + LINE_HEIGHT * 3.0);
    assert_no_table(&page);
}

#[test]
fn labels_around_a_curve_with_a_value_axis_are_not_a_table() {
    let picture = "
        300    North     East
        200    South
        100    West      Coast
          0    Inland
        ";
    let curve = Rect::new(30.0, TOP + 20.0, 90.0, TOP + 24.0);
    assert_no_table(&TestPage::new(picture).with_shape(ShapeKind::Path, curve));
}

#[test]
fn labels_of_bars_are_not_a_table() {
    let picture = "
        North                  40%
        South                  25%
        West                   10%
        ";
    let page = [60.0, 40.0, 15.0].iter().enumerate().fold(TestPage::new(picture), |page, (index, length)| {
        let top = TOP + LINE_HEIGHT * index as f32;
        page.with_shape(
            ShapeKind::FilledRectangle { color: 0xFF },
            Rect::new(40.0, top, 40.0 + length, top + 10.0),
        )
    });
    assert_no_table(&page);
}

#[test]
fn prose_with_a_column_rule_and_a_ruled_header_is_not_a_table() {
    let header =
        "Annual report              | Page 1\n---------------------------+---------------------------\n";
    let body = "the survey team has looked | at the estimate once again\n".repeat(14);
    assert_no_table(&TestPage::new(&format!("{header}{body}")));
}

#[test]
fn wide_spaces_that_line_up_in_a_paragraph_are_not_a_gutter() {
    let picture = "
        It is a small positive number such   that it
        equals the base raised to a power    if base
        is two or the rounding mode is off   and not
        otherwise, as the next part shows    in full.
        ";
    assert_no_table(&TestPage::new(picture));
}
