use plainleaf_model::{Rect, ShapeKind};

use crate::test_page::{LINE_HEIGHT, TOP, TestPage, assert_no_table, assert_table};

#[test]
fn a_numbered_list_is_not_a_table() {
    let picture = "
        1.   Inspect
        2.   Repair
        3.   Paint
        4.   Clean
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn contents_with_leaders_are_not_a_table() {
    let picture = "
        Methods ..........  14
        Preface ..........   2
        Results ..........   9
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn contents_without_leaders_are_not_a_table() {
    let picture = "
        1    Preface      2
        2    Methods      9
        3    Results     14
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn ascending_counts_under_a_header_are_a_table() {
    let picture = "
        Team      Goals
        North         2
        South         9
        West         14
        ";
    assert_table(picture, &["Team|Goals", "North|2", "South|9", "West|14"]);
}

#[test]
fn terms_with_definitions_are_not_a_table() {
    let picture = "
        width     The extent of the box from side to side
        height    The extent of the box from top to bottom
        margin    The space that is kept free around it
        border    The line that is drawn along its edge
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn numbered_equations_are_not_a_table() {
    let picture = "
        f(x)   =   a + b     (1)
        g(x)   =   c + d     (2)
        h(x)   =   a + d     (3)
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn a_listing_is_not_a_table() {
    let picture = "
        width     =    120
        height    =     80
        margin    =     10
        These are the defaults that the program uses.
        ";
    let page = TestPage::new(picture)
        .with_words(|word| word.style.is_code = word.baseline < TOP + LINE_HEIGHT * 3.0);
    assert_no_table(&page);
}

#[test]
fn labels_around_a_curve_with_a_value_axis_are_not_a_table() {
    let picture = "
        300    North     East
        200    South
        100    West      Coast
          0    Inland
        ";
    let curve = Rect::new(30.0, TOP + 20.0, 90.0, TOP + 24.0);
    assert_no_table(&TestPage::new(picture).with_shape(ShapeKind::Path, curve));
}

#[test]
fn labels_of_bars_are_not_a_table() {
    let picture = "
        North                  40%
        South                  25%
        West                   10%
        ";
    let page = [60.0, 40.0, 15.0].iter().enumerate().fold(TestPage::new(picture), |page, (index, length)| {
        let top = TOP + LINE_HEIGHT * index as f32;
        page.with_shape(
            ShapeKind::FilledRectangle { color: 0xFF },
            Rect::new(40.0, top, 40.0 + length, top + 10.0),
        )
    });
    assert_no_table(&page);
}

#[test]
fn prose_with_a_column_rule_and_a_ruled_header_is_not_a_table() {
    let header =
        "Annual report              | Page 1\n---------------------------+---------------------------\n";
    let body = "the survey team has looked | at the estimate once again\n".repeat(14);
    assert_no_table(&TestPage::new(&format!("{header}{body}")));
}

#[test]
fn wide_spaces_that_line_up_in_a_paragraph_are_not_a_gutter() {
    let picture = "
        It is a small positive number such   that it
        equals the base raised to a power    if base
        is two or the rounding mode is off   and not
        otherwise, as the next part shows    in full.
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn an_index_in_two_columns_is_not_a_table() {
    let picture = "
        Atlas, 10       Lemma, 3
        Basis, 9, 12    Metric, 86
        Chart, 41       Norm, 14
        Cover, 101      Path, 17
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn contents_under_a_running_header_are_not_a_table() {
    let picture = "
        20    Manual    Contents
        Bugs                 303
        Limits               303
        Index                304
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn expressions_with_brackets_across_columns_are_not_a_table() {
    let picture = "
        sum(first,     second,    10)
        max(height,    width,     20)
        min(left,      right,     30)
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn a_listing_with_line_numbers_is_not_a_table() {
    let picture = "
        1320  write(stream)
        1321  close(stream)
        1322  flush(buffer)
        1323  return
        This ends the program, as the next section explains.
        ";
    let page = TestPage::new(picture).with_words(|word| {
        word.style.is_code = word.bounds.left > 0.0 && word.baseline < TOP + LINE_HEIGHT * 4.0
    });
    assert_no_table(&page);
}

#[test]
fn a_typed_statement_under_a_proportional_running_header_is_a_table() {
    let picture = "
        Northgate Ltd
        ~
        ~
        ~
        Date    Details   Amount
        01/02   Bakery     12.50
        02/02   Garage     80.00
        ";
    let mut page =
        TestPage::new(picture).with_words(|word| word.style.is_code = word.baseline > TOP + LINE_HEIGHT);
    page.content.height = 1600.0;
    let expected = ["Date|Details|Amount", "01/02|Bakery|12.50", "02/02|Garage|80.00"];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn sentences_that_run_on_into_the_next_column_are_not_a_table() {
    let picture = "
        The survey team has looked | at the estimate once again
        ---------------------------+---------------------------
        The harbour office checked | the budget for the coming
        each of the piers and then | year before it was sent on
        asked the town council for | to the members for a vote
        more time to go over all   | at their meeting in spring.
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn lines_of_text_between_two_lists_are_not_a_table() {
    let picture = "
        *Name     Meaning
        -------------------------------
        sort     Order
        print(x, digits = 2)
        print(x, right = TRUE)
        x        A matrix
        p        The power
        format(x, width = 10)
        format(x, trim = TRUE)
        m        An object
        n        A count
        -------------------------------
        ";
    assert_no_table(&TestPage::new(picture));
}

#[test]
fn three_labeled_numbers_and_dates_are_a_table() {
    let picture = "
        Invoice number      INV-20418
        Invoice date     3 March 2026
        Due date         2 April 2026
        ";
    assert_table(
        picture,
        &["Invoice number|INV-20418", "Invoice date|3 March 2026", "Due date|2 April 2026"],
    );
}

#[test]
fn descriptions_with_a_short_entry_on_every_line_are_a_table() {
    let rows = ["bool", "int", "real", "pair", "path", "pen"]
        .map(|name| format!("the type that is known as {name:<4}   {name}\n"));
    let tables = TestPage::new(&rows.concat()).read_tables();
    assert_eq!(tables.concat().len(), rows.len());
    assert_eq!(tables[0][0], "the type that is known as bool|bool");
}

#[test]
fn one_sparse_row_under_a_full_header_is_a_table() {
    let picture = "
        *Security      Symbol   Units   Price    Value     Gain
        Total bonds                           904.96    66.46
        ";
    assert_table(picture, &["Security|Symbol|Units|Price|Value|Gain", "Total bonds||||904.96|66.46"]);
}

#[test]
fn the_label_of_a_total_can_be_alone_in_the_first_column() {
    let picture = "
                North    30.00    2015
                South    20.00    2016
                Coast    27.00    2015
                Hills    31.00    2017
                Lakes    12.00    2016
        Total   Five    120.00
        ";
    assert_table(
        picture,
        &[
            "|North|30.00|2015",
            "|South|20.00|2016",
            "|Coast|27.00|2015",
            "|Hills|31.00|2017",
            "|Lakes|12.00|2016",
            "Total|Five|120.00|",
        ],
    );
}

#[test]
fn fields_with_labels_of_their_own_are_not_a_table() {
    let picture = "
        Sex: male        Age: 50         Ward: 12
        Number: 4471     Taken: 09:00    Sent: 19:38
        Doctor: Lee      Type: blood     State: normal
        ";
    assert_no_table(&TestPage::new(picture));
}
