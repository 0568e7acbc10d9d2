//! Turns a stack of lines into paragraphs and code blocks.

use plainleaf_model::Rect;

use super::breaks::{Break, classify_breaks};
use super::code::{format_code, is_code_line};
use super::contents::is_contents_entry;
use super::inline_text::TextBuilder;
use super::stack_lines::StackLines;

use super::lines::{Line, PageLines};
use crate::element::{Content, Element, Font, MIN_INDENT_EM, Paragraph, Zone};

/// An underline runs through the descenders.
const MAX_UNDERLINE_OFFSET_EM: f32 = 0.35;
/// An underline can skip the descenders.
const MIN_UNDERLINED_FRACTION: f32 = 0.8;
/// Bounds the search for an underline, which keeps a page of any density linear in time.
const MAX_UNDERLINE_CANDIDATE_COUNT: usize = 128;
/// A shorter line is a label, however much of its column it fills.
const MIN_FULL_LINE_WIDTH_EM: f32 = 8.0;

pub fn push_stack_elements(
    stack: &StackLines,
    zone: Zone,
    is_code_marked: bool,
    elements: &mut Vec<Element>,
) {
    let mut breaks = classify_breaks(stack);
    let is_code = find_code_lines(stack, &breaks, is_code_marked);
    for index in 1..breaks.len() {
        if is_code[index] || is_code[index - 1] {
            breaks[index] = if is_code[index] == is_code[index - 1] { Break::Hard } else { Break::Paragraph };
        }
    }
    let mut start = 0;
    for run in breaks.chunk_by(|_, next| *next != Break::Paragraph) {
        let lines = &stack.lines[start..start + run.len()];
        let bounds = lines.iter().fold(lines[0].bounds, |bounds, line| bounds.union(&line.bounds));
        let content = if is_code[start] {
            Content::Code(format_code(stack.page_lines, lines, bounds.left))
        } else {
            Content::Paragraph(build_paragraph(stack, lines, run, bounds, is_code_marked))
        };
        elements.push(Element { bounds, column: stack.column, zone, content });
        start += run.len();
    }
}

/// A fixed-pitch line is inline code, such as a long URL, when a line of prose wraps into it.
fn find_code_lines(stack: &StackLines, breaks: &[Break], is_code_marked: bool) -> Vec<bool> {
    let mut is_code = vec![false; stack.lines.len()];
    for (index, line) in stack.lines.iter().enumerate() {
        let continues_prose = breaks[index] == Break::Wrap
            && !is_code[index - 1]
            && line.bounds.left < stack.lines[index - 1].text_left + MIN_INDENT_EM * line.font.size;
        is_code[index] = is_code_marked && !continues_prose && is_code_line(stack.page_lines, line);
    }
    is_code
}

fn build_paragraph(
    stack: &StackLines,
    lines: &[&Line],
    breaks: &[Break],
    bounds: Rect,
    is_code_marked: bool,
) -> Paragraph {
    let page_lines = stack.page_lines;
    let (first, last) = (lines[0], lines[lines.len() - 1]);
    let capacity =
        lines.iter().flat_map(|line| page_lines.iter_words(line)).map(|word| word.text_range.len() + 1).sum();
    let mut builder = TextBuilder::new(page_lines.page, is_code_marked, capacity);
    for (line, kind) in lines.iter().zip(breaks) {
        if *kind == Break::Hard {
            builder.push_hard_break();
        }
        if let Some(word_index) = line.drop_cap {
            builder.push_drop_cap(word_index);
        }

        builder.push_line(page_lines.get_word_indexes(line));
    }
    let shows_measure = stack.lines.len() > 2 && !breaks.contains(&Break::Hard) && !stack.is_short();
    let is_wrapped = breaks.last() == Some(&Break::Wrap);
    let right_edge = if shows_measure || (is_wrapped && !stack.is_short()) {
        stack.bounds.right
    } else {
        stack.column.right
    };
    let is_label = last.bounds.width() < MIN_FULL_LINE_WIDTH_EM * last.font.size;
    let tag = page_lines.get_last_word(first).tag;
    Paragraph {
        text: builder.finish(),
        font: combine_fonts(lines),
        line_count: lines.len() as u32,
        marker: first.marker,
        first_line_indent: first.bounds.left - bounds.left,
        text_indent: first.text_left - bounds.left,
        first_word_width: stack.measure_first_word(first),
        last_line_room: if is_label { f32::INFINITY } else { right_edge - last.bounds.right },
        is_contents_entry: is_contents_entry(page_lines, last),
        has_tab_gap: lines.iter().all(|line| line.has_tab_gap),
        is_rotated: false,
        is_underlined: lines.len() == 1 && is_underlined(page_lines, first),
        role: tag.map(|tag| tag.role),
        element_id: tag.map(|tag| tag.element_id),
        heading_level: None,
    }
}

fn is_underlined(page_lines: &PageLines, line: &Line) -> bool {
    let em = line.font.size;
    let rules = page_lines
        .page
        .rules
        .iter()
        .take(MAX_UNDERLINE_CANDIDATE_COUNT)
        .map(|rule| page_lines.mirror(rule.bounds));
    let underlines = rules.filter(|rule| {
        (0.0..=MAX_UNDERLINE_OFFSET_EM * em).contains(&(rule.bottom - line.baseline))
            && rule.left >= line.bounds.left - em
            && rule.right <= line.bounds.right + em
    });
    underlines.map(|rule| rule.width()).sum::<f32>()
        > MIN_UNDERLINED_FRACTION * (line.bounds.right - line.text_left)
}

/// Returns the font of the middle line, with the flags that all `lines` share.
fn combine_fonts(lines: &[&Line]) -> Font {
    let font = lines[(lines.len() - 1) / 2].font;
    let fonts = || lines.iter().map(|line| &line.font);
    Font {
        is_bold: fonts().all(|other| other.is_bold),
        is_italic: fonts().all(|other| other.is_italic),
        is_monospaced: fonts().all(|other| other.is_monospaced),
        is_uniform: fonts().all(|other| other.is_uniform && (other.id, other.color) == (font.id, font.color)),
        ..font
    }
}
