//! Joins glyphs into words.

mod bidi;
mod duplicates;
mod marks;
mod spacing;

use plainleaf_model::{PageContent, Rect, Word};

pub use self::bidi::convert_to_visual_order;
use self::bidi::{is_right_to_left, push_in_logical_order};
use self::spacing::{Boundary, classify_boundaries};
use crate::annotations::LinkArea;
use crate::glyph::{Glyph, PageGlyphs, Run, UNDECODED};

/// The extent of a word above and below its baseline, in em.
pub const ASCENT: f32 = 0.8;
pub const DESCENT: f32 = 0.2;
/// A page of prose has about one word in six glyphs.
const TYPICAL_WORD_LENGTH: usize = 5;

/// Fills `content` with words, and returns the number of glyphs for each value of [`Word::quarter_turns`].
pub fn build_words(
    page_glyphs: &mut PageGlyphs,
    link_areas: &[LinkArea],
    content: &mut PageContent,
) -> [usize; 4] {
    duplicates::remove_duplicates(page_glyphs, content.width.max(content.height));
    marks::attach_marks(page_glyphs);
    let PageGlyphs { glyphs, runs } = page_glyphs;
    content.text.reserve(glyphs.len());
    content.words.reserve(glyphs.len() / TYPICAL_WORD_LENGTH);
    let mut writer = WordWriter { content, link_areas, glyph_counts: [0; 4] };
    let boundaries = classify_boundaries(glyphs, runs);
    let mut start = 0;
    while start < glyphs.len() {
        let length =
            1 + boundaries[start + 1..].iter().take_while(|boundary| **boundary == Boundary::None).count();
        let run = &runs[glyphs[start].run_index as usize];
        writer.write_word(&glyphs[start..start + length], run, boundaries[start] == Boundary::StyleChange);
        start += length;
    }
    writer.glyph_counts
}

struct WordWriter<'a> {
    content: &'a mut PageContent,
    link_areas: &'a [LinkArea],
    glyph_counts: [usize; 4],
}

impl WordWriter<'_> {
    /// Splits the word where a link starts or ends in it, as before the full stop after a URL.
    fn write_word(&mut self, glyphs: &[Glyph], run: &Run, mut is_attached: bool) {
        if glyphs[0].character == ' ' {
            return;
        }
        let bounds = measure_glyphs(glyphs, run);
        let is_linked = |area: &&LinkArea| {
            area.bounds.horizontal_overlap(&bounds) > 0.0
                && (area.bounds.top..=area.bounds.bottom).contains(&bounds.center_y())
        };
        let Some(area) = self.link_areas.iter().find(is_linked) else {
            return self.push_word(glyphs, run, Word { bounds, is_attached, ..Word::default() });
        };
        let is_in_area = |glyph: &Glyph| area.bounds.contains_center_of(&measure_glyphs(&[*glyph], run));
        for part in glyphs.chunk_by(|first, second| is_in_area(first) == is_in_area(second)) {
            let link_index = is_in_area(&part[0]).then_some(area.link_index);
            self.push_word(
                part,
                run,
                Word { bounds: measure_glyphs(part, run), is_attached, link_index, ..Word::default() },
            );
            is_attached = true;
        }
    }

    /// `word` supplies the bounds, the link and whether the word is attached.
    #[inline]
    fn push_word(&mut self, glyphs: &[Glyph], run: &Run, word: Word) {
        let text = &mut self.content.text;
        let start = text.len() as u32;
        if glyphs.iter().any(|glyph| is_right_to_left(glyph.character)) {
            push_in_logical_order(glyphs, text);
        } else {
            text.extend(
                glyphs
                    .iter()
                    .map(|glyph| glyph.character)
                    .filter(|character| *character != ' ' && *character != UNDECODED),
            );
        }
        let text_range = start..text.len() as u32;
        let page_side = self.content.width.max(self.content.height);
        let is_near_page =
            Rect::new(0.0, 0.0, page_side, page_side).expand(page_side).contains_center_of(&word.bounds);
        if text_range.is_empty()
            || !is_near_page
            || word.bounds.width().max(word.bounds.height()) > 2.0 * page_side
        {
            return;
        }
        let quarter_turns = run.frame.get_quarter_turns();
        if !run.frame.is_diagonal() {
            self.glyph_counts[usize::from(quarter_turns)] += glyphs.len();
        }
        let touches_previous =
            |previous: &Word| previous.bounds.expand(run.font_size / 2.0).intersects(&word.bounds);
        self.content.words.push(Word {
            text_range,
            baseline: word.bounds.bottom - DESCENT * run.font_size,
            font_size: run.font_size,
            font_id: run.font_id,
            color: run.color,
            style: run.style,
            is_attached: word.is_attached && self.content.words.last().is_some_and(touches_previous),
            quarter_turns,
            tag: run.tag,
            ..word
        });
    }
}

/// Returns the bounds on the page of the non-empty `glyphs`.
#[inline]
fn measure_glyphs(glyphs: &[Glyph], run: &Run) -> Rect {
    let (first, last) = (&glyphs[0], &glyphs[glyphs.len() - 1]);
    run.frame.convert_to_page(Rect::new(
        first.start.min(last.start),
        first.baseline - ASCENT * run.font_size,
        first.end.max(last.end),
        first.baseline + DESCENT * run.font_size,
    ))
}
