//! Joins glyphs into words.

mod bidi;
mod bullets;
mod duplicates;
mod marks;
mod spacing;
mod strikethrough;
mod vertical;

use plainleaf_model::{PageContent, Rect, TextStyle, Word};

pub use self::bidi::{convert_to_visual_order, is_right_to_left};
pub use self::strikethrough::mark_struck_words;
use crate::annotations::LinkArea;
use crate::glyph::{Glyph, PageGlyphs, Run, SILENT, UNDECODED};

/// The extent of a word above and below its baseline, in em.
pub const ASCENT: f32 = 0.8;
pub const DESCENT: f32 = 0.2;
const TYPICAL_WORD_LENGTH: usize = 4;
/// Letters differ in width by more than this, unlike the dots of a leader or the symbols of a barcode.
const MIN_LETTER_WIDTH_RATIO: f32 = 1.05;

/// Counts of a page's glyphs, without spaces and duplicates.
#[derive(Debug, Default)]
pub struct GlyphCounts {
    /// For each value of [`Word::quarter_turns`]. Diagonal text is left out.
    pub by_quarter_turns: [usize; 4],
    pub total: usize,
    pub undecoded: usize,
    /// The words of which no glyph decodes, without lone symbols and rows of one ornament.
    pub lost_words: usize,
    pub invisible: usize,
    /// The area of the words that are not diagonal, in square points.
    pub text_area: f32,
}

/// Fills the empty text and word list of `content` from `page_glyphs`.
pub fn build_words(
    page_glyphs: &mut PageGlyphs,
    link_areas: &[LinkArea],
    content: &mut PageContent,
) -> GlyphCounts {
    let page_side = content.width.max(content.height);
    duplicates::remove_duplicates(page_glyphs, page_side);
    marks::attach_marks(page_glyphs);
    let has_non_latin_text = page_glyphs.glyphs.iter().any(|glyph| is_non_latin(glyph.character));
    if has_non_latin_text {
        bullets::decode_bullets(page_glyphs);
        vertical::turn_vertical_columns(page_glyphs);
    }
    let has_right_to_left_text = has_non_latin_text && bidi::sort_right_to_left_lines(page_glyphs);
    content.text.reserve(page_glyphs.glyphs.len());
    content.words.reserve(page_glyphs.glyphs.len() / TYPICAL_WORD_LENGTH);
    let mut writer = WordWriter {
        content,
        link_areas,
        valid_area: Rect::new(0.0, 0.0, page_side, page_side).expand(page_side),
        counts: GlyphCounts::default(),
    };
    spacing::split_words(&page_glyphs.glyphs, &page_glyphs.runs, |glyphs, run, is_attached| {
        writer.write_word(glyphs, run, is_attached);
    });
    if has_right_to_left_text {
        bidi::convert_to_logical_order(writer.content);
    }
    writer.counts
}

/// Excludes the punctuation and symbols that Latin text uses, and includes [`UNDECODED`].
fn is_non_latin(character: char) -> bool {
    character >= '\u{370}' && !matches!(character, '\u{2000}'..='\u{2BFF}')
}

struct WordWriter<'a> {
    content: &'a mut PageContent,
    link_areas: &'a [LinkArea],
    /// A line that runs off the page keeps its words, up to a distance that bounds their coordinates.
    valid_area: Rect,
    counts: GlyphCounts,
}

impl WordWriter<'_> {
    /// Splits the word where a link starts or ends in it, as before the full stop after a URL.
    #[inline]
    fn write_word(&mut self, glyphs: &[Glyph], run: &Run, mut is_attached: bool) {
        let bounds = measure_glyphs(glyphs, run);
        let is_linked = |area: &&LinkArea| {
            (area.bounds.top..=area.bounds.bottom).contains(&bounds.center_y())
                && area.bounds.horizontal_overlap(&bounds) > 0.0
        };
        let Some(area) = self.link_areas.iter().find(is_linked) else {
            return self.push_word(glyphs, run, bounds, is_attached, None);
        };
        let is_in_area = |glyph: &Glyph| area.bounds.contains_center_of(&measure_glyphs(&[*glyph], run));
        for part in glyphs.chunk_by(|first, second| is_in_area(first) == is_in_area(second)) {
            let link_index = is_in_area(&part[0]).then_some(area.link_index);
            self.push_word(part, run, measure_glyphs(part, run), is_attached, link_index);
            is_attached = true;
        }
    }

    #[inline]
    fn push_word(
        &mut self,
        glyphs: &[Glyph],
        run: &Run,
        bounds: Rect,
        is_attached: bool,
        link_index: Option<u16>,
    ) {
        let area = &self.valid_area;
        if !(bounds.left >= area.left
            && bounds.top >= area.top
            && bounds.right <= area.right
            && bounds.bottom <= area.bottom)
        {
            return;
        }
        let start = self.content.text.len();
        self.push_text(glyphs);
        let quarter_turns = run.frame.get_quarter_turns();
        self.counts.total += glyphs.len();
        self.counts.invisible += if run.is_invisible { glyphs.len() } else { 0 };
        if !run.frame.is_diagonal() {
            self.counts.by_quarter_turns[usize::from(quarter_turns)] += glyphs.len();
            self.counts.text_area += bounds.area();
        }
        if self.content.text.len() == start {
            return;
        }
        let touches_previous =
            |previous: &Word| previous.bounds.expand(run.font_size / 2.0).intersects(&bounds);
        self.content.words.push(Word {
            text_range: start as u32..self.content.text.len() as u32,
            bounds,
            baseline: bounds.bottom - DESCENT * run.font_size,
            font_size: run.font_size,
            font_id: run.font_id,
            color: run.color,
            // A font that only supplies bullets has a fixed pitch too.
            style: TextStyle { is_code: run.style.is_code && glyphs[0].character != '•', ..run.style },
            is_attached: is_attached && self.content.words.last().is_some_and(touches_previous),
            follows_space: glyphs[0].follows_space,
            quarter_turns,
            link_index,
            tag: run.tag,
        });
    }

    /// An undecoded glyph among decoded ones stays as U+FFFD, so that the reader sees where a letter is missing.
    #[inline]
    fn push_text(&mut self, glyphs: &[Glyph]) {
        let text = &mut self.content.text;
        let start = text.len();
        let (mut undecoded_count, mut silent_count) = (0, 0);
        for glyph in glyphs {
            match glyph.character {
                character @ ..='\x7F' => text.push(character),
                SILENT => silent_count += 1,
                // TeX draws "↦" as a bar and an arrow.
                '→' if text[start..].ends_with('↦') => {}
                character => {
                    undecoded_count += usize::from(character == UNDECODED);
                    text.push(character);
                }
            }
        }
        self.counts.undecoded += undecoded_count;
        if undecoded_count + silent_count == glyphs.len() {
            text.truncate(start);
            let get_width = |glyph: &Glyph| glyph.end - glyph.start;
            let has_varied_widths = glyphs
                .windows(2)
                .any(|pair| get_width(&pair[0]) > MIN_LETTER_WIDTH_RATIO * get_width(&pair[1]));
            self.counts.lost_words +=
                usize::from(undecoded_count >= TYPICAL_WORD_LENGTH && has_varied_widths);
        }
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
