use crate::fixtures::{create_part, create_relationships, create_zip, list_xlsx_parts};
use crate::{read_markdown, read_pages};

const ONE_CELL: &str = "<sheetData><row><c><v>7</v></c></row></sheetData>";

fn read_sheet(content: &str, format_code: &str) -> String {
    read_markdown(&create_zip(&list_xlsx_parts(&[("", content)], format_code)))
}

fn read_cell(cell: &str, format_code: &str) -> String {
    read_sheet(&format!("<sheetData><row>{cell}</row></sheetData>"), format_code).trim_end().to_owned()
}

fn format_number(value: &str, format_code: &str) -> String {
    read_cell(&format!(r#"<c s="1"><v>{value}</v></c>"#), format_code)
}

#[test]
fn numbers_read_as_displayed() {
    assert_eq!(format_number("0.075", "0.00%"), "7.50%");
    assert_eq!(format_number("42", "00000"), "00042");
    assert_eq!(format_number("-1234.5", r###""$"#,##0.00_);\("$"#,##0.00\)"###), "($1,234.50)");
}

#[test]
fn dates_read_as_displayed() {
    assert_eq!(format_number("45356", "dd/mm/yyyy"), "05/03/2024");
    assert_eq!(format_number("45356.59", "mmm-yy h:mm AM/PM"), "Mar-24 2:09 PM");
}

#[test]
fn the_locale_dependent_date_format_reads_as_iso() {
    assert_eq!(read_cell(r#"<c s="2"><v>45356</v></c>"#, ""), "2024-03-05");
}

#[test]
fn numbers_round_in_decimal() {
    assert_eq!(format_number("1.005", "0.00"), "1.01");
}

#[test]
fn a_number_that_rounds_to_zero_has_no_sign() {
    assert_eq!(format_number("-0.001", "0.00"), "0.00");
}

#[test]
fn a_number_outside_its_date_format_is_kept() {
    assert_eq!(format_number("-0.5", "h:mm"), "-0.5");
}

#[test]
fn general_numbers_hide_binary_rounding() {
    assert_eq!(format_number("0.30000000000000004", "General"), "0.3");
}

#[test]
fn a_shared_string_joins_its_runs_without_phonetic_guides() {
    assert_eq!(read_cell(r#"<c t="s"><v>0</v></c>"#, ""), "R&D plan");
}

#[test]
fn a_calculated_formula_shows_its_value() {
    assert_eq!(read_cell("<c><f>1+2</f><v>3</v></c>", ""), "3");
}

#[test]
fn an_uncalculated_formula_shows_its_source() {
    assert_eq!(read_cell("<c><f>SUM(A1:A2)</f><v/></c>", ""), "=SUM(A1:A2)");
}

#[test]
fn skipped_cells_keep_the_others_in_their_columns() {
    let content = r#"<sheetData><row r="1"><c r="B1"><v>1</v></c><c r="C1"><v>2</v></c><c r="XFD1"><v>3</v></c></row>
        <row r="900000"><c r="B900000" t="b"><v>1</v></c><c r="XFD900000" t="inlineStr"><is><t>x</t></is></c></row></sheetData>"#;
    assert_eq!(read_sheet(content, ""), "| 1 | 2 | 3 |\n| --- | --- | --- |\n| TRUE | | x |\n");
}

#[test]
fn hidden_rows_and_columns_are_left_out() {
    let content = r#"<cols><col min="1" max="1" hidden="1"/></cols><sheetData>
        <row><c><v>1</v></c><c><v>2</v></c></row><row hidden="1"><c><v>3</v></c><c><v>4</v></c></row></sheetData>"#;
    assert_eq!(read_sheet(content, ""), "2\n");
}

#[test]
fn each_visible_sheet_is_a_page_under_its_name() {
    let sheets =
        [(r#"name="A""#, ONE_CELL), (r#"name="B" state="hidden""#, ONE_CELL), (r#"name="C""#, ONE_CELL)];
    assert_eq!(read_pages(&create_zip(&list_xlsx_parts(&sheets, ""))), ["## A\n\n7\n", "## C\n\n7\n"]);
}

#[test]
fn a_cell_keeps_its_hyperlink() {
    let content = format!(r#"{ONE_CELL}<hyperlinks><hyperlink ref="A1" r:id="r0"/></hyperlinks>"#);
    let mut parts = list_xlsx_parts(&[("", &content)], "");
    parts.push(create_relationships(
        "xl/worksheets/_rels/sheet0.xml.rels",
        &[("hyperlink", "https://example.com/".into())],
    ));
    assert_eq!(read_markdown(&create_zip(&parts)), "[7](https://example.com/)\n");
}

#[test]
fn a_text_box_follows_the_cells() {
    let mut parts = list_xlsx_parts(&[("", ONE_CELL)], "");
    parts.push(create_relationships(
        "xl/worksheets/_rels/sheet0.xml.rels",
        &[("drawing", "../drawing.xml".into())],
    ));
    parts.push(create_part("xl/drawing.xml", "<wsDr><a:p><a:r><a:t>Draft</a:t></a:r></a:p></wsDr>"));
    assert_eq!(read_markdown(&create_zip(&parts)), "7\n\nDraft\n");
}
