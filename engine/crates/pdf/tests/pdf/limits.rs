use plainleaf_model::{EngineError, Job};
use plainleaf_pdf::{PageReader, PdfFile};

use crate::builder::*;

/// Each of `depth` forms draws the next one `call_count` times.
fn build_nested_forms(depth: usize, call_count: usize, leaf_content: &str) -> Vec<u8> {
    let mut builder = PdfBuilder::default();
    let mut form = builder.add_form("", leaf_content);
    for _ in 1..depth {
        form = builder.add_form(
            &format!("/Resources << /XObject << /Form {form} >> >>"),
            &"/Form Do ".repeat(call_count),
        );
    }
    builder.resource_entries = format!("/XObject << /Form {form} >>");
    builder.build("/Form Do")
}

#[test]
fn a_content_stream_bomb_is_too_large() {
    let mut builder = PdfBuilder::default();
    let contents = builder.add_stream("/Filter /FlateDecode", create_deflate_bomb());
    assert_eq!(read_page(builder.build_with_contents(&contents)).err(), Some(EngineError::TooLarge));
}

#[test]
fn a_bomb_behind_two_filters_is_too_large() {
    let mut builder = PdfBuilder::default();
    let contents =
        builder.add_stream("/Filter [/FlateDecode /FlateDecode]", compress_bytes(&create_deflate_bomb()));
    assert_eq!(read_page(builder.build_with_contents(&contents)).err(), Some(EngineError::TooLarge));
}

#[test]
fn a_bomb_behind_a_text_filter_is_too_large() {
    let mut builder = PdfBuilder::default();
    let digits: String = create_deflate_bomb().iter().map(|byte| format!("{byte:02X}")).collect();
    let contents = builder.add_stream("/Filter [/ASCIIHexDecode /FlateDecode]", digits + ">");
    assert_eq!(read_page(builder.build_with_contents(&contents)).err(), Some(EngineError::TooLarge));
}

#[test]
fn an_object_stream_bomb_is_too_large() {
    let mut builder = PdfBuilder::default();
    builder.add_stream("/Type /ObjStm /N 1 /First 4 /Filter /FlateDecode", create_deflate_bomb());
    let bytes_without_table = detach_cross_reference_table(builder.build(""));
    assert_eq!(PdfFile::from_bytes(bytes_without_table, None).err(), Some(EngineError::TooLarge));
}

#[test]
fn an_object_stream_bomb_in_a_file_with_a_cross_reference_table_is_too_large() {
    let mut builder = PdfBuilder::default();
    builder.add_stream("/Type /ObjStm /N 1 /First 4 /Filter /FlateDecode", create_deflate_bomb());
    assert_eq!(PdfFile::from_bytes(builder.build(""), None).err(), Some(EngineError::TooLarge));
}

#[test]
fn forms_nested_as_deeply_as_in_real_files_are_read() {
    assert_eq!(
        join_words(&read_page(build_nested_forms(20, 1, &show_text("deep"))).unwrap().content),
        "deep"
    );
}

#[test]
fn forms_nested_too_deeply_are_too_large() {
    assert_eq!(read_page(build_nested_forms(50, 1, "")).err(), Some(EngineError::TooLarge));
}

#[test]
fn forms_that_multiply_their_operators_are_too_large() {
    assert_eq!(read_page(build_nested_forms(9, 10, &"h ".repeat(1000))).err(), Some(EngineError::TooLarge));
}

#[test]
fn too_many_glyphs_are_too_large() {
    assert_eq!(
        read_page(build_nested_forms(5, 10, &show_text(&"a".repeat(1000)))).err(),
        Some(EngineError::TooLarge)
    );
}

#[test]
fn a_form_that_draws_itself_is_drawn_once() {
    let mut builder = PdfBuilder::default();
    let form = builder.add_form("", &(show_text("once") + "1 0 0 1 0 -20 cm /Form Do"));
    builder.resource_entries = format!("/XObject << /Form {form} >>");
    assert_eq!(builder.read_text("/Form Do"), "once");
}

#[test]
fn a_cancelled_job_reads_no_page() {
    let file = PdfFile::from_bytes(PdfBuilder::default().build(&show_text(SENTENCE)), None).unwrap();
    let job = Job::default();
    job.cancel();
    assert_eq!(PageReader::new(&file, &job).read_page(0).err(), Some(EngineError::Cancelled));
}

#[test]
fn cancel_takes_effect_inside_a_page() {
    let file = PdfFile::from_bytes(build_nested_forms(30, 10, ""), None).unwrap();
    let job = Job::default();
    let result = std::thread::scope(|scope| {
        // Without the cancel, the page would run on to the operator limit and fail as too large.
        scope.spawn(|| {
            std::thread::sleep(std::time::Duration::from_millis(20));
            job.cancel();
        });
        PageReader::new(&file, &job).read_page(0)
    });
    assert_eq!(result.err(), Some(EngineError::Cancelled));
}
