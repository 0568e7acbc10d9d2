use std::ops::Range;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Hash)]
pub struct TextStyle {
    pub is_bold: bool,
    pub is_italic: bool,
    /// A monospaced font, or inline code.
    pub is_code: bool,
    pub is_strikethrough: bool,
}

/// A byte range of [`RichText::text`] that has a style, a link or both.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Span {
    pub range: Range<usize>,
    pub style: TextStyle,
    pub link: Option<String>,
}

/// Literal text with inline formatting. `spans` are sorted and disjoint, and `\n` is a hard line break.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct RichText {
    pub text: String,
    pub spans: Vec<Span>,
}

impl RichText {
    /// Appends `text`, extending the last span when it is adjacent and has the same `style` and `link`.
    pub fn push(&mut self, text: &str, style: TextStyle, link: Option<&str>) {
        let start = self.text.len();
        self.text.push_str(text);
        let end = self.text.len();
        if start == end || (style == TextStyle::default() && link.is_none()) {
            return;
        }
        match self.spans.last_mut() {
            Some(last) if last.range.end == start && last.style == style && last.link.as_deref() == link => {
                last.range.end = end;
            }
            _ => self.spans.push(Span { range: start..end, style, link: link.map(str::to_owned) }),
        }
    }
}

impl From<&str> for RichText {
    fn from(text: &str) -> Self {
        text.to_owned().into()
    }
}

impl From<String> for RichText {
    fn from(text: String) -> Self {
        Self { text, spans: Vec::new() }
    }
}
