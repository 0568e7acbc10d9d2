//! Maps anydoc's blocks and inlines to the document model.

use std::collections::HashMap;

use anydoc::model::{self as source, CellSlot, Inline, LinkTarget, MarkerKind};
use plainleaf_markdown::flatten_blocks;
use plainleaf_model::{Block, List, ListItem, ListMarker, RichText, Table, TextStyle};

pub(crate) struct Converter {
    /// Referenced notes come first, in the order of their first reference.
    notes: Vec<source::Note>,
    note_indexes: HashMap<String, usize>,
    referenced_note_count: usize,
}

impl Converter {
    pub fn new(notes: Vec<source::Note>) -> Self {
        let note_indexes = notes.iter().enumerate().map(|(index, note)| (note.id.clone(), index)).collect();
        Self { notes, note_indexes, referenced_note_count: 0 }
    }

    /// Returns the footnotes and endnotes, each labelled like its references: "[1]".
    pub fn convert_notes(&mut self) -> Vec<Block> {
        let mut items = Vec::new();
        for index in 0..self.notes.len() {
            self.referenced_note_count = self.referenced_note_count.max(index + 1);
            let source_blocks = std::mem::take(&mut self.notes[index].blocks);
            let blocks = self.convert_blocks(source_blocks);
            if !blocks.is_empty() {
                items.push(ListItem { marker: ListMarker::Label(format!("[{}]", index + 1)), blocks });
            }
        }
        if items.is_empty() { Vec::new() } else { vec![Block::List(List { items })] }
    }

    pub fn convert_block(&mut self, block: source::Block, output: &mut Vec<Block>) {
        match block {
            source::Block::Heading { level, content, .. } => {
                let mut text = self.convert_inlines(content);
                // A heading is bold already.
                text.spans.retain_mut(|span| {
                    span.style.is_bold = false;
                    span.style != TextStyle::default() || span.link.is_some()
                });
                output.extend(has_text(&text).then_some(Block::Heading { level, text }));
            }
            source::Block::Paragraph(inlines) => {
                output.extend(Some(self.convert_inlines(inlines)).filter(has_text).map(Block::Paragraph));
            }
            source::Block::List(list) => output.push(Block::List(self.convert_list(list))),
            source::Block::Table(table)
                if table.is_single_cell() || table.kind == source::TableKind::Layout =>
            {
                for slot in table.grid.into_iter().flatten() {
                    if let CellSlot::Origin(cell) = slot {
                        output.extend(self.convert_blocks(cell.blocks));
                    }
                }
            }
            source::Block::Table(table) => {
                let mut rows = self.convert_rows(table);
                rows.retain(|row| row.iter().any(has_text));
                let column_count = rows.iter().map(Vec::len).max().unwrap_or(0);
                rows.iter_mut().for_each(|row| row.resize(column_count, RichText::default()));
                output.extend((!rows.is_empty()).then_some(Block::Table(Table { rows })));
            }
            source::Block::BlockQuote(blocks) => output.push(Block::Quote(self.convert_blocks(blocks))),
            source::Block::CodeBlock { lang, text } => output.push(Block::Code { language: lang, text }),
            source::Block::Math(text) => {
                output.push(Block::Code { language: Some("latex".to_owned()), text })
            }
            source::Block::Rule => output.push(Block::ThematicBreak),
        }
    }

    pub fn convert_rows(&mut self, table: source::Table) -> Vec<Vec<RichText>> {
        let mut convert_slot = |slot| match slot {
            CellSlot::Origin(cell) => flatten_blocks(self.convert_blocks(cell.blocks)),
            CellSlot::Covered { .. } => RichText::default(),
        };
        table.grid.into_iter().map(|row| row.into_iter().map(&mut convert_slot).collect()).collect()
    }

    fn convert_blocks(&mut self, blocks: Vec<source::Block>) -> Vec<Block> {
        let mut output = Vec::with_capacity(blocks.len());
        for block in blocks {
            self.convert_block(block, &mut output);
        }
        output
    }

    fn convert_list(&mut self, list: source::List) -> List {
        let mut items: Vec<ListItem> = Vec::with_capacity(list.items.len());
        for (index, item) in list.items.into_iter().enumerate() {
            let mut blocks = self.convert_blocks(item.blocks);
            // OpenDocument wraps a deeper level in an item of its own, which shows no marker.
            if let (Some(previous), [Block::List(_)]) = (items.last_mut(), blocks.as_slice()) {
                previous.blocks.append(&mut blocks);
                continue;
            }
            let ordinal = list.start.saturating_add(index as u64);
            let marker = match (item.marker_label, list.marker, u32::try_from(ordinal)) {
                (Some(label), ..) => ListMarker::Label(label),
                (None, MarkerKind::Bullet, _) => ListMarker::Bullet,
                (None, MarkerKind::Decimal, Ok(number)) => ListMarker::Number(number),
                (None, kind, _) => ListMarker::Label(kind.label(ordinal)),
            };
            items.push(ListItem { marker, blocks });
        }
        List { items }
    }

    fn convert_inlines(&mut self, inlines: Vec<Inline>) -> RichText {
        let mut text = RichText::default();
        self.append_inlines(&mut text, inlines, None);
        text
    }

    fn append_inlines(&mut self, output: &mut RichText, inlines: Vec<Inline>, link: Option<&str>) {
        let plain = TextStyle::default();
        for inline in inlines {
            match inline {
                Inline::Text { text, style } => output.push(&text, convert_style(style), link),
                Inline::Link { content, target: LinkTarget::External(url) } => {
                    let content =
                        if source::inlines_are_empty(&content) { vec![Inline::plain(&url)] } else { content };
                    self.append_inlines(output, content, Some(&url));
                }
                Inline::Link { content, .. } => self.append_inlines(output, content, link),
                Inline::Image { alt, .. } if !alt.trim().is_empty() => {
                    if output.text.ends_with(|last: char| !last.is_whitespace()) {
                        output.text.push(' ');
                    }
                    output.push(&format!("{} ", alt.trim()), plain, link);
                }
                Inline::NoteRef(id) => {
                    if let Some(number) = self.get_note_number(&id) {
                        output.push(&format!("[{number}]"), plain, None);
                    }
                }
                Inline::LineBreak => output.text.push('\n'),
                Inline::Math(tex) => output.push(&tex, TextStyle { is_code: true, ..plain }, link),
                Inline::Checkbox(is_checked) => output.push(source::checkbox_text(is_checked), plain, link),
                Inline::Image { .. } | Inline::Anchor(_) => {}
            }
        }
    }

    fn get_note_number(&mut self, id: &str) -> Option<usize> {
        let index = *self.note_indexes.get(id)?;
        if index < self.referenced_note_count {
            return Some(index + 1);
        }
        let new_index = self.referenced_note_count;
        self.notes.swap(index, new_index);
        for moved_index in [index, new_index] {
            self.note_indexes.insert(self.notes[moved_index].id.clone(), moved_index);
        }
        self.referenced_note_count += 1;
        Some(new_index + 1)
    }
}

fn convert_style(style: source::Style) -> TextStyle {
    TextStyle {
        is_bold: style.bold,
        is_italic: style.italic,
        is_code: style.code,
        is_strikethrough: style.strike,
    }
}

pub(crate) fn has_text(text: &RichText) -> bool {
    !text.text.trim().is_empty()
}
