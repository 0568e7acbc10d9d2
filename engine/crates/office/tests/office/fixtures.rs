//! Builds minimal packages of each format.

use std::io::{Cursor, Write};

use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, ZipWriter};

pub type Parts = Vec<(String, String)>;

const RELATIONSHIPS: &str = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

pub fn create_part(name: &str, content: &str) -> (String, String) {
    (name.to_owned(), content.to_owned())
}

/// Parts are stored uncompressed, so that a test can find and damage their content.
pub fn create_zip(parts: &Parts) -> Vec<u8> {
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for (name, content) in parts {
        writer
            .start_file(name, SimpleFileOptions::default().compression_method(CompressionMethod::Stored))
            .unwrap();
        writer.write_all(content.as_bytes()).unwrap();
    }
    writer.finish().unwrap().into_inner()
}

/// Each target is a type name and a path or URL. Identifiers are "r0", "r1" and so on.
pub fn create_relationships(name: &str, targets: &[(&str, String)]) -> (String, String) {
    let entries: String = targets.iter().enumerate().map(|(index, (type_name, target))| {
        let mode = if target.starts_with("http") { "External" } else { "Internal" };
        format!(r#"<Relationship Id="r{index}" Type="{RELATIONSHIPS}/{type_name}" Target="{target}" TargetMode="{mode}"/>"#)
    }).collect();
    let namespace = "http://schemas.openxmlformats.org/package/2006/relationships";
    create_part(name, &format!(r#"<Relationships xmlns="{namespace}">{entries}</Relationships>"#))
}

/// The styles are "Title" and "Heading1". List 1 is numbered "3.", "4.", with "(a)" below.
pub fn create_docx(body: &str) -> Vec<u8> {
    let wrap = |name: &str, content: &str| {
        let namespace = "http://schemas.openxmlformats.org/wordprocessingml/2006/main";
        let markup =
            format!(r#"<w:{name} xmlns:w="{namespace}" xmlns:r="{RELATIONSHIPS}">{content}</w:{name}>"#);
        create_part(&format!("word/{name}.xml"), &markup)
    };
    let styles = r#"<w:style w:type="paragraph" w:styleId="Title"><w:name w:val="Title"/></w:style>
        <w:style w:type="paragraph" w:styleId="Heading1"><w:name w:val="heading 1"/></w:style>"#;
    let numbering = r#"<w:abstractNum w:abstractNumId="0">
        <w:lvl w:ilvl="0"><w:start w:val="3"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/></w:lvl>
        <w:lvl w:ilvl="1"><w:start w:val="1"/><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="(%2)"/></w:lvl>
        </w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>"#;
    let footnotes = r#"<w:footnote w:id="2"><w:p><w:r><w:t>Later note</w:t></w:r></w:p></w:footnote>
        <w:footnote w:id="3"><w:p><w:r><w:t>Earlier note</w:t></w:r></w:p></w:footnote>"#;
    create_zip(&vec![
        wrap("document", &format!("<w:body>{body}</w:body>")),
        wrap("styles", styles),
        wrap("numbering", numbering),
        wrap("footnotes", if body.contains("footnoteReference") { footnotes } else { "" }),
        create_relationships(
            "word/_rels/document.xml.rels",
            &[("hyperlink", "https://example.com/".to_owned())],
        ),
    ])
}

pub fn create_word_paragraph(properties: &str, text: &str) -> String {
    format!("<w:p><w:pPr>{properties}</w:pPr><w:r><w:t>{text}</w:t></w:r></w:p>")
}

/// Each slide has one text box. The first slide has a speaker note.
pub fn create_pptx(slide_texts: &[&str]) -> Vec<u8> {
    let namespaces = format!(
        r#"xmlns:p="http://schemas.openxmlformats.org/presentationml/2006/main" xmlns:r="{RELATIONSHIPS}"
        xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main""#
    );
    let create_page = |root: &str, text: &str| {
        let shape = format!("<p:sp><p:txBody><a:p><a:r><a:t>{text}</a:t></a:r></a:p></p:txBody></p:sp>");
        format!("<p:{root} {namespaces}><p:cSld><p:spTree>{shape}</p:spTree></p:cSld></p:{root}>")
    };
    let mut parts = vec![create_part("ppt/notes.xml", &create_page("notes", "Speaker note"))];
    let (mut slide_list, mut targets) = (String::new(), Vec::new());
    for (index, text) in slide_texts.iter().enumerate() {
        slide_list += &format!(r#"<p:sldId r:id="r{index}"/>"#);
        targets.push(("slide", format!("slides/slide{index}.xml")));
        parts.push((format!("ppt/slides/slide{index}.xml"), create_page("sld", text)));
        let notes = Vec::from_iter((index == 0).then(|| ("notesSlide", "../notes.xml".to_owned())));
        parts.push(create_relationships(&format!("ppt/slides/_rels/slide{index}.xml.rels"), &notes));
    }
    let presentation =
        format!("<p:presentation {namespaces}><p:sldIdLst>{slide_list}</p:sldIdLst></p:presentation>");
    parts.push(create_part("ppt/presentation.xml", &presentation));
    parts.push(create_relationships("ppt/_rels/presentation.xml.rels", &targets));
    create_zip(&parts)
}

/// `kind` is "text", "spreadsheet" or "presentation".
pub fn create_open_document(kind: &str, body: &str) -> Vec<u8> {
    let namespaces = [("office", "office"), ("text", "text"), ("table", "table"), ("draw", "drawing")]
        .map(|(prefix, name)| {
            format!(r#" xmlns:{prefix}="urn:oasis:names:tc:opendocument:xmlns:{name}:1.0""#)
        })
        .concat();
    let content = format!(
        "<office:document-content{namespaces}><office:body><office:{kind}>{body}</office:{kind}></office:body></office:document-content>"
    );
    let media_type = format!("application/vnd.oasis.opendocument.{kind}");
    create_zip(&vec![create_part("mimetype", &media_type), create_part("content.xml", &content)])
}

pub fn list_epub_parts() -> Parts {
    let package = r#"<package><metadata><title>The Book</title></metadata>
        <manifest><item id="a" href="a.xhtml"/><item id="b" href="b.xhtml"/></manifest>
        <spine><itemref idref="a"/><itemref idref="b"/></spine></package>"#;
    vec![
        create_part("mimetype", "application/epub+zip"),
        create_part("META-INF/container.xml", r#"<container><rootfile full-path="book.opf"/></container>"#),
        create_part("book.opf", package),
        create_part("a.xhtml", "<html><body><h1>One</h1><p>First</p></body></html>"),
        create_part("b.xhtml", "<html><body><h1>Two</h1><p>Second</p></body></html>"),
    ]
}

/// Each sheet is its attributes in the workbook and its content. Cell style 1 has `format_code`.
pub fn list_xlsx_parts(sheets: &[(&str, &str)], format_code: &str) -> Parts {
    let (mut parts, mut sheet_list, mut targets) = (Vec::new(), String::new(), Vec::new());
    for (index, (attributes, content)) in sheets.iter().enumerate() {
        sheet_list += &format!(r#"<sheet {attributes} r:id="r{index}"/>"#);
        targets.push(("worksheet", format!("worksheets/sheet{index}.xml")));
        parts.push((format!("xl/worksheets/sheet{index}.xml"), format!("<worksheet>{content}</worksheet>")));
    }
    let styles = format!(
        r#"<styleSheet><numFmts><numFmt numFmtId="164" formatCode='{format_code}'/></numFmts>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>"#
    );
    let strings =
        "<sst><si><r><t>R&amp;D_x000D_</t></r><r><t> plan</t></r><rPh><t>guide</t></rPh></si></sst>";
    parts.extend([
        create_part("xl/workbook.xml", &format!("<workbook><sheets>{sheet_list}</sheets></workbook>")),
        create_relationships("xl/_rels/workbook.xml.rels", &targets),
        create_part("xl/styles.xml", &styles),
        create_part("xl/sharedStrings.xml", strings),
    ]);
    parts
}
