use plainleaf_layout::{analyze_page, assemble_document};
use plainleaf_model::{
    Block, Document, ListMarker, PageContent, PageMethod, Rect, RichText, Rule, Shape, ShapeKind, TextStyle,
    Word,
};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

/// Words that trigger the rules for lists, hyphens, captions, page numbers and scripts. `@` becomes a unique name.
const PATTERNS: [&str; 22] = [
    "@",
    "@",
    "@",
    "@",
    "@-",
    "@.",
    "A@",
    "@é",
    "@本",
    "@שלום",
    "•@",
    "•",
    "-",
    "1.",
    "(a)",
    "1.1",
    "7",
    "T",
    "Figure",
    "=",
    "(",
    "....",
];
const EXTREME_COORDINATES: [f32; 6] = [0.0, -1.0e9, 1.0e9, 1.0e-9, f32::MAX, f32::MIN];

#[derive(Debug, Clone)]
struct WordSpec {
    pattern: &'static str,
    /// Starts a new line here. Without it the word follows the previous one.
    origin: Option<(f32, f32)>,
    template: Word,
}

fn generate_word(
    coordinate: BoxedStrategy<f32>,
    size: BoxedStrategy<f32>,
) -> impl Strategy<Value = WordSpec> {
    let origin = prop::option::weighted(0.25, (coordinate.clone(), coordinate));
    let flags = prop::array::uniform4(prop::bool::weighted(0.15));
    (select(&PATTERNS[..]), origin, size, flags).prop_map(|(pattern, origin, font_size, flags)| {
        let [is_bold, is_code, is_attached, is_rotated] = flags;
        let style = TextStyle { is_bold, is_code, ..TextStyle::default() };
        let template = Word {
            font_size,
            style,
            is_attached,
            quarter_turns: u8::from(is_rotated && is_bold),
            ..Word::default()
        };
        WordSpec { pattern, origin, template }
    })
}

fn generate_pages(
    coordinate: BoxedStrategy<f32>,
    size: BoxedStrategy<f32>,
) -> impl Strategy<Value = Vec<PageContent>> {
    let rectangle = (
        coordinate.clone(),
        coordinate.clone(),
        select(&[0.5f32, 4.0, 300.0][..]),
        select(&[0.5f32, 4.0, 100.0][..]),
    )
        .prop_map(|(left, top, width, height)| Rect::new(left, top, left + width, top + height));
    let page = (vec(generate_word(coordinate, size), 0..120), vec(rectangle, 0..12), any::<bool>());
    vec(page, 1..4).prop_map(|pages| {
        let build =
            |(page_index, (words, rectangles, is_ocr))| build_page(page_index, words, rectangles, is_ocr);
        pages.into_iter().enumerate().map(build).collect()
    })
}

fn build_page(page_index: usize, words: Vec<WordSpec>, rectangles: Vec<Rect>, is_ocr: bool) -> PageContent {
    let method = if is_ocr { PageMethod::Ocr } else { PageMethod::Text };
    let mut page = PageContent { width: 612.0, height: 792.0, method, ..PageContent::default() };
    let mut position = (72.0, 300.0);
    for (index, WordSpec { pattern, origin, template }) in words.into_iter().enumerate() {
        let (left, baseline) = origin.unwrap_or(position);
        let em = template.font_size;
        let bounds = Rect::new(left, baseline - 0.8 * em, left + 3.0 * em, baseline + 0.2 * em);
        page.push_word(
            &pattern.replace('@', &format!("q{page_index}x{index}z")),
            Word { bounds, baseline, ..template },
        );
        position = (bounds.right + 0.3 * em, baseline);
    }
    for bounds in rectangles {
        if bounds.width().min(bounds.height()) < 1.0 {
            page.rules.push(Rule { bounds });
        } else {
            page.shapes.push(Shape { bounds, kind: ShapeKind::Path });
        }
    }
    page
}

/// Positions on a coarse grid, so that lines and columns often align.
fn generate_plausible_pages() -> impl Strategy<Value = Vec<PageContent>> {
    generate_pages(
        (0..64u8).prop_map(|step| 12.0 * f32::from(step)).boxed(),
        select(&[10.0, 10.0, 10.0, 10.0, 7.0, 14.0, 30.0][..]).boxed(),
    )
}

fn generate_extreme_pages() -> impl Strategy<Value = Vec<PageContent>> {
    let coordinate = prop_oneof![-100.0..900.0f32, select(&EXTREME_COORDINATES[..])];
    generate_pages(coordinate.boxed(), select(&[0.0, 1.0e-6, 10.0, 1.0e6][..]).boxed())
}

fn convert_pages(pages: &[PageContent]) -> Document {
    assemble_document(pages.iter().map(analyze_page).collect(), &[])
}

fn collect_texts(blocks: &[Block]) -> Vec<RichText> {
    let collect_block_texts = |block: &Block| match block {
        Block::Heading { text, .. } | Block::Paragraph(text) => vec![text.clone()],
        Block::Code { text, .. } => vec![text.as_str().into()],
        Block::Table(table) => table.rows.concat(),
        Block::List(list) => list
            .items
            .iter()
            .flat_map(|item| {
                let label = if let ListMarker::Label(label) = &item.marker { label.as_str() } else { "" };
                [vec![label.into()], collect_texts(&item.blocks)].concat()
            })
            .collect(),
        Block::Quote(blocks) => collect_texts(blocks),
        Block::ThematicBreak => Vec::new(),
    };
    blocks.iter().flat_map(collect_block_texts).collect()
}

fn collect_document_texts(pages: &[PageContent]) -> Vec<RichText> {
    convert_pages(pages).pages.iter().flat_map(|page| collect_texts(&page.blocks)).collect()
}

fn list_unique_names<'a>(texts: impl Iterator<Item = &'a str>) -> Vec<&'a str> {
    let mut names: Vec<&str> =
        texts.flat_map(|text| text.split('q').skip(1)).filter_map(|rest| rest.split('z').next()).collect();
    names.sort_unstable();
    names
}

fn assert_words_appear_once(pages: &[PageContent]) {
    let texts = collect_document_texts(pages);
    let expected = list_unique_names(pages.iter().map(|page| page.text.as_str()));
    assert_eq!(list_unique_names(texts.iter().map(|text| text.text.as_str())), expected);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn every_word_that_does_not_repeat_appears_exactly_once(pages in generate_plausible_pages()) {
        assert_words_appear_once(&pages);
    }

    #[test]
    fn extreme_geometry_neither_panics_nor_loses_a_word(pages in generate_extreme_pages()) {
        assert_words_appear_once(&pages);
    }

    #[test]
    fn spans_are_sorted_disjoint_and_on_character_boundaries(pages in generate_plausible_pages()) {
        for RichText { text, spans } in collect_document_texts(&pages) {
            prop_assert!(spans.iter().all(|span| text.get(span.range.clone()).is_some_and(|part| !part.is_empty())));
            prop_assert!(spans.windows(2).all(|pair| pair[0].range.end <= pair[1].range.start));
        }
    }
}
