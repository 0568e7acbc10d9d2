//! Matches paragraphs with the bookmarks of the document's outline.

use plainleaf_model::OutlineEntry;

use crate::element::Paragraph;

/// A printed heading can have a label that its bookmark lacks, as long as "Appendix A" or "Chapter 12".
const MAX_LABEL_LENGTH: usize = 10;

/// Returns the entries of `outline` that point to each page.
pub fn group_by_page(outline: &[OutlineEntry], page_count: usize) -> Vec<Vec<&OutlineEntry>> {
    let mut entries_by_page = vec![Vec::new(); page_count];
    for entry in outline {
        if let Some(entries) = entry.page_index.and_then(|index| entries_by_page.get_mut(index)) {
            entries.push(entry);
        }
    }
    entries_by_page
}

/// The bookmarks that point to one page.
pub struct Bookmarks {
    /// The normalized title and the depth of each bookmark that has not matched yet.
    entries: Vec<(String, u8)>,
}

impl Bookmarks {
    pub fn new(entries: &[&OutlineEntry]) -> Self {
        let entries = entries.iter().map(|entry| (normalize_title(&entry.title), entry.depth));
        Self { entries: entries.filter(|(title, _)| !title.is_empty()).collect() }
    }

    /// Returns the depth of the bookmark that names `paragraph`. A bookmark matches once.
    pub fn take_depth(&mut self, paragraph: &Paragraph) -> Option<u8> {
        if self.entries.is_empty() {
            return None;
        }
        let printed = normalize_title(&paragraph.text.text);
        // An entry of a reference manual is bookmarked by its name, and prints a summary after a tab.
        let entry_name = paragraph.has_tab_gap.then(|| normalize_title(paragraph.get_first_word()));
        let position = self.entries.iter().position(|(title, _)| {
            entry_name.as_ref() == Some(title)
                || printed
                    .strip_suffix(title.as_str())
                    .is_some_and(|label| label.is_empty() || is_section_label(label))
        })?;
        Some(self.entries.remove(position).1)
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
