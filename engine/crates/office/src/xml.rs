//! Streams the XML parts of an archive without building a tree.

use std::borrow::Cow;
use std::io::BufReader;

use plainleaf_model::{EngineError, Result};
use quick_xml::escape::resolve_predefined_entity;
use quick_xml::events::{BytesStart, Event};
use quick_xml::{Reader, XmlVersion};

use crate::archive::Archive;
use crate::to_corrupt;

const MAX_DEPTH: usize = 256;

/// Element names are local names, without a namespace prefix.
pub(crate) enum XmlEvent<'a> {
    Start(&'a [u8], &'a BytesStart<'a>),
    End(&'a [u8]),
    Text(&'a str),
}

/// Calls `visit` for each event of the part `name`. A missing part has no events.
pub(crate) fn visit_part(
    archive: &mut Archive,
    name: &str,
    mut visit: impl FnMut(XmlEvent) -> Result<()>,
) -> Result<()> {
    let Some(part) = archive.open_part(name)? else { return Ok(()) };
    let mut reader = Reader::from_reader(BufReader::new(part));
    let mut buffer = Vec::new();
    let mut depth = 0_usize;
    loop {
        buffer.clear();
        match reader.read_event_into(&mut buffer).map_err(to_corrupt)? {
            Event::Start(_) if depth == MAX_DEPTH => return Err(EngineError::TooLarge),
            Event::Start(element) => {
                depth += 1;
                visit(XmlEvent::Start(element.local_name().as_ref(), &element))?;
            }
            Event::End(element) => {
                depth = depth.saturating_sub(1);
                visit(XmlEvent::End(element.local_name().as_ref()))?;
            }
            Event::Empty(element) => {
                visit(XmlEvent::Start(element.local_name().as_ref(), &element))?;
                visit(XmlEvent::End(element.local_name().as_ref()))?;
            }
            Event::Text(text) => visit(XmlEvent::Text(&text.decode().map_err(to_corrupt)?))?,
            Event::CData(text) => visit(XmlEvent::Text(&text.decode().map_err(to_corrupt)?))?,
            Event::GeneralRef(reference) => {
                if let Ok(Some(character)) = reference.resolve_char_ref() {
                    visit(XmlEvent::Text(character.encode_utf8(&mut [0; 4])))?;
                } else if let Some(text) = resolve_predefined_entity(&reference.decode().map_err(to_corrupt)?)
                {
                    visit(XmlEvent::Text(text))?;
                }
            }
            Event::Eof if depth > 0 => return Err(EngineError::Corrupt),
            Event::Eof => return Ok(()),
            _ => {}
        }
    }
}

pub(crate) fn get_attribute<'a>(element: &'a BytesStart, local_name: &[u8]) -> Option<Cow<'a, str>> {
    let mut attributes = element.attributes();
    let attribute = attributes
        .with_checks(false)
        .flatten()
        .find(|attribute| attribute.key.local_name().as_ref() == local_name)?;
    attribute.normalized_value(XmlVersion::Implicit1_0).ok()
}

pub(crate) fn parse_attribute<T: std::str::FromStr>(element: &BytesStart, local_name: &[u8]) -> Option<T> {
    get_attribute(element, local_name)?.parse().ok()
}

pub(crate) fn has_true_attribute(element: &BytesStart, local_name: &[u8]) -> bool {
    matches!(get_attribute(element, local_name).as_deref(), Some("1" | "true"))
}
