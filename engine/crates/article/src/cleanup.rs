//! Removes the clutter that only shows in the converted text.

use plainleaf_model::{Block, RichText};
use url::Url;

use crate::tree::measure_text;

const MAX_LEVEL: u8 = 6;
/// Longer text is not a label, a date line or a call to action.
const MAX_LABEL_LENGTH: usize = 30;
const MAX_DATE_LINE_LENGTH: usize = 70;
const MAX_CALL_TO_ACTION_LENGTH: usize = 160;
/// The share of a line that has to be link text for the line to be a link.
const MIN_LINK_PERCENT: usize = 80;

const LABELS: &[&str] = &[
    "advertisement",
    "advert",
    "anzeige",
    "werbung",
    "publicité",
    "publicidad",
    "publicidade",
    "pubblicità",
    "реклама",
    "sponsored",
    "share",
    "share this",
    "share this article",
    "like this",
    "loading",
    "don't miss",
    "you may also like",
    "you might also like",
    "story continues below",
    "article continues below",
];
/// These introduce a link to another article.
const CROSS_REFERENCE_PREFIXES: &[&str] =
    &["read", "also read", "related", "see also", "more", "watch", "also"];
const CALL_TO_ACTION_PREFIXES: &[&str] = &[
    "follow ",
    "sign up ",
    "subscribe ",
    "click here",
    "filed under",
    "posted in ",
    "tags:",
    "share this",
    "like us ",
    "©",
];

/// `host` is the page's own host name.
pub(crate) fn clean_blocks(mut blocks: Vec<Block>, title: Option<&str>, host: Option<&str>) -> Vec<Block> {
    blocks.retain(|block| !is_clutter_block(block, title, host));
    let leading_count = blocks.iter().take_while(|block| is_edge_clutter(block)).count();
    blocks.drain(..leading_count);
    while blocks.pop_if(|block| is_edge_clutter(block) || is_closing_clutter(block)).is_some() {}
    start_headings_at_level_two(&mut blocks);
    blocks
}

pub(crate) fn ends_sentence(text: &str) -> bool {
    let unquoted = text.trim_end_matches(['"', '\'', '”', '’', '»', '」', ')']);
    unquoted.ends_with(['.', '!', '?', ':', '…', '。', '！', '？', '।', '؟'])
}

fn is_clutter_block(block: &Block, title: Option<&str>, host: Option<&str>) -> bool {
    match block {
        Block::Heading { text, .. } => {
            Some(text.text.as_str()) == title || is_label(text) || is_cross_reference(text)
        }
        Block::Paragraph(text) => {
            Some(text.text.as_str()) == title
                || is_label(text)
                || is_cross_reference(text)
                || is_site_link(text, host)
        }
        Block::List(list) => {
            list.items.iter().flat_map(|item| &item.blocks).all(|block| is_clutter_block(block, title, host))
        }
        Block::Quote(blocks) => blocks.is_empty(),
        Block::Table(_) | Block::Code { .. } | Block::ThematicBreak => false,
    }
}

/// Clutter before the first paragraph or after the last one.
fn is_edge_clutter(block: &Block) -> bool {
    match block {
        Block::Paragraph(text) => is_date_line(text),
        Block::ThematicBreak => true,
        _ => false,
    }
}

fn is_closing_clutter(block: &Block) -> bool {
    match block {
        Block::Heading { .. } => true,
        Block::Paragraph(text) => {
            text.text.len() <= MAX_CALL_TO_ACTION_LENGTH
                && CALL_TO_ACTION_PREFIXES.iter().any(|prefix| starts_with_ignoring_case(&text.text, prefix))
                && (count_link_length(text) > 0 || !ends_sentence(&text.text))
        }
        _ => false,
    }
}

fn is_label(text: &RichText) -> bool {
    text.text.len() <= MAX_LABEL_LENGTH
        && LABELS.contains(
            &text.text.trim_matches(|character: char| !character.is_alphanumeric()).to_lowercase().as_str(),
        )
}

/// "Updated Nov 20, 2019 01:41 PM".
fn is_date_line(text: &RichText) -> bool {
    let has_time = text
        .text
        .as_bytes()
        .windows(4)
        .any(|window| matches!(window, [b'0'..=b'9', b':', b'0'..=b'5', b'0'..=b'9']));
    let has_verb =
        ["published", "updated", "posted"].iter().any(|verb| text.text.to_lowercase().contains(verb));
    text.text.len() <= MAX_DATE_LINE_LENGTH && (has_verb && (has_time || !ends_sentence(&text.text)))
}

/// "Read more: [headline]".
fn is_cross_reference(text: &RichText) -> bool {
    let Some((label, headline)) = text.text.split_once(':') else { return false };
    label.len() <= MAX_LABEL_LENGTH
        && CROSS_REFERENCE_PREFIXES.iter().any(|prefix| starts_with_ignoring_case(label, prefix))
        && count_link_length(text) * 100 >= measure_text(headline).max(1) * MIN_LINK_PERCENT
}

/// A line that only links to the same site is navigation. One that links elsewhere is a source or a download,
/// unless it is a headline in capitals or a sharing link.
fn is_site_link(text: &RichText, host: Option<&str>) -> bool {
    let is_own_link = |link: &str| Url::parse(link).is_ok_and(|url| url.host_str() == host);
    let is_capitalized_headline = || {
        text.text.len() > MAX_LABEL_LENGTH
            && text.text.contains(char::is_uppercase)
            && !text.text.contains(char::is_lowercase)
    };
    count_link_length(text) * 100 >= measure_text(&text.text) * MIN_LINK_PERCENT
        && (text.spans.iter().filter_map(|span| span.link.as_deref()).all(is_own_link)
            || is_capitalized_headline()
            || starts_with_ignoring_case(&text.text, "share "))
}

fn count_link_length(text: &RichText) -> usize {
    let links = text.spans.iter().filter(|span| span.link.is_some());
    links.map(|span| measure_text(&text.text[span.range.clone()])).sum()
}

fn starts_with_ignoring_case(text: &str, prefix: &str) -> bool {
    text.get(..prefix.len()).is_some_and(|start| start.eq_ignore_ascii_case(prefix))
}

fn start_headings_at_level_two(blocks: &mut [Block]) {
    let mut levels: Vec<&mut u8> = blocks
        .iter_mut()
        .filter_map(|block| if let Block::Heading { level, .. } = block { Some(level) } else { None })
        .collect();
    let top_level = levels.iter().map(|level| **level).min().unwrap_or(0);
    for level in &mut levels {
        **level = (**level - top_level + 2).min(MAX_LEVEL);
    }
}
