//! The stages that need one page only.

mod breaks;
mod checkboxes;
mod code;
mod contents;
mod direction;
mod figure_labels;
mod figures;
mod font;
mod formulas;
mod fractions;
mod fragments;
mod gutters;
mod inline_text;
mod korean;
mod line_starts;
mod lines;
mod margins;
mod measure;
mod neighbors;
mod paragraphs;
mod reading_order;
mod rotated_text;
mod stack_lines;
mod stacks;
mod table_cells;
mod tick_labels;

use plainleaf_model::{PageContent, PageMethod, Rect};
use plainleaf_tables::{PageTables, TableRegion, find_tables};

use self::lines::PageLines;
use self::measure::JustifiedEdges;
use self::reading_order::{ReadingOrder, Region, get_extent};
use self::rotated_text::RotatedText;
use self::stack_lines::StackLines;
use self::stacks::Stack;
use crate::body_font::{PROSE_SIZE_QUANTILE, find_body_font};
use crate::element::{Content, Element, Font, PageLayout, Zone};

/// What a [`Region`] stands for.
enum Source {
    Stack(Stack),
    Table(TableRegion),
    RotatedText(RotatedText),
    /// Has no text, but shows where columns start and end.
    Picture(Rect),
}

/// Runs the stages that need one page only. Pages can be analyzed in parallel.
pub fn analyze_page(content: &PageContent) -> PageLayout {
    let direction = direction::detect_page_direction(&content.text);
    let with_checkboxes = checkboxes::insert_checkboxes(content);
    let content = with_checkboxes.as_ref().unwrap_or(content);
    let with_flat_fractions = fractions::flatten_fractions(content);
    let content = with_flat_fractions.as_ref().unwrap_or(content);
    let PageTables { tables, leading_rows } = find_tables(content);
    let mut is_in_table = vec![false; content.words.len()];
    for &word_index in
        tables.iter().flat_map(|table| table.rows.iter().flatten().flatten().chain(&table.filler_words))
    {
        is_in_table[word_index as usize] = true;
    }
    let mut page_lines = PageLines::build(content, &is_in_table, direction);
    line_starts::attach_drop_caps(&mut page_lines);
    line_starts::detect_markers(&mut page_lines);

    let mut sources: Vec<Source> =
        stacks::build_stacks(&page_lines.lines).into_iter().map(Source::Stack).collect();
    sources.extend(tables.into_iter().map(Source::Table));
    sources.extend(
        rotated_text::collect_rotated_text(content, &is_in_table).into_iter().map(Source::RotatedText),
    );

    let justified_edges = JustifiedEdges::find(&page_lines.lines);
    let is_ragged =
        justified_edges.is_empty() && content.method == PageMethod::Text && !content.is_text_invisible;
    let elements = build_elements(&page_lines, sources, justified_edges);
    let leading_rows =
        leading_rows.into_iter().map(|rows| table_cells::build_leading_rows(&page_lines, rows)).collect();
    PageLayout {
        method: content.method,
        width: content.width,
        height: content.height,
        is_ragged,
        elements,
        leading_rows,
    }
}

fn build_elements(
    page_lines: &PageLines,
    mut sources: Vec<Source>,
    justified_edges: JustifiedEdges,
) -> Vec<Element> {
    let page = page_lines.page;
    let body_font = find_body_font(
        page_lines.lines.iter().map(|line| (line.font, line.words.len())).collect(),
        PROSE_SIZE_QUANTILE,
    );
    let em = body_font.size;
    let mut regions: Vec<Region> =
        sources.iter().enumerate().map(|(index, source)| create_region(page_lines, index, source)).collect();
    let text_area = get_text_area(&regions, page.width);

    let header_count = margins::partition_header(&mut regions, page.height, em);
    let (header, rest) = regions.split_at_mut(header_count);
    let footer_count = margins::partition_footer(rest, page.height, em);
    let (footer, body) = rest.split_at_mut(footer_count);
    let mut body = body.to_vec();
    for bounds in figures::find_pictures(page_lines, &body) {
        sources.push(Source::Picture(bounds));
        body.push(create_region(page_lines, sources.len() - 1, &sources[sources.len() - 1]));
    }

    let reading_order = ReadingOrder { em, is_draw_order_original: page.method == PageMethod::Text };
    let builder = ElementBuilder {
        page_lines,
        body_font,
        figures: figures::find_figures(page).into_iter().map(|bounds| page_lines.mirror(bounds)).collect(),
        justified_edges,
        is_code_marked: code::is_code_marked(page),
    };
    let mut elements = Vec::with_capacity(2 * sources.len());
    for (zone, regions) in [(Zone::Header, header), (Zone::Body, &mut body), (Zone::Footer, footer)] {
        reading_order.sort(regions, text_area);
        let start = elements.len();
        for region in regions {
            builder.push_elements(&mut sources[region.index], region, zone, &mut elements);
        }
        if zone == Zone::Body {
            margins::move_footnotes(&mut elements[start..], &body_font, page.height);
        }
    }
    formulas::join_formula_lines(&mut elements);
    tick_labels::join_tick_labels(&mut elements);
    figure_labels::join_figure_labels(&mut elements, page_lines, &body_font);
    elements.shrink_to_fit();
    elements
}

/// A page of short lines does not show its measure, so the right margin is taken to be no wider than the left.
fn get_text_area(regions: &[Region], page_width: f32) -> Rect {
    let extent = get_extent(regions);
    let is_narrow = 3.0 * extent.width() < page_width && extent.right < page_width - extent.left;
    if is_narrow { Rect { right: page_width - extent.left, ..extent } } else { extent }
}

fn create_region(page_lines: &PageLines, index: usize, source: &Source) -> Region {
    let (bounds, (first_draw_index, last_draw_index)) = match source {
        Source::Stack(stack) => (
            stack.bounds,
            find_range(stack.line_indexes.iter().map(|&index| page_lines.lines[index].draw_index)),
        ),
        Source::Table(table) => {
            (page_lines.mirror(table.bounds), find_range(table.rows.iter().flatten().flatten().copied()))
        }
        Source::RotatedText(text) => (page_lines.mirror(text.bounds), (text.draw_index, text.draw_index)),
        Source::Picture(bounds) => (*bounds, find_range(std::iter::empty())),
    };
    Region { index, bounds, first_draw_index, last_draw_index, column: bounds }
}

fn find_range(values: impl Iterator<Item = u32>) -> (u32, u32) {
    values.fold((u32::MAX, 0), |(min, max), value| (min.min(value), max.max(value)))
}

struct ElementBuilder<'a> {
    page_lines: &'a PageLines<'a>,
    body_font: Font,
    figures: Vec<Rect>,
    justified_edges: JustifiedEdges,
    is_code_marked: bool,
}

impl ElementBuilder<'_> {
    fn push_elements(&self, source: &mut Source, region: &Region, zone: Zone, elements: &mut Vec<Element>) {
        let (bounds, column) = (region.bounds, self.justified_edges.trim_overrun(region.column));
        let page_lines = self.page_lines;
        match source {
            Source::Stack(stack) => {
                let lines = stack.line_indexes.iter().map(|&index| &page_lines.lines[index]).collect();
                let is_label = bounds.width() <= figures::MAX_LABEL_WIDTH_EM * self.body_font.size
                    && self.figures.iter().any(|figure| figure.contains_center_of(&bounds));
                let zone = if is_label && zone == Zone::Body { Zone::Figure } else { zone };
                let stack = StackLines::new(
                    page_lines,
                    lines,
                    Rect { right: bounds.right.min(column.right), ..bounds },
                    column,
                );
                paragraphs::push_stack_elements(&stack, zone, self.is_code_marked, elements);
            }
            Source::Table(region) => {
                let content =
                    Content::Table(table_cells::build_table(page_lines, region, self.is_code_marked));
                elements.push(Element { bounds, column, zone: Zone::Body, content });
            }
            Source::RotatedText(text) => {
                let content = Content::Paragraph(std::mem::take(&mut text.paragraph));
                elements.push(Element { bounds, column, zone: Zone::Figure, content });
            }
            Source::Picture(_) => {}
        }
    }
}
