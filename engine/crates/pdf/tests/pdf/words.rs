use plainleaf_model::Rect;

use crate::builder::*;

fn read_unicode_text(descendant_entries: &str, operators: &str) -> String {
    PdfBuilder::default().set_unicode_font(descendant_entries).read_text(&wrap_text(operators))
}

/// Draws `text` from left to right.
fn read_visual_text(text: &str) -> String {
    read_unicode_text("", &format!("{} Tj", encode_utf16(text)))
}

fn reverse_characters(text: &str) -> String {
    text.chars().rev().collect()
}

#[test]
fn a_word_has_its_advance_width_and_baseline() {
    let content = PdfBuilder::default().set_unicode_font("").read_content(&wrap_text("<00610062> Tj"));
    let word = &content.words[0];
    assert_eq!(
        (word.bounds, word.baseline, word.font_size),
        (Rect::new(100.0, 92.0, 110.0, 102.0), 100.0, 10.0)
    );
}

#[test]
fn the_font_size_includes_the_text_matrix_and_the_page_transform() {
    let content = read_content("2 0 0 2 0 0 cm BT /F1 1 Tf 6 0 0 6 50 300 Tm (Scaled) Tj ET");
    assert_eq!(content.words[0].font_size, 12.0);
}

#[test]
fn a_gap_separates_words_and_kerning_does_not() {
    assert_eq!(read_text(&wrap_text("[(W) 80 (ater) -250 (le) -40 (vel)] TJ")), "Water level");
}

#[test]
fn separately_positioned_pieces_form_one_word() {
    assert_eq!(read_unicode_text("", "<0061> Tj 5 0 Td <0062> Tj 5 0 Td <0063> Tj"), "abc");
}

#[test]
fn next_line_operators_start_new_words() {
    assert_eq!(
        read_text(&wrap_text("12 TL (one) Tj (two) ' 0 0 (three) \" T* (four) Tj")),
        "one two three four"
    );
}

#[test]
fn string_escapes_are_decoded() {
    assert_eq!(read_text(&show_text("\\(a\\) (b) \\103\\\\ li\\\nne")), "(a) (b) C\\ line");
}

#[test]
fn a_letter_spaced_heading_keeps_whole_words() {
    assert_eq!(read_text(&wrap_text("3 Tc (ANNUAL REPORT) Tj")), "ANNUAL REPORT");
}

#[test]
fn letter_spaced_words_without_drawn_spaces_stay_apart() {
    assert_eq!(read_text(&wrap_text("2 Tc [(ANNUAL) -300 (REPORT)] TJ")), "ANNUAL REPORT");
}

#[test]
fn one_letter_spaced_word_in_a_line_stays_whole() {
    let operators = "(This is a very ) Tj 2.5 Tc (important) Tj 0 Tc ( remark for everybody) Tj";
    assert_eq!(read_text(&wrap_text(operators)), "This is a very important remark for everybody");
}

#[test]
fn evenly_spaced_digits_stay_separate() {
    assert_eq!(read_text(&wrap_text("4 Tc (12345) Tj")), "1 2 3 4 5");
}

#[test]
fn a_space_that_is_drawn_over_separates_nothing() {
    assert_eq!(read_text(&wrap_text("[(defi) 278 ( nition)] TJ")), "definition");
}

#[test]
fn a_superscript_is_a_word_attached_to_its_base() {
    let content = read_content(&wrap_text("(m) Tj /F1 6 Tf 4 Ts (2) Tj"));
    let exponent = &content.words[1];
    assert_eq!((exponent.is_attached, exponent.font_size, exponent.baseline), (true, 6.0, 96.0));
}

#[test]
fn an_accent_drawn_before_its_letter_is_composed() {
    assert_eq!(read_text(&wrap_text("[(un caf) -110 (\\302) 444 (e noir)] TJ")), "un café noir");
}

#[test]
fn an_accent_at_the_start_of_a_word_keeps_the_space_before_it() {
    assert_eq!(read_text(&wrap_text("[(l ) -110 (\\302) 444 (etat)] TJ")), "l état");
}

#[test]
fn a_combining_mark_is_composed_with_the_letter_before_it() {
    assert_eq!(read_unicode_text("/W [776 [0]]", &format!("{} Tj", encode_utf16("u\u{308}ber"))), "über");
}

#[test]
fn a_slash_through_an_element_sign_negates_it() {
    let operators = format!("[{} 500 {}] TJ", encode_utf16("x /"), encode_utf16("∈ A"));
    assert_eq!(read_unicode_text("", &operators), "x ∉ A");
}

#[test]
fn a_caret_between_letters_stays_a_caret() {
    assert_eq!(read_text(&show_text("a^b")), "a^b");
}

#[test]
fn text_drawn_twice_with_an_offset_is_read_once_as_bold() {
    let content = read_content(&wrap_text("(Total due) Tj 0.3 0 Td (Total due) Tj"));
    assert_eq!(join_words(&content), "Total due");
    assert!(content.words.iter().all(|word| word.style.is_bold));
}

#[test]
fn glyphs_drawn_twice_one_by_one_are_read_once() {
    assert_eq!(read_text(&wrap_text("[(a) 540 (a) (l) 210 (l) (l) 210 (l)] TJ")), "all");
}

#[test]
fn tightly_set_equal_lines_are_all_kept() {
    assert_eq!(read_text(&wrap_text("(10.00) Tj 0 -6 Td (10.00) Tj")), "10.00 10.00");
}

#[test]
fn a_hebrew_word_is_in_logical_order() {
    assert_eq!(read_visual_text(&reverse_characters("שלום")), "שלום");
}

#[test]
fn a_hebrew_word_drawn_from_right_to_left_is_in_logical_order() {
    let operators: String =
        "שלום".chars().map(|letter| format!("{} Tj -5 0 Td ", encode_utf16(&letter.to_string()))).collect();
    assert_eq!(read_unicode_text("", &operators), "שלום");
}

#[test]
fn digits_in_a_hebrew_word_keep_their_order() {
    assert_eq!(read_visual_text("12.5-ב"), "ב-12.5");
}

#[test]
fn punctuation_follows_a_number_among_hebrew_words() {
    assert_eq!(read_visual_text(&format!(",15% {}", reverse_characters("של"))), "15%, של");
}

#[test]
fn arabic_presentation_forms_and_ligatures_become_letters() {
    assert_eq!(read_visual_text("\u{FEE1}\u{FEFC}\u{FEB3}"), "سلام");
}

#[test]
fn justification_strokes_are_left_out_of_an_arabic_word() {
    assert_eq!(read_visual_text(&reverse_characters("مصـــر")), "مصر");
}

#[test]
fn justified_ideographs_get_no_spaces() {
    let operators = format!("[{} -300 {}] TJ", encode_utf16("年度"), encode_utf16("报告"));
    assert_eq!(read_unicode_text("", &operators), "年度报告");
}

#[test]
fn stacked_ideographs_are_read_as_a_column() {
    let operators: String = "縦書きの文"
        .chars()
        .map(|glyph| format!("{} Tj 0 -10 Td ", encode_utf16(&glyph.to_string())))
        .collect();
    assert_eq!(read_unicode_text("", &operators), "縦書きの文");
}

#[test]
fn actual_text_replaces_its_glyphs() {
    let operators = "(Bahn ) Tj /Span << /Flag true /ActualText (Stra\\337e) >> BDC (STRASSE) Tj EMC ( 5) Tj";
    assert_eq!(read_text(&wrap_text(operators)), "Bahn Straße 5");
}

#[test]
fn a_soft_hyphen_without_a_visible_glyph_is_left_out() {
    let operators = "/Span << /ActualText <FEFF00AD> >> BDC ( ) Tj EMC (Solomon) Tj";
    assert_eq!(read_text(&wrap_text(operators)), "Solomon");
}

#[test]
fn an_icon_at_the_start_of_a_line_is_a_bullet() {
    assert_eq!(read_visual_text("\u{E123} Delivery"), "• Delivery");
}

#[test]
fn an_undecoded_glyph_in_a_word_is_marked() {
    assert_eq!(read_visual_text("informa\u{E123}on"), "informa\u{FFFD}on");
}

#[test]
fn a_rule_through_a_word_is_a_strikethrough() {
    let content = read_content(&(show_text("old new") + "100 702.5 13.4 0.6 re f"));
    let struck_states: Vec<bool> = content.words.iter().map(|word| word.style.is_strikethrough).collect();
    assert_eq!((struck_states, content.rules.len()), (vec![true, false], 0));
}

#[test]
fn a_grid_line_through_a_label_is_not_a_strikethrough() {
    let content = read_content(&(show_text("label") + "50 702.5 300 0.6 re f"));
    assert_eq!((content.words[0].style.is_strikethrough, content.rules.len()), (false, 1));
}

#[test]
fn a_listing_set_in_columns_has_spaces_only_at_empty_columns() {
    let operators = "[(a) -60 (b) -180 (.) -180 (c) -60 (d) -700 (e) -60 (f)] TJ";
    let mut builder = PdfBuilder::default();
    assert_eq!(
        builder.set_font("/Subtype /Type1 /BaseFont /Courier").read_text(&wrap_text(operators)),
        "ab.cd ef"
    );
}

#[test]
fn a_bullet_in_a_fixed_pitch_font_is_no_code() {
    let mut builder = PdfBuilder::default();
    builder.set_font("/Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding");
    assert!(!builder.read_content(&wrap_text("<95> Tj")).words[0].style.is_code);
}
