//! Joins paragraphs, listings and tables that continue in the next column or on the next page.

use super::table_continuation::try_append_table;
use crate::characters::{ends_sentence, is_cjk, is_hyphen, starts_lowercase};
use crate::element::{Content, Element, Listing, PageLayout, Paragraph, Zone};
use crate::marker::starts_with_caption_label;
use crate::text_edits::append_wrapped;

/// A paragraph indent is 1 em or more.
const MIN_INDENT_EM: f32 = 0.6;
/// Ragged text can leave this much more room than the next word needs.
const MAX_RAGGED_SLACK_EM: f32 = 3.0;
const SPACE_WIDTH_EM: f32 = 0.35;
/// Columns of one text flow have the same width, up to their ragged edges.
const MIN_WIDTH_RATIO: f32 = 0.8;
/// A single line that its paragraph continues below is at most a double-spaced line away.
const MAX_LINE_GAP_EM: f32 = 1.6;
/// A gap this tall inside a sentence holds a picture.
const MIN_PICTURE_HEIGHT_EM: f32 = 6.0;
/// A table that the page break divides ends above the bottom margin by a tall row and a footnote at most.
const MIN_PAGE_END_FRACTION: f32 = 0.7;
/// A gap of one blank line is part of a listing. A larger one separates two listings.
const MAX_CODE_GAP_EM: f32 = 2.0;
/// Indenting a listing again copies it. A limit of a few pages, in bytes, keeps the total time linear.
const MAX_REINDENTED_LENGTH: usize = 10_000;
/// Leading leaves up to half an em between lines.
const MIN_BLANK_LINE_GAP_EM: f32 = 0.7;

/// The position of an element that a later one may continue.
#[derive(Clone, Copy)]
struct OpenElement {
    page_index: usize,
    element_index: usize,
    /// The page of the element's last part, which its `bounds` describe.
    last_page_index: usize,
    /// A caption, table or figure stands between the element and the current position.
    is_interrupted: bool,
}

pub fn join_continued_elements(pages: &mut [PageLayout]) {
    let mut open_paragraph: Option<OpenElement> = None;
    let mut last_element: Option<OpenElement> = None;
    for page_index in 0..pages.len() {
        let page_height = pages[page_index].height;
        let elements = std::mem::take(&mut pages[page_index].elements);
        pages[page_index].elements.reserve_exact(elements.len());
        for mut element in elements {
            if element.zone != Zone::Body {
                pages[page_index].elements.push(element);
                continue;
            }
            let is_joined = [&mut open_paragraph, &mut last_element].into_iter().flatten().any(|open| {
                let target = &mut pages[open.page_index].elements[open.element_index];
                let is_joined = page_index - open.last_page_index <= 1
                    && try_append(target, &mut element, open, page_index, page_height);
                if is_joined {
                    (open.last_page_index, open.is_interrupted) = (page_index, false);
                }
                is_joined
            });
            if is_joined {
                if open_paragraph.is_some_and(|open| !open.is_interrupted) {
                    last_element = open_paragraph.take();
                }
                continue;
            }
            let previous =
                last_element.map(|open| (open, &pages[open.page_index].elements[open.element_index]));
            let interrupted = open_paragraph
                .or(previous.filter(|(_, element)| is_running_text(element)).map(|(open, _)| open));
            open_paragraph = interrupted
                .filter(|open| is_float(&element, &pages[open.page_index].elements[open.element_index]))
                .map(|open| OpenElement { is_interrupted: true, ..open });
            let element_index = pages[page_index].elements.len();
            last_element = Some(OpenElement {
                page_index,
                element_index,
                last_page_index: page_index,
                is_interrupted: false,
            });
            pages[page_index].elements.push(element);
        }
    }
}

fn is_running_text(element: &Element) -> bool {
    element.as_paragraph().is_some_and(|paragraph| {
        paragraph.heading_level.is_none() && !starts_with_caption_label(&paragraph.text.text)
    })
}

/// Whether `element` is a table, caption or label, which can float into the middle of the paragraph `open`.
fn is_float(element: &Element, open: &Element) -> bool {
    match (&element.content, open.as_paragraph()) {
        (Content::Table { .. }, _) => true,
        (Content::Paragraph(paragraph), Some(open)) => {
            paragraph.heading_level.is_none()
                && (starts_with_caption_label(&paragraph.text.text)
                    || open.font.is_larger_than(&paragraph.font))
        }
        _ => false,
    }
}

/// Moves the content of `next` to the end of `target` if it continues there.
fn try_append(
    target: &mut Element,
    next: &mut Element,
    open: &OpenElement,
    page_index: usize,
    page_height: f32,
) -> bool {
    let reaches_page_end = target.bounds.bottom >= MIN_PAGE_END_FRACTION * page_height;
    let is_next_page = page_index > open.last_page_index;
    let is_next_column =
        is_next_page || (next.bounds.top < target.bounds.bottom && next.bounds.left >= target.bounds.right);
    let gap = next.bounds.top - target.bounds.bottom;
    let has_same_measure = target.column.width().min(next.column.width())
        >= MIN_WIDTH_RATIO * target.column.width().max(next.column.width());
    let is_below = target.column == next.column && next.bounds.top > target.bounds.top;
    let indent_change = next.get_indent() - target.get_indent();
    let is_joined = match (&mut target.content, &mut next.content) {
        (Content::Paragraph(first), Content::Paragraph(second)) => {
            let is_picture_between = first.line_count > 1 && gap >= MIN_PICTURE_HEIGHT_EM * second.font.size;
            let is_adjacent = is_next_column
                || open.is_interrupted
                || (is_below && (is_picture_between || gap <= MAX_LINE_GAP_EM * second.font.size));
            // A displayed formula or quotation is indented.
            let is_displayed = second.has_tab_gap
                || (!is_next_column && indent_change > first.text_indent + MIN_INDENT_EM * second.font.size);
            // Scripts without letter case give no other sign that a loosely spaced line continues.
            let is_caseless_wrap = is_below
                && gap <= MAX_LINE_GAP_EM * second.font.size
                && second.text.text.starts_with(is_cjk)
                && !ends_sentence(&first.text.text)
                && indent_change < MIN_INDENT_EM * second.font.size;
            let is_flow_break = ((is_next_column && has_same_measure && first.line_count > 1)
                || is_caseless_wrap)
                && !open.is_interrupted;
            let is_continued =
                is_adjacent && !is_displayed && continues_paragraph(first, second, is_flow_break);
            if is_continued {
                append_wrapped(&mut first.text, std::mem::take(&mut second.text));
                first.line_count += second.line_count;
                first.last_line_room = second.last_line_room;
            }
            is_continued
        }
        (Content::Code(first), Content::Code(second)) => {
            let is_continued =
                is_next_column || (gap <= MAX_CODE_GAP_EM * second.font_size && target.column == next.column);
            let is_continued = is_continued
                && (first.count_spaces(-indent_change) == 0 || first.text.len() <= MAX_REINDENTED_LENGTH);
            if is_continued {
                let has_blank_line = !is_next_column && gap > MIN_BLANK_LINE_GAP_EM * second.font_size;
                append_listing(first, second, has_blank_line, indent_change);
            }
            is_continued
        }
        (
            Content::Table { table, column_edges },
            Content::Table { table: next_table, column_edges: next_edges },
        ) => is_next_page && try_append_table(table, column_edges, next_table, next_edges, reaches_page_end),
        _ => false,
    };
    if is_joined {
        let is_code = matches!(target.content, Content::Code(_));
        let target_indent = target.get_indent() + if is_code { indent_change.min(0.0) } else { 0.0 };
        target.column = next.column;
        target.bounds = plainleaf_model::Rect { left: next.column.left + target_indent, ..next.bounds };
    }
    is_joined
}

/// `indent_change` is how far `next` starts to the right of `listing`.
fn append_listing(listing: &mut Listing, next: &Listing, has_blank_line: bool, indent_change: f32) {
    let indent_lines = |text: &str, space_count: usize| {
        text.split_inclusive('\n')
            .map(|line| if line == "\n" { line.to_owned() } else { " ".repeat(space_count) + line })
            .collect::<String>()
    };
    let outdent = listing.count_spaces(-indent_change);
    if outdent > 0 {
        listing.text = indent_lines(&listing.text, outdent);
    }
    listing.text.push_str(if has_blank_line { "\n\n" } else { "\n" });
    listing.text.push_str(&indent_lines(&next.text, listing.count_spaces(indent_change)));
}

/// `is_flow_break` states that `first` ends a column and `second` starts the next one of the same width.
fn continues_paragraph(first: &Paragraph, second: &Paragraph, is_flow_break: bool) -> bool {
    let is_compatible = first.heading_level.is_none()
        && second.heading_level.is_none()
        && first.last_line_room <= second.first_word_width + MAX_RAGGED_SLACK_EM * second.font.size
        && !(first.has_tab_gap && first.line_count == 1)
        && !first.is_contents_entry
        && !second.is_contents_entry
        && second.marker.is_none()
        && first.font.has_size_of(&second.font)
        && !starts_with_caption_label(&second.text.text);
    if !is_compatible {
        return false;
    }
    let is_sentence_open = !ends_sentence(&first.text.text);
    if is_sentence_open && (starts_lowercase(&second.text.text) || first.text.text.ends_with(is_hyphen)) {
        return true;
    }
    let is_indented = second.first_line_indent >= MIN_INDENT_EM * second.font.size;
    // A sentence that ends exactly with a full line ends a paragraph less often than not.
    let is_wrapped = second.line_count > 1
        && first.last_line_room <= second.first_word_width + SPACE_WIDTH_EM * second.font.size;
    let has_same_font = (first.font.id, first.font.is_bold) == (second.font.id, second.font.is_bold);
    let starts_emphasized =
        second.text.spans.first().is_some_and(|span| span.range.start == 0 && span.style.is_bold);
    is_flow_break
        && !is_indented
        && !starts_emphasized
        && has_same_font
        && (is_sentence_open || (is_wrapped && first.marker.is_none()))
}
