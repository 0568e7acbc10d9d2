//! Serializes the document model as Markdown and plain text.
//!
//! The Markdown is CommonMark with GFM pipe tables and strikethrough. Users edit it raw, so a character is
//! escaped only where a parser could misread it. That is why no library writes it: `comrak` and
//! `pulldown-cmark-to-cmark` both escape `AT&T` and `[1]`, and both write a letter that follows emphasized
//! punctuation as a character reference (`**Note:**&#65;`).
//!
//! Text always survives a round trip. Style is dropped from an edge character of a span where CommonMark
//! cannot express it: bold `Note:` directly before a letter becomes `**Note**:`.

mod blocks;
mod escape;
mod flatten;
mod inline;
mod link;
mod numeric;
mod plain_text;

use plainleaf_model::Block;

pub use flatten::flatten_blocks;

/// Returns Markdown that ends in a newline, or an empty string when `blocks` have no content.
pub fn serialize_markdown(blocks: &[Block]) -> String {
    let mut writer = blocks::BlockWriter::default();
    writer.write_blocks(blocks);
    terminate_last_line(writer.output)
}

/// Returns the text without markup. List labels are kept, and a tab separates table cells.
pub fn serialize_plain_text(blocks: &[Block]) -> String {
    let mut output = String::new();
    plain_text::write_blocks(&mut output, blocks, "\n\n");
    terminate_last_line(output)
}

fn terminate_last_line(mut output: String) -> String {
    if !output.is_empty() {
        output.push('\n');
    }
    output
}
