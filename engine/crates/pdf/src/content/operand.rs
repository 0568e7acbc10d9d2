//! The values of operands.

use hayro_syntax::object::Name;

use super::lexer::Operand;

impl<'a> Operand<'a> {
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
        let Operand::Number(value) = operand else { return None };
        *number = *value;
    }
    Some(numbers)
}

fn decode_hex(digits: &[u8], output: &mut Vec<u8>) {
    let mut nibbles = digits.iter().filter_map(|digit| char::from(*digit).to_digit(16));
    while let Some(high) = nibbles.next() {
        output.push((high << 4 | nibbles.next().unwrap_or(0)) as u8);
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
