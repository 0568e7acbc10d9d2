use plainleaf_model::{Block, RichText, Span, TextStyle};

use crate::plain_text::format_marker;

/// Joins `blocks` into lines of inline text, which is all that a pipe table's cell can hold.
pub fn flatten_blocks(blocks: Vec<Block>) -> RichText {
    match <[Block; 1]>::try_from(blocks) {
        Ok([Block::Paragraph(text)]) => text,
        Ok(block) => join_blocks(&block),
        Err(blocks) => join_blocks(&blocks),
    }
}

fn join_blocks(blocks: &[Block]) -> RichText {
    let mut output = RichText::default();
    append_blocks(&mut output, blocks);
    output.text.truncate(
        output.text.trim_end_matches('\n').len().max(output.spans.last().map_or(0, |span| span.range.end)),
    );
    output
}

/// Ends each block with a newline.
fn append_blocks(output: &mut RichText, blocks: &[Block]) {
    for block in blocks {
        match block {
            Block::Heading { text, .. } | Block::Paragraph(text) => append_text(output, text),
            Block::Code { text, .. } => {
                output.push(text, TextStyle { is_code: true, ..TextStyle::default() }, None)
            }
            Block::Quote(blocks) => append_blocks(output, blocks),
            Block::List(list) => {
                for item in &list.items {
                    output.text.extend([&format_marker(&item.marker), " "]);
                    append_blocks(output, &item.blocks);
                }
            }
            Block::Table(table) => {
                for row in &table.rows {
                    for (index, cell) in row.iter().enumerate() {
                        output.text.push_str(if index == 0 { "" } else { " / " });
                        append_text(output, cell);
                    }
                    output.text.push('\n');
                }
            }
            Block::ThematicBreak => {}
        }
        if !output.text.is_empty() && !output.text.ends_with('\n') {
            output.text.push('\n');
        }
    }
}

pub(crate) fn append_text(output: &mut RichText, text: &RichText) {
    let offset = output.text.len();
    output.text.push_str(&text.text);
    let shift_span =
        |span: &Span| Span { range: span.range.start + offset..span.range.end + offset, ..span.clone() };
    output.spans.extend(text.spans.iter().map(shift_span));
}
