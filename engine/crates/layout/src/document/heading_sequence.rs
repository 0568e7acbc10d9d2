//! Uses the run of section numbers where typography is weak evidence, above all on a scan.

use super::heading_candidate::Candidate;
use super::heading_wording::ends_clause;
use super::headings::Heading;
use crate::element::{PageLayout, Paragraph, Zone};

/// A heading that its number alone identifies is not wrapped further.
const MAX_LINE_COUNT: u32 = 2;
/// Bounds the search for the previous section of a level, past its subsections.
const MAX_SUBSECTION_COUNT: usize = 64;

/// "2.3" is the parent "2." and the ordinal 3.
#[derive(Clone, Copy, PartialEq, Eq)]
struct SectionNumber<'a> {
    parent: &'a str,
    ordinal: u32,
}

impl<'a> SectionNumber<'a> {
    fn parse(paragraph: &'a Paragraph) -> Option<Self> {
        let label = paragraph.get_first_word().trim_end_matches('.');
        let (parent, ordinal) = label.split_at(label.rfind('.').map_or(0, |index| index + 1));
        Some(Self { parent, ordinal: ordinal.parse::<u16>().ok()?.into() })
    }

    fn read(heading: &Heading, pages: &'a [PageLayout]) -> Option<Self> {
        Self::parse(pages[heading.page_index].elements[heading.element_index].as_paragraph()?)
    }
}

/// Adds the heading that is missing between the sections 2 and 4, and gives successive sections of a scan one style.
pub fn complete_sequences(headings: &mut Vec<Heading>, pages: &[PageLayout]) {
    let numbers: Vec<_> = headings.iter().map(|heading| SectionNumber::read(heading, pages)).collect();
    let mut missing_headings = Vec::new();
    for (index, number) in numbers.iter().enumerate() {
        let Some(number) = number else { continue };
        let Some((previous_index, previous_number)) = (index.saturating_sub(MAX_SUBSECTION_COUNT)..index)
            .rev()
            .find_map(|other| Some((other, numbers[other].filter(|other| other.parent == number.parent)?)))
        else {
            continue;
        };
        let (previous, heading) = (headings[previous_index], headings[index]);
        let missing_heading = (number.ordinal == previous_number.ordinal + 2)
            .then(|| find_missing_heading(&previous, &heading, previous_number, pages))
            .flatten();
        let is_successor = number.ordinal == previous_number.ordinal + 1 || missing_heading.is_some();
        if is_successor && (previous.font.is_estimated || heading.font.is_estimated) {
            headings[index] = Heading { font: previous.font, is_uppercase: previous.is_uppercase, ..heading };
        }
        missing_headings.extend(missing_heading);
    }
    headings.extend(missing_headings);
    headings.sort_by_key(|heading| (heading.page_index, heading.element_index));
}

fn find_missing_heading(
    previous: &Heading,
    next: &Heading,
    previous_number: SectionNumber,
    pages: &[PageLayout],
) -> Option<Heading> {
    let expected_number = SectionNumber { ordinal: previous_number.ordinal + 1, ..previous_number };
    let is_expected = |candidate: Candidate| {
        SectionNumber::parse(candidate.paragraph) == Some(expected_number)
            && candidate.element.zone == Zone::Body
            && candidate.paragraph.line_count <= MAX_LINE_COUNT
            && !previous.font.is_larger_than(&candidate.paragraph.font)
            && !ends_clause(&candidate.paragraph.text.text)
            && !candidate.is_list_item()
    };
    let range = (previous.page_index, previous.element_index + 1)..(next.page_index, next.element_index);
    let (page_index, element_index) = (previous.page_index..=next.page_index)
        .flat_map(|page_index| (0..pages[page_index].elements.len()).map(move |index| (page_index, index)))
        .filter(|position| range.contains(position))
        .find(|&(page_index, index)| {
            Candidate::new(&pages[page_index].elements, index, &previous.font).is_some_and(is_expected)
        })?;
    Some(Heading { page_index, element_index, is_certain_title: false, ..*previous })
}
