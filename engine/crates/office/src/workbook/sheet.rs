use std::collections::BTreeMap;

use plainleaf_model::{Block, EngineError, Job, Result, RichText, Span, TextStyle};
use quick_xml::events::BytesStart;

use super::number_formats::NumberFormats;
use super::relationships::Relationships;
use super::strings::{TextCollector, decode_escapes, read_strings};
use crate::archive::Archive;
use crate::grid::{CellBudget, Grid};
use crate::xml::{XmlEvent, get_attribute, has_true_attribute, parse_attribute, visit_part};

/// The width of a sheet in the file format.
const MAX_COLUMN_COUNT: usize = 16_384;

pub(super) struct SheetContext<'a> {
    pub shared_strings: Vec<String>,
    pub number_formats: NumberFormats,
    pub job: &'a Job,
}

/// A 1-based row number and a 0-based column index.
type CellPosition = (usize, usize);

#[derive(Default, Clone, Copy)]
enum CellType {
    #[default]
    Number,
    SharedString,
    InlineString,
    Boolean,
    /// A formula's text result, an error code or an ISO date.
    Literal,
}

#[derive(Default)]
struct Cell {
    column_index: usize,
    style_index: usize,
    cell_type: CellType,
    value: String,
    formula: String,
    inline_string: TextCollector,
}

struct SheetReader<'a> {
    context: &'a SheetContext<'a>,
    links: BTreeMap<CellPosition, &'a str>,
    grid: Grid,
    hidden_columns: Vec<bool>,
    row_number: usize,
    is_row_hidden: bool,
    row: Vec<(usize, RichText)>,
    /// Bounds `row`, which the grid has not counted yet.
    row_budget: CellBudget,
    next_column_index: usize,
    cell: Cell,
    is_in_value: bool,
    is_in_formula: bool,
}

/// Returns the visible cells of the sheet `part`, then the text of its text boxes.
pub(super) fn read_sheet(
    archive: &mut Archive,
    part: &str,
    context: &SheetContext,
    budget: &mut CellBudget,
) -> Result<Vec<Block>> {
    let relationships = Relationships::read(archive, part)?;
    let mut reader = SheetReader {
        context,
        links: read_links(archive, part, &relationships)?,
        grid: Grid::with_budget(*budget),
        hidden_columns: vec![false; MAX_COLUMN_COUNT],
        row_number: 0,
        is_row_hidden: false,
        row: Vec::new(),
        row_budget: *budget,
        next_column_index: 0,
        cell: Cell::default(),
        is_in_value: false,
        is_in_formula: false,
    };
    visit_part(archive, part, |event| reader.handle_event(&event))?;
    let mut blocks = reader.grid.take_blocks()?;
    *budget = reader.grid.budget;
    for drawing_part in relationships.list_targets("drawing") {
        for text in read_strings(archive, drawing_part, b"p", context.job)? {
            budget.add_cell(&text)?;
            blocks.extend((!text.trim().is_empty()).then(|| Block::Paragraph(text.into())));
        }
    }
    Ok(blocks)
}

/// Links follow the cells in a sheet, so a sheet that has any is read twice.
fn read_links<'a>(
    archive: &mut Archive,
    part: &str,
    relationships: &'a Relationships,
) -> Result<BTreeMap<CellPosition, &'a str>> {
    let mut links = BTreeMap::new();
    if relationships.list_targets("hyperlink").next().is_some() {
        visit_part(archive, part, |event| {
            if let XmlEvent::Start(b"hyperlink", element) = event {
                let position =
                    get_attribute(element, b"ref").and_then(|range| parse_position(range.split(':').next()?));
                links.extend(
                    position.zip(get_attribute(element, b"id").and_then(|id| relationships.get_target(&id))),
                );
            }
            Ok(())
        })?;
    }
    Ok(links)
}

impl SheetReader<'_> {
    fn handle_event(&mut self, event: &XmlEvent) -> Result<()> {
        match event {
            XmlEvent::Start(b"c", element) => self.start_cell(element),
            XmlEvent::End(b"c") => self.end_cell()?,
            XmlEvent::Start(b"v", _) => self.is_in_value = true,
            XmlEvent::End(b"v") => self.is_in_value = false,
            XmlEvent::Start(b"f", _) => self.is_in_formula = true,
            XmlEvent::End(b"f") => self.is_in_formula = false,
            XmlEvent::Text(text) if self.is_in_value => self.cell.value.push_str(text),
            XmlEvent::Text(text) if self.is_in_formula => self.cell.formula.push_str(text),
            XmlEvent::Start(b"row", element) => self.start_row(element),
            XmlEvent::End(b"row") if !self.is_row_hidden => {
                self.context.job.check_cancelled()?;
                self.grid.push_row(self.row.drain(..))?;
            }
            XmlEvent::Start(b"col", element) if has_true_attribute(element, b"hidden") => {
                let get_bound = |name| parse_attribute(element, name).unwrap_or(0).min(MAX_COLUMN_COUNT);
                let range = get_bound(b"min").saturating_sub(1)..get_bound(b"max");
                self.hidden_columns.get_mut(range).unwrap_or_default().fill(true);
            }
            _ => self.cell.inline_string.handle_event(event),
        }
        Ok(())
    }

    fn start_row(&mut self, element: &BytesStart) {
        let next_number = self.row_number.saturating_add(1);
        self.row_number = parse_attribute(element, b"r").unwrap_or(next_number);
        if self.row_number > next_number {
            self.grid.push_empty_row();
        }
        self.is_row_hidden = has_true_attribute(element, b"hidden");
        self.next_column_index = 0;
    }

    fn start_cell(&mut self, element: &BytesStart) {
        let cell = &mut self.cell;
        (cell.column_index, cell.style_index, cell.cell_type) = (self.next_column_index, 0, CellType::Number);
        cell.value.clear();
        cell.formula.clear();
        for attribute in element.attributes().with_checks(false).flatten() {
            let value = str::from_utf8(&attribute.value).unwrap_or_default();
            match (attribute.key.as_ref(), value) {
                (b"r", _) => {
                    cell.column_index = parse_position(value).map_or(cell.column_index, |(_, column)| column)
                }
                (b"s", _) => cell.style_index = value.parse().unwrap_or(0),
                (b"t", "s") => cell.cell_type = CellType::SharedString,
                (b"t", "inlineStr") => cell.cell_type = CellType::InlineString,
                (b"t", "b") => cell.cell_type = CellType::Boolean,
                (b"t", "str" | "e" | "d") => cell.cell_type = CellType::Literal,
                _ => {}
            }
        }
        self.next_column_index = cell.column_index + 1;
    }

    fn end_cell(&mut self) -> Result<()> {
        let column_index = self.cell.column_index;
        let mut text = RichText::from(self.format_cell()?);
        if text.text.is_empty() || self.is_row_hidden || self.hidden_columns.get(column_index) == Some(&true)
        {
            return Ok(());
        }
        self.row_budget.add_cell(&text.text)?;
        if let Some(&url) = self.links.get(&(self.row_number, column_index)) {
            text.spans.push(Span {
                range: 0..text.text.len(),
                style: TextStyle::default(),
                link: Some(url.to_owned()),
            });
        }
        self.row.push((column_index, text));
        Ok(())
    }

    fn format_cell(&mut self) -> Result<String> {
        let cell = &mut self.cell;
        let value = cell.value.trim();
        Ok(match cell.cell_type {
            CellType::InlineString => cell.inline_string.take_text(),
            CellType::Literal => decode_escapes(value),
            // A generated workbook may hold a formula that was never calculated.
            _ if value.is_empty() && !cell.formula.is_empty() => format!("={}", cell.formula),
            _ if value.is_empty() => String::new(),
            CellType::Number => self.context.number_formats.format_number(value, cell.style_index),
            CellType::Boolean => if matches!(value, "1" | "true") { "TRUE" } else { "FALSE" }.to_owned(),
            CellType::SharedString => {
                let text = value.parse().ok().and_then(|index: usize| self.context.shared_strings.get(index));
                text.ok_or(EngineError::Corrupt)?.clone()
            }
        })
    }
}

/// Parses a reference such as "AB12".
fn parse_position(reference: &str) -> Option<CellPosition> {
    let letter_count = reference.bytes().take_while(u8::is_ascii_uppercase).count();
    let (letters, digits) = reference.split_at(letter_count);
    if !(1..=3).contains(&letter_count) {
        return None;
    }
    let column_number =
        letters.bytes().fold(0, |number, letter| number * 26 + usize::from(letter - b'A') + 1);
    Some((digits.parse().ok()?, column_number - 1))
}
