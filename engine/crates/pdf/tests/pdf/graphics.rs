use plainleaf_model::{Rect, Rule, Shape, ShapeKind};

use crate::builder::*;

fn read_shape_kinds(content: &str) -> Vec<ShapeKind> {
    read_content(content).shapes.iter().map(|shape| shape.kind).collect()
}

#[test]
fn a_stroked_line_is_a_rule_as_thick_as_the_stroke() {
    assert_eq!(
        read_content("2 w 100 700 m 300 700 l S").rules,
        [Rule { bounds: Rect::new(100.0, 99.0, 300.0, 101.0) }]
    );
}

#[test]
fn a_stroked_rectangle_is_four_rules() {
    assert_eq!(read_content("100 600 200 100 re S").rules.len(), 4);
}

#[test]
fn a_thin_filled_rectangle_is_a_rule() {
    assert_eq!(
        read_content("100 700 200 1 re f").rules,
        [Rule { bounds: Rect::new(100.0, 99.0, 300.0, 100.0) }]
    );
}

#[test]
fn a_filled_rectangle_is_a_shape_with_its_color() {
    let expected = Shape {
        bounds: Rect::new(100.0, 100.0, 300.0, 200.0),
        kind: ShapeKind::FilledRectangle { color: 0xFF0000 },
    };
    assert_eq!(read_content("0 1 1 0 k 100 600 200 100 re f").shapes, [expected]);
}

#[test]
fn a_full_tint_of_a_spot_color_is_dark() {
    let mut builder = PdfBuilder::default();
    builder.resource_entries = "/ColorSpace << /Spot [/Separation /Black /DeviceCMYK null] >>".into();
    assert_eq!(builder.read_content(&format!("/Spot cs 1 scn {}", show_text("a"))).words[0].color, 0);
}

#[test]
fn a_chart_line_is_a_path_and_no_rule() {
    let content = read_content("100 600 m 150 600 l 200 700 l S");
    assert_eq!((content.rules.len(), content.shapes[0].kind), (0, ShapeKind::Path));
}

#[test]
fn a_clipping_path_draws_nothing() {
    let content = read_content("100 600 200 100 re W n");
    assert!(content.rules.is_empty() && content.shapes.is_empty());
}

#[test]
fn a_transparent_fill_draws_nothing() {
    let mut builder = PdfBuilder::default();
    builder.resource_entries = "/ExtGState << /Clear << /ca 0 >> >>".into();
    assert_eq!(builder.read_content("/Clear gs 100 600 200 100 re f").shapes, []);
}

#[test]
fn an_inline_image_is_a_shape() {
    assert_eq!(
        read_shape_kinds("q 50 0 0 50 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID x EI Q"),
        [ShapeKind::Image]
    );
}

#[test]
fn the_data_of_an_inline_image_is_not_interpreted() {
    let image = "BI /W 9 /H 1 /BPC 8 /CS /G ID (EI \u{1}\u{2}(( EI\n";
    assert_eq!(read_text(&(image.to_owned() + &show_text("after"))), "after");
}
