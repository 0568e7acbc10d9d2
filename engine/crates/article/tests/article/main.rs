mod content;
mod input;
mod structure;

use plainleaf_article::read_article;
use plainleaf_markdown::serialize_markdown;
use plainleaf_model::Result;

const PROSE: &str =
    "The new library opens next spring, and the council expects a thousand visitors a day in its first year.";

fn read_bytes(bytes: &[u8], content_type: Option<&str>) -> Result<String> {
    let document = read_article(bytes, content_type, Some("https://example.com/news/library"))?;
    Ok(serialize_markdown(&document.pages[0].blocks))
}

/// `PROSE` in `html` stands for a full sentence, and in the result for the same sentence.
fn read_page(html: &str) -> String {
    read_bytes(html.replace("PROSE", PROSE).as_bytes(), None).unwrap().replace(PROSE, "PROSE")
}

/// Returns what `html` becomes between two paragraphs of an article.
fn read_fragment(html: &str) -> String {
    let markdown = read_page(&format!("<article><p>PROSE</p>{html}<p>PROSE</p></article>"));
    markdown.trim().strip_prefix("PROSE").unwrap().strip_suffix("PROSE").unwrap().trim().to_owned()
}
