//! Korean separates its words with spaces, but breaks lines between any two syllables, without a hyphen.

use plainleaf_model::{PageContent, Word, is_hangul};

/// The line breaks among this many words before and after a break show how the producer writes them.
const SAMPLE_WORD_COUNT: usize = 200;
/// About 40% of breaks fall between words. A producer that omits their spaces leaves only stray ones.
const MIN_SPACED_BREAK_SHARE: f32 = 0.2;

/// Whether the word at `word_index`, which starts a line, is the rest of the word drawn before it.
/// A missing space proves that only where other line breaks have one.
pub fn continues_korean_word(page: &PageContent, word_index: usize) -> bool {
    let words = &page.words;
    let word = &words[word_index];
    if word.follows_space || word_index == 0 || !is_hangul_break(page, &words[word_index - 1], word) {
        return false;
    }
    let sample =
        &words[word_index.saturating_sub(SAMPLE_WORD_COUNT)..words.len().min(word_index + SAMPLE_WORD_COUNT)];
    let breaks = sample.windows(2).filter(|pair| is_hangul_break(page, &pair[0], &pair[1]));
    let spaced_count = breaks.clone().filter(|pair| pair[1].follows_space).count();
    spaced_count as f32 >= MIN_SPACED_BREAK_SHARE * breaks.count() as f32
}

fn is_hangul_break(page: &PageContent, previous: &Word, word: &Word) -> bool {
    word.baseline - previous.baseline > word.font_size
        && page.get_word_text(word).starts_with(is_hangul)
        && page.get_word_text(previous).ends_with(is_hangul)
}
