//! Corrects the geometry of a scan's invisible text layer, which follows the image and not a typesetter's grid.

use plainleaf_model::{PageContent, Rect, Word, compute_median, is_cjk, is_hangul};

use crate::TableRegion;

/// Consecutive words of one line are at most this far apart.
const MAX_WORD_GAP_EM: f32 = 1.5;
const MAX_BASELINE_STEP_EM: f32 = 0.3;
/// Shorter lines are too short to measure their slope.
const MIN_SLOPED_LINE_WIDTH_EM: f32 = 10.0;
/// The ink of two words is farther apart than this.
const MIN_WORD_SPACE_EM: f32 = 0.2;
/// No font has a wider word space, unless it is monospaced.
const MAX_WORD_SPACE_EM: f32 = 0.55;

/// The width of a word or two tells their font size, within the following ratio.
const MIN_MEASURED_WIDTH_EM: f32 = 3.0;
const MAX_SIZE_ERROR_RATIO: f32 = 1.2;
/// The height of [`Word::bounds`] above the baseline.
const ASCENT_EM: f32 = 0.8;

/// Returns a copy of `content` whose lines are level and whose words have their printed width.
pub fn correct_geometry(content: &PageContent) -> PageContent {
    let mut corrected = content.clone();
    let slope = measure_slope(&content.words);
    let is_compressed = are_words_compressed(content);
    for word in corrected.words.iter_mut().filter(|word| word.quarter_turns == 0) {
        let Rect { left, top, right, bottom } = word.bounds;
        let (x_shift, y_shift) =
            (slope * (word.baseline - content.height / 2.0), -slope * (left - content.width / 2.0));
        let missing_width = if is_compressed { measure_character_width(content, word) } else { 0.0 };
        word.bounds =
            Rect::new(left + x_shift, top + y_shift, right + x_shift + missing_width, bottom + y_shift);
        word.baseline += y_shift;
    }
    correct_font_sizes(&content.text, &mut corrected.words);
    corrected
}

/// Gives `table`, which was found in the corrected copy of `content`, the bounds that its words have in `content`.
pub fn restore_bounds(content: &PageContent, table: &mut TableRegion) {
    let word_bounds =
        table.rows.iter().flatten().flatten().map(|&index| content.words[index as usize].bounds);
    table.bounds = Rect::enclose(word_bounds).unwrap_or(table.bounds);
}

fn measure_gap_em(word: &Word, next: &Word) -> f32 {
    (next.bounds.left - word.bounds.right) / word.font_size
}

fn is_next_in_line(word: &Word, next: &Word) -> bool {
    (0.0..MAX_WORD_GAP_EM).contains(&measure_gap_em(word, next))
        && (next.baseline - word.baseline).abs() < word.font_size * MAX_BASELINE_STEP_EM
}

/// Returns how far the baselines descend for each point to the right, on a sheet that was fed in askew.
fn measure_slope(words: &[Word]) -> f32 {
    let slopes = words.chunk_by(is_next_in_line).filter_map(|line| {
        let (first, last) = (&line[0], &line[line.len() - 1]);
        let width = last.bounds.left - first.bounds.left;
        (width > first.font_size * MIN_SLOPED_LINE_WIDTH_EM).then(|| (last.baseline - first.baseline) / width)
    });
    compute_median(slopes).unwrap_or(0.0)
}

fn measure_character_width(content: &PageContent, word: &Word) -> f32 {
    word.bounds.width() / content.get_word_text(word).chars().count() as f32
}

/// Whether each word shares its printed width with the space character after it, as in Tesseract's output.
/// The gaps between the words are then one character wider than a word space.
fn are_words_compressed(content: &PageContent) -> bool {
    let pairs = || content.words.windows(2).filter(|pair| is_next_in_line(&pair[0], &pair[1]));
    let gap_em = compute_median(pairs().map(|pair| measure_gap_em(&pair[0], &pair[1]))).unwrap_or(0.0);
    let character_widths = pairs().map(|pair| measure_character_width(content, &pair[0]) / pair[0].font_size);
    gap_em > MAX_WORD_SPACE_EM && gap_em - compute_median(character_widths).unwrap_or(0.0) > MIN_WORD_SPACE_EM
}

/// A recognizer gives each line one font size, which a stroke or speck near the line can double.
/// Replaces it where the widths of the line's words imply another.
fn correct_font_sizes(text: &str, words: &mut [Word]) {
    let is_same_line =
        |word: &Word, next: &Word| word.font_size == next.font_size && word.bounds.left < next.bounds.left;
    for line in words.chunk_by_mut(is_same_line).filter(|line| line[0].quarter_turns == 0) {
        let width: f32 = line.iter().map(|word| word.bounds.width()).sum();
        let characters = line
            .iter()
            .flat_map(|word| text[word.text_range.start as usize..word.text_range.end as usize].chars());
        let width_em: f32 = characters.map(estimate_advance_em).sum();
        let (stated_size, size) = (line[0].font_size, width / width_em);
        if width_em < MIN_MEASURED_WIDTH_EM
            || size.max(stated_size) <= size.min(stated_size) * MAX_SIZE_ERROR_RATIO
        {
            continue;
        }
        for word in line {
            word.font_size = size;
            word.bounds.top = word.baseline - size * ASCENT_EM;
            word.bounds.bottom = word.bounds.top + size;
        }
    }
}

/// Returns the usual width of `character` in a proportional font.
fn estimate_advance_em(character: char) -> f32 {
    match character {
        'f' | 'i' | 'j' | 'l' | 'r' | 't' | 'I' | '.' | ',' | ':' | ';' | '(' | ')' | '-' | '/' | '|' => 0.3,
        'm' | 'w' | 'M' | 'W' | '%' => 0.8,
        _ if is_cjk(character) || is_hangul(character) => 1.0,
        _ if character.is_uppercase() => 0.65,
        _ => 0.52,
    }
}
