//! Picks the document's title and gives every heading style one level throughout.

use super::headings::Heading;
use crate::element::{Content, PageLayout};

const TITLE_LEVEL: u8 = 1;
const FIRST_SECTION_LEVEL: u8 = 2;
const MAX_LEVEL: u8 = 6;
/// A title stands among the first headings, after a publisher's name or a document type at most.
const MAX_TITLE_POSITION: usize = 3;
/// Bounds the comparison of styles. Headings in further styles get the deepest level.
const MAX_STYLE_COUNT: usize = 64;

pub fn assign_levels(pages: &mut [PageLayout], headings: &[Heading]) {
    let title_index = find_title(headings);
    let sections: Vec<&Heading> = headings
        .iter()
        .enumerate()
        .filter(|(index, _)| Some(*index) != title_index)
        .map(|(_, heading)| heading)
        .collect();
    let title = title_index.map(|index| (&headings[index], TITLE_LEVEL));
    for (heading, level) in sections.iter().copied().zip(compute_section_levels(&sections)).chain(title) {
        if let Content::Paragraph(paragraph) =
            &mut pages[heading.page_index].elements[heading.element_index].content
        {
            paragraph.heading_level = Some(level);
        }
    }
}

/// The title is the largest heading of the first page that has one, in a style that no section shares.
fn find_title(headings: &[Heading]) -> Option<usize> {
    let page_index = headings.first().map(|heading| heading.page_index).filter(|&index| index <= 1)?;
    let candidates = || {
        headings
            .iter()
            .enumerate()
            .take(MAX_TITLE_POSITION)
            .filter(|(_, heading)| heading.page_index == page_index)
    };
    if let Some((index, _)) = candidates().find(|(_, heading)| heading.is_declared_title) {
        return Some(index);
    }
    let (index, title) = candidates()
        .reduce(|best, next| if next.1.font.is_larger_than(&best.1.font) { next } else { best })?;
    let has_peer = headings.iter().enumerate().any(|(other_index, other)| {
        other_index != index && (has_same_style(title, other) || other.font.is_larger_than(&title.font))
    });
    (title.section_depth.is_none() && title.is_prominent && (!has_peer || title.is_on_cover)).then_some(index)
}

fn has_same_style(first: &Heading, second: &Heading) -> bool {
    first.font.has_size_of(&second.font)
        && (first.font.is_bold, first.font.is_italic) == (second.font.is_bold, second.font.is_italic)
        && first.is_uppercase == second.is_uppercase
}

fn compute_section_levels(headings: &[&Heading]) -> Vec<u8> {
    let style_depths = compute_style_depths(headings);
    let min_declared_depth = headings.iter().filter_map(|heading| heading.declared_depth).min().unwrap_or(0);
    let compute_level = |(heading, style_depth): (&&Heading, u8)| {
        let depth = heading.declared_depth.map_or(style_depth, |depth| depth - min_declared_depth);
        depth.saturating_add(FIRST_SECTION_LEVEL).min(MAX_LEVEL)
    };
    headings.iter().zip(style_depths).map(compute_level).collect()
}

/// Returns the 0-based depth of each heading by its style and its section number.
fn compute_style_depths(headings: &[&Heading]) -> Vec<u8> {
    let mut styles: Vec<Vec<usize>> = Vec::new();
    for (index, heading) in headings.iter().enumerate() {
        match styles.iter().position(|members| has_same_style(headings[members[0]], heading)) {
            Some(position) => styles[position].push(index),
            None if styles.len() < MAX_STYLE_COUNT => styles.push(vec![index]),
            None => {}
        }
    }
    let get_prominence = |members: &Vec<usize>| {
        let Heading { font, is_uppercase, .. } = headings[members[0]];
        ((2.0 * font.size).round() as u32, font.is_bold, *is_uppercase, !font.is_italic)
    };
    styles.sort_by_key(|members| std::cmp::Reverse(get_prominence(members)));

    let min_declared_depth = headings.iter().filter_map(|heading| heading.declared_depth).min().unwrap_or(0);
    let mut depths = vec![MAX_LEVEL; headings.len()];
    let mut next_depth = 0u8;
    for members in &styles {
        let members_headings = || members.iter().map(|&index| headings[index]);
        let declared_depth = members_headings().filter_map(|heading| heading.declared_depth).min();
        let min_section_depth =
            members_headings().filter_map(|heading| heading.section_depth).min().unwrap_or(1);
        let style_depth = declared_depth.map_or(next_depth, |depth| depth - min_declared_depth);
        // Styles that only the cover uses say nothing about the hierarchy of the sections.
        let is_cover_style = members.len() == 1
            && headings[members[0]].page_index == 0
            && headings.len() > MAX_TITLE_POSITION + 2
            && headings[members[0]].section_depth.is_none();
        for &index in members {
            let extra_depth = headings[index].section_depth.map_or(0, |depth| depth - min_section_depth);
            depths[index] = style_depth.saturating_add(extra_depth);
            if !is_cover_style {
                next_depth = next_depth.max(depths[index].saturating_add(1));
            }
        }
    }
    depths
}
