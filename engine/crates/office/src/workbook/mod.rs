//! Streams an XLSX workbook: each visible sheet is a page, and each cell reads as displayed.

mod number_formats;
mod relationships;
mod sheet;
mod strings;

use plainleaf_model::{Block, EngineError, Job, Result};

use self::number_formats::NumberFormats;
use self::relationships::Relationships;
use self::sheet::SheetContext;
use crate::archive::Archive;
use crate::grid::CellBudget;
use crate::xml::{XmlEvent, get_attribute, has_true_attribute, visit_part};
use crate::{PageBlocks, check_page_count};

const WORKBOOK_PART: &str = "xl/workbook.xml";

/// anydoc reads the workbooks that have form controls, since it keeps their checkboxes.
pub(crate) fn can_stream(archive: &Archive) -> bool {
    archive.has_part(WORKBOOK_PART)
        && !archive.entries.iter().any(|entry| entry.name.starts_with("xl/ctrlProps/"))
}

pub(crate) fn read_workbook(archive: &mut Archive, job: &Job) -> Result<PageBlocks> {
    let relationships = Relationships::read(archive, WORKBOOK_PART)?;
    let mut sheets = Vec::new();
    let mut uses_1904_dates = false;
    visit_part(archive, WORKBOOK_PART, |event| {
        match event {
            XmlEvent::Start(b"workbookPr", element) => {
                uses_1904_dates |= has_true_attribute(element, b"date1904")
            }
            XmlEvent::Start(b"sheet", element)
                if get_attribute(element, b"state").is_none_or(|state| state == "visible") =>
            {
                let part = get_attribute(element, b"id").and_then(|id| relationships.get_target(&id));
                let name = get_attribute(element, b"name").unwrap_or_default().into_owned();
                sheets.push((name, part.ok_or(EngineError::Corrupt)?));
            }
            _ => {}
        }
        check_page_count(sheets.len())
    })?;
    if sheets.is_empty() || !sheets.iter().all(|(_, part)| archive.has_part(part)) {
        return Err(EngineError::Corrupt);
    }

    let strings_part = relationships.list_targets("sharedStrings").next().unwrap_or("xl/sharedStrings.xml");
    let styles_part = relationships.list_targets("styles").next().unwrap_or("xl/styles.xml");
    let context = SheetContext {
        shared_strings: strings::read_strings(archive, strings_part, b"si", job)?,
        number_formats: NumberFormats::read(archive, styles_part, uses_1904_dates)?,
        job,
    };
    let mut budget = CellBudget::default();
    let mut pages = Vec::new();
    for (_, part) in &sheets {
        pages.push(sheet::read_sheet(archive, part, &context, &mut budget)?);
    }
    if sheets.len() > 1 {
        for (blocks, (name, _)) in pages.iter_mut().zip(sheets).filter(|(blocks, _)| !blocks.is_empty()) {
            blocks.insert(0, Block::Heading { level: 2, text: name.into() });
        }
    }
    Ok(pages)
}
