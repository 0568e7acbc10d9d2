//! Finds the font of the running text, which headings and notes are measured against.

use crate::element::Font;

/// Notes, captions and labels are smaller than the body and can outweigh it, while little prose is larger.
pub const PROSE_SIZE_QUANTILE: f32 = 0.7;
/// On a page without prose, such as a cover or a slide, much of the text is headings.
pub const DISPLAY_SIZE_QUANTILE: f32 = 0.4;
/// Stands in for the body size of a page without text, in points.
const DEFAULT_FONT_SIZE: f32 = 10.0;
/// Bold and italic faces mark exceptions, so one is the text face only where it outweighs the others this much.
const EMPHASIS_WEIGHT_DIVISOR: usize = 5;

/// Returns the commonest face in the size at `size_quantile`, from 0 to 1, given each font's amount of text.
/// A quantile is robust against OCR noise, which spreads one size over many values.
pub fn find_body_font(mut fonts: Vec<(Font, usize)>, size_quantile: f32) -> Font {
    fonts.sort_unstable_by(|first, second| first.0.size.total_cmp(&second.0.size));
    let threshold = size_quantile * sum_weights(&fonts) as f32;
    let mut cumulative_weight = 0;
    let Some(&(quantile_font, _)) = fonts.iter().find(|(_, weight)| {
        cumulative_weight += weight;
        cumulative_weight as f32 >= threshold
    }) else {
        return Font { size: DEFAULT_FONT_SIZE, ..Font::default() };
    };
    fonts.retain(|(font, _)| font.has_size_of(&quantile_font));
    let get_face = |(font, _): &(Font, usize)| (font.id, font.color, font.is_bold, font.is_italic);
    fonts.sort_by_key(get_face);
    let face = fonts.chunk_by(|first, second| get_face(first) == get_face(second)).max_by_key(|group| {
        let is_emphasized = group[0].0.is_bold || group[0].0.is_italic;
        sum_weights(group) / if is_emphasized { EMPHASIS_WEIGHT_DIVISOR } else { 1 }
    });
    face.map_or(quantile_font, |group| group[group.len() / 2].0)
}

fn sum_weights(fonts: &[(Font, usize)]) -> usize {
    fonts.iter().map(|(_, weight)| weight).sum()
}
