use plainleaf_model::{Block, List, ListMarker, Table};

use crate::blocks::has_content;

pub(crate) fn write_blocks(output: &mut String, blocks: &[Block], separator: &str) {
    write_separated(output, blocks.iter().filter(|block| has_content(block)), separator, |output, block| {
        match block {
            Block::Heading { text, .. } | Block::Paragraph(text) => output.push_str(text.text.trim()),
            Block::Code { text, .. } => output.push_str(text.trim_end()),
            Block::List(list) => write_list(output, list),
            Block::Table(table) => write_table(output, table),
            Block::Quote(blocks) => write_blocks(output, blocks, separator),
            Block::ThematicBreak => output.push_str("---"),
        }
    });
}

pub(crate) fn format_marker(marker: &ListMarker) -> String {
    match marker {
        ListMarker::Bullet => "•".to_owned(),
        ListMarker::Number(number) => format!("{number}."),
        ListMarker::Label(label) => label.clone(),
    }
}

fn write_list(output: &mut String, list: &List) {
    write_separated(output, &list.items, "\n", |output, item| {
        output.extend([&format_marker(&item.marker), " "]);
        let mut content = String::new();
        write_blocks(&mut content, &item.blocks, "\n");
        write_separated(output, content.lines(), "\n  ", String::push_str);
    });
}

fn write_table(output: &mut String, table: &Table) {
    write_separated(output, &table.rows, "\n", |output, row| {
        write_separated(output, row, "\t", |output, cell| {
            write_separated(output, cell.text.split_whitespace(), " ", String::push_str);
        });
    });
}

fn write_separated<T>(
    output: &mut String,
    items: impl IntoIterator<Item = T>,
    separator: &str,
    write_item: impl Fn(&mut String, T),
) {
    for (index, item) in items.into_iter().enumerate() {
        if index > 0 {
            output.push_str(separator);
        }
        write_item(output, item);
    }
}
