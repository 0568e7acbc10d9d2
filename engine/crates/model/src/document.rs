use serde::{Deserialize, Serialize};

use crate::RichText;

/// The result of reading any source.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Document {
    /// The title that the content or its metadata states.
    pub title: Option<String>,
    pub pages: Vec<Page>,
}

/// A page, slide, sheet or chapter. A block that continues on later pages belongs to the page where it starts.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Page {
    pub method: PageMethod,
    pub blocks: Vec<Block>,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum PageMethod {
    #[default]
    Text,
    Ocr,
}

#[derive(Debug, Clone, PartialEq)]
pub enum Block {
    /// `level` is 1 for the document's title and 2 to 6 for sections.
    Heading {
        level: u8,
        text: RichText,
    },
    Paragraph(RichText),
    List(List),
    Table(Table),
    Code {
        language: Option<String>,
        text: String,
    },
    Quote(Vec<Block>),
    ThematicBreak,
}

#[derive(Debug, Clone, Default, PartialEq)]
pub struct List {
    pub items: Vec<ListItem>,
}

/// A nested list is a [`Block::List`] among `blocks`.
#[derive(Debug, Clone, PartialEq)]
pub struct ListItem {
    pub marker: ListMarker,
    pub blocks: Vec<Block>,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub enum ListMarker {
    Bullet,
    /// The label "3.".
    Number(u32),
    /// Any other label, as printed: "(a)", "3.1", "iv.".
    Label(String),
}

/// The first row is the header, and all rows have the same length.
/// A merged cell keeps its text in its top-left position; its other positions are empty.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Table {
    pub rows: Vec<Vec<RichText>>,
}
