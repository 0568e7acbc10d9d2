use crate::test_page::{LINE_HEIGHT, TOP, TestPage, assert_table};

#[test]
fn lowercase_lines_that_fill_every_column_are_rows() {
    let picture = "
        Distribution   Name     Arguments
        beta           beta     shape, ncp
        Cauchy         cauchy   location, scale
        exponential    exp      rate
        gamma          gamma    shape, scale
        normal         norm     mean, sd
        ";
    assert_table(
        picture,
        &[
            "Distribution|Name|Arguments",
            "beta|beta|shape, ncp",
            "Cauchy|cauchy|location, scale",
            "exponential|exp|rate",
            "gamma|gamma|shape, scale",
            "normal|norm|mean, sd",
        ],
    );
}

#[test]
fn a_repeated_entry_starts_a_row() {
    let picture = "
        *System   CPU     Version   Provider
        Debian   i386    squeeze   John Ranke
                 armel   wheezy    John Ranke
        Ubuntu   x64     trusty    Mike Ross
        ";
    assert_table(
        picture,
        &[
            "System|CPU|Version|Provider",
            "Debian|i386|squeeze|John Ranke",
            "|armel|wheezy|John Ranke",
            "Ubuntu|x64|trusty|Mike Ross",
        ],
    );
}

#[test]
fn a_year_under_its_day_and_month_is_the_same_date() {
    let picture = "
        Date    Valued   Details    Amount
        1 Aug   2 Aug    Rent       400.00
        2026    2026
        3 Aug   4 Aug    Bakery      12.50
        2026    2026
        ";
    assert_table(
        picture,
        &[
            "Date|Valued|Details|Amount",
            "1 Aug 2026|2 Aug 2026|Rent|400.00",
            "3 Aug 2026|4 Aug 2026|Bakery|12.50",
        ],
    );
}

#[test]
fn a_time_under_its_date_is_the_same_cell() {
    let picture = "
        Date         Details    Amount
        01/08/2026   Rent       400.00
        09:15
        03/08/2026   Bakery      12.50
        14:32
        ";
    assert_table(
        picture,
        &["Date|Details|Amount", "01/08/2026 09:15|Rent|400.00", "03/08/2026 14:32|Bakery|12.50"],
    );
}

#[test]
fn cells_that_are_drawn_one_after_another_form_one_row() {
    let picture = "
        *Team      Lead      Rooms
        North     Alice     Hall
        Coast     Brown     Annex
        South     Bruno     Attic
        West      Carla     Yard
        Plains    Diaz
        ";
    let mut page = TestPage::new(picture);
    let row_tops = [1.0, 3.0, 4.0].map(|line_index| TOP + LINE_HEIGHT * line_index);
    page.content
        .words
        .sort_by_key(|word| (row_tops.partition_point(|&top| top < word.baseline), word.bounds.left as u32));
    let expected = [
        "Team|Lead|Rooms",
        "North Coast|Alice Brown|Hall Annex",
        "South|Bruno|Attic",
        "West Plains|Carla Diaz|Yard",
    ];
    assert_eq!(page.read_tables(), [expected]);
}

#[test]
fn the_end_of_a_row_from_the_previous_page_stays_apart() {
    let picture = "
                Value Date 28/02
        17/02   Origin Energy      37.83   328.26
        18/02   Corner Bakery      12.50   315.76
                Card xx9566
        19/02   Garden Centre      15.00   300.76
        ";
    assert_table(
        picture,
        &[
            "|Value Date 28/02||",
            "17/02|Origin Energy|37.83|328.26",
            "18/02|Corner Bakery Card xx9566|12.50|315.76",
            "19/02|Garden Centre|15.00|300.76",
        ],
    );
}

#[test]
fn bold_text_of_the_first_row_is_not_part_of_the_header() {
    let picture = "
        *No.   Description      Amount
        ~
              *Removal of the
        ^
        1                      400.00
        ^
              *old units
        ~
        2     Labour            12.50
        ";
    assert_table(picture, &["No.|Description|Amount", "1|Removal of the old units|400.00", "2|Labour|12.50"]);
}

#[test]
fn a_column_whose_cells_all_wrap_beside_centered_cells_is_a_column() {
    let row = |date: &str, cells: &str| format!("{date}\n^\n          {cells}\n^\n2026\n~\n");
    let picture = [
        row("18 Mar", "Insurance    18.30    58.49"),
        row("19 Mar", "Bakery       48.87    72.76"),
        row("20 Mar", "Savings      64.62    24.13"),
    ];
    assert_table(
        &picture.concat(),
        &[
            "18 Mar 2026|Insurance|18.30|58.49",
            "19 Mar 2026|Bakery|48.87|72.76",
            "20 Mar 2026|Savings|64.62|24.13",
        ],
    );
}

#[test]
fn a_lowercase_label_can_wrap_after_its_first_word() {
    let picture = "
                      Lower    Upper
        infusion      100.0    400.0
        volume in ml
        delivery       10.0     40.0
        rate in ml/h
        ";
    assert_table(
        picture,
        &["|Lower|Upper", "infusion volume in ml|100.0|400.0", "delivery rate in ml/h|10.0|40.0"],
    );
}
