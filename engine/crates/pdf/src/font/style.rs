//! Bold, italic and monospace, from a font's name and descriptor.

use std::hash::BuildHasher;

use hayro_syntax::object::Dict;
use plainleaf_model::TextStyle;
use rustc_hash::FxBuildHasher;

const ITALIC_FLAG: u32 = 1 << 6;
const FORCE_BOLD_FLAG: u32 = 1 << 18;
const MIN_BOLD_WEIGHT: f32 = 600.0;
const MIN_ITALIC_ANGLE: f32 = 4.0;

/// "-medi" is the bold of the URW fonts that TeX uses for Times; "medium" is excluded below.
const BOLD_MARKERS: &[&str] =
    &["bold", "black", "heavy", "-demi", "gothicdemi", "-medi", "-bd", "-blk", "-sb", "-smbd", "negrita"];
const REGULAR_MARKERS: &[&str] = &["regu", "light", "book", "roman", "thin", "medium", "normal"];
const ITALIC_MARKERS: &[&str] = &["italic", "obli", "slant", "kursiv", "-it"];
const MONOSPACE_MARKERS: &[&str] = &[
    "mono",
    "courier",
    "consol",
    "menlo",
    "monaco",
    "typewriter",
    "nimbusmon",
    "lettergothic",
    "sourcecode",
    "firacode",
    "cascadia",
];
/// The prefixes of TeX's font names, which abbreviate the style.
const TEX_BOLD_PREFIXES: &[&str] =
    &["cmb", "cmssbx", "cmssdc", "cmmib", "sfbx", "sfbi", "sfsx", "ecbx", "linlibertinetb"];
const TEX_ITALIC_PREFIXES: &[&str] =
    &["cmti", "cmsl", "cmbxti", "cmssi", "sfti", "sfsl", "sfbi", "ecti", "linlibertineti"];
const TEX_MONOSPACE_PREFIXES: &[&str] = &["cmtt", "cmsltt", "cmitt", "sftt", "ectt", "txtt", "t1xtt"];
const GENERATED_PREFIXES: &[&str] = &["cidfont", "tt", "mstt", "font"];
/// Mathematical fonts are slanted by convention, not for emphasis.
const MATH_MARKERS: &[&str] = &["cmmi", "cmsy", "cmex", "math", "txmi", "txsy", "mtmi", "mtsy", "symbol"];

/// A PostScript name in lower case, without its subset prefix and spaces.
pub struct FontName(String);

impl FontName {
    pub fn new(base_font: &[u8]) -> Self {
        let name = if base_font.get(6) == Some(&b'+') { &base_font[7..] } else { base_font };
        Self(
            name.iter()
                .filter(|byte| **byte != b' ')
                .map(|byte| char::from(byte.to_ascii_lowercase()))
                .collect(),
        )
    }

    pub fn compute_id(&self) -> u32 {
        if self.0.is_empty() { 0 } else { FxBuildHasher.hash_one(&self.0) as u32 }
    }

    /// Printer drivers replace a font's name with a serial number, as in "CIDFont+F1" or "TTE1A2B3C8t00".
    pub fn is_generated(&self) -> bool {
        let is_numbered = self.0.ends_with(|character: char| character.is_ascii_digit());
        self.0.is_empty() || (is_numbered && (self.0.len() <= 4 || self.starts_with_any(GENERATED_PREFIXES)))
    }

    pub fn contains_any(&self, markers: &[&str]) -> bool {
        markers.iter().any(|marker| self.0.contains(marker))
    }

    pub fn starts_with_any(&self, prefixes: &[&str]) -> bool {
        prefixes.iter().any(|prefix| self.0.starts_with(prefix))
    }

    pub fn infer_style(&self, descriptor: &Dict, is_fixed_pitch: bool) -> TextStyle {
        let flags = descriptor.get::<u32>("Flags").unwrap_or(0);
        let is_slanted = self.contains_any(ITALIC_MARKERS)
            || self.starts_with_any(TEX_ITALIC_PREFIXES)
            || flags & ITALIC_FLAG != 0
            || descriptor.get::<f32>("ItalicAngle").is_some_and(|angle| angle.abs() >= MIN_ITALIC_ANGLE);
        let has_monospace_name = (self.contains_any(MONOSPACE_MARKERS) && !self.contains_any(&["monotype"]))
            || self.starts_with_any(TEX_MONOSPACE_PREFIXES);
        TextStyle {
            is_bold: self.is_bold(descriptor, flags),
            is_italic: is_slanted && !self.contains_any(MATH_MARKERS),
            is_code: has_monospace_name || is_fixed_pitch,
            is_strikethrough: false,
        }
    }

    fn is_bold(&self, descriptor: &Dict, flags: u32) -> bool {
        let has_bold_name = (self.contains_any(BOLD_MARKERS)
            && !self.contains_any(&["-medium", "demilight"]))
            || (self.starts_with_any(TEX_BOLD_PREFIXES) && !self.starts_with_any(&["cmbr"]))
            || self.0.ends_with(".b")
            || self.0.ends_with(".bi");
        // `StemV` is no evidence: producers write the same arbitrary value for regular and bold fonts.
        let is_declared_bold = flags & FORCE_BOLD_FLAG != 0
            || descriptor.get::<f32>("FontWeight").is_some_and(|weight| weight >= MIN_BOLD_WEIGHT);
        has_bold_name || (is_declared_bold && !self.contains_any(REGULAR_MARKERS))
    }
}
