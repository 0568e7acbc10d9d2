use plainleaf_imaging::RenderSize;
use plainleaf_model::EngineError;
use plainleaf_pdf::PdfFile;

use crate::support::{build_pdf, render_to_image};

const LETTER_BOX: &str = "0 0 612 792";

fn build_image_pdf(side_pixels: u32) -> PdfFile {
    let image = format!(
        "<</Subtype/Image/Width {side_pixels}/Height {side_pixels}/ColorSpace/DeviceGray/BitsPerComponent 8\
         /Filter/DCTDecode/Length 7>> stream\ndamaged\nendstream"
    );
    build_pdf(LETTER_BOX, "/XObject<</Scan 5 0 R>>", "612 0 0 792 0 0 cm /Scan Do", &image)
}

#[test]
fn renders_at_the_requested_resolution() {
    let (_, image) = render_to_image(&build_pdf(LETTER_BOX, "", "", "null"), RenderSize::Dpi(300)).unwrap();

    assert_eq!((image.width, image.height), (2550, 3300));
}

#[test]
fn renders_at_the_requested_width() {
    let (page, _) =
        render_to_image(&build_pdf(LETTER_BOX, "", "", "null"), RenderSize::WidthPixels(1080)).unwrap();

    assert_eq!((page.width, page.height), (1080, 1397));
}

#[test]
fn lowers_the_resolution_of_a_poster() {
    let (page, image) =
        render_to_image(&build_pdf("0 0 7200 5400", "", "", "null"), RenderSize::Dpi(150)).unwrap();

    assert!(image.levels.len() <= 12_000_000);
    assert_eq!(page.dpi.round(), 40.0);
}

#[test]
fn draws_on_white() {
    let file = build_pdf("0 0 16 8", "", "1 0 0 rg 0 0 8 8 re f", "null");

    let (_, image) = render_to_image(&file, RenderSize::Dpi(72)).unwrap();

    assert_eq!((image.levels[0], image.levels[15]), (76, 255));
}

#[test]
fn reports_an_image_that_does_not_decode() {
    let (page, _) = render_to_image(&build_image_pdf(100), RenderSize::Dpi(10)).unwrap();

    assert!(page.has_unreadable_image);
}

#[test]
fn refuses_an_embedded_image_that_would_exhaust_memory() {
    assert_eq!(
        render_to_image(&build_image_pdf(60_000), RenderSize::Dpi(10)).err(),
        Some(EngineError::TooLarge)
    );
}

#[test]
fn reports_a_full_page_scan_that_does_not_decode() {
    let (page, _) = render_to_image(&build_image_pdf(1000), RenderSize::Dpi(10)).unwrap();

    assert!(page.has_unreadable_image);
}

#[test]
fn refuses_an_oversized_image_inside_a_form_that_names_itself() {
    let form = "<</Subtype/Form/BBox[0 0 1 1]/Resources<</XObject<</Form 5 0 R/Scan 6 0 R>>>>/Length 8>> \
                stream\n/Scan Do\nendstream endobj\n\
                6 0 obj <</Subtype/Image/Width 60000/Height 60000/Length 0>> stream\n\nendstream";
    let file = build_pdf(LETTER_BOX, "/XObject<</Form 5 0 R>>", "/Form Do", form);

    assert_eq!(render_to_image(&file, RenderSize::Dpi(10)).err(), Some(EngineError::TooLarge));
}

#[test]
fn writes_a_full_page_scan_at_the_requested_resolution() {
    let data = ["00".repeat(40), "FF".repeat(40)].concat().repeat(400);
    let image = format!(
        "<</Subtype/Image/Width 640/Height 400/ColorSpace/DeviceGray/BitsPerComponent 1/Filter/ASCIIHexDecode\
         /Length {}>> stream\n{data}\nendstream",
        data.len()
    );
    let file = build_pdf("0 0 160 100", "/XObject<</Scan 5 0 R>>", "160 0 0 100 0 0 cm /Scan Do", &image);

    let (page, image) = render_to_image(&file, RenderSize::Dpi(144)).unwrap();

    assert_eq!((page.width, page.height, image.width, image.height), (320, 200, 320, 200));
    assert_eq!((image.get_pixel(80, 100), image.get_pixel(240, 100)), ([0], [255]));
}
