use crate::test_page::TestPage;

#[test]
fn a_row_at_the_top_of_the_page_is_a_leading_row() {
    let picture = "
        3 May     Corner Bakery     12.50
                  Bergen
        ";
    assert_eq!(TestPage::new(picture).read_leading_rows(), [["3 May|Corner Bakery Bergen|12.50"]]);
}

#[test]
fn a_running_head_of_two_parts_is_not_a_leading_row() {
    assert!(TestPage::new("Chapter 2: Methods          14").read_leading_rows().is_empty());
}

#[test]
fn a_row_further_down_the_page_is_not_a_leading_row() {
    let picture = format!("{}3 May     Bakery     12.50", "~\n".repeat(20));
    assert!(TestPage::new(&picture).read_leading_rows().is_empty());
}

#[test]
fn a_short_table_at_the_top_of_the_page_is_also_leading_rows() {
    let picture = "
        3 May     Bakery     12.50
        4 May     Garage     80.00
        5 May     Doctor     45.00
        ";
    let expected = ["3 May|Bakery|12.50", "4 May|Garage|80.00", "5 May|Doctor|45.00"];
    assert_eq!(TestPage::new(picture).read_leading_rows(), [expected]);
}
