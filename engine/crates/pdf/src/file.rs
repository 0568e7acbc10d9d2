use std::path::Path;
use std::sync::{Arc, OnceLock};

use hayro_syntax::Pdf;
use hayro_syntax::object::Dict;
use plainleaf_model::{EngineError, MAX_PAGE_COUNT, OutlineEntry, Result};

use crate::limits::{DocumentBudget, check_limit};
use crate::optional_content::OptionalContent;
use crate::outline::read_outline;
use crate::password::parse_with_password;
use crate::preflight::{check_page_tree, check_structure_streams};
use crate::source::{ParserSource, Source};
use crate::text_string::decode_single_line;

/// An open PDF document.
pub struct PdfFile {
    pub(crate) pdf: Pdf,
    pub(crate) source: Arc<Source>,
    pub(crate) budget: DocumentBudget,
    optional_content: OnceLock<OptionalContent>,
}

impl PdfFile {
    pub fn open(path: &Path, password: Option<&str>) -> Result<Self> {
        Self::load(Source::map_file(path)?, password)
    }

    pub fn from_bytes(bytes: Vec<u8>, password: Option<&str>) -> Result<Self> {
        Self::load(Source::Owned(bytes), password)
    }

    fn load(source: Source, password: Option<&str>) -> Result<Self> {
        check_structure_streams(&source, password)?;
        let source = Arc::new(source);
        let parser_source = Arc::new(ParserSource::new(Arc::clone(&source)));
        let pdf = parse_with_password(&parser_source, password)?;
        check_limit(pdf.pages().len(), MAX_PAGE_COUNT)?;
        if pdf.pages().is_empty() {
            return Err(EngineError::Corrupt);
        }
        let file = Self { pdf, source, budget: DocumentBudget::default(), optional_content: OnceLock::new() };
        check_page_tree(&file.pdf, &file.get_catalog())?;
        parser_source.finish_opening();
        Ok(file)
    }

    /// The parsed document, for rendering.
    pub fn get_pdf(&self) -> &Pdf {
        &self.pdf
    }

    /// Lets the system drop the parts of a large file that have been read.
    pub fn release_memory(&self) {
        self.source.release_memory();
    }

    pub fn get_page_count(&self) -> usize {
        self.pdf.pages().len()
    }

    /// Returns the title in the document information dictionary, unless the producer made it up.
    pub fn read_title(&self) -> Option<String> {
        Some(decode_single_line(self.pdf.metadata().title.as_deref()?))
            .filter(|title| !is_generated_title(title))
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

/// Producers fill in the source file's name, as in "Microsoft Word - offer.docx", or a default.
fn is_generated_title(title: &str) -> bool {
    const PREFIXES: [&str; 4] = ["microsoft word -", "microsoft powerpoint -", "untitled", "about:"];
    const DEFAULTS: [&str; 6] =
        ["", "(anonymous)", "document", "powerpoint presentation", "slide 1", "title"];
    let title = title.to_lowercase();
    let has_extension = title.rsplit_once('.').is_some_and(|(_, extension)| {
        (3..=4).contains(&extension.len())
            && extension.starts_with(|character: char| character.is_ascii_lowercase())
    });
    has_extension
        || DEFAULTS.contains(&title.as_str())
        || PREFIXES.iter().any(|prefix| title.starts_with(prefix))
}
