use crate::builder::*;

const FIELD: &str = "/Subtype /Widget /Rect [200 600 400 620]";

fn read_annotation_text(mut builder: PdfBuilder, entries: &str) -> String {
    builder.page_entries = format!("/Annots [<< {entries} >>]");
    builder.read_text("")
}

/// Returns the builder and the `AP` entry.
fn create_appearance(text: &str) -> (PdfBuilder, String) {
    let mut builder = PdfBuilder::default();
    let stream = builder.add_stream("/BBox [0 0 200 20]", format!("BT /Helv 10 Tf 2 5 Td ({text}) Tj ET"));
    (builder, format!("/AP << /N {stream} >>"))
}

#[test]
fn a_link_covers_its_words_without_the_punctuation_after_them() {
    let mut builder = PdfBuilder::default();
    builder.page_entries =
        "/Annots [<< /Subtype /Link /Rect [120 697 140 710] /A << /URI (https://example.com) >> >>]".into();
    let content =
        builder.set_unicode_font("").read_content(&wrap_text(&format!("{} Tj", encode_utf16("see here."))));
    let words: Vec<_> =
        content.words.iter().map(|word| (content.get_word_text(word), word.link_index)).collect();
    assert_eq!(words, [("see", None), ("here", Some(0)), (".", None)]);
    assert_eq!(content.links, ["https://example.com"]);
}

#[test]
fn a_field_appearance_is_read_at_the_position_of_the_field() {
    let (mut builder, appearance) = create_appearance("Ada");
    builder.page_entries = format!("/Annots [<< {FIELD} /FT /Tx /V (Ada) {appearance} >>]");
    let content = builder.read_content("");
    assert_eq!((join_words(&content).as_str(), content.words[0].bounds.left), ("Ada", 202.0));
}

#[test]
fn a_field_without_an_appearance_shows_its_inherited_value() {
    let entries = format!("{FIELD} /Parent << /FT /Tx /V <FEFF0141006F0064017A> >>");
    assert_eq!(read_annotation_text(PdfBuilder::default(), &entries), "Łodź");
}

#[test]
fn a_stale_appearance_gives_way_to_the_value() {
    let (mut builder, appearance) = create_appearance("old");
    builder.catalog_entries = "/AcroForm << /NeedAppearances true >>".into();
    assert_eq!(read_annotation_text(builder, &format!("{FIELD} /FT /Tx /V (new) {appearance}")), "new");
}

#[test]
fn a_check_box_shows_its_state() {
    assert_eq!(read_annotation_text(PdfBuilder::default(), &format!("{FIELD} /FT /Btn /AS /Yes")), "☒");
    assert_eq!(read_annotation_text(PdfBuilder::default(), &format!("{FIELD} /FT /Btn /AS /Off")), "☐");
}

#[test]
fn a_hidden_field_is_left_out() {
    assert_eq!(
        read_annotation_text(PdfBuilder::default(), &format!("{FIELD} /FT /Tx /V (internal) /F 2")),
        ""
    );
}

#[test]
fn a_password_field_is_left_out() {
    assert_eq!(
        read_annotation_text(PdfBuilder::default(), &format!("{FIELD} /FT /Tx /V (secret) /Ff 8192")),
        ""
    );
}

#[test]
fn a_text_box_is_read() {
    let entries = "/Subtype /FreeText /Rect [200 600 400 640] /Contents (Signed in\\rLisbon)";
    assert_eq!(read_annotation_text(PdfBuilder::default(), entries), "Signed in Lisbon");
}

#[test]
fn a_list_box_without_an_appearance_shows_each_selected_option() {
    let entries = format!("{FIELD} /FT /Ch /V [(Email) (Post)]");
    assert_eq!(read_annotation_text(PdfBuilder::default(), &entries), "Email, Post");
}
