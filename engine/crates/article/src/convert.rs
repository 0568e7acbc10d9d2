//! Converts an element's content to blocks, skipping clutter.

use plainleaf_markdown::flatten_blocks;
use plainleaf_model::{Block, List, ListItem, ListMarker, RichText, TextStyle};
use url::Url;

use crate::table::{convert_table, is_data_table};
use crate::tree::{Clutter, Node, Tree};

pub(crate) struct Converter<'a> {
    pub tree: &'a Tree,
    pub base_url: Option<&'a Url>,
    /// The heading that is written separately, as the title.
    pub title_index: Option<usize>,
}

#[derive(Default, Clone, Copy)]
struct Format<'a> {
    style: TextStyle,
    link: Option<&'a str>,
}

/// Finished blocks and the paragraph in progress, whose whitespace collapses as in a browser.
#[derive(Default)]
struct Output {
    blocks: Vec<Block>,
    paragraph: RichText,
    pending_separator: Option<char>,
}

impl Output {
    fn push_text(&mut self, text: &str, format: Format) {
        for (index, word) in
            text.split(|character: char| character.is_ascii_whitespace() || character == '\u{a0}').enumerate()
        {
            if index > 0 {
                self.pending_separator.get_or_insert(' ');
            }
            let word = word.trim_matches(['\u{200b}', '\u{feff}']);
            if word.is_empty() {
                continue;
            }
            if let Some(separator) = self.pending_separator.take().filter(|_| !self.paragraph.text.is_empty())
            {
                let text_length = self.paragraph.text.len();
                // The separator is formatted only between two words of one span.
                let continues_span = self.paragraph.spans.last().is_some_and(|span| {
                    span.range.end == text_length
                        && span.link.as_deref() == format.link
                        && span.style.is_code == format.style.is_code
                });
                let Format { style, link } = if continues_span { format } else { Format::default() };
                self.paragraph.push(separator.encode_utf8(&mut [0; 4]), style, link);
            }
            self.paragraph.push(word, format.style, format.link);
        }
    }

    /// Two breaks in a row separate paragraphs.
    fn push_line_break(&mut self) {
        if self.pending_separator.replace('\n') == Some('\n') {
            self.end_paragraph();
        }
    }

    fn end_paragraph(&mut self) {
        let paragraph = std::mem::take(&mut self.paragraph);
        if !paragraph.text.trim().is_empty() {
            self.blocks.push(Block::Paragraph(paragraph));
        }
    }

    fn push_block(&mut self, block: Block) {
        self.end_paragraph();
        self.blocks.push(block);
    }
}

impl Converter<'_> {
    pub fn convert_children(&self, index: usize) -> Vec<Block> {
        self.collect_blocks(index, Format::default())
    }

    fn collect_blocks(&self, index: usize, format: Format) -> Vec<Block> {
        let mut output = Output::default();
        self.append_children(&mut output, index, format);
        output.end_paragraph();
        output.blocks
    }

    fn append_children(&self, output: &mut Output, index: usize, format: Format) {
        for child_index in self.tree.list_children(index) {
            self.append_node(output, child_index, format);
        }
    }

    fn append_node(&self, output: &mut Output, index: usize, format: Format) {
        let node = &self.tree.nodes[index];
        if node.is_block {
            output.end_paragraph();
        }
        if node.clutter != Clutter::None || Some(index) == self.title_index {
            return;
        }
        match node.get_tag() {
            "" => output.push_text(&node.text, format),
            "br" => output.push_line_break(),
            "hr" => output.push_block(Block::ThematicBreak),
            _ if node.is_block && node.text_length == 0 => {}
            "pre" => output.push_block(self.convert_code(index)),
            "blockquote" => output.push_block(Block::Quote(self.collect_blocks(index, format))),
            "ul" | "ol" => output.push_block(Block::List(self.convert_list(index, format))),
            "table" if is_data_table(self.tree, index) => {
                for caption in self
                    .tree
                    .list_children(index)
                    .filter(|&child| self.tree.nodes[child].get_tag() == "caption")
                {
                    self.append_node(output, caption, format);
                }
                let table =
                    convert_table(self.tree, index, |cell| flatten_blocks(self.collect_blocks(cell, format)));
                output.push_block(Block::Table(table));
            }
            _ => match node.get_heading_level() {
                Some(level) => output.blocks.extend(self.convert_heading(index, level, format)),
                None => {
                    let url = self.resolve_link(node);
                    let link = url.as_ref().map(Url::as_str).or(format.link);
                    self.append_children(
                        output,
                        index,
                        Format { style: apply_style(format.style, node), link },
                    );
                }
            },
        }
        if node.is_block {
            output.end_paragraph();
        }
    }

    fn convert_heading(&self, index: usize, level: u8, format: Format) -> Option<Block> {
        let mut text = flatten_blocks(self.collect_blocks(index, format));
        text.spans.retain(|span| span.link.is_some() || !span.style.is_bold);
        (!text.text.is_empty()).then_some(Block::Heading { level, text })
    }

    fn convert_list(&self, index: usize, format: Format) -> List {
        let list = &self.tree.nodes[index];
        let parse_number = |node: &Node, name| node.element.get_attribute(name)?.trim().parse::<u32>().ok();
        let is_item = |child: usize| self.tree.nodes[child].get_tag() == "li";
        let is_reversed = list.element.get_attribute("reversed").is_some();
        let default_start = if is_reversed {
            self.tree.list_children(index).filter(|&child| is_item(child)).count()
        } else {
            1
        };
        let mut number = parse_number(list, "start").unwrap_or(default_start as u32);
        let mut items: Vec<ListItem> = Vec::new();
        for child_index in self.tree.list_children(index) {
            let mut output = Output::default();
            self.append_node(&mut output, child_index, format);
            output.end_paragraph();
            // Pages often put a nested list beside its item instead of inside it.
            if let Some(item) = items.last_mut().filter(|_| !is_item(child_index)) {
                item.blocks.append(&mut output.blocks);
            } else if !output.blocks.is_empty() {
                number = parse_number(&self.tree.nodes[child_index], "value").unwrap_or(number);
                items.push(ListItem { marker: create_marker(list, number), blocks: output.blocks });
                number = number.saturating_add_signed(if is_reversed { -1 } else { 1 });
            }
        }
        List { items }
    }

    fn convert_code(&self, index: usize) -> Block {
        let subtree = self.tree.get_subtree(index);
        let mut text = String::new();
        for node in subtree {
            if node.get_tag() == "br" || (node.is_block && !text.is_empty() && !text.ends_with('\n')) {
                text.push('\n');
            }
            text.push_str(&node.text);
        }
        let classes = subtree.iter().take(2).filter_map(|node| node.element.get_attribute("class"));
        let language = classes
            .flat_map(str::split_ascii_whitespace)
            .find_map(|class| class.strip_prefix("language-").or(class.strip_prefix("lang-")));
        Block::Code {
            language: language.map(str::to_owned),
            text: text.trim_matches('\n').replace('\u{a0}', " "),
        }
    }

    /// A link within the page has no meaning in the extracted text.
    fn resolve_link(&self, node: &Node) -> Option<Url> {
        let href = node
            .element
            .get_attribute("href")
            .filter(|href| node.get_tag() == "a" && !href.starts_with('#'))?;
        Url::options().base_url(self.base_url).parse(href).ok()
    }
}

fn create_marker(list: &Node, number: u32) -> ListMarker {
    match (list.get_tag(), list.element.get_attribute("type"), u8::try_from(number)) {
        ("ul", ..) => ListMarker::Bullet,
        (_, Some(first @ ("a" | "A")), Ok(ordinal @ 1..=26)) => {
            ListMarker::Label(format!("{}.", char::from(first.as_bytes()[0] + ordinal - 1)))
        }
        _ => ListMarker::Number(number),
    }
}

fn apply_style(mut style: TextStyle, node: &Node) -> TextStyle {
    match node.get_tag() {
        "b" | "strong" | "dt" | "summary" => style.is_bold = true,
        "i" | "em" => style.is_italic = true,
        "code" | "kbd" | "samp" | "tt" => style.is_code = true,
        "s" | "del" | "strike" => style.is_strikethrough = true,
        _ => {}
    }
    style
}
