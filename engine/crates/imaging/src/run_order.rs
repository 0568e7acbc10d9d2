//! Puts runs in the order in which a typesetter draws them, which layout analysis relies on: a text column line by
//! line, and everything else row by row. Recognizers differ in the order that they report.

use plainleaf_model::Rect;

use crate::text_runs::TextRun;

/// The next four are in font sizes. Runs of one row differ by measurement noise only.
const MAX_ROW_OFFSET: f32 = 0.4;
/// A line of a text column is wider than a label or an amount.
const MIN_PROSE_WIDTH: f32 = 9.0;
/// From a paragraph's last full line to the next paragraph, past a short line and a blank one.
const MAX_COLUMN_GAP: f32 = 6.0;
/// The tab after a list label.
const MAX_LABEL_GAP: f32 = 4.0;
const MAX_LABEL_CHAR_COUNT: usize = 5;

/// A run, with the list label before it.
struct Line<'a> {
    runs: Vec<TextRun<'a>>,
    bounds: Rect,
    baseline: f32,
    font_size: f32,
}

impl Line<'_> {
    fn is_prose(&self) -> bool {
        self.bounds.width() >= MIN_PROSE_WIDTH * self.font_size
    }
}

/// Returns the rows from top to bottom, each in the page's writing direction.
fn sort_into_rows(mut runs: Vec<TextRun>) -> Vec<Vec<TextRun>> {
    let sum_advances = |run: &TextRun| run.words[run.words.len() - 1].bounds.left - run.words[0].bounds.left;
    let direction = if runs.iter().map(sum_advances).sum::<f32>() < 0.0 { -1.0 } else { 1.0 };
    runs.sort_by(|first, second| first.baseline.total_cmp(&second.baseline));
    let mut rows: Vec<Vec<TextRun>> = Vec::new();
    for run in runs {
        match rows.last_mut() {
            Some(row) if run.baseline - row[0].baseline <= MAX_ROW_OFFSET * run.font_size => row.push(run),
            _ => rows.push(vec![run]),
        }
    }
    let get_start = |run: &TextRun| direction * run.words[0].bounds.left;
    rows.iter_mut()
        .for_each(|row| row.sort_by(|first, second| get_start(first).total_cmp(&get_start(second))));
    rows
}

fn attach_labels(row: Vec<TextRun>) -> Vec<Line> {
    let mut lines: Vec<Line> = Vec::new();
    for run in row {
        let bounds = run.compute_bounds();
        let mut line = Line { bounds, baseline: run.baseline, font_size: run.font_size, runs: vec![run] };
        let label = lines.pop_if(|previous| {
            previous.runs.iter().map(TextRun::count_chars).sum::<usize>() <= MAX_LABEL_CHAR_COUNT
                && -previous.bounds.horizontal_overlap(&bounds) <= MAX_LABEL_GAP * line.font_size
        });
        if let Some(label) = label {
            line.runs.splice(..0, label.runs);
        }
        lines.push(line);
    }
    lines
}

/// Wide spaces cut a justified line into short pieces, so `line` is compared with the last full line above it.
fn is_continued(column: &[Line], line: &Line) -> bool {
    let is_near = |above: &&Line| line.baseline - above.baseline <= MAX_COLUMN_GAP * line.font_size;
    let last_full_line = column.iter().rev().take_while(is_near).find(|above| above.is_prose());
    last_full_line.is_some_and(|above| above.bounds.horizontal_overlap(&line.bounds) > 0.0)
}

pub(crate) fn order_runs(runs: Vec<TextRun>) -> Vec<TextRun> {
    /// Bounds the search, which keeps a page of any density linear in time.
    const MAX_OPEN_COLUMN_COUNT: usize = 32;
    let lines: Vec<Line> = sort_into_rows(runs).into_iter().flat_map(attach_labels).collect();
    let mut columns: Vec<Vec<Line>> = Vec::new();
    for line in lines {
        match columns.iter_mut().rev().take(MAX_OPEN_COLUMN_COUNT).find(|column| is_continued(column, &line))
        {
            Some(column) => column.push(line),
            None => columns.push(vec![line]),
        }
    }
    columns.into_iter().flatten().flat_map(|line| line.runs).collect()
}
