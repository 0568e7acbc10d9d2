//! Cuts recognized lines into runs that share a baseline and a font size. All lengths are pixels of the upright
//! image.

use plainleaf_model::Rect;

use crate::glyph_extent::GlyphExtent;
use crate::ink::{Ink, measure_ink};
use crate::orientation::Orientation;
use crate::statistics::find_weighted_median;
use crate::{GrayImage, RecognizedLine, RecognizedWord};

/// In word heights. Even a justified line has narrower spaces, so a wider gap separates cells or columns.
const MAX_WORD_GAP: f32 = 1.6;

pub(crate) struct ScannedWord<'a> {
    pub source: &'a RecognizedWord,
    /// The ink's bounds, or the recognizer's where no ink was found.
    pub bounds: Rect,
    pub ink: Option<Ink>,
    pub is_bold: bool,
}

pub(crate) struct TextRun<'a> {
    /// In reading order, and never empty.
    pub words: Vec<ScannedWord<'a>>,
    pub quarter_turns: u8,
    pub font_size: f32,
    pub baseline: f32,
    /// The bullet before the first word.
    pub bullet: Option<Rect>,
}

impl ScannedWord<'_> {
    /// Punctuation says next to nothing about the size of its font.
    fn get_size_weight(&self) -> f32 {
        const PUNCTUATION_WEIGHT: f32 = 0.01;
        if self.source.has_alphanumeric() {
            GlyphExtent::predict(&self.source.text).get_weight()
        } else {
            PUNCTUATION_WEIGHT
        }
    }
}

impl<'a> TextRun<'a> {
    fn new(words: Vec<ScannedWord<'a>>, quarter_turns: u8) -> Self {
        let sizes = words.iter().map(|word| {
            let extent = GlyphExtent::predict(&word.source.text);
            let ink_height =
                if quarter_turns.is_multiple_of(2) { word.bounds.height() } else { word.bounds.width() };
            (ink_height / (extent.ascent + extent.descent), word.get_size_weight())
        });
        let font_size = find_weighted_median(sizes).unwrap_or(1.0).max(1.0);
        let mut run = Self { words, quarter_turns, font_size, baseline: 0.0, bullet: None };
        run.set_font_size(font_size);
        run
    }

    /// Also moves the baseline, which lies a fraction of `font_size` above the descenders.
    pub fn set_font_size(&mut self, font_size: f32) {
        let baselines = self.words.iter().map(|word| {
            let descent = GlyphExtent::predict(&word.source.text).descent;
            (word.bounds.bottom - descent * font_size, word.source.count_chars() as f32)
        });
        self.baseline = find_weighted_median(baselines).unwrap_or(0.0);
        self.font_size = font_size;
    }

    pub fn has_alphanumeric(&self) -> bool {
        self.words.iter().any(|word| word.source.has_alphanumeric())
    }

    pub fn compute_bounds(&self) -> Rect {
        self.words.iter().fold(self.words[0].bounds, |bounds, word| bounds.union(&word.bounds))
    }

    pub fn count_chars(&self) -> usize {
        self.words.iter().map(|word| word.source.count_chars()).sum()
    }

    /// Returns the number of words' worth of evidence behind `font_size`.
    pub fn sum_size_weights(&self) -> f32 {
        self.words.iter().map(ScannedWord::get_size_weight).sum()
    }
}

/// Also removes the runs that become empty.
pub(crate) fn remove_words(runs: &mut Vec<TextRun>, is_removed: impl Fn(&ScannedWord) -> bool) {
    runs.retain_mut(|run| {
        run.words.retain(|word| !is_removed(word));
        !run.words.is_empty()
    });
}

fn is_continuation(previous: &Rect, next: &Rect) -> bool {
    -previous.horizontal_overlap(next) <= MAX_WORD_GAP * previous.height().max(next.height())
        && previous.vertical_overlap(next) > -previous.height().max(next.height()) / 2.0
}

pub(crate) fn build_text_runs<'a>(
    image: &GrayImage,
    orientation: &Orientation,
    lines: &'a [RecognizedLine],
) -> Vec<TextRun<'a>> {
    let mut runs = Vec::new();
    for line in lines {
        let Some(longest_word) = line.words.iter().max_by_key(|word| word.count_chars()) else { continue };
        let (_, quarter_turns) = orientation.locate_word(longest_word);
        let mut words: Vec<ScannedWord> = Vec::new();
        for source in line.words.iter().filter(|word| !word.text.trim().is_empty()) {
            let (reported_bounds, _) = orientation.locate_word(source);
            let ink = (quarter_turns == 0).then(|| measure_ink(image, &reported_bounds)).flatten();
            let bounds = ink.map_or(reported_bounds, |ink| ink.bounds);
            if quarter_turns == 0 && words.last().is_some_and(|last| !is_continuation(&last.bounds, &bounds))
            {
                runs.push(TextRun::new(std::mem::take(&mut words), quarter_turns));
            }
            words.push(ScannedWord { source, bounds, ink, is_bold: false });
        }
        if !words.is_empty() {
            runs.push(TextRun::new(words, quarter_turns));
        }
    }
    runs
}
