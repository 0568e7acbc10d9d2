//! Seeded property tests: an independent CommonMark parser reads back what was serialized.

use plainleaf_markdown::serialize_markdown;
use plainleaf_model::{Block, List, ListItem, ListMarker, RichText, Table, TextStyle};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::{Config, RngSeed};
use pulldown_cmark::{Event, Options, Parser, Tag, TagEnd};

const FRAGMENTS: &[&str] = &[
    "a", "word", "é", "日本", "「", "。", "€", "😀", "1", "12.", "3)", " ", " ", " ", "\u{a0}", "\t", "\n",
    "\r", "*", "**", "_", "__", "~", "~~", "`", "```", "\\", "[", "]", "(", ")", "!", "<", ">", "<br>", "&",
    "amp;", "#", "-", "---", "+", "=", "|", ":", "\"", ".", "@",
];
const URLS: &[&str] = &["https://example.com/", "https://example.com/a_(b)?c&amp;d", "mailto:a@example.com"];

fn generate_rich_text(fragments: &'static [&str]) -> impl Strategy<Value = RichText> {
    let style = prop::array::uniform4(prop::bool::weighted(0.3)).prop_map(
        |[is_bold, is_italic, is_code, is_strikethrough]| TextStyle {
            is_bold,
            is_italic,
            is_code,
            is_strikethrough,
        },
    );
    let run = (vec(select(fragments), 1..4), style, prop::option::weighted(0.15, select(URLS)));
    (vec(run, 1..7), prop::bool::weighted(0.3)).prop_map(|(runs, is_plain)| {
        let mut text = RichText::default();
        for (run_fragments, style, link) in runs {
            text.push(&run_fragments.concat(), style, link);
        }
        if is_plain { text.text.into() } else { text }
    })
}

fn generate_block() -> impl Strategy<Value = Block> {
    let text =
        || generate_rich_text(FRAGMENTS).prop_filter("blank text", |text| !text.text.trim().is_empty());
    let leaf = prop_oneof![
        4 => text().prop_map(Block::Paragraph),
        1 => (1..=6_u8, text()).prop_map(|(level, text)| Block::Heading { level, text }),
        1 => vec(vec(text(), 2), 1..3).prop_map(|rows| Block::Table(Table { rows })),
        1 => text().prop_map(|text| Block::Code { language: None, text: text.text }),
        1 => Just(Block::ThematicBreak),
    ];
    leaf.prop_recursive(3, 12, 3, |block| {
        let marker = prop_oneof![Just(ListMarker::Bullet), (0..12_u32).prop_map(ListMarker::Number)];
        let item =
            (marker, vec(block.clone(), 1..3)).prop_map(|(marker, blocks)| ListItem { marker, blocks });
        prop_oneof![
            3 => vec(item, 1..4).prop_map(|items| Block::List(List { items })),
            1 => vec(block, 1..3).prop_map(Block::Quote),
        ]
    })
}

/// A document as a flat sequence of container boundaries and labelled text.
#[derive(Debug, PartialEq)]
enum Token {
    StartItem(Option<u64>),
    StartQuote,
    StartRow,
    End,
    Rule,
    Text { kind: String, lines: Vec<String> },
}

fn create_text_token(kind: &str, text: &str) -> Token {
    let text =
        if kind == "code" || kind.starts_with('h') { text.replace('\n', " ") } else { text.to_owned() };
    let lines = text.split('\n').map(|line| line.split_whitespace().collect::<Vec<_>>().join(" "));
    Token::Text { kind: kind.to_owned(), lines: lines.filter(|line| !line.is_empty()).collect() }
}

fn tokenize_blocks(blocks: &[Block]) -> Vec<Token> {
    let wrap = |start: Token, content: Vec<Token>| [start].into_iter().chain(content).chain([Token::End]);
    let mut tokens = Vec::new();
    for block in blocks {
        match block {
            Block::Heading { level, text } => {
                tokens.push(create_text_token(&format!("h{level}"), &text.text))
            }
            Block::Paragraph(text) => tokens.push(create_text_token("paragraph", &text.text)),
            Block::Code { text, .. } => tokens.push(create_text_token("code", text)),
            Block::ThematicBreak => tokens.push(Token::Rule),
            Block::Quote(blocks) => tokens.extend(wrap(Token::StartQuote, tokenize_blocks(blocks))),
            Block::Table(table) => tokens.extend(table.rows.iter().flat_map(|row| {
                wrap(Token::StartRow, row.iter().map(|cell| create_text_token("cell", &cell.text)).collect())
            })),
            Block::List(list) => tokens.extend(list.items.iter().flat_map(|item| {
                let number =
                    if let ListMarker::Number(number) = item.marker { Some(number.into()) } else { None };
                wrap(Token::StartItem(number), tokenize_blocks(&item.blocks))
            })),
        }
    }
    tokens
}

#[derive(Default)]
struct ParsedMarkdown {
    tokens: Vec<Token>,
    texts: Vec<RichText>,
}

fn parse_markdown(markdown: &str) -> ParsedMarkdown {
    let mut parsed = ParsedMarkdown::default();
    let (mut text, mut style, mut link) = (RichText::default(), TextStyle::default(), None);
    let mut next_numbers = Vec::new();
    let mut kind = "paragraph".to_owned();
    for event in Parser::new_ext(markdown, Options::ENABLE_TABLES | Options::ENABLE_STRIKETHROUGH) {
        let is_start = matches!(event, Event::Start(_));
        match event {
            Event::Text(content) => text.push(&content, style, link.as_deref()),
            Event::Code(content) => {
                text.push(&content, TextStyle { is_code: true, ..style }, link.as_deref())
            }
            Event::HardBreak => text.text.push('\n'),
            Event::InlineHtml(html) if &*html == "<br>" && kind == "cell" => text.text.push('\n'),
            Event::Start(Tag::Strong) | Event::End(TagEnd::Strong) => style.is_bold = is_start,
            Event::Start(Tag::Emphasis) | Event::End(TagEnd::Emphasis) => style.is_italic = is_start,
            Event::Start(Tag::Strikethrough) | Event::End(TagEnd::Strikethrough) => {
                style.is_strikethrough = is_start
            }
            Event::Start(Tag::Link { dest_url, .. }) => link = Some(dest_url),
            Event::End(TagEnd::Link) => link = None,
            block_event => {
                if !text.text.is_empty() {
                    parsed.tokens.push(create_text_token(&kind, &text.text));
                    parsed.texts.push(std::mem::take(&mut text));
                }
                kind = "paragraph".to_owned();
                match block_event {
                    Event::Start(Tag::Heading { level, .. }) => kind = level.to_string(),
                    Event::Start(Tag::CodeBlock(_)) => kind = "code".to_owned(),
                    Event::Start(Tag::TableCell) => kind = "cell".to_owned(),
                    Event::Start(Tag::List(start)) => next_numbers.push(start),
                    Event::End(TagEnd::List(_)) => next_numbers.truncate(next_numbers.len() - 1),
                    Event::Start(Tag::Item) => {
                        let number = next_numbers.last_mut().unwrap();
                        parsed.tokens.push(Token::StartItem(*number));
                        *number = number.map(|value| value + 1);
                    }
                    Event::Start(Tag::BlockQuote(_)) => parsed.tokens.push(Token::StartQuote),
                    Event::Start(Tag::TableHead | Tag::TableRow) => parsed.tokens.push(Token::StartRow),
                    Event::End(
                        TagEnd::Item | TagEnd::BlockQuote(_) | TagEnd::TableHead | TagEnd::TableRow,
                    ) => {
                        parsed.tokens.push(Token::End);
                    }
                    Event::Rule => parsed.tokens.push(Token::Rule),
                    Event::Start(Tag::Paragraph | Tag::Table(_)) | Event::End(_) => {}
                    other => panic!("unexpected event {other:?} in {markdown:?}"),
                }
            }
        }
    }
    parsed
}

/// Returns the style and link of each non-whitespace character.
fn list_character_formats(text: &RichText) -> Vec<(TextStyle, Option<String>)> {
    let find_format = |index: usize| {
        let span = text.spans.iter().find(|span| span.range.contains(&index));
        span.map(|span| (span.style, span.link.clone())).unwrap_or_default()
    };
    text.text
        .char_indices()
        .filter(|(_, character)| !character.is_whitespace())
        .map(|(index, _)| find_format(index))
        .collect()
}

fn round_trip_formats(text: &RichText) -> Vec<(TextStyle, Option<String>)> {
    let markdown = serialize_markdown(&[Block::Paragraph(text.clone())]);
    parse_markdown(&markdown).texts.iter().flat_map(list_character_formats).collect()
}

proptest! {
    #![proptest_config(Config { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() })]

    #[test]
    fn text_and_structure_survive(blocks in vec(generate_block(), 1..4)) {
        let markdown = serialize_markdown(&blocks);
        prop_assert_eq!(parse_markdown(&markdown).tokens, tokenize_blocks(&blocks), "{:?}", markdown);
    }

    #[test]
    fn every_character_keeps_its_link(text in generate_rich_text(FRAGMENTS)) {
        let list_links = |formats: Vec<(TextStyle, Option<String>)>| formats.into_iter().map(|(_, link)| link).collect::<Vec<_>>();
        prop_assert_eq!(list_links(round_trip_formats(&text)), list_links(list_character_formats(&text)));
    }

    #[test]
    fn space_separated_words_keep_their_style(text in generate_rich_text(&["word ", "(a), ", "「日本」 ", "*x* ", "5% "])) {
        prop_assert_eq!(round_trip_formats(&text), list_character_formats(&text));
    }
}
