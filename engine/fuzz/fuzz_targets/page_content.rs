//! Reads the input as the content of a three-page document, and takes that through layout to Markdown.
//! The input is also a font's `ToUnicode` CMap, so that it reaches any character.

#![no_main]

use libfuzzer_sys::fuzz_target;
use plainleaf_layout::{analyze_page, assemble_document};
use plainleaf_markdown::serialize_markdown;
use plainleaf_model::{Job, PageContent, Result};
use plainleaf_pdf::{PageReader, PdfFile};

/// Page furniture and joins across pages need several pages.
const PAGE_COUNT: usize = 3;
/// The file has no cross-reference table, which the parser rebuilds.
const OBJECTS: &str = "%PDF-1.7
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /MediaBox [0 0 600 800] /Contents 6 0 R
  /Annots [<< /Subtype /Link /Rect [100 600 200 720] /A << /URI (https://example.com) >> >>]
  /Resources << /XObject << /X 4 0 R >> /Font <<
    /R << /Subtype /Type1 /BaseFont /Serif /Encoding /WinAnsiEncoding /Widths [0] /FontDescriptor 5 0 R >>
    /B << /Subtype /Type1 /BaseFont /Bold /Encoding /WinAnsiEncoding /Widths [0] /FontDescriptor 5 0 R >>
    /M << /Subtype /Type1 /BaseFont /Mono /Encoding /WinAnsiEncoding /Widths [0] /FontDescriptor 5 0 R >>
    /U << /Subtype /Type0 /ToUnicode 6 0 R /DescendantFonts [<< /DW 500 /W [768 879 0 1456 1469 0] >>] >>
  >> >> >> endobj
4 0 obj << /Subtype /Form /Length 29 >> stream
BT /R 9 Tf (form) Tj ET /X Do
endstream endobj
5 0 obj << /MissingWidth 500 >> endobj
";

fn read_content(input: &[u8]) -> Result<PageContent> {
    let header = format!("{OBJECTS}6 0 obj << /Length {} >> stream\n", input.len());
    let bytes = [header.as_bytes(), input, b"\nendstream endobj\ntrailer << /Root 1 0 R >>"].concat();
    Ok(PageReader::new(&PdfFile::from_bytes(bytes, None)?, &Job::default()).read_page(0)?.content)
}

fuzz_target!(|input: &[u8]| {
    let Ok(content) = read_content(input) else { return };
    for word in &content.words {
        let text = content.get_word_text(word);
        assert!(!text.is_empty() && !text.contains(char::is_whitespace), "invalid word text {text:?}");
        assert!(word.bounds.width() >= 0.0 && word.bounds.area().is_finite(), "invalid {:?}", word.bounds);
    }
    let layout = analyze_page(&content);
    for page_count in [1, PAGE_COUNT] {
        for page in assemble_document(vec![layout.clone(); page_count], &[]).pages {
            serialize_markdown(&page.blocks);
        }
    }
});
