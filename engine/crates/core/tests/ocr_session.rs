use std::fs;
use std::path::PathBuf;

use serde_json::{Value, json};
use tempfile::TempDir;

const FIXTURE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../../../test/fixtures");

/// One PDF's way through the requests that the app sends.
struct Session {
    id: &'static str,
    pdf_path: PathBuf,
    directory: TempDir,
}

impl Session {
    /// Works on a copy of the fixture, as the app does.
    fn create(id: &'static str, file_name: &str) -> Self {
        let directory = TempDir::new().unwrap();
        let pdf_path = directory.path().join(file_name);
        fs::copy(format!("{FIXTURE_DIRECTORY}/{file_name}"), &pdf_path).unwrap();
        Self { id, pdf_path, directory }
    }

    fn start(id: &'static str, file_name: &str, forces_ocr: bool) -> Self {
        let session = Self::create(id, file_name);
        session.extract(forces_ocr);
        session
    }

    fn extract(&self, forces_ocr: bool) -> Value {
        self.send(json!({ "type": "extractPdf", "ocr": { "sessionId": self.id, "forcesOcr": forces_ocr } }))
    }

    fn get_image_path(&self) -> PathBuf {
        self.directory.path().join("page.jpg")
    }

    fn render_page(&self, page_index: usize) -> Value {
        self.send(json!({ "type": "renderPdfPage", "pageIndex": page_index, "size": { "dpi": 72 }, "outputPath": self.get_image_path() }))
    }

    fn send(&self, mut request: Value) -> Value {
        request["path"] = json!(self.pdf_path);
        request["sessionId"] = self.id.into();
        serde_json::from_str(&plainleaf_core::run_job(self.id, &request.to_string(), drop)).unwrap()
    }

    /// Renders the page and adds `text` to it as one recognized line in the bottom half.
    fn add_page(&self, page_index: usize, text: &str) -> Value {
        self.render_page(page_index);
        let convert_word = |(index, text): (usize, &str)| {
            let left = 40 + 44 * index;
            let corners = [(left, 600), (left + 40, 600), (left + 40, 610), (left, 610)];
            json!({ "text": text, "confidence": 0.9, "corners": corners.map(|(x, y)| json!({ "x": x, "y": y })) })
        };
        let words: Vec<Value> = text.split_whitespace().enumerate().map(convert_word).collect();
        self.send(json!({ "type": "addRecognizedPage", "pageIndex": page_index, "imagePath": self.get_image_path(), "lines": [{ "words": words }] }))
    }

    fn finish(&self) -> Value {
        self.send(json!({ "type": "finishSession" }))
    }
}

#[test]
fn merges_a_recognized_page_between_the_text_pages() {
    let session = Session::start("mixed", "mixed.pdf", false);

    session.add_page(1, "Recognized sentence.");

    let response = session.finish();
    let markdown = response["result"]["markdown"].as_str().unwrap();
    let offsets =
        ["Scope of Work", "Recognized sentence.", "Payment Terms"].map(|text| markdown.find(text).unwrap());
    assert!(offsets.is_sorted());
    assert_eq!(response["result"]["pages"][1]["method"], "ocr");
}

#[test]
fn keeps_a_short_text_layer_when_ocr_finds_less() {
    let expected = Session::start("without-ocr", "stamped-scan.pdf", false).finish();
    let session = Session::start("stamp", "stamped-scan.pdf", false);

    let quality = session.add_page(0, "noise");

    assert_eq!(quality["result"]["confidence"], Value::Null);
    assert_eq!(session.finish(), expected);
}

#[test]
fn forced_ocr_replaces_a_longer_text_layer() {
    let session = Session::start("forced", "headings.pdf", true);

    session.add_page(0, "Recognized sentence.");

    assert_eq!(session.finish()["result"]["markdown"], "Recognized sentence.\n");
}

#[test]
fn a_pdf_without_scans_starts_no_session() {
    assert_eq!(Session::start("text", "headings.pdf", false).finish(), json!({ "errorCode": "CORRUPT" }));
}

#[test]
fn a_discarded_session_is_freed() {
    let session = Session::start("discarded", "mixed.pdf", false);

    session.send(json!({ "type": "discardSession" }));

    assert_eq!(session.finish(), json!({ "errorCode": "CORRUPT" }));
}

#[test]
fn a_started_session_reports_the_methods_and_no_text() {
    let result = &Session::create("methods", "mixed.pdf").extract(false)["result"];

    let methods: Vec<_> = result["pages"].as_array().unwrap().iter().map(|page| &page["method"]).collect();
    assert_eq!(methods, ["text", "ocr", "text", "text"]);
    assert_eq!(result["markdown"], "");
}

#[test]
fn renders_without_opening_the_file_again() {
    let session = Session::start("open", "mixed.pdf", false);
    fs::remove_file(&session.pdf_path).unwrap();

    let has_rendered =
        [0, 2].map(|page_index| session.render_page(page_index)["result"]["width"].is_number());

    assert_eq!(has_rendered, [true, true]);
}

#[test]
fn closes_the_file_with_the_session() {
    let session = Session::start("closed", "mixed.pdf", false);
    session.finish();
    fs::remove_file(&session.pdf_path).unwrap();

    assert_eq!(session.render_page(0), json!({ "errorCode": "CORRUPT" }));
}
