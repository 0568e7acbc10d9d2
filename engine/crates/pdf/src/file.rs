use std::fs::File;
use std::path::Path;
use std::sync::{Arc, OnceLock};

use hayro_syntax::object::Dict;
use hayro_syntax::{DecryptionError, LoadPdfError, Pdf, PdfData};
use memmap2::Mmap;
use plainleaf_model::{EngineError, MAX_FILE_BYTES, MAX_PAGE_COUNT, OutlineEntry, Result};

use crate::limits::{DocumentBudget, check_limit};
use crate::optional_content::OptionalContent;
use crate::outline::read_outline;
use crate::text_string::decode_single_line;

/// An open PDF document.
pub struct PdfFile {
    pub(crate) pdf: Pdf,
    pub(crate) budget: DocumentBudget,
    optional_content: OnceLock<OptionalContent>,
}

impl PdfFile {
    /// Maps the file into memory, so that only the parts that are read get loaded.
    pub fn open(path: &Path, password: Option<&str>) -> Result<Self> {
        let file = File::open(path).map_err(|_| EngineError::Corrupt)?;
        if file.metadata().map_err(|_| EngineError::Corrupt)?.len() > MAX_FILE_BYTES {
            return Err(EngineError::TooLarge);
        }
        // SAFETY: the engine reads the app's private copy of a file, which nothing modifies during a job.
        let mapping = unsafe { Mmap::map(&file) }.map_err(|_| EngineError::Corrupt)?;
        Self::load(Arc::new(mapping).into(), password)
    }

    pub fn from_bytes(bytes: Vec<u8>, password: Option<&str>) -> Result<Self> {
        Self::load(bytes.into(), password)
    }

    fn load(data: PdfData, password: Option<&str>) -> Result<Self> {
        let pdf =
            Pdf::new_with_password(data, password.unwrap_or_default()).map_err(|error| match error {
                LoadPdfError::Decryption(DecryptionError::PasswordProtected) => EngineError::BadPassword,
                _ => EngineError::Corrupt,
            })?;
        check_limit(pdf.pages().len(), MAX_PAGE_COUNT)?;
        if pdf.pages().is_empty() {
            return Err(EngineError::Corrupt);
        }
        Ok(Self { pdf, budget: DocumentBudget::default(), optional_content: OnceLock::new() })
    }

    /// The parsed document, for rendering.
    pub fn get_pdf(&self) -> &Pdf {
        &self.pdf
    }

    pub fn get_page_count(&self) -> usize {
        self.pdf.pages().len()
    }

    /// Returns the title in the document information dictionary.
    pub fn read_title(&self) -> Option<String> {
        Some(decode_single_line(self.pdf.metadata().title.as_deref()?)).filter(|title| !title.is_empty())
    }

    pub fn read_outline(&self) -> Vec<OutlineEntry> {
        read_outline(&self.pdf, &self.get_catalog())
    }

    pub(crate) fn get_catalog(&self) -> Dict<'_> {
        self.pdf.xref().get(self.pdf.xref().root_id()).unwrap_or_default()
    }

    pub(crate) fn get_optional_content(&self) -> &OptionalContent {
        self.optional_content.get_or_init(|| OptionalContent::read(&self.get_catalog()))
    }
}
