use plainleaf_model::{Block, List, ListItem, ListMarker, RichText, Table};

use crate::escape::{create_code_fence, is_blank};
use crate::flatten::append_text;
use crate::inline::{Container, write_inline};
use crate::numeric::is_numeric_column;

/// CommonMark allows nine digits.
const MAX_LIST_NUMBER: u32 = 999_999_999;

#[derive(Clone, Copy, PartialEq)]
enum Marker {
    Bullet,
    Number { value: u32, delimiter: char },
}

#[derive(Default)]
pub(crate) struct BlockWriter {
    pub output: String,
    /// The prefix of each line in the open list items and quotes.
    indent: String,
    list_depth: usize,
}

pub(crate) fn has_content(block: &Block) -> bool {
    let has_text = |text: &str| !text.chars().all(is_blank);
    match block {
        Block::Heading { text, .. } | Block::Paragraph(text) => has_text(&text.text),
        Block::Code { text, .. } => has_text(text),
        Block::List(list) => list.items.iter().any(has_item_content),
        Block::Table(table) => table.rows.iter().flatten().any(|cell| has_text(&cell.text)),
        Block::Quote(blocks) => blocks.iter().any(has_content),
        Block::ThematicBreak => true,
    }
}

fn has_item_content(item: &ListItem) -> bool {
    matches!(&item.marker, ListMarker::Label(label) if !label.chars().all(is_blank))
        || item.blocks.iter().any(has_content)
}

impl BlockWriter {
    pub fn write_blocks(&mut self, blocks: &[Block]) {
        self.write_blocks_after(None, blocks);
    }

    fn write_blocks_after<'a>(&mut self, mut previous: Option<&'a Block>, blocks: &'a [Block]) {
        let mut last_marker = None;
        for block in blocks.iter().filter(|block| has_content(block)) {
            match (previous, block) {
                (None, _) => {}
                (Some(Block::Paragraph(_)), Block::List(list))
                    if self.list_depth > 0 && can_interrupt_paragraph(list) =>
                {
                    self.start_line();
                }
                _ => self.start_block(),
            }
            let previous_marker = last_marker.take();
            match block {
                Block::Heading { level, text } => {
                    self.output.extend([&"######"[..usize::from(*level).clamp(1, 6)], " "]);
                    write_inline(&mut self.output, text, Container::Heading);
                }
                Block::Paragraph(text) => {
                    write_inline(&mut self.output, text, Container::Paragraph { indent: &self.indent });
                }
                Block::List(list) => last_marker = self.write_list(list, previous_marker),
                Block::Table(table) => self.write_table(table),
                Block::Code { language, text } => self.write_code(language.as_deref(), text),
                Block::Quote(blocks) => self.write_nested("> ", "> ", |writer| writer.write_blocks(blocks)),
                // `- ---` is itself a thematic break.
                Block::ThematicBreak => self.output.push_str(if self.list_depth > 0 { "***" } else { "---" }),
            }
            previous = Some(block);
        }
    }

    /// Returns the last marker written. `previous_marker` ends a directly preceding list.
    fn write_list(&mut self, list: &List, mut previous_marker: Option<Marker>) -> Option<Marker> {
        let has_nested_list =
            |item: &ListItem| item.blocks.iter().any(|block| matches!(block, Block::List(_)));
        let needs_nesting = self.list_depth > 0 || list.items.iter().any(has_nested_list);
        for (index, item) in list.items.iter().filter(|item| has_item_content(item)).enumerate() {
            let (marker, label) = resolve_marker(item);
            let marker = (label.is_none() || needs_nesting).then(|| keep_number(marker, previous_marker));
            if index > 0 {
                if continues_list(previous_marker, marker) { self.start_line() } else { self.start_block() }
            }
            previous_marker = marker;
            let prefix = match marker {
                None => String::new(),
                Some(Marker::Bullet) => "- ".to_owned(),
                Some(Marker::Number { value, delimiter }) => format!("{value}{delimiter} "),
            };
            self.list_depth += 1;
            self.write_nested(&prefix, &" ".repeat(prefix.len()), |writer| match &label {
                Some(label) => writer.write_labelled_blocks(label, &item.blocks),
                None => writer.write_blocks(&item.blocks),
            });
            self.list_depth -= 1;
        }
        previous_marker
    }

    fn write_labelled_blocks(&mut self, label: &str, blocks: &[Block]) {
        let mut text = RichText::from(format!("{label} "));
        let mut remaining_blocks = blocks;
        if let Some((Block::Paragraph(first), rest)) = blocks.split_first() {
            if first.text.starts_with(' ') {
                text.text.pop();
            }
            append_text(&mut text, first);
            remaining_blocks = rest;
        }
        let paragraph = Block::Paragraph(text);
        self.write_blocks(std::slice::from_ref(&paragraph));
        self.write_blocks_after(Some(&paragraph), remaining_blocks);
    }

    fn write_table(&mut self, table: &Table) {
        let column_count = table.rows.iter().map(Vec::len).max().unwrap_or(0);
        for (row_index, row) in table.rows.iter().enumerate() {
            if row_index > 0 {
                self.start_line();
            }
            self.output.push('|');
            for column_index in 0..column_count {
                self.output.push(' ');
                if let Some(cell) = row.get(column_index) {
                    write_inline(&mut self.output, cell, Container::TableCell);
                }
                self.output.push_str(if self.output.ends_with(' ') { "|" } else { " |" });
            }
            if row_index == 0 {
                self.start_line();
                self.output.push('|');
                for column_index in 0..column_count {
                    self.output.push_str(if is_numeric_column(table, column_index) {
                        " ---: |"
                    } else {
                        " --- |"
                    });
                }
            }
        }
    }

    fn write_code(&mut self, language: Option<&str>, code: &str) {
        let fence = create_code_fence(code, 3);
        let is_plain_name = |name: &&str| {
            name.chars().all(|character| character.is_alphanumeric() || "+-#._".contains(character))
        };
        self.output.extend([&fence, language.filter(is_plain_name).unwrap_or("")]);
        for line in code.trim_end().lines().flat_map(|line| line.split('\r')) {
            self.start_line();
            self.output.push_str(line);
        }
        self.start_line();
        self.output.push_str(&fence);
    }

    fn write_nested(&mut self, prefix: &str, indent: &str, write_content: impl FnOnce(&mut Self)) {
        self.output.push_str(prefix);
        self.indent.push_str(indent);
        write_content(self);
        self.indent.truncate(self.indent.len() - indent.len());
    }

    fn start_line(&mut self) {
        self.output.extend(["\n", &self.indent]);
    }

    fn start_block(&mut self) {
        self.output.extend(["\n", self.indent.trim_end()]);
        self.start_line();
    }
}

/// Returns the item's Markdown marker, and the label to write as literal text when no marker expresses it.
fn resolve_marker(item: &ListItem) -> (Marker, Option<String>) {
    match &item.marker {
        ListMarker::Number(value @ 0..=MAX_LIST_NUMBER) => {
            (Marker::Number { value: *value, delimiter: '.' }, None)
        }
        ListMarker::Number(value) => (Marker::Bullet, Some(format!("{value}."))),
        ListMarker::Label(label) if !label.chars().all(is_blank) => {
            let number = label
                .strip_suffix(')')
                .filter(|digits| !digits.starts_with(['0', '+']) && item.blocks.iter().any(has_content))
                .and_then(|digits| digits.parse().ok());
            match number {
                Some(value @ 0..=MAX_LIST_NUMBER) => (Marker::Number { value, delimiter: ')' }, None),
                _ => (Marker::Bullet, Some(label.clone())),
            }
        }
        ListMarker::Bullet | ListMarker::Label(_) => (Marker::Bullet, None),
    }
}

/// A parser numbers a list from its first item. Where the numbers jump, the other delimiter starts a new list.
fn keep_number(marker: Marker, previous_marker: Option<Marker>) -> Marker {
    match (previous_marker, marker) {
        (Some(Marker::Number { value: previous_value, delimiter }), Marker::Number { value, .. }) => {
            let other_delimiter = if delimiter == '.' { ')' } else { '.' };
            Marker::Number {
                value,
                delimiter: if value == previous_value + 1 { delimiter } else { other_delimiter },
            }
        }
        _ => marker,
    }
}

fn continues_list(previous_marker: Option<Marker>, marker: Option<Marker>) -> bool {
    match (previous_marker, marker) {
        (Some(Marker::Bullet), Some(Marker::Bullet)) => true,
        (Some(Marker::Number { delimiter: previous, .. }), Some(Marker::Number { delimiter, .. })) => {
            previous == delimiter
        }
        _ => false,
    }
}

/// CommonMark lets only a bullet or the number 1 start a list directly below a paragraph.
fn can_interrupt_paragraph(list: &List) -> bool {
    let first_item = list.items.iter().find(|item| has_item_content(item));
    first_item.is_some_and(|item| {
        matches!(resolve_marker(item).0, Marker::Bullet | Marker::Number { value: 1, .. })
    })
}
