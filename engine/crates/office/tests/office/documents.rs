use std::sync::{Arc, Mutex};

use plainleaf_model::Job;
use plainleaf_office::read_office;

use crate::fixtures::*;
use crate::{read_bytes, read_markdown, read_pages};

fn create_styled_docx(paragraphs: &[(&str, &str)]) -> Vec<u8> {
    let create_paragraph = |(style, text): &(&str, &str)| {
        create_word_paragraph(&format!(r#"<w:pStyle w:val="{style}"/>"#), text)
    };
    create_docx(&paragraphs.iter().map(create_paragraph).collect::<String>())
}

#[test]
fn a_word_title_is_the_only_top_level_heading() {
    let bytes = create_styled_docx(&[("Title", "Report"), ("Heading1", "Scope"), ("Heading1", "Cost")]);
    assert_eq!(read_markdown(&bytes), "# Report\n\n## Scope\n\n## Cost\n");
}

#[test]
fn a_word_title_names_the_document() {
    assert_eq!(read_bytes(&create_styled_docx(&[("Title", "Report")])).unwrap().title.unwrap(), "Report");
}

#[test]
fn chapter_headings_without_a_title_start_at_level_two() {
    assert_eq!(
        read_markdown(&create_styled_docx(&[("Heading1", "Scope"), ("Heading1", "Cost")])),
        "## Scope\n\n## Cost\n"
    );
}

#[test]
fn word_lists_keep_their_numbers_and_labels() {
    let items = [(0, "Goods"), (1, "Price"), (0, "Term")].map(|(level, text)| {
        create_word_paragraph(
            &format!(r#"<w:numPr><w:ilvl w:val="{level}"/><w:numId w:val="1"/></w:numPr>"#),
            text,
        )
    });
    assert_eq!(read_markdown(&create_docx(&items.concat())), "3. Goods\n   - (a) Price\n4. Term\n");
}

#[test]
fn footnotes_are_numbered_in_reading_order() {
    let body = r#"<w:p><w:r><w:t>One</w:t><w:footnoteReference w:id="3"/><w:t>, two</w:t><w:footnoteReference w:id="2"/></w:r></w:p>"#;
    assert_eq!(
        read_markdown(&create_docx(body)),
        "One[1], two[2]\n\n---\n\n[1] Earlier note\n\n[2] Later note\n"
    );
}

#[test]
fn a_word_hyperlink_is_kept() {
    let body = r#"<w:p><w:hyperlink r:id="r0"><w:r><w:t>site</w:t></w:r></w:hyperlink></w:p>"#;
    assert_eq!(read_markdown(&create_docx(body)), "[site](https://example.com/)\n");
}

#[test]
fn a_merged_word_cell_keeps_its_paragraphs_in_its_first_position() {
    let [a, b, c, d] = ["a", "b", "c", "d"].map(|text| create_word_paragraph("", text));
    let body = format!(
        r#"<w:tbl><w:tr><w:tc><w:tcPr><w:gridSpan w:val="2"/></w:tcPr>{a}{b}</w:tc></w:tr>
        <w:tr><w:tc>{c}</w:tc><w:tc>{d}</w:tc></w:tr></w:tbl>"#
    );
    assert_eq!(read_markdown(&create_docx(&body)), "| a<br>b | |\n| --- | --- |\n| c | d |\n");
}

#[test]
fn each_powerpoint_slide_is_a_page_with_its_notes() {
    assert_eq!(read_pages(&create_pptx(&["One", "", "Three"])), ["One\n\n> Speaker note\n", "", "Three\n"]);
}

#[test]
fn each_open_document_slide_is_a_page() {
    let slides = ["One", "Two"].map(|text| {
        format!(r#"<draw:page draw:name="{text}"><draw:rect><text:p>{text}</text:p></draw:rect></draw:page>"#)
    });
    assert_eq!(read_pages(&create_open_document("presentation", &slides.concat())), ["One\n", "Two\n"]);
}

#[test]
fn each_open_document_sheet_is_a_page() {
    let sheets = ["A", "B"].map(|name| {
        let row =
            "<table:table-row><table:table-cell><text:p>x</text:p></table:table-cell></table:table-row>";
        format!(r#"<table:table table:name="{name}">{row}</table:table>"#)
    });
    assert_eq!(
        read_pages(&create_open_document("spreadsheet", &sheets.concat())),
        ["## A\n\nx\n", "## B\n\nx\n"]
    );
}

#[test]
fn an_open_document_sublist_nests_under_the_previous_item() {
    let wrap = |content: &str| format!("<text:list-item>{content}</text:list-item>");
    let sublist = format!("<text:list>{}</text:list>", wrap("<text:p>b</text:p>"));
    let body = format!("<text:list>{}{}</text:list>", wrap("<text:p>a</text:p>"), wrap(&sublist));
    assert_eq!(read_markdown(&create_open_document("text", &body)), "- a\n  - b\n");
}

#[test]
fn each_chapter_is_a_page() {
    assert_eq!(
        read_pages(&create_zip(&list_epub_parts())),
        ["# The Book\n\n## One\n\nFirst\n", "## Two\n\nSecond\n"]
    );
}

#[test]
fn rich_text_keeps_its_emphasis() {
    assert_eq!(read_markdown(br"{\rtf1\ansi Caf\'e9 {\b open}\par}"), "Café **open**\n");
}

#[test]
fn progress_is_reported_for_each_page() {
    let reports = Arc::new(Mutex::new(Vec::new()));
    let listener_reports = Arc::clone(&reports);
    let job = Job::with_progress_listener(move |progress| {
        listener_reports.lock().unwrap().push((progress.page_index, progress.page_count));
    });
    read_office(&create_pptx(&["One", "Two"]), &job).unwrap();
    assert_eq!(*reports.lock().unwrap(), [(0, 2), (1, 2)]);
}
