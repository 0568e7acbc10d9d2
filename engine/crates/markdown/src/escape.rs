//! Decides which characters of literal text need a backslash.

use std::ops::Range;

const MAX_ENTITY_LENGTH: usize = 34;
const MAX_EMAIL_LOCAL_PART_LENGTH: usize = 64;
const MAX_LIST_NUMBER_DIGITS: usize = 9;

/// The bytes that can have an inline meaning. All other bytes are copied without inspection.
const IS_SPECIAL: [bool; 256] = {
    let mut table = [false; 256];
    let special_bytes = b"\\*_~`[]<&|\r\0";
    let mut index = 0;
    while index < special_bytes.len() {
        table[special_bytes[index] as usize] = true;
        index += 1;
    }
    table
};

/// One line of literal text and what surrounds it in the output.
#[derive(Clone, Copy)]
pub(crate) struct Escaper<'a> {
    pub text: &'a str,
    /// The output has delimiters or further lines that a lone `*`, `_`, `~` or backtick could pair with.
    pub has_other_markup: bool,
    pub is_table_cell: bool,
    pub is_link_text: bool,
    /// The index of a character that would start or end a block.
    pub block_marker_index: Option<usize>,
}

impl Escaper<'_> {
    pub fn write_range(&self, output: &mut String, range: Range<usize>) {
        let bytes = self.text.as_bytes();
        let marker_index = self.block_marker_index.filter(|index| range.contains(index));
        let mut start = range.start;
        loop {
            let limit = marker_index.filter(|&index| index >= start).unwrap_or(range.end);
            let offset = bytes[start..limit].iter().position(|&byte| IS_SPECIAL[usize::from(byte)]);
            let index = offset.map_or(limit, |offset| start + offset);
            output.push_str(&self.text[start..index]);
            if index == range.end {
                return;
            }
            let byte = bytes[index];
            let run_length = match byte {
                b'*' | b'_' | b'~' | b'`' => count_leading(&bytes[index..range.end], byte),
                _ => 1,
            };
            start = index + run_length;
            let needs_escape = marker_index.is_some_and(|marker| (index..start).contains(&marker))
                || self.needs_escape(index..start, &range);
            for _ in 0..run_length {
                if needs_escape {
                    output.push('\\');
                }
                output.push(if matches!(byte, b'\r' | 0) { ' ' } else { char::from(byte) });
            }
        }
    }

    /// `run` holds one repeated special byte. Markup may directly precede and follow `range`.
    fn needs_escape(&self, run: Range<usize>, range: &Range<usize>) -> bool {
        let character = char::from(self.text.as_bytes()[run.start]);
        let rest = &self.text[run.end..];
        let line_edge = (!self.has_other_markup).then_some(' ');
        let previous = self.text[range.start..run.start].chars().next_back().or(line_edge);
        let next = self.text[run.end..range.end].chars().next().or(line_edge);
        let is_between =
            |predicate: fn(char) -> bool| previous.is_some_and(predicate) && next.is_some_and(predicate);
        let can_pair = || {
            self.has_other_markup
                || rest.contains(character)
                || self.text[..run.start].rfind(character).is_some()
        };
        match character {
            '\\' => next.is_none_or(|next| next.is_ascii_punctuation()),
            '`' => can_pair(),
            '*' | '~' => !is_between(|side| side == ' ') && can_pair(),
            '_' => !is_between(|side| side == ' ') && !is_between(char::is_alphanumeric) && can_pair(),
            '[' => self.is_link_text,
            ']' => self.is_link_text || rest.starts_with('('),
            '<' => starts_tag_or_autolink(rest),
            '&' => starts_with_entity(&self.text[run.start..]),
            '|' => self.is_table_cell,
            _ => false,
        }
    }
}

/// Returns the index of the character that would make a paragraph's `line` start another kind of block.
pub(crate) fn find_block_marker(line: &str, paragraph: &str) -> Option<usize> {
    let bytes = line.as_bytes();
    let is_marker_end = |index: usize| matches!(bytes.get(index), None | Some(b' ' | b'\t' | b'\r' | 0));
    // A thematic break, a setext underline or a table's delimiter row.
    let is_rule = || bytes.iter().all(|byte| b"-=*_:| \t\r\0".contains(byte));
    let is_marker = match *bytes.first()? {
        b'0'..=b'9' => {
            let digit_count = bytes.iter().take_while(|byte| byte.is_ascii_digit()).count();
            let is_list_number = digit_count <= MAX_LIST_NUMBER_DIGITS
                && matches!(bytes.get(digit_count), Some(b'.' | b')'))
                && is_marker_end(digit_count + 1);
            return is_list_number.then_some(digit_count);
        }
        b'>' => true,
        b'#' => is_marker_end(count_leading(bytes, b'#')),
        b'-' | b'+' | b'*' => is_marker_end(1) || is_rule(),
        b'=' | b'_' | b':' | b'|' => is_rule(),
        fence @ (b'`' | b'~') => count_leading(bytes, fence) >= 3,
        b'[' => paragraph.contains("]:"),
        _ => false,
    };
    is_marker.then_some(0)
}

/// Returns the index of trailing `#` characters that a parser would strip from a heading.
pub(crate) fn find_closing_hashes(line: &str) -> Option<usize> {
    let content = line.trim_end_matches('#');
    let is_closing = content.len() < line.len() && content.chars().next_back().is_none_or(is_blank);
    is_closing.then_some(content.len())
}

/// Whitespace, or NUL, which is written as a space.
pub(crate) fn is_blank(character: char) -> bool {
    character.is_whitespace() || character == '\0'
}

/// `text` starts with `&`.
pub(crate) fn starts_with_entity(text: &str) -> bool {
    let name = text[1..].strip_prefix('#').unwrap_or(&text[1..]).as_bytes();
    let length = name.iter().take(MAX_ENTITY_LENGTH).take_while(|byte| byte.is_ascii_alphanumeric()).count();
    length > 0 && name.get(length) == Some(&b';')
}

/// `rest` is the text after a `<`.
fn starts_tag_or_autolink(rest: &str) -> bool {
    rest.starts_with(|next: char| next.is_ascii_alphabetic() || matches!(next, '/' | '!' | '?'))
        || rest
            .bytes()
            .take(MAX_EMAIL_LOCAL_PART_LENGTH + 1)
            .take_while(|&byte| byte != b' ')
            .any(|byte| byte == b'@')
}

fn count_leading(bytes: &[u8], expected: u8) -> usize {
    bytes.iter().take_while(|&&byte| byte == expected).count()
}

/// Returns a run of backticks that is longer than any in `code` and has at least `min_length` characters.
pub(crate) fn create_code_fence(code: &str, min_length: usize) -> String {
    let longest_run = code.as_bytes().split(|&byte| byte != b'`').map(<[u8]>::len).max().unwrap_or(0);
    "`".repeat(min_length.max(longest_run + 1))
}
