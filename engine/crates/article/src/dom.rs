//! The mutable tree that html5ever builds. The published tree crates depend on copyleft selector engines.

use std::borrow::Cow;
use std::cell::{Cell, Ref, RefCell};

use html5ever::tendril::{StrTendril, TendrilSink};
use html5ever::tree_builder::{ElementFlags, NodeOrText, QuirksMode, TreeSink};
use html5ever::{Attribute, LocalName, ParseOpts, QualName, ns, parse_document};
use plainleaf_model::{EngineError, Result};

/// The parser's time for each tag grows with the number of open elements.
const MAX_DEPTH: usize = 2048;
/// A node takes about 300 bytes across the stages.
const MAX_NODE_COUNT: usize = 500_000;
/// The limits are checked after each chunk.
const CHUNK_BYTES: usize = 4 * 1024;

pub(crate) const DOCUMENT_INDEX: usize = 0;

pub(crate) struct Element {
    pub name: QualName,
    pub attributes: Vec<Attribute>,
}

impl Element {
    pub fn create_anonymous() -> Self {
        Self { name: QualName::new(None, ns!(), LocalName::default()), attributes: Vec::new() }
    }

    pub fn get_attribute(&self, name: &str) -> Option<&str> {
        self.attributes
            .iter()
            .find(|attribute| &*attribute.name.local == name)
            .map(|attribute| &*attribute.value)
    }
}

/// A node with an anonymous element is text, a comment or the document.
pub(crate) struct DomNode {
    pub element: Element,
    pub text: StrTendril,
    pub children: Vec<usize>,
    parent_index: Option<usize>,
    depth: usize,
}

pub(crate) struct Dom {
    pub nodes: Vec<DomNode>,
}

impl Dom {
    pub fn list_elements(&self) -> impl Iterator<Item = &Element> {
        self.nodes.iter().map(|node| &node.element)
    }
}

pub(crate) fn parse_html(html: &str) -> Result<Dom> {
    let sink = Sink::default();
    sink.create_node(Element::create_anonymous(), StrTendril::new());
    let mut parser = parse_document(&sink, ParseOpts::default());
    let mut rest = html;
    while !rest.is_empty() {
        let (chunk, remainder) = rest.split_at(rest.floor_char_boundary(CHUNK_BYTES));
        parser.process(chunk.into());
        if sink.max_depth.get() > MAX_DEPTH || sink.nodes.borrow().len() > MAX_NODE_COUNT {
            return Err(EngineError::TooLarge);
        }
        rest = remainder;
    }
    parser.finish();
    Ok(Dom { nodes: sink.nodes.take() })
}

#[derive(Default)]
struct Sink {
    nodes: RefCell<Vec<DomNode>>,
    max_depth: Cell<usize>,
}

impl Sink {
    fn create_node(&self, element: Element, text: StrTendril) -> usize {
        let mut nodes = self.nodes.borrow_mut();
        nodes.push(DomNode { element, text, children: Vec::new(), parent_index: None, depth: 0 });
        nodes.len() - 1
    }

    /// Inserts `child` before `sibling_index`, or last without one.
    fn insert_child(&self, parent_index: usize, sibling_index: Option<usize>, child: NodeOrText<usize>) {
        let child_index = match child {
            NodeOrText::AppendNode(index) => index,
            NodeOrText::AppendText(text) => {
                let mut nodes = self.nodes.borrow_mut();
                let last_index =
                    nodes[parent_index].children.last().copied().filter(|_| sibling_index.is_none());
                if let Some(last_index) = last_index.filter(|&index| !nodes[index].text.is_empty()) {
                    nodes[last_index].text.push_tendril(&text);
                    return;
                }
                drop(nodes);
                self.create_node(Element::create_anonymous(), text)
            }
        };
        self.remove_from_parent(&child_index);
        let mut nodes = self.nodes.borrow_mut();
        let children = &mut nodes[parent_index].children;
        let position = sibling_index.and_then(|sibling| children.iter().rposition(|&index| index == sibling));
        children.insert(position.unwrap_or(children.len()), child_index);
        let depth = nodes[parent_index].depth + 1;
        (nodes[child_index].parent_index, nodes[child_index].depth) = (Some(parent_index), depth);
        self.max_depth.set(self.max_depth.get().max(depth));
    }
}

impl TreeSink for &Sink {
    type Handle = usize;
    type Output = ();
    type ElemName<'a>
        = Ref<'a, QualName>
    where
        Self: 'a;

    fn finish(self) {}

    fn parse_error(&self, _message: Cow<'static, str>) {}

    fn set_quirks_mode(&self, _mode: QuirksMode) {}

    fn append_doctype_to_document(&self, _name: StrTendril, _public_id: StrTendril, _system_id: StrTendril) {}

    fn add_attrs_if_missing(&self, _target: &usize, _attributes: Vec<Attribute>) {}

    fn get_document(&self) -> usize {
        DOCUMENT_INDEX
    }

    fn get_template_contents(&self, target: &usize) -> usize {
        *target
    }

    fn same_node(&self, left: &usize, right: &usize) -> bool {
        left == right
    }

    fn elem_name<'a>(&'a self, target: &'a usize) -> Ref<'a, QualName> {
        Ref::map(self.nodes.borrow(), |nodes| &nodes[*target].element.name)
    }

    fn create_element(&self, name: QualName, attributes: Vec<Attribute>, _flags: ElementFlags) -> usize {
        self.create_node(Element { name, attributes }, StrTendril::new())
    }

    fn create_comment(&self, _text: StrTendril) -> usize {
        self.create_node(Element::create_anonymous(), StrTendril::new())
    }

    fn create_pi(&self, _target: StrTendril, data: StrTendril) -> usize {
        self.create_comment(data)
    }

    fn append(&self, parent: &usize, child: NodeOrText<usize>) {
        self.insert_child(*parent, None, child);
    }

    fn append_before_sibling(&self, sibling: &usize, child: NodeOrText<usize>) {
        let parent_index = self.nodes.borrow()[*sibling].parent_index;
        self.insert_child(parent_index.unwrap_or(DOCUMENT_INDEX), Some(*sibling), child);
    }

    fn append_based_on_parent_node(
        &self,
        element: &usize,
        previous_element: &usize,
        child: NodeOrText<usize>,
    ) {
        let has_parent = self.nodes.borrow()[*element].parent_index.is_some();
        if has_parent {
            self.append_before_sibling(element, child)
        } else {
            self.append(previous_element, child)
        }
    }

    fn remove_from_parent(&self, target: &usize) {
        let mut nodes = self.nodes.borrow_mut();
        if let Some(parent_index) = nodes[*target].parent_index.take() {
            let children = &mut nodes[parent_index].children;
            if let Some(position) = children.iter().rposition(|index| index == target) {
                children.remove(position);
            }
        }
    }

    fn reparent_children(&self, node: &usize, new_parent: &usize) {
        let children = std::mem::take(&mut self.nodes.borrow_mut()[*node].children);
        for child_index in children {
            self.append(new_parent, NodeOrText::AppendNode(child_index));
        }
    }
}
