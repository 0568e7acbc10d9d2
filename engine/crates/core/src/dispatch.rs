//! The one entry point that every transport calls: a JSON request in, a JSON response out.

use std::path::Path;
use std::{fs, thread};

use plainleaf_capture::{detect_page_corners, rectify_page};
use plainleaf_model::{EngineError, Job, MAX_FILE_BYTES, PageProgress, Result};
use serde::Serialize;

use crate::format::detect_format;
use crate::job_registry::register_job;
use crate::ocr_session::{
    add_recognized_page, discard_session, finish_session, render_pdf_page, start_image_session,
    start_pdf_session,
};
use crate::protocol::{EngineRequest, EngineResponse, PageEvent};
use crate::{extract_html, extract_office, extract_pdf};

/// The parsers recurse on nested input, and a caller's thread on iOS has a stack of only 512 KB.
const JOB_STACK_BYTES: usize = 16 * 1024 * 1024;

/// Runs one request and blocks until it ends. Returns `{"result": …}` or `{"errorCode": …}`, and reports a
/// panic as `CORRUPT`. `on_event` may be called from several threads.
pub fn run_job(
    job_id: &str,
    request_json: &str,
    on_event: impl Fn(String) + Send + Sync + 'static,
) -> String {
    let job = Job::with_progress_listener(move |PageProgress { page_index, page_count, method }| {
        on_event(serialize_json(&PageEvent { page_index, page_count, method }));
    });
    let registration = register_job(job_id, job);
    run_isolated(|| {
        let request = serde_json::from_str(request_json).map_err(|_| EngineError::Corrupt)?;
        registration.job.check_cancelled()?;
        dispatch_request(request, &registration.job)
    })
    .unwrap_or_else(|error| serialize_json(&EngineResponse::<()>::ErrorCode(error)))
}

/// Runs `task` on a thread of its own, and converts a panic to [`EngineError::Corrupt`].
fn run_isolated(task: impl FnOnce() -> Result<String> + Send) -> Result<String> {
    thread::scope(|scope| {
        let builder = thread::Builder::new().stack_size(JOB_STACK_BYTES);
        let handle = builder.spawn_scoped(scope, task).map_err(|_| EngineError::TooLarge)?;
        handle.join().unwrap_or(Err(EngineError::Corrupt))
    })
}

fn dispatch_request(request: EngineRequest, job: &Job) -> Result<String> {
    match request {
        EngineRequest::DetectFormat { path, extension } => {
            serialize_result(detect_format(check_file_size(&path)?, extension.as_deref())?)
        }
        EngineRequest::ExtractPdf { path, password, ocr: None } => {
            serialize_result(extract_pdf(&path, password.as_deref(), job)?)
        }
        EngineRequest::ExtractPdf { path, password, ocr: Some(ocr) } => {
            serialize_result(start_pdf_session(ocr, path, password.as_deref(), job)?)
        }
        EngineRequest::ExtractOffice { path } => serialize_result(extract_office(&read_file(&path)?, job)?),
        EngineRequest::ExtractHtml { path, content_type, url } => {
            serialize_result(extract_html(&read_file(&path)?, content_type.as_deref(), url.as_deref())?)
        }
        EngineRequest::RenderPdfPage { path, password, page_index, size, output_path } => {
            serialize_result(render_pdf_page(&path, password.as_deref(), page_index, size, &output_path)?)
        }
        EngineRequest::DetectPageCorners { image_path } => {
            serialize_result(detect_page_corners(&image_path)?)
        }
        EngineRequest::RectifyPage { image_path, corners, output_path } => {
            rectify_page(&image_path, corners, &output_path).and_then(serialize_result)
        }
        EngineRequest::StartImageSession { session_id, page_count } => {
            start_image_session(session_id, page_count).and_then(serialize_result)
        }
        EngineRequest::AddRecognizedPage { session_id, page_index, image_path, lines, dpi } => {
            serialize_result(add_recognized_page(&session_id, page_index, &image_path, &lines, dpi)?)
        }
        EngineRequest::FinishSession { session_id } => serialize_result(finish_session(&session_id)?),
        EngineRequest::DiscardSession { session_id } => {
            discard_session(&session_id);
            serialize_result(())
        }
    }
}

fn check_file_size(path: &Path) -> Result<&Path> {
    let byte_count = fs::metadata(path).map_err(|_| EngineError::Corrupt)?.len();
    if byte_count > MAX_FILE_BYTES { Err(EngineError::TooLarge) } else { Ok(path) }
}

fn read_file(path: &Path) -> Result<Vec<u8>> {
    fs::read(check_file_size(path)?).map_err(|_| EngineError::Corrupt)
}

fn serialize_result(result: impl Serialize) -> Result<String> {
    Ok(serialize_json(&EngineResponse::Result(result)))
}

fn serialize_json(message: &impl Serialize) -> String {
    serde_json::to_string(message).expect("protocol messages have string keys only")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_panic_becomes_corrupt() {
        assert_eq!(run_isolated(|| panic!("simulated parser fault")), Err(EngineError::Corrupt));
    }
}
