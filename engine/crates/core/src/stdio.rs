//! The transport of the development tools: one JSON message a line on the standard streams.

use std::io::{self, Write};
use std::thread;

use serde::{Deserialize, Serialize};

use crate::dispatch::serialize_json;
use crate::{cancel_job, run_job};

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
    // A write fails only once the client has exited, and then standard input ends too.
    let _ = writeln!(io::stdout().lock(), "{}", serialize_json(output));
}

fn respond_to_job(job_id: &str, request_json: &str) {
    let event_job_id = job_id.to_owned();
    let on_event = move |json| write_output(&Output::Event { job_id: &event_job_id, json });
    write_output(&Output::Response { job_id, json: run_job(job_id, request_json, on_event) });
}

/// Runs the jobs on standard input concurrently, until it ends and they have finished.
pub fn serve_stdio() -> io::Result<()> {
    thread::scope(|scope| {
        for line in io::stdin().lines() {
            match serde_json::from_str(&line?)? {
                Input::Run { job_id, json } => drop(scope.spawn(move || respond_to_job(&job_id, &json))),
                Input::Cancel { job_id } => cancel_job(&job_id),
            }
        }
        Ok(())
    })
}
