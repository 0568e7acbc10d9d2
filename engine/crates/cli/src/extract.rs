use std::fs;
use std::panic::catch_unwind;
use std::path::Path;

use plainleaf_core::{
    DocumentResult, SourceFormat, detect_format, extract_html, extract_office, extract_pdf,
};
use plainleaf_model::{EngineError, Job, MAX_FILE_BYTES, Result};

/// Chooses the reader by the file's content, and reports a panic as [`EngineError::Corrupt`].
pub fn extract_file(path: &Path, password: Option<&str>) -> Result<DocumentResult> {
    if fs::metadata(path).map_err(|_| EngineError::Corrupt)?.len() > MAX_FILE_BYTES {
        return Err(EngineError::TooLarge);
    }
    let read_bytes = || fs::read(path).map_err(|_| EngineError::Corrupt);
    let extract = || match detect_format(path, path.extension().and_then(|extension| extension.to_str()))? {
        SourceFormat::Pdf => extract_pdf(path, password, &Job::default()),
        SourceFormat::Office => extract_office(&read_bytes()?, &Job::default()),
        SourceFormat::Html => extract_html(&read_bytes()?, None, None),
        SourceFormat::Image | SourceFormat::Unsupported => Err(EngineError::Corrupt),
    };
    catch_unwind(extract).unwrap_or(Err(EngineError::Corrupt))
}
