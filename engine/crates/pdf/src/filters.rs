//! Runs the stream filters other than Flate one at a time, so that each one's output can be measured.

use hayro_syntax::Filter;
use hayro_syntax::object::{FromBytes, Stream};
use weezl::decode::Decoder;
use weezl::{BitOrder, LzwStatus};

const LZW_SYMBOL_BITS: u8 = 8;
const LZW_OUTPUT_STEP_BYTES: usize = 1 << 16;

/// Returns the most output bytes that `filters` can produce from one input byte.
pub fn get_max_ratio(filters: &[Filter]) -> usize {
    let ratios = filters.iter().map(|filter| match filter {
        Filter::FlateDecode => 1032,
        Filter::LzwDecode => 2730,
        Filter::RunLengthDecode => 64,
        _ => 1,
    });
    ratios.fold(1, usize::saturating_mul)
}

/// Decodes `data` with the parser's filter `name`, which has no bound on its output.
pub fn apply_filter(name: &str, data: &[u8]) -> Vec<u8> {
    let header = format!("<< /Filter /{name} /Length {} >>\nstream\n", data.len());
    let object = [header.as_bytes(), data, b"\nendstream"].concat();
    Stream::from_bytes(&object)
        .and_then(|stream| Some(stream.decoded_data().ok()?.into_owned()))
        .unwrap_or_default()
}

/// Decodes until the data ends or the output reaches `max_length`. Of the two values of `EarlyChange`, the wrong one
/// soon meets an invalid code, so the longer output is the right one.
pub fn expand_lzw(data: &[u8], max_length: usize) -> Vec<u8> {
    let expand = |mut decoder: Decoder| {
        let (mut input, mut output, mut buffer) = (data, Vec::new(), vec![0; LZW_OUTPUT_STEP_BYTES]);
        loop {
            let result = decoder.decode_bytes(input, &mut buffer);
            input = &input[result.consumed_in..];
            output.extend_from_slice(&buffer[..result.consumed_out]);
            if output.len() >= max_length || !matches!(result.status, Ok(LzwStatus::Ok)) {
                return output;
            }
        }
    };
    let early_output = expand(Decoder::with_tiff_size_switch(BitOrder::Msb, LZW_SYMBOL_BITS));
    if early_output.len() >= max_length {
        return early_output;
    }
    std::cmp::max_by_key(early_output, expand(Decoder::new(BitOrder::Msb, LZW_SYMBOL_BITS)), Vec::len)
}

#[cfg(test)]
mod tests {
    use weezl::encode::Encoder;

    use super::*;

    fn create_text() -> Vec<u8> {
        (0..100_000).flat_map(|number: u32| number.to_string().into_bytes()).collect()
    }

    #[test]
    fn lzw_data_expands_with_either_early_change() {
        let encoders = [Encoder::new, Encoder::with_tiff_size_switch].map(|create| create(BitOrder::Msb, 8));
        for mut encoder in encoders {
            assert_eq!(expand_lzw(&encoder.encode(&create_text()).unwrap(), usize::MAX), create_text());
        }
    }

    #[test]
    fn lzw_expansion_stops_within_a_step_of_the_limit() {
        let data = Encoder::with_tiff_size_switch(BitOrder::Msb, 8).encode(&create_text()).unwrap();
        assert!((1000..=1000 + LZW_OUTPUT_STEP_BYTES).contains(&expand_lzw(&data, 1000).len()));
    }

    #[test]
    fn a_text_filter_decodes_on_its_own() {
        assert_eq!(apply_filter("ASCII85Decode", b"87cURDZ~>"), b"Hello");
    }
}
