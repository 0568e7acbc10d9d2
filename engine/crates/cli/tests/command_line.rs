use std::fs;
use std::io::Write;
use std::path::{Path, PathBuf};
use std::process::{Command, Output, Stdio};

use serde_json::{Value, json};

fn get_fixture_path(name: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../test/fixtures").join(name)
}

fn run_engine(options: &[&str], paths: &[PathBuf]) -> Output {
    Command::new(env!("CARGO_BIN_EXE_engine-cli")).args(options).args(paths).output().unwrap()
}

fn extract_json(path: PathBuf) -> Value {
    serde_json::from_slice(&run_engine(&["--json"], &[path]).stdout).unwrap()
}

/// Converts the fixtures into a new directory, and returns the exit code and the sorted file names there.
fn convert_fixtures(names: &[&str]) -> (Option<i32>, Vec<String>) {
    let output_directory = tempfile::tempdir().unwrap();
    let paths: Vec<_> = names.iter().copied().map(get_fixture_path).collect();
    let output = run_engine(&["--output-directory", output_directory.path().to_str().unwrap()], &paths);
    let entries = fs::read_dir(&output_directory).unwrap();
    let mut file_names: Vec<_> =
        entries.map(|entry| entry.unwrap().file_name().into_string().unwrap()).collect();
    file_names.sort();
    (output.status.code(), file_names)
}

#[test]
fn prints_markdown() {
    let output = run_engine(&[], &[get_fixture_path("headings.pdf")]);

    assert!(output.status.success());
    assert!(String::from_utf8(output.stdout).unwrap().contains("\n## "));
}

#[test]
fn prints_the_error_code_as_json() {
    assert_eq!(extract_json(get_fixture_path("corrupt.pdf")), json!({ "errorCode": "CORRUPT" }));
}

#[test]
fn continues_after_a_failed_file_and_exits_with_1() {
    assert_eq!(convert_fixtures(&["corrupt.pdf", "headings.pdf"]), (Some(1), vec!["headings.md".into()]));
}

#[test]
fn inputs_with_the_same_name_do_not_overwrite_each_other() {
    assert_eq!(convert_fixtures(&["headings.pdf", "headings.pdf"]).1, ["headings-2.md", "headings.md"]);
}

#[test]
fn an_error_message_holds_no_file_name() {
    let output = run_engine(&[], &[get_fixture_path("corrupt.pdf")]);

    let message = String::from_utf8(output.stderr).unwrap();
    assert!(message.starts_with("input 1: ") && !message.contains("corrupt.pdf"), "{message}");
}

#[test]
fn the_result_does_not_depend_on_the_thread_count() {
    let extract = |count| run_engine(&["--threads", count], &[get_fixture_path("bank-statement.pdf")]).stdout;

    assert_eq!(extract("1"), extract("3"));
}

#[test]
fn the_result_lists_a_page_with_a_wrong_checksum_as_damaged() {
    let mut bytes = fs::read(get_fixture_path("headings.pdf")).unwrap();
    let stream_end = bytes.windows(10).position(|window| window == b"\nendstream").unwrap();
    bytes[stream_end - 1] ^= 1;
    let file = tempfile::NamedTempFile::new().unwrap();
    fs::write(&file, bytes).unwrap();

    assert_eq!(extract_json(file.path().into())["damagedPageIndexes"], json!([0]));
}

#[test]
fn serves_a_document_of_several_pages_on_one_thread() {
    let request = json!({ "type": "extractPdf", "path": get_fixture_path("headings.pdf") });
    let mut command = Command::new(env!("CARGO_BIN_EXE_engine-cli"));
    command.args(["--serve", "--threads", "1"]).stdin(Stdio::piped()).stdout(Stdio::piped());
    let mut engine = command.spawn().unwrap();

    let message = json!({ "type": "run", "jobId": "first", "json": request.to_string() });
    writeln!(engine.stdin.take().unwrap(), "{message}").unwrap();

    let output = String::from_utf8(engine.wait_with_output().unwrap().stdout).unwrap();
    assert!(output.lines().last().unwrap().contains("markdown"));
}
