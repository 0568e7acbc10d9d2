//! Stream decoding with a bound on the output, which `hayro_syntax` does not offer.

use std::borrow::Cow;

use hayro_syntax::Filter;
use hayro_syntax::object::Stream;
use hayro_syntax::object::dict::keys::DECODE_PARMS;
use plainleaf_model::Result;
use zlib_rs::adler32::adler32;
use zlib_rs::{Inflate, InflateFlush, Status};

use crate::filters::{apply_filter, expand_lzw, get_max_ratio};
use crate::limits::{MAX_PAGE_DECODED_BYTES, MAX_STREAM_BYTES, check_limit};

const WINDOW_BITS: u8 = 15;
/// Content streams usually compress to about a quarter.
const TYPICAL_INFLATION_RATIO: usize = 5;
const MAX_OUTPUT_STEP_BYTES: usize = 4 << 20;

/// In order of severity.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, PartialOrd, Ord)]
pub enum Integrity {
    #[default]
    Intact,
    /// The data ends early or differs from its checksum. Viewers show it, but a part may be missing or altered.
    Suspect,
    /// Decoding stopped at invalid data. The bytes before it are in the output.
    Damaged,
}

pub struct StreamDecoder {
    inflater: Inflate,
    decoded_byte_count: usize,
}

impl StreamDecoder {
    pub fn new() -> Self {
        Self { inflater: Inflate::new(false, WINDOW_BITS), decoded_byte_count: 0 }
    }

    /// Returns the bytes of `stream` that decode.
    pub fn decode(&mut self, stream: &Stream) -> Result<Vec<u8>> {
        let mut output = Vec::new();
        self.append_decoded(stream, &mut output)?;
        Ok(output)
    }

    /// Returns at least the first `byte_count` decoded bytes of `stream`, or all if it has fewer.
    pub fn decode_prefix(&mut self, stream: &Stream, byte_count: usize) -> Result<Vec<u8>> {
        if !is_plain_flate(stream) {
            return self.decode(stream);
        }
        let mut output = Vec::new();
        self.inflate(&stream.raw_data(), &mut output, byte_count.min(MAX_STREAM_BYTES));
        Ok(output)
    }

    /// Appends the decoded bytes of `stream`, and fails once `output` exceeds [`MAX_STREAM_BYTES`].
    pub fn append_decoded(&mut self, stream: &Stream, output: &mut Vec<u8>) -> Result<Integrity> {
        let start = output.len();
        let integrity = if is_plain_flate(stream) {
            self.inflate(&stream.raw_data(), output, MAX_STREAM_BYTES + 1)
        } else {
            self.check_decoded_size(stream)?;
            stream.decoded_data().map_or(Integrity::Damaged, |bytes| {
                output.extend_from_slice(&bytes);
                Integrity::Intact
            })
        };
        self.decoded_byte_count += output.len() - start;
        check_limit(output.len(), MAX_STREAM_BYTES)?;
        check_limit(self.decoded_byte_count, MAX_PAGE_DECODED_BYTES)?;
        Ok(integrity)
    }

    /// Fails when `hayro_syntax` would decode `stream` to more than [`MAX_STREAM_BYTES`].
    pub fn check_decoded_size(&mut self, stream: &Stream) -> Result<()> {
        let (input, filters) = (stream.raw_data(), stream.filters());
        if get_max_ratio(&filters).saturating_mul(input.len()) > MAX_STREAM_BYTES {
            self.measure_output(&input, &filters)?;
        }
        Ok(())
    }

    /// Runs `filters` under the limit, up to the first image filter, and returns the length of their output.
    pub fn measure_output(&mut self, input: &[u8], filters: &[Filter]) -> Result<usize> {
        let mut data = Cow::Borrowed(input);
        for filter in filters {
            let mut output = Vec::new();
            match filter {
                Filter::FlateDecode => _ = self.inflate(&data, &mut output, MAX_STREAM_BYTES + 1),
                Filter::LzwDecode => output = expand_lzw(&data, MAX_STREAM_BYTES + 1),
                Filter::Ascii85Decode => output = apply_filter("ASCII85Decode", &data),
                Filter::AsciiHexDecode => output = apply_filter("ASCIIHexDecode", &data),
                Filter::RunLengthDecode => {
                    check_limit(get_max_ratio(&[*filter]) * data.len(), MAX_STREAM_BYTES)?;
                    output = apply_filter("RunLengthDecode", &data);
                }
                _ => break,
            }
            check_limit(output.len(), MAX_STREAM_BYTES)?;
            data = Cow::Owned(output);
        }
        Ok(data.len())
    }

    /// Returns the number of bytes decoded since the last call.
    pub fn take_decoded_byte_count(&mut self) -> usize {
        std::mem::take(&mut self.decoded_byte_count)
    }

    /// Appends to `output` until the data ends or `output` has `max_length` bytes.
    fn inflate(&mut self, data: &[u8], output: &mut Vec<u8>, max_length: usize) -> Integrity {
        // The inflater reads raw data, since a wrong header or checksum must not cost the output.
        let input = strip_zlib_header(data);
        let start = output.len();
        let step = (input.len() * TYPICAL_INFLATION_RATIO).clamp(1024, MAX_OUTPUT_STEP_BYTES);
        self.inflater.reset(false);
        loop {
            let (read_count, length) = (self.inflater.total_in() as usize, output.len());
            output.resize((length + step.max((length - start) / 2)).min(max_length.max(length)), 0);
            let status =
                self.inflater.decompress(&input[read_count..], &mut output[length..], InflateFlush::Finish);
            let new_length = start + self.inflater.total_out() as usize;
            let is_output_full = new_length == output.len();
            output.truncate(new_length);
            match status {
                Err(_) => return Integrity::Damaged,
                Ok(Status::Ok | Status::BufError) if is_output_full && new_length < max_length => {}
                Ok(Status::StreamEnd) => {
                    return verify_checksum(&output[start..], &input[self.inflater.total_in() as usize..]);
                }
                Ok(_) if new_length == start || ends_with_flush(input) => return Integrity::Intact,
                Ok(_) => return Integrity::Suspect,
            }
        }
    }
}

/// Some producers leave the checksum out, or write zero.
fn verify_checksum(output: &[u8], trailer: &[u8]) -> Integrity {
    match trailer.first_chunk().copied().map(u32::from_be_bytes) {
        Some(checksum) if checksum != 0 && checksum != adler32(1, output) => Integrity::Suspect,
        _ => Integrity::Intact,
    }
}

/// Some producers flush all their data but write no final block.
fn ends_with_flush(input: &[u8]) -> bool {
    input.trim_ascii_end().ends_with(&[0, 0, 0xFF, 0xFF])
}

fn is_plain_flate(stream: &Stream) -> bool {
    stream.filters()[..] == [Filter::FlateDecode] && !stream.dict().contains_key(DECODE_PARMS)
}

fn strip_zlib_header(data: &[u8]) -> &[u8] {
    const DEFLATE_METHOD: u8 = 8;
    match data {
        [method, flags, body @ ..]
            if method & 0x0F == DEFLATE_METHOD
                && u16::from_be_bytes([*method, *flags]).is_multiple_of(31) =>
        {
            body
        }
        _ => data,
    }
}
