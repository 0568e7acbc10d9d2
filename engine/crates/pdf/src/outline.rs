//! The document's bookmarks.

use std::cell::OnceCell;

use hayro_syntax::Pdf;
use hayro_syntax::object::{Array, Dict, MaybeRef, Object, ObjectIdentifier, String as PdfString};
use plainleaf_model::OutlineEntry;
use rustc_hash::{FxHashMap, FxHashSet};

use crate::limits::MAX_TREE_DEPTH;
use crate::text_string::decode_single_line;

type NamedDestinations<'a> = FxHashMap<PdfString<'a>, MaybeRef<Object<'a>>>;

pub fn read_outline(pdf: &Pdf, catalog: &Dict) -> Vec<OutlineEntry> {
    let Some(first_item) = catalog.get::<Dict>("Outlines").and_then(|root| root.get::<Dict>("First")) else {
        return Vec::new();
    };
    let resolver = DestinationResolver::new(pdf, catalog);
    let mut entries = Vec::new();
    let mut visited_ids = FxHashSet::default();
    let mut pending_items = vec![(first_item, 0)];
    while let Some((item, depth)) = pending_items.pop() {
        if depth > MAX_TREE_DEPTH || !visited_ids.insert(item.obj_id()) {
            continue;
        }
        let title =
            item.get::<PdfString>("Title").map(|title| decode_single_line(&title)).unwrap_or_default();
        if !title.is_empty() {
            entries.push(OutlineEntry {
                title,
                depth: depth as u8,
                page_index: resolver.find_page_index(&item),
            });
        }
        pending_items.extend(item.get::<Dict>("Next").map(|sibling| (sibling, depth)));
        pending_items.extend(item.get::<Dict>("First").map(|child| (child, depth + 1)));
    }
    entries
}

struct DestinationResolver<'a> {
    pdf: &'a Pdf,
    catalog: &'a Dict<'a>,
    page_indices: FxHashMap<ObjectIdentifier, usize>,
    legacy_destinations: OnceCell<Dict<'a>>,
    named_destinations: OnceCell<NamedDestinations<'a>>,
}

impl<'a> DestinationResolver<'a> {
    fn new(pdf: &'a Pdf, catalog: &'a Dict<'a>) -> Self {
        let pages = pdf.pages().iter().enumerate();
        let page_indices = pages.filter_map(|(index, page)| Some((page.raw().obj_id()?, index))).collect();
        Self {
            pdf,
            catalog,
            page_indices,
            legacy_destinations: OnceCell::new(),
            named_destinations: OnceCell::new(),
        }
    }

    fn find_page_index(&self, item: &Dict<'a>) -> Option<usize> {
        let destination = match item.get::<Object>("Dest").or_else(|| item.get::<Dict>("A")?.get("D"))? {
            Object::Name(name) => self
                .legacy_destinations
                .get_or_init(|| self.catalog.get("Dests").unwrap_or_default())
                .get(name)?,
            Object::String(name) => {
                match self
                    .named_destinations
                    .get_or_init(|| read_named_destinations(self.catalog))
                    .get(&name)?
                {
                    MaybeRef::Ref(reference) => self.pdf.xref().get((*reference).into())?,
                    MaybeRef::NotRef(destination) => destination.clone(),
                }
            }
            destination => destination,
        };
        let target = match destination {
            Object::Dict(dictionary) => dictionary.get::<Array>("D")?,
            destination => destination.into_array()?,
        };
        self.page_indices.get(&target.raw_iter().next()?.as_obj_ref()?.into()).copied()
    }
}

fn read_named_destinations<'a>(catalog: &Dict<'a>) -> NamedDestinations<'a> {
    let mut destinations = NamedDestinations::default();
    let root = catalog.get::<Dict>("Names").and_then(|names| names.get::<Dict>("Dests"));
    visit_tree_entries(root, "Names", |key, destination| {
        if let Object::String(name) = key {
            destinations.insert(name, destination);
        }
    });
    destinations
}

/// Calls `visit` with each key and unresolved value of a name tree or number tree.
/// `entries_key` is "Names" or "Nums".
pub fn visit_tree_entries<'a>(
    root: Option<Dict<'a>>,
    entries_key: &str,
    mut visit: impl FnMut(Object<'a>, MaybeRef<Object<'a>>),
) {
    let mut visited_addresses = FxHashSet::default();
    let mut pending_nodes = Vec::from_iter(root);
    while let Some(node) = pending_nodes.pop() {
        if !visited_addresses.insert(node.data().as_ptr()) {
            continue;
        }
        pending_nodes.extend(node.get::<Array>("Kids").iter().flat_map(Array::filter_iter::<Dict>));
        let Some(mut entries) = node.get::<Array>(entries_key).map(|entries| entries.raw_iter()) else {
            continue;
        };
        while let (Some(key), Some(value)) = (entries.next(), entries.next()) {
            if let MaybeRef::NotRef(key) = key {
                visit(key, value);
            }
        }
    }
}
