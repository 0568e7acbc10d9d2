//! Reads the article of a web page into the document model.

use plainleaf_model::{Document, EngineError, Result};

/// `content_type` is the response header and `url` the final address, where the page was fetched.
pub fn read_article(_bytes: &[u8], _content_type: Option<&str>, _url: Option<&str>) -> Result<Document> {
    Err(EngineError::NoArticle)
}
