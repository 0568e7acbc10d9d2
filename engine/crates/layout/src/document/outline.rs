//! Matches paragraphs with the bookmarks of the document's outline.

use plainleaf_model::OutlineEntry;

use crate::element::Paragraph;

/// A printed heading can have a label that its bookmark lacks, as long as "Appendix A" or "Chapter 12".
const MAX_LABEL_LENGTH: usize = 10;

/// The bookmarks that point to each page, with normalized titles.
pub struct OutlineIndex {
    entries_by_page: Vec<Vec<(String, u8)>>,
}

impl OutlineIndex {
    pub fn new(outline: &[OutlineEntry], page_count: usize) -> Self {
        let mut entries_by_page = vec![Vec::new(); page_count];
        for entry in outline {
            let title = normalize_title(&entry.title);
            if let Some(entries) = entry.page_index.and_then(|index| entries_by_page.get_mut(index))
                && !title.is_empty()
            {
                entries.push((title, entry.depth));
            }
        }
        Self { entries_by_page }
    }

    /// Returns the depth of the bookmark on the page that names `paragraph`. A bookmark matches once.
    pub fn take_depth(&mut self, page_index: usize, paragraph: &Paragraph) -> Option<u8> {
        let entries = &mut self.entries_by_page[page_index];
        if entries.is_empty() {
            return None;
        }
        let printed = normalize_title(&paragraph.text.text);
        // An entry of a reference manual is bookmarked by its name, and prints a summary after a tab.
        let entry_name = paragraph.has_tab_gap.then(|| normalize_title(paragraph.get_first_word()));
        let position = entries.iter().position(|(title, _)| {
            entry_name.as_ref() == Some(title)
                || printed
                    .strip_suffix(title.as_str())
                    .is_some_and(|label| label.is_empty() || is_section_label(label))
        })?;
        Some(entries.remove(position).1)
    }
}

fn normalize_title(text: &str) -> String {
    text.chars().filter(|character| character.is_alphanumeric()).flat_map(char::to_lowercase).collect()
}

fn is_section_label(label: &str) -> bool {
    label.len() <= MAX_LABEL_LENGTH
        && (label.len() == 1
            || label.ends_with(|last: char| last.is_ascii_digit())
            || label.starts_with("appendix"))
}
