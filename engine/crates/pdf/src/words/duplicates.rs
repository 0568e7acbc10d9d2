//! Removes text that is drawn twice, for a bold effect, a shadow or an outline.

use std::ops::Range;

use crate::glyph::{Glyph, PageGlyphs, Run, SILENT};

/// A copy is offset by a hairline for bold, and by a little more for a shadow. In em.
const MAX_OFFSET: f32 = 0.12;
/// Keeps neighbouring narrow letters, as in "ll", apart. It is a share of the glyph's width.
const MAX_OFFSET_IN_WIDTHS: f32 = 0.4;
/// Segments are indexed in horizontal bands of this height, in points.
const BAND_HEIGHT: f32 = 4.0;
/// Bounds the search in a band that has many separately drawn pieces.
const MAX_CANDIDATE_COUNT: usize = 64;
const NO_SEGMENT: u32 = u32::MAX;

/// Glyphs drawn one after the other along a baseline.
struct Segment {
    glyph_range: Range<usize>,
    /// The index of the previous segment in the same band.
    previous_index: u32,
}

/// A copy starts where the pen moves back or changes line, so only those glyphs are looked up.
/// `page_side` is the longer side of the page.
pub fn remove_duplicates(page_glyphs: &mut PageGlyphs, page_side: f32) {
    let mut index = SegmentIndex::new(page_side);
    // `glyphs[..length]` is the output so far, and `glyphs[start..]` the remaining input.
    let (mut length, mut start) = (0, 0);
    while start < page_glyphs.glyphs.len() {
        let PageGlyphs { glyphs, runs, .. } = &*page_glyphs;
        let end = start
            + 1
            + glyphs[start..].windows(2).take_while(|pair| is_advancing(&pair[0], &pair[1])).count();
        if let Some(original_range) = index.find_original(glyphs, start..end, runs) {
            let copy_start = start;
            start += original_range.len();
            embolden_original(page_glyphs, original_range, copy_start);
            continue;
        }
        if length != start {
            page_glyphs.glyphs.copy_within(start..end, length);
        }
        index.insert(length..length + end - start, page_glyphs.glyphs[length].baseline);
        length += end - start;
        start = end;
    }
    page_glyphs.glyphs.truncate(length);
}

#[inline]
fn is_advancing(previous: &Glyph, next: &Glyph) -> bool {
    next.baseline == previous.baseline
        && next.start >= previous.start + MAX_OFFSET_IN_WIDTHS * (previous.end - previous.start)
}

fn is_copy(original: &Glyph, copy: &Glyph, runs: &[Run]) -> bool {
    let (original_run, copy_run) = (&runs[original.run_index as usize], &runs[copy.run_index as usize]);
    let max_offset = MAX_OFFSET * copy_run.font_size;
    original.character == copy.character
        && copy.character != SILENT
        && (original.start - copy.start).abs()
            < max_offset.min(MAX_OFFSET_IN_WIDTHS * (copy.end - copy.start))
        && (original.baseline - copy.baseline).abs() < max_offset
        && (original_run.font_size - copy_run.font_size).abs() < max_offset
        && original_run.frame == copy_run.frame
}

/// An offset copy in the same colour makes the text bold. Otherwise the copy, which is on top, sets the colour.
fn embolden_original(page_glyphs: &mut PageGlyphs, original_range: Range<usize>, copy_start: usize) {
    let (original, copy) = (page_glyphs.glyphs[original_range.start], page_glyphs.glyphs[copy_start]);
    let (original_run, copy_run) =
        (page_glyphs.runs[original.run_index as usize], page_glyphs.runs[copy.run_index as usize]);
    let is_offset = original.start != copy.start || original.baseline != copy.baseline;
    if !is_offset || original_run.is_invisible || copy_run.is_invisible {
        return;
    }
    for glyph_index in original_range {
        let mut run = page_glyphs.runs[page_glyphs.glyphs[glyph_index].run_index as usize];
        run.style.is_bold |= run.color == copy_run.color;
        run.color = copy_run.color;
        page_glyphs.glyphs[glyph_index].run_index = page_glyphs.push_run(run);
    }
}

struct SegmentIndex {
    segments: Vec<Segment>,
    /// For each band, the index of its latest segment.
    latest_indices: Vec<u32>,
}

impl SegmentIndex {
    fn new(page_side: f32) -> Self {
        Self {
            segments: Vec::new(),
            latest_indices: vec![NO_SEGMENT; (page_side / BAND_HEIGHT) as usize + 1],
        }
    }

    /// Baselines are negative in some rotated frames.
    fn get_band(&self, baseline: f32) -> usize {
        ((baseline.abs() / BAND_HEIGHT) as usize).min(self.latest_indices.len() - 1)
    }

    fn insert(&mut self, glyph_range: Range<usize>, baseline: f32) {
        let band = self.get_band(baseline);
        let previous_index = std::mem::replace(&mut self.latest_indices[band], self.segments.len() as u32);
        self.segments.push(Segment { glyph_range, previous_index });
    }

    /// Returns the earlier glyphs that the leading glyphs of `copy_range` repeat.
    fn find_original(
        &self,
        glyphs: &[Glyph],
        copy_range: Range<usize>,
        runs: &[Run],
    ) -> Option<Range<usize>> {
        let copy = &glyphs[copy_range];
        let max_offset = (MAX_OFFSET * runs[copy[0].run_index as usize].font_size).min(BAND_HEIGHT);
        let baseline = copy[0].baseline.abs();
        let bands = self.get_band((baseline - max_offset).max(0.0))..=self.get_band(baseline + max_offset);
        let get_segment = |index: u32| self.segments.get(index as usize);
        let mut candidates = bands.flat_map(|band| {
            std::iter::successors(get_segment(self.latest_indices[band]), |segment| {
                get_segment(segment.previous_index)
            })
            .take(MAX_CANDIDATE_COUNT)
        });
        candidates.find_map(|segment| {
            let segment_glyphs = &glyphs[segment.glyph_range.clone()];
            let offset = segment_glyphs.partition_point(|glyph| glyph.start < copy[0].start - max_offset);
            let original = &segment_glyphs[offset..];
            let match_count = original
                .iter()
                .zip(copy)
                .take_while(|(original, copy)| is_copy(original, copy, runs))
                .count();
            // Different texts drawn over each other can share their first letters. A copy matches to the end of one.
            let is_complete = match_count == original.len().min(copy.len());
            let start = segment.glyph_range.start + offset;
            (match_count > 0 && is_complete).then_some(start..start + match_count)
        })
    }
}
