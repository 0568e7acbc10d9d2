//! Recognizes the entries of a table of contents or an index.

use super::lines::{Line, MIN_TAB_GAP_EM, PageLines};
use crate::characters::parse_page_number;

/// Whether `line` ends in one or more page numbers after a dot leader or a tab.
pub fn is_contents_entry(page_lines: &PageLines, line: &Line) -> bool {
    let page = page_lines.page;
    let last_text = page_lines.get_last_text(line);
    let (leader, number) = last_text.rsplit_once(['.', '…']).unwrap_or(("", last_text));
    if parse_page_number(number).is_none() {
        return false;
    }
    if leader.ends_with(['.', '…']) {
        return true;
    }
    let is_listed_number = |text: &str| text.strip_suffix(',').and_then(parse_page_number).is_some();
    let mut preceding_words = page_lines.iter_words(line).rev().skip(1);
    let Some(preceding) = preceding_words.find(|word| !is_listed_number(page.get_word_text(word))) else {
        return false;
    };
    let text = page.get_word_text(preceding);
    let has_leader = text.ends_with("..") || text.contains("……") || (text == "." && !preceding.is_attached);
    let gap = -preceding.bounds.horizontal_overlap(&page_lines.get_last_word(line).bounds);
    has_leader || (leader.is_empty() && line.has_tab_gap && gap > MIN_TAB_GAP_EM * line.font.size)
}
