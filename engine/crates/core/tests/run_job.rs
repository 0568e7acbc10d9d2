use plainleaf_core::{cancel_job, run_job};
use plainleaf_model::MAX_FILE_BYTES;
use serde_json::{Value, json};

const TEXT_PDF_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../../../test/fixtures/headings.pdf");

fn send_request(job_id: &str, request: Value) -> Value {
    serde_json::from_str(&run_job(job_id, &request.to_string(), drop)).unwrap()
}

#[test]
fn responds_with_the_result() {
    let response = send_request("detect", json!({ "type": "detectFormat", "path": TEXT_PDF_PATH }));

    assert_eq!(response, json!({ "result": "pdf" }));
}

#[test]
fn reports_a_malformed_request_as_corrupt() {
    assert_eq!(send_request("malformed", json!({ "type": "unknown" })), json!({ "errorCode": "CORRUPT" }));
}

#[test]
fn refuses_a_file_over_the_size_limit() {
    let file = tempfile::NamedTempFile::new().unwrap();
    file.as_file().set_len(MAX_FILE_BYTES + 1).unwrap();

    let response = send_request("large", json!({ "type": "extractOffice", "path": file.path() }));

    assert_eq!(response, json!({ "errorCode": "TOO_LARGE" }));
}

#[test]
fn applies_a_cancellation_that_arrives_before_the_job() {
    cancel_job("early");

    let response = send_request("early", json!({ "type": "extractPdf", "path": TEXT_PDF_PATH }));

    assert_eq!(response, json!({ "errorCode": "CANCELLED" }));
}
