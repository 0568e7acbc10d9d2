use std::path::Path;

use plainleaf_model::{EngineError, OutlineEntry, Result};
use plainleaf_pdf::PdfFile;

use crate::builder::*;

fn open_fixture(name: &str, password: Option<&str>) -> Result<PdfFile> {
    PdfFile::open(&Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../test/fixtures").join(name), password)
}

fn read_title(title: &str) -> Option<String> {
    let mut builder = PdfBuilder::default();
    builder.trailer_entries = format!("/Info {}", builder.add_object(format!("<< /Title {title} >>")));
    PdfFile::from_bytes(builder.build(""), None).unwrap().read_title()
}

fn open_page_tree(entries: &str) -> Result<PdfFile> {
    let mut builder = PdfBuilder::default();
    builder.page_tree_entries = Some(entries.into());
    PdfFile::from_bytes(builder.build(""), None)
}

#[test]
fn an_encrypted_file_opens_with_its_password() {
    assert!(open_fixture("password.pdf", Some("grüne Wiese 7")).is_ok());
}

#[test]
fn a_missing_or_wrong_password_is_reported() {
    assert_eq!(open_fixture("password.pdf", None).err(), Some(EngineError::BadPassword));
    assert_eq!(open_fixture("password.pdf", Some("wrong")).err(), Some(EngineError::BadPassword));
}

#[test]
fn a_file_with_only_an_owner_password_opens_with_any_password() {
    assert!(open_fixture("owner-password.pdf", None).is_ok());
    assert!(open_fixture("owner-password.pdf", Some("for another file")).is_ok());
}

#[test]
fn more_than_a_thousand_pages_are_too_large() {
    assert_eq!(open_fixture("1001-pages.pdf", None).err(), Some(EngineError::TooLarge));
}

#[test]
fn a_file_that_is_no_pdf_is_corrupt() {
    assert_eq!(open_fixture("corrupt.pdf", None).err(), Some(EngineError::Corrupt));
    assert_eq!(PdfFile::from_bytes(Vec::new(), None).err(), Some(EngineError::Corrupt));
}

#[test]
fn wrong_cross_reference_offsets_are_repaired() {
    let bytes =
        [b"Content-Type: application/pdf\n\n".to_vec(), PdfBuilder::default().build(&show_text(SENTENCE))]
            .concat();
    assert_eq!(join_words(&read_page(bytes).unwrap().content), SENTENCE);
}

#[test]
fn a_missing_page_is_corrupt() {
    assert_eq!(open_page_tree("/Kids [3 0 R 99 0 R] /Count 2").err(), Some(EngineError::Corrupt));
}

#[test]
fn a_wrong_page_count_alone_is_accepted() {
    assert_eq!(open_page_tree("/Kids [3 0 R] /Count 2").unwrap().get_page_count(), 1);
}

#[test]
fn a_missing_content_stream_is_corrupt() {
    assert_eq!(
        read_page(PdfBuilder::default().build_with_contents("99 0 R")).err(),
        Some(EngineError::Corrupt)
    );
}

#[test]
fn a_content_stream_that_does_not_inflate_is_corrupt() {
    let mut builder = PdfBuilder::default();
    let contents = builder.add_stream("/Filter /FlateDecode", [0xFF; 40]);
    assert_eq!(read_page(builder.build_with_contents(&contents)).err(), Some(EngineError::Corrupt));
}

#[test]
fn a_content_stream_without_its_checksum_is_read() {
    let mut builder = PdfBuilder::default();
    let data = compress_bytes(show_text(SENTENCE).as_bytes());
    let contents = builder.add_stream("/Filter /FlateDecode", &data[..data.len() - 4]);
    assert_eq!(join_words(&read_page(builder.build_with_contents(&contents)).unwrap().content), SENTENCE);
}

#[test]
fn an_operation_can_span_content_streams() {
    let mut builder = PdfBuilder::default();
    let parts = ["BT /F1 10 Tf 100 700", "Td (joined)", "Tj ET"].map(|part| builder.add_stream("", part));
    let page = read_page(builder.build_with_contents(&format!("[{}]", parts.join(" ")))).unwrap();
    assert_eq!(join_words(&page.content), "joined");
}

#[test]
fn the_title_is_decoded() {
    assert_eq!(read_title("(Plan \\204 2025\\r)").as_deref(), Some("Plan — 2025"));
    assert_eq!(read_title("<FEFF5831544A>").as_deref(), Some("報告"));
}

#[test]
fn a_file_name_or_default_is_no_title() {
    for title in ["(Microsoft Word - Offer)", "(thesis.dvi)", "(Untitled-1)", "( )"] {
        assert_eq!(read_title(title), None, "{title}");
    }
}

#[test]
fn the_outline_has_depths_and_pages() {
    let mut builder = PdfBuilder::default();
    let section = builder.add_object("<< /Title (Section) /A << /S /GoTo /D (section.1) >> >>");
    let appendix = builder.add_object("<< /Title (Appendix) >>");
    let chapter = builder.add_object(format!(
        "<< /Title (Chapter) /Dest [{PAGE_ID} 0 R /Fit] /First {section} /Next {appendix} >>"
    ));
    builder.catalog_entries = format!(
        "/Outlines << /First {chapter} >> /Names << /Dests << /Kids [<< /Names [(section.1) [{PAGE_ID} 0 R /Fit]] >>] >> >>"
    );
    let expected = [("Chapter", 0, Some(0)), ("Section", 1, Some(0)), ("Appendix", 0, None)]
        .map(|(title, depth, page_index)| OutlineEntry { title: title.into(), depth, page_index });
    assert_eq!(PdfFile::from_bytes(builder.build(""), None).unwrap().read_outline(), expected);
}

#[test]
fn a_cyclic_outline_ends() {
    let mut builder = PdfBuilder::default();
    let item = builder.add_object(format!("<< /Title (Loop) /Next {} >>", builder.get_next_reference()));
    builder.catalog_entries = format!("/Outlines << /First {item} >>");
    assert_eq!(PdfFile::from_bytes(builder.build(""), None).unwrap().read_outline().len(), 1);
}

#[test]
fn a_truncated_file_that_lost_part_of_a_page_is_corrupt() {
    let mut builder = PdfBuilder::default();
    let contents = builder.add_stream("", show_text(SENTENCE));
    builder.page_entries =
        format!("/Annots [{}]", builder.add_object("<< /Subtype /Widget /FT /Tx /V (lost) >>"));
    let mut bytes = builder.build_with_contents(&contents);
    bytes.truncate(memchr::memmem::find(&bytes, b"5 0 obj").unwrap());
    assert_eq!(read_page(bytes).err(), Some(EngineError::Corrupt));
}

#[test]
fn a_truncated_file_that_lost_only_its_trailer_is_read() {
    let mut bytes = PdfBuilder::default().build(&show_text(SENTENCE));
    bytes.truncate(memchr::memmem::find(&bytes, b"xref").unwrap());
    assert_eq!(join_words(&read_page(bytes).unwrap().content), SENTENCE);
}
