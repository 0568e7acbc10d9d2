use std::fmt::Write;

use crate::escape::starts_with_entity;

const ALLOWED_SCHEMES: [&str; 4] = ["http", "https", "mailto", "tel"];

pub(crate) fn has_allowed_scheme(url: &str) -> bool {
    url.split_once(':')
        .is_some_and(|(scheme, _)| ALLOWED_SCHEMES.iter().any(|allowed| scheme.eq_ignore_ascii_case(allowed)))
}

/// Writes `url` as the destination of an inline link, percent-encoding the characters that would end it.
pub(crate) fn write_destination(output: &mut String, url: &str) {
    let keeps_parentheses = has_balanced_parentheses(url);
    for (index, character) in url.char_indices() {
        let needs_encoding = character.is_ascii_control()
            || matches!(character, ' ' | '<' | '>' | '\\' | '|' | '`')
            || (matches!(character, '(' | ')') && !keeps_parentheses);
        if needs_encoding {
            // Writing to a `String` cannot fail.
            let _ = write!(output, "%{:02X}", u32::from(character));
            continue;
        }
        if character == '&' && starts_with_entity(&url[index..]) {
            output.push('\\');
        }
        output.push(character);
    }
}

fn has_balanced_parentheses(url: &str) -> bool {
    let final_depth = url.bytes().try_fold(0_usize, |depth, byte| match byte {
        b'(' => Some(depth + 1),
        b')' => depth.checked_sub(1),
        _ => Some(depth),
    });
    final_depth == Some(0)
}
