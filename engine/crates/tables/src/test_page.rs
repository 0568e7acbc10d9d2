//! Builds pages from pictures typed in a string.

use plainleaf_model::{PageContent, PageMethod, Rect, Rule, Shape, ShapeKind, Word};

use crate::{TableRegion, find_tables};

/// One typed space is a word space and two are a gutter.
pub const CHARACTER_WIDTH: f32 = 5.0;
pub const FONT_SIZE: f32 = 12.0;
pub const LINE_HEIGHT: f32 = 14.0;
/// The height of a typed line that holds a horizontal rule, or the padding mark `~`.
const PADDING_HEIGHT: f32 = 6.0;
/// The top of the first line, clear of the page's margin.
pub const TOP: f32 = 200.0;

pub struct TestPage {
    pub content: PageContent,
}

impl TestPage {
    /// In `picture`, `|` is a vertical rule, a line of `-`, `+` and `|` holds horizontal rules, a line `~` is
    /// padding, a line `^` moves up by half a line, and `*` before a word makes the rest of the line bold.
    pub fn new(picture: &str) -> Self {
        Self { content: PageContent { width: 600.0, height: 1000.0, ..PageContent::default() } }
            .draw(0.0, picture)
    }

    /// Draws `picture` with its left edge at `left`, after everything else in drawing order.
    pub fn draw(mut self, left: f32, picture: &str) -> Self {
        let lines = || picture.trim_start_matches('\n').trim_end().lines();
        let indent = lines().filter_map(|line| line.find(|character| character != ' ')).min().unwrap_or(0);
        let mut top = TOP;
        for line in lines().map(|line| line.get(indent..).unwrap_or("")) {
            let is_rule = line.contains("--") && line.chars().all(|character| "-+| ".contains(character));
            top += match line.trim() {
                "~" => PADDING_HEIGHT,
                "^" => -LINE_HEIGHT / 2.0,
                _ if is_rule => self.draw_rules(left, top, line),
                _ => self.draw_text(left, top, line),
            };
        }
        self
    }

    fn draw_rules(&mut self, left: f32, top: f32, line: &str) -> f32 {
        let y = top + PADDING_HEIGHT / 2.0;
        for (index, character) in line.chars().enumerate() {
            let x = left + index as f32 * CHARACTER_WIDTH;
            if character == '-' {
                self.content.rules.push(Rule { bounds: Rect::new(x - 2.0, y, x + CHARACTER_WIDTH + 2.0, y) });
            } else if character != ' ' {
                self.draw_vertical_rule(x, top, PADDING_HEIGHT);
            }
        }
        PADDING_HEIGHT
    }

    fn draw_vertical_rule(&mut self, left: f32, top: f32, height: f32) {
        let x = left + CHARACTER_WIDTH / 2.0;
        self.content.rules.push(Rule { bounds: Rect::new(x, top, x, top + height) });
    }

    fn draw_text(&mut self, mut left: f32, top: f32, line: &str) -> f32 {
        let mut is_bold = false;
        for token in line.split(' ') {
            is_bold |= token.starts_with('*');
            let text = token.trim_start_matches('*');
            if text == "|" {
                self.draw_vertical_rule(left, top, LINE_HEIGHT);
            } else if !text.is_empty() {
                let bounds = Rect::new(
                    left,
                    top + 1.0,
                    left + text.chars().count() as f32 * CHARACTER_WIDTH,
                    top + 1.0 + FONT_SIZE,
                );
                let mut word = Word {
                    bounds,
                    baseline: bounds.top + FONT_SIZE * 0.8,
                    font_size: FONT_SIZE,
                    follows_space: true,
                    ..Word::default()
                };
                word.style.is_bold = is_bold;
                self.content.push_word(text, word);
            }
            left += (text.chars().count() + 1) as f32 * CHARACTER_WIDTH;
        }
        LINE_HEIGHT
    }

    pub fn with_shape(mut self, kind: ShapeKind, bounds: Rect) -> Self {
        self.content.shapes.push(Shape { bounds, kind });
        self
    }

    pub fn with_words(mut self, update: impl FnMut(&mut Word)) -> Self {
        self.content.words.iter_mut().for_each(update);
        self
    }

    /// Applies `update` to the words whose text is `text`.
    pub fn with_word(mut self, text: &str, mut update: impl FnMut(&mut Word)) -> Self {
        let PageContent { words, text: page_text, .. } = &mut self.content;
        for word in words {
            if &page_text[word.text_range.start as usize..word.text_range.end as usize] == text {
                update(word);
            }
        }
        self
    }

    /// Moves the words whose text is `text` to the right by `distance`.
    pub fn with_moved_word(self, text: &str, distance: f32) -> Self {
        self.with_word(text, |word| {
            word.bounds.left += distance;
            word.bounds.right += distance;
        })
    }

    /// Moves and resizes each word by the error that OCR boxes have.
    pub fn with_ocr_jitter(mut self) -> Self {
        self.content.method = PageMethod::Ocr;
        let mut offsets = [0.6, -0.4, 0.1, -0.7, 0.3].into_iter().cycle();
        self.with_words(|word| {
            let offset = offsets.next().unwrap_or(0.0);
            word.baseline += offset;
            word.font_size += offset;
            word.bounds = word.bounds.expand(offset / 2.0);
        })
    }

    /// Returns each table as its rows, with `|` between cells.
    pub fn read_tables(&self) -> Vec<Vec<String>> {
        self.read_regions(&find_tables(&self.content).tables)
    }

    pub fn read_leading_rows(&self) -> Vec<Vec<String>> {
        self.read_regions(&find_tables(&self.content).leading_rows)
    }

    fn read_regions(&self, regions: &[TableRegion]) -> Vec<Vec<String>> {
        let read_cell = |cell: &Vec<u32>| {
            let words =
                cell.iter().map(|&index| self.content.get_word_text(&self.content.words[index as usize]));
            words.collect::<Vec<_>>().join(" ")
        };
        let read_row = |row: &Vec<Vec<u32>>| row.iter().map(read_cell).collect::<Vec<_>>().join("|");
        regions.iter().map(|table| table.rows.iter().map(read_row).collect()).collect()
    }
}

#[track_caller]
pub fn assert_table(picture: &str, expected_rows: &[&str]) {
    assert_eq!(TestPage::new(picture).read_tables(), [expected_rows]);
}

#[track_caller]
pub fn assert_no_table(page: &TestPage) {
    assert_eq!(page.read_tables(), Vec::<Vec<String>>::new());
}
