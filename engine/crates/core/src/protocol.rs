//! The JSON messages that the app exchanges with the engine. Their TypeScript types are generated from here.

use std::path::PathBuf;

use plainleaf_capture::Corner;
use plainleaf_imaging::{RecognizedLine, RenderSize};
use plainleaf_model::{EngineError, PageMethod};
use serde::{Deserialize, Serialize};

#[derive(Debug, Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(tag = "type", rename_all = "camelCase", rename_all_fields = "camelCase")]
pub enum EngineRequest {
    /// Returns a `SourceFormat`. `extension` decides only where the content does not.
    DetectFormat { path: PathBuf, extension: Option<String> },
    /// Returns a `DocumentResult`. With `ocr`, it starts a session if any page needs OCR, and the result then
    /// holds only each page's method.
    ExtractPdf { path: PathBuf, password: Option<String>, ocr: Option<PdfOcrOptions> },
    /// Returns a `DocumentResult`.
    ExtractOffice { path: PathBuf },
    /// Returns a `DocumentResult`. `contentType` is the response header and `url` the final address.
    ExtractHtml { path: PathBuf, content_type: Option<String>, url: Option<String> },
    /// Writes a JPEG file and returns a `RenderedPage`.
    RenderPdfPage {
        path: PathBuf,
        password: Option<String>,
        page_index: usize,
        size: RenderSize,
        output_path: PathBuf,
    },
    /// Returns four `Corner`s clockwise from the top left, or null when no page stands out.
    DetectPageCorners { image_path: PathBuf },
    /// Writes the area inside `corners`, with its perspective corrected, as a JPEG file.
    RectifyPage { image_path: PathBuf, corners: [Corner; 4], output_path: PathBuf },
    /// Starts an OCR session of empty pages.
    StartImageSession { session_id: String, page_count: usize },
    /// Returns a `PageQuality`. `dpi` is the resolution of a rendered page, and null for a photo.
    AddRecognizedPage {
        session_id: String,
        page_index: usize,
        image_path: PathBuf,
        lines: Vec<RecognizedLine>,
        dpi: Option<f32>,
    },
    /// Ends an OCR session and returns a `DocumentResult`.
    FinishSession { session_id: String },
    /// Frees an OCR session, if it exists.
    DiscardSession { session_id: String },
}

#[derive(Debug, Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct PdfOcrOptions {
    pub session_id: String,
    /// Routes every page to OCR and ignores the text layer.
    pub forces_ocr: bool,
}

#[derive(Debug, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub enum EngineResponse<T> {
    Result(T),
    ErrorCode(#[cfg_attr(test, ts(type = "ExtractionErrorCode"))] EngineError),
}

/// Sent once a page has been read, or routed to OCR. Pages finish in any order.
#[derive(Debug, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct PageEvent {
    pub page_index: usize,
    pub page_count: usize,
    #[cfg_attr(test, ts(type = "PageMethod"))]
    pub method: PageMethod,
}

#[cfg(test)]
mod tests {
    use std::{env, fs};

    use plainleaf_imaging::{DoubtfulWord, PageQuality, Point, RecognizedWord, RenderedPage};
    use ts_rs::{Config, TS};

    use super::*;
    use crate::format::SourceFormat;
    use crate::{DocumentResult, PageOutput};

    const GENERATED_PATH: &str =
        concat!(env!("CARGO_MANIFEST_DIR"), "/../../../src/services/generated/engineProtocol.ts");
    const HEADER: &str = "\
// Generated from engine/crates/core. Update it with `UPDATE_GENERATED=1 cargo test -p plainleaf-core`.
import type { ExtractionErrorCode } from '@/domain/extractionError';
import type { PageMethod } from '@/domain/model';
";

    fn declare_type<T: TS>() -> String {
        format!("\n{}export {}\n", T::docs().unwrap_or_default(), T::decl(&Config::new()))
    }

    #[test]
    fn generated_typescript_matches_the_rust_types() {
        let expected = [
            HEADER.to_owned(),
            declare_type::<EngineRequest>(),
            declare_type::<EngineResponse<()>>(),
            declare_type::<PageEvent>(),
            declare_type::<SourceFormat>(),
            declare_type::<DocumentResult>(),
            declare_type::<PageOutput>(),
            declare_type::<PdfOcrOptions>(),
            declare_type::<RenderSize>(),
            declare_type::<RenderedPage>(),
            declare_type::<RecognizedLine>(),
            declare_type::<RecognizedWord>(),
            declare_type::<Point>(),
            declare_type::<Corner>(),
            declare_type::<PageQuality>(),
            declare_type::<DoubtfulWord>(),
        ]
        .concat();
        if env::var_os("UPDATE_GENERATED").is_some() {
            fs::write(GENERATED_PATH, &expected).unwrap();
        }

        assert_eq!(fs::read_to_string(GENERATED_PATH).unwrap(), expected);
    }
}
