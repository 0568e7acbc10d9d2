//! Picks the document's title and gives every heading style one level throughout.

use std::cmp::Reverse;
use std::collections::HashMap;

use super::heading_rules::is_display_size;
use super::headings::Heading;
use crate::element::{Content, Element, PageLayout, Paragraph, Zone};

const TITLE_LEVEL: u8 = 1;
const FIRST_SECTION_LEVEL: u8 = 2;
/// Sections have the levels 2 to 6.
const DEPTH_COUNT: usize = 5;
/// A title stands among the first headings, after a publisher's name or a document type at most.
/// After the headings of a sidebar, it stands no lower than the first of them.
const MAX_TITLE_POSITION: usize = 3;
/// The title is on the first page, or on the second after a cover picture.
const MAX_TITLE_PAGE_INDEX: usize = 1;
/// A copyright or copy notice can stand above the title. More paragraphs are the end of an earlier section.
const MAX_NOTICE_COUNT: usize = 1;
/// Bounds the comparison of styles. Headings in further styles rank last.
const MAX_STYLE_COUNT: usize = 64;

/// A heading is part of the section of an earlier one that has a lower rank.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
struct Rank {
    /// 0 for the most prominent style.
    style_index: usize,
    section_depth: u8,
}

pub fn assign_levels(pages: &mut [PageLayout], headings: &[Heading]) {
    let title = find_title(headings, pages);
    let get_text = |heading: &Heading| {
        pages[heading.page_index].elements[heading.element_index]
            .as_paragraph()
            .map(|paragraph| &paragraph.text.text)
    };
    // Each invoice or letter of a batch repeats the title, and can be scaled to fit its page.
    let (titles, sections): (Vec<&Heading>, Vec<&Heading>) = headings.iter().partition(|heading| {
        title.is_some_and(|title| {
            title.font.id == heading.font.id
                && !is_display_size(&title.font, &heading.font)
                && get_text(title) == get_text(heading)
        })
    });
    let titles = titles.into_iter().map(|title| (title, TITLE_LEVEL));
    for (heading, level) in sections.iter().copied().zip(compute_section_levels(&sections)).chain(titles) {
        if let Content::Paragraph(paragraph) =
            &mut pages[heading.page_index].elements[heading.element_index].content
        {
            paragraph.heading_level = Some(level);
        }
    }
}

/// The title is the largest of the first headings, in a style that no section shares.
/// A centered one can be smaller than the chapter headings after it.
fn find_title<'a>(headings: &'a [Heading], pages: &[PageLayout]) -> Option<&'a Heading> {
    let page_index =
        headings.first().map(|heading| heading.page_index).filter(|&index| index <= MAX_TITLE_PAGE_INDEX)?;
    let is_early = |(index, heading): &(usize, &Heading)| {
        *index < MAX_TITLE_POSITION || heading.top < headings[0].top + heading.font.size
    };
    let candidates = || {
        headings
            .iter()
            .enumerate()
            .take_while(|(_, heading)| heading.page_index == page_index)
            .filter(is_early)
    };
    if let Some((_, title)) = candidates().find(|(_, heading)| heading.is_certain_title) {
        return Some(title);
    }
    let (index, title) = candidates()
        .reduce(|best, next| if next.1.font.is_larger_than(&best.1.font) { next } else { best })?;
    let has_peer = headings.iter().enumerate().any(|(other_index, other)| {
        other_index != index
            && (has_same_style(title, other)
                || (other.font.is_larger_than(&title.font) && !title.is_centered))
    });
    (title.section_depth.is_none()
        && title.is_prominent
        && !has_peer
        && !follows_text(title, &pages[page_index]))
    .then_some(title)
}

fn follows_text(heading: &Heading, page: &PageLayout) -> bool {
    let is_prose_above = |element: &&Element| {
        element.zone == Zone::Body
            && element.bounds.bottom < heading.top
            && element.as_paragraph().is_some_and(Paragraph::is_prose)
    };
    page.elements[..heading.element_index].iter().filter(is_prose_above).count() > MAX_NOTICE_COUNT
}

fn has_same_style(first: &Heading, second: &Heading) -> bool {
    first.font.has_size_of(&second.font)
        && (first.font.is_bold, first.font.is_italic) == (second.font.is_bold, second.font.is_italic)
        && first.is_uppercase == second.is_uppercase
}

/// Nests each heading under the last one that outranks it, then gives each rank its commonest depth.
fn compute_section_levels(headings: &[&Heading]) -> Vec<u8> {
    let ranks = compute_ranks(headings);
    let min_declared_depth = headings.iter().filter_map(|heading| heading.declared_depth).min().unwrap_or(0);
    let get_declared_depth =
        |heading: &Heading| heading.declared_depth.map(|depth| usize::from(depth - min_declared_depth));
    let mut depth_counts: HashMap<Rank, [usize; DEPTH_COUNT]> = HashMap::new();
    let mut open_sections: Vec<(Rank, usize)> = Vec::new();
    for (heading, &rank) in headings.iter().zip(&ranks) {
        open_sections.retain(|&(open_rank, _)| open_rank < rank);
        let nested_depth = open_sections.last().map_or(0, |(_, depth)| depth + 1);
        let depth = get_declared_depth(heading).unwrap_or(nested_depth).min(DEPTH_COUNT - 1);
        depth_counts.entry(rank).or_default()[depth] += 1;
        open_sections.push((rank, depth));
    }
    let compute_level = |(heading, rank): (&&Heading, &Rank)| {
        let commonest_depth = (0..DEPTH_COUNT).max_by_key(|&depth| depth_counts[rank][depth]);
        FIRST_SECTION_LEVEL
            + get_declared_depth(heading).or(commonest_depth).unwrap_or(0).min(DEPTH_COUNT - 1) as u8
    };
    headings.iter().zip(&ranks).map(compute_level).collect()
}

fn compute_ranks(headings: &[&Heading]) -> Vec<Rank> {
    let mut styles: Vec<Vec<usize>> = Vec::new();
    for (index, heading) in headings.iter().enumerate() {
        match styles.iter().position(|members| has_same_style(headings[members[0]], heading)) {
            Some(position) => styles[position].push(index),
            None if styles.len() < MAX_STYLE_COUNT => styles.push(vec![index]),
            None => {}
        }
    }
    styles.sort_by_key(|members| {
        let Heading { font, is_uppercase, .. } = headings[members[0]];
        Reverse((font.size.round() as u32, font.is_bold, *is_uppercase, !font.is_italic))
    });
    let mut ranks = vec![Rank { style_index: MAX_STYLE_COUNT, section_depth: 0 }; headings.len()];
    for (style_index, members) in styles.iter().enumerate() {
        // An unnumbered heading, such as "References", is a sibling of the top numbered ones in its style.
        let min_section_depth =
            members.iter().filter_map(|&index| headings[index].section_depth).min().unwrap_or(0);
        for &index in members {
            ranks[index] = Rank {
                style_index,
                section_depth: headings[index].section_depth.unwrap_or(min_section_depth),
            };
        }
    }
    ranks
}
