//! Approximate colours: enough to tell headings, shading and white apart, without ICC profiles or functions.

use hayro_syntax::object::{Dict, Name, Object};

use crate::syntax::{Operand, get_numbers};

/// Stands for a pattern or a palette entry.
const MID_GRAY: u32 = 0x80_8080;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub enum ColorSpace {
    /// Gray, RGB or CMYK, according to the number of components.
    #[default]
    Process,
    /// Spot colours, where 0 is no ink.
    Tint,
    Unknown,
}

impl ColorSpace {
    pub fn resolve(name: &Name, color_spaces: &Dict) -> Self {
        let family = match color_spaces.get::<Object>(name) {
            Some(Object::Array(definition)) => definition.iter::<Name>().next(),
            definition => definition.and_then(Object::into_name),
        };
        match family.as_deref().unwrap_or(name) {
            b"Separation" | b"DeviceN" => Self::Tint,
            b"Indexed" | b"Pattern" | b"Lab" => Self::Unknown,
            _ => Self::Process,
        }
    }

    /// Returns the colour that `operands` select, as `0xRRGGBB`.
    pub fn convert_color(self, operands: &[Operand]) -> u32 {
        let rgb = match (self, operands.len()) {
            (Self::Process, 1) => get_numbers(operands).map(|[gray]| [gray; 3]),
            (Self::Process, 3) => get_numbers(operands),
            (Self::Process, 4) => get_numbers(operands).map(|[cyan, magenta, yellow, black]| {
                [cyan, magenta, yellow].map(|ink| (1.0 - ink) * (1.0 - black))
            }),
            (Self::Tint, _) => {
                let tints = operands.iter().filter_map(|operand| operand.to_number());
                Some([tints.fold(1.0, |lightness, tint| lightness * (1.0 - tint)); 3])
            }
            _ => None,
        };
        rgb.map_or(MID_GRAY, |rgb| {
            let [red, green, blue] = rgb.map(|component| (component * 255.0 + 0.5) as u8);
            u32::from_be_bytes([0, red, green, blue])
        })
    }
}
