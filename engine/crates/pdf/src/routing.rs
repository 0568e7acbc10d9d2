//! Decides whether a page's text layer holds its content, or the page needs OCR.

use plainleaf_model::{PageContent, PageMethod, ShapeKind};

use crate::glyph::{PageGlyphs, UNDECODED};

const MIN_CHARACTER_COUNT: usize = 20;
/// Formulas and symbols leave a few glyphs undecoded. A larger share means that a text font does not decode.
const MAX_UNDECODED_SHARE: f32 = 0.3;
/// A scan fills its page, apart from margins and a different aspect ratio.
const MIN_SCAN_AREA_SHARE: f32 = 0.6;
/// A stamp, Bates number or fax header has a few short lines.
const MAX_STAMP_CHARACTER_COUNT: usize = 250;

pub fn choose_method(content: &PageContent, page_glyphs: &PageGlyphs) -> PageMethod {
    let (mut character_count, mut undecoded_count, mut invisible_count) = (0, 0, 0);
    for glyph in page_glyphs.glyphs.iter().filter(|glyph| glyph.character != ' ') {
        character_count += 1;
        undecoded_count += usize::from(glyph.character == UNDECODED);
        invisible_count += usize::from(page_glyphs.runs[glyph.run_index as usize].is_invisible);
    }
    let has_too_little_text = character_count - undecoded_count < MIN_CHARACTER_COUNT;
    let is_stamped_scan = character_count <= MAX_STAMP_CHARACTER_COUNT
        && invisible_count < MIN_CHARACTER_COUNT
        && is_covered_by_images(content);
    if has_too_little_text || is_undecodable(page_glyphs) || is_stamped_scan {
        PageMethod::Ocr
    } else {
        PageMethod::Text
    }
}

pub fn is_undecodable(page_glyphs: &PageGlyphs) -> bool {
    let count_glyphs =
        |character| page_glyphs.glyphs.iter().filter(|glyph| glyph.character == character).count();
    count_glyphs(UNDECODED) as f32
        > MAX_UNDECODED_SHARE * (page_glyphs.glyphs.len() - count_glyphs(' ')) as f32
}

fn is_covered_by_images(content: &PageContent) -> bool {
    let images = content.shapes.iter().filter(|shape| shape.kind == ShapeKind::Image);
    let image_area: f32 = images.map(|image| image.bounds.area()).sum();
    image_area >= MIN_SCAN_AREA_SHARE * content.width * content.height
}
