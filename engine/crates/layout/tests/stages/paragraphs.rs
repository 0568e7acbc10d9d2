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
