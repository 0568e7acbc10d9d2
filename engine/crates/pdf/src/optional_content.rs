//! Layers: content that the document's default view hides is not extracted.

use hayro_syntax::object::{Array, Dict, Name, Object, ObjectIdentifier};
use rustc_hash::FxHashSet;

/// Real visibility expressions have a few terms. The bound stops one that refers to itself.
const MAX_EXPRESSION_TERM_COUNT: usize = 256;

pub struct OptionalContent {
    hidden_groups: FxHashSet<ObjectIdentifier>,
}

impl OptionalContent {
    pub fn read(catalog: &Dict) -> Self {
        let properties: Dict = catalog.get("OCProperties").unwrap_or_default();
        let configuration: Dict = properties.get("D").unwrap_or_default();
        let mut hidden_groups = read_group_ids(&configuration, "OFF");
        if configuration.get::<Name>("BaseState").as_deref() == Some(b"OFF") {
            hidden_groups.extend(
                read_group_ids(&properties, "OCGs").difference(&read_group_ids(&configuration, "ON")),
            );
        }
        Self { hidden_groups }
    }

    /// Tests the `OC` entry of an XObject or annotation.
    pub fn is_object_visible(&self, object: &Dict) -> bool {
        object.get::<Dict>("OC").is_none_or(|group| self.is_visible(&group))
    }

    /// `group` is an optional content group or a membership dictionary.
    pub fn is_visible(&self, group: &Dict) -> bool {
        if let Some(expression) = group.get::<Array>("VE") {
            let mut remaining_term_count = MAX_EXPRESSION_TERM_COUNT;
            return self.evaluate_expression(&expression, &mut remaining_term_count);
        }
        let states: Vec<bool> = match group.get::<Object>("OCGs") {
            Some(Object::Array(members)) => {
                members.filter_iter::<Dict>().map(|member| self.is_on(&member)).collect()
            }
            Some(Object::Dict(member)) => vec![self.is_on(&member)],
            _ => return self.is_on(group),
        };
        match group.get::<Name>("P").as_deref() {
            Some(b"AllOn") => !states.contains(&false),
            Some(b"AllOff") => !states.contains(&true),
            Some(b"AnyOff") => states.is_empty() || states.contains(&false),
            _ => states.is_empty() || states.contains(&true),
        }
    }

    fn is_on(&self, group: &Dict) -> bool {
        group.obj_id().is_none_or(|id| !self.hidden_groups.contains(&id))
    }

    fn evaluate_expression(&self, expression: &Array, remaining_term_count: &mut usize) -> bool {
        let mut terms = expression.iter::<Object>();
        let operator = terms.next().and_then(Object::into_name);
        let mut states = Vec::new();
        for term in terms {
            if *remaining_term_count == 0 {
                return true;
            }
            *remaining_term_count -= 1;
            match term {
                Object::Array(nested) => states.push(self.evaluate_expression(&nested, remaining_term_count)),
                Object::Dict(group) => states.push(self.is_on(&group)),
                _ => {}
            }
        }
        match operator.as_deref() {
            Some(b"Not") => !states.contains(&true),
            Some(b"Or") => states.contains(&true),
            _ => !states.contains(&false),
        }
    }
}

fn read_group_ids(dictionary: &Dict, key: &str) -> FxHashSet<ObjectIdentifier> {
    let Some(groups) = dictionary.get::<Array>(key) else { return FxHashSet::default() };
    groups.raw_iter().filter_map(|group| group.as_obj_ref()).map(ObjectIdentifier::from).collect()
}
