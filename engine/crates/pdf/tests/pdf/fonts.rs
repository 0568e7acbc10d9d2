use plainleaf_model::TextStyle;

use crate::builder::*;

const WIDTHS: &str = "/FirstChar 0 /Widths [500] /FontDescriptor << /MissingWidth 500 >>";

fn read_in_font(font_entries: &str, string: &str) -> String {
    PdfBuilder::default().set_font(font_entries).read_text(&wrap_text(&format!("{string} Tj")))
}

fn read_with_to_unicode(cmap: &str, string: &str) -> String {
    let mut builder = PdfBuilder::default();
    let to_unicode = builder.add_stream("", cmap);
    builder
        .set_font(&format!("/Subtype /TrueType /Encoding /WinAnsiEncoding /ToUnicode {to_unicode} {WIDTHS}"));
    builder.read_text(&wrap_text(&format!("{string} Tj")))
}

fn read_style(base_font: &str, descriptor_entries: &str) -> TextStyle {
    let entries =
        format!("/Subtype /Type1 /BaseFont /{base_font} /FontDescriptor << {descriptor_entries} >>");
    PdfBuilder::default().set_font(&entries).read_content(&show_text("a")).words[0].style
}

fn format_cjk_font(encoding: &str, ordering: &str) -> String {
    format!(
        "/Subtype /Type0 /Encoding /{encoding} \
         /DescendantFonts [<< /Subtype /CIDFontType0 /CIDSystemInfo << /Registry (Adobe) /Ordering ({ordering}) >> >>]"
    )
}

#[test]
fn a_standard_font_has_widths_without_a_widths_array() {
    assert!((read_content(&show_text("Wi")).words[0].bounds.width() - 11.66).abs() < 0.01);
}

#[test]
fn win_ansi_codes_are_decoded() {
    assert_eq!(
        read_in_font(&format!("/Subtype /TrueType /Encoding /WinAnsiEncoding {WIDTHS}"), "<80E993>"),
        "€é“"
    );
}

#[test]
fn mac_roman_codes_are_decoded() {
    assert_eq!(
        read_in_font(&format!("/Subtype /TrueType /Encoding /MacRomanEncoding {WIDTHS}"), "<8EA5>"),
        "é•"
    );
}

#[test]
fn differences_override_the_base_encoding() {
    let encoding = "/Encoding << /BaseEncoding /WinAnsiEncoding /Differences [65 /Lslash /uni0416 /f_f_i] >>";
    assert_eq!(read_in_font(&format!("/Subtype /Type1 {encoding} {WIDTHS}"), "(ABCD)"), "ŁЖffiD");
}

#[test]
fn the_encoding_in_a_type_1_program_is_used() {
    let mut builder = PdfBuilder::default();
    let header =
        "%!PS-AdobeFont-1.0\n/Encoding 256 array\ndup 12 /fi put\ndup 92/quotedblleft put\nreadonly def";
    let program = builder.add_stream("/Filter /FlateDecode", compress_bytes(header.as_bytes()));
    builder.set_font(&format!(
        "/Subtype /Type1 /Widths [500] /FontDescriptor << /MissingWidth 500 /FontFile {program} >>"
    ));
    assert_eq!(builder.read_text(&wrap_text("<5C0C> Tj")), "“fi");
}

#[test]
fn to_unicode_takes_precedence_over_the_encoding() {
    assert_eq!(read_with_to_unicode("1 beginbfchar <41> <03A9> endbfchar", "(AB)"), "ΩB");
}

#[test]
fn to_unicode_ranges_increment_or_list_their_texts() {
    let cmap = "2 beginbfrange <01> <02> [<0078> <D83DDE00>] <03> <04> <0061> endbfrange";
    assert_eq!(read_with_to_unicode(cmap, "<01020304>"), "x😀ab");
}

#[test]
fn a_malformed_to_unicode_entry_leaves_the_others_usable() {
    assert_eq!(read_with_to_unicode("2 beginbfchar <01> /space <02> <0062> endbfchar )", "<02>"), "b");
}

#[test]
fn a_null_to_unicode_entry_falls_back_to_the_encoding() {
    assert_eq!(read_with_to_unicode("1 beginbfchar <41> <0000> endbfchar", "(A)"), "A");
}

#[test]
fn ligature_characters_become_letters() {
    assert_eq!(read_with_to_unicode("1 beginbfchar <01> <FB03> endbfchar", "(o\\001ce)"), "office");
}

#[test]
fn shift_jis_is_decoded_through_its_predefined_cmap() {
    assert_eq!(read_in_font(&format_cjk_font("90ms-RKSJ-H", "Japan1"), "<93FA967B41>"), "日本A");
}

#[test]
fn gbk_is_decoded_through_its_predefined_cmap() {
    assert_eq!(read_in_font(&format_cjk_font("GBK-EUC-H", "GB1"), "<D6D0CEC4>"), "中文");
}

#[test]
fn identity_codes_are_decoded_through_the_character_collection() {
    assert_eq!(read_in_font(&format_cjk_font("Identity-H", "Japan1"), "<034B034D>"), "あい");
}

#[test]
fn a_vertical_font_gives_one_word_for_a_column() {
    assert_eq!(read_in_font(&format_cjk_font("UniJIS-UCS2-V", "Japan1"), &encode_utf16("縦書き")), "縦書き");
}

#[test]
fn composite_widths_can_be_indirect() {
    let mut builder = PdfBuilder::default();
    let widths = builder.add_object("[200 300]");
    builder.set_unicode_font(&format!("/W [97 {widths} 99 100 1000]"));
    let content = builder.read_content(&wrap_text(&format!("{} Tj", encode_utf16("abd"))));
    assert!((content.words[0].bounds.width() - 15.0).abs() < 0.01);
}

#[test]
fn a_bitmap_type_3_font_is_decoded_and_sized_from_its_widths() {
    let mut builder = PdfBuilder::default();
    builder.set_font(
        "/Subtype /Type3 /FontMatrix [1 0 0 -1 0 0] /FirstChar 104 /Widths [55 55] \
         /Encoding << /Differences [104 /a104 /a105] >>",
    );
    let content = builder.read_content("BT /F1 0.1 Tf 1 0 0 -1 100 700 Tm (hi) Tj ET");
    assert_eq!((join_words(&content).as_str(), content.words[0].font_size.round()), ("hi", 10.0));
}

#[test]
fn symbol_codes_are_greek_letters_and_bullets() {
    assert_eq!(read_in_font("/Subtype /Type1 /BaseFont /Symbol", "<61B7B1F2>"), "α•±∫");
}

#[test]
fn a_symbol_font_that_macos_re_encoded_follows_that_encoding() {
    let entries = format!("/Subtype /TrueType /BaseFont /SymbolMT /Encoding /MacRomanEncoding {WIDTHS}");
    assert_eq!(read_in_font(&entries, "<A5>"), "•");
}

#[test]
fn wingdings_codes_are_bullets_and_check_marks() {
    let entries = format!("/Subtype /TrueType /BaseFont /ABCDEF+Wingdings-Regular {WIDTHS}");
    assert_eq!(read_in_font(&entries, "<A7FC>"), "▪✓");
}

#[test]
fn a_private_use_bullet_is_a_bullet() {
    assert_eq!(read_with_to_unicode("1 beginbfchar <01> <F0B7> endbfchar", "<01>"), "•");
}

#[test]
fn a_missing_font_still_gives_text() {
    assert_eq!(read_text("BT /Missing 10 Tf 100 700 Td (Still here) Tj ET"), "Still here");
}

#[test]
fn bold_comes_from_the_name() {
    for name in ["Arial-BoldMT", "Arial,Bold", "ABCDEF+CMBX12", "NimbusRomNo9L-Medi", "Lato-Black"] {
        assert!(read_style(name, "").is_bold, "{name}");
    }
}

#[test]
fn bold_comes_from_the_declared_weight() {
    assert!(read_style("Corporate", "/FontWeight 700").is_bold);
}

#[test]
fn a_stem_width_does_not_make_a_font_bold() {
    assert!(!read_style("ArialMT", "/StemV 300").is_bold);
}

#[test]
fn italic_comes_from_the_name_or_the_angle() {
    assert!(read_style("MinionPro-It", "").is_italic);
    assert!(read_style("Corporate", "/ItalicAngle -12").is_italic);
}

#[test]
fn a_mathematical_font_is_not_italic() {
    assert!(!read_style("CMMI10", "/ItalicAngle -14").is_italic);
}

#[test]
fn monospace_comes_from_the_name() {
    assert!(read_style("DejaVuSansMono", "").is_code);
    assert!(!read_style("MonotypeCorsiva", "").is_code);
}

#[test]
fn a_stroked_outline_is_bold() {
    assert!(read_content(&wrap_text("2 Tr (a) Tj")).words[0].style.is_bold);
}

#[test]
fn a_slanted_text_matrix_is_italic() {
    assert!(read_content(&wrap_text("1 0 0.3 1 100 700 Tm (a) Tj")).words[0].style.is_italic);
}

#[test]
fn a_style_marker_inside_a_family_name_is_ignored() {
    for name in ["Academica", "DigitalSans"] {
        assert_eq!(read_style(name, ""), TextStyle::default(), "{name}");
    }
}

/// Shows "axb c" in an embedded font whose `ToUnicode` CMap maps "x" and two unused codes to a space.
fn read_with_inked_space() -> String {
    let mut builder = PdfBuilder::default();
    let (data, _) = hayro_font::StandardFont::Helvetica.get_font_data();
    let program = builder.add_stream("/Subtype /Type1C", (*data).as_ref());
    let to_unicode = builder.add_stream("", "3 beginbfchar <20> <0020> <78> <0020> <79> <0020> endbfchar");
    builder.set_font(&format!(
        "/Subtype /Type1 /Encoding /WinAnsiEncoding /ToUnicode {to_unicode} /Widths [500] \
         /FontDescriptor << /MissingWidth 500 /FontFile3 {program} >>"
    ));
    builder.read_text(&show_text("axb c"))
}

#[test]
fn a_visible_glyph_that_to_unicode_maps_to_a_space_is_decoded_by_its_encoding() {
    assert_eq!(read_with_inked_space(), "axb c");
}

#[test]
fn a_symbol_that_to_unicode_maps_to_its_own_identifier_is_decoded_by_that_identifier() {
    let mut builder = PdfBuilder::default();
    let to_unicode = builder.add_stream("", "1 beginbfchar <0068> <0068> endbfchar");
    builder.set_font(&format!(
        "/Subtype /Type0 /BaseFont /Wingdings3 /Encoding /Identity-H /ToUnicode {to_unicode} \
         /DescendantFonts [<< /Subtype /CIDFontType2 >>]"
    ));
    assert_eq!(builder.read_text(&wrap_text("<0068> Tj")), "➔");
}

#[test]
fn the_two_glyphs_of_a_maps_to_arrow_are_one_character() {
    let encoding = "/Encoding << /Differences [1 /mapsto /arrowright] >> /FirstChar 1 /Widths [0 1000]";
    assert_eq!(read_in_font(&format!("/Subtype /Type1 {encoding}"), "<0102>"), "↦");
}

/// Tests a font without the fixed-pitch flag whose widths start at "a".
fn is_code_font(subtype: &str, widths: &str) -> bool {
    let entries = format!("/Subtype /{subtype} /BaseFont /Corporate /FirstChar 97 /Widths [{widths}]");
    PdfBuilder::default().set_font(&entries).read_content(&show_text("a")).words[0].style.is_code
}

#[test]
fn a_type_1_font_of_one_width_is_monospace() {
    assert!(is_code_font("Type1", &"500 ".repeat(26)));
}

#[test]
fn a_formula_font_that_pads_its_unused_letters_is_not_monospace() {
    assert!(!is_code_font("Type1", &("500 ".repeat(26) + "333")));
}

#[test]
fn the_half_width_letters_of_a_true_type_font_are_not_monospace() {
    assert!(!is_code_font("TrueType", &"500 ".repeat(26)));
}
