use crate::find_tables;
use crate::test_page::{CHARACTER_WIDTH, FONT_SIZE, TOP, TestPage, assert_no_table};

const STATEMENT: &str = "
    These payments were made from the account in the first week of the month.
    ~
    ~
    Date          Details                                            Amount
    10 Mar 2026   Corner Bakery                                       12.50
    11 Mar 2026   Garden Centre                                       80.00
    12 Mar 2026   Public Health                                        4.20
    ";
const STATEMENT_ROWS: [&str; 4] = [
    "Date|Details|Amount",
    "10 Mar 2026|Corner Bakery|12.50",
    "11 Mar 2026|Garden Centre|80.00",
    "12 Mar 2026|Public Health|4.20",
];

fn create_scan(picture: &str) -> TestPage {
    let mut page = TestPage::new(picture);
    page.content.is_text_invisible = true;
    page
}

fn create_skewed_statement() -> TestPage {
    create_scan(STATEMENT).with_words(|word| {
        let descent = word.bounds.left * 0.03;
        word.baseline += descent;
        word.bounds.top += descent;
        word.bounds.bottom += descent;
    })
}

#[test]
fn rows_of_a_skewed_scan_stay_together() {
    assert_eq!(create_skewed_statement().read_tables(), [STATEMENT_ROWS]);
}

#[test]
fn the_bounds_of_a_skewed_table_enclose_its_words() {
    let content = create_skewed_statement().content;
    let table = &find_tables(&content).tables[0];
    for &index in table.rows.iter().flatten().flatten() {
        assert_eq!(table.bounds.union(&content.words[index as usize].bounds), table.bounds);
    }
}

#[test]
fn words_that_share_their_width_with_a_space_stay_in_one_cell() {
    let page = create_scan(STATEMENT).with_words(|word| {
        let character_count = word.bounds.width() / CHARACTER_WIDTH;
        word.bounds.right -= word.bounds.width() / (character_count + 1.0);
    });
    assert_eq!(page.read_tables(), [STATEMENT_ROWS]);
}

#[test]
fn a_doubled_font_size_does_not_join_the_cells_of_its_line() {
    let picture = "
        Name      Town      Count
        Alice     Bergen       12
        Bruno     Madrid        7
        Carla     Odense       30
        ";
    let page = create_scan(picture).with_words(|word| {
        if word.baseline > TOP + FONT_SIZE * 2.5 {
            word.font_size *= 3.0;
        }
    });
    let expected = ["Name|Town|Count", "Alice|Bergen|12", "Bruno|Madrid|7", "Carla|Odense|30"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn bars_in_line_are_a_rule_and_not_text() {
    let picture = "
        Item     ! Price
        Apples   !  1.20
        Pears    !  4.80
        ";
    let mut page = create_scan(picture);
    page.content.text = page.content.text.replace('!', "|");
    let expected = ["Item|Price", "Apples|1.20", "Pears|4.80"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn a_single_bar_stays_text() {
    let picture = "
        Stage       Price
        Phase !      1.20
        Phase II     4.80
        ";
    let mut page = create_scan(picture);
    page.content.text = page.content.text.replace('!', "|");
    let expected = ["Stage|Price", "Phase ||1.20", "Phase II|4.80"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn amounts_and_dates_a_space_apart_are_separate_cells() {
    let picture = "
        North     3,000 2015-09-21
        South     2,000 2015-12-11
        Coast     2,700 2015-07-09
        ";
    let expected = ["North|3,000|2015-09-21", "South|2,000|2015-12-11", "Coast|2,700|2015-07-09"];
    assert_eq!(create_scan(picture).read_tables(), [expected]);
}

#[test]
fn the_labels_of_a_scanned_chart_are_not_a_table() {
    let picture = "
        80    12    31
        60    25    17
        40    41    22
        20    18    35
        ";
    assert_no_table(&create_scan(picture));
}

#[test]
fn handwritten_marks_beside_a_table_are_not_a_column() {
    let picture = "
        Name      Town      Count      /
        Alice     Bergen       12      V
        Bruno     Madrid        7
        Carla     Odense       30      ~
        ";
    let expected = ["Name|Town|Count", "Alice|Bergen|12", "Bruno|Madrid|7", "Carla|Odense|30"];
    assert_eq!(create_scan(picture).read_tables(), [expected]);
}

#[test]
fn short_codes_without_a_label_are_a_column() {
    let picture = "
        Name      Count
        Alice        12      NO
        Bruno         7      ES
        Carla        30      DK
        ";
    assert_eq!(
        create_scan(picture).read_tables(),
        [["Name|Count|", "Alice|12|NO", "Bruno|7|ES", "Carla|30|DK"]]
    );
}
