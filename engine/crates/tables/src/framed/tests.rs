use crate::test_page::{TestPage, assert_no_table, assert_table};

#[test]
fn rulings_keep_wrapped_lines_in_their_cell() {
    let picture = "
        +--------+--------------+
        | Risk   | Action       |
        +--------+--------------+
        | Late   | Call the     |
        | Goods  | Supplier     |
        +--------+--------------+
        | Fire   | Insure       |
        +--------+--------------+
        ";
    assert_table(picture, &["Risk|Action", "Late Goods|Call the Supplier", "Fire|Insure"]);
}

#[test]
fn a_cell_across_columns_is_in_its_first_column() {
    let picture = "
        +--------+-------------+
        | Region |       Sales |
        +--------+------+------+
        | North  | 120  | 180  |
        +--------+------+------+
        | South  | 140  | 110  |
        +--------+------+------+
        ";
    assert_table(picture, &["Region|Sales|", "North|120|180", "South|140|110"]);
}

#[test]
fn a_cell_across_rows_is_in_its_first_row() {
    let picture = "
        +--------+--------+
        | Region | City   |
        +--------+--------+
        |        | Oslo   |
        |        +--------+
        | North  | Bergen |
        +--------+--------+
        ";
    assert_table(picture, &["Region|City", "North|Oslo", "|Bergen"]);
}

#[test]
fn ruled_columns_with_unruled_rows_give_one_row_for_each_record() {
    let picture = "
        +--------+-------+
        | Item   | Price |
        +--------+-------+
        | Apples |  1.20 |
        | Pears  |  4.80 |
        +--------+-------+
        ";
    assert_table(picture, &["Item|Price", "Apples|1.20", "Pears|4.80"]);
}

#[test]
fn a_caption_and_a_note_inside_the_border_stay_outside() {
    let picture = "
        +------------------+
        | Table 1. Prices  |
        +--------+---------+
        | Item   | Price   |
        +--------+---------+
        | Apples | 1.20    |
        +--------+---------+
        | Source: survey   |
        +------------------+
        ";
    assert_table(picture, &["Item|Price", "Apples|1.20"]);
}

#[test]
fn rows_under_a_boxed_header_belong_to_it() {
    let picture = "
        +--------+-------+
        | Item   | Price |
        +--------+-------+
          Apples    1.20
          Pears     4.80
        ";
    assert_table(picture, &["Item|Price", "Apples|1.20", "Pears|4.80"]);
}

#[test]
fn wrapped_text_keeps_its_column_when_only_the_header_has_dividers() {
    let picture = "
        +------+--------------+-------+
        | Date | Details      | Total |
        +------+--------------+-------+
        | 1/3    Airfare to     90.00 |
        |        Oslo                 |
        | 2/3    Hotel          45.00 |
        +-----------------------------+
        ";
    assert_table(picture, &["Date|Details|Total", "1/3|Airfare to Oslo|90.00", "2/3|Hotel|45.00"]);
}

#[test]
fn a_form_keeps_its_blank_rows() {
    let picture = "
        +------+------+
        | Name | Date |
        +------+------+
        |      |      |
        +------+------+
        |      |      |
        +------+------+
        ";
    assert_table(picture, &["Name|Date", "|", "|"]);
}

#[test]
fn a_box_of_ruled_entries_is_a_table_of_one_column() {
    let picture = "
        +---------+
        | Skills  |
        +---------+
        | Reading |
        +---------+
        | Writing |
        +---------+
        | Drawing |
        +---------+
        ";
    assert_table(picture, &["Skills", "Reading", "Writing", "Drawing"]);
}

#[test]
fn boxes_with_unrelated_columns_are_separate_tables() {
    let picture = "
        +-------------+-------------+
        | Seller      | Buyer       |
        +-------------+-------------+
        | Northwind   | Acme        |
        +--------+----+-----+-------+
        | Item   | Quantity | Price |
        +--------+----------+-------+
        | Apples | 3        | 1.20  |
        +--------+----------+-------+
        ";
    assert_eq!(
        TestPage::new(picture).read_tables(),
        [["Seller|Buyer", "Northwind|Acme"], ["Item|Quantity|Price", "Apples|3|1.20"]]
    );
}

#[test]
fn a_framed_text_with_a_title_is_not_a_table() {
    let picture = "
        +-------------------------------+
        | Box 4: Funding                |
        +-------------------------------+
        | The ministers agreed on a new |
        | mechanism for member states.  |
        +-------------------------------+
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn wrapped_text_under_a_boxed_header_does_not_end_the_table() {
    let picture = "
        +------+-----------+-------+
        | Date | Details   | Total |
        +------+-----------+-------+
          1/3    Fare to     90.00
                 Oslo
          2/3    Hotel       45.00
        ";
    assert_table(picture, &["Date|Details|Total", "1/3|Fare to Oslo|90.00", "2/3|Hotel|45.00"]);
}

#[test]
fn centered_labels_divide_ruled_columns_of_text_into_rows() {
    let picture = "
        +------+----------+
        | Name | Role     |
        +------+----------+
        |      | Head of  |
        | Ann  | regional |
        |      | sales    |
        ~
        |      | Clerk in |
        | Bo   | the main |
        |      | office   |
        ~
        |      | Chair of |
        | Cy   | the new  |
        |      | board    |
        +------+----------+
        ";
    let border = format!("+------+----------+{}", "\n|      |          |".repeat(10));
    let expected = [
        "Name|Role",
        "Ann|Head of regional sales",
        "Bo|Clerk in the main office",
        "Cy|Chair of the new board",
    ];
    assert_eq!(TestPage::new(picture).draw(0.0, &border).read_tables(), [expected]);
}

#[test]
fn columns_of_marks_are_not_a_list() {
    let picture = "
        +-------+--------------+
        | Set   | Tags    Size |
        +-------+--------------+
        | Alpha |  x       x   |
        | Beta  |  x       o   |
        | Gamma |  o       x   |
        | Delta |  o       o   |
        +-------+--------------+
        ";
    assert_table(picture, &["Set|Tags|Size", "Alpha|x|x", "Beta|x|o", "Gamma|o|x", "Delta|o|o"]);
}

#[test]
fn a_gutter_in_the_header_and_the_only_row_divides_a_ruled_column() {
    let picture = "
        +--------------+-------+
        | Rank   Name  | Score |
        +--------------+-------+
        | 7      Alice | 49.88 |
        +--------------+-------+
        ";
    assert_table(picture, &["Rank|Name|Score", "7|Alice|49.88"]);
}

#[test]
fn numbered_lines_without_horizontal_rulings_are_rows() {
    let picture = "
        +-----+--------+
        | Bit | Side   |
        +-----+--------+
        | 1   | bottom |
        | 2   | left   |
        | 4   | top    |
        | 8   | right  |
        | 16  | none   |
        +-----+--------+
        ";
    assert_table(picture, &["Bit|Side", "1|bottom", "2|left", "4|top", "8|right", "16|none"]);
}

#[test]
fn the_lines_of_a_rotated_label_keep_their_drawing_order() {
    let picture = "
        +------+--------------+
        | Name |              |
        |      |        Count |
        |      | Total        |
        +------+--------------+
        | Ann  |     12       |
        +------+--------------+
        ";
    let mut page = TestPage::new(picture)
        .with_word("Total", |word| word.quarter_turns = 3)
        .with_word("Count", |word| word.quarter_turns = 3);
    page.content.words.swap(1, 2);
    let expected = ["Name|Total Count", "Ann|12"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn full_lines_around_the_only_number_of_a_band_are_rows() {
    let picture = "
        +-------+----------+
        | Field | Entry    |
        +-------+----------+
        | Name  | Ann Lee  |
        | Phone | 555-0101 |
        | Town  | Bergen   |
        +-------+----------+
        | Order | 17       |
        +-------+----------+
        ";
    assert_table(picture, &["Field|Entry", "Name|Ann Lee", "Phone|555-0101", "Town|Bergen", "Order|17"]);
}
