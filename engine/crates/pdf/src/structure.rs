//! The structure tree of a tagged PDF, reduced to the block-level element of each marked-content sequence.

use hayro_syntax::object::{Array, Dict, MaybeRef, Name, ObjRef, Object};
use hayro_syntax::xref::XRef;
use plainleaf_model::{StructureRole, StructureTag};
use rustc_hash::FxHashMap;

use crate::limits::MAX_TREE_DEPTH;
use crate::outline::visit_tree_entries;

/// Custom element types can map to each other before they reach a standard one.
const MAX_ROLE_MAP_DEPTH: usize = 4;

pub struct StructureTree<'a> {
    xref: &'a XRef,
    role_map: Dict<'a>,
    /// For each `StructParents` key, the array of the elements that own its marked-content identifiers.
    parent_tree: FxHashMap<i32, MaybeRef<Object<'a>>>,
    element_tags: FxHashMap<ObjRef, Option<StructureTag>>,
}

impl<'a> StructureTree<'a> {
    pub fn read(xref: &'a XRef, catalog: &Dict<'a>) -> Self {
        let root: Dict = catalog.get("StructTreeRoot").unwrap_or_default();
        let mut parent_tree = FxHashMap::default();
        visit_tree_entries(root.get("ParentTree"), "Nums", |key, elements| {
            parent_tree.extend(key.into_i32().map(|key| (key, elements)));
        });
        Self {
            xref,
            role_map: root.get("RoleMap").unwrap_or_default(),
            parent_tree,
            element_tags: FxHashMap::default(),
        }
    }

    /// Returns the elements of a page or form XObject, indexed by marked-content identifier.
    pub fn read_elements(&self, parents_key: i32) -> Vec<Option<ObjRef>> {
        let elements: Option<Array> = match self.parent_tree.get(&parents_key) {
            Some(MaybeRef::Ref(reference)) => self.xref.get((*reference).into()),
            Some(MaybeRef::NotRef(object)) => object.clone().into_array(),
            None => None,
        };
        elements.iter().flat_map(Array::raw_iter).map(|element| element.as_obj_ref()).collect()
    }

    pub fn find_tag(&mut self, element: ObjRef) -> Option<StructureTag> {
        self.find_tag_at_depth(element, 0)
    }

    fn find_tag_at_depth(&mut self, element: ObjRef, depth: usize) -> Option<StructureTag> {
        if let Some(tag) = self.element_tags.get(&element) {
            return *tag;
        }
        let tag = if depth < MAX_TREE_DEPTH { self.read_tag(element, depth) } else { None };
        self.element_tags.insert(element, tag);
        tag
    }

    fn read_tag(&mut self, element: ObjRef, depth: usize) -> Option<StructureTag> {
        let dictionary: Dict = self.xref.get(element.into())?;
        let role = dictionary.get("S").and_then(|element_type| self.resolve_role(element_type));
        let own_tag = role.map(|role| StructureTag { role, element_id: element.obj_number });
        if role.is_some_and(|role| role != StructureRole::Paragraph) {
            return own_tag;
        }
        // An inline element belongs to its parent, and so does a paragraph in a cell, list item or caption.
        let parent_tag = dictionary.get_ref("P").and_then(|parent| self.find_tag_at_depth(parent, depth + 1));
        let is_container = |tag: &StructureTag| {
            matches!(tag.role, StructureRole::TableCell | StructureRole::ListItem | StructureRole::Caption)
        };
        parent_tag.filter(is_container).or(own_tag).or(parent_tag)
    }

    fn resolve_role(&self, element_type: Name<'a>) -> Option<StructureRole> {
        std::iter::successors(Some(element_type), |element_type| self.role_map.get::<Name>(element_type))
            .take(MAX_ROLE_MAP_DEPTH)
            .find_map(|element_type| parse_role(&element_type))
    }
}

fn parse_role(element_type: &[u8]) -> Option<StructureRole> {
    Some(match element_type {
        b"Title" => StructureRole::Title,
        b"H" => StructureRole::Heading(1),
        [b'H', level @ b'1'..=b'6'] => StructureRole::Heading(level - b'0'),
        b"P" => StructureRole::Paragraph,
        b"LI" => StructureRole::ListItem,
        b"TD" | b"TH" => StructureRole::TableCell,
        b"Caption" => StructureRole::Caption,
        b"Figure" => StructureRole::Figure,
        b"Code" => StructureRole::Code,
        b"Artifact" => StructureRole::Artifact,
        _ => return None,
    })
}
