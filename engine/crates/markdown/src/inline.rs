//! Writes [`RichText`]. Markup nests in a fixed order: link, bold and italic, strikethrough, code.

use std::ops::Range;

use plainleaf_model::{RichText, Span, TextStyle};
use unicode_properties::{GeneralCategory, GeneralCategoryGroup, UnicodeGeneralCategory};

use crate::escape::{Escaper, create_code_fence, find_block_marker, find_closing_hashes, is_blank};
use crate::link::{has_allowed_scheme, write_destination};

#[derive(Clone, Copy, PartialEq)]
pub(crate) enum Container<'a> {
    /// `indent` starts every continuation line.
    Paragraph {
        indent: &'a str,
    },
    Heading,
    TableCell,
}

#[derive(Clone, Copy, PartialEq)]
enum Mark {
    Bold,
    Italic,
    Strikethrough,
}

impl Mark {
    fn get_delimiter(self) -> &'static str {
        match self {
            Self::Bold => "**",
            Self::Italic => "*",
            Self::Strikethrough => "~~",
        }
    }

    fn is_set(self, style: TextStyle) -> bool {
        match self {
            Self::Bold => style.is_bold,
            Self::Italic => style.is_italic,
            Self::Strikethrough => style.is_strikethrough,
        }
    }

    /// Returns the marks of `available` that may nest inside this one.
    fn get_inner_marks(self, available: &[Self]) -> &'static [Self] {
        match self {
            Self::Bold if available.contains(&Self::Italic) => &[Self::Italic, Self::Strikethrough],
            Self::Italic if available.contains(&Self::Bold) => &[Self::Bold, Self::Strikethrough],
            Self::Bold | Self::Italic => &[Self::Strikethrough],
            Self::Strikethrough => &[],
        }
    }
}

/// Writes the non-blank lines of `rich_text`, trimmed.
pub(crate) fn write_inline(output: &mut String, rich_text: &RichText, container: Container) {
    let text = rich_text.text.as_str();
    let output_start = output.len();
    let mut line_start = 0;
    for untrimmed_line in text.split('\n') {
        let start = line_start + untrimmed_line.len() - untrimmed_line.trim_start_matches(is_blank).len();
        line_start += untrimmed_line.len() + 1;
        let line = untrimmed_line.trim_matches(is_blank);
        if line.is_empty() {
            continue;
        }
        if output.len() > output_start {
            match container {
                Container::Paragraph { indent } => output.extend(["\\\n", indent]),
                Container::Heading => output.push(' '),
                Container::TableCell => output.push_str("<br>"),
            }
        }
        let block_marker_offset = match container {
            Container::Paragraph { .. } => {
                find_block_marker(line, if output.len() == output_start { text } else { "" })
            }
            Container::Heading => find_closing_hashes(line),
            Container::TableCell => None,
        };
        let escaper = Escaper {
            text,
            has_other_markup: !rich_text.spans.is_empty() || untrimmed_line.len() < text.len(),
            is_table_cell: container == Container::TableCell,
            is_link_text: false,
            block_marker_index: block_marker_offset.map(|offset| start + offset),
        };
        let range = start..start + line.len();
        if rich_text.spans.is_empty() {
            escaper.write_range(output, range);
        } else {
            let line_output_start = output.len();
            let mut writer = LineWriter {
                output,
                text,
                spans: &rich_text.spans,
                escaper,
                line_output_start,
                last_closer: None,
            };
            writer.write_links(range);
        }
    }
}

struct LineWriter<'a> {
    output: &'a mut String,
    text: &'a str,
    spans: &'a [Span],
    escaper: Escaper<'a>,
    line_output_start: usize,
    /// The output length after the last closing delimiter, and its mark.
    last_closer: Option<(usize, Mark)>,
}

impl<'a> LineWriter<'a> {
    fn write_links(&mut self, range: Range<usize>) {
        const ALL_MARKS: &[Mark] = &[Mark::Bold, Mark::Italic, Mark::Strikethrough];
        let mut written_end = range.start;
        let mut index = range.start;
        while index < range.end {
            let (span, boundary) = self.find_span(index);
            let Some(url) = span.and_then(|span| span.link.as_deref()).filter(|url| has_allowed_scheme(url))
            else {
                index = boundary;
                continue;
            };
            let end = self.find_run_end(index..range.end, |span| span.link.as_deref() == Some(url));
            let label = self.trim_range(index..end);
            index = end;
            if label.is_empty() {
                continue;
            }
            self.write_marks(written_end..label.start, ALL_MARKS);
            written_end = label.end;
            if self.output.ends_with('!') {
                self.output.insert(self.output.len() - 1, '\\');
            }
            self.output.push('[');
            self.escaper.is_link_text = true;
            self.write_marks(label, ALL_MARKS);
            self.escaper.is_link_text = false;
            self.output.push_str("](");
            write_destination(self.output, url);
            self.output.push(')');
        }
        self.write_marks(written_end..range.end, ALL_MARKS);
    }

    fn write_marks(&mut self, range: Range<usize>, marks: &[Mark]) {
        let mut written_end = range.start;
        let mut index = range.start;
        // After `***`, a delimiter that can also close would pair with the outer mark.
        let mut follows_triple_opener = false;
        while index < range.end {
            let (span, boundary) = self.find_span(index);
            let style = span.map(|span| span.style).unwrap_or_default();
            if !marks.iter().any(|mark| mark.is_set(style)) {
                index = boundary;
                continue;
            }
            self.write_code_and_text(written_end..index);
            written_end = index;
            let openable_marks = marks.iter().filter(|&&mark| {
                mark.is_set(style) && self.can_open(mark, index, index == range.start, follows_triple_opener)
            });
            // The mark that extends furthest goes outside. Ties go to the first of `marks`.
            let outer = openable_marks
                .map(|&mark| (mark, self.find_closer(mark, marks, index..range.end)))
                .filter(|&(_, end)| end > index)
                .min_by_key(|&(mark, end)| (mark == Mark::Strikethrough, std::cmp::Reverse(end)));
            let Some((mark, end)) = outer else {
                index = if style.is_code { boundary } else { self.text.ceil_char_boundary(index + 1) };
                continue;
            };
            follows_triple_opener |= index == range.start && marks.len() == 2 && mark != Mark::Strikethrough;
            self.output.push_str(mark.get_delimiter());
            self.write_marks(index..end, mark.get_inner_marks(marks));
            self.output.push_str(mark.get_delimiter());
            self.last_closer = Some((self.output.len(), mark));
            (index, written_end) = (end, end);
        }
        self.write_code_and_text(written_end..range.end);
    }

    /// Applies CommonMark's left-flanking rule to a delimiter at the end of the output.
    fn can_open(&self, mark: Mark, index: usize, is_range_start: bool, must_not_close: bool) -> bool {
        let first = self.text[index..].chars().next().unwrap_or(' ');
        let touches_closer = self.last_closer.is_some_and(|(end, closed_mark)| {
            end == self.output.len() && (closed_mark == Mark::Strikethrough) == (mark == Mark::Strikethrough)
        });
        if is_blank(first) || touches_closer {
            return false;
        }
        let previous = self.output[self.line_output_start..].chars().next_back().unwrap_or(' ');
        if is_range_start || previous == ' ' {
            return true;
        }
        if self.is_written_as_punctuation(mark, index, first) {
            !must_not_close && is_word_boundary(previous)
        } else {
            !must_not_close || is_word_boundary(previous)
        }
    }

    /// Returns the last index in `range` where `mark` can close under the right-flanking rule.
    fn find_closer(&self, mark: Mark, marks: &[Mark], range: Range<usize>) -> usize {
        // Strikethrough is innermost, so it ends where bold or italic starts.
        let starts_outer_mark = |span: &Span| {
            mark == Mark::Strikethrough
                && span.range.start > range.start
                && marks.iter().any(|&other| other != mark && other.is_set(span.style))
        };
        let mut end =
            self.find_run_end(range.clone(), |span| mark.is_set(span.style) && !starts_outer_mark(span));
        while let Some(last) = self.text[range.start..end].chars().next_back() {
            let last_index = end - last.len_utf8();
            let precedes_boundary = end == range.end || self.text[end..].starts_with(is_word_boundary);
            if !is_blank(last)
                && (precedes_boundary || !self.is_written_as_punctuation(mark, last_index, last))
            {
                break;
            }
            let code_span = self.find_span(last_index).0.filter(|span| span.style.is_code && !is_blank(last));
            end = code_span.map_or(last_index, |span| span.range.start.max(range.start));
        }
        end
    }

    /// Whether `character`, or markup nested inside `mark`, puts punctuation next to the delimiter.
    fn is_written_as_punctuation(&self, mark: Mark, index: usize, character: char) -> bool {
        let has_inner_markup = self.find_span(index).0.is_some_and(|span| {
            span.style.is_code || (span.style.is_strikethrough && mark != Mark::Strikethrough)
        });
        has_inner_markup
            || (!character.is_ascii_alphanumeric()
                && matches!(
                    character.general_category_group(),
                    GeneralCategoryGroup::Punctuation | GeneralCategoryGroup::Symbol
                ))
    }

    fn write_code_and_text(&mut self, range: Range<usize>) {
        let mut written_end = range.start;
        let mut index = range.start;
        while index < range.end {
            let (span, boundary) = self.find_span(index);
            if !span.is_some_and(|span| span.style.is_code) {
                index = boundary;
                continue;
            }
            let end = self.find_run_end(index..range.end, |span| span.style.is_code);
            let code = self.trim_range(index..end);
            index = end;
            if code.is_empty() {
                continue;
            }
            self.write_text(written_end..code.start);
            // Touching fences would merge, and `]:` can turn a link into a reference definition.
            if self.output.ends_with('`')
                || (self.escaper.is_link_text && self.text[code.clone()].contains("]:"))
            {
                self.write_text(code.clone());
            } else {
                self.write_code(&self.text[code.clone()]);
            }
            written_end = code.end;
        }
        self.write_text(written_end..range.end);
    }

    fn write_text(&mut self, range: Range<usize>) {
        self.escaper.write_range(self.output, range);
    }

    fn write_code(&mut self, code: &str) {
        let fence = create_code_fence(code, 1);
        let padding = if code.starts_with('`') || code.ends_with('`') { " " } else { "" };
        self.output.extend([&fence, padding]);
        for character in code.chars() {
            match character {
                '|' if self.escaper.is_table_cell => self.output.push_str("\\|"),
                '\r' | '\0' => self.output.push(' '),
                _ => self.output.push(character),
            }
        }
        self.output.extend([padding, &fence]);
    }

    /// Returns the span that contains `index`, and the next index where the span changes.
    fn find_span(&self, index: usize) -> (Option<&'a Span>, usize) {
        match self.spans.get(self.spans.partition_point(|span| span.range.end <= index)) {
            Some(span) if span.range.start <= index => (Some(span), span.range.end),
            Some(span) => (None, span.range.start),
            None => (None, self.text.len()),
        }
    }

    /// Returns the end of the adjacent spans from `range.start` that satisfy `predicate`.
    fn find_run_end(&self, range: Range<usize>, predicate: impl Fn(&Span) -> bool) -> usize {
        let mut end = range.start;
        while end < range.end
            && let (Some(span), boundary) = self.find_span(end)
            && predicate(span)
        {
            end = boundary;
        }
        end.min(range.end)
    }

    fn trim_range(&self, range: Range<usize>) -> Range<usize> {
        let trimmed_start = self.text[range.clone()].trim_start_matches(is_blank);
        let start = range.end - trimmed_start.len();
        start..start + trimmed_start.trim_end_matches(is_blank).len()
    }
}

/// Whitespace or punctuation in every version of the CommonMark specification.
fn is_word_boundary(character: char) -> bool {
    if character.is_ascii() {
        return character.is_ascii_punctuation() || matches!(character, ' ' | '\t');
    }
    character.general_category() == GeneralCategory::SpaceSeparator
        || character.general_category_group() == GeneralCategoryGroup::Punctuation
}
