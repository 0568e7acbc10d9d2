//! Finds the paragraphs, listings and tables that continue in the next column or on the next page.

use plainleaf_model::Rect;
use plainleaf_tables::MAX_PAGE_START_SHARE;

use super::table_continuation::try_append_table;
use super::text_continuation::{try_append_listing, try_append_paragraph};
use crate::element::{Content, Element, PageLayout, Zone};
use crate::marker::starts_with_caption_label;

/// Columns of one text flow have the same width, up to their ragged edges.
const MIN_WIDTH_RATIO: f32 = 0.8;
/// A table that the page break divides ends above the bottom margin by a tall row and a footnote at most.
pub const MIN_PAGE_END_FRACTION: f32 = 0.7;

/// Where an element stands relative to the one that it may continue.
pub struct Transition {
    /// The element starts the next column or page.
    pub is_next_column: bool,
    /// The element stands further down in the same column, after a gap of this height.
    pub gap_below: Option<f32>,
    /// A caption, table or label stands between the elements.
    pub is_interrupted: bool,
    pub has_same_measure: bool,
    /// How much further the element is indented in its column.
    pub indent_change: f32,
}

/// The position of an element that a later one may continue.
#[derive(Clone, Copy)]
struct OpenElement {
    page_index: usize,
    element_index: usize,
    /// The page of the element's last part, which its `bounds` describe.
    last_page_index: usize,
}

#[derive(Default)]
struct Flow {
    last: Option<OpenElement>,
    /// The paragraph before `last` and the other floats that directly precede the current position.
    interrupted: Option<OpenElement>,
}

pub fn join_continued_elements(pages: &mut [PageLayout]) {
    let mut flow = Flow::default();
    let mut pending_elements = Vec::new();
    for page_index in 0..pages.len() {
        pending_elements.append(&mut pages[page_index].elements);
        for element in pending_elements.drain(..) {
            if element.zone == Zone::Body {
                flow.push_element(pages, page_index, element);
            } else {
                pages[page_index].elements.push(element);
            }
        }
    }
}

impl Flow {
    fn push_element(&mut self, pages: &mut [PageLayout], page_index: usize, mut element: Element) {
        if let Some(open) = self.interrupted
            && try_append(pages, open, &mut element, page_index, true)
        {
            *self =
                Self { last: Some(OpenElement { last_page_index: page_index, ..open }), interrupted: None };
        } else if let Some(open) = self.last
            && try_append(pages, open, &mut element, page_index, false)
        {
            self.last = Some(OpenElement { last_page_index: page_index, ..open });
        } else {
            let is_interruption =
                |open: &OpenElement| is_float(&element, &pages[open.page_index].elements[open.element_index]);
            self.interrupted = self.interrupted.filter(is_interruption).or(self.last.filter(is_interruption));
            let element_index = pages[page_index].elements.len();
            self.last = Some(OpenElement { page_index, element_index, last_page_index: page_index });
            pages[page_index].elements.push(element);
        }
    }
}

/// Whether `element` is a table, caption or label, which can float into the middle of the paragraph `open`.
fn is_float(element: &Element, open: &Element) -> bool {
    let Some(open) = open.as_paragraph().filter(|open| open.heading_level.is_none()) else {
        return false;
    };
    let can_float = match &element.content {
        Content::Table { .. } => true,
        Content::Paragraph(paragraph) => {
            paragraph.heading_level.is_none()
                && (open.font.is_larger_than(&paragraph.font)
                    || starts_with_caption_label(&paragraph.text.text))
        }
        Content::Code(_) => false,
    };
    can_float && !starts_with_caption_label(&open.text.text)
}

/// Moves the content of `next`, on the page at `page_index`, to the end of `open` if it continues there.
fn try_append(
    pages: &mut [PageLayout],
    open: OpenElement,
    next: &mut Element,
    page_index: usize,
    is_interrupted: bool,
) -> bool {
    if page_index - open.last_page_index > 1 {
        return false;
    }
    let page_height = pages[open.last_page_index].height;
    let starts_page = next.bounds.top <= MAX_PAGE_START_SHARE * pages[page_index].height;
    let target = &mut pages[open.page_index].elements[open.element_index];
    let is_next_page = page_index > open.last_page_index;
    let transition = measure_transition(target, next, is_next_page, is_interrupted);
    let mut indent = target.get_indent();
    let is_joined = match (&mut target.content, &mut next.content) {
        (Content::Paragraph(first), Content::Paragraph(second)) => {
            try_append_paragraph(first, second, &transition)
        }
        (Content::Code(first), Content::Code(second)) => {
            indent += transition.indent_change.min(0.0);
            try_append_listing(first, second, &transition)
        }
        (Content::Table(first), Content::Table(second)) => {
            let is_at_page_break = starts_page && target.bounds.bottom >= MIN_PAGE_END_FRACTION * page_height;
            is_next_page && try_append_table(first, second, is_at_page_break)
        }
        _ => false,
    };
    if is_joined {
        target.column = next.column;
        target.bounds = Rect { left: next.column.left + indent, ..next.bounds };
    }
    is_joined
}

fn measure_transition(
    first: &Element,
    second: &Element,
    is_next_page: bool,
    is_interrupted: bool,
) -> Transition {
    let is_beside = second.bounds.top < first.bounds.bottom && second.bounds.left >= first.bounds.right;
    let is_below = !is_next_page && first.column == second.column && second.bounds.top > first.bounds.top;
    let (first_width, second_width) = (first.column.width(), second.column.width());
    Transition {
        is_next_column: is_next_page || is_beside,
        gap_below: is_below.then_some(second.bounds.top - first.bounds.bottom),
        is_interrupted,
        has_same_measure: first_width.min(second_width) >= MIN_WIDTH_RATIO * first_width.max(second_width),
        indent_change: second.get_indent() - first.get_indent(),
    }
}
