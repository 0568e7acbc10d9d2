use plainleaf_imaging::{GrayImage, Point, RecognizedLine, RecognizedWord, Scan, analyze_scan};
use plainleaf_model::{PageContent, Rule, ShapeKind, Word};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use crate::support::{DPI, PAGE_SIZE, draw_text, scan_page};

fn draw_body() -> String {
    [
        "The tenant shall keep the building in good repair during",
        "each year of the lease, and pay for water, gas and power",
        "as soon as an invoice arrives at the registered address.",
    ]
    .iter()
    .zip([100.0, 114.0, 128.0])
    .map(|(text, baseline)| draw_text("Regular", 11.0, 60.0, baseline, text))
    .collect()
}

/// Analyzes a page with three lines of body text, and with `operators` below or above them.
fn analyze_page(operators: &str, degrees: f32) -> PageContent {
    let (image, lines) = scan_page(&(draw_body() + operators), degrees);
    analyze_scan(image, &lines, Some(DPI.into())).content
}

fn find_word<'a>(content: &'a PageContent, text: &str) -> &'a Word {
    content.words.iter().find(|word| content.get_word_text(word) == text).unwrap()
}

fn list_words(content: &PageContent, is_included: impl Fn(&Word) -> bool) -> Vec<&str> {
    content.words.iter().filter(|word| is_included(word)).map(|word| content.get_word_text(word)).collect()
}

#[track_caller]
fn assert_near(actual: f32, expected: f32, tolerance: f32) {
    assert!((actual - expected).abs() <= tolerance, "expected {expected} ± {tolerance}, got {actual}");
}

#[test]
fn measures_font_sizes_in_points() {
    let content = analyze_page(&draw_text("Regular", 18.0, 60.0, 70.0, "Lease Agreement"), 0.0);

    assert_near(find_word(&content, "Lease").font_size, 18.0, 1.0);
    assert_near(find_word(&content, "tenant").font_size, 11.0, 0.7);
}

#[test]
fn gives_body_text_one_size_whatever_its_letters() {
    let content = analyze_page(&draw_text("Regular", 11.0, 60.0, 142.0, "no excuses"), 0.0);

    assert!(content.words.iter().all(|word| word.font_size == content.words[0].font_size));
}

#[test]
fn puts_a_word_with_descenders_on_the_baseline() {
    assert_near(find_word(&analyze_page("", 0.0), "pay").baseline, 114.0, 0.6);
}

#[test]
fn finds_bold_words_inside_a_line() {
    let operators = draw_text("Bold", 11.0, 60.0, 160.0, "Late payment.")
        + &draw_text("Regular", 11.0, 138.0, 160.0, "Interest is charged monthly.");

    assert_eq!(list_words(&analyze_page(&operators, 0.0), |word| word.style.is_bold), ["Late", "payment."]);
}

#[test]
fn large_regular_type_is_not_bold() {
    let content = analyze_page(&draw_text("Regular", 28.0, 60.0, 70.0, "Lease Agreement"), 0.0);

    assert!(!find_word(&content, "Agreement").style.is_bold);
}

#[test]
fn measures_light_text_on_a_dark_panel() {
    let operators =
        format!("50 180 300 40 re f 1 g {}", draw_text("Regular", 16.0, 60.0, 205.0, "Total Amount"));

    assert_near(find_word(&analyze_page(&operators, 0.0), "Total").font_size, 16.0, 1.0);
}

#[test]
fn turns_sideways_upside_down_and_skewed_pages_upright() {
    for degrees in [90.0, 180.0, 270.0, 3.0, -7.0, 94.0] {
        let content = analyze_page("", degrees);

        let (first, last) = (find_word(&content, "The"), find_word(&content, "during"));
        assert_near(first.baseline - content.height / 2.0, 100.0 - PAGE_SIZE / 2.0, 1.0);
        assert_near(first.bounds.left - content.width / 2.0, 60.0 - PAGE_SIZE / 2.0, 1.0);
        assert_near(last.baseline, first.baseline, 0.5);
    }
}

#[test]
fn finds_the_rules_of_a_skewed_table() {
    let grid = "0.5 w 60 100 240 60 re 60 130 m 300 130 l 180 100 m 180 160 l S";

    let content = analyze_page(grid, 3.0);

    let (horizontal, vertical): (Vec<&Rule>, Vec<_>) =
        content.rules.iter().partition(|rule| rule.is_horizontal());
    assert_eq!((horizontal.len(), vertical.len()), (3, 3));
    horizontal.iter().for_each(|rule| assert_near(rule.bounds.width(), 240.0, 3.0));
    vertical.iter().for_each(|rule| assert_near(rule.bounds.height(), 60.0, 3.0));
}

#[test]
fn letters_are_neither_rules_nor_shapes() {
    let content = analyze_page(&draw_text("Regular", 30.0, 60.0, 70.0, "THE FULL LIST"), 0.0);

    assert_eq!((content.rules, content.shapes), (Vec::new(), Vec::new()));
}

#[test]
fn finds_the_shading_behind_a_row() {
    let operators =
        format!("0.85 g 50 180 300 20 re f 0 g {}", draw_text("Regular", 11.0, 60.0, 214.0, "Amount due"));

    let content = analyze_page(&operators, 0.0);

    assert_eq!(content.shapes.len(), 1);
    assert!(matches!(content.shapes[0].kind, ShapeKind::FilledRectangle { .. }));
    assert_near(content.shapes[0].bounds.top, 200.0, 2.0);
}

#[test]
fn finds_the_line_of_a_chart() {
    let content = analyze_page("60 60 m 120 160 l 180 90 l 260 200 l S", 0.0);

    assert_eq!(content.shapes.iter().map(|shape| shape.kind).collect::<Vec<_>>(), [ShapeKind::Path]);
}

fn draw_bullet_item() -> String {
    format!("1 J 4 w 62 243.5 m 62 243.5 l S {}", draw_text("Regular", 11.0, 76.0, 160.0, "Inspect the roof"))
}

#[test]
fn restores_a_bullet_that_the_recognizer_skipped() {
    let content = analyze_page(&draw_bullet_item(), 0.0);

    assert_eq!(list_words(&content, |word| word.baseline > 150.0), ["•", "Inspect", "the", "roof"]);
}

#[test]
fn replaces_a_bullet_that_was_read_as_a_letter() {
    let (image, mut lines) = scan_page(&(draw_body() + &draw_bullet_item()), 0.0);
    let corners =
        [(125.0, 322.0), (134.0, 322.0), (134.0, 331.0), (125.0, 331.0)].map(|(x, y)| Point { x, y });
    lines[3].words.insert(0, RecognizedWord { text: "e".to_owned(), corners, confidence: 0.7 });

    let content = analyze_scan(image, &lines, Some(DPI.into())).content;

    assert_eq!(list_words(&content, |word| word.baseline > 150.0), ["•", "Inspect", "the", "roof"]);
}

#[test]
fn a_one_letter_word_is_not_a_bullet() {
    let content = analyze_page(&draw_text("Bold", 11.0, 60.0, 160.0, "a roof"), 0.0);

    assert_eq!(list_words(&content, |word| word.baseline > 150.0), ["a", "roof"]);
}

#[test]
fn orders_side_by_side_lines_column_by_column() {
    let operators = [
        (40.0, 220.0, "First line of the left column"),
        (210.0, 220.0, "Third line is on the right side"),
        (40.0, 234.0, "Second line of the left column"),
        (210.0, 234.0, "Fourth line is on the right side"),
    ]
    .map(|(left, baseline, text)| draw_text("Regular", 11.0, left, baseline, text))
    .concat();

    let content = analyze_page(&operators, 0.0);

    let mut words = list_words(&content, |word| word.baseline > 200.0);
    words.retain(|word| word.starts_with(char::is_uppercase));
    assert_eq!(words, ["First", "Second", "Third", "Fourth"]);
}

#[test]
fn a_lone_dash_gets_the_size_and_baseline_of_its_row() {
    let content = analyze_page(&draw_text("Regular", 11.0, 370.0, 128.0, "-"), 0.0);

    let (dash, neighbor) = (find_word(&content, "-"), find_word(&content, "address."));
    assert_eq!(dash.font_size, neighbor.font_size);
    assert_near(dash.baseline, neighbor.baseline, 1.0);
}

/// Returns the words below the body text, after a recognizer read "MB" in `operators` with little confidence.
fn analyze_doubtful_mark(operators: &str) -> Vec<String> {
    let (image, mut lines) = scan_page(&(draw_body() + operators), 0.0);
    let corners =
        [(124.0, 394.0), (160.0, 394.0), (160.0, 418.0), (124.0, 418.0)].map(|(x, y)| Point { x, y });
    lines.truncate(3);
    lines.push(RecognizedLine {
        words: vec![RecognizedWord { text: "MB".to_owned(), corners, confidence: 0.3 }],
    });
    let content = analyze_scan(image, &lines, Some(DPI.into())).content;
    list_words(&content, |word| word.baseline > 150.0).into_iter().map(str::to_owned).collect()
}

#[test]
fn drops_doubtful_letters_that_were_read_from_a_solid_shape() {
    assert!(analyze_doubtful_mark("60 200 16 10 re f").is_empty());
}

#[test]
fn keeps_doubtful_letters_that_look_like_text() {
    assert_eq!(analyze_doubtful_mark(&draw_text("Bold", 11.0, 60.0, 200.0, "MB")), ["MB"]);
}

#[test]
fn drops_a_bar_only_where_it_lies_on_a_rule() {
    let operators = draw_text("Regular", 11.0, 60.0, 200.0, "Home | Contact")
        + &draw_text("Regular", 11.0, 200.0, 200.0, "|");

    let content = analyze_page(&(operators + "0.5 w 201.5 150 m 201.5 250 l S"), 0.0);

    assert_eq!(list_words(&content, |word| word.baseline > 150.0), ["Home", "|", "Contact"]);
}

#[test]
fn marks_a_doubtful_word_where_the_image_shows_it() {
    let (image, mut lines) = scan_page(&draw_body(), 180.0);
    lines[0].words[0].confidence = 0.2;

    let doubtful_words = analyze_scan(image, &lines, None).quality.doubtful_words;

    assert_eq!(doubtful_words.len(), 1);
    assert_near(doubtful_words[0].left + doubtful_words[0].width, 1.0 - 60.0 / PAGE_SIZE, 0.01);
    assert_near(doubtful_words[0].top, 1.0 - 102.0 / PAGE_SIZE, 0.01);
}

#[test]
fn weights_the_confidence_by_characters() {
    let (image, mut lines) = scan_page(&draw_text("Regular", 11.0, 60.0, 100.0, "An estimate"), 0.0);
    lines[0].words[0].confidence = 0.5;

    assert_eq!(analyze_scan(image, &lines, None).quality.confidence, Some(0.9));
}

#[test]
fn a_page_without_text_has_no_words_and_no_confidence() {
    let Scan { content, quality } = analyze_scan(scan_page("", 0.0).0, &[], None);

    assert_eq!((content.words.len(), quality.confidence), (0, None));
}

fn generate_line() -> impl Strategy<Value = RecognizedLine> {
    let point = (-50.0f32..150.0, -50.0f32..150.0).prop_map(|(x, y)| Point { x, y });
    let word = ("[a-zA-Z.|, 語]{0,5}", prop::array::uniform4(point), 0.0f32..1.0)
        .prop_map(|(text, corners, confidence)| RecognizedWord { text, corners, confidence });
    prop::collection::vec(word, 0..4).prop_map(|words| RecognizedLine { words })
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn any_recognition_gives_finite_and_non_empty_words(
        lines in prop::collection::vec(generate_line(), 0..4),
        (width, height) in (1usize..80, 1usize..80),
    ) {
        let levels = (0..width * height).map(|index| (index * 37 % 256) as u8).collect();

        let content = analyze_scan(GrayImage { width, height, levels }, &lines, None).content;

        prop_assert!(content.words.iter().all(|word| !word.text_range.is_empty()));
        prop_assert!(content.words.iter().all(|word| (word.bounds.area() + word.font_size).is_finite()));
    }
}
