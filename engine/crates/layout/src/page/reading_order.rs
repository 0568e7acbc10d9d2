//! Sorts the regions of a page into reading order by cutting it recursively into sections and columns.

use plainleaf_model::{Rect, compute_median};

/// Columns are at least this far apart.
const MIN_GUTTER_EM: f32 = 0.5;
/// Paragraph breaks in two columns can line up by chance. A gap this tall across all columns ends a section.
const MIN_SECTION_GAP_EM: f32 = 2.2;
/// Boxes of tightly set lines overlap by this much without standing side by side.
const MAX_ROW_OVERLAP_EM: f32 = 0.3;
/// A label has two lines at most.
const MAX_LABEL_HEIGHT_EM: f32 = 2.8;
/// Text columns share one measure. Labels are this much wider or narrower than their entries.
const MIN_LABEL_WIDTH_RATIO: f32 = 2.5;
/// A form can leave some of its fields empty.
const MIN_PAIRED_LABEL_SHARE: f32 = 0.7;
/// Bounds the pairing of labels, which keeps a page of any density linear in time.
const MAX_PAIRED_REGION_COUNT: usize = 200;
/// Real layouts nest a few levels deep. The limit bounds time and stack use on any other geometry.
const MAX_DEPTH: usize = 24;

/// A stack of lines or a table.
#[derive(Debug, Clone, Copy)]
pub struct Region {
    /// Identifies the region to the caller.
    pub index: usize,
    pub bounds: Rect,
    /// The first and last position in the drawing order. The range is empty for a picture.
    pub first_draw_index: u32,
    pub last_draw_index: u32,
    /// Set by the sort: the bounds of the column that holds the region.
    pub column: Rect,
}

pub struct ReadingOrder {
    /// The size of the page's body text.
    pub em: f32,
    /// The drawing order is the producer's, not a recognizer's.
    pub is_draw_order_original: bool,
}

/// Regions between two horizontal cuts.
struct Section {
    region_count: usize,
    /// The sorted, disjoint x ranges that the regions cover. More than one means columns.
    x_ranges: Vec<(f32, f32)>,
    top: f32,
    bottom: f32,
    first_draw_index: u32,
    last_draw_index: u32,
    /// The regions were drawn row by row across their columns.
    is_interleaved: bool,
}

pub fn get_extent(regions: &[Region]) -> Rect {
    Rect::enclose(regions.iter().map(|region| region.bounds)).unwrap_or_default()
}

impl ReadingOrder {
    pub fn sort(&self, regions: &mut [Region], column: Rect) {
        self.sort_recursively(regions, column, 0);
    }

    fn sort_recursively(&self, regions: &mut [Region], column: Rect, depth: usize) {
        if regions.len() > 1 && depth < MAX_DEPTH {
            let sections = self.find_sections(regions);
            match sections.as_slice() {
                [section] if section.x_ranges.len() > 1 && self.has_labelled_rows(regions, section) => {
                    return self.sort_rows(regions, column, depth);
                }
                [section] if section.x_ranges.len() > 1 => {
                    return self.sort_columns(regions, &section.x_ranges, depth);
                }
                [_] => {}
                _ => {
                    let mut start = 0;
                    for section in &sections {
                        self.sort_recursively(
                            &mut regions[start..start + section.region_count],
                            column,
                            depth + 1,
                        );
                        start += section.region_count;
                    }
                    return;
                }
            }
        }
        // No straight cut exists, as where text flows around a box.
        regions.sort_by_key(|region| region.first_draw_index);
        for region in regions {
            region.column = column;
        }
    }

    /// Whether the first column of `section` holds only labels, each level with its entry, like
    /// side headings, the fields of a form or the bars of a chart.
    fn has_labelled_rows(&self, regions: &[Region], section: &Section) -> bool {
        let is_label = |region: &&Region| region.bounds.left <= section.x_ranges[0].1;
        let labels = || regions.iter().filter(is_label).map(|region| region.bounds);
        if regions.len() > MAX_PAIRED_REGION_COUNT
            || labels().any(|label| label.height() > MAX_LABEL_HEIGHT_EM * self.em)
        {
            return false;
        }
        let measure_width_ratio = |label: Rect| {
            let entry = regions
                .iter()
                .filter(|region| !is_label(region))
                .map(|region| region.bounds)
                .find(|entry| label.vertical_overlap(entry) > MAX_ROW_OVERLAP_EM * self.em)?;
            Some(label.width().max(entry.width()) / label.width().min(entry.width()))
        };
        let ratios: Vec<f32> = labels().filter_map(measure_width_ratio).collect();
        ratios.len() > 1
            && ratios.len() as f32 >= MIN_PAIRED_LABEL_SHARE * labels().count() as f32
            && compute_median(ratios).is_some_and(|ratio| ratio >= MIN_LABEL_WIDTH_RATIO)
    }

    /// `regions` is sorted from top to bottom.
    fn sort_rows(&self, regions: &mut [Region], column: Rect, depth: usize) {
        let mut remaining = regions;
        while !remaining.is_empty() {
            let band = self.read_band(remaining);
            let (row, rest) = remaining.split_at_mut(band.region_count);
            if band.x_ranges.len() > 1 {
                self.sort_columns(row, &band.x_ranges, depth);
            } else {
                self.sort_recursively(row, column, depth + 1);
            }
            remaining = rest;
        }
    }

    fn sort_columns(&self, regions: &mut [Region], x_ranges: &[(f32, f32)], depth: usize) {
        regions.sort_by(|first, second| first.bounds.left.total_cmp(&second.bounds.left));
        let mut remaining = regions;
        for &(_, right) in x_ranges {
            let count = remaining.partition_point(|region| region.bounds.left <= right);
            let (column_regions, rest) = remaining.split_at_mut(count);
            self.sort_recursively(column_regions, get_extent(column_regions), depth + 1);
            remaining = rest;
        }
    }

    /// Sorts `regions` from top to bottom and cuts them wherever columns do not continue across a gap.
    fn find_sections(&self, regions: &mut [Region]) -> Vec<Section> {
        regions.sort_by(|first, second| first.bounds.top.total_cmp(&second.bounds.top));
        let mut sections: Vec<Section> = Vec::new();
        let mut remaining = &*regions;
        while !remaining.is_empty() {
            let band = self.read_band(remaining);
            remaining = &remaining[band.region_count..];
            if !sections.last_mut().is_some_and(|section| self.try_extend(section, &band)) {
                sections.push(band);
            }
        }
        sections
    }

    /// Returns the leading `regions` up to the first horizontal gap.
    fn read_band(&self, regions: &[Region]) -> Section {
        let first = &regions[0];
        let mut band = Section {
            region_count: 1,
            x_ranges: vec![(first.bounds.left, first.bounds.right)],
            top: first.bounds.top,
            bottom: first.bounds.bottom,
            first_draw_index: first.first_draw_index,
            last_draw_index: first.last_draw_index,
            is_interleaved: false,
        };
        for (previous, region) in regions.iter().zip(&regions[1..]) {
            if region.bounds.top > band.bottom - MAX_ROW_OVERLAP_EM * self.em {
                break;
            }
            band.region_count += 1;
            band.x_ranges.push((region.bounds.left, region.bounds.right));
            band.bottom = band.bottom.max(region.bounds.bottom);
            band.first_draw_index = band.first_draw_index.min(region.first_draw_index);
            band.last_draw_index = band.last_draw_index.max(region.last_draw_index);
            band.is_interleaved |= region.first_draw_index < previous.last_draw_index
                && previous.first_draw_index < region.last_draw_index;
        }
        self.merge_ranges(&mut band.x_ranges);
        band
    }

    /// Adds `band` to `section` if its columns continue there.
    fn try_extend(&self, section: &mut Section, band: &Section) -> bool {
        let is_interleaved = section.is_interleaved || band.is_interleaved;
        let has_text = band.first_draw_index <= band.last_draw_index
            && section.first_draw_index <= section.last_draw_index;
        // The last column is drawn last in any case.
        let is_in_last_column =
            matches!(section.x_ranges[..], [.., (_, gutter_left), _] if band.x_ranges[0].0 > gutter_left);
        let is_drawn_after =
            has_text && !is_in_last_column && band.first_draw_index > section.last_draw_index;
        let is_drawn_before = has_text && band.last_draw_index < section.first_draw_index;
        if is_drawn_after && self.is_draw_order_original && !is_interleaved {
            return false;
        }
        let is_drawn_by_column = has_text && !is_drawn_after && !is_drawn_before;
        if !is_drawn_by_column && band.top - section.bottom > MIN_SECTION_GAP_EM * self.em {
            return false;
        }
        let mut x_ranges = [section.x_ranges.as_slice(), &band.x_ranges].concat();
        self.merge_ranges(&mut x_ranges);
        if x_ranges.len() < 2 {
            return false;
        }
        section.region_count += band.region_count;
        section.x_ranges = x_ranges;
        section.bottom = section.bottom.max(band.bottom);
        section.first_draw_index = section.first_draw_index.min(band.first_draw_index);
        section.last_draw_index = section.last_draw_index.max(band.last_draw_index);
        section.is_interleaved = is_interleaved;
        true
    }

    fn merge_ranges(&self, x_ranges: &mut Vec<(f32, f32)>) {
        x_ranges.sort_by(|first, second| first.0.total_cmp(&second.0));
        x_ranges.dedup_by(|next, merged| {
            let is_touching = next.0 - merged.1 <= MIN_GUTTER_EM * self.em;
            if is_touching {
                merged.1 = merged.1.max(next.1);
            }
            is_touching
        });
    }
}
