//! Turns elements into the document's blocks, nesting list items by their indents and labels.

use plainleaf_model::{Block, List, ListItem, ListMarker, Page, RichText, Table};

use crate::element::{Content, Element, PageLayout, PageTable, Paragraph, Zone};
use crate::marker::{Delimiter, Marker, MarkerKind, is_bullet_glyph, parse_marker};
use crate::text_edits::{map_span_offsets, update_styles};

/// Labels of one level can differ by the width of a digit when they are right-aligned.
const INDENT_TOLERANCE_EM: f32 = 0.8;
/// Word processors offer nine levels.
const MAX_LIST_DEPTH: usize = 9;

/// A list that later items can still join.
struct OpenList {
    list: List,
    /// The label of the last item.
    marker: Marker,
    /// The distances of the last item's label and text from the left edge of its column.
    marker_indent: f32,
    text_indent: f32,
}

struct BlockBuilder {
    pages: Vec<Page>,
    /// From the outermost list to the innermost.
    open_lists: Vec<OpenList>,
    /// The page where the outermost open list starts.
    list_page_index: usize,
    /// Footnotes and margin text that wait for the open list to end.
    deferred_blocks: Vec<Block>,
}

/// Moves the elements out of `layouts`, and returns a page for each.
pub fn build_blocks(layouts: &mut [PageLayout]) -> Vec<Page> {
    let pages = layouts.iter().map(|layout| Page { method: layout.method, blocks: Vec::new() }).collect();
    let mut builder =
        BlockBuilder { pages, open_lists: Vec::new(), list_page_index: 0, deferred_blocks: Vec::new() };
    for (page_index, layout) in layouts.iter_mut().enumerate() {
        let mut elements = std::mem::take(&mut layout.elements).into_iter().peekable();
        while let Some(element) = elements.next() {
            let next_marker = elements.peek().and_then(|next| next.as_paragraph()?.marker);
            builder.push_element(element, next_marker, page_index);
        }
    }
    builder.close_lists(0);
    builder.pages
}

impl BlockBuilder {
    fn push_element(&mut self, element: Element, next_marker: Option<Marker>, page_index: usize) {
        let indent = element.get_indent();
        let is_in_flow = element.zone == Zone::Body;
        let (block, em) = match element.content {
            Content::Paragraph(paragraph) => match (paragraph.heading_level, paragraph.marker) {
                (Some(level), _) => (Block::Heading { level, text: format_heading(paragraph.text) }, None),
                (None, Some(marker))
                    if (is_in_flow || is_margin_bullet(marker, element.zone))
                        && is_list_label(marker, &paragraph)
                        && !self.is_note_mark(marker, next_marker) =>
                {
                    return self.push_item(paragraph, marker, indent, page_index);
                }
                _ => (Block::Paragraph(paragraph.text), Some(paragraph.font.size)),
            },
            Content::Code(listing) => {
                (Block::Code { language: None, text: listing.text }, Some(listing.font_size))
            }
            Content::Table(PageTable { mut table, has_title, .. }) => {
                if has_title {
                    self.close_lists(0);
                    let title = table.rows.remove(0).into_iter().filter(|cell| !cell.text.is_empty());
                    self.get_current_blocks(page_index).extend(title.map(Block::Paragraph));
                }
                (Block::Table(format_table(table)), None)
            }
        };
        if !is_in_flow && em.is_some() && !self.open_lists.is_empty() {
            return self.deferred_blocks.push(block);
        }
        // A paragraph that lines up with an item's text continues that item.
        let is_aligned = |open: &OpenList| {
            em.is_some_and(|em| {
                indent > open.marker_indent + INDENT_TOLERANCE_EM * em
                    && indent >= open.text_indent - INDENT_TOLERANCE_EM * em
                    && (matches!(block, Block::Code { .. })
                        || indent <= open.text_indent + INDENT_TOLERANCE_EM * em)
            })
        };
        self.close_lists(self.open_lists.iter().rposition(is_aligned).map_or(0, |index| index + 1));
        self.get_current_blocks(page_index).push(block);
    }

    /// An asterisk is a bullet only next to another one.
    fn is_note_mark(&self, marker: Marker, next_marker: Option<Marker>) -> bool {
        marker == Marker::bullet('*')
            && next_marker != Some(marker)
            && !self.open_lists.iter().any(|open| open.marker == marker)
    }

    fn push_item(&mut self, paragraph: Paragraph, marker: Marker, indent: f32, page_index: usize) {
        let marker_indent = indent + paragraph.first_line_indent;
        let text_indent = indent + paragraph.text_indent;
        let depth = self.find_depth(marker, marker_indent, INDENT_TOLERANCE_EM * paragraph.font.size);
        let is_same_list =
            self.open_lists.get(depth).is_some_and(|open| open.marker.is_bullet() == marker.is_bullet());
        self.close_lists(depth + usize::from(is_same_list));
        if self.open_lists.is_empty() {
            self.list_page_index = page_index;
        }
        let mut list = if is_same_list {
            self.open_lists.pop().map(|open| open.list).unwrap_or_default()
        } else {
            List::default()
        };
        list.items.push(create_item(paragraph, marker));
        self.open_lists.push(OpenList { list, marker, marker_indent, text_indent });
    }

    /// Returns the 0-based nesting depth of an item.
    fn find_depth(&self, marker: Marker, marker_indent: f32, tolerance: f32) -> usize {
        let lists = &self.open_lists;
        if let Some(depth) = lists.iter().rposition(|open| is_successor(open.marker, marker)) {
            return depth;
        }
        let is_aligned = |open: &OpenList| (open.marker_indent - marker_indent).abs() <= tolerance;
        if let Some(depth) =
            lists.iter().rposition(|open| open.marker.kind == marker.kind && is_aligned(open))
        {
            return depth;
        }
        // Without an indent, a new kind of label still starts a sublist of a numbered item.
        let is_parent = |open: &OpenList| {
            marker_indent > open.marker_indent + tolerance
                || (is_aligned(open) && !open.marker.is_bullet() && marker.ordinal <= 1)
        };
        lists.iter().rposition(is_parent).map_or(0, |depth| depth + 1).min(MAX_LIST_DEPTH - 1)
    }

    fn get_current_blocks(&mut self, page_index: usize) -> &mut Vec<Block> {
        match self.open_lists.last_mut().and_then(|open| open.list.items.last_mut()) {
            Some(item) => &mut item.blocks,
            None => &mut self.pages[page_index].blocks,
        }
    }

    /// Closes the innermost lists until `remaining_count` are open.
    fn close_lists(&mut self, remaining_count: usize) {
        while self.open_lists.len() > remaining_count
            && let Some(open) = self.open_lists.pop()
        {
            self.get_current_blocks(self.list_page_index).push(Block::List(open.list));
            if self.open_lists.is_empty() {
                self.pages[self.list_page_index].blocks.append(&mut self.deferred_blocks);
            }
        }
    }
}

/// Clause and citation numbers stay literal text, and so does a dash that encloses the text with another.
fn is_list_label(marker: Marker, paragraph: &Paragraph) -> bool {
    match marker.kind {
        MarkerKind::Bullet(glyph) => !paragraph.text.text.ends_with(glyph),
        MarkerKind::Multilevel { .. } | MarkerKind::Decimal(Delimiter::Brackets) => false,
        _ => parse_marker(paragraph.get_first_word()) == Some(marker),
    }
}

/// A list can reach into the margin of a page, where a dash or asterisk is more likely an ornament or a note.
fn is_margin_bullet(marker: Marker, zone: Zone) -> bool {
    matches!(marker.kind, MarkerKind::Bullet(glyph) if is_bullet_glyph(glyph)) && zone != Zone::Footnote
}

/// Whether `next` is the label after `previous`. "i." follows "h.", and "v." and "x." follow Roman numerals.
fn is_successor(previous: Marker, next: Marker) -> bool {
    match (previous.kind, next.kind) {
        (MarkerKind::Bullet(_), _) => false,
        (MarkerKind::Letter { .. }, MarkerKind::Roman { .. }) => (previous.ordinal, next.ordinal) == (8, 1),
        (MarkerKind::Roman { .. }, MarkerKind::Letter { .. }) => {
            matches!((previous.ordinal, next.ordinal), (1, 10) | (4, 22) | (9, 24))
        }
        _ => previous.kind == next.kind && next.ordinal == previous.ordinal + 1,
    }
}

fn create_item(mut paragraph: Paragraph, marker: Marker) -> ListItem {
    let label = paragraph.get_first_word();
    let (marker, label_length) = match marker.kind {
        MarkerKind::Bullet(glyph) => {
            let text = &paragraph.text.text;
            (ListMarker::Bullet, text.len() - text.strip_prefix(glyph).unwrap_or(text).trim_start().len())
        }
        MarkerKind::Decimal(Delimiter::Period) if !label.starts_with('0') => {
            (ListMarker::Number(marker.ordinal), label.len() + 1)
        }
        _ => (ListMarker::Label(label.to_owned()), label.len() + 1),
    };
    remove_prefix(&mut paragraph.text, label_length);
    ListItem { marker, blocks: vec![Block::Paragraph(paragraph.text)] }
}

fn remove_prefix(text: &mut RichText, length: usize) {
    let length = length.min(text.text.len());
    text.text.drain(..length);
    map_span_offsets(text, |offset| offset.saturating_sub(length));
}

/// A heading is one line, and its level replaces the weight and slant that set it apart.
fn format_heading(mut text: RichText) -> RichText {
    let italic_length: usize =
        text.spans.iter().filter(|span| span.style.is_italic).map(|span| span.range.len()).sum();
    let is_italic = 2 * italic_length > text.text.len();
    update_styles(&mut text, |style| {
        style.is_bold = false;
        style.is_italic &= !is_italic;
    });
    RichText { text: text.text.replace('\n', " "), ..text }
}

/// A header row is displayed in bold anyway.
fn format_table(mut table: Table) -> Table {
    for cell in table.rows.iter_mut().take(1).flatten() {
        update_styles(cell, |style| style.is_bold = false);
    }
    table
}
