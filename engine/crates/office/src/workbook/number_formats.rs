use std::collections::HashMap;
use std::ops::Range;

use plainleaf_model::Result;
use ssfmt::{DateSystem, FormatOptions, NumberFormat};

use crate::archive::Archive;
use crate::xml::{XmlEvent, get_attribute, parse_attribute, visit_part};

/// A spreadsheet stores and shows 15 significant digits.
const SIGNIFICANT_DIGITS: usize = 15;
/// Magnitudes outside this range are written with an exponent.
const POSITIONAL_RANGE: Range<f64> = 1e-9..1e20;
/// Excel's own limit for a format code.
const MAX_CODE_LENGTH: usize = 255;

pub(super) struct NumberFormats {
    /// The format identifier of each cell style.
    style_format_ids: Vec<u32>,
    /// General, and any code that does not parse, is absent.
    formats: HashMap<u32, NumberFormat>,
    options: FormatOptions,
}

impl NumberFormats {
    pub fn read(archive: &mut Archive, part: &str, uses_1904_dates: bool) -> Result<Self> {
        let mut custom_codes = HashMap::new();
        let mut style_format_ids = Vec::new();
        let mut is_in_cell_styles = false;
        visit_part(archive, part, |event| {
            match event {
                // The workbook's own formats come before those of conditional styles, which reuse identifiers.
                XmlEvent::Start(b"numFmt", element) if style_format_ids.is_empty() => {
                    let id = parse_attribute::<u32>(element, b"numFmtId");
                    custom_codes.extend(id.zip(get_attribute(element, b"formatCode").map(String::from)));
                }
                XmlEvent::Start(b"cellXfs", _) => is_in_cell_styles = true,
                XmlEvent::End(b"cellXfs") => is_in_cell_styles = false,
                XmlEvent::Start(b"xf", element) if is_in_cell_styles => {
                    style_format_ids.push(parse_attribute(element, b"numFmtId").unwrap_or(0));
                }
                _ => {}
            }
            Ok(())
        })?;
        let mut formats = HashMap::new();
        for &id in &style_format_ids {
            let code = custom_codes.get(&id).map(String::as_str).or_else(|| get_builtin_code(id));
            if let Some(code) = code.filter(|code| !formats.contains_key(&id) && is_formatting_code(code)) {
                formats.extend(NumberFormat::parse(code).ok().map(|format| (id, format)));
            }
        }
        let date_system = if uses_1904_dates { DateSystem::Date1904 } else { DateSystem::Date1900 };
        Ok(Self {
            style_format_ids,
            formats,
            options: FormatOptions { date_system, ..FormatOptions::default() },
        })
    }

    /// `value` is the number as stored. It is returned as it is when it does not parse.
    pub fn format_number(&self, value: &str, style_index: usize) -> String {
        let format = self.style_format_ids.get(style_index).and_then(|id| self.formats.get(id));
        let is_displayable =
            value.len() <= SIGNIFICANT_DIGITS && !value.contains(['e', 'E']) && !value.ends_with(".0");
        if format.is_none() && is_displayable {
            return value.to_owned();
        }
        let Some(number) = value.parse::<f64>().ok().filter(|number| number.is_finite()) else {
            return value.to_owned();
        };
        format.and_then(|format| self.apply_format(format, number)).unwrap_or_else(|| format_general(number))
    }

    fn apply_format(&self, format: &NumberFormat, number: f64) -> Option<String> {
        // Excel rounds in decimal: 1.005 is stored slightly below that value, and still shows as 1.01.
        let adjusted = if number.fract() == 0.0 { number } else { number * (1.0 + 2.0 * f64::EPSILON) };
        let mut text = format.try_format(adjusted, &self.options).ok()?;
        if text.is_empty() && format.is_date_format() {
            return None;
        }
        if text.starts_with("-0") && !text.contains(|character| matches!(character, '1'..='9')) {
            text.remove(0);
        }
        // Accounting formats pad with spaces to align columns.
        Some(if text.contains(' ') { text.split_whitespace().collect::<Vec<_>>().join(" ") } else { text })
    }
}

fn format_general(number: f64) -> String {
    let rounded = format!("{number:.*e}", SIGNIFICANT_DIGITS - 1).parse().unwrap_or(number);
    if rounded == 0.0 || POSITIONAL_RANGE.contains(&rounded.abs()) {
        rounded.to_string()
    } else {
        format!("{rounded:E}")
    }
}

fn is_formatting_code(code: &str) -> bool {
    code.len() <= MAX_CODE_LENGTH && !code.eq_ignore_ascii_case("General") && code != "@"
}

/// The short date formats follow the reader's locale, which the file does not state, so they become ISO 8601.
fn get_builtin_code(id: u32) -> Option<&'static str> {
    match id {
        14 | 27..=31 | 34..=36 | 50..=58 => Some("yyyy-mm-dd"),
        22 => Some("yyyy-mm-dd hh:mm"),
        32 | 33 => Some("hh:mm:ss"),
        // The accounting and currency formats, without the locale's currency symbol.
        5 | 6 | 41 | 42 => ssfmt::format_code_from_id(37),
        7 | 8 | 43 | 44 => ssfmt::format_code_from_id(39),
        _ => ssfmt::format_code_from_id(id),
    }
}
