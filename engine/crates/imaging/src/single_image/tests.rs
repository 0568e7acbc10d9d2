use plainleaf_pdf::PdfFile;

use super::*;
use crate::render::rasterize_page;

const IMAGE_WIDTH: usize = 96;
const IMAGE_HEIGHT: usize = 64;
const DRAW_IMAGE: &str = "48 0 0 32 0 0 cm /Scan Do";
const GRAY: &str = "/ColorSpace/DeviceGray/BitsPerComponent 8";

/// A page of 48 by 32 points with an image whose four quarters differ, so that every turn and flip shows.
struct TestPage {
    page_entries: &'static str,
    operators: &'static str,
    image_entries: &'static str,
    /// The hexadecimal data of eight pixels in each quarter, in reading order.
    quarters: [String; 4],
    row_count: usize,
    scale: f32,
}

impl Default for TestPage {
    fn default() -> Self {
        Self {
            page_entries: "",
            operators: DRAW_IMAGE,
            image_entries: GRAY,
            quarters: ["00", "40", "80", "C0"].map(|level| level.repeat(8)),
            row_count: IMAGE_HEIGHT,
            scale: 1.0,
        }
    }
}

fn format_stream(entries: &str, data: &str) -> String {
    format!("<<{entries}/Length {}>> stream\n{data}\nendstream", data.len())
}

impl TestPage {
    fn with_operators(operators: &'static str) -> Self {
        Self { operators, ..Self::default() }
    }

    fn create_stencil(operators: &'static str) -> Self {
        let quarters = ["00", "FF", "FF", "FF"].map(String::from);
        Self { operators, image_entries: "/ImageMask true", quarters, ..Self::default() }
    }

    fn build_pdf(&self) -> PdfFile {
        let Self { page_entries, operators, image_entries, .. } = self;
        let halves = self.quarters.each_ref().map(|quarter| quarter.repeat(IMAGE_WIDTH / 16));
        let data: String =
            (0..self.row_count).map(|y| halves[y * 2 / IMAGE_HEIGHT * 2..][..2].concat()).collect();
        let image_size =
            format!("/Subtype/Image/Width {IMAGE_WIDTH}/Height {IMAGE_HEIGHT}/Filter/ASCIIHexDecode");
        let objects = [
            "<</Type/Catalog/Pages 2 0 R>>".to_owned(),
            "<</Type/Pages/Kids[3 0 R]/Count 1>>".to_owned(),
            format!(
                "<</Type/Page/MediaBox[0 0 48 32]{page_entries}/Contents 4 0 R/Resources<<\
                 /XObject<</Scan 5 0 R/Form 6 0 R>>/Font<</Font<</Subtype/Type1/BaseFont/Helvetica>>>>\
                 /ExtGState<</Translucent<</ca 0.5>>/Inverting<</BM/Difference>>>>>>>>"
            ),
            format_stream("", operators),
            format_stream(&format!("{image_size}{image_entries}"), &data),
            format_stream("/Subtype/Form/BBox[0 0 40 32]", DRAW_IMAGE),
            format_stream("/Subtype/Form/BBox[0 0 9 9]", "0 0 9 9 re f"),
            format_stream(&format!("{image_size}{GRAY}"), &"80".repeat(IMAGE_WIDTH * IMAGE_HEIGHT)),
        ];
        let body: String =
            (1..).zip(objects).map(|(number, object)| format!("{number} 0 obj {object} endobj\n")).collect();
        PdfFile::from_bytes(format!("%PDF-1.4\n{body}trailer <</Root 1 0 R>>").into_bytes(), None).unwrap()
    }

    /// Returns the outputs of the single-image path and of the general renderer.
    fn render(&self) -> (Option<Bitmap<3>>, Bitmap<4>) {
        let file = self.build_pdf();
        let page = &file.get_pdf().pages()[0];
        let (expected, _) = rasterize_page(page, self.scale);
        let size = (expected.width as u16, expected.height as u16);
        let actual = render_single_image(page, self.scale, size).map(|bitmap| match bitmap {
            PageBitmap::Gray(gray) => {
                Bitmap::from_fn(gray.width, gray.height, |x, y| [gray.get_pixel(x, y)[0]; 3])
            }
            PageBitmap::Color(color) => color,
        });
        (actual, expected)
    }

    /// Compares one pixel in each block of 4 by 4, away from the edges between the quarters.
    #[track_caller]
    fn assert_matches_general_renderer(&self) {
        let (actual, expected) = self.render();
        let actual = actual.expect("the page was left to the general renderer");
        assert_eq!((actual.width, actual.height), (expected.width, expected.height));
        for y in (2..actual.height).step_by(4) {
            for x in (2..actual.width).step_by(4) {
                assert_eq!(actual.get_pixel(x, y), expected.get_pixel(x, y)[..3], "pixel ({x}, {y})");
            }
        }
    }

    #[track_caller]
    fn assert_needs_general_renderer(&self) {
        assert!(self.render().0.is_none());
    }
}

#[test]
fn scales_the_image_down_and_up() {
    for scale in [1.0, 2.0, 3.0] {
        TestPage { scale, ..TestPage::default() }.assert_matches_general_renderer();
    }
}

#[test]
fn keeps_colours() {
    let quarters = ["FF0000", "00FF00", "0000FF", "804020"].map(|color| color.repeat(8));
    TestPage { image_entries: "/ColorSpace/DeviceRGB/BitsPerComponent 8", quarters, ..TestPage::default() }
        .assert_matches_general_renderer();
}

#[test]
fn applies_the_page_rotation() {
    for page_entries in ["/Rotate 90", "/Rotate 180", "/Rotate 270"] {
        TestPage { page_entries, ..TestPage::default() }.assert_matches_general_renderer();
    }
}

#[test]
fn applies_flips_and_turns_of_the_image() {
    for operators in [
        "-48 0 0 32 48 0 cm /Scan Do",
        "48 0 0 -32 0 32 cm /Scan Do",
        "0 32 48 0 0 0 cm /Scan Do",
        "0 32 -48 0 48 0 cm /Scan Do",
        "0 -32 48 0 0 32 cm /Scan Do",
        "0 -32 -48 0 48 32 cm /Scan Do",
    ] {
        TestPage::with_operators(operators).assert_matches_general_renderer();
    }
}

#[test]
fn applies_the_crop_box() {
    TestPage { page_entries: "/CropBox[8 4 48 32]/Rotate 90", ..TestPage::default() }
        .assert_matches_general_renderer();
}

#[test]
fn applies_a_decode_array() {
    TestPage {
        image_entries: "/ColorSpace/DeviceGray/BitsPerComponent 8/Decode[1 0]",
        ..TestPage::default()
    }
    .assert_matches_general_renderer();
}

#[test]
fn leaves_the_margins_white() {
    TestPage::with_operators("32 0 0 24 12 4 cm /Scan Do").assert_matches_general_renderer();
}

#[test]
fn applies_a_rectangular_clip() {
    TestPage::with_operators("4 8 32 20 re W n 48 0 0 32 0 0 cm /Scan Do").assert_matches_general_renderer();
}

#[test]
fn draws_an_image_inside_a_form() {
    TestPage::with_operators("/Form Do").assert_matches_general_renderer();
}

#[test]
fn draws_a_black_stencil() {
    TestPage::create_stencil(DRAW_IMAGE).assert_matches_general_renderer();
}

#[test]
fn ignores_a_white_background() {
    TestPage::with_operators("1 g 0 0 48 32 re f 48 0 0 32 0 0 cm /Scan Do")
        .assert_matches_general_renderer();
}

#[test]
fn ignores_invisible_text() {
    TestPage::with_operators("BT 3 Tr /Font 20 Tf (Text) Tj ET 48 0 0 32 0 0 cm /Scan Do")
        .assert_matches_general_renderer();
}

#[test]
fn declines_a_page_with_other_content() {
    for operators in [
        "q /Form Do Q BT /Font 20 Tf (Paid) Tj ET",
        "q /Form Do Q 1 g 0 0 9 9 re f",
        "0.5 g 0 0 48 32 re f /Form Do",
        "/Form Do /Form Do",
    ] {
        TestPage::with_operators(operators).assert_needs_general_renderer();
    }
}

#[test]
fn declines_a_page_with_a_visible_annotation() {
    TestPage {
        page_entries: "/Annots[<</Subtype/Square/Rect[0 0 9 9]/AP<</N 7 0 R>>>>]",
        ..TestPage::default()
    }
    .assert_needs_general_renderer();
}

#[test]
fn declines_a_masked_image() {
    for image_entries in [
        "/ColorSpace/DeviceGray/BitsPerComponent 8/SMask 8 0 R",
        "/ColorSpace/DeviceGray/BitsPerComponent 8/Mask[0 0]",
    ] {
        TestPage { image_entries, ..TestPage::default() }.assert_needs_general_renderer();
    }
}

#[test]
fn declines_an_image_that_is_blended_with_the_page() {
    for operators in ["/Translucent gs /Form Do", "/Inverting gs /Form Do"] {
        TestPage::with_operators(operators).assert_needs_general_renderer();
    }
}

#[test]
fn declines_a_skewed_image() {
    TestPage::with_operators("48 1 -1 32 0 0 cm /Scan Do").assert_needs_general_renderer();
}

#[test]
fn declines_a_clip_that_is_not_a_rectangle() {
    TestPage::with_operators("0 0 m 48 0 l 0 32 l h W n /Form Do").assert_needs_general_renderer();
}

#[test]
fn declines_an_image_much_larger_than_the_page() {
    TestPage::with_operators("48000 0 0 32000 0 0 cm /Scan Do").assert_needs_general_renderer();
}

#[test]
fn declines_a_coloured_stencil() {
    TestPage::create_stencil("1 0 0 rg /Form Do").assert_needs_general_renderer();
}

#[test]
fn declines_truncated_image_data() {
    TestPage { row_count: IMAGE_HEIGHT / 2, ..TestPage::default() }.assert_needs_general_renderer();
}
