use crate::test_page::{LEFT, TestPage};

fn convert_column(labels: [&str; 4]) -> String {
    let baselines = [200.0, 240.0, 280.0, 320.0];
    let draw_label = |page: TestPage, (label, baseline)| page.draw_text(LEFT, baseline, label);
    labels.into_iter().zip(baselines).fold(TestPage::new(), draw_label).into_markdown()
}

#[test]
fn the_numbers_of_an_axis_form_one_line() {
    assert_eq!(convert_column(["1,500", "1,000", "500", "0"]), "1,500 1,000 500 0");
}

#[test]
fn numbers_in_unequal_steps_stay_apart() {
    assert_eq!(convert_column(["1,500", "1,000", "700", "0"]), "1,500\n\n1,000\n\n700\n\n0");
}
