use plainleaf_layout::MIN_PARALLEL_PAGE_COUNT;
use plainleaf_markdown::{serialize_markdown, serialize_plain_text};
use plainleaf_model::{Block, Document, Page, PageMethod};
use rayon::prelude::*;
use serde::Serialize;

#[derive(Debug, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct DocumentResult {
    pub title: Option<String>,
    pub markdown: String,
    pub pages: Vec<PageOutput>,
    /// The pages whose text may be partly missing or wrong, because the file is damaged there.
    pub damaged_page_indexes: Vec<usize>,
}

#[derive(Debug, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct PageOutput {
    #[cfg_attr(test, ts(type = "PageMethod"))]
    pub method: PageMethod,
    /// The number of non-whitespace characters in `text`.
    pub char_count: usize,
    pub text: String,
    pub markdown: String,
    /// Each table as rows of cell texts.
    pub tables: Vec<Vec<Vec<String>>>,
}

impl From<Page> for PageOutput {
    fn from(page: Page) -> Self {
        let mut text = serialize_plain_text(&page.blocks);
        text.shrink_to_fit();
        let mut markdown = serialize_markdown(&page.blocks);
        markdown.shrink_to_fit();
        let tables = page.blocks.iter().filter_map(copy_table_cells).collect();
        let char_count = text.chars().filter(|character| !character.is_whitespace()).count();
        Self { method: page.method, char_count, text, markdown, tables }
    }
}

fn copy_table_cells(block: &Block) -> Option<Vec<Vec<String>>> {
    let Block::Table(table) = block else { return None };
    Some(table.rows.iter().map(|row| row.iter().map(|cell| cell.text.clone()).collect()).collect())
}

impl From<Document> for DocumentResult {
    fn from(document: Document) -> Self {
        let pages: Vec<PageOutput> = document
            .pages
            .into_par_iter()
            .with_min_len(MIN_PARALLEL_PAGE_COUNT)
            .map(PageOutput::from)
            .collect();
        let page_markdowns: Vec<&str> =
            pages.iter().map(|page| page.markdown.as_str()).filter(|markdown| !markdown.is_empty()).collect();
        Self {
            title: document.title,
            markdown: page_markdowns.join("\n"),
            pages,
            damaged_page_indexes: Vec::new(),
        }
    }
}
