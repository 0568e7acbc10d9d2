//! The readable part of a page as an array in document order, with text lengths for each subtree.

use html5ever::tendril::StrTendril;

use crate::dom::{DOCUMENT_INDEX, Dom, Element};

/// Deeper elements become siblings, as in browsers, which bounds the recursion of later stages.
const MAX_DEPTH: usize = 128;

#[derive(Clone, Copy, PartialEq)]
pub(crate) enum Clutter {
    None,
    /// Named like clutter. Such names also occur on wrappers of the article.
    Likely,
    /// Comments, a consent notice, a footer or another article: prose that can outweigh the article.
    OtherProse,
}

pub(crate) struct Node {
    /// Anonymous for text and for the root.
    pub element: Element,
    pub text: StrTendril,
    pub parent_index: usize,
    /// The index after the last descendant.
    pub end_index: usize,
    pub is_block: bool,
    pub text_length: usize,
    /// The part of `text_length` inside links.
    pub link_length: usize,
    pub clutter: Clutter,
}

impl Node {
    pub fn get_tag(&self) -> &str {
        &self.element.name.local
    }

    pub fn get_heading_level(&self) -> Option<u8> {
        if let [b'h', digit @ b'1'..=b'6'] = self.get_tag().as_bytes() { Some(digit - b'0') } else { None }
    }
}

#[derive(Default)]
pub(crate) struct Metadata {
    pub window_title: Option<String>,
    /// The Open Graph or Twitter title.
    pub sharing_title: Option<String>,
    pub canonical_url: Option<String>,
    pub base_href: Option<String>,
}

pub(crate) struct Tree {
    pub nodes: Vec<Node>,
    pub metadata: Metadata,
}

impl Tree {
    pub fn from_dom(mut dom: Dom) -> Self {
        let mut tree = Self { nodes: Vec::with_capacity(dom.nodes.len()), metadata: Metadata::default() };
        // The DOM index, the parent's index in `tree.nodes`, the depth, and whether a link encloses the node.
        let mut pending = vec![(DOCUMENT_INDEX, 0, 0, false)];
        while let Some((dom_index, parent_index, depth, is_in_link)) = pending.pop() {
            tree.metadata.read_element(&dom, dom_index);
            let is_permalink = is_permalink(&dom, dom_index);
            let source = &mut dom.nodes[dom_index];
            if is_unreadable(&source.element.name.local) || is_permalink {
                continue;
            }
            let element = std::mem::replace(&mut source.element, Element::create_anonymous());
            let is_link = is_in_link || (&*element.name.local == "a" && links_to_other_page(&element));
            let index = tree.nodes.len();
            let child_parent_index = if depth < MAX_DEPTH { index } else { parent_index };
            pending.extend(
                source.children.iter().rev().map(|&child| (child, child_parent_index, depth + 1, is_link)),
            );
            let text_length = measure_text(&source.text);
            tree.nodes.push(Node {
                is_block: is_block_tag(&element.name.local),
                element,
                text: std::mem::take(&mut source.text),
                parent_index,
                end_index: index + 1,
                text_length,
                link_length: if is_link { text_length } else { 0 },
                clutter: Clutter::None,
            });
        }
        for index in (1..tree.nodes.len()).rev() {
            let Node { parent_index, end_index, text_length, link_length, is_block, .. } = tree.nodes[index];
            let parent = &mut tree.nodes[parent_index];
            parent.end_index = parent.end_index.max(end_index);
            parent.text_length += text_length;
            parent.link_length += link_length;
            // An inline or custom element around blocks is a block too.
            parent.is_block |= is_block;
        }
        tree
    }

    pub fn list_children(&self, index: usize) -> impl Iterator<Item = usize> {
        let keep_inside = move |child: usize| (child < self.nodes[index].end_index).then_some(child);
        std::iter::successors(keep_inside(index + 1), move |&child| keep_inside(self.nodes[child].end_index))
    }

    /// From the parent up to the root.
    pub fn list_ancestors(&self, index: usize) -> impl Iterator<Item = usize> {
        std::iter::successors(Some(index), |&current| (current > 0).then(|| self.nodes[current].parent_index))
            .skip(1)
    }

    /// The node and its descendants.
    pub fn get_subtree(&self, index: usize) -> &[Node] {
        &self.nodes[index..self.nodes[index].end_index]
    }

    pub fn contains(&self, ancestor_index: usize, index: usize) -> bool {
        (ancestor_index..self.nodes[ancestor_index].end_index).contains(&index)
    }

    /// Returns the subtree's text on one line.
    pub fn collect_text(&self, index: usize) -> String {
        let parts = self
            .get_subtree(index)
            .iter()
            .map(|node| if node.is_block || node.get_tag() == "br" { " " } else { &node.text });
        collapse_whitespace(&parts.collect::<String>())
    }
}

impl Metadata {
    fn read_element(&mut self, dom: &Dom, index: usize) {
        let node = &dom.nodes[index];
        let get_attribute = |name| node.element.get_attribute(name);
        let (field, value) = match &*node.element.name.local {
            "title" => (&mut self.window_title, node.children.first().map(|&child| &*dom.nodes[child].text)),
            "base" => (&mut self.base_href, get_attribute("href")),
            "link" if get_attribute("rel") == Some("canonical") => {
                (&mut self.canonical_url, get_attribute("href"))
            }
            "meta"
                if matches!(
                    get_attribute("property").or(get_attribute("name")),
                    Some("og:title" | "twitter:title")
                ) =>
            {
                (&mut self.sharing_title, get_attribute("content"))
            }
            _ => return,
        };
        if field.is_none() {
            *field = value.map(collapse_whitespace).filter(|text| !text.is_empty());
        }
    }
}

fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Counts non-whitespace characters. A three-byte character counts three times: CJK says more per character.
pub(crate) fn measure_text(text: &str) -> usize {
    text.bytes().filter(|byte| *byte > b' ' && !(0xC0..0xE0).contains(byte)).count()
}

/// The "¶" or "#" beside a heading, or the arrow that leads back from a footnote.
fn is_permalink(dom: &Dom, index: usize) -> bool {
    let node = &dom.nodes[index];
    &*node.element.name.local == "a"
        && matches!(node.children[..], [child] if matches!(dom.nodes[child].text.trim(), "#" | "¶" | "§" | "🔗" | "↩" | "↩︎"))
}

fn links_to_other_page(anchor: &Element) -> bool {
    anchor.get_attribute("href").is_some_and(|href| !href.starts_with('#') || href == "#")
}

#[rustfmt::skip]
fn is_unreadable(tag: &str) -> bool {
    matches!(
        tag,
        "script" | "style" | "noscript" | "template" | "title" | "meta" | "link" | "svg" | "canvas" | "iframe"
            | "object" | "noembed" | "noframes" | "audio" | "video" | "select" | "datalist" | "textarea" | "button"
            | "rt" | "rp" | "annotation" | "annotation-xml"
    )
}

#[rustfmt::skip]
fn is_block_tag(tag: &str) -> bool {
    matches!(
        tag,
        "address" | "article" | "aside" | "blockquote" | "body" | "caption" | "center" | "dd" | "details" | "dialog"
            | "div" | "dl" | "dt" | "fieldset" | "figcaption" | "figure" | "footer" | "form" | "h1" | "h2" | "h3"
            | "h4" | "h5" | "h6" | "header" | "hgroup" | "hr" | "li" | "main" | "menu" | "nav" | "ol" | "p" | "pre"
            | "section" | "summary" | "table" | "tbody" | "td" | "tfoot" | "th" | "thead" | "tr" | "ul"
    )
}
