//! Prints the words, rules and shapes of a PDF's pages: `dump_page FILE [PAGE_NUMBER]`.

use std::error::Error;
use std::io::{Write, stdout};
use std::path::Path;

use plainleaf_model::{Job, PageContent, Rect, Word};
use plainleaf_pdf::{PageReader, PdfFile};

fn main() -> Result<(), Box<dyn Error>> {
    let arguments: Vec<String> = std::env::args().collect();
    let file =
        PdfFile::open(Path::new(arguments.get(1).ok_or("usage: dump_page FILE [PAGE_NUMBER]")?), None)?;
    let page_number: Option<usize> = arguments.get(2).map(|text| text.parse()).transpose()?;
    let job = Job::default();
    let mut reader = PageReader::new(&file, &job);
    let mut output = stdout().lock();
    for page_index in
        (0..file.get_page_count()).filter(|index| page_number.is_none_or(|number| number == index + 1))
    {
        let page = reader.read_page(page_index)?;
        let content = &page.content;
        writeln!(output, "page {} {}x{} {:?}", page_index + 1, content.width, content.height, page.method)?;
        for word in &content.words {
            writeln!(output, "word  {}", format_word(content, word))?;
        }
        for rule in &content.rules {
            writeln!(output, "rule  {}", format_rect(&rule.bounds))?;
        }
        for shape in &content.shapes {
            writeln!(output, "shape {} {:x?}", format_rect(&shape.bounds), shape.kind)?;
        }
    }
    Ok(())
}

fn format_rect(bounds: &Rect) -> String {
    format!("{:6.1} {:6.1} {:6.1} {:6.1}", bounds.left, bounds.top, bounds.right, bounds.bottom)
}

fn format_word(content: &PageContent, word: &Word) -> String {
    let attributes = [
        word.style.is_bold.then(|| "bold".to_owned()),
        word.style.is_italic.then(|| "italic".to_owned()),
        word.style.is_code.then(|| "code".to_owned()),
        word.is_attached.then(|| "attached".to_owned()),
        (word.quarter_turns != 0).then(|| format!("turns={}", word.quarter_turns)),
        (word.color != 0).then(|| format!("#{:06x}", word.color)),
        word.link_index.map(|index| content.links[usize::from(index)].clone()),
        word.tag.map(|tag| format!("{:?}#{}", tag.role, tag.element_id)),
    ];
    let attributes: Vec<String> = attributes.into_iter().flatten().collect();
    let (bounds, text) = (format_rect(&word.bounds), content.get_word_text(word));
    format!("{bounds} {:4.1}pt {:08x} {text}\t{}", word.font_size, word.font_id, attributes.join(" "))
}
