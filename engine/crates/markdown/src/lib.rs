//! Serializes the document model as Markdown and plain text.

use plainleaf_model::Block;

pub fn serialize_markdown(_blocks: &[Block]) -> String {
    String::new()
}

pub fn serialize_plain_text(_blocks: &[Block]) -> String {
    String::new()
}
