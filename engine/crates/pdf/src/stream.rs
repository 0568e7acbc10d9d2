//! Stream decoding with a bound on the output, which `hayro_syntax` does not offer.

use hayro_syntax::Filter;
use hayro_syntax::object::Stream;
use hayro_syntax::object::dict::keys::DECODE_PARMS;
use plainleaf_model::Result;
use zlib_rs::{Inflate, InflateFlush, Status};

use crate::limits::{MAX_PAGE_DECODED_BYTES, MAX_STREAM_BYTES, check_limit};

const WINDOW_BITS: u8 = 15;
/// Content streams usually compress to about a quarter.
const TYPICAL_INFLATION_RATIO: usize = 5;
const MAX_OUTPUT_STEP_BYTES: usize = 4 << 20;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Integrity {
    Intact,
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

    /// Runs the leading Flate filters of `filters` under the limit, and returns the length of their output.
    pub fn measure_output(&mut self, input: &[u8], filters: &[Filter]) -> Result<usize> {
        let [Filter::FlateDecode, later_filters @ ..] = filters else {
            // The output of other filters cannot be measured. Real files have one that compresses.
            check_limit(filters.chunks(1).filter(|filter| get_max_ratio(filter) > 1).count(), 1)?;
            return Ok(input.len());
        };
        let mut output = Vec::new();
        self.inflate(input, &mut output, MAX_STREAM_BYTES + 1);
        check_limit(output.len(), MAX_STREAM_BYTES)?;
        self.measure_output(&output, later_filters)
    }

    /// Returns the number of bytes decoded since the last call.
    pub fn take_decoded_byte_count(&mut self) -> usize {
        std::mem::take(&mut self.decoded_byte_count)
    }

    /// Appends to `output` until the data ends or `output` has `max_length` bytes.
    fn inflate(&mut self, data: &[u8], output: &mut Vec<u8>, max_length: usize) -> Integrity {
        // The checksum is skipped with the header, because producers write wrong ones and viewers ignore them.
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
                Ok(_) => return Integrity::Intact,
            }
        }
    }
}

fn is_plain_flate(stream: &Stream) -> bool {
    stream.filters()[..] == [Filter::FlateDecode] && !stream.dict().contains_key(DECODE_PARMS)
}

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
