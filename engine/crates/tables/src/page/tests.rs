use plainleaf_model::{Rect, ShapeKind};

use super::*;
use crate::test_page::TestPage;

const GRAY: ShapeKind = ShapeKind::FilledRectangle { color: 0xCC_CC_CC };

fn read_phrases(page: &TestPage) -> Vec<String> {
    let (index, lines) = PageIndex::build(&page.content);
    lines
        .iter()
        .flat_map(|line| &line.phrases)
        .map(|phrase| index.iter_texts(phrase).collect::<Vec<_>>().join(" "))
        .collect()
}

fn list_horizontal_positions(page: &TestPage) -> Vec<f32> {
    PageIndex::build(&page.content)
        .0
        .horizontal_rulings
        .segments
        .iter()
        .map(|segment| segment.position)
        .collect()
}

#[test]
fn a_gutter_ends_a_phrase() {
    assert_eq!(read_phrases(&TestPage::new("Net income   120")), ["Net income", "120"]);
}

#[test]
fn a_bullet_stays_with_its_item() {
    assert_eq!(read_phrases(&TestPage::new("•    Apples")), ["• Apples"]);
}

#[test]
fn a_currency_sign_stays_with_its_amount() {
    assert_eq!(read_phrases(&TestPage::new("Cash   $     120")), ["Cash", "$ 120"]);
}

#[test]
fn a_dot_leader_is_in_no_phrase() {
    assert_eq!(read_phrases(&TestPage::new("Cash . . . . . 120")), ["Cash", "120"]);
}

#[test]
fn an_ellipsis_is_text() {
    assert_eq!(read_phrases(&TestPage::new("Cash   ...   120")), ["Cash", "...", "120"]);
}

#[test]
fn a_stretched_justified_line_is_one_phrase() {
    assert_eq!(read_phrases(&TestPage::new("without    further    changes")), ["without further changes"]);
}

#[test]
fn words_drawn_out_of_order_form_one_phrase() {
    let page = TestPage::new("").draw(20.0, "income").draw(0.0, "Net");
    assert_eq!(read_phrases(&page), ["Net income"]);
}

#[test]
fn collinear_pieces_merge_into_one_segment() {
    let pieces = vec![
        Segment { position: 10.0, start: 0.0, end: 20.0 },
        Segment { position: 10.0, start: 21.0, end: 50.0 },
    ];
    assert_eq!(
        Rulings::merge(pieces, RULING_TOLERANCE).segments,
        [Segment { position: 10.0, start: 0.0, end: 50.0 }]
    );
}

#[test]
fn abutting_fills_of_one_color_have_no_edge_between_them() {
    let page = TestPage::new("")
        .with_shape(GRAY, Rect::new(0.0, 0.0, 90.0, 20.0))
        .with_shape(GRAY, Rect::new(0.0, 20.0, 90.0, 40.0));
    assert_eq!(list_horizontal_positions(&page), [0.0, 40.0]);
}

#[test]
fn a_repainted_line_inside_a_fill_has_no_edges() {
    let page = TestPage::new("")
        .with_shape(GRAY, Rect::new(0.0, 0.0, 90.0, 40.0))
        .with_shape(GRAY, Rect::new(5.0, 10.0, 85.0, 20.0));
    assert_eq!(list_horizontal_positions(&page), [0.0, 40.0]);
}
