//! Recognizes code listings and restores their spacing.

use plainleaf_model::{PageContent, Word};

use super::breaks::is_raised;
use super::lines::{Line, PageLines};
use crate::element::Listing;

/// A page with this share of fixed-pitch text is typewritten, unless it has the punctuation of a program.
const MIN_TYPEWRITTEN_SHARE: f32 = 0.8;
/// Programs use brackets and operators for over 2% of their characters, and prose for almost none.
const MIN_PROGRAM_SYMBOL_SHARE: f32 = 0.02;

/// Whether a fixed-pitch font marks code on `page`, as opposed to being its text face.
pub fn is_code_marked(page: &PageContent) -> bool {
    let length = page.text.len() as f32;
    let monospaced_words = page.words.iter().filter(|word| word.style.is_code);
    let monospaced_length: usize = monospaced_words.map(|word| word.text_range.len()).sum();
    let count_symbols = || page.text.bytes().filter(|byte| b"{}[]()<>=;".contains(byte)).count();
    (monospaced_length as f32) < MIN_TYPEWRITTEN_SHARE * length
        || count_symbols() as f32 >= MIN_PROGRAM_SYMBOL_SHARE * length
}

/// Whether `line` is set in a fixed pitch, apart from a comment or placeholder in another face.
pub fn is_code_line(page_lines: &PageLines, line: &Line) -> bool {
    let first_word = page_lines.get_first_word(line);
    let has_comment = || {
        let mut code_words = page_lines.iter_words(line).take_while(|word| word.style.is_code);
        code_words.any(|word| matches!(page_lines.page.get_word_text(word), "#" | "##" | "//" | "/*"))
    };
    first_word.style.is_code
        && first_word.link_index.is_none()
        && line.drop_cap.is_none()
        && !is_raised(first_word, line)
        && (line.font.is_monospaced || has_comment())
}

/// Returns the text of `lines`, with as many spaces as their gaps and their indents from `left` hold.
pub fn format_code(page_lines: &PageLines, lines: &[&Line], left: f32) -> Listing {
    let advance = measure_advance(page_lines.page, page_lines.get_first_word(lines[0]));
    let mut listing = Listing { text: String::new(), font_size: lines[0].font.size, advance };
    for line in lines {
        if !listing.text.is_empty() {
            listing.text.push('\n');
        }

        let mut x = left;
        for (position, word) in page_lines.iter_words(line).enumerate() {
            let bounds = page_lines.mirror(word.bounds);
            let space_count = listing.count_spaces(bounds.left - x);
            let min_space_count = usize::from(position > 0 && !word.is_attached);
            listing.text.extend(std::iter::repeat_n(' ', space_count.max(min_space_count)));
            listing.text.push_str(page_lines.page.get_word_text(word));
            x = bounds.right;
        }
    }
    listing
}

fn measure_advance(page: &PageContent, word: &Word) -> f32 {
    word.bounds.width() / page.get_word_text(word).chars().count() as f32
}
