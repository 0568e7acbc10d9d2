use plainleaf_model::Word;

use crate::test_page::{FONT_SIZE, TOP, TestPage, assert_table};

const UNBOXED_HEADER: &str = "
      Item     Price
    +--------+-------+
    | Apples |  1.20 |
    +--------+-------+
    | Pears  |  4.80 |
    +--------+-------+
    ";
const PRICE_ROWS: [&str; 3] = ["Item|Price", "Apples|1.20", "Pears|4.80"];

#[test]
fn a_header_above_a_border_with_protruding_sides_is_kept() {
    assert_table(UNBOXED_HEADER, &PRICE_ROWS);
}

#[test]
fn a_label_that_touches_a_ruling_is_in_its_column() {
    assert_eq!(TestPage::new(UNBOXED_HEADER).with_moved_word("Price", -8.0).read_tables(), [PRICE_ROWS]);
}

#[test]
fn a_larger_line_above_a_frame_is_a_title() {
    let enlarge = |word: &mut Word| word.font_size = FONT_SIZE * 1.5;
    let page = TestPage::new(UNBOXED_HEADER).with_word("Item", enlarge).with_word("Price", enlarge);
    assert_eq!(page.read_tables(), [&PRICE_ROWS[1..]]);
}

#[test]
fn an_amount_above_a_boxed_header_is_not_part_of_it() {
    let picture = "
          Total     9.00
        +--------+-------+
        | Item   | Price |
        +--------+-------+
        | Apples |  1.20 |
        +--------+-------+
        | Pears  |  4.80 |
        +--------+-------+
        ";
    assert_table(picture, &PRICE_ROWS);
}

#[test]
fn a_header_spans_the_rulings_that_start_under_it() {
    let picture = "
        +-------+--------------------+
        |       |        Sold        |
        | State | Cars | Vans | Taxi |
        +-------+------+------+------+
        | Ohio  |   12 |    4 |    1 |
        +-------+------+------+------+
        | Utah  |    7 |    2 |    0 |
        +-------+------+------+------+
        ";
    assert_table(picture, &["State|Sold||", "|Cars|Vans|Taxi", "Ohio|12|4|1", "Utah|7|2|0"]);
}

#[test]
fn a_header_rule_can_leave_out_the_row_labels() {
    let picture = "
        +------------------------+
        |         Totals         |
        +------------------------+
        |          Hours    Cost |
        |        +---------------+
        | Parts  |           210 |
        | Body   | 2         300 |
        | Paint  | 1.5       225 |
        +--------+---------------+
        ";
    assert_table(picture, &["Totals||", "|Hours|Cost", "Parts||210", "Body|2|300", "Paint|1.5|225"]);
}

#[test]
fn a_label_that_reaches_into_the_first_row_is_one_cell() {
    let picture = "
        +---------+-----+----+
        | Summary | Yes | No |
        |         +-----+----+
        ^
        | table   |  20 | 32 |
        +---------+-----+----+
        ";
    let page = TestPage::new(picture).with_words(|word| word.style.is_bold = word.baseline < TOP + 20.0);
    let expected = ["Summary table|Yes|No", "|20|32"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn boxed_labels_stay_with_the_unruled_rows_under_them() {
    let picture = "
        +-----------------+---+------------------+
        | Customer        |   | Vehicle          |
        +-----------------+---+------------------+
        | Name    Ann Lee       Make     Jeep    |
        | Phone   555-0101      Model    Compass |
        | Town    Bergen        Color    White   |
        +-------+----------------------+---------+
        | Order | A-17          Clerk  | Bo      |
        +-------+----------------------+---------+
        ";
    assert_table(
        picture,
        &[
            "Customer||Vehicle|",
            "Name|Ann Lee|Make|Jeep",
            "Phone|555-0101|Model|Compass",
            "Town|Bergen|Color|White",
            "Order|A-17|Clerk|Bo",
        ],
    );
}
