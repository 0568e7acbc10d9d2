use plainleaf_model::{StructureRole, Word};

use crate::builder::*;

const SIDEWAYS_TEXT: &str = "BT /F1 10 Tf 0 1 -1 0 100 200 Tm (first) Tj 0 -12 Td (second) Tj ET";

fn assert_upright_lines(words: &[Word]) {
    assert_eq!(words.iter().map(|word| word.quarter_turns).collect::<Vec<_>>(), [0, 0]);
    assert_eq!((words[1].bounds.left - words[0].bounds.left).round(), 0.0);
    assert_eq!((words[1].baseline - words[0].baseline).round(), 12.0);
}

/// The layer `Draft` is off and `Final` is on.
fn create_layered_builder() -> (PdfBuilder, String) {
    let mut builder = PdfBuilder::default();
    let [draft, final_layer] =
        ["Draft", "Final"].map(|name| builder.add_object(format!("<< /Type /OCG /Name ({name}) >>")));
    builder.catalog_entries =
        format!("/OCProperties << /OCGs [{draft} {final_layer}] /D << /OFF [{draft}] >> >>");
    builder.resource_entries = format!(
        "/Properties << /Draft {draft} /Final {final_layer} /Both << /OCGs [{draft} {final_layer}] /P /AllOn >> \
         /NotDraft << /VE [/Not {draft}] >> >>"
    );
    (builder, draft)
}

#[test]
fn a_rotated_page_is_read_as_displayed() {
    let mut builder = PdfBuilder::default();
    builder.page_entries = "/Rotate 90".into();
    let content = builder.read_content(SIDEWAYS_TEXT);
    assert_eq!((content.width, content.height), (800.0, 600.0));
    assert_upright_lines(&content.words);
}

#[test]
fn a_page_of_sideways_or_inverted_text_is_turned_upright() {
    for rotation in [0, 180, 270] {
        let mut builder = PdfBuilder::default();
        builder.page_entries = format!("/Rotate {rotation}");
        assert_upright_lines(&builder.read_content(SIDEWAYS_TEXT).words);
    }
}

#[test]
fn a_sideways_label_on_an_upright_page_keeps_its_direction() {
    let content = read_content(&(show_text(SENTENCE) + SIDEWAYS_TEXT));
    assert_eq!(content.words.last().unwrap().quarter_turns, 3);
}

#[test]
fn a_diagonal_watermark_does_not_turn_the_page() {
    let content =
        read_content(&(show_text("Memo") + "BT /F1 60 Tf 0.7 0.7 -0.7 0.7 100 200 Tm (CONFIDENTIAL) Tj ET"));
    assert_eq!((join_words(&content).as_str(), content.words[0].quarter_turns), ("Memo CONFIDENTIAL", 0));
}

#[test]
fn text_outside_the_crop_box_is_left_out() {
    let mut builder = PdfBuilder::default();
    builder.page_entries = "/CropBox [50 400 600 800]".into();
    let content = builder.read_content(&wrap_text("(inside) Tj 0 -500 Td (outside) Tj"));
    assert_eq!((join_words(&content).as_str(), content.words[0].bounds.left), ("inside", 50.0));
}

#[test]
fn text_outside_the_clipping_path_is_left_out() {
    assert_eq!(
        read_text(&format!("q 0 0 50 50 re W n {} Q {}", show_text("clipped"), show_text("shown"))),
        "shown"
    );
}

#[test]
fn a_partly_clipped_string_is_kept_whole() {
    assert_eq!(read_text(&format!("100 690 20 30 re W n {}", show_text(SENTENCE))), SENTENCE);
}

#[test]
fn a_partly_clipped_string_ends_at_its_clip() {
    let content = read_content(&format!("100 690 80 30 re W n {}", show_text(SENTENCE)));
    assert!(content.words.last().is_some_and(|word| word.bounds.right < 180.1));
}

#[test]
fn a_form_is_drawn_with_its_matrix_and_restores_the_state() {
    let mut builder = PdfBuilder::default();
    let form = builder.add_form("/Matrix [1 0 0 1 50 -100]", &format!("Q q {}", show_text("form")));
    builder.resource_entries = format!("/XObject << /Form {form} >>");
    let content = builder.read_content(&format!("q /Form Do {} Q", show_text("page")));
    assert_eq!(content.words.iter().map(|word| word.bounds.left).collect::<Vec<_>>(), [150.0, 100.0]);
}

#[test]
fn a_layer_that_is_off_is_left_out() {
    let operators = "/OC /Draft BDC (draft ) Tj EMC /OC /Final BDC (final) Tj EMC";
    assert_eq!(create_layered_builder().0.read_text(&wrap_text(operators)), "final");
}

#[test]
fn membership_policies_and_expressions_decide_visibility() {
    let operators = "/OC /Both BDC (both ) Tj EMC /OC /NotDraft BDC (shown) Tj EMC";
    assert_eq!(create_layered_builder().0.read_text(&wrap_text(operators)), "shown");
}

#[test]
fn a_form_on_a_layer_that_is_off_is_left_out() {
    let (mut builder, draft) = create_layered_builder();
    let form = builder.add_form(&format!("/OC {draft}"), &show_text("draft"));
    builder.resource_entries += &format!("/XObject << /Form {form} >>");
    assert_eq!(builder.read_text("/Form Do"), "");
}

#[test]
fn words_carry_the_role_of_their_block_level_element() {
    let mut builder = PdfBuilder::default();
    let heading = builder.add_object("<< /S /Chapter >>");
    let span = builder.add_object(format!("<< /S /Span /P {heading} >>"));
    let cell = builder.add_object("<< /S /TD >>");
    let paragraph = builder.add_object(format!("<< /S /P /P {cell} >>"));
    builder.catalog_entries = format!(
        "/StructTreeRoot << /RoleMap << /Chapter /H2 >> /ParentTree << /Nums [7 [{span} {paragraph}]] >> >>"
    );
    builder.page_entries = "/StructParents 7".into();
    let content = builder.read_content(&wrap_text(
        "/Span << /MCID 0 >> BDC (a ) Tj EMC /P << /MCID 1 >> BDC (b ) Tj EMC /Artifact BMC (c ) Tj EMC (d) Tj",
    ));
    let roles: Vec<_> = content.words.iter().map(|word| word.tag.map(|tag| tag.role)).collect();
    assert_eq!(
        roles,
        [
            Some(StructureRole::Heading(2)),
            Some(StructureRole::TableCell),
            Some(StructureRole::Artifact),
            None
        ]
    );
}
