use encoding_rs::{SHIFT_JIS, WINDOWS_1251, WINDOWS_1252};

use crate::read_markdown;

const CLEAN_CSV: &str = "Item,Price\nKäse,\"1,50\"\nBrötchen,\"0,45\"\n";
const TABLE: &str = "| Item | Price |\n| --- | ---: |\n| Käse | 1,50 |\n| Brötchen | 0,45 |\n";

fn read_text(text: &str) -> String {
    read_markdown(text.as_bytes())
}

#[test]
fn a_clean_file_gives_one_table() {
    assert_eq!(read_text(CLEAN_CSV), TABLE);
}

#[test]
fn other_delimiters_give_the_same_table_despite_decimal_commas() {
    for delimiter in [";", "\t", "|"] {
        assert_eq!(read_text(&"Item;Price\r\nKäse;1,50\r\nBrötchen;0,45".replace(';', delimiter)), TABLE);
    }
}

#[test]
fn a_declared_delimiter_is_used() {
    assert_eq!(read_text("sep=:\r\nItem:Price\r\nKäse:1,50\r\nBrötchen:0,45"), TABLE);
}

#[test]
fn delimiters_inside_quotes_do_not_split() {
    assert_eq!(
        read_text("\"a;b\",\"c;d\"\n\"e;f\",\"g;h\"\n"),
        "| a;b | c;d |\n| --- | --- |\n| e;f | g;h |\n"
    );
}

#[test]
fn a_utf8_byte_order_mark_is_dropped() {
    assert_eq!(read_text(&format!("\u{feff}{CLEAN_CSV}")), TABLE);
}

#[test]
fn utf16_gives_the_same_table() {
    for to_bytes in [u16::to_le_bytes, u16::to_be_bytes] {
        let bytes: Vec<u8> = format!("\u{feff}{CLEAN_CSV}").encode_utf16().flat_map(to_bytes).collect();
        assert_eq!(read_markdown(&bytes), TABLE);
    }
}

#[test]
fn legacy_encodings_give_the_same_table_as_utf8() {
    let samples = [
        (WINDOWS_1252, CLEAN_CSV),
        (WINDOWS_1251, "Товар;Цена\nМолоко;50\nХлеб ржаной;30\n"),
        (SHIFT_JIS, "商品,価格\nりんご,120\nみかん,80\n"),
    ];
    for (encoding, text) in samples {
        assert_eq!(read_markdown(&encoding.encode(text).0), read_text(text));
    }
}

#[test]
fn a_legacy_character_after_a_long_ascii_prefix_is_decoded() {
    let text = format!("Item,Price\n{}Käse und Brötchen,2\n", "Tea,1\n".repeat(20_000));
    assert!(read_markdown(&WINDOWS_1252.encode(&text).0).ends_with("| Käse und Brötchen | 2 |\n"));
}

#[test]
fn empty_rows_and_columns_are_dropped() {
    assert_eq!(read_text("\n,Item,Price,\n,,,\n,Käse,\"1,50\",\n\n,Brötchen,\"0,45\",\n,,,\n"), TABLE);
}

#[test]
fn ragged_rows_are_padded() {
    assert_eq!(
        read_text("a,b,c\nd\ne,f,g,h\n"),
        "| a | b | c | |\n| --- | --- | --- | --- |\n| d | | | |\n| e | f | g | h |\n"
    );
}

#[test]
fn a_title_above_the_header_becomes_a_paragraph() {
    assert_eq!(read_text(&format!("Price list,\n\n{CLEAN_CSV}")), format!("Price list\n\n{TABLE}"));
}

#[test]
fn a_note_below_the_table_becomes_a_paragraph() {
    assert_eq!(read_text(&format!("{CLEAN_CSV}\nSource: shop\n")), format!("{TABLE}\nSource: shop\n"));
}

#[test]
fn account_details_above_a_statement_form_their_own_table() {
    assert_eq!(
        read_text("Account;A1\nOwner;Ann\n\nDate;Payee;Note\nMay;Shop;Tea\n"),
        "| Account | A1 |\n| --- | --- |\n| Owner | Ann |\n\n| Date | Payee | Note |\n| --- | --- | --- |\n| May | Shop | Tea |\n"
    );
}

#[test]
fn a_header_with_an_empty_corner_is_not_a_title() {
    assert_eq!(read_text(",Total\nTea,1\n"), "| | Total |\n| --- | ---: |\n| Tea | 1 |\n");
}

#[test]
fn a_single_column_of_decimal_commas_is_not_split() {
    assert_eq!(read_text("Price\n1,50\n0,45\n"), "| Price |\n| ---: |\n| 1,50 |\n| 0,45 |\n");
}

#[test]
fn protected_leading_zeros_read_as_displayed() {
    assert_eq!(read_text("Name,Code\nBond,=\"007\"\n"), "| Name | Code |\n| --- | ---: |\n| Bond | 007 |\n");
}
