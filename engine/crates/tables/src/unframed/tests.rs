use crate::test_page::{TestPage, assert_no_table, assert_table};

const PROSE: &str = "
        The survey team reviewed the final
        estimate before the spring meeting
        and the harbour office approved the
        annual budget after an inspection.
        ";
const PRICES: &str = "
        Item      Count    Price
        Apples        3     1.20
        Pears        12     4.80
        ";
const PRICE_ROWS: [&str; 3] = ["Item|Count|Price", "Apples|3|1.20", "Pears|12|4.80"];

#[test]
fn two_columns_of_prose_are_not_a_table() {
    assert_no_table(&TestPage::new(PROSE).draw(200.0, PROSE));
}

#[test]
fn two_columns_of_recognized_prose_are_not_a_table() {
    assert_no_table(&TestPage::new(PROSE).draw(200.0, PROSE).with_ocr_jitter());
}

#[test]
fn a_table_beside_a_column_of_prose_takes_none_of_it() {
    assert_eq!(TestPage::new(PRICES).draw(200.0, PROSE).read_tables(), [PRICE_ROWS]);
}

#[test]
fn tables_side_by_side_are_separate() {
    assert_eq!(TestPage::new(PRICES).draw(200.0, PRICES).read_tables(), [PRICE_ROWS, PRICE_ROWS]);
}

#[test]
fn values_drawn_after_all_their_labels_form_a_table() {
    let page = TestPage::new("Apples\nPears\nPlums").draw(60.0, "1.20\n4.80\n2.10");
    assert_eq!(page.read_tables(), [["Apples|1.20", "Pears|4.80", "Plums|2.10"]]);
}

#[test]
fn a_repeated_header_after_a_gap_starts_a_new_table() {
    assert_eq!(TestPage::new(&[PRICES, PRICES].concat()).read_tables(), [PRICE_ROWS, PRICE_ROWS]);
}

#[test]
fn a_caption_and_a_note_stay_outside() {
    let picture = format!("        Table 1.  Prices{}\n        Source: survey", PRICES.trim_end());
    assert_table(&picture, &PRICE_ROWS);
}

#[test]
fn a_running_header_stays_outside() {
    let mut page = TestPage::new(&format!("        Report                 7\n{PRICES}"));
    page.content.height = 2000.0;
    assert_eq!(page.read_tables(), [PRICE_ROWS]);
}

#[test]
fn a_sparse_last_column_stays_in_the_table() {
    let picture = "
        Item      Count    Price    Remark
        Apples        3     1.20
        Pears        12     4.80
        Plums         7     2.10
        ";
    assert_table(picture, &["Item|Count|Price|Remark", "Apples|3|1.20|", "Pears|12|4.80|", "Plums|7|2.10|"]);
}

#[test]
fn the_wrapped_end_of_the_last_row_is_included() {
    let picture = "
        Item      Details         Price
        Apples    Red              1.20
        Pears     Picked by        4.80
                  hand
        ";
    assert_table(picture, &["Item|Details|Price", "Apples|Red|1.20", "Pears|Picked by hand|4.80"]);
}

#[test]
fn a_ruled_running_header_does_not_tie_columns_of_prose() {
    let rule = "-".repeat(74);
    let left = format!("        {rule}\n        Annual report\n        {rule}{PROSE}");
    let right = format!("        ~\n        Appendix\n        ~{PROSE}");
    assert_no_table(&TestPage::new(&left).draw(200.0, &right));
}

#[test]
fn the_last_line_of_a_centered_caption_stays_outside() {
    let picture = format!("                  of all the fruit.{PRICES}");
    assert_table(&picture, &PRICE_ROWS);
}

#[test]
fn a_title_between_the_rules_is_the_first_row() {
    let picture = "
        ------------------
        Fish at risk
        ------------------
        Pupfish    Mexico
        Skiffia    Jalisco
        ------------------
        ";
    assert_table(picture, &["Fish at risk|", "Pupfish|Mexico", "Skiffia|Jalisco"]);
}

#[test]
fn the_longest_label_keeps_its_amount_in_the_column_of_amounts() {
    let picture = "
        Opening balance 2,400.00
        Payments in     5,120.40
        Payments out    4,980.13
        Charges         1,149.47
        ";
    assert_table(
        picture,
        &["Opening balance|2,400.00", "Payments in|5,120.40", "Payments out|4,980.13", "Charges|1,149.47"],
    );
}

#[test]
fn the_first_label_can_start_above_the_other_labels() {
    let picture = "
        *Trans.
        *date      Merchant    Amount
        Jul 1     Bakery       12.50
        Jul 2     Garage       80.00
        ";
    assert_table(picture, &["Trans. date|Merchant|Amount", "Jul 1|Bakery|12.50", "Jul 2|Garage|80.00"]);
}

#[test]
fn the_ruled_off_end_of_a_row_belongs_to_a_continued_table() {
    let picture = "
                Card 4293
        --------------------------
        01/06   Bakery       12.50
                Card 6636
        --------------------------
        02/06   Garage       80.00
        --------------------------
        ";
    assert_table(picture, &["|Card 4293|", "01/06|Bakery Card 6636|12.50", "02/06|Garage|80.00"]);
}

#[test]
fn the_last_line_of_a_label_beside_centered_values_is_kept() {
    let picture = "
        *Security         Price   Value
        Apple Inc         4.20   12.50
        Garden Centre     2.00   80.00
        ~
        US Treasury
        ^
                          9.70   37.10
        ^
        Note 2034
        ";
    assert_table(
        picture,
        &[
            "Security|Price|Value",
            "Apple Inc|4.20|12.50",
            "Garden Centre|2.00|80.00",
            "US Treasury Note 2034|9.70|37.10",
        ],
    );
}

#[test]
fn a_heading_with_its_paragraph_ends_a_table() {
    let picture = "
        Item             Price
        Red apples        1.20
        Pears             4.80
        *Notes
        Sold here.
        Tel              12345
        ";
    assert_table(picture, &["Item|Price", "Red apples|1.20", "Pears|4.80"]);
}

#[test]
fn a_heading_under_a_running_header_is_not_a_row() {
    let picture = "
        Manual             1527
        ~
        ~
        ~
        *Fruit
        Item     Count    Price
        Apples       3     1.20
        Pears       12     4.80
        ";
    let mut page = TestPage::new(picture);
    page.content.height = 1600.0;
    let expected = ["Item|Count|Price", "Apples|3|1.20", "Pears|12|4.80"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn a_ruled_row_after_a_wrapped_row_starts_no_new_table() {
    let picture = "
        *Name    Role       Status
        -------------------------
        Ann     Clerk      Active
        -------------------------
        Bo      Head of    Left
                sales
        ~
        ~
        -------------------------
        Cy      Driver     Active
        -------------------------
        Di      Cook       Left
        -------------------------
        ";
    assert_table(
        picture,
        &[
            "Name|Role|Status",
            "Ann|Clerk|Active",
            "Bo|Head of sales|Left",
            "Cy|Driver|Active",
            "Di|Cook|Left",
        ],
    );
}

#[test]
fn a_row_with_an_amount_at_the_top_of_a_page_is_not_a_running_header() {
    let picture = "
        05/11   Bakery    12.50
        ~
        ~
        05/12   Garage    80.00
        05/13   Rent     400.00
        05/14   Florist    9.20
        ";
    let mut page = TestPage::new(picture);
    page.content.height = 1600.0;
    let expected = ["05/11|Bakery|12.50", "05/12|Garage|80.00", "05/13|Rent|400.00", "05/14|Florist|9.20"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn a_table_between_numbered_paragraphs_is_found_without_them() {
    let picture = "
        21   Connect the pump to the supply.     Spec A    Pass
        22   Set these limits on the pump:       Spec B    Pass
                         Lower      Upper
             Volume      100.0      400.0        Spec C    Pass
             Rate         10.0       40.0        Spec C    Fail
        23   Check that the first alarm rings    Spec D    Pass
             in the next room with a shut door.
        24   Stop the pump and wait for a time   Spec E    Pass
             until the first alarm has stopped.
        25   Close the valve and disconnect it.  Spec F    Pass
        ";
    assert_table(
        picture,
        &["|Lower|Upper||", "Volume|100.0|400.0|Spec C|Pass", "Rate|10.0|40.0|Spec C|Fail"],
    );
}
