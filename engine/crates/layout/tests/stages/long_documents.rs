//! Documents long enough for their sections to be assembled in parallel.

use plainleaf_layout::MIN_PARALLEL_PAGE_COUNT;

use crate::test_page::{LEFT, PROSE_LINES, TestPage, convert_to_markdown, get_prose};

const SECTION_COUNT: usize = MIN_PARALLEL_PAGE_COUNT;

fn draw_section_start(number: usize) -> TestPage {
    TestPage::new().with_bold_font(14.0).draw_text(LEFT, 200.0, &format!("Region {number}")).draw_prose(220.0)
}

/// Returns the Markdown of all sections, where `ending` follows the prose of each.
fn format_sections(ending: &str) -> String {
    let format_section = |number| format!("## Region {number}\n\n{}\n\n{ending}", get_prose());
    (1..=SECTION_COUNT).map(format_section).collect::<Vec<_>>().join("\n\n")
}

#[test]
fn a_paragraph_continues_on_the_next_page_in_every_section() {
    let pages = (1..=SECTION_COUNT).flat_map(|number| {
        [
            draw_section_start(number).draw_lines(LEFT, 600.0, &PROSE_LINES[..2]),
            TestPage::new().draw_text(LEFT, 200.0, PROSE_LINES[2]),
        ]
    });
    assert_eq!(convert_to_markdown(pages), format_sections(&get_prose()));
}

#[test]
fn a_list_continues_on_the_next_page_in_every_section() {
    let pages = (1..=SECTION_COUNT).flat_map(|number| {
        [
            draw_section_start(number).draw_text(LEFT, 600.0, "• Tiles"),
            TestPage::new().draw_text(LEFT, 200.0, "• Grout"),
        ]
    });
    assert_eq!(convert_to_markdown(pages), format_sections("- Tiles\n- Grout"));
}
