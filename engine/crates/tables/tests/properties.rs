//! Invariants of `find_tables` on generated pages.

use std::collections::HashSet;

use plainleaf_model::{PageContent, PageMethod, Rect, Rule, Shape, ShapeKind, Word};
use plainleaf_tables::find_tables;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

const TEXTS: [&str; 15] =
    ["Total", "net", "12.50", "7", "2026", "$", "•", ".....", "------", "Table", "(a)", "=", "|", "表", "of"];

/// Mostly multiples of `step`, so that words and rules line up, and sometimes anything finite.
fn generate_coordinate(step: f32) -> impl Strategy<Value = f32> {
    prop_oneof![
        40 => (0..8_u8).prop_map(move |index| f32::from(index) * step),
        6 => 0.0..step * 8.0,
        1 => select(&[-1e30_f32, -1.0, 1e9, f32::MAX][..]),
    ]
}

fn generate_word() -> impl Strategy<Value = (&'static str, Word)> {
    let font_size = prop_oneof![20 => Just(10.0_f32), 2 => 0.0_f32..40.0, 1 => Just(0.0)];
    let style = (any::<bool>(), prop::bool::weighted(0.1), prop::bool::weighted(0.03));
    (
        select(&TEXTS[..]),
        generate_coordinate(50.0),
        generate_coordinate(14.0),
        0.0_f32..60.0,
        font_size,
        style,
    )
        .prop_map(|(text, left, top, width, font_size, (is_bold, is_attached, is_rotated))| {
            let bounds = Rect::new(left + 3.0, top + 2.0, left + 3.0 + width, top + 2.0 + font_size);
            let baseline = bounds.top + font_size * 0.8;
            let mut word = Word {
                bounds,
                baseline,
                font_size,
                is_attached,
                quarter_turns: is_rotated.into(),
                ..Word::default()
            };
            word.style.is_bold = is_bold;
            (text, word)
        })
}

fn generate_rectangle() -> impl Strategy<Value = Rect> {
    [
        generate_coordinate(50.0),
        generate_coordinate(14.0),
        generate_coordinate(50.0),
        generate_coordinate(14.0),
    ]
    .prop_map(|[x, y, other_x, other_y]| {
        Rect::new(x.min(other_x), y.min(other_y), x.max(other_x), y.max(other_y))
    })
}

fn generate_page() -> impl Strategy<Value = PageContent> {
    let rule = (generate_rectangle(), any::<bool>()).prop_map(|(bounds, is_horizontal)| Rule {
        bounds: if is_horizontal {
            Rect { bottom: bounds.top, ..bounds }
        } else {
            Rect { right: bounds.left, ..bounds }
        },
    });
    let kind = select(&[ShapeKind::FilledRectangle { color: 0xCC }, ShapeKind::Path, ShapeKind::Image][..]);
    let shape = (generate_rectangle(), kind).prop_map(|(bounds, kind)| Shape { bounds, kind });
    let method = select(&[PageMethod::Text, PageMethod::Ocr][..]);
    (vec(generate_word(), 0..60), vec(rule, 0..24), vec(shape, 0..3), method, prop::bool::weighted(0.3))
        .prop_map(|(words, rules, shapes, method, is_text_invisible)| {
            let mut page = PageContent {
                width: 600.0,
                height: 800.0,
                method,
                is_text_invisible,
                rules,
                shapes,
                ..PageContent::default()
            };
            words.into_iter().for_each(|(text, word)| page.push_word(text, word));
            page
        })
}

/// Returns a borderless table with a header and a number in each body cell, drawn row by row.
fn build_number_table(row_count: usize, column_count: usize, pitch: f32) -> PageContent {
    let mut page = PageContent { width: 600.0, height: 800.0, ..PageContent::default() };
    for (row, column) in (0..row_count).flat_map(|row| (0..column_count).map(move |column| (row, column))) {
        let text =
            if row == 0 || column == 0 { "Label".to_owned() } else { format!("{}.5", row * row * column) };
        let (right, baseline) = (60.0 * (column + 1) as f32, 150.0 + pitch * row as f32);
        let bounds = Rect::new(right - 4.0 * text.len() as f32, baseline - 8.0, right, baseline + 2.0);
        page.push_word(&text, Word { bounds, baseline, font_size: 10.0, ..Word::default() });
    }
    page
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 400,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn no_word_is_in_two_cells(page in generate_page()) {
        let mut seen = HashSet::new();
        for table in find_tables(&page).tables {
            for &index in table.rows.iter().flatten().flatten() {
                prop_assert!(seen.insert(index));
            }
        }
    }

    #[test]
    fn every_row_has_one_cell_between_each_pair_of_edges(page in generate_page()) {
        let found = find_tables(&page);
        for table in found.tables.iter().chain(&found.leading_rows) {
            prop_assert!(table.rows.iter().all(|row| row.len() + 1 == table.column_edges.len()));
        }
    }

    #[test]
    fn filler_words_contain_no_letter_or_digit(page in generate_page()) {
        for index in find_tables(&page).tables.iter().flat_map(|table| &table.filler_words) {
            prop_assert!(!page.get_word_text(&page.words[*index as usize]).contains(char::is_alphanumeric));
        }
    }

    #[test]
    fn a_regular_table_is_recovered_at_any_size(row_count in 3_usize..20, column_count in 2_usize..8, pitch in 11.0_f32..30.0) {
        let tables = find_tables(&build_number_table(row_count, column_count, pitch)).tables;
        let expected: Vec<Vec<Vec<u32>>> = (0..row_count)
            .map(|row| (0..column_count).map(|column| vec![(row * column_count + column) as u32]).collect())
            .collect();
        prop_assert_eq!(tables.into_iter().map(|table| table.rows).collect::<Vec<_>>(), [expected]);
    }
}
