use std::sync::atomic::{AtomicBool, Ordering};

use serde::Serialize;

use crate::{EngineError, PageMethod, Result};

pub const MAX_FILE_BYTES: u64 = 200 * 1024 * 1024;
pub const MAX_PAGE_COUNT: usize = 1000;

/// Reported once a page has been read, or routed to OCR. Pages run in parallel and finish in any order.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PageProgress {
    pub page_index: usize,
    pub page_count: usize,
    pub method: PageMethod,
}

type ProgressListener = Box<dyn Fn(PageProgress) + Send + Sync>;

/// The cancel flag and progress listener of one engine call.
#[derive(Default)]
pub struct Job {
    is_cancelled: AtomicBool,
    progress_listener: Option<ProgressListener>,
}

impl Job {
    pub fn with_progress_listener(listener: impl Fn(PageProgress) + Send + Sync + 'static) -> Self {
        Self { is_cancelled: AtomicBool::new(false), progress_listener: Some(Box::new(listener)) }
    }

    pub fn cancel(&self) {
        self.is_cancelled.store(true, Ordering::Relaxed);
    }

    /// Returns [`EngineError::Cancelled`] once [`Job::cancel`] has been called.
    pub fn check_cancelled(&self) -> Result<()> {
        if self.is_cancelled.load(Ordering::Relaxed) { Err(EngineError::Cancelled) } else { Ok(()) }
    }

    pub fn report_progress(&self, progress: PageProgress) {
        if let Some(listener) = &self.progress_listener {
            listener(progress);
        }
    }
}
