//! Prepares a ZIP package for anydoc, which keeps all media in memory, joins slides without a boundary and
//! skips a damaged slide or chapter silently.

use std::io::{Cursor, Read, Write};

use anydoc::Format;
use plainleaf_model::{Job, Result};
use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, ZipWriter};

use crate::archive::Archive;
use crate::{check_page_count, to_corrupt};

/// The text of a slide that is inserted before each ODP slide. U+FDD0 is a noncharacter, reserved for such use.
pub(crate) const SLIDE_MARKER: &str = "\u{FDD0}";

/// Less media than this costs less to load than the copy costs to write.
const MAX_RETAINED_MEDIA_BYTES: u64 = 64 * 1024;
const PPTX_SLIDE_RELATIONSHIPS_DIRECTORY: &str = "ppt/slides/_rels/";

/// Returns a copy with empty media files and marked slides, or `None` when the package needs no change.
pub(crate) fn repackage(archive: &mut Archive, format: Format, job: &Job) -> Result<Option<Vec<u8>>> {
    let has_pages = matches!(format, Format::Pptx | Format::Odp | Format::Epub);
    let media_bytes = archive
        .entries
        .iter()
        .filter(|entry| entry.is_media)
        .fold(0_u64, |sum, entry| sum.saturating_add(entry.size));
    if !has_pages && media_bytes <= MAX_RETAINED_MEDIA_BYTES {
        return Ok(None);
    }
    check_page_count(
        archive.entries.iter().filter(|entry| get_pptx_slide_name(&entry.name).is_some()).count(),
    )?;
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    let options = SimpleFileOptions::default().compression_method(CompressionMethod::Stored);
    for (index, entry) in archive.entries.iter().enumerate() {
        job.check_cancelled()?;
        if entry.is_media {
            writer.start_file(&entry.name, options).map_err(to_corrupt)?;
        } else if is_page_part(&entry.name, format) {
            // Reading verifies the checksum. The part is stored uncompressed, so it is inflated only once.
            let mut content = Vec::new();
            archive.zip.by_index(index).map_err(to_corrupt)?.read_to_end(&mut content).map_err(to_corrupt)?;
            writer.start_file(&entry.name, options).map_err(to_corrupt)?;
            let marked_content = mark_slides(&entry.name, &content, format);
            writer
                .write_all(marked_content.as_ref().map_or(&content, |text| text.as_bytes()))
                .map_err(to_corrupt)?;
        } else {
            writer.raw_copy_file(archive.zip.by_index_raw(index).map_err(to_corrupt)?).map_err(to_corrupt)?;
        }
    }
    Ok(Some(writer.finish().map_err(to_corrupt)?.into_inner()))
}

fn is_page_part(name: &str, format: Format) -> bool {
    match format {
        Format::Pptx => name.starts_with("ppt/slides/") && !name.ends_with('/'),
        Format::Odp => name == "content.xml",
        Format::Epub => name.ends_with("html") || name.ends_with(".htm"),
        _ => false,
    }
}

fn mark_slides(name: &str, content: &[u8], format: Format) -> Option<String> {
    match format {
        // anydoc emits an anchor at the start of each slide that a link targets, so each slide links to itself.
        Format::Pptx => {
            let slide_name = get_pptx_slide_name(name)?;
            let self_link = format!(
                r#"<Relationship Id="slideStart" Target="{slide_name}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/slide"/></Relationships>"#
            );
            Some(str::from_utf8(content).ok()?.replacen("</Relationships>", &self_link, 1))
        }
        Format::Odp => {
            let marker_slide = format!(
                "<draw:page><draw:rect><text:p>{SLIDE_MARKER}</text:p></draw:rect></draw:page><draw:page "
            );
            Some(str::from_utf8(content).ok()?.replace("<draw:page ", &marker_slide))
        }
        _ => None,
    }
}

/// Returns "slide1.xml" for the part "ppt/slides/_rels/slide1.xml.rels".
fn get_pptx_slide_name(part_name: &str) -> Option<&str> {
    part_name.strip_prefix(PPTX_SLIDE_RELATIONSHIPS_DIRECTORY)?.strip_suffix(".rels")
}
