//! Recognizes tables of contents and indexes.

use crate::grid::Grid;
use crate::page::{Line, PageIndex, Phrase, compute_bounds};
use crate::statistics::compute_share;
use crate::text;

/// Words that stand above a column of page numbers, as its label or as the running header.
const PAGE_LABELS: [&str; 7] = ["contents", "page", "pages", "seite", "página", "pagina", "p."];
/// This share of the entries has a leader. Chapter titles often have none.
const MIN_LEADER_SHARE: f32 = 0.4;
/// This share of the last column is page numbers. The rest is the ends of long titles.
const MIN_PAGE_NUMBER_SHARE: f32 = 0.7;
/// Page numbers ascend, except where the numbering restarts.
const MIN_ASCENDING_SHARE: f32 = 0.8;

/// This share of an index's lines ends with page numbers. The rest are main entries and cross-references.
const MIN_INDEX_ENTRY_SHARE: f32 = 0.7;

/// Whether dot leaders run from most entries of `lines` to a page number.
pub fn has_page_references(page: &PageIndex, lines: &[Line]) -> bool {
    let leaders: Vec<_> = page
        .iter_filler_words(compute_bounds(lines))
        .map(|index| &page.content.words[index as usize])
        .collect();
    let has_reference = |line: &Line| {
        let start = leaders.partition_point(|leader| leader.baseline < line.bounds.top);
        let Some(leader) = leaders.get(start).filter(|leader| leader.baseline <= line.bounds.bottom) else {
            return false;
        };
        let mut rest = line.phrases.iter().skip_while(|phrase| phrase.bounds.left < leader.bounds.left);
        rest.next().is_some_and(|phrase| page.iter_texts(phrase).all(text::is_page_number))
            && !rest.next().is_some_and(|phrase| page.is_value(phrase))
    };
    !leaders.is_empty()
        && compute_share(lines.iter().filter(|line| line.has_gutter()), has_reference) >= MIN_LEADER_SHARE
}

/// Whether the last column holds ascending page numbers and no other column holds data.
pub fn is_contents(page: &PageIndex, grid: &Grid) -> bool {
    let last_column = grid.column_count() - 1;
    let entries: Vec<&Phrase> =
        grid.iter_column(last_column).flatten().map(|fragment| &fragment.phrase).collect();
    let is_page_number = |phrase: &Phrase| {
        phrase.word_count() == 1
            && page.iter_texts(phrase).all(|word| text::is_page_number(word) && !text::is_year(word))
    };
    let is_page_label =
        |phrase: &Phrase| PAGE_LABELS.contains(&page.get_text(phrase.start).to_lowercase().as_str());
    let has_other_header = entries.first().is_some_and(|first| {
        !is_page_number(&page.slice_phrase(first.end - 1..first.end)) && !is_page_label(first)
    });
    let has_data_column =
        last_column > 3 || (last_column > 1 && grid.layout.columns[last_column - 1].has_values);
    if has_other_header
        || has_data_column
        || compute_share(&entries, |phrase| is_page_number(phrase)) < MIN_PAGE_NUMBER_SHARE
    {
        return false;
    }
    let numbers: Vec<u32> =
        entries.iter().filter_map(|phrase| page.get_text(phrase.start).parse().ok()).collect();
    numbers.len() < 2 || compute_share(numbers.windows(2), |pair| pair[0] <= pair[1]) >= MIN_ASCENDING_SHARE
}

/// Whether the cells are entries of an index: a term, a comma and page numbers.
pub fn is_index(page: &PageIndex, grid: &Grid) -> bool {
    let is_entry = |phrase: &Phrase| {
        let last_word = page.get_text(phrase.end - 1);
        phrase.word_count() > 1
            && page.get_text(phrase.end - 2).ends_with(',')
            && text::is_page_number(last_word)
            && !text::is_year(last_word)
            && !page.is_value(phrase)
    };
    compute_share(grid.iter_fragments(), |fragment| is_entry(&fragment.phrase)) >= MIN_INDEX_ENTRY_SHARE
}
