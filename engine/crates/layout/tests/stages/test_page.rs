//! Typesets test pages in a font whose characters are 0.5 em wide and whose space is 0.3 em wide.

use plainleaf_layout::{analyze_page, assemble_document};
use plainleaf_markdown::serialize_markdown;
use plainleaf_model::{
    Block, Document, OutlineEntry, PageContent, Rect, Rule, Shape, ShapeKind, TextStyle, Word,
};

pub const LEFT: f32 = 72.0;
pub const RIGHT_COLUMN_LEFT: f32 = 310.0;

/// Three lines that fill a column 220 points wide and end a sentence.
pub const PROSE_LINES: [&str; 3] = [
    "The committee reviewed the annual budget and the",
    "revised timetable before the spring meeting, and",
    "approved both.",
];

pub fn get_prose() -> String {
    PROSE_LINES.join(" ")
}

pub struct TestPage {
    pub content: PageContent,
    /// The font and attributes of the words that are drawn next.
    template: Word,
}

impl TestPage {
    pub fn new() -> Self {
        let content = PageContent { width: 612.0, height: 792.0, ..PageContent::default() };
        Self { content, template: Word::default() }.with_regular_font()
    }

    pub fn with_regular_font(self) -> Self {
        self.with_font(10.0, TextStyle::default())
    }

    pub fn with_bold_font(self, size: f32) -> Self {
        self.with_font(size, TextStyle { is_bold: true, ..TextStyle::default() })
    }

    pub fn with_size(self, size: f32) -> Self {
        self.with_font(size, TextStyle::default())
    }

    pub fn with_font(mut self, font_size: f32, style: TextStyle) -> Self {
        let font_id =
            1 + u32::from(style.is_bold) + 2 * u32::from(style.is_italic) + 4 * u32::from(style.is_code);
        self.template = Word { font_size, font_id, style, ..Word::default() };
        self
    }

    pub fn with_attributes(mut self, update: impl FnOnce(&mut Word)) -> Self {
        update(&mut self.template);
        self
    }

    pub fn draw_text(mut self, mut left: f32, baseline: f32, text: &str) -> Self {
        let em = self.template.font_size;
        let space_width = if self.template.style.is_code { 0.5 * em } else { 0.3 * em };
        for word in text.split(' ') {
            let right = left + 0.5 * em * word.chars().count() as f32;
            if !word.is_empty() {
                let bounds = Rect::new(left, baseline - 0.8 * em, right, baseline + 0.2 * em);
                self.content.push_word(word, Word { bounds, baseline, ..self.template.clone() });
                self.template.is_attached = false;
            }
            left = right + space_width;
        }
        self
    }

    /// Draws `text` directly after the last word, `rise` points above that word's baseline.
    pub fn attach_text(self, rise: f32, text: &str) -> Self {
        let last = self.content.words.last().unwrap().clone();
        self.with_attributes(|word| word.is_attached = true).draw_text(
            last.bounds.right,
            last.baseline - rise,
            text,
        )
    }

    /// Draws `text` one space after the last word.
    pub fn append_text(self, text: &str) -> Self {
        let last = self.content.words.last().unwrap().clone();
        self.draw_text(last.bounds.right + 3.0, last.baseline, text)
    }

    pub fn draw_lines(self, left: f32, first_baseline: f32, lines: &[&str]) -> Self {
        let pitch = 1.2 * self.template.font_size;
        lines.iter().enumerate().fold(self, |page, (index, line)| {
            page.draw_text(left, first_baseline + pitch * index as f32, line)
        })
    }

    pub fn draw_prose(self, first_baseline: f32) -> Self {
        self.with_regular_font().draw_lines(LEFT, first_baseline, &PROSE_LINES)
    }

    pub fn draw_shape(mut self, kind: ShapeKind, bounds: Rect) -> Self {
        self.content.shapes.push(Shape { bounds, kind });
        self
    }

    pub fn draw_frame(mut self, frame: Rect) -> Self {
        let sides = [
            Rect { bottom: frame.top, ..frame },
            Rect { left: frame.right, ..frame },
            Rect { top: frame.bottom, ..frame },
            Rect { right: frame.left, ..frame },
        ];
        self.content.rules.extend(sides.map(|bounds| Rule { bounds }));
        self
    }

    /// Draws a fully ruled table with cells of 150 by 30 points. A `\n` wraps a cell.
    pub fn draw_table(mut self, top: f32, rows: &[&[&str]]) -> Self {
        let get_x = |index: usize| LEFT + 150.0 * index as f32;
        let get_y = |index: usize| top + 30.0 * index as f32;
        let (right, bottom) = (get_x(rows[0].len()), get_y(rows.len()));
        let horizontal =
            (0..=rows.len()).map(|index| Rect::new(LEFT, get_y(index), right, get_y(index) + 0.5));
        let vertical =
            (0..=rows[0].len()).map(|index| Rect::new(get_x(index), top, get_x(index) + 0.5, bottom));
        self.content.rules.extend(horizontal.chain(vertical).map(|bounds| Rule { bounds }));
        for (row_index, row) in rows.iter().enumerate() {
            for (column_index, cell) in row.iter().enumerate() {
                let lines: Vec<&str> = cell.split('\n').collect();
                self = self.draw_lines(get_x(column_index) + 5.0, get_y(row_index) + 12.0, &lines);
            }
        }
        self
    }

    pub fn into_markdown(self) -> String {
        convert_to_markdown([self])
    }
}

pub fn assemble_pages(pages: impl IntoIterator<Item = TestPage>, outline: &[OutlineEntry]) -> Document {
    assemble_document(pages.into_iter().map(|page| analyze_page(&page.content)).collect(), outline)
}

pub fn format_markdown(document: Document) -> String {
    let blocks: Vec<Block> = document.pages.into_iter().flat_map(|page| page.blocks).collect();
    serialize_markdown(&blocks).trim_end().to_owned()
}

pub fn convert_to_markdown(pages: impl IntoIterator<Item = TestPage>) -> String {
    format_markdown(assemble_pages(pages, &[]))
}
