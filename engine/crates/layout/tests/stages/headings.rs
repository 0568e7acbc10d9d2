use plainleaf_model::{OutlineEntry, PageMethod, StructureRole, StructureTag, TextStyle};

use crate::test_page::{
    LEFT, PROSE_LINES, RIGHT_COLUMN_LEFT, TestPage, assemble_pages, convert_to_markdown, format_markdown,
    get_prose,
};

/// A page of bold headings, given as size and text, with a paragraph under each.
fn create_page(headings: &[(f32, &str)]) -> TestPage {
    headings.iter().zip(0..).fold(TestPage::new(), |page, (&(size, text), index)| {
        let baseline = 200.0 + 80.0 * index as f32;
        page.with_bold_font(size).draw_text(LEFT, baseline, text).draw_prose(baseline + 20.0)
    })
}

fn list_headings(markdown: &str) -> Vec<&str> {
    markdown.lines().filter(|line| line.starts_with('#')).collect()
}

/// A page with a line between two paragraphs. `set_font` selects the line's font.
fn create_page_with_line(text: &str, set_font: impl FnOnce(TestPage) -> TestPage) -> TestPage {
    set_font(TestPage::new().draw_prose(200.0)).draw_text(LEFT, 255.0, text).draw_prose(275.0)
}

#[test]
fn the_largest_first_heading_is_the_title() {
    let document = assemble_pages([create_page(&[(20.0, "Renovation Proposal"), (14.0, "Scope")])], &[]);
    assert_eq!(document.title.as_deref(), Some("Renovation Proposal"));
    assert_eq!(list_headings(&format_markdown(document)), ["# Renovation Proposal", "## Scope"]);
}

#[test]
fn a_large_heading_under_running_text_is_a_section() {
    let page = TestPage::new().draw_prose(200.0).draw_prose(260.0).with_bold_font(20.0);
    let page = page.draw_text(LEFT, 340.0, "Schedule").draw_prose(370.0);
    assert_eq!(list_headings(&page.into_markdown()), ["## Schedule"]);
}

#[test]
fn the_title_can_follow_a_notice() {
    let page = TestPage::new().draw_prose(200.0).with_bold_font(20.0);
    let page = page.draw_text(LEFT, 280.0, "Harbour Report").draw_prose(310.0);
    assert_eq!(list_headings(&page.into_markdown()), ["# Harbour Report"]);
}

#[test]
fn a_first_heading_in_the_style_of_later_ones_is_a_section() {
    let markdown = create_page(&[(14.0, "Scope"), (14.0, "Schedule")]).into_markdown();
    assert_eq!(list_headings(&markdown), ["## Scope", "## Schedule"]);
}

#[test]
fn one_style_has_one_level_on_every_page() {
    let pages = [
        create_page(&[(16.0, "Scope"), (12.0, "Roof")]),
        create_page(&[(12.0, "Walls"), (16.0, "Schedule")]),
    ];
    assert_eq!(
        list_headings(&convert_to_markdown(pages)),
        ["## Scope", "### Roof", "### Walls", "## Schedule"]
    );
}

#[test]
fn section_numbers_nest_headings_of_one_style() {
    let markdown =
        create_page(&[(10.0, "1. Scope"), (10.0, "1.1 Roof"), (10.0, "2. Schedule")]).into_markdown();
    assert_eq!(list_headings(&markdown), ["## 1. Scope", "### 1.1 Roof", "## 2. Schedule"]);
}

#[test]
fn the_outline_sets_the_levels() {
    let outline = [("Scope", 0), ("Roof", 1)].map(|(title, depth)| OutlineEntry {
        title: title.into(),
        depth,
        page_index: Some(0),
    });
    let document = assemble_pages([create_page(&[(12.0, "Scope"), (12.0, "Roof")])], &outline);
    assert_eq!(list_headings(&format_markdown(document)), ["## Scope", "### Roof"]);
}

#[test]
fn a_structure_tag_makes_a_heading_of_an_italic_lead_in() {
    let tag = StructureTag { role: StructureRole::Heading(1), element_id: 1 };
    let style = TextStyle { is_italic: true, ..TextStyle::default() };
    let page = create_page_with_line("Scope:", |page| {
        page.with_font(10.0, style).with_attributes(|word| word.tag = Some(tag))
    });
    assert_eq!(list_headings(&page.into_markdown()), ["## Scope:"]);
}

#[test]
fn a_coloured_line_above_text_is_a_heading() {
    let page =
        create_page_with_line("Scope of work", |page| page.with_attributes(|word| word.color = 0x1f_4e79));
    assert_eq!(list_headings(&page.into_markdown()), ["## Scope of work"]);
}

#[test]
fn a_bold_caption_is_not_a_heading() {
    let page = create_page_with_line("Figure 2: Costs by year", |page| page.with_bold_font(10.0));
    assert!(list_headings(&page.into_markdown()).is_empty());
}

#[test]
fn a_bold_sentence_is_not_a_heading() {
    let page = create_page_with_line("Do not enter the site.", |page| page.with_bold_font(10.0));
    assert!(list_headings(&page.into_markdown()).is_empty());
}

#[test]
fn a_wrapped_heading_is_one_line() {
    let page =
        TestPage::new().with_bold_font(18.0).draw_lines(LEFT, 200.0, &["Notes on the", "Second Edition"]);
    assert_eq!(list_headings(&page.draw_prose(260.0).into_markdown()), ["# Notes on the Second Edition"]);
}

#[test]
fn a_chapter_number_joins_the_title_under_it() {
    let page = TestPage::new()
        .with_bold_font(24.0)
        .draw_text(LEFT, 200.0, "4")
        .with_bold_font(16.0)
        .draw_text(LEFT, 230.0, "Basis Fields");
    assert_eq!(list_headings(&page.draw_prose(260.0).into_markdown()), ["## 4 Basis Fields"]);
}

#[test]
fn a_cover_has_only_its_title_as_a_heading() {
    let cover = TestPage::new()
        .with_bold_font(24.0)
        .draw_text(LEFT, 200.0, "Annual Report")
        .with_bold_font(16.0)
        .draw_text(LEFT, 500.0, "Jane Miller");
    let markdown = convert_to_markdown([cover, create_page(&[(14.0, "Scope")])]);
    assert_eq!(list_headings(&markdown), ["# Annual Report", "## Scope"]);
}

#[test]
fn a_display_size_artifact_that_does_not_repeat_is_a_heading() {
    let tag = StructureTag { role: StructureRole::Artifact, element_id: 0 };
    let page = TestPage::new().with_size(24.0).with_attributes(|word| word.tag = Some(tag)).draw_text(
        LEFT,
        80.0,
        "General Profile",
    );
    assert_eq!(list_headings(&page.draw_prose(200.0).into_markdown()), ["# General Profile"]);
}

#[test]
fn a_centered_title_over_a_table_is_not_a_heading() {
    let page = TestPage::new().draw_prose(200.0).with_bold_font(10.0).draw_text(200.0, 252.0, "Price list");
    let page = page.with_regular_font().draw_table(260.0, &[&["Item", "Price"], &["Tiles", "120"]]);
    assert!(list_headings(&page.into_markdown()).is_empty());
}

#[test]
fn large_address_lines_under_a_letterhead_are_no_heading() {
    let page = TestPage::new()
        .with_bold_font(22.0)
        .draw_text(LEFT, 130.0, "Harbor Joinery and Sons Limited")
        .with_size(14.0)
        .draw_lines(LEFT, 160.0, &["12 Mill Lane", "Salem, OR 97301"])
        .draw_prose(220.0);
    assert!(page.into_markdown().contains("\n\n12 Mill Lane\\\nSalem, OR 97301\n\n"));
}

#[test]
fn a_large_note_with_an_asterisk_is_no_heading() {
    let page =
        TestPage::new().draw_prose(200.0).with_size(14.0).draw_text(LEFT, 270.0, "** Orders were cancelled.");
    assert!(!page.draw_prose(300.0).into_markdown().contains('#'));
}

#[test]
fn a_side_heading_stands_apart_from_its_paragraph() {
    let draw_section = |page: TestPage, baseline: f32, heading: &str| {
        page.with_bold_font(12.0).draw_text(LEFT, baseline, heading).with_regular_font().draw_lines(
            180.0,
            baseline,
            &PROSE_LINES,
        )
    };
    let page = draw_section(draw_section(TestPage::new(), 200.0, "Budget"), 260.0, "Timetable");
    assert_eq!(page.into_markdown(), format!("## Budget\n\n{0}\n\n## Timetable\n\n{0}", get_prose()));
}

#[test]
fn a_lone_cover_has_a_title_and_no_sections() {
    let lines =
        [(200.0, 24.0, "Harbour Report"), (260.0, 18.0, "Second Edition"), (320.0, 14.0, "Port Authority")];
    let page = lines.into_iter().fold(TestPage::new(), |page, (baseline, size, text)| {
        page.with_bold_font(size).draw_text(LEFT, baseline, text)
    });
    let page = page.with_regular_font().draw_lines(
        LEFT,
        500.0,
        &["12 Quay Street", "Northern Harbour District Office"],
    );
    assert_eq!(list_headings(&page.into_markdown()), ["# Harbour Report"]);
}

#[test]
fn the_double_spaced_lines_of_a_centered_title_are_one_heading() {
    let page = TestPage::new().with_bold_font(20.0).draw_text(256.0, 200.0, "Navigation");
    let page = page.draw_text(226.0, 246.0, "Responsibilities").draw_prose(320.0);
    assert_eq!(list_headings(&page.into_markdown()), ["# Navigation Responsibilities"]);
}

#[test]
fn a_line_whose_number_is_missing_between_two_sections_is_a_heading() {
    let page = create_page(&[(10.0, "1. Scope")]).draw_text(LEFT, 280.0, "2. Payment terms");
    let page = page.draw_table(290.0, &[&["Item", "Amount"], &["Deposit", "450"]]);
    let markdown =
        page.with_bold_font(10.0).draw_text(LEFT, 400.0, "3. Schedule").draw_prose(420.0).into_markdown();
    assert_eq!(list_headings(&markdown), ["## 1. Scope", "## 2. Payment terms", "## 3. Schedule"]);
}

#[test]
fn successive_sections_of_a_scan_share_a_level_despite_their_estimated_sizes() {
    let mut page = create_page(&[(15.0, "1. Scope"), (12.0, "2. Payment"), (15.0, "3. Schedule")]);
    page.content.method = PageMethod::Ocr;
    assert_eq!(list_headings(&page.into_markdown()), ["## 1. Scope", "## 2. Payment", "## 3. Schedule"]);
}

#[test]
fn a_first_page_of_sections_with_short_lines_is_no_cover() {
    let draw_section = |page: TestPage, (baseline, title)| {
        let page = page.with_bold_font(16.0).draw_text(LEFT, baseline, title);
        page.with_regular_font().draw_text(LEFT, baseline + 25.0, "Main hall")
    };
    let agenda = [(200.0, "Morning"), (280.0, "Afternoon")].into_iter().fold(TestPage::new(), draw_section);
    let markdown = convert_to_markdown([agenda, TestPage::new().draw_prose(200.0)]);
    assert_eq!(list_headings(&markdown), ["## Morning", "## Afternoon"]);
}

#[test]
fn the_last_item_of_a_list_in_slightly_larger_type_is_no_heading() {
    let page = TestPage::new().draw_prose(200.0).with_size(11.5).draw_text(LEFT, 260.0, "1. Roof");
    let markdown = page.draw_text(LEFT, 280.0, "2. Walls").draw_prose(310.0).into_markdown();
    assert_eq!(list_headings(&markdown), [""; 0]);
}

#[test]
fn a_bold_line_in_colour_and_capitals_is_a_heading_above_an_email_address() {
    let page =
        TestPage::new().draw_prose(200.0).with_bold_font(10.0).with_attributes(|word| word.color = 0x22_4466);
    let page =
        page.draw_text(LEFT, 260.0, "CONTACT").with_regular_font().draw_text(LEFT, 280.0, "ana@example.org");
    assert_eq!(list_headings(&page.into_markdown()), ["## CONTACT"]);
}

#[test]
fn the_title_can_follow_the_headings_of_a_sidebar() {
    let page = create_page(&[(13.0, "Contact"), (13.0, "Skills"), (13.0, "Languages")]).with_bold_font(24.0);
    let page = page.draw_text(RIGHT_COLUMN_LEFT + 30.0, 200.0, "Harbour Pilot").with_regular_font();
    let page = (0..3).fold(page, |page, index| {
        page.draw_lines(RIGHT_COLUMN_LEFT + 30.0, 235.0 + 55.0 * index as f32, &PROSE_LINES)
    });
    assert_eq!(
        list_headings(&page.into_markdown()),
        ["## Contact", "## Skills", "## Languages", "# Harbour Pilot"]
    );
}

#[test]
fn a_title_that_each_letter_of_a_batch_repeats_keeps_its_level() {
    let create_letter = |title_size: f32| {
        TestPage::new()
            .with_bold_font(title_size)
            .draw_text(130.0, 150.0, "Zava Repair")
            .with_bold_font(13.0)
            .draw_text(LEFT, 200.0, "Estimate")
            .draw_prose(220.0)
    };
    let letter = format!("# Zava Repair\n\n## Estimate\n\n{}", get_prose());
    assert_eq!(
        convert_to_markdown([create_letter(18.0), create_letter(20.0)]),
        format!("{letter}\n\n{letter}")
    );
}
