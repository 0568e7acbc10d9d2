//! Symbol fonts, whose codes and private-use characters stand for bullets, check marks and Greek letters.

use super::style::FontName;
use crate::glyph::UNDECODED;

/// Windows maps the codes of a symbol font to this block of private-use characters.
const SYMBOL_BLOCK: std::ops::RangeInclusive<char> = '\u{F020}'..='\u{F0FF}';
/// The Symbol encoding from 0x20 to 0x7E, and from 0xA0 to 0xFE.
const SYMBOL_LOW_CHARACTERS: &str =
    " !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼";
const SYMBOL_HIGH_CHARACTERS: &str =
    "€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…⏐⎯↵ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊⟨®©™∑⎛⎜⎝⎡⎢⎣⎧⎨⎩⎪ ⟩∫⌠⎮⌡⎞⎟⎠⎤⎥⎦⎫⎬⎭";

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum SymbolFont {
    Symbol,
    Wingdings,
    Wingdings2,
    Wingdings3,
    /// Webdings. In documents its glyphs mark list items.
    Pictures,
}

impl SymbolFont {
    pub fn from_name(name: &FontName) -> Option<Self> {
        if name.contains_any(&["wingdings2", "wingdings-2"]) {
            Some(Self::Wingdings2)
        } else if name.contains_any(&["wingdings3", "wingdings-3"]) {
            Some(Self::Wingdings3)
        } else if name.contains_any(&["webdings"]) {
            Some(Self::Pictures)
        } else if name.contains_any(&["wingdings"]) {
            Some(Self::Wingdings)
        } else {
            name.starts_with_any(&["symbol"]).then_some(Self::Symbol)
        }
    }

    pub fn decode_byte(self, byte: u8) -> Option<char> {
        match (self, byte) {
            (_, ..b' ') => None,
            (_, b' ') => Some(' '),
            (Self::Symbol, ..0xA0) => SYMBOL_LOW_CHARACTERS.chars().nth(usize::from(byte - b' ')),
            (Self::Symbol, _) => SYMBOL_HIGH_CHARACTERS.chars().nth(usize::from(byte - 0xA0)),
            (Self::Wingdings, _) => Some(decode_wingdings(byte)),
            (Self::Wingdings2, _) => Some(decode_wingdings_2(byte)),
            (Self::Wingdings3, _) => Some(decode_wingdings_3(byte)),
            (Self::Pictures, _) => Some('•'),
        }
    }

    /// Windows' symbol fonts keep their glyphs in code order, from the space at glyph 3, and skip 0x7F to 0xA0.
    pub fn decode_glyph_id(self, glyph_id: u32) -> Option<char> {
        let offset = match self {
            Self::Symbol if glyph_id > 97 => 63,
            _ if glyph_id > 97 => 30,
            _ => 29,
        };
        self.decode_byte(u8::try_from(glyph_id.checked_add(offset)?).ok()?)
    }
}

/// Replaces a private-use character, or a letter that stands for a picture, with its Unicode meaning.
pub fn convert_symbol(font: Option<SymbolFont>, character: char) -> char {
    let is_in_symbol_block = SYMBOL_BLOCK.contains(&character);
    let byte = character as u8;
    let font = match font {
        Some(font) if is_in_symbol_block || (font != SymbolFont::Symbol && character <= 'ÿ') => font,
        // A subset with a generated name: Word's default bullets are 0xB7 of Symbol, and these of Wingdings.
        None if is_in_symbol_block && matches!(byte, 0x6C | 0x6E | 0x76 | 0xA7 | 0xD8 | 0xFC) => {
            SymbolFont::Wingdings
        }
        None if is_in_symbol_block && byte == 0xB7 => SymbolFont::Symbol,
        _ => return character,
    };
    font.decode_byte(byte).unwrap_or(UNDECODED)
}

fn decode_wingdings(byte: u8) -> char {
    match byte {
        0x28 => '☎',
        0x2A | 0x2B => '✉',
        0x4A => '☺',
        0x4C => '☹',
        0x6C => '●',
        0x6D | 0xA1..=0xA3 => '○',
        0x6E => '■',
        0x6F | 0x70 | 0xA8 => '☐',
        0x71 | 0x72 => '❑',
        0x73..=0x75 | 0x77 => '◆',
        0x76 => '❖',
        0x78 | 0xFD => '☒',
        0x81..=0x8A => char::from_u32(u32::from('①') + u32::from(byte - 0x81)).unwrap_or('•'),
        0x8C..=0x95 => char::from_u32(u32::from('❶') + u32::from(byte - 0x8C)).unwrap_or('•'),
        0xA0 | 0xA7 => '▪',
        0xAB => '★',
        0xD8 => '➢',
        0xDF | 0xE7 => '←',
        0xE0 | 0xE8 | 0xF0 => '→',
        0xE1 | 0xE9 => '↑',
        0xE2 | 0xEA => '↓',
        0xFB => '✗',
        0xFC => '✓',
        0xFE => '☑',
        _ => '•',
    }
}

/// Check marks and boxes carry an answer. The other glyphs mark list items.
fn decode_wingdings_2(byte: u8) -> char {
    match byte {
        0x4F => '✗',
        0x50 => '✓',
        0x52 => '☑',
        0x51 | 0x53 | 0x54 => '☒',
        0xA3 => '☐',
        _ => '•',
    }
}

/// Most arrows come in groups of four directions. One that points right marks a list item at the start of a line.
fn decode_wingdings_3(byte: u8) -> char {
    const STRAIGHT_ARROWS: [char; 4] = ['←', '➔', '↑', '↓'];
    const DIAGONAL_ARROWS: [char; 4] = ['↖', '↗', '↙', '↘'];
    let select_arrow = |arrows: [char; 4], group_start: u8| arrows[usize::from(byte - group_start) % 4];
    match byte {
        0x25..=0x28 | 0xD5..=0xD8 | 0xDD..=0xE0 | 0xE5..=0xE8 => select_arrow(DIAGONAL_ARROWS, 0x21),
        0x21..=0x2C | 0x85..=0xA4 | 0xB5..=0xC8 | 0xD1..=0xF0 => select_arrow(STRAIGHT_ARROWS, 0x21),
        0x66..=0x69 => select_arrow(STRAIGHT_ARROWS, 0x66),
        0x6A..=0x6D => select_arrow(DIAGONAL_ARROWS, 0x6A),
        0x70 | 0x81 => '▲',
        0x71 | 0x82 => '▼',
        _ => '➔',
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn wingdings_2_tells_a_check_mark_from_a_cross() {
        assert_eq!(['P', 'O'].map(|letter| convert_symbol(Some(SymbolFont::Wingdings2), letter)), ['✓', '✗']);
    }

    #[test]
    fn wingdings_3_tells_up_from_down() {
        assert_eq!([0x68, 0x69, 0x93, 0x94].map(decode_wingdings_3), ['↑', '↓', '↑', '↓']);
    }
}
