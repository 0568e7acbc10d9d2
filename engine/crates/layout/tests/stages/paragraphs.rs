use crate::test_page::{LEFT, PROSE_LINES, TestPage, get_prose};

#[test]
fn wrapped_lines_join_into_one_paragraph() {
    assert_eq!(TestPage::new().draw_prose(300.0).into_markdown(), get_prose());
}

#[test]
fn vertical_space_separates_paragraphs() {
    assert_eq!(
        TestPage::new().draw_prose(300.0).draw_prose(344.0).into_markdown(),
        format!("{0}\n\n{0}", get_prose())
    );
}

#[test]
fn an_indent_after_a_full_line_starts_a_paragraph() {
    let first = [PROSE_LINES[0], "revised timetable before the big spring meeting."];
    let page = TestPage::new().draw_lines(LEFT, 300.0, &first);
    let page = page
        .draw_text(LEFT + 15.0, 324.0, "Each tenant then signed the storage agreement")
        .draw_text(LEFT, 336.0, "at once.");
    assert_eq!(
        page.into_markdown(),
        format!("{}\n\nEach tenant then signed the storage agreement at once.", first.join(" "))
    );
}

#[test]
fn double_spaced_lines_form_one_paragraph() {
    let page = (0..3).fold(TestPage::new(), |page, index| {
        page.draw_text(LEFT, 300.0 + 23.0 * index as f32, PROSE_LINES[index])
    });
    assert_eq!(page.into_markdown(), get_prose());
}

#[test]
fn an_address_keeps_its_line_breaks() {
    let page = TestPage::new().draw_lines(
        LEFT,
        200.0,
        &["Harbour Office Ltd.", "12 Quay Street", "Bristol BS1 4DJ"],
    );
    assert_eq!(page.into_markdown(), "Harbour Office Ltd.\\\n12 Quay Street\\\nBristol BS1 4DJ");
}

#[test]
fn a_table_of_contents_keeps_one_entry_a_line() {
    let page = TestPage::new().draw_lines(
        LEFT,
        300.0,
        &["Introduction .............. 1", "Scope of the work ......... 4"],
    );
    assert_eq!(page.into_markdown(), "Introduction .............. 1\\\nScope of the work ......... 4");
}

#[test]
fn hanging_indents_separate_bibliography_entries() {
    let entry =
        ["Smith, Anna. The harbours of the western coast", "and their trade. Bristol University Press 2020"];
    let page = [300.0, 324.0].into_iter().fold(TestPage::new(), |page, baseline| {
        page.draw_text(LEFT, baseline, entry[0]).draw_text(LEFT + 12.0, baseline + 12.0, entry[1])
    });
    assert_eq!(page.into_markdown(), format!("{0}\n\n{0}", entry.join(" ")));
}

/// Draws two lines that break inside a word, then a line that starts a word.
fn draw_korean_paragraph(has_line_end_space: bool) -> TestPage {
    TestPage::new()
        .draw_lines(
            LEFT,
            200.0,
            &[
                "지난 총회의 결정에 따라 열두 명의 위원으로 올해 새로 구성된 위원회는 봄 회의 전에 연간 예산과 수정된 일정을 검",
                "토하였고 여러 부서의 의견을 차례로 듣고 이어진 오랜 논의 끝에 두 안건을 모두 원안대로 승인하기로 하고",
            ],
        )
        .with_attributes(|word| word.follows_space = has_line_end_space)
        .draw_text(LEFT, 224.0, "회의를 마쳤다.")
}

#[test]
fn a_korean_word_is_rejoined_where_other_lines_end_in_a_space() {
    let markdown = draw_korean_paragraph(true).into_markdown();
    assert!(markdown.contains("검토하였고") && markdown.contains("하고 회의를"), "{markdown}");
}

#[test]
fn korean_lines_join_with_a_space_where_no_line_ends_in_one() {
    assert!(draw_korean_paragraph(false).into_markdown().contains("하고 회의를"));
}

#[test]
fn the_longest_of_many_one_line_sentences_does_not_wrap() {
    let lines = [
        "Open the valve.",
        "Wait for the pressure to fall.",
        "Check that the gauge on the left reads zero before going on.",
        "Remove the cover.",
        "Clean the filter.",
        "Close the valve.",
    ];
    assert_eq!(TestPage::new().draw_lines(LEFT, 200.0, &lines).into_markdown(), lines.join("\n\n"));
}

#[test]
fn lines_of_an_invisible_layer_join_despite_their_estimated_sizes() {
    let mut page = TestPage::new()
        .draw_text(LEFT, 200.0, "The committee reviewed the annual budget of the")
        .with_size(11.0)
        .draw_text(LEFT, 214.0, "Northern Region.");
    page.content.is_text_invisible = true;
    assert_eq!(page.into_markdown(), "The committee reviewed the annual budget of the Northern Region.");
}

#[test]
fn a_lowercase_entry_in_a_list_of_lines_keeps_its_line() {
    let lines = ["300 g arborio rice, rinsed", "1 onion", "2 lemons", "50 g butter", "salt and pepper"];
    let markdown = TestPage::new().draw_prose(200.0).draw_lines(LEFT, 300.0, &lines).into_markdown();
    assert!(markdown.ends_with("50 g butter\\\nsalt and pepper"), "{markdown}");
}
