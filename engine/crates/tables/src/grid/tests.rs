use plainleaf_model::{Rect, ShapeKind, StructureRole, StructureTag};

use crate::find_tables;
use crate::test_page::{LINE_HEIGHT, TOP, TestPage, assert_table};

const STATEMENT: &str = "
        Date    Details        Paid out   Paid in    Balance
        01/03   Corner Bakery     12.50                87.50
                REF AB
                Salary                     900.00     987.50
        03/03   Rent             400.00               587.50
        ";
const STATEMENT_ROWS: [&str; 4] = [
    "Date|Details|Paid out|Paid in|Balance",
    "01/03|Corner Bakery REF AB|12.50||87.50",
    "|Salary||900.00|987.50",
    "03/03|Rent|400.00||587.50",
];

#[test]
fn a_statement_has_one_row_for_each_transaction() {
    assert_table(STATEMENT, &STATEMENT_ROWS);
}

#[test]
fn ocr_jitter_does_not_change_a_statement() {
    assert_eq!(TestPage::new(STATEMENT).with_ocr_jitter().read_tables(), [STATEMENT_ROWS]);
}

#[test]
fn debits_and_credits_stay_apart_without_a_header() {
    let picture = "
        01/03   Bakery    12.50
        02/03   Salary            900.00
        03/03   Rent     400.00
        ";
    assert_table(picture, &["01/03|Bakery|12.50|", "02/03|Salary||900.00", "03/03|Rent|400.00|"]);
}

#[test]
fn a_left_aligned_header_joins_its_right_aligned_amounts() {
    let picture = "
        Item     Price
        Apples            1.20
        Pears             4.80
        ";
    assert_table(picture, &["Item|Price", "Apples|1.20", "Pears|4.80"]);
}

#[test]
fn a_header_far_to_the_right_of_amounts_labels_an_empty_column() {
    let picture = "
        Item      Price                   Note
        Apples     1.20    0.10
        Pears      4.80    0.40
        ";
    assert_table(picture, &["Item|Price||Note", "Apples|1.20|0.10|", "Pears|4.80|0.40|"]);
}

#[test]
fn a_header_spans_the_columns_that_its_rule_covers() {
    let picture = "
        ----------------------------------
                      Sales
                 ---------------
        Region    North    South     Total
        ----------------------------------
        Europe      120      180       300
        Asia        140      110       250
        ----------------------------------
        ";
    assert_table(
        picture,
        &["Region|Sales||Total", "|North|South|", "Europe|120|180|300", "Asia|140|110|250"],
    );
}

#[test]
fn the_lines_of_a_header_label_form_one_cell() {
    let picture = "
                 Unit     Total
        Item     price    due
        Apples   1.20     3.60
        Pears    4.80     9.60
        ";
    assert_table(picture, &["Item|Unit price|Total due", "Apples|1.20|3.60", "Pears|4.80|9.60"]);
}

#[test]
fn a_label_that_wraps_before_its_values_is_one_cell() {
    let picture = "
        Item                   2025   2026
        Cash                    120    180
        Accounts receivable
        net of allowances       140    110
        Inventories              70     60
        ";
    assert_table(
        picture,
        &[
            "Item|2025|2026",
            "Cash|120|180",
            "Accounts receivable net of allowances|140|110",
            "Inventories|70|60",
        ],
    );
}

#[test]
fn a_section_label_is_a_row_of_its_own() {
    let picture = "
        Item             2025   2026
        Total             330    350
        Current assets
          Cash            120    180
          Inventories     210    170
        ";
    assert_table(
        picture,
        &["Item|2025|2026", "Total|330|350", "Current assets||", "Cash|120|180", "Inventories|210|170"],
    );
}

#[test]
fn padding_tells_rows_from_wrapped_lines() {
    let picture = "
        *Time     Monday    Tuesday
        ~
        Early    Maths     History
                 Room A    Room B
        ~
        Noon     Physics   Art
                 Lab C     Studio
        ~
        Late     English   Music
                 Room D    Hall
        ";
    assert_table(
        picture,
        &[
            "Time|Monday|Tuesday",
            "Early|Maths Room A|History Room B",
            "Noon|Physics Lab C|Art Studio",
            "Late|English Room D|Music Hall",
        ],
    );
}

#[test]
fn vertically_centered_text_joins_the_values_beside_it() {
    let picture = "
        Details        Hours    Total
        Design of
        a new web          4    80.00
        site
        Hosting for
        ^
                           2    15.00
        ^
        one year
        ";
    assert_table(
        picture,
        &["Details|Hours|Total", "Design of a new web site|4|80.00", "Hosting for one year|2|15.00"],
    );
}

#[test]
fn shaded_rows_keep_their_wrapped_lines() {
    let picture = "
        Name     Office     Role
        Ann      Oslo       Chair
        Lee      Norway     Board
        Bo       Lagos      Clerk
        ";
    let gray = ShapeKind::FilledRectangle { color: 0xEE_EE_EE };
    let stripe = Rect::new(-4.0, TOP + LINE_HEIGHT, 140.0, TOP + LINE_HEIGHT * 3.0);
    let page = TestPage::new(picture).with_shape(gray, stripe);
    assert_eq!(
        page.read_tables(),
        [["Name|Office|Role", "Ann Lee|Oslo Norway|Chair Board", "Bo|Lagos|Clerk"]]
    );
}

#[test]
fn lines_tagged_as_one_cell_form_one_row() {
    let picture = "
        *Name     Office     Role
        Ann      Oslo       Chair
        Lee      Norway     Board
        Bo       Lagos      Clerk
        ";
    let mut element_ids = [0, 1, 2, 3, 4, 5, 3, 4, 5, 6, 7, 8].into_iter();
    let page = TestPage::new(picture).with_words(|word| {
        word.tag =
            element_ids.next().map(|element_id| StructureTag { role: StructureRole::TableCell, element_id });
    });
    assert_eq!(
        page.read_tables(),
        [["Name|Office|Role", "Ann Lee|Oslo Norway|Chair Board", "Bo|Lagos|Clerk"]]
    );
}

#[test]
fn dot_leaders_are_reported_as_filler() {
    let picture = "
        Cash .........  1,200   1,800
        Stock ........  2,100   1,700
        Loans ........  3,000   2,500
        ";
    assert_eq!(find_tables(&TestPage::new(picture).content).tables[0].filler_words, [1, 5, 9]);
}

#[test]
fn the_longer_of_two_field_lists_keeps_a_row_for_each_field() {
    let picture = "
        Name    Ada Byron    Make       Jeep
        Town    Leeds        Year       2022
        Email   None         Model      Wrangler
                             Color      White
                             Odometer   Unknown
        ";
    let page = TestPage::new(picture);
    let words = &page.content.words;
    let label_lefts = [words[0].bounds.left, words[3].bounds.left];
    let page = page.with_words(|word| word.style.is_bold = label_lefts.contains(&word.bounds.left));
    assert_eq!(
        page.read_tables()[0][2..],
        ["Email|None|Model|Wrangler", "||Color|White", "||Odometer|Unknown"]
    );
}

#[test]
fn a_value_does_not_move_into_an_empty_cell_that_has_no_top_ruling() {
    let picture = "
        +---------+--------+--------------+
        | Item    | Count  | Price        |
        +---------+--------+--------------+
        | Tiles   | 12     | 120.00       |
        | Nails   |        | 8.00         |
        +---------+        +--------------+
        | Glue    | 3      | 6.00         |
        +---------+--------+--------------+
        ";
    assert_table(picture, &["Item|Count|Price", "Tiles|12|120.00", "Nails||8.00", "Glue|3|6.00"]);
}

#[test]
fn a_label_off_the_center_of_a_centered_column_spans_its_neighbors() {
    let picture = "
                            Test
        Model    Simple   Complex   Every
        EDD       91.1      8.7     89.9
        GTE       98.5      5.0     96.7
        TAB       86.0      6.1     86.0
        ";
    let page = TestPage::new(picture).with_moved_word("Test", -8.0);
    let expected = [
        "Model|Test||",
        "|Simple|Complex|Every",
        "EDD|91.1|8.7|89.9",
        "GTE|98.5|5.0|96.7",
        "TAB|86.0|6.1|86.0",
    ];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn labels_with_narrow_equal_gaps_head_their_own_columns() {
    let picture = "
        Region    Amount Percent Change
        North         12      21      4
        South          7      27      9
        ";
    let page = TestPage::new(picture).with_moved_word("Amount", -4.0).with_moved_word("Percent", -2.0);
    let expected = ["Region|Amount|Percent|Change", "North|12|21|4", "South|7|27|9"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn cell_padding_separates_a_number_from_the_label_after_it() {
    let picture = "
        Date       No.  Type    Amount
        13/05       38 BP       400.00
        25/06       50 JV        12.50
        19/08        1 BP        80.00
        ";
    let page =
        TestPage::new(picture).with_moved_word("No.", -5.0).with_words(|word| word.follows_space = false);
    let expected = ["Date|No.|Type|Amount", "13/05|38|BP|400.00", "25/06|50|JV|12.50", "19/08|1|BP|80.00"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn the_digit_groups_of_a_typed_number_are_one_cell() {
    let picture = "
        Date    Number        Cost
        01/11   07700 900894  1.20
        02/11   07700 900807  0.40
        03/11   07700 900755  2.10
        ";
    let page = TestPage::new(picture).with_words(|word| {
        word.style.is_code = true;
        word.font_size = 8.3;
    });
    let expected =
        ["Date|Number|Cost", "01/11|07700 900894|1.20", "02/11|07700 900807|0.40", "03/11|07700 900755|2.10"];
    assert_eq!(page.read_tables(), [expected]);
}
