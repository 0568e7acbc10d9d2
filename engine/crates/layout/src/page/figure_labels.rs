//! Joins the labels of a chart or diagram, each of which would otherwise be a paragraph.

use plainleaf_model::{Rect, ShapeKind, StructureRole, WHITE};

use super::figures::MAX_LABEL_WIDTH_EM;
use super::lines::PageLines;
use crate::characters::{ends_sentence, is_checkbox};
use crate::element::{Content, Element, Font, Paragraph, Zone};
use crate::marker::{
    MarkerKind, SHAPE_BULLET, starts_with_caption_label, starts_with_figure_label, starts_with_note_word,
};
use crate::text_edits::append_text;

/// Two short paragraphs beside a picture are as likely to be a name and a title.
const MIN_LABEL_COUNT: usize = 3;
/// A label of three lines is shorter than this, in bytes.
const MAX_LABEL_LENGTH: usize = 120;
/// An axis title stands beyond the tick labels, about three lines from the drawing.
const MAX_LABEL_DISTANCE_EM: f32 = 3.0;
/// A graphic that covers more of the page is its background.
const MAX_GRAPHIC_AREA_FRACTION: f32 = 0.5;
/// The labels and subcaptions of a figure's other parts can stand between a label and the caption.
const MAX_CAPTION_DISTANCE: usize = 40;
/// Bounds the comparison of labels with graphics, which keeps a page of any density linear in time.
const MAX_FIGURE_COUNT: usize = 32;

pub fn join_figure_labels(elements: &mut Vec<Element>, page_lines: &PageLines, body_font: &Font) {
    if page_lines.page.shapes.is_empty() {
        return;
    }
    let (mut start, mut figure_count) = (0, 0);
    while start < elements.len() && figure_count < MAX_FIGURE_COUNT {
        // The value of a bar stays with its name, also when that is too long for a label.
        if start > 0 && is_value_beside(&elements[start], &elements[start - 1].bounds) {
            start += 1;
        }
        let count = elements[start..].iter().take_while(|element| has_label_form(element, body_font)).count();
        let mut end = start + count;
        if count >= MIN_LABEL_COUNT {
            figure_count += 1;
            let has_caption =
                elements[..start].last().is_some_and(is_figure_caption) || precedes_caption(&elements[end..]);
            if let Some(area) =
                find_figure_area(page_lines, &elements[start..end], has_caption, body_font.size)
            {
                let joined = join_labels_in_area(elements.drain(start..end).collect(), area);
                end = start + joined.len();
                elements.splice(start..start, joined);
            }
        }
        start = end + 1;
    }
}

/// A label is a row of numbers, or a short phrase that is no more prominent than the text.
fn has_label_form(element: &Element, body_font: &Font) -> bool {
    let Some(paragraph) = element.as_paragraph() else { return false };
    let (text, font) = (&paragraph.text.text, &paragraph.font);
    if text.len() > MAX_LABEL_LENGTH || !matches!(element.zone, Zone::Body | Zone::Figure) {
        return false;
    }
    // The name of a bar can be long, but is then in small regular type.
    let is_short = element.bounds.width() <= MAX_LABEL_WIDTH_EM * body_font.size
        || paragraph.has_tab_gap
        || (body_font.is_larger_than(font) && !font.is_bold);
    let is_title = font.is_larger_than(body_font)
        || (font.is_bold && !body_font.is_bold && font.has_size_of(body_font))
        || matches!(paragraph.role, Some(StructureRole::Title | StructureRole::Heading(_)));
    // The keys of a legend look like bullets, and decimal fractions like clause numbers.
    let is_list_item = paragraph.marker.is_some_and(|marker| {
        !matches!(marker.kind, MarkerKind::Bullet(SHAPE_BULLET) | MarkerKind::Multilevel { .. })
    });
    let is_phrase = is_short && !is_title && !has_other_role(paragraph);
    // A prominent digit or two number a chapter or a step, and a leader belongs to an index.
    let is_number_row =
        text.len() > 2 && is_value(paragraph) && text.contains(char::is_numeric) && !text.contains("..");
    !is_list_item && (is_phrase || is_number_row)
}

fn has_other_role(paragraph: &Paragraph) -> bool {
    let text = &paragraph.text.text;
    paragraph.is_contents_entry
        || (ends_sentence(text) && text.contains(char::is_alphabetic))
        || text.contains(is_checkbox)
        || starts_with_caption_label(text)
        || starts_with_note_word(text)
}

/// Whether `paragraph` has only numbers, with one letter at most for a unit or a variable.
fn is_value(paragraph: &Paragraph) -> bool {
    paragraph.text.text.matches(char::is_alphabetic).nth(1).is_none()
}

fn is_value_beside(element: &Element, name: &Rect) -> bool {
    element.bounds.left > name.right
        && element.bounds.vertical_overlap(name) > 0.0
        && element.as_paragraph().is_some_and(is_value)
}

fn is_figure_caption(element: &Element) -> bool {
    element.as_paragraph().is_some_and(|paragraph| starts_with_figure_label(&paragraph.text.text))
}

fn precedes_caption(following: &[Element]) -> bool {
    let is_caption_or_text = |element: &&Element| {
        is_figure_caption(element) || element.as_paragraph().is_some_and(Paragraph::is_prose)
    };
    following.iter().take(MAX_CAPTION_DISTANCE).find(is_caption_or_text).is_some_and(is_figure_caption)
}

/// Returns the area around the graphics among `labels`, if they form a figure: one with a caption,
/// a drawing of many parts, or any drawing whose labels are half values.
fn find_figure_area(page_lines: &PageLines, labels: &[Element], has_caption: bool, em: f32) -> Option<Rect> {
    let page = page_lines.page;
    let distance = MAX_LABEL_DISTANCE_EM * em;
    let reach = Rect::enclose(labels.iter().map(|label| label.bounds))?.expand(distance);
    let is_near = |bounds: &Rect| {
        bounds.intersects(&reach) && bounds.area() < MAX_GRAPHIC_AREA_FRACTION * page.width * page.height
    };
    let is_drawn = |kind: ShapeKind| match kind {
        ShapeKind::Path => true,
        ShapeKind::FilledRectangle { color } => color != WHITE,
        ShapeKind::Image => has_caption,
    };
    let shapes = page.shapes.iter().filter(|shape| is_drawn(shape.kind));
    let shape_area = Rect::enclose(shapes.map(|shape| page_lines.mirror(shape.bounds)).filter(is_near))?;
    let rules = page.rules.iter().map(|rule| page_lines.mirror(rule.bounds)).filter(is_near);
    let value_count = labels.iter().filter_map(Element::as_paragraph).filter(|label| is_value(label)).count();
    let is_figure = has_caption
        || 2 * value_count >= labels.len()
        || labels.iter().any(|label| label.zone == Zone::Figure);
    is_figure.then(|| rules.fold(shape_area, |area, rule| area.union(&rule)).expand(distance))
}

fn join_labels_in_area(labels: Vec<Element>, area: Rect) -> Vec<Element> {
    let is_inside = |label: &Element| area.intersects(&label.bounds);
    let mut result = Vec::new();
    let mut remaining = labels.into_iter();
    while let Some(mut first) = remaining.next() {
        let later_count =
            remaining.as_slice().iter().take_while(|next| is_inside(&first) && is_inside(next)).count();
        if later_count + 1 >= MIN_LABEL_COUNT {
            append_labels(&mut first, remaining.by_ref().take(later_count));
        }
        result.push(first);
    }
    result
}

/// A semicolon shows where a label of several words starts and ends, except before the value beside it.
fn append_labels(first: &mut Element, later_labels: impl Iterator<Item = Element>) {
    let Content::Paragraph(joined) = &mut first.content else { return };
    let is_phrase = |label: &Paragraph| label.text.text.contains([' ', '\n']) && !is_value(label);
    let (mut previous_bounds, mut follows_phrase) = (first.bounds, is_phrase(joined));
    let mut follows_name = !is_value(joined);
    for element in later_labels {
        let completes_name = follows_name && is_value_beside(&element, &previous_bounds);
        let Element { bounds, content: Content::Paragraph(label), .. } = element else { continue };
        let needs_semicolon = (follows_phrase || is_phrase(&label)) && !completes_name;
        joined.text.text.push_str(if needs_semicolon { "; " } else { " " });
        (previous_bounds, follows_phrase) = (bounds, completes_name || is_phrase(&label));
        follows_name = !is_value(&label);
        joined.line_count += label.line_count;
        append_text(&mut joined.text, label.text);
        first.bounds = first.bounds.union(&bounds);
    }
    joined.text.text = joined.text.text.replace('\n', " ");
    (joined.marker, first.zone) = (None, Zone::Figure);
}
