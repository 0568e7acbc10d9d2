//! Decides whether a page's text layer holds its content, or the page needs OCR.

use plainleaf_model::{PageContent, PageMethod, ShapeKind};

use crate::glyph::{PageGlyphs, UNDECODED};
use crate::words::{GlyphCounts, is_right_to_left};

const MIN_CHARACTER_COUNT: usize = 20;
/// Formulas and symbols leave a few glyphs undecoded. A larger share means that a text font does not decode.
const MAX_UNDECODED_SHARE: f32 = 0.15;
/// Inside words they are missing letters. One unmapped ligature stays below this share.
const MAX_MISSING_LETTER_SHARE: f32 = 0.04;
/// This many words are a heading or a sidebar in a font that does not decode, however small their share.
const MIN_LOST_WORD_COUNT: usize = 3;
/// A few letters can be missing from Arabic text because of one unmapped ligature.
const MIN_MISSING_ARABIC_LETTER_COUNT: usize = 8;
const MAX_USABLE_UNDECODED_SHARE: f32 = 0.5;
/// A scan fills its page, apart from margins and a different aspect ratio.
const MIN_SCAN_AREA_SHARE: f32 = 0.6;
/// A stamp, Bates number or fax header covers less of a page than this, which is about four lines of prose.
const MAX_STAMP_AREA_SHARE: f32 = 0.035;
/// Fewer characters than this say nothing about a language.
const MIN_SAMPLE_LENGTH: usize = 60;
/// Prose and tables have fewer symbols than this. Codes numbered from "!" in order of first use have more.
const MAX_SYMBOL_SHARE: f32 = 0.25;
/// Languages in Latin script have 30 to 50 percent vowels. Codes at an offset from ASCII give about 15.
const MIN_VOWEL_SHARE: f32 = 0.22;

pub struct Route {
    pub method: PageMethod,
    /// Many letters of the text layer decode to wrong ones.
    pub has_shifted_letters: bool,
}

/// Word builds its `ToUnicode` CMap by pairing glyphs with characters, and the strokes that justify Arabic shift
/// the pairs. Some letters are then missing, and many of the others are wrong.
fn has_shifted_letters(content: &PageContent, counts: &GlyphCounts) -> bool {
    let is_in_word = |(offset, _): &(usize, &str)| content.text[..*offset].ends_with(is_right_to_left);
    counts.undecoded >= MIN_MISSING_ARABIC_LETTER_COUNT
        && content.text.match_indices(UNDECODED).filter(is_in_word).count() >= MIN_MISSING_ARABIC_LETTER_COUNT
}

/// Also removes a text layer that mostly does not decode, so that it is never preferred to the OCR result.
pub fn route_page(content: &mut PageContent, page_glyphs: &PageGlyphs, counts: &GlyphCounts) -> Route {
    let undecoded_share =
        (counts.undecoded + count_wrong_guesses(page_glyphs)) as f32 / counts.total.max(1) as f32;
    if undecoded_share > MAX_USABLE_UNDECODED_SHARE {
        content.words.clear();
        content.text.clear();
    }
    let has_too_little_text = content.text.chars().nth(MIN_CHARACTER_COUNT - 1).is_none();
    let has_missing_letters = counts.undecoded > 0
        && content.text.matches(UNDECODED).count() as f32 > MAX_MISSING_LETTER_SHARE * counts.total as f32;
    let has_shifted_letters = has_shifted_letters(content, counts);
    let needs_ocr = has_too_little_text
        || has_missing_letters
        || counts.lost_words >= MIN_LOST_WORD_COUNT
        || has_shifted_letters
        || undecoded_share > MAX_UNDECODED_SHARE
        || is_stamped_scan(content, counts);
    Route { method: if needs_ocr { PageMethod::Ocr } else { PageMethod::Text }, has_shifted_letters }
}

fn is_stamped_scan(content: &PageContent, counts: &GlyphCounts) -> bool {
    let page_area = content.width * content.height;
    let images = content.shapes.iter().filter(|shape| shape.kind == ShapeKind::Image);
    counts.invisible < MIN_CHARACTER_COUNT
        && counts.text_area <= MAX_STAMP_AREA_SHARE * page_area
        && images.map(|image| image.bounds.area()).sum::<f32>() >= MIN_SCAN_AREA_SHARE * page_area
}

/// Returns the number of glyphs whose encoding is a guess if together they do not read like text, or else 0.
fn count_wrong_guesses(page_glyphs: &PageGlyphs) -> usize {
    let PageGlyphs { glyphs, runs, .. } = page_glyphs;
    if !runs.iter().any(|run| run.is_encoding_guessed) {
        return 0;
    }
    let guesses = glyphs.iter().filter(|glyph| runs[glyph.run_index as usize].is_encoding_guessed);
    let count_guesses =
        |predicate: fn(char) -> bool| guesses.clone().filter(|glyph| predicate(glyph.character)).count();
    let total_count = count_guesses(|_| true);
    let symbol_count = count_guesses(|character| "!\"#$%&'*+;<>?@[\\]^`{}~".contains(character));
    let letter_count = count_guesses(|character| character <= 'ÿ' && character.is_alphabetic());
    let vowel_count = count_guesses(|character| "aeiouyAEIOUY".contains(character));
    let has_many_symbols =
        total_count >= MIN_SAMPLE_LENGTH && symbol_count as f32 > MAX_SYMBOL_SHARE * total_count as f32;
    let has_few_vowels =
        letter_count >= MIN_SAMPLE_LENGTH && (vowel_count as f32) < MIN_VOWEL_SHARE * letter_count as f32;
    if has_many_symbols || has_few_vowels { total_count } else { 0 }
}
