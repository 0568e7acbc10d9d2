//! Reads the article of a web page into the document model.
//!
//! html5ever parses the page. The element with the most prose and the least navigation is the article;
//! its clutter is skipped and the rest becomes blocks. No rule names a site, and nothing is fetched.
//!
//! The scoring is our own because `trafilatura`, `rs-trafilatura` and `dom_smoothie` all keep more clutter,
//! and the first two drop links by default.

mod charset;
mod cleanup;
mod clutter;
mod content;
mod convert;
mod dom;
mod table;
mod title;
mod tree;

use plainleaf_model::{Block, Document, EngineError, Page, PageMethod, Result};
use url::Url;

use crate::convert::Converter;
use crate::tree::Tree;

/// The largest real pages have a few megabytes of markup.
const MAX_HTML_BYTES: usize = 32 * 1024 * 1024;

/// `content_type` is the response header and `url` the final address, where the page was fetched.
pub fn read_article(bytes: &[u8], content_type: Option<&str>, url: Option<&str>) -> Result<Document> {
    if bytes.len() > MAX_HTML_BYTES {
        return Err(EngineError::TooLarge);
    }
    let mut tree = Tree::from_dom(charset::parse_bytes(bytes, content_type)?);
    let title = title::find_title(&tree);
    let base_url = find_base_url(&tree, url);
    let host = base_url.as_ref().and_then(Url::host_str);
    clutter::mark_clutter(&mut tree, title.heading_index, host);
    let indexes = content::find_article(&tree, title.heading_index).ok_or(EngineError::NoArticle)?;
    let converter = Converter { tree: &tree, base_url: base_url.as_ref(), title_index: title.heading_index };
    let blocks = indexes.into_iter().flat_map(|index| converter.convert_children(index)).collect();
    let mut blocks = cleanup::clean_blocks(blocks, title.text.as_deref(), host);
    if blocks.is_empty() {
        return Err(EngineError::NoArticle);
    }
    if let Some(text) = &title.text {
        blocks.insert(0, Block::Heading { level: 1, text: text.as_str().into() });
    }
    Ok(Document { title: title.text, pages: vec![Page { method: PageMethod::Text, blocks }] })
}

/// A saved page has no `url`, but usually states its canonical address.
fn find_base_url(tree: &Tree, url: Option<&str>) -> Option<Url> {
    let page_url = url.or(tree.metadata.canonical_url.as_deref()).and_then(|url| Url::parse(url).ok());
    let base_href = tree.metadata.base_href.as_deref();
    base_href.and_then(|href| Url::options().base_url(page_url.as_ref()).parse(href).ok()).or(page_url)
}
