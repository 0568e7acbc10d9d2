//! The engine's command line. It leaves OCR pages without recognized text.

mod extract;

use std::collections::HashSet;
use std::ffi::OsString;
use std::io::{self, Write};
use std::path::{Path, PathBuf};
use std::process::ExitCode;
use std::time::Instant;

use clap::Parser;
use plainleaf_core::DocumentResult;
use plainleaf_model::{EngineError, Result};

use crate::extract::extract_file;

/// Converts PDF, office and HTML files to Markdown.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    /// Print the result or the error code as JSON
    #[arg(long)]
    json: bool,
    /// The password of encrypted PDF files
    #[arg(long, value_name = "VALUE")]
    password: Option<String>,
    /// The number of threads that read PDF pages [default: one for each core]
    #[arg(long, value_name = "COUNT")]
    threads: Option<usize>,
    /// Write NAME.md, or NAME.json, for each input into this directory
    #[arg(long, value_name = "DIRECTORY")]
    output_directory: Option<PathBuf>,
    /// Print each input's extraction time in milliseconds, one a line, and no result
    #[arg(long, conflicts_with_all = ["json", "output_directory"])]
    timing: bool,
    /// Answer the app's JSON requests on standard input and output
    #[arg(long, conflicts_with = "files")]
    serve: bool,
    #[arg(value_name = "FILE", required_unless_present = "serve")]
    files: Vec<PathBuf>,
}

fn main() -> ExitCode {
    let arguments = Arguments::parse();
    if let Some(thread_count) = arguments.threads {
        let pool = rayon::ThreadPoolBuilder::new().num_threads(thread_count);
        pool.build_global().expect("the global thread pool is built only once");
    }
    let is_success =
        if arguments.serve { plainleaf_core::serve_stdio().is_ok() } else { convert_files(&arguments) };
    if is_success { ExitCode::SUCCESS } else { ExitCode::FAILURE }
}

/// Carries on past a failed file, and returns whether all succeeded.
fn convert_files(arguments: &Arguments) -> bool {
    let mut is_success = true;
    let mut output_names = HashSet::new();
    for (index, path) in arguments.files.iter().enumerate() {
        let start_time = Instant::now();
        let result = extract_file(path, arguments.password.as_deref());
        let output = if arguments.timing {
            format!("{}\n", start_time.elapsed().as_secs_f64() * 1000.0)
        } else {
            format_result(&result, arguments.json)
        };
        let write_result = match &arguments.output_directory {
            Some(_) if result.is_err() && !arguments.json => Ok(()),
            Some(directory) => {
                let name =
                    choose_output_name(path, if arguments.json { ".json" } else { ".md" }, &mut output_names);
                std::fs::create_dir_all(directory).and_then(|()| std::fs::write(directory.join(name), output))
            }
            None => io::stdout().write_all(output.as_bytes()),
        };
        if let Err(error) = result.and(write_result.map_err(|_| EngineError::WriteFailed)) {
            eprintln!("input {}: {error}", index + 1);
            is_success = false;
        }
    }
    is_success
}

fn format_result(result: &Result<DocumentResult>, is_json: bool) -> String {
    match (result, is_json) {
        (Ok(document), true) => {
            serde_json::to_string(document).expect("a result has string keys only") + "\n"
        }
        (Err(error), true) => format!("{}\n", serde_json::json!({ "errorCode": error })),
        (Ok(document), false) => document.markdown.clone(),
        (Err(_), false) => String::new(),
    }
}

/// Inputs with the same stem, such as `report.pdf` and `report.docx`, become `report.md` and `report-2.md`.
fn choose_output_name(input: &Path, extension: &str, used_names: &mut HashSet<OsString>) -> OsString {
    let mut copy_number = 1;
    loop {
        let mut name = input.file_stem().unwrap_or_default().to_owned();
        if copy_number > 1 {
            name.push(format!("-{copy_number}"));
        }
        name.push(extension);
        if used_names.insert(name.clone()) {
            return name;
        }
        copy_number += 1;
    }
}
