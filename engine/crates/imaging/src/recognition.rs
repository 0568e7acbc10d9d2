//! What a text recognizer reports, and how sure it is.

use plainleaf_model::Rect;
use serde::{Deserialize, Serialize};

/// Below this, a word is wrong often enough to be worth a look.
const MAX_DOUBTFUL_CONFIDENCE: f32 = 0.6;
/// More marks than this cover the page and only add to the stored record.
const MAX_DOUBTFUL_WORD_COUNT: usize = 200;

/// Pixels from the image's top-left corner.
#[derive(Debug, Clone, Copy, PartialEq, Deserialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
pub struct Point {
    pub x: f32,
    pub y: f32,
}

#[derive(Debug, Clone, Deserialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
pub struct RecognizedWord {
    pub text: String,
    /// Top-left, top-right, bottom-right and bottom-left of the word as it is read.
    pub corners: [Point; 4],
    /// From 0 to 1.
    pub confidence: f32,
}

#[derive(Debug, Clone, Deserialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
pub struct RecognizedLine {
    /// In reading order.
    pub words: Vec<RecognizedWord>,
}

/// A box in fractions of the image as it was recognized.
#[derive(Debug, PartialEq, Serialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
pub struct DoubtfulWord {
    pub left: f32,
    pub top: f32,
    pub width: f32,
    pub height: f32,
}

#[derive(Debug, Default, PartialEq, Serialize)]
#[cfg_attr(feature = "typescript", derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct PageQuality {
    /// The mean over the page's characters, or null when OCR contributed no text.
    pub confidence: Option<f32>,
    pub doubtful_words: Vec<DoubtfulWord>,
}

impl RecognizedWord {
    pub(crate) fn count_chars(&self) -> usize {
        self.text.chars().count()
    }

    pub(crate) fn has_alphanumeric(&self) -> bool {
        self.text.chars().any(char::is_alphanumeric)
    }

    pub(crate) fn is_doubtful(&self) -> bool {
        self.confidence < MAX_DOUBTFUL_CONFIDENCE
    }
}

pub(crate) fn enclose_points(points: [Point; 4]) -> Rect {
    let rects = points.map(|Point { x, y }| Rect::new(x, y, x, y));
    rects.iter().fold(rects[0], |bounds, rect| bounds.union(rect))
}

pub(crate) fn assess_quality(words: &[&RecognizedWord], image_width: f32, image_height: f32) -> PageQuality {
    let char_count: usize = words.iter().map(|word| word.count_chars()).sum();
    let confidence_sum: f32 = words.iter().map(|word| word.confidence * word.count_chars() as f32).sum();
    let mut doubtful: Vec<_> =
        words.iter().filter(|word| word.is_doubtful() && word.has_alphanumeric()).collect();
    doubtful.sort_by(|first, second| first.confidence.total_cmp(&second.confidence));
    let convert_word = |word: &RecognizedWord| {
        let bounds = enclose_points(word.corners.map(|Point { x, y }| Point {
            x: (x / image_width).clamp(0.0, 1.0),
            y: (y / image_height).clamp(0.0, 1.0),
        }));
        DoubtfulWord { left: bounds.left, top: bounds.top, width: bounds.width(), height: bounds.height() }
    };
    PageQuality {
        confidence: (char_count > 0).then(|| (confidence_sum / char_count as f32).clamp(0.0, 1.0)),
        doubtful_words: doubtful
            .iter()
            .take(MAX_DOUBTFUL_WORD_COUNT)
            .map(|word| convert_word(word))
            .collect(),
    }
}
