use std::collections::HashSet;

use crate::tree::Tree;

/// These separate a title from the site's or section's name.
const SEPARATORS: [&str; 7] = [" | ", " - ", " – ", " — ", " :: ", " » ", "｜"];
const MAX_TITLE_LENGTH: usize = 300;
/// The share of words that a heading and the metadata title must have in common.
const MIN_SIMILARITY: f32 = 0.5;
/// Breaks a tie with a teaser or a sticky bar that repeats the title.
const TOP_LEVEL_BONUS: f32 = 0.25;
/// A shorter `h1` that the metadata does not confirm is a logo or a section's name.
const MIN_UNCONFIRMED_LENGTH: usize = 16;

pub(crate) struct Title {
    pub text: Option<String>,
    /// The heading that shows the title on the page.
    pub heading_index: Option<usize>,
}

/// Prefers the heading that agrees with the metadata, then a plausible `h1`, then the metadata alone.
pub(crate) fn find_title(tree: &Tree) -> Title {
    let metadata_titles: Vec<&str> = [&tree.metadata.sharing_title, &tree.metadata.window_title]
        .into_iter()
        .flatten()
        .map(|title| remove_site_name(title))
        .collect();
    let metadata_words: Vec<_> = metadata_titles.iter().map(|title| collect_words(title)).collect();
    let headings = tree.nodes.iter().enumerate().filter(|(_, node)| {
        node.get_heading_level().is_some_and(|level| level <= 3)
            && (1..=MAX_TITLE_LENGTH).contains(&node.text_length)
    });
    let scored_headings = headings.filter_map(|(index, node)| {
        let words = collect_words(&tree.collect_text(index));
        let similarity =
            metadata_words.iter().map(|other| compute_similarity(&words, other)).fold(0.0, f32::max);
        let is_top_level = node.get_tag() == "h1";
        let is_plausible = node.link_length == 0
            && (node.text_length >= MIN_UNCONFIRMED_LENGTH || metadata_titles.is_empty());
        let score = similarity + if is_top_level { TOP_LEVEL_BONUS } else { 0.0 };
        (similarity >= MIN_SIMILARITY || (is_top_level && is_plausible)).then_some((index, score))
    });
    let heading_index =
        scored_headings.rev().max_by(|left, right| left.1.total_cmp(&right.1)).map(|(index, _)| index);
    let heading_index = heading_index.map(|index| find_page_name_heading(tree, index).unwrap_or(index));
    let heading_text = heading_index.map(|index| tree.collect_text(index));
    Title {
        text: heading_text.or_else(|| metadata_titles.first().map(|&title| title.to_owned())),
        heading_index,
    }
}

/// In "Path | Node.js documentation" the site's name is the longer part, and both parts are headings.
/// The site's heading comes first on the page.
fn find_page_name_heading(tree: &Tree, site_heading_index: usize) -> Option<usize> {
    let window_title = tree.metadata.window_title.as_deref()?;
    let (page_name, site_name) =
        SEPARATORS.iter().find_map(|separator| window_title.split_once(separator))?;
    if !tree.collect_text(site_heading_index).eq_ignore_ascii_case(site_name) {
        return None;
    }
    let is_heading = |&index: &usize| tree.nodes[index].get_heading_level().is_some();
    (site_heading_index + 1..tree.nodes.len())
        .find(is_heading)
        .filter(|&index| tree.collect_text(index) == page_name)
}

fn remove_site_name(title: &str) -> &str {
    SEPARATORS.iter().fold(title, |text, separator| {
        // The title usually comes first, so a later part has to be twice as long.
        text.rsplit(separator)
            .max_by_key(|part| part.len() * if text.starts_with(part) { 2 } else { 1 })
            .unwrap_or(text)
    })
}

fn collect_words(text: &str) -> HashSet<String> {
    let words = text.split(|character: char| !character.is_alphanumeric());
    words.filter(|word| !word.is_empty()).map(str::to_lowercase).collect()
}

fn compute_similarity(left: &HashSet<String>, right: &HashSet<String>) -> f32 {
    left.intersection(right).count() as f32 / left.len().max(right.len()).max(1) as f32
}
