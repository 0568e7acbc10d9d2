//! Splits a stream into operators and their operands, without allocating.

use memchr::memmem;

/// `TJ` arrays of real files stay far below this. The bound keeps a stream without operators from filling memory.
pub const MAX_OPERAND_COUNT: usize = 1 << 20;
/// Up to this many digits fit in the `i64` mantissa of a number.
const MAX_DIGIT_COUNT: usize = 18;
const NEGATIVE_POWERS_OF_TEN: [f64; MAX_DIGIT_COUNT + 1] = [
    1.0, 1e-1, 1e-2, 1e-3, 1e-4, 1e-5, 1e-6, 1e-7, 1e-8, 1e-9, 1e-10, 1e-11, 1e-12, 1e-13, 1e-14, 1e-15,
    1e-16, 1e-17, 1e-18,
];

/// An operand as it is written. The elements of an array are operands of their own.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Operand<'a> {
    Number(f32),
    Name(&'a [u8]),
    /// A literal string without escape sequences.
    PlainString(&'a [u8]),
    EscapedString(&'a [u8]),
    HexString(&'a [u8]),
    ArrayStart,
    ArrayEnd,
    /// Includes the delimiters.
    Dictionary(&'a [u8]),
}

pub struct Lexer<'a> {
    data: &'a [u8],
    offset: usize,
}

impl<'a> Lexer<'a> {
    pub fn new(data: &'a [u8]) -> Self {
        Self { data, offset: 0 }
    }

    /// Returns the next operator and replaces the contents of `operands` with its operands.
    #[inline]
    pub fn read_operation(&mut self, operands: &mut Vec<Operand<'a>>) -> Option<&'a [u8]> {
        operands.clear();
        loop {
            let operand = match *self.data.get(self.offset)? {
                b' ' | b'\n' | b'\r' | b'\t' | b'\x0C' | 0 | b')' | b'>' | b'{' | b'}' => {
                    self.offset += 1;
                    continue;
                }
                b'0'..=b'9' | b'.' | b'-' | b'+' => Operand::Number(self.read_number()),
                b'(' => self.read_literal_string(),
                bracket @ (b'[' | b']') => {
                    self.offset += 1;
                    if bracket == b'[' { Operand::ArrayStart } else { Operand::ArrayEnd }
                }
                b'<' if self.data.get(self.offset + 1) == Some(&b'<') => self.read_dictionary(),
                b'<' => self.read_hex_string(),
                b'/' => {
                    self.offset += 1;
                    Operand::Name(self.read_while(is_regular))
                }
                b'%' => {
                    self.read_while(|byte| byte != b'\n' && byte != b'\r');
                    continue;
                }
                _ => return Some(self.read_while(is_regular)),
            };
            if operands.len() < MAX_OPERAND_COUNT {
                operands.push(operand);
            }
        }
    }

    /// Skips from the `BI` operator to the end of the `EI` operator.
    pub fn skip_inline_image(&mut self) {
        let mut operands = Vec::new();
        while self.read_operation(&mut operands).is_some_and(|operator| !operator.starts_with(b"ID")) {}
        let tail = &self.data[self.offset..];
        let end = memmem::find_iter(tail, b"EI").find(|index| is_inline_image_end(&tail[index + 2..]));
        self.offset += end.map_or(tail.len(), |index| index + 2);
    }

    #[inline]
    fn read_while(&mut self, predicate: impl Fn(u8) -> bool) -> &'a [u8] {
        let tail = &self.data[self.offset..];
        let length = tail.iter().position(|byte| !predicate(*byte)).unwrap_or(tail.len());
        self.offset += length;
        &tail[..length]
    }

    #[inline]
    fn read_number(&mut self) -> f32 {
        let is_negative = self.data[self.offset] == b'-';
        self.offset += usize::from(is_negative || self.data[self.offset] == b'+');
        let start = self.offset;
        let mut mantissa = 0;
        let integer_digit_count = self.read_digits(&mut mantissa);
        let mut fraction_digit_count = 0;
        if self.data.get(self.offset) == Some(&b'.') {
            self.offset += 1;
            fraction_digit_count = self.read_digits(&mut mantissa);
        }
        let magnitude = if integer_digit_count + fraction_digit_count <= MAX_DIGIT_COUNT {
            (mantissa as f64 * NEGATIVE_POWERS_OF_TEN[fraction_digit_count]) as f32
        } else {
            str::from_utf8(&self.data[start..self.offset])
                .ok()
                .and_then(|text| text.parse().ok())
                .unwrap_or(0.0)
        };
        if is_negative { -magnitude } else { magnitude }
    }

    /// Appends the digits at the current offset to `mantissa` and returns their count.
    #[inline]
    fn read_digits(&mut self, mantissa: &mut i64) -> usize {
        let start = self.offset;
        while let Some(digit @ 0..=9) = self.data.get(self.offset).map(|byte| byte.wrapping_sub(b'0')) {
            *mantissa = mantissa.wrapping_mul(10).wrapping_add(digit.into());
            self.offset += 1;
        }
        self.offset - start
    }

    #[inline]
    fn read_literal_string(&mut self) -> Operand<'a> {
        let start = self.offset + 1;
        let (mut end, mut depth, mut has_escapes) = (start, 0, false);
        while let Some(byte) = self.data.get(end) {
            match byte {
                b')' if depth == 0 => break,
                b')' => depth -= 1,
                b'(' => depth += 1,
                b'\\' => {
                    has_escapes = true;
                    end += 1;
                }
                _ => {}
            }
            end += 1;
        }
        let bytes = &self.data[start..end.min(self.data.len())];
        self.offset = (end + 1).min(self.data.len());
        if has_escapes { Operand::EscapedString(bytes) } else { Operand::PlainString(bytes) }
    }

    #[inline]
    fn read_hex_string(&mut self) -> Operand<'a> {
        self.offset += 1;
        let digits = self.read_while(|byte| byte != b'>');
        self.offset = (self.offset + 1).min(self.data.len());
        Operand::HexString(digits)
    }

    fn read_dictionary(&mut self) -> Operand<'a> {
        let start = self.offset;
        let mut depth = 0;
        loop {
            match &self.data[self.offset..] {
                [] => break,
                [b'<', b'<', ..] => (depth, self.offset) = (depth + 1, self.offset + 2),
                [b'>', b'>', ..] => (depth, self.offset) = (depth - 1, self.offset + 2),
                [b'<', ..] => _ = self.read_hex_string(),
                [b'(', ..] => _ = self.read_literal_string(),
                _ => self.offset += 1,
            }
            if depth == 0 {
                break;
            }
        }
        Operand::Dictionary(&self.data[start..self.offset])
    }
}

#[inline]
fn is_regular(byte: u8) -> bool {
    const IS_REGULAR: [bool; 256] = {
        let separators = b" \n\r\t\x0C\0()<>[]{}/%";
        let mut table = [true; 256];
        let mut index = 0;
        while index < separators.len() {
            table[separators[index] as usize] = false;
            index += 1;
        }
        table
    };
    IS_REGULAR[usize::from(byte)]
}

/// Image data can contain the bytes "EI". After the operator come whitespace and more printable operators.
fn is_inline_image_end(following_bytes: &[u8]) -> bool {
    const LOOKAHEAD_LENGTH: usize = 10;
    let is_text = |byte: &u8| byte.is_ascii_graphic() || byte.is_ascii_whitespace();
    let mut lookahead = following_bytes.iter().take(LOOKAHEAD_LENGTH).take_while(|byte| **byte != b'(');
    following_bytes.first().is_none_or(u8::is_ascii_whitespace) && lookahead.all(is_text)
}
