//! Decides for each line-end hyphen whether it divides a word or belongs to a compound.

use std::sync::atomic::{AtomicBool, Ordering};

use plainleaf_model::RichText;
use rayon::prelude::*;
use rustc_hash::FxHashMap;

use super::parallel::iterate_pages_mut;
use crate::characters::LINE_END_HYPHEN;
use crate::element::{Content, PageLayout};
use crate::text_edits::map_span_offsets;

/// Shorter parts, such as "in" and "for", are syllables as often as they are words.
const MIN_COMPOUND_PART_LENGTH: usize = 4;
/// English words that take a hyphen before nearly any second part.
const COMPOUND_HEADS: [&str; 12] =
    ["self", "well", "non", "cross", "half", "high", "low", "long", "short", "full", "two", "three"];
/// Endings that make a closed word of [`COMPOUND_HEADS`], as in "higher" and "crossing".
const SUFFIXES: [&str; 9] = ["er", "est", "ing", "ly", "ness", "ish", "es", "en", "ered"];
/// English words that take a hyphen after nearly any first part.
const COMPOUND_TAILS: [&str; 10] =
    ["based", "related", "specific", "oriented", "driven", "level", "scale", "free", "known", "owned"];

/// Word processors divide no words by default, so their line-end hyphens are rare and belong to compounds.
/// Automatic hyphenation is more frequent than once in this many bytes, above all in justified text.
const MIN_RAGGED_LENGTH_PER_HYPHEN: usize = 1000;
const MIN_JUSTIFIED_LENGTH_PER_HYPHEN: usize = 5000;
/// With automatic hyphenation, more than this share of the broken words also occur whole.
const MIN_DIVIDED_SHARE: f32 = 0.1;

/// The table of 16 KB stays in the first-level cache.
const FILTER_BIT_COUNT: u32 = 14;

/// Whether each word of interest occurs unbroken in the document, by its hash.
type Vocabulary = FxHashMap<u64, AtomicBool>;

pub fn resolve_hyphens(pages: &mut [PageLayout]) {
    let (text_lengths, hashes_by_page): (Vec<usize>, Vec<_>) =
        iterate_pages_mut(pages).map(scan_page).unzip();
    let text_length: usize = text_lengths.iter().sum();
    let word_hashes = hashes_by_page.concat();
    if word_hashes.is_empty() {
        return;
    }
    let vocabulary: Vocabulary =
        word_hashes.iter().flatten().map(|&hash| (hash, AtomicBool::new(false))).collect();
    mark_seen_words(pages, &vocabulary);

    let divided_count =
        word_hashes.iter().filter(|[closed_hash, ..]| is_seen(&vocabulary, *closed_hash)).count();
    let min_length = if pages.iter().all(|page| page.is_ragged) {
        MIN_RAGGED_LENGTH_PER_HYPHEN
    } else {
        MIN_JUSTIFIED_LENGTH_PER_HYPHEN
    };
    let is_hyphenation_off = text_length >= min_length * word_hashes.len()
        && (divided_count as f32) < MIN_DIVIDED_SHARE * word_hashes.len() as f32;
    visit_texts(pages, |text| replace_hyphens(text, &vocabulary, is_hyphenation_off));
}

/// Returns the length of the page's text in bytes, and the hashes of each of its broken words.
fn scan_page(page: &mut PageLayout) -> (usize, Vec<[u64; 4]>) {
    let mut text_length = 0;
    let mut word_hashes = Vec::new();
    visit_page_texts(page, |text| {
        text_length += text.text.len();
        let offsets = text.text.match_indices(LINE_END_HYPHEN);
        word_hashes.extend(offsets.map(|(offset, _)| BrokenWord::read(&text.text, offset).get_hashes()));
    });
    (text_length, word_hashes)
}

fn is_seen(vocabulary: &Vocabulary, hash: u64) -> bool {
    vocabulary.get(&hash).is_some_and(|is_seen| is_seen.load(Ordering::Relaxed))
}

/// Hashes every word of the document as it scans. A table of the hashes' top bits spares most lookups.
fn mark_seen_words(pages: &mut [PageLayout], vocabulary: &Vocabulary) {
    let get_slot = |hash: u64| (hash >> (u64::BITS - FILTER_BIT_COUNT)) as usize;
    let mut filter = vec![false; 1 << FILTER_BIT_COUNT];
    for &hash in vocabulary.keys() {
        filter[get_slot(hash)] = true;
    }
    visit_texts(pages, |text| {
        let mut hash = 0;
        for &byte in text.text.as_bytes().iter().chain(b" ") {
            let is_word_byte = byte.is_ascii_alphabetic() | !byte.is_ascii() | (byte == b'-');
            if !is_word_byte & (hash != 0) & filter[get_slot(hash)]
                && let Some(is_seen) = vocabulary.get(&hash)
                // Storing again for each common word would pass its cache line from core to core.
                && !is_seen.load(Ordering::Relaxed)
            {
                is_seen.store(true, Ordering::Relaxed);
            }
            hash = if is_word_byte { extend_hash(hash, byte) } else { 0 };
        }
    });
}

fn visit_texts(pages: &mut [PageLayout], visit: impl Fn(&mut RichText) + Sync) {
    iterate_pages_mut(pages).for_each(|page| visit_page_texts(page, &visit));
}

fn visit_page_texts(page: &mut PageLayout, mut visit: impl FnMut(&mut RichText)) {
    for element in &mut page.elements {
        match &mut element.content {
            Content::Paragraph(paragraph) => visit(&mut paragraph.text),
            Content::Table(content) => content.table.rows.iter_mut().flatten().for_each(&mut visit),
            Content::Code(_) => {}
        }
    }
}

fn replace_hyphens(text: &mut RichText, vocabulary: &Vocabulary, is_hyphenation_off: bool) {
    if text.text.is_ascii() || !text.text.contains(LINE_END_HYPHEN) {
        return;
    }
    let mut result = String::with_capacity(text.text.len());
    // For each hyphen: the offset after it, and the number of bytes removed up to there.
    let mut shifts: Vec<(usize, usize)> = Vec::new();
    let mut start = 0;
    for (offset, hyphen) in text.text.match_indices(LINE_END_HYPHEN) {
        result.push_str(&text.text[start..offset]);
        if BrokenWord::read(&text.text, offset).is_compound(vocabulary, is_hyphenation_off) {
            result.push('-');
        }
        start = offset + hyphen.len();
        shifts.push((start, start - result.len()));
    }
    result.push_str(&text.text[start..]);
    let shift_offset = |offset: usize| {
        let count = shifts.partition_point(|&(end, _)| end <= offset);
        offset - shifts[..count].last().map_or(0, |&(_, removed_length)| removed_length)
    };
    map_span_offsets(text, shift_offset);
    // Reusing the buffer spares this thread from freeing another's allocation, which takes that thread's lock.
    text.text.clone_from(&result);
}

/// The letters, and any other hyphens, on both sides of a line-end hyphen.
struct BrokenWord<'a> {
    head: &'a str,
    tail: &'a str,
}

impl<'a> BrokenWord<'a> {
    fn read(text: &'a str, hyphen_offset: usize) -> Self {
        let is_separator = |character: char| !character.is_alphabetic() && character != '-';
        Self {
            head: text[..hyphen_offset].rsplit(is_separator).next().unwrap_or_default(),
            tail: text[hyphen_offset + LINE_END_HYPHEN.len_utf8()..]
                .split(is_separator)
                .next()
                .unwrap_or_default(),
        }
    }

    /// The hashes of the closed word, the hyphenated word, the head and the tail.
    fn get_hashes(&self) -> [u64; 4] {
        let (head, tail) = (self.head.as_bytes(), self.tail.as_bytes());
        [
            hash_word(head.iter().chain(tail)),
            hash_word(head.iter().chain(b"-").chain(tail)),
            hash_word(head),
            hash_word(tail),
        ]
    }

    fn is_compound(&self, vocabulary: &Vocabulary, is_hyphenation_off: bool) -> bool {
        let [is_closed_seen, is_hyphenated_seen, is_head_seen, is_tail_seen] =
            self.get_hashes().map(|hash| is_seen(vocabulary, hash));
        if is_closed_seen || is_hyphenated_seen {
            return is_hyphenated_seen;
        }
        let Self { head, tail } = *self;
        let changes_case = head.ends_with(char::is_uppercase) != tail.starts_with(char::is_uppercase);
        // Typesetters break a compound only at its own hyphens.
        let has_other_hyphen = head.contains('-') || tail.contains('-');
        let has_compound_head =
            COMPOUND_HEADS.iter().any(|word| word.eq_ignore_ascii_case(head)) && !SUFFIXES.contains(&tail);
        let has_compound_tail = COMPOUND_TAILS.contains(&tail) && head.len() >= MIN_COMPOUND_PART_LENGTH;
        // Hyphenation leaves at least two letters on each line, unlike "e-mail".
        let has_single_letter = [head, tail].iter().any(|part| part.chars().nth(1).is_none());
        is_hyphenation_off
            || changes_case
            || has_single_letter
            || has_other_hyphen
            || has_compound_head
            || has_compound_tail
            || (is_head_seen && is_tail_seen && head.len().min(tail.len()) >= MIN_COMPOUND_PART_LENGTH)
    }
}

fn hash_word<'a>(bytes: impl IntoIterator<Item = &'a u8>) -> u64 {
    bytes.into_iter().copied().fold(0, extend_hash)
}

/// A multiplicative hash that ignores ASCII case.
fn extend_hash(hash: u64, byte: u8) -> u64 {
    (hash ^ u64::from(byte | 0x20)).wrapping_mul(0x9e37_79b9_7f4a_7c15)
}
