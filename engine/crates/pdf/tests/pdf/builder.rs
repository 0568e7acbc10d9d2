//! Writes one-page PDF files of 600 by 800 points.

use plainleaf_model::{Job, PageContent, Result, Word};
use plainleaf_pdf::{PageReader, PdfFile, PdfPage};

pub const PAGE_ID: usize = 3;
/// Long enough for its page not to need OCR.
pub const SENTENCE: &str = "The committee approved the budget";

/// The font `F1` is Helvetica until [`PdfBuilder::set_font`] replaces it.
#[derive(Default)]
pub struct PdfBuilder {
    /// The objects after the catalog, the page tree and the page.
    objects: Vec<Vec<u8>>,
    font: Option<String>,
    pub catalog_entries: String,
    pub page_tree_entries: Option<String>,
    pub page_entries: String,
    pub resource_entries: String,
    pub trailer_entries: String,
}

impl PdfBuilder {
    pub fn get_next_reference(&self) -> String {
        format!("{} 0 R", PAGE_ID + 1 + self.objects.len())
    }

    /// Returns a reference to the new object.
    pub fn add_object(&mut self, body: impl Into<Vec<u8>>) -> String {
        let reference = self.get_next_reference();
        self.objects.push(body.into());
        reference
    }

    pub fn add_stream(&mut self, entries: &str, data: impl AsRef<[u8]>) -> String {
        let header = format!("<< {entries} /Length {} >>\nstream\n", data.as_ref().len());
        self.add_object([header.as_bytes(), data.as_ref(), b"\nendstream"].concat())
    }

    pub fn add_form(&mut self, entries: &str, content: &str) -> String {
        self.add_stream(&format!("/Subtype /Form /BBox [0 0 600 800] {entries}"), content)
    }

    pub fn set_font(&mut self, entries: &str) -> &mut Self {
        self.font = Some(format!("<< /Type /Font {entries} >>"));
        self
    }

    /// Sets a font whose codes are UTF-16 code units, and whose glyphs are half an em wide.
    pub fn set_unicode_font(&mut self, descendant_entries: &str) -> &mut Self {
        let to_unicode = self.add_stream("", "1 beginbfrange <0000> <FFFF> <0000> endbfrange");
        self.set_font(&format!(
            "/Subtype /Type0 /Encoding /Identity-H /ToUnicode {to_unicode} \
             /DescendantFonts [<< /Subtype /CIDFontType2 {descendant_entries} /DW 500 >>]"
        ))
    }

    pub fn build(&mut self, content: &str) -> Vec<u8> {
        let contents = self.add_stream("", content);
        self.build_with_contents(&contents)
    }

    /// `contents` is the value of the page's `Contents` entry.
    pub fn build_with_contents(&self, contents: &str) -> Vec<u8> {
        let font = self.font.as_deref().unwrap_or("<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>");
        let page_tree_entries = self.page_tree_entries.as_deref().unwrap_or("/Kids [3 0 R] /Count 1");
        let fixed_objects = [
            format!("<< /Type /Catalog /Pages 2 0 R {} >>", self.catalog_entries),
            format!("<< /Type /Pages {page_tree_entries} /MediaBox [0 0 600 800] >>"),
            format!(
                "<< /Type /Page /Parent 2 0 R /Contents {contents} {} /Resources << /Font << /F1 {font} >> {} >> >>",
                self.page_entries, self.resource_entries
            ),
        ]
        .map(String::into_bytes);
        let object_count = fixed_objects.len() + self.objects.len() + 1;
        let mut bytes = b"%PDF-1.7\n".to_vec();
        let mut table = format!("xref\n0 {object_count}\n0000000000 65535 f \n");
        for (index, body) in fixed_objects.iter().chain(&self.objects).enumerate() {
            table += &format!("{:010} 00000 n \n", bytes.len());
            bytes.extend([format!("{} 0 obj\n", index + 1).as_bytes(), body, b"\nendobj\n"].concat());
        }
        let trailer = format!("<< /Size {object_count} /Root 1 0 R {} >>", self.trailer_entries);
        bytes.extend(format!("{table}trailer\n{trailer}\nstartxref\n{}\n%%EOF", bytes.len()).into_bytes());
        bytes
    }

    pub fn read_content(&mut self, content: &str) -> PageContent {
        read_page(self.build(content)).unwrap().content
    }

    pub fn read_text(&mut self, content: &str) -> String {
        join_words(&self.read_content(content))
    }
}

pub fn read_page(bytes: Vec<u8>) -> Result<PdfPage> {
    PageReader::new(&PdfFile::from_bytes(bytes, None)?, &Job::default()).read_page(0)
}

pub fn read_content(content: &str) -> PageContent {
    PdfBuilder::default().read_content(content)
}

pub fn read_text(content: &str) -> String {
    PdfBuilder::default().read_text(content)
}

/// Returns a text object that runs `operators` in the font `F1` at 10 points, from x 100 and y 700.
pub fn wrap_text(operators: &str) -> String {
    format!("BT /F1 10 Tf 100 700 Td {operators} ET\n")
}

pub fn show_text(text: &str) -> String {
    wrap_text(&format!("({text}) Tj"))
}

/// Returns `text` as a hexadecimal string of UTF-16 code units.
pub fn encode_utf16(text: &str) -> String {
    format!("<{}>", text.encode_utf16().map(|unit| format!("{unit:04X}")).collect::<String>())
}

pub fn compress_bytes(bytes: &[u8]) -> Vec<u8> {
    let mut buffer = vec![0; zlib_rs::compress_bound(bytes.len())];
    zlib_rs::compress_slice(&mut buffer, bytes, zlib_rs::DeflateConfig::default()).0.to_vec()
}

/// Returns raw deflate data that inflates to 130 MiB of spaces.
pub fn create_deflate_bomb() -> Vec<u8> {
    let mut deflater = zlib_rs::Deflate::new(6, false, 15);
    let mut block = vec![0; 4096];
    deflater.compress(&vec![b' '; 1 << 20], &mut block, zlib_rs::DeflateFlush::FullFlush).unwrap();
    block[..deflater.total_out() as usize].repeat(130)
}

/// Points `startxref` away from the table, so that the parser reads every object stream to rebuild it.
pub fn detach_cross_reference_table(bytes: Vec<u8>) -> Vec<u8> {
    [bytes, b"\nstartxref\n0\n%%EOF".to_vec()].concat()
}

pub fn join_words(content: &PageContent) -> String {
    let format_word =
        |word: &Word| format!("{}{}", if word.is_attached { "" } else { " " }, content.get_word_text(word));
    content.words.iter().map(format_word).collect::<String>().trim_start().to_owned()
}
