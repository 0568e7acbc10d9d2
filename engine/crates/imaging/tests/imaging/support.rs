//! Builds scans from PDF drawing operators. The text layer stands in for a recognizer that makes no mistakes.

use plainleaf_imaging::{
    GrayImage, Point, RecognizedLine, RecognizedWord, RenderSize, RenderedPage, render_page,
};
use plainleaf_model::{Job, Rect, Result, Word};
use plainleaf_pdf::{PageReader, PdfFile};

pub const PAGE_SIZE: f32 = 400.0;
pub const DPI: u16 = 150;
const PIXELS_PER_POINT: f32 = DPI as f32 / 72.0;

/// Returns a one-page PDF. `resources` may refer to `extra_object` as `5 0 R`.
pub fn build_pdf(media_box: &str, resources: &str, operators: &str, extra_object: &str) -> PdfFile {
    let length = operators.len();
    let source = format!(
        "%PDF-1.4\n1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj\n\
         2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj\n\
         3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[{media_box}]/Resources<<{resources}>>/Contents 4 0 R>> endobj\n\
         4 0 obj <</Length {length}>> stream\n{operators}\nendstream endobj\n\
         5 0 obj {extra_object} endobj\ntrailer <</Root 1 0 R>>"
    );
    PdfFile::from_bytes(source.into_bytes(), None).unwrap()
}

pub fn render_to_image(file: &PdfFile, size: RenderSize) -> Result<(RenderedPage, GrayImage)> {
    let output = tempfile::NamedTempFile::new().unwrap();
    let rendered = render_page(&file.get_pdf().pages()[0], size, output.path())?;
    Ok((rendered, GrayImage::read_jpeg(output.path())?))
}

fn build_text_pdf(operators: &str) -> PdfFile {
    let fonts = "/Font<</Regular<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>\
                 /Bold<</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>>>";
    build_pdf(&format!("0 0 {PAGE_SIZE} {PAGE_SIZE}"), fonts, operators, "null")
}

/// Returns the operators that draw `text` with its baseline `baseline` points below the page's top.
pub fn draw_text(font: &str, font_size: f32, left: f32, baseline: f32, text: &str) -> String {
    format!("BT /{font} {font_size} Tf {left} {} Td ({text}) Tj ET\n", PAGE_SIZE - baseline)
}

/// Returns the image of a page that lay turned clockwise by `degrees` on the scanner, and its lines.
pub fn scan_page(operators: &str, degrees: f32) -> (GrayImage, Vec<RecognizedLine>) {
    let (sine, cosine) = degrees.to_radians().sin_cos();
    let center = PAGE_SIZE / 2.0;
    let turned = format!(
        "{cosine:.6} {:.6} {sine:.6} {cosine:.6} {center} {center} cm 1 0 0 1 -{center} -{center} cm\n{operators}",
        -sine
    );
    let (_, image) = render_to_image(&build_text_pdf(&turned), RenderSize::Dpi(DPI)).unwrap();

    let map_point = |(x, y): (f32, f32)| Point {
        x: (center + (x - center) * cosine - (y - center) * sine) * PIXELS_PER_POINT,
        y: (center + (x - center) * sine + (y - center) * cosine) * PIXELS_PER_POINT,
    };
    let content = PageReader::new(&build_text_pdf(operators), &Job::default()).read_page(0).unwrap().content;
    let convert_word = |word: &Word| {
        let Rect { left, top, right, bottom } = word.bounds;
        RecognizedWord {
            text: content.get_word_text(word).to_owned(),
            corners: [(left, top), (right, top), (right, bottom), (left, bottom)].map(map_point),
            confidence: 1.0,
        }
    };
    let lines = content.words.chunk_by(|first, second| first.baseline == second.baseline);
    (image, lines.map(|words| RecognizedLine { words: words.iter().map(convert_word).collect() }).collect())
}
