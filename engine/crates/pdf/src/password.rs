//! Tries a password in each form in which producers store it.

use std::sync::Arc;

use encoding_rs::WINDOWS_1252;
use hayro_syntax::{DecryptionError, LoadPdfError, Pdf};
use plainleaf_model::{EngineError, Result};

use crate::text_string::decode_text_string;

/// Parses `data`. A file that only restricts printing or editing opens with the empty password, whichever one is given.
pub fn parse_with_password<T>(data: &Arc<T>, password: Option<&str>) -> Result<Pdf>
where
    T: AsRef<[u8]> + Send + Sync + 'static,
{
    let parse = |password: &str| Pdf::new_with_password(Arc::clone(data), password);
    let forms = password.map(list_stored_forms).unwrap_or_default();
    let result = forms.iter().fold(parse(""), |result, form| result.or_else(|_| parse(form)));
    result.map_err(|error| match error {
        LoadPdfError::Decryption(DecryptionError::PasswordProtected) => EngineError::BadPassword,
        _ => EngineError::Corrupt,
    })
}

/// RC4 and AES-128 take a password in PDFDocEncoding, to which the parser converts it. LibreOffice stores
/// Windows-1252 instead, and qpdf stores UTF-8 when PDFDocEncoding lacks a character. The parser gets those
/// bytes as the text that it converts back to them.
fn list_stored_forms(password: &str) -> Vec<String> {
    let windows_bytes: Vec<u8> = password.chars().map(encode_windows_1252).collect();
    let mut forms = vec![
        password.to_owned(),
        decode_text_string(&windows_bytes),
        decode_text_string(password.as_bytes()),
    ];
    forms.dedup();
    forms
}

/// Like LibreOffice, returns a question mark for a character outside the code page.
fn encode_windows_1252(character: char) -> u8 {
    match *WINDOWS_1252.encode(character.encode_utf8(&mut [0; 4])).0 {
        [byte] => byte,
        _ => b'?',
    }
}
