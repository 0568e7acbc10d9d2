//! Runs the stages that turn a recognized image into a [`PageContent`].

use plainleaf_model::{PageContent, PageMethod, Rect, Rule, Shape, TextStyle, Word};

use crate::bullets::find_bullets;
use crate::noise::{
    is_picture_noise, is_suspect, remove_misread_marks, remove_misread_rules, reset_unreliable_sizes,
};
use crate::orientation::Orientation;
use crate::recognition::assess_quality;
use crate::render::POINTS_PER_INCH;
use crate::rules::find_rules;
use crate::run_order::order_runs;
use crate::shapes::find_shapes;
use crate::text_runs::{TextRun, build_text_runs};
use crate::typography::{find_body_font_size, mark_bold_words, unify_font_sizes};
use crate::{GrayImage, PageQuality, RecognizedLine};

/// A photo has no resolution, so its shorter side is taken to be that of an A4 sheet.
const ASSUMED_PAGE_WIDTH_POINTS: f32 = 595.0;

pub struct Scan {
    pub content: PageContent,
    pub quality: PageQuality,
}

/// Converts `rect` between pixels and another unit.
pub(crate) fn scale_rect(rect: &Rect, scale: f32) -> Rect {
    Rect::new(rect.left * scale, rect.top * scale, rect.right * scale, rect.bottom * scale)
}

/// Paints each word, with its detached dots and accents, in its background's level.
fn erase_words(image: &mut GrayImage, runs: &[TextRun], body_font_size: f32) {
    for run in runs.iter().filter(|run| !is_suspect(run, body_font_size)) {
        for ink in run.words.iter().filter_map(|word| word.ink) {
            let top = ink.bounds.top.min(run.baseline - 0.75 * run.font_size);
            image.fill(&Rect { top, ..ink.bounds }.expand(2.0), [ink.background_level]);
        }
    }
}

fn push_run(content: &mut PageContent, run: &TextRun, points_per_pixel: f32) {
    let mut push_word = |text: &str, ink_bounds: &Rect, is_bold: bool| {
        let line_bounds = Rect {
            top: run.baseline - 0.8 * run.font_size,
            bottom: run.baseline + 0.2 * run.font_size,
            ..*ink_bounds
        };
        let word = Word {
            bounds: scale_rect(
                if run.quarter_turns == 0 { &line_bounds } else { ink_bounds },
                points_per_pixel,
            ),
            baseline: run.baseline * points_per_pixel,
            font_size: run.font_size * points_per_pixel,
            style: TextStyle { is_bold, ..TextStyle::default() },
            quarter_turns: run.quarter_turns,
            ..Word::default()
        };
        content.push_word(text, word);
    };
    if let Some(bullet) = &run.bullet {
        push_word("•", bullet, false);
    }
    for word in &run.words {
        push_word(word.source.text.trim(), &word.bounds, word.is_bold);
    }
}

/// `lines` are what the recognizer found in `image`. `dpi` is known for a rendered page and not for a photo.
pub fn analyze_scan(image: GrayImage, lines: &[RecognizedLine], dpi: Option<f32>) -> Scan {
    let (source_width, source_height) = (image.width as f32, image.height as f32);
    let points_per_pixel =
        dpi.map_or(ASSUMED_PAGE_WIDTH_POINTS / source_width.min(source_height), |dpi| POINTS_PER_INCH / dpi);
    let orientation = Orientation::detect(&image, lines);
    let mut image = orientation.turn_upright(image);
    let mut content = PageContent {
        width: image.width as f32 * points_per_pixel,
        height: image.height as f32 * points_per_pixel,
        method: PageMethod::Ocr,
        ..PageContent::default()
    };

    let mut runs = build_text_runs(&image, &orientation, lines);
    unify_font_sizes(&mut runs);
    let Some(body_font_size) = find_body_font_size(&runs) else {
        return Scan { content, quality: PageQuality::default() };
    };
    remove_misread_marks(&mut runs, body_font_size);
    find_bullets(&image, &mut runs);
    let word_bounds: Vec<Rect> = runs.iter().flat_map(|run| &run.words).map(|word| word.bounds).collect();
    let rules = find_rules(&image, body_font_size, &word_bounds);
    remove_misread_rules(&mut runs, &rules);
    erase_words(&mut image, &runs, body_font_size);
    let mut shapes = find_shapes(&image, body_font_size);
    // Where a blurred word tints its own background, erasing it leaves a rectangle.
    shapes.retain(|shape| {
        !word_bounds
            .iter()
            .map(|word| word.expand(body_font_size / 2.0))
            .any(|word| word.union(&shape.bounds) == word)
    });
    runs.retain(|run| !is_picture_noise(run, &shapes));
    mark_bold_words(&mut runs);
    reset_unreliable_sizes(&mut runs, body_font_size);
    let runs = order_runs(runs);

    runs.iter().for_each(|run| push_run(&mut content, run, points_per_pixel));
    content.rules = rules.iter().map(|rule| Rule { bounds: scale_rect(rule, points_per_pixel) }).collect();
    content.shapes = shapes
        .iter()
        .map(|shape| Shape { bounds: scale_rect(&shape.bounds, points_per_pixel), ..*shape })
        .collect();
    let words: Vec<_> = runs.iter().flat_map(|run| &run.words).map(|word| word.source).collect();
    Scan { content, quality: assess_quality(&words, source_width, source_height) }
}
