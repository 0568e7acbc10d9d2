//! Decides which reader a file belongs to.

use std::path::Path;

use file_format::FileFormat;
use plainleaf_model::{EngineError, Result};
use serde::Serialize;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub enum SourceFormat {
    Pdf,
    Image,
    Html,
    Office,
    /// A known kind of file that the engine does not read.
    Unsupported,
}

/// Returns [`EngineError::Corrupt`] when neither the content nor `extension` identifies the file.
pub fn detect_format(path: &Path, extension: Option<&str>) -> Result<SourceFormat> {
    let content = FileFormat::from_file(path).map_err(|_| EngineError::Corrupt)?;
    let extension = extension.unwrap_or_default().to_ascii_lowercase();
    if let Some(format) = get_content_format(content) {
        return Ok(format);
    }
    let is_unidentified =
        matches!(content, FileFormat::ArbitraryBinaryData | FileFormat::Empty | FileFormat::PlainText);
    match extension.as_str() {
        // Text formats have no signature, and their first letters can match another format's ("BMW").
        "csv" | "tsv" => Ok(SourceFormat::Office),
        "html" | "htm" | "xhtml" => Ok(SourceFormat::Html),
        // A PDF header may follow leading junk.
        "pdf" if is_unidentified => Ok(SourceFormat::Pdf),
        // Some producers store a package under unconventional part names.
        _ if is_office_extension(&extension) && content == FileFormat::Zip => Ok(SourceFormat::Office),
        _ if is_unidentified && (is_office_extension(&extension) || is_image_extension(&extension)) => {
            Err(EngineError::Corrupt)
        }
        "" if content == FileFormat::PlainText => Ok(SourceFormat::Office),
        "" if is_unidentified => Err(EngineError::Corrupt),
        _ => Ok(SourceFormat::Unsupported),
    }
}

fn is_office_extension(extension: &str) -> bool {
    ["doc", "docx", "xls", "xlsx", "ppt", "pptx", "odt", "ods", "odp", "rtf", "epub"].contains(&extension)
}

fn is_image_extension(extension: &str) -> bool {
    ["jpg", "jpeg", "png", "heic", "heif"].contains(&extension)
}

fn get_content_format(content: FileFormat) -> Option<SourceFormat> {
    use FileFormat::*;
    match content {
        PortableDocumentFormat => Some(SourceFormat::Pdf),
        JointPhotographicExpertsGroup
        | PortableNetworkGraphics
        | AnimatedPortableNetworkGraphics
        | HighEfficiencyImageCoding
        | HighEfficiencyImageCodingSequence
        | HighEfficiencyImageFileFormat
        | HighEfficiencyImageFileFormatSequence
        | Webp => Some(SourceFormat::Image),
        HypertextMarkupLanguage => Some(SourceFormat::Html),
        OfficeOpenXmlDocument
        | OfficeOpenXmlSpreadsheet
        | OfficeOpenXmlPresentation
        | OpendocumentText
        | OpendocumentTextTemplate
        | OpendocumentSpreadsheet
        | OpendocumentSpreadsheetTemplate
        | OpendocumentPresentation
        | OpendocumentPresentationTemplate
        | MicrosoftWordDocument
        | MicrosoftExcelSpreadsheet
        | MicrosoftPowerpointPresentation
        | RichTextFormat
        | ElectronicPublication
        // The container of a password-protected Office Open XML file.
        | CompoundFileBinary => Some(SourceFormat::Office),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const WORKBOOK: &[u8] = include_bytes!("../../../../test/fixtures/percent-format.xlsx");

    fn detect_bytes(bytes: &[u8], extension: Option<&str>) -> Result<SourceFormat> {
        let file = tempfile::NamedTempFile::new().unwrap();
        std::fs::write(&file, bytes).unwrap();
        detect_format(file.path(), extension)
    }

    #[test]
    fn content_overrides_a_wrong_extension() {
        assert_eq!(detect_bytes(b"%PDF-1.7\n", Some("docx")), Ok(SourceFormat::Pdf));
        assert_eq!(detect_bytes(WORKBOOK, Some("csv")), Ok(SourceFormat::Office));
        assert_eq!(detect_bytes(b"<!DOCTYPE html><p>Total</p>", Some("xls")), Ok(SourceFormat::Html));
    }

    #[test]
    fn heic_is_an_image() {
        assert_eq!(detect_bytes(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", None), Ok(SourceFormat::Image));
    }

    #[test]
    fn csv_that_starts_like_a_signature_is_an_office_file() {
        assert_eq!(detect_bytes(b"MZ,Mozambique\nNA,Namibia\n", Some("CSV")), Ok(SourceFormat::Office));
    }

    #[test]
    fn audio_is_unsupported_whatever_its_extension() {
        assert_eq!(detect_bytes(b"RIFF\x24\0\0\0WAVEfmt ", Some("pdf")), Ok(SourceFormat::Unsupported));
    }

    #[test]
    fn plain_zip_is_unsupported() {
        assert_eq!(detect_bytes(b"PK\x03\x04\x14\0\0\0", Some("zip")), Ok(SourceFormat::Unsupported));
    }

    #[test]
    fn truncated_package_is_corrupt() {
        assert_eq!(detect_bytes(&WORKBOOK[..200], Some("xlsx")), Err(EngineError::Corrupt));
    }

    #[test]
    fn unidentified_content_with_a_supported_extension_is_corrupt() {
        assert_eq!(detect_bytes(b"not a document", Some("docx")), Err(EngineError::Corrupt));
        assert_eq!(detect_bytes(b"", Some("jpg")), Err(EngineError::Corrupt));
    }
}
