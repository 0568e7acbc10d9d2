//! The encryption dictionaries are those that qpdf 11.3 and LibreOffice 7.4 write.

use hayro_syntax::object::{ObjectIdentifier, Stream};
use plainleaf_model::{EngineError, Result};
use plainleaf_pdf::PdfFile;

use crate::builder::*;

struct Encryption {
    entries: &'static str,
    file_id: &'static str,
}

/// RC4 with the empty user password.
const QPDF_RC4: Encryption = Encryption {
    entries: "/V 2 /R 3 /P -4 /O <65fbeeb76e4691b7dc4babe5b911ce87196f39d0cfda0f00920838327413a714> \
              /U <e50572901b42359d9b07b36d80f979250122456a91bae5134273a6db134c87c4>",
    file_id: "31415926535897932384626433832795",
};
/// AES-128 with the user password "пароль".
const QPDF_CYRILLIC: Encryption = Encryption {
    entries: "/V 4 /R 4 /P -4 /CF << /StdCF << /CFM /AESV2 >> >> /StmF /StdCF /StrF /StdCF \
              /O <9dfb7059f1b3cb4868f0343f6e5481d17934b3277bb27fd642fe90c43e6eced8> \
              /U <93e7c5536fc122c8258b3f67503eaa770122456a91bae5134273a6db134c87c4>",
    file_id: "31415926535897932384626433832795",
};
/// RC4 with the user password "пароль".
const LIBREOFFICE_CYRILLIC: Encryption = Encryption {
    entries: "/V 2 /R 3 /P -1028 /O <5d447d7c62bf0de17b625aaa9d366debd344237d6098f7d619bd0c3b80d8df85> \
              /U <9c25af5896ab8fa7f512f555a4e756d100000000000000000000000000000000>",
    file_id: "e83ae7cd758207f2d026520a2afbbf11",
};
/// RC4 with the user password "a€œé".
const LIBREOFFICE_EURO: Encryption = Encryption {
    entries: "/V 2 /R 3 /P -1028 /O <8832ee64dbf90bc12a957a91dcf530a5d8226cafe56fb2ed5f7b94366b6b6d86> \
              /U <b2e5dad7010852311ea8211c7aa5fb9c00000000000000000000000000000000>",
    file_id: "2f7754143121a41a4f9cbc23f1c7a7d8",
};

impl Encryption {
    /// The file's first object after the page is a stream with `stream_entries` that stores `data` unchanged.
    fn build_file(&self, stream_entries: &str, data: &[u8]) -> Vec<u8> {
        let mut builder = PdfBuilder::default();
        builder.add_stream(stream_entries, data);
        let dictionary = builder.add_object(format!("<< /Filter /Standard /Length 128 {} >>", self.entries));
        builder.trailer_entries = format!("/Encrypt {dictionary} /ID [<{0}> <{0}>]", self.file_id);
        builder.build("")
    }

    fn open_file(&self, password: &str) -> Result<PdfFile> {
        PdfFile::from_bytes(self.build_file("", b""), Some(password))
    }

    /// Opens a file with an object stream of `deflate_data`. RC4 is its own inverse, so the parser can encrypt it.
    fn open_with_object_stream(&self, deflate_data: &[u8], password: Option<&str>) -> Result<PdfFile> {
        let file = PdfFile::from_bytes(self.build_file("", deflate_data), password).unwrap();
        let stream: Stream = file.get_pdf().xref().get(ObjectIdentifier::new(PAGE_ID as u32 + 1, 0)).unwrap();
        let bytes = self.build_file("/Type /ObjStm /N 1 /First 4 /Filter /FlateDecode", &stream.raw_data());
        PdfFile::from_bytes(detach_cross_reference_table(bytes), password)
    }
}

#[test]
fn an_object_stream_bomb_behind_the_empty_password_is_too_large() {
    let result = QPDF_RC4.open_with_object_stream(&create_deflate_bomb(), None);
    assert_eq!(result.err(), Some(EngineError::TooLarge));
}

#[test]
fn an_object_stream_bomb_behind_a_user_password_is_too_large() {
    let result = LIBREOFFICE_CYRILLIC.open_with_object_stream(&create_deflate_bomb(), Some("пароль"));
    assert_eq!(result.err(), Some(EngineError::TooLarge));
}

#[test]
fn a_long_encrypted_object_stream_within_the_limit_opens() {
    let numbers: String = (0..200_000).map(|number| format!("{number} ")).collect();
    let file = QPDF_RC4.open_with_object_stream(&compress_bytes(numbers.as_bytes()), None);
    assert_eq!(file.unwrap().get_page_count(), 1);
}

#[test]
fn a_password_stored_as_utf8_opens_its_file() {
    assert!(QPDF_CYRILLIC.open_file("пароль").is_ok());
}

#[test]
fn a_password_stored_as_windows_1252_opens_its_file() {
    assert!(LIBREOFFICE_EURO.open_file("a€œé").is_ok());
}

#[test]
fn a_password_stored_as_question_marks_opens_its_file() {
    assert!(LIBREOFFICE_CYRILLIC.open_file("пароль").is_ok());
}

#[test]
fn a_wrong_cyrillic_password_is_reported() {
    assert_eq!(QPDF_CYRILLIC.open_file("король").err(), Some(EngineError::BadPassword));
}
