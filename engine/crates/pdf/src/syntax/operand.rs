//! The values of operands.

use hayro_syntax::object::{Array, Name, Object};

use super::lexer::{Lexer, MAX_OPERAND_COUNT, Operand};

const NOT_HEX: u8 = u8::MAX;
const HEX_VALUES: [u8; 256] = {
    let mut values = [NOT_HEX; 256];
    let mut byte = 0;
    while byte < values.len() {
        if let Some(value) = (byte as u8 as char).to_digit(16) {
            values[byte] = value as u8;
        }
        byte += 1;
    }
    values
};

impl<'a> Operand<'a> {
    pub fn to_number(self) -> Option<f32> {
        let Self::Number(number) = self else { return None };
        Some(number)
    }

    pub fn to_name(self) -> Option<Name<'a>> {
        let Self::Name(bytes) = self else { return None };
        Name::new(bytes)
    }

    /// Returns the bytes of a string operand, which are decoded into `buffer` when that is necessary.
    #[inline]
    pub fn decode_string<'b>(self, buffer: &'b mut Vec<u8>) -> Option<&'b [u8]>
    where
        'a: 'b,
    {
        buffer.clear();
        match self {
            Self::PlainString(bytes) => return Some(bytes),
            Self::EscapedString(bytes) => decode_escapes(bytes, buffer),
            Self::HexString(digits) => decode_hex(digits, buffer),
            _ => return None,
        }
        Some(buffer)
    }
}

/// Returns the last `COUNT` operands if they are all numbers.
#[inline]
pub fn get_numbers<const COUNT: usize>(operands: &[Operand]) -> Option<[f32; COUNT]> {
    let mut numbers = [0.0; COUNT];
    for (number, operand) in numbers.iter_mut().zip(operands.last_chunk::<COUNT>()?) {
        *number = operand.to_number()?;
    }
    Some(numbers)
}

/// Returns the elements of an array of numbers and of arrays of numbers, such as a font's widths.
pub fn read_number_array<'a>(array: &Array<'a>) -> Vec<Operand<'a>> {
    let mut operands = Vec::with_capacity(MAX_OPERAND_COUNT.min(array.data().len() / 2));
    let has_references = Lexer::new(array.data()).read_operation(&mut operands).is_some();
    if has_references {
        operands.clear();
        for element in array.iter::<Object>() {
            match element {
                Object::Array(numbers) => {
                    operands.push(Operand::ArrayStart);
                    operands.extend(numbers.iter::<f32>().map(Operand::Number));
                    operands.push(Operand::ArrayEnd);
                }
                element => operands.push(Operand::Number(element.into_f32().unwrap_or(0.0))),
            }
            if operands.len() > MAX_OPERAND_COUNT {
                break;
            }
        }
    }
    operands
}

fn decode_hex(digits: &[u8], output: &mut Vec<u8>) {
    let mut nibbles =
        digits.iter().map(|digit| HEX_VALUES[usize::from(*digit)]).filter(|value| *value != NOT_HEX);
    while let Some(high) = nibbles.next() {
        output.push(high << 4 | nibbles.next().unwrap_or(0));
    }
}

fn decode_escapes(bytes: &[u8], output: &mut Vec<u8>) {
    let mut bytes = bytes.iter().copied().peekable();
    while let Some(byte) = bytes.next() {
        if byte != b'\\' {
            output.push(byte);
            continue;
        }
        match bytes.next() {
            Some(b'n') => output.push(b'\n'),
            Some(b'r') => output.push(b'\r'),
            Some(b't') => output.push(b'\t'),
            Some(b'b') => output.push(0x08),
            Some(b'f') => output.push(0x0C),
            Some(b'\r') => _ = bytes.next_if_eq(&b'\n'),
            Some(b'\n') | None => {}
            Some(first_digit @ b'0'..=b'7') => {
                let later_digits =
                    std::iter::from_fn(|| bytes.next_if(|digit| matches!(digit, b'0'..=b'7'))).take(2);
                output.push(later_digits.fold(first_digit - b'0', |code, digit| code << 3 | (digit - b'0')));
            }
            Some(literal) => output.push(literal),
        }
    }
}
