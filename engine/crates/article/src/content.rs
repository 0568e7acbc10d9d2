//! Finds the element that holds the article.

use crate::cleanup::ends_sentence;
use crate::table::is_part_of_data_table;
use crate::tree::{Clutter, Tree};

/// Shorter text is a label, a date or a button unless it is in a list, a table or a heading.
const MIN_PROSE_LENGTH: usize = 50;
const SHORT_ITEM_WEIGHT: f32 = 0.5;
/// The cost of a character of navigation, relative to the gain from a character of prose.
const LINK_PENALTY: f32 = 0.3;
/// The share of its score that a candidate keeps for each enclosing clutter element.
const LIKELY_CLUTTER_FACTOR: f32 = 0.6;
const OTHER_PROSE_FACTOR: f32 = 0.15;
/// A child with this share of its parent's prose is the article, and the remainder surrounds it.
const DOMINANT_SHARE: f32 = 0.8;
/// About one sentence.
const MIN_ARTICLE_PROSE: f32 = 60.0;
const MIN_INTRODUCTION_PROSE: f32 = 60.0;
const MAX_INTRODUCTION_PARAGRAPH_COUNT: usize = 4;

/// Totals over a subtree, without its clutter.
#[derive(Default, Clone, Copy)]
struct Score {
    prose: f32,
    navigation: f32,
    /// Inline text that no block has scored yet.
    inline_length: usize,
    inline_link_length: usize,
}

/// Returns the article's elements in document order: any introductory paragraphs, then its main block.
pub(crate) fn find_article(tree: &Tree, title_index: Option<usize>) -> Option<Vec<usize>> {
    let scores = score_nodes(tree, title_index);
    let factors = compute_clutter_factors(tree, title_index);
    let get_value =
        |index: usize| (scores[index].prose - scores[index].navigation * LINK_PENALTY) * factors[index];
    let candidates =
        (0..tree.nodes.len()).filter(|&index| scores[index].prose * factors[index] >= MIN_ARTICLE_PROSE);
    let best_index = candidates.max_by(|&left, &right| get_value(left).total_cmp(&get_value(right)))?;
    let mut root_index = best_index;
    while let Some(child_index) = find_dominant_child(tree, &scores, root_index) {
        root_index = child_index;
    }
    // Lists, tables and paragraphs are converted by their parent.
    root_index = std::iter::once(root_index)
        .chain(tree.list_ancestors(root_index))
        .find(|&index| is_container(tree, index))?;
    let mut indexes = title_index
        .map_or_else(Vec::new, |title_index| find_introduction(tree, &scores, title_index, root_index));
    indexes.push(root_index);
    Some(indexes)
}

/// Returns the paragraphs of full sentences between the title and the main block.
fn find_introduction(tree: &Tree, scores: &[Score], title_index: usize, root_index: usize) -> Vec<usize> {
    let mut indexes = Vec::new();
    let mut index = tree.nodes[title_index].end_index;
    while index < root_index {
        let node = &tree.nodes[index];
        let is_skipped = !tree.contains(index, root_index)
            && (node.clutter != Clutter::None || !is_container(tree, index));
        let is_introduction = node.clutter == Clutter::None
            && matches!(node.get_tag(), "p" | "div")
            && scores[index].prose >= MIN_INTRODUCTION_PROSE
            && !tree.get_subtree(index)[1..].iter().any(|descendant| descendant.is_block)
            && ends_sentence(&tree.collect_text(index));
        indexes.extend(is_introduction.then_some(index));
        index = if is_skipped || is_introduction { node.end_index } else { index + 1 };
    }
    // More paragraphs than an introduction has belong to something else.
    if indexes.len() > MAX_INTRODUCTION_PARAGRAPH_COUNT { Vec::new() } else { indexes }
}

fn score_nodes(tree: &Tree, title_index: Option<usize>) -> Vec<Score> {
    let mut scores = vec![Score::default(); tree.nodes.len()];
    for (index, node) in tree.nodes.iter().enumerate().skip(1).rev() {
        let mut score = scores[index];
        if !node.text.is_empty() {
            (score.inline_length, score.inline_link_length) = (node.text_length, node.link_length);
        }
        if node.is_block {
            let (length, link_length) =
                (std::mem::take(&mut score.inline_length), std::mem::take(&mut score.inline_link_length));
            let is_item = matches!(node.get_tag(), "p" | "li" | "td" | "th" | "dd" | "dt" | "pre")
                || node.get_heading_level().is_some();
            if link_length * 3 > length * 2 {
                score.navigation += length as f32;
            } else if length >= MIN_PROSE_LENGTH {
                score.prose += (length - link_length) as f32;
            } else if is_item {
                score.prose += (length - link_length) as f32 * SHORT_ITEM_WEIGHT;
            }
        }
        if Some(index) == title_index {
            score = Score::default();
        }
        scores[index] = score;
        if node.clutter == Clutter::None {
            let parent = &mut scores[node.parent_index];
            parent.prose += score.prose;
            parent.navigation += score.navigation;
            parent.inline_length += score.inline_length;
            parent.inline_link_length += score.inline_link_length;
        }
    }
    scores
}

/// An element that holds the title is a wrapper of the article, whatever its name.
fn compute_clutter_factors(tree: &Tree, title_index: Option<usize>) -> Vec<f32> {
    let mut factors = vec![1.0; tree.nodes.len()];
    for (index, node) in tree.nodes.iter().enumerate().skip(1) {
        let own_factor = match node.clutter {
            _ if title_index.is_some_and(|title| tree.contains(index, title)) => 1.0,
            Clutter::None => 1.0,
            Clutter::Likely => LIKELY_CLUTTER_FACTOR,
            Clutter::OtherProse => OTHER_PROSE_FACTOR,
        };
        factors[index] = factors[node.parent_index] * own_factor;
    }
    factors
}

fn find_dominant_child(tree: &Tree, scores: &[Score], index: usize) -> Option<usize> {
    let is_content = |&child: &usize| tree.nodes[child].clutter == Clutter::None;
    let dominant_index = tree.list_children(index).filter(is_content).find(|&child| {
        is_container(tree, child) && scores[child].prose >= scores[index].prose * DOMINANT_SHARE
    })?;
    let dominant = &tree.nodes[dominant_index];
    // A sibling that is built like the dominant child continues the article.
    let continues_article = |sibling_index: usize| {
        let sibling = &tree.nodes[sibling_index];
        let class = sibling.element.get_attribute("class");
        let is_alike =
            sibling.get_tag() == dominant.get_tag() && class == dominant.element.get_attribute("class");
        sibling_index != dominant_index
            && scores[sibling_index].prose >= MIN_PROSE_LENGTH as f32
            && (is_alike || (!is_container(tree, sibling_index) && class.is_none()))
    };
    (!tree.list_children(index).filter(is_content).any(continues_article)).then_some(dominant_index)
}

fn is_container(tree: &Tree, index: usize) -> bool {
    let node = &tree.nodes[index];
    node.is_block
        && node.get_heading_level().is_none()
        && !matches!(node.get_tag(), "p" | "ul" | "ol" | "dl" | "pre" | "blockquote")
        && !is_part_of_data_table(tree, index)
}
