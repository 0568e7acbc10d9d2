//! Finds the dominant font of a run of words.

use plainleaf_model::{PageContent, PageMethod, Word};

use crate::element::Font;

/// A heading stays bold or italic with a plain number, symbol or note reference in it.
const MIN_DOMINANT_SHARE: f32 = 0.85;

pub fn measure_font(page: &PageContent, word_indexes: &[u32]) -> Font {
    let words = || word_indexes.iter().map(|&index| &page.words[index as usize]);
    let Some(dominant) = find_dominant_word(words()) else {
        return Font::default();
    };
    let [mut total, mut bold, mut italic, mut monospaced, mut uniform, mut size_sum] = [0.0; 6];
    for word in words() {
        let weight = word.text_range.len() as f32;
        let get_weight_if = |condition: bool| if condition { weight } else { 0.0 };
        total += weight;
        size_sum += weight * word.font_size;
        bold += get_weight_if(word.style.is_bold);
        italic += get_weight_if(word.style.is_italic);
        monospaced += get_weight_if(word.style.is_code);
        uniform += get_weight_if(word.font_id == dominant.font_id && word.color == dominant.color);
    }
    let threshold = MIN_DOMINANT_SHARE * total;
    let is_estimated = page.method == PageMethod::Ocr || page.is_text_invisible;
    Font {
        size: if is_estimated { size_sum / total } else { dominant.font_size },
        id: dominant.font_id,
        color: dominant.color,
        is_bold: bold >= threshold,
        is_italic: italic >= threshold,
        is_monospaced: monospaced >= threshold,
        is_uniform: uniform >= threshold,
        is_estimated,
    }
}

/// A majority vote over font, size and colour, weighted by width.
fn find_dominant_word<'a>(mut words: impl Iterator<Item = &'a Word>) -> Option<&'a Word> {
    let mut dominant = words.next()?;
    let mut lead = dominant.bounds.width();
    for word in words {
        let is_same = (word.font_id, word.font_size, word.color)
            == (dominant.font_id, dominant.font_size, dominant.color);
        lead += if is_same { word.bounds.width() } else { -word.bounds.width() };
        if lead < 0.0 {
            (dominant, lead) = (word, -lead);
        }
    }
    Some(dominant)
}
