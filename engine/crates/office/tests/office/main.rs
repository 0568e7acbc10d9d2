mod delimited;
mod documents;
mod failures;
mod fixtures;
mod workbooks;

use plainleaf_markdown::serialize_markdown;
use plainleaf_model::{Document, Job, Result};

fn read_bytes(bytes: &[u8]) -> Result<Document> {
    plainleaf_office::read_office(bytes, &Job::default())
}

fn read_pages(bytes: &[u8]) -> Vec<String> {
    read_bytes(bytes).unwrap().pages.iter().map(|page| serialize_markdown(&page.blocks)).collect()
}

fn read_markdown(bytes: &[u8]) -> String {
    read_pages(bytes).join("\n")
}
