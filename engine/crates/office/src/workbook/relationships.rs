use std::collections::BTreeMap;

use plainleaf_model::Result;

use crate::archive::Archive;
use crate::xml::{XmlEvent, get_attribute, visit_part};

struct Relationship {
    type_uri: String,
    /// A part name, or the URL of an external target.
    target: String,
}

/// The parts and URLs that one part refers to, by relationship identifier.
pub(super) struct Relationships(BTreeMap<String, Relationship>);

impl Relationships {
    pub fn read(archive: &mut Archive, part: &str) -> Result<Self> {
        let (directory, file_name) = part.rsplit_once('/').unwrap_or(("", part));
        let mut relationships = BTreeMap::new();
        visit_part(archive, &format!("{directory}/_rels/{file_name}.rels"), |event| {
            if let XmlEvent::Start(b"Relationship", element) = event {
                let get_text = |name| get_attribute(element, name).unwrap_or_default().into_owned();
                let mut target = get_text(b"Target");
                if get_text(b"TargetMode") != "External" {
                    target = resolve_part_name(directory, &target);
                }
                relationships.insert(get_text(b"Id"), Relationship { type_uri: get_text(b"Type"), target });
            }
            Ok(())
        })?;
        Ok(Self(relationships))
    }

    pub fn get_target(&self, id: &str) -> Option<&str> {
        self.0.get(id).map(|relationship| relationship.target.as_str())
    }

    /// `type_name` is the last segment of the type's URI, which Strict and Transitional OOXML share.
    pub fn list_targets(&self, type_name: &str) -> impl Iterator<Item = &str> {
        let has_type =
            move |relationship: &&Relationship| relationship.type_uri.rsplit('/').next() == Some(type_name);
        self.0.values().filter(has_type).map(|relationship| relationship.target.as_str())
    }
}

fn resolve_part_name(directory: &str, target: &str) -> String {
    let base = if target.starts_with('/') { "" } else { directory };
    let mut segments = Vec::new();
    for segment in base.split('/').chain(target.split('/')) {
        match segment {
            "" | "." => {}
            ".." => segments.truncate(segments.len().saturating_sub(1)),
            name => segments.push(name),
        }
    }
    segments.join("/")
}
