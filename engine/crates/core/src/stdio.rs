//! The transport of the development tools: one JSON message a line on the standard streams.

use std::io::{self, BufWriter, Write};

use rayon::ThreadPoolBuilder;
use serde::{Deserialize, Serialize};

use crate::{cancel_job, run_job};

/// The app runs an extraction, a render beside it, and the pages of the Original view. Further jobs wait.
const MAX_RUNNING_JOB_COUNT: usize = 8;

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "camelCase", rename_all_fields = "camelCase")]
enum Input {
    Run { job_id: String, json: String },
    Cancel { job_id: String },
}

#[derive(Serialize)]
#[serde(tag = "type", rename_all = "camelCase", rename_all_fields = "camelCase")]
enum Output<'a> {
    Event { job_id: &'a str, json: String },
    Response { job_id: &'a str, json: String },
}

fn write_output(output: &Output) {
    // Streaming spares a second copy of a large response.
    let mut writer = BufWriter::new(io::stdout().lock());
    // A write fails only once the client has exited, and then standard input ends too.
    let _ = serde_json::to_writer(&mut writer, output);
    let _ = writeln!(writer);
}

fn respond_to_job(job_id: &str, request_json: &str) {
    let event_job_id = job_id.to_owned();
    let on_event = move |json| write_output(&Output::Event { job_id: &event_job_id, json });
    write_output(&Output::Response { job_id, json: run_job(job_id, request_json, on_event) });
}

/// Runs the jobs on standard input concurrently, until it ends and they have finished.
pub fn serve_stdio() -> io::Result<()> {
    // A thread for each job would still be exiting when the client's next request starts another. glibc then gives
    // that job a different arena, and each arena that has held a page image keeps its memory.
    // The global pool would deadlock, because a job blocks its thread until that pool has read the pages.
    let pool =
        ThreadPoolBuilder::new().num_threads(MAX_RUNNING_JOB_COUNT).build().map_err(io::Error::other)?;
    pool.in_place_scope_fifo(|scope| {
        for line in io::stdin().lines() {
            match serde_json::from_str(&line?)? {
                Input::Run { job_id, json } => scope.spawn_fifo(move |_| respond_to_job(&job_id, &json)),
                Input::Cancel { job_id } => cancel_job(&job_id),
            }
        }
        Ok(())
    })
}
