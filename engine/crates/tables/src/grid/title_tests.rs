use crate::find_tables;
use crate::test_page::TestPage;

fn has_title(picture: &str) -> bool {
    find_tables(&TestPage::new(picture).content).tables[0].has_title
}

#[test]
fn a_row_across_the_frame_above_the_labels_is_a_title() {
    assert!(has_title(
        "
        +----------------+
        | Market prices  |
        +--------+-------+
        | Item   | Price |
        +--------+-------+
        | Apples |  1.20 |
        +--------+-------+
        | Pears  |  4.80 |
        +--------+-------+
        "
    ));
}

#[test]
fn a_centered_line_between_rules_above_the_labels_is_a_title() {
    assert!(has_title(
        "
        ----------------------------
                  Operators
        ----------------------------
        Name      Example    Meaning
        ----------------------------
        plus      one+two    sum
        minus     one-two    rest
        ----------------------------
        "
    ));
}

#[test]
fn a_header_that_leaves_out_the_row_labels_is_not_a_title() {
    assert!(!has_title(
        "
        +------+-----------------+
        |      | Vehicles sold   |
        +------+--------+--------+
        |      | Cars   | Vans   |
        +------+--------+--------+
        | Ohio |     12 |      4 |
        +------+--------+--------+
        | Utah |      7 |      2 |
        +------+--------+--------+
        "
    ));
}

#[test]
fn a_row_across_the_frame_stays_the_header_of_a_table_without_labels() {
    assert!(!has_title(
        "
        +----------------+
        | Customer       |
        +------+---------+
        | Name | Ann Lee |
        +------+---------+
        | Town | Bergen  |
        +------+---------+
        | Role | Buyer   |
        +------+---------+
        "
    ));
}

#[test]
fn a_row_above_spanning_labels_only_is_the_top_level_of_the_header() {
    assert!(!has_title(
        "
        +---------------------------+
        | Vehicles                  |
        +-------------+-------------+
        | *Bought     | Sold        |
        +------+------+------+------+
        | Cars | Vans | Cars | Vans |
        +------+------+------+------+
        |   12 |    4 |    7 |    2 |
        +------+------+------+------+
        "
    ));
}
