//! ZIP access with limits that fit a phone.

use std::io::{Cursor, Read};

use plainleaf_model::{EngineError, Result};
use zip::ZipArchive;
use zip::result::ZipError;

use crate::to_corrupt;
use crate::xml::{XmlEvent, get_attribute, visit_part};

const MEBIBYTE: u64 = 1024 * 1024;

/// Limits on inflated markup, in bytes.
pub(crate) struct SizeLimits {
    part: u64,
    total: u64,
}

/// anydoc parses one part at a time into a tree, which takes up to 14 times the part's size.
pub(crate) const TREE_LIMITS: SizeLimits = SizeLimits { part: 24 * MEBIBYTE, total: 96 * MEBIBYTE };
/// These bound the time to stream a workbook. The cell limits bound its memory.
pub(crate) const STREAM_LIMITS: SizeLimits = SizeLimits { part: 160 * MEBIBYTE, total: 160 * MEBIBYTE };

const MAX_ENTRY_COUNT: usize = 20_000;

const MEDIA_EXTENSIONS: &[&str] = &[
    "png", "jpg", "jpeg", "jfif", "gif", "bmp", "tif", "tiff", "webp", "heic", "emf", "wmf", "emz", "wmz",
    "wdp", "svm", "pdf", "mp3", "m4a", "wav", "wma", "mp4", "m4v", "mov", "avi", "wmv", "ttf", "otf",
    "odttf", "woff", "woff2", "fntdata",
];
const MEDIA_DIRECTORIES: &[&str] = &["/media/", "/embeddings/", "Pictures/"];

pub(crate) struct Entry {
    pub name: String,
    /// The declared size. The ZIP reader fails on an entry that inflates past it.
    pub size: u64,
    /// An image, font, recording or embedded file: it holds no text that is read.
    pub is_media: bool,
}

pub(crate) struct Archive<'a> {
    pub zip: ZipArchive<Cursor<&'a [u8]>>,
    /// In the order of the ZIP's own indexes.
    pub entries: Vec<Entry>,
}

impl<'a> Archive<'a> {
    pub fn open(bytes: &'a [u8]) -> Result<Self> {
        let mut zip = ZipArchive::new(Cursor::new(bytes)).map_err(to_corrupt)?;
        if zip.len() > MAX_ENTRY_COUNT {
            return Err(EngineError::TooLarge);
        }
        let entries = (0..zip.len()).map(|index| {
            let file = zip.by_index_raw(index).map_err(to_corrupt)?;
            if file.encrypted() {
                return Err(EngineError::PasswordProtected);
            }
            let name = file.name().map_err(to_corrupt)?.into_owned();
            Ok(Entry { is_media: is_media(&name), size: file.size(), name })
        });
        let entries = entries.collect::<Result<_>>()?;
        Ok(Self { zip, entries })
    }

    pub fn check_inflated_size(&self, limits: &SizeLimits) -> Result<()> {
        let sizes = || self.entries.iter().filter(|entry| !entry.is_media).map(|entry| entry.size);
        let is_exceeded = sizes().any(|size| size > limits.part) || sizes().sum::<u64>() > limits.total;
        if is_exceeded { Err(EngineError::TooLarge) } else { Ok(()) }
    }

    pub fn has_part(&self, name: &str) -> bool {
        self.zip.index_for_name(name).is_some()
    }

    /// Returns `None` when the archive has no entry called `name`, or only media by that name.
    pub fn open_part(&mut self, name: &str) -> Result<Option<impl Read>> {
        match self.zip.by_name(name) {
            Ok(file) => Ok((!is_media(name)).then_some(file)),
            Err(ZipError::FileNotFound) => Ok(None),
            Err(error) => Err(to_corrupt(error)),
        }
    }

    /// An EPUB lists its encrypted files. Books without DRM list only obfuscated fonts.
    pub fn has_drm(&mut self) -> Result<bool> {
        let mut has_encrypted_text = false;
        visit_part(self, "META-INF/encryption.xml", |event| {
            if let XmlEvent::Start(b"CipherReference", element) = event {
                has_encrypted_text |= get_attribute(element, b"URI").is_some_and(|uri| !is_media(&uri));
            }
            Ok(())
        })?;
        Ok(has_encrypted_text)
    }
}

fn is_media(name: &str) -> bool {
    let extension = name.rsplit_once('.').map_or("", |(_, extension)| extension);
    let has_extension =
        |extensions: &[&str]| extensions.iter().any(|known| extension.eq_ignore_ascii_case(known));
    has_extension(MEDIA_EXTENSIONS)
        || (MEDIA_DIRECTORIES.iter().any(|directory| name.contains(directory))
            && !has_extension(&["xml", "rels", "xhtml", "html", "htm", "css", "opf"]))
}
