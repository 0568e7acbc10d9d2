use std::io::Cursor;

use plainleaf_model::{EngineError, Job, MAX_PAGE_COUNT};
use plainleaf_office::read_office;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::{Config, RngSeed};

use crate::fixtures::*;
use crate::read_bytes;

const SHEET: &str = r#"<sheetData><row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" s="1"><v>4711.5</v></c></row></sheetData>"#;

fn list_packages() -> Vec<Vec<u8>> {
    vec![
        create_docx(&create_word_paragraph("", "4711")),
        create_pptx(&["One", "4711"]),
        create_open_document("text", "<text:p>4711</text:p>"),
        create_zip(&list_xlsx_parts(&[("", SHEET)], "0.00")),
    ]
}

fn find_bytes(bytes: &[u8], pattern: &[u8]) -> usize {
    bytes.windows(pattern.len()).position(|window| window == pattern).unwrap()
}

/// Sets the inflated size that the central directory declares for the first entry.
fn declare_first_size(mut bytes: Vec<u8>, size: u32) -> Vec<u8> {
    let size_offset = find_bytes(&bytes, b"PK\x01\x02") + 24;
    bytes[size_offset..size_offset + 4].copy_from_slice(&size.to_le_bytes());
    bytes
}

fn create_epub_with_encrypted_file(uri: &str) -> Vec<u8> {
    let mut parts = list_epub_parts();
    parts.push(create_part(
        "META-INF/encryption.xml",
        &format!(r#"<encryption><CipherReference URI="{uri}"/></encryption>"#),
    ));
    create_zip(&parts)
}

#[test]
fn files_that_are_not_tables_are_corrupt() {
    let png = b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01\0\0\0\x01\x08\x02\0\0\0";
    let samples: [&[u8]; 7] =
        [b"", b" \n\n", b",,\n,,", b"one line", png, b"%PDF-1.7\n1,2\n", b"<html>a,b\nc,d</html>"];
    for bytes in samples {
        assert_eq!(read_bytes(bytes), Err(EngineError::Corrupt), "{bytes:?}");
    }
}

#[test]
fn a_truncated_package_is_corrupt() {
    for bytes in list_packages() {
        assert_eq!(read_bytes(&bytes[..bytes.len() / 2]), Err(EngineError::Corrupt));
    }
}

#[test]
fn damaged_content_is_corrupt_instead_of_skipped() {
    for mut bytes in list_packages() {
        let offset = find_bytes(&bytes, b"4711");
        bytes[offset] = b'5';
        assert_eq!(read_bytes(&bytes), Err(EngineError::Corrupt));
    }
}

#[test]
fn an_encrypted_package_is_password_protected() {
    let mut container = cfb::CompoundFile::create(Cursor::new(Vec::new())).unwrap();
    container.create_stream("EncryptedPackage").unwrap();
    assert_eq!(read_bytes(container.into_inner().get_ref()), Err(EngineError::PasswordProtected));
}

#[test]
fn a_book_with_an_encrypted_chapter_is_drm_protected() {
    assert_eq!(read_bytes(&create_epub_with_encrypted_file("a.xhtml")), Err(EngineError::DrmProtected));
}

#[test]
fn a_book_with_an_obfuscated_font_opens() {
    assert_eq!(read_bytes(&create_epub_with_encrypted_file("fonts/serif.otf")).unwrap().pages.len(), 2);
}

#[test]
fn a_package_that_declares_a_huge_part_is_too_large() {
    for bytes in list_packages() {
        assert_eq!(read_bytes(&declare_first_size(bytes, 200_000_000)), Err(EngineError::TooLarge));
    }
}

#[test]
fn a_part_that_inflates_past_its_declared_size_is_corrupt() {
    assert_eq!(read_bytes(&declare_first_size(create_docx(""), 10)), Err(EngineError::Corrupt));
}

#[test]
fn large_media_does_not_count_towards_the_limit() {
    let mut parts = list_epub_parts();
    parts.insert(0, create_part("cover.jpg", ""));
    assert_eq!(read_bytes(&declare_first_size(create_zip(&parts), 180_000_000)).unwrap().pages.len(), 2);
}

#[test]
fn more_slides_than_the_page_limit_are_too_large() {
    assert_eq!(read_bytes(&create_pptx(&["x"; MAX_PAGE_COUNT + 1])), Err(EngineError::TooLarge));
}

#[test]
fn a_sparse_table_past_the_cell_limit_is_too_large() {
    let csv = format!("{}\n{}", "h,".repeat(2000), "1,2\n".repeat(2000));
    assert_eq!(read_bytes(csv.as_bytes()), Err(EngineError::TooLarge));
}

#[test]
fn cancelling_during_a_job_stops_it() {
    let job = std::sync::Arc::new_cyclic(|weak_job: &std::sync::Weak<Job>| {
        let weak_job = weak_job.clone();
        Job::with_progress_listener(move |_| weak_job.upgrade().unwrap().cancel())
    });
    assert_eq!(read_office(&create_pptx(&["One", "Two"]), &job), Err(EngineError::Cancelled));
}

fn is_result_or_input_error(bytes: &[u8]) -> bool {
    use EngineError::{Corrupt, PasswordProtected, TooLarge};
    read_bytes(bytes).map_or_else(
        |error| matches!(error, Corrupt | TooLarge | PasswordProtected),
        |document| !document.pages.is_empty(),
    )
}

proptest! {
    #![proptest_config(Config { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() })]

    #[test]
    fn random_bytes_are_corrupt(bytes in vec(any::<u8>(), 128..2000)) {
        prop_assert_eq!(read_bytes(&bytes), Err(EngineError::Corrupt));
    }

    #[test]
    fn a_mutated_package_gives_a_result_or_an_input_error(mut bytes in select(list_packages()), index: Index, value: u8) {
        *index.get_mut(&mut bytes) = value;
        prop_assert!(is_result_or_input_error(&bytes));
    }

    #[test]
    fn a_mutated_workbook_part_gives_a_result_or_an_input_error(part: Index, offset: Index, text in "[ -~]{0,3}") {
        let mut parts = list_xlsx_parts(&[("", SHEET)], "#,##0.00;dd/mm");
        let (_, content) = part.get_mut(&mut parts);
        let start = offset.index(content.len());
        content.replace_range(start..=start, &text);
        prop_assert!(is_result_or_input_error(&create_zip(&parts)));
    }

    #[test]
    fn any_number_format_gives_a_result(code in r#"[0#?.,%/Eedmyhs\[\]$;@*_\\" -]{1,12}"#, value in prop::num::f64::NORMAL) {
        let sheet = format!(r#"<sheetData><row><c s="1"><v>{value:E}</v></c><c s="1"><v>45356.5</v></c></row></sheetData>"#);
        prop_assert!(read_bytes(&create_zip(&list_xlsx_parts(&[("", &sheet)], &code))).is_ok());
    }

    #[test]
    fn any_delimited_text_gives_a_result_or_an_input_error(text in "[a1é,;\t\"\r\n ]{0,60}") {
        prop_assert!(is_result_or_input_error(text.as_bytes()));
    }
}
