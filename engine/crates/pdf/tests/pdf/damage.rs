use plainleaf_pdf::PdfPage;

use crate::builder::*;

fn create_long_content() -> String {
    let lines: String = (0..50).map(|index| format!("({SENTENCE} {}) ' ", index * 7919)).collect();
    wrap_text(&format!("12 TL {lines}"))
}

fn read_compressed_page(data: &[u8]) -> PdfPage {
    let mut builder = PdfBuilder::default();
    let contents = builder.add_stream("/Filter /FlateDecode", data);
    read_page(builder.build_with_contents(&contents)).unwrap()
}

#[test]
fn an_intact_page_is_not_marked() {
    assert!(!read_compressed_page(&compress_bytes(create_long_content().as_bytes())).is_damaged);
}

#[test]
fn a_stream_that_ends_early_is_marked_and_keeps_its_start() {
    let data = compress_bytes(create_long_content().as_bytes());
    let page = read_compressed_page(&data[..data.len() * 3 / 4]);
    assert!(page.is_damaged);
    assert!(join_words(&page.content).starts_with(SENTENCE));
}

#[test]
fn a_stream_that_differs_from_its_checksum_is_marked() {
    let mut data = compress_bytes(create_long_content().as_bytes());
    *data.last_mut().unwrap() ^= 1;
    assert!(read_compressed_page(&data).is_damaged);
}

#[test]
fn a_missing_part_of_the_contents_is_marked() {
    let mut builder = PdfBuilder::default();
    let part = builder.add_stream("", show_text(SENTENCE));
    assert!(read_page(builder.build_with_contents(&format!("[{part} 99 0 R]"))).unwrap().is_damaged);
}

#[test]
fn a_stream_without_a_checksum_is_not_marked() {
    let data = compress_bytes(create_long_content().as_bytes());
    assert!(!read_compressed_page(&data[..data.len() - 4]).is_damaged);
}

#[test]
fn a_flushed_stream_without_a_final_block_is_not_marked() {
    let mut deflater = zlib_rs::Deflate::new(6, true, 15);
    let mut data = vec![0; 4096];
    deflater.compress(create_long_content().as_bytes(), &mut data, zlib_rs::DeflateFlush::SyncFlush).unwrap();
    assert!(!read_compressed_page(&data[..deflater.total_out() as usize]).is_damaged);
}
