use std::path::Path;

use plainleaf_model::{EngineError, Job, Result};

use crate::DocumentResult;

pub fn extract_pdf(_path: &Path, _password: Option<&str>, _job: &Job) -> Result<DocumentResult> {
    Err(EngineError::Corrupt)
}
