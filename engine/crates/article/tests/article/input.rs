use encoding_rs::{SHIFT_JIS, WINDOWS_1251, WINDOWS_1252};
use plainleaf_model::EngineError;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::{Config, RngSeed};

use crate::{PROSE, read_bytes};

fn create_page(head: &str, word: &str) -> String {
    format!("{head}<p>{word} {PROSE}</p>")
}

fn read_first_word(bytes: &[u8], content_type: Option<&str>) -> String {
    read_bytes(bytes, content_type).unwrap().split(' ').next().unwrap().to_owned()
}

#[test]
fn a_meta_charset_is_decoded() {
    let html = create_page(r#"<meta charset="Shift_JIS">"#, "図書館");
    assert_eq!(read_first_word(&SHIFT_JIS.encode(&html).0, Some("text/html")), "図書館");
}

#[test]
fn a_meta_content_type_is_decoded() {
    let html =
        create_page(r#"<meta http-equiv="Content-Type" content="text/html; charset=windows-1251">"#, "Книга");
    assert_eq!(read_first_word(&WINDOWS_1251.encode(&html).0, None), "Книга");
}

#[test]
fn the_header_overrides_the_meta_charset() {
    let html = create_page(r#"<meta charset="utf-8">"#, "Книга");
    assert_eq!(
        read_first_word(&WINDOWS_1251.encode(&html).0, Some(r#"text/html; Charset="windows-1251""#)),
        "Книга"
    );
}

#[test]
fn a_byte_order_mark_overrides_the_header() {
    let bytes: Vec<u8> = create_page("\u{feff}", "Café").encode_utf16().flat_map(u16::to_le_bytes).collect();
    assert_eq!(read_first_word(&bytes, Some("text/html; charset=iso-8859-1")), "Café");
}

#[test]
fn an_undeclared_page_that_is_not_utf8_is_windows_1252() {
    assert_eq!(read_first_word(&WINDOWS_1252.encode(&create_page("", "Café")).0, None), "Café");
}

#[test]
fn deep_nesting_is_read_on_a_small_stack() {
    for tag in ["<div>", "<b>", "<blockquote>", "<ul><li>", "<table><tr><td>"] {
        let html = create_page(&tag.repeat(500), "Deep");
        let thread = std::thread::Builder::new()
            .stack_size(512 * 1024)
            .spawn(move || read_bytes(html.as_bytes(), None));
        assert!(thread.unwrap().join().unwrap().unwrap().contains(PROSE), "{tag}");
    }
}

#[test]
fn nesting_past_the_limit_is_too_large() {
    assert_eq!(read_bytes("<div>".repeat(100_000).as_bytes(), None), Err(EngineError::TooLarge));
}

const MARKUP_FRAGMENTS: &[&str] = &[
    PROSE,
    "é日本",
    " ",
    "<",
    "&amp",
    "<!--",
    "-->",
    "<p>",
    "</p>",
    "<div>",
    "</div>",
    "<b>",
    "</b>",
    "<a href=/x>",
    "</a>",
    "<h1>",
    "<h3>",
    "</h3>",
    "<ol reversed start=0>",
    "<li>",
    "</ol>",
    "<table>",
    "<tr>",
    "<td colspan=999 rowspan=3>",
    "<td>",
    "</table>",
    "<pre>",
    "<br>",
    "<blockquote>",
    "<svg>",
    "<template>",
    "<frameset>",
    "<div class=ad>",
];

proptest! {
    #![proptest_config(Config { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() })]

    #[test]
    fn malformed_markup_gives_text_or_no_article(fragments in vec(select(MARKUP_FRAGMENTS), 0..60)) {
        match read_bytes(fragments.concat().as_bytes(), None) {
            Ok(markdown) => prop_assert!(!markdown.is_empty()),
            Err(error) => prop_assert_eq!(error, EngineError::NoArticle),
        }
    }

    #[test]
    fn a_page_truncated_after_its_first_paragraph_keeps_it(length in 0..80_usize) {
        let rest = r#"<table><tr><td>a<td>b</table><p>See <a href="/plan">the plan</a> &amp; <!-- note --> more"#;
        let html = create_page("<article>", "First") + &rest[..length];
        prop_assert!(read_bytes(html.as_bytes(), None).unwrap().contains(PROSE));
    }
}
