//! Office formats use level 1 for both a title and a chapter heading. The model reserves it for the title.

use std::io::Read;

use anydoc::Format;
use plainleaf_model::Block;

use crate::archive::Archive;

const MAX_LEVEL: u8 = 6;
/// A logo, a date or a reference line may precede a title.
const MAX_BLOCKS_BEFORE_TITLE: usize = 3;
/// Covers the namespace declarations and the first paragraphs of a Word document.
const WORD_PREFIX_BYTES: u64 = 8 * 1024;
/// Word derives the style identifier from the localized name of its Title style.
const WORD_TITLE_STYLES: &[&str] =
    &["Title", "Titel", "Titre", "Ttulo", "Titolo", "Tytu", "Rubrik", "Otsikko"];

/// What the source states about its first heading.
#[derive(Clone, Copy, PartialEq)]
pub(crate) enum FirstHeading {
    Title,
    Unknown,
}

pub(crate) fn classify_word_heading(archive: &mut Archive) -> FirstHeading {
    let mut prefix = Vec::new();
    let is_read = archive.open_part("word/document.xml").is_ok_and(|part| {
        part.is_some_and(|part| part.take(WORD_PREFIX_BYTES).read_to_end(&mut prefix).is_ok())
    });
    let markup = String::from_utf8_lossy(&prefix);
    let mut styles = markup.split("pStyle w:val=\"").skip(1).filter_map(|rest| rest.split('"').next());
    if is_read && styles.any(|style| WORD_TITLE_STYLES.contains(&style)) {
        FirstHeading::Title
    } else {
        FirstHeading::Unknown
    }
}

/// Gives the title level 1 and moves the other headings down, where needed, so that sections start at level 2.
pub(crate) fn assign_levels(pages: &mut [Vec<Block>], format: Format, first_heading: FirstHeading) {
    let mut headings: Vec<(usize, &mut u8)> = pages
        .iter_mut()
        .flatten()
        .enumerate()
        .filter_map(
            |(index, block)| {
                if let Block::Heading { level, .. } = block { Some((index, level)) } else { None }
            },
        )
        .collect();
    let Some(((first_index, first_level), later_headings)) = headings.split_first() else { return };
    let is_title = match format {
        Format::Excel | Format::Ods => false,
        Format::Pptx | Format::Ppt | Format::Odp | Format::Epub => *first_index == 0,
        _ => {
            let is_only_top_heading = later_headings.iter().all(|(_, level)| **level > 1);
            **first_level == 1
                && *first_index <= MAX_BLOCKS_BEFORE_TITLE
                && (first_heading == FirstHeading::Title || is_only_top_heading)
        }
    };
    let (title, sections) = headings.split_at_mut(usize::from(is_title));
    if let [(_, level)] = title {
        **level = 1;
    }
    let shift = u8::from(sections.iter().any(|(_, level)| **level <= 1));
    for (_, level) in sections {
        **level = level.saturating_add(shift).min(MAX_LEVEL);
    }
}

pub(crate) fn find_title(pages: &[Vec<Block>]) -> Option<String> {
    pages.iter().flatten().find_map(|block| match block {
        Block::Heading { level: 1, text } => Some(text.text.split_whitespace().collect::<Vec<_>>().join(" ")),
        _ => None,
    })
}
