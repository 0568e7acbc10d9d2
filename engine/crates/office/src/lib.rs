//! Reads office files and CSV into the document model.

use plainleaf_model::{Document, EngineError, Job, Result};

pub fn read_office(_bytes: &[u8], _job: &Job) -> Result<Document> {
    Err(EngineError::Corrupt)
}
