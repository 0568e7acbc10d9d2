//! Edits of rich text that keep its spans valid, above all the joining of wrapped lines.

use plainleaf_model::{RichText, Span, TextStyle, is_cjk};

use crate::characters::{LINE_END_HYPHEN, is_hyphen};

/// Words after a suspended hyphen, as in "pre- and post-war".
const CONJUNCTIONS: [&str; 7] = ["and", "or", "und", "oder", "bzw.", "en", "og"];
/// Bounds the search for the start of a URL, in bytes.
const MAX_URL_LENGTH: usize = 300;

/// Prepares `text` to be continued by `next_word` from the following line, and returns whether a space
/// separates them. A hyphen that may only divide a word becomes [`LINE_END_HYPHEN`].
pub fn prepare_wrap(text: &mut RichText, next_word: &str) -> bool {
    let mut ending = text.text.chars().rev();
    let Some(last) = ending.next() else { return false };
    let before_last = ending.next().unwrap_or(' ');
    if is_cjk(last) || (next_word.starts_with(is_cjk) && !last.is_ascii_punctuation()) {
        return false;
    }
    if last.is_alphanumeric() || before_last.is_whitespace() {
        return true;
    }
    let ending = &text.text[text.text.ceil_char_boundary(text.text.len().saturating_sub(MAX_URL_LENGTH))..];
    let last_word = ending.rsplit([' ', '\n']).next().unwrap_or_default();
    if last_word.contains("://") || last_word.starts_with("www.") {
        return !continues_url(last, next_word);
    }
    if !is_hyphen(last) {
        return !matches!(last, '–' | '—' | '/');
    }
    if CONJUNCTIONS.contains(&next_word) {
        return true;
    }
    if before_last.is_alphabetic() && next_word.starts_with(char::is_alphabetic) {
        let old_length = text.text.len();
        text.text.pop();
        text.text.push(LINE_END_HYPHEN);
        if let Some(span) = text.spans.last_mut().filter(|span| span.range.end == old_length) {
            span.range.end = text.text.len();
        }
    }
    false
}

/// A URL is broken after punctuation, but a sentence can also go on after a complete URL.
fn continues_url(last: char, next_word: &str) -> bool {
    let has_url_syntax = next_word.trim_end_matches(['.', ',', ')']).contains(['/', '.', '-', '_', '=']);
    matches!(last, '-' | '_' | '=' | '?' | '&' | '#') || (matches!(last, '/' | '.') && has_url_syntax)
}

/// Appends `next`, which starts on the line after the end of `text`.
pub fn append_wrapped(text: &mut RichText, next: RichText) {
    if prepare_wrap(text, next.text.split([' ', '\n']).next().unwrap_or_default()) {
        text.text.push(' ');
    }
    append_text(text, next);
}

pub fn append_text(text: &mut RichText, next: RichText) {
    let offset = text.text.len();
    text.text.push_str(&next.text);
    for span in next.spans {
        let range = span.range.start + offset..span.range.end + offset;
        match text.spans.last_mut() {
            Some(last)
                if (last.style, &last.link) == (span.style, &span.link)
                    && matches!(&text.text[last.range.end..range.start], "" | " ") =>
            {
                last.range.end = range.end;
            }
            _ => text.spans.push(Span { range, ..span }),
        }
    }
}

/// Moves the ends of the spans after an edit of the text, and drops the spans that become empty.
pub fn map_span_offsets(text: &mut RichText, map_offset: impl Fn(usize) -> usize) {
    text.spans.retain_mut(|span| {
        span.range = map_offset(span.range.start)..map_offset(span.range.end);
        !span.range.is_empty()
    });
}

/// Changes the style of every span, and drops the spans that become plain.
pub fn update_styles(text: &mut RichText, update: impl Fn(&mut TextStyle)) {
    text.spans.retain_mut(|span| {
        update(&mut span.style);
        span.link.is_some() || span.style != TextStyle::default()
    });
}

#[cfg(test)]
mod tests {
    use super::*;

    fn join_lines(first: &str, second: &str) -> String {
        let mut text = RichText::from(first);
        append_wrapped(&mut text, second.into());
        text.text
    }

    #[test]
    fn a_hyphen_between_letters_is_marked() {
        assert_eq!(join_lines("the mod-", "el fits"), "the mod\u{ad}el fits");
    }

    #[test]
    fn a_suspended_hyphen_keeps_its_space() {
        assert_eq!(join_lines("pre-", "and post-war"), "pre- and post-war");
    }

    #[test]
    fn a_number_range_keeps_its_hyphen() {
        assert_eq!(join_lines("pages 12-", "15"), "pages 12-15");
    }

    #[test]
    fn cjk_lines_join_without_a_space() {
        assert_eq!(join_lines("本合同自双方", "签字之日起生效"), "本合同自双方签字之日起生效");
    }

    #[test]
    fn a_broken_url_is_rejoined() {
        assert_eq!(join_lines("https://example.org/", "annual-report"), "https://example.org/annual-report");
    }

    #[test]
    fn a_sentence_after_a_url_keeps_its_space() {
        assert_eq!(join_lines("https://example.org.", "The end"), "https://example.org. The end");
    }
}
