use plainleaf_model::{Job, Result};

use crate::archive::Archive;
use crate::grid::CellBudget;
use crate::xml::{XmlEvent, visit_part};

/// Collects the text of `t` elements, without phonetic guides and duplicate fallback markup.
#[derive(Default)]
pub(super) struct TextCollector {
    text: String,
    is_in_text: bool,
    is_skipping: bool,
}

impl TextCollector {
    pub fn handle_event(&mut self, event: &XmlEvent) {
        match event {
            XmlEvent::Start(b"t", _) => self.is_in_text = true,
            XmlEvent::End(b"t") => self.is_in_text = false,
            XmlEvent::Start(b"rPh" | b"Fallback", _) => self.is_skipping = true,
            XmlEvent::End(b"rPh" | b"Fallback") => self.is_skipping = false,
            XmlEvent::Start(b"br", _) if !self.is_skipping => self.text.push('\n'),
            XmlEvent::Text(text) if self.is_in_text && !self.is_skipping => self.text.push_str(text),
            _ => {}
        }
    }

    pub fn take_text(&mut self) -> String {
        let text = decode_escapes(&self.text);
        self.text.clear();
        text
    }
}

/// Returns the text of each `item_name` element: `si` for shared strings, `p` for a drawing's paragraphs.
pub(super) fn read_strings(
    archive: &mut Archive,
    part: &str,
    item_name: &[u8],
    job: &Job,
) -> Result<Vec<String>> {
    let mut strings = Vec::new();
    let mut collector = TextCollector::default();
    let mut budget = CellBudget::default();
    visit_part(archive, part, |event| {
        collector.handle_event(&event);
        if matches!(event, XmlEvent::End(name) if name == item_name) {
            job.check_cancelled()?;
            let text = collector.take_text();
            budget.add_cell(&text)?;
            strings.push(text);
        }
        Ok(())
    })?;
    Ok(strings)
}

/// Decodes `_x000D_` escapes, dropping control characters other than tab and newline.
pub(super) fn decode_escapes(text: &str) -> String {
    let mut output = String::with_capacity(text.len());
    let mut rest = text;
    while let Some((before, after)) = rest.split_once('_') {
        output.push_str(before);
        let digits = after.get(..6).and_then(|escape| escape.strip_prefix('x')?.strip_suffix('_'));
        match digits.and_then(|digits| char::from_u32(u32::from_str_radix(digits, 16).ok()?)) {
            Some(character) => {
                output.extend(
                    Some(character)
                        .filter(|character| !character.is_control() || matches!(character, '\t' | '\n')),
                );
                rest = &after[6..];
            }
            None => {
                output.push('_');
                rest = after;
            }
        }
    }
    output + rest
}
