use plainleaf_model::PageMethod;
use plainleaf_pdf::PdfPage;

use crate::builder::*;

const FULL_PAGE_IMAGE: &str = "q 600 0 0 800 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID x EI Q\n";

fn route_content(content: &str) -> PdfPage {
    read_page(PdfBuilder::default().build(content)).unwrap()
}

fn show_lines(line: &str, line_count: usize) -> String {
    wrap_text(&format!("12 TL {}", format!("({line}) ' ").repeat(line_count)))
}

/// Uses a TrueType font that has neither an encoding nor a `ToUnicode` CMap.
fn route_private_codes(line: &str) -> PdfPage {
    let mut builder = PdfBuilder::default();
    let program = builder.add_stream("", "");
    builder.set_font(&format!(
        "/Subtype /TrueType /Widths [500] /FontDescriptor << /MissingWidth 500 /FontFile2 {program} >>"
    ));
    read_page(builder.build(&show_lines(line, 4))).unwrap()
}

#[test]
fn twenty_characters_are_a_text_page() {
    assert_eq!(route_content(&show_text("0123456789 0123456789")).method, PageMethod::Text);
}

#[test]
fn nineteen_characters_need_ocr_and_are_kept() {
    let page = route_content(&show_text("0123456789 012345678"));
    assert_eq!((page.method, join_words(&page.content).as_str()), (PageMethod::Ocr, "0123456789 012345678"));
}

#[test]
fn a_page_without_contents_is_blank_and_no_error() {
    let page = read_page(PdfBuilder::default().build_with_contents("[]")).unwrap();
    assert_eq!((page.method, page.content.words.len()), (PageMethod::Ocr, 0));
}

#[test]
fn a_stamped_scan_needs_ocr() {
    assert_eq!(
        route_content(&(FULL_PAGE_IMAGE.to_owned() + &show_lines(SENTENCE, 2))).method,
        PageMethod::Ocr
    );
}

#[test]
fn a_page_of_text_on_a_background_image_is_a_text_page() {
    assert_eq!(
        route_content(&(FULL_PAGE_IMAGE.to_owned() + &show_lines(SENTENCE, 20))).method,
        PageMethod::Text
    );
}

#[test]
fn a_scan_with_a_short_invisible_layer_is_a_text_page() {
    let page = route_content(&format!("{FULL_PAGE_IMAGE} 3 Tr {}", show_text(SENTENCE)));
    assert_eq!((page.method, join_words(&page.content).as_str()), (PageMethod::Text, SENTENCE));
}

#[test]
fn an_invisible_layer_is_marked() {
    let is_marked =
        |mode: u8| route_content(&format!("{mode} Tr {}", show_text(SENTENCE))).content.is_text_invisible;
    assert_eq!([0, 3].map(is_marked), [false, true]);
}

#[test]
fn glyph_identifiers_without_unicode_values_need_ocr() {
    let mut builder = PdfBuilder::default();
    builder.set_font("/Subtype /Type0 /Encoding /Identity-H /DescendantFonts [<< /Subtype /CIDFontType2 >>]");
    let page = read_page(builder.build(&wrap_text(&format!("{} Tj", encode_utf16(SENTENCE))))).unwrap();
    assert_eq!((page.method, page.content.words.len()), (PageMethod::Ocr, 0));
}

#[test]
fn codes_numbered_in_order_of_use_need_ocr() {
    let page = route_private_codes("!\"#$%&''*+##$,--.&/#0$+\"#$1203#+");
    assert_eq!((page.method, page.content.words.len()), (PageMethod::Ocr, 0));
}

#[test]
fn codes_at_an_offset_from_ascii_need_ocr() {
    assert_eq!(route_private_codes("7KH FRPPLWWHH DSSURYHG WKH EXGJHW").method, PageMethod::Ocr);
}

#[test]
fn ascii_codes_without_an_encoding_are_a_text_page() {
    assert_eq!(route_private_codes(SENTENCE).method, PageMethod::Text);
}

#[test]
fn a_type_3_font_with_cyrillic_glyph_names_is_a_text_page() {
    let mut builder = PdfBuilder::default();
    builder.set_font(
        "/Subtype /Type3 /FirstChar 97 /Widths [500 500] /Encoding << /Differences [97 /uni0434 /uni0430] >>",
    );
    assert_eq!(read_page(builder.build(&show_lines("ab ab ab ab", 10))).unwrap().method, PageMethod::Text);
}

#[test]
fn words_with_many_undecoded_letters_need_ocr_and_are_kept() {
    let text = encode_utf16(&SENTENCE.replace('t', "\u{E123}"));
    let page = read_page(PdfBuilder::default().set_unicode_font("").build(&wrap_text(&format!("{text} Tj"))))
        .unwrap();
    assert_eq!((page.method, page.content.words.len()), (PageMethod::Ocr, 5));
}

/// Shows `text` above 40 lines that decode. U+E001 is twice as wide as the other characters.
fn route_above_prose(text: &str) -> PdfPage {
    let prose = format!("{} ' ", encode_utf16(SENTENCE)).repeat(40);
    let content = wrap_text(&format!("12 TL {} Tj {prose}", encode_utf16(text)));
    read_page(PdfBuilder::default().set_unicode_font("/W [57345 [1000]]").build(&content)).unwrap()
}

#[test]
fn a_heading_that_does_not_decode_needs_ocr() {
    assert_eq!(route_above_prose(&"\u{E000}\u{E001}\u{E002}\u{E003} ".repeat(3)).method, PageMethod::Ocr);
}

#[test]
fn rows_of_an_ornament_that_does_not_decode_are_a_text_page() {
    assert_eq!(route_above_prose(&"\u{E000}\u{E000}\u{E000}\u{E000} ".repeat(3)).method, PageMethod::Text);
}

#[test]
fn arabic_words_with_missing_letters_need_ocr_and_count_half_against_it() {
    let page = route_above_prose(&"ب\u{E000}ت ".repeat(8));
    assert_eq!(
        (page.method, page.trusted_char_count),
        (PageMethod::Ocr, page.content.text.chars().count() / 2)
    );
}
