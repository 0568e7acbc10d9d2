use plainleaf_markdown::{serialize_markdown, serialize_plain_text};
use plainleaf_model::{Block, List, ListItem, ListMarker, RichText, Table, TextStyle};

const PLAIN: TextStyle =
    TextStyle { is_bold: false, is_italic: false, is_code: false, is_strikethrough: false };
const BOLD: TextStyle = TextStyle { is_bold: true, ..PLAIN };
const BOLD_ITALIC: TextStyle = TextStyle { is_italic: true, ..BOLD };

fn serialize_paragraph(text: RichText) -> String {
    serialize_markdown(&[Block::Paragraph(text)]).trim_end().to_owned()
}

fn serialize_runs(runs: &[(&str, TextStyle)]) -> String {
    let mut text = RichText::default();
    for (run, style) in runs {
        text.push(run, *style, None);
    }
    serialize_paragraph(text)
}

fn serialize_link(url: &str) -> String {
    let mut text = RichText::default();
    text.push("site", PLAIN, Some(url));
    serialize_paragraph(text)
}

fn create_item(marker: ListMarker, text: &str) -> ListItem {
    ListItem { marker, blocks: vec![Block::Paragraph(text.into())] }
}

fn create_list(items: Vec<ListItem>) -> Block {
    Block::List(List { items })
}

fn create_table(rows: &[&[&str]]) -> Block {
    Block::Table(Table {
        rows: rows.iter().map(|row| row.iter().map(|&cell| cell.into()).collect()).collect(),
    })
}

#[test]
fn blank_blocks_give_an_empty_string() {
    assert_eq!(serialize_markdown(&[Block::Paragraph(" \n".into()), create_list(vec![])]), "");
}

#[test]
fn text_that_cannot_be_misread_is_not_escaped() {
    let text = r"AT&T (a) snake_case [1] 2 * 3 < 7 > 1 #4 a|b C:\dir ~5 Name ____ 3.1 ok!";
    assert_eq!(serialize_paragraph(text.into()), text);
}

#[test]
fn text_that_looks_like_markup_is_escaped() {
    assert_eq!(serialize_paragraph("# *a* <b> &amp; [c](d)".into()), r"\# \*a\* \<b> \&amp; [c\](d)");
}

#[test]
fn a_paragraph_that_starts_like_a_list_item_is_escaped() {
    assert_eq!(serialize_paragraph("1984. A year".into()), r"1984\. A year");
}

#[test]
fn a_newline_becomes_a_backslash_break() {
    assert_eq!(serialize_paragraph("one\ntwo".into()), "one\\\ntwo");
}

#[test]
fn spaces_move_outside_emphasis() {
    assert_eq!(serialize_runs(&[("a", PLAIN), (" b ", BOLD), ("c", PLAIN)]), "a **b** c");
}

#[test]
fn punctuation_stays_inside_emphasis_before_a_space() {
    assert_eq!(serialize_runs(&[("Note:", BOLD), (" text", PLAIN)]), "**Note:** text");
}

#[test]
fn cjk_brackets_move_outside_emphasis() {
    assert_eq!(
        serialize_runs(&[("これは", PLAIN), ("「重要」", BOLD), ("です", PLAIN)]),
        "これは「**重要**」です"
    );
}

#[test]
fn italic_nests_inside_a_longer_bold_span() {
    assert_eq!(serialize_runs(&[("a ", BOLD), ("b", BOLD_ITALIC), (" c", BOLD)]), "**a *b* c**");
}

#[test]
fn a_web_link_is_kept() {
    assert_eq!(serialize_link("https://example.com/a b_(c)"), "[site](https://example.com/a%20b_(c))");
}

#[test]
fn a_link_with_another_scheme_becomes_text() {
    for url in ["javascript:alert(1)", "file:///notes.txt", "#anchor", "data:text/html,a"] {
        assert_eq!(serialize_link(url), "site");
    }
}

#[test]
fn a_jump_in_list_numbers_starts_a_new_list() {
    let items = [3, 4, 9].map(|number| create_item(ListMarker::Number(number), "a"));
    assert_eq!(serialize_markdown(&[create_list(items.into())]), "3. a\n4. a\n\n9) a\n");
}

#[test]
fn clause_labels_start_paragraphs() {
    let items = ["(a)", "(b)"].map(|label| create_item(ListMarker::Label(label.into()), "text"));
    assert_eq!(serialize_markdown(&[create_list(items.into())]), "(a) text\n\n(b) text\n");
}

#[test]
fn nested_clause_labels_start_bullet_items() {
    let mut item = create_item(ListMarker::Number(1), "Scope");
    item.blocks.push(create_list(vec![create_item(ListMarker::Label("1.1".into()), "Goods")]));
    assert_eq!(serialize_markdown(&[create_list(vec![item])]), "1. Scope\n   - 1.1 Goods\n");
}

#[test]
fn only_numeric_columns_are_right_aligned() {
    let table = create_table(&[
        &["Date", "Item", "Sum"],
        &["5.1.2024", "a|b", "1.234,50 €"],
        &["6.1.2024", "c\nd", ""],
    ]);
    assert_eq!(
        serialize_markdown(&[table]),
        "| Date | Item | Sum |\n| --- | --- | ---: |\n| 5.1.2024 | a\\|b | 1.234,50 € |\n| 6.1.2024 | c<br>d | |\n"
    );
}

#[test]
fn plain_text_has_labels_and_tabs_but_no_markup() {
    let blocks = [
        Block::Heading { level: 1, text: "*Title*".into() },
        create_list(vec![create_item(ListMarker::Number(2), "item")]),
        create_table(&[&["a", "b"], &["c", "d"]]),
    ];
    assert_eq!(serialize_plain_text(&blocks), "*Title*\n\n2. item\n\na\tb\nc\td\n");
}
