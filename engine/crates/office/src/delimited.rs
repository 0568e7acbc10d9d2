//! Reads CSV and its variants with semicolons, tabs or pipes.

use std::borrow::Cow;
use std::collections::HashMap;

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv::{Reader, ReaderBuilder, StringRecord};
use encoding_rs::Encoding;
use plainleaf_model::{Block, EngineError, Job, Result, RichText};

use crate::grid::{Grid, MAX_TEXT_BYTES};
use crate::to_corrupt;

/// Ties go to the earlier one: commas also occur in numbers and names, and pipes in text.
const DELIMITERS: [u8; 4] = *b"\t;,|";
const SAMPLE_BYTES: usize = 64 * 1024;
const SAMPLE_RECORD_COUNT: usize = 100;
/// One random byte in nine is a control character. Text has a stray one at most.
const MIN_CHARACTERS_PER_CONTROL: usize = 50;
const MARKUP_PREFIXES: [&str; 5] = ["<?xml", "<!doctype", "<html", "<svg", "<table"];

pub(crate) fn read_delimited(bytes: &[u8], job: &Job) -> Result<Vec<Block>> {
    if !is_text(&decode_text(&bytes[..bytes.len().min(SAMPLE_BYTES)])) {
        return Err(EngineError::Corrupt);
    }
    if bytes.len() > MAX_TEXT_BYTES {
        return Err(EngineError::TooLarge);
    }
    let decoded = decode_text(bytes);
    let (declared_delimiter, text) = split_delimiter_declaration(&decoded);
    let delimiter = declared_delimiter.or_else(|| detect_delimiter(text));
    if delimiter.is_none() && text.trim().split(['\r', '\n']).nth(1).is_none() {
        return Err(EngineError::Corrupt);
    }
    // A single column is read with a delimiter that text does not contain.
    let mut reader = create_reader(text, delimiter.unwrap_or(0));
    let mut grid = Grid::default();
    let mut record = StringRecord::new();
    while reader.read_record(&mut record).map_err(to_corrupt)? {
        job.check_cancelled()?;
        if record.position().is_some_and(|position| follows_empty_line(text, position.byte() as usize)) {
            grid.push_empty_row();
        }
        grid.push_row(record.iter().map(clean_field).enumerate())?;
    }
    Some(grid.take_blocks()?).filter(|blocks| !blocks.is_empty()).ok_or(EngineError::Corrupt)
}

/// A byte order mark decides the encoding. CSV declares none otherwise, so it is detected.
fn decode_text(bytes: &[u8]) -> Cow<'_, str> {
    let non_ascii_bytes = &bytes[Encoding::ascii_valid_up_to(bytes).saturating_sub(SAMPLE_BYTES / 2)..];
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(&non_ascii_bytes[..non_ascii_bytes.len().min(SAMPLE_BYTES)], false);
    detector.guess(None, Utf8Detection::Allow).decode(bytes).0
}

fn is_text(sample: &str) -> bool {
    let sample = sample.trim_end_matches(['\0', '\u{1a}']).trim_start();
    let control_count =
        sample.chars().filter(|&character| is_stray_control(character) || character == '\u{fffd}').count();
    let has_prefix =
        |prefix: &&str| sample.get(..prefix.len()).is_some_and(|start| start.eq_ignore_ascii_case(prefix));
    control_count * MIN_CHARACTERS_PER_CONTROL <= sample.len() && !MARKUP_PREFIXES.iter().any(has_prefix)
}

fn is_stray_control(character: char) -> bool {
    character.is_ascii_control() && !matches!(character, '\t' | '\n' | '\r')
}

/// Excel reads a first line such as `sep=;` as the delimiter.
fn split_delimiter_declaration(text: &str) -> (Option<u8>, &str) {
    let (first_line, rest) = text.split_once(['\r', '\n']).unwrap_or_default();
    match first_line.trim_matches('"').as_bytes() {
        [b's', b'e', b'p', b'=', delimiter] => (Some(*delimiter), rest),
        _ => (None, text),
    }
}

fn create_reader(text: &str, delimiter: u8) -> Reader<&[u8]> {
    ReaderBuilder::new().has_headers(false).flexible(true).delimiter(delimiter).from_reader(text.as_bytes())
}

/// Returns `None` for a single column.
fn detect_delimiter(text: &str) -> Option<u8> {
    let sample = &text[..text.floor_char_boundary(SAMPLE_BYTES)];
    let scores =
        DELIMITERS.into_iter().filter_map(|delimiter| Some((delimiter, score_delimiter(sample, delimiter)?)));
    scores.rev().max_by_key(|&(_, score)| score).map(|(delimiter, _)| delimiter)
}

/// Rewards records that split, split evenly and leave no quotation mark inside a field.
fn score_delimiter(sample: &str, delimiter: u8) -> Option<usize> {
    let records: Vec<StringRecord> =
        create_reader(sample, delimiter).into_records().flatten().take(SAMPLE_RECORD_COUNT).collect();
    let split_records: Vec<&StringRecord> = records.iter().filter(|record| record.len() > 1).collect();
    let is_decimal_number = |record: &&StringRecord| {
        record.len() == 2
            && record[1].parse::<u64>().is_ok()
            && record[0].replace('.', "").parse::<i64>().is_ok()
    };
    let is_decimal_column =
        delimiter == b',' && records.first()?.len() == 1 && split_records.iter().all(is_decimal_number);
    // Title and note rows do not split, but a quarter of any table's sample does.
    if is_decimal_column || split_records.len() * 4 < records.len() {
        return None;
    }
    let mut counts_by_width = HashMap::new();
    for record in &split_records {
        *counts_by_width.entry(record.len()).or_insert(0) += 1;
    }
    let unquoted_count = split_records.iter().filter(|record| !record.as_slice().contains('"')).count();
    Some(split_records.len() * 2 + counts_by_width.into_values().max()? + unquoted_count)
}

/// The parser skips empty lines, and `offset` lies among the line breaks before a record.
fn follows_empty_line(text: &str, offset: usize) -> bool {
    let Some((before, after)) = text.split_at_checked(offset) else { return false };
    let start = before.trim_end_matches(['\r', '\n']).len();
    let end = text.len() - after.trim_start_matches(['\r', '\n']).len();
    !matches!(&text[start..end], "" | "\n" | "\r" | "\r\n")
}

fn clean_field(field: &str) -> RichText {
    let field = field.trim();
    // Exports protect leading zeros from Excel with `="007"`.
    let field = field.strip_prefix("=\"").and_then(|rest| rest.strip_suffix('"')).unwrap_or(field);
    if field.bytes().any(|byte| byte.is_ascii_control()) {
        field.replace("\r\n", "\n").replace('\r', "\n").replace(is_stray_control, "").into()
    } else {
        field.into()
    }
}
