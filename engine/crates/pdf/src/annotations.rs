//! Link areas, and the annotations that show text on the page: filled form fields, text boxes and stamps.

use hayro_syntax::object::{Array, Dict, Name, Object, Stream, String as PdfString};
use plainleaf_model::{Rect, Result};

use crate::content::Walker;
use crate::limits::MAX_TREE_DEPTH;
use crate::matrix::Matrix;
use crate::optional_content::OptionalContent;
use crate::text_string::decode_text_string;

const HIDDEN_FLAG: u32 = 1 << 1;
const NO_VIEW_FLAG: u32 = 1 << 5;
const PASSWORD_FIELD_FLAG: u32 = 1 << 13;
const PUSH_BUTTON_FIELD_FLAG: u32 = 1 << 16;
/// Bounds the cost of matching words to links. Further links keep their text and lose their target.
const MAX_LINK_COUNT: usize = 2000;

pub struct LinkArea {
    pub bounds: Rect,
    pub link_index: u16,
}

#[derive(Default)]
pub struct PageLinks {
    pub urls: Vec<String>,
    pub areas: Vec<LinkArea>,
}

pub struct AnnotationReader<'a> {
    pub optional_content: &'a OptionalContent,
    pub page_matrix: Matrix,
    /// The form's `NeedAppearances` flag: the stored appearances of its fields may be out of date.
    pub are_appearances_stale: bool,
}

impl AnnotationReader<'_> {
    /// Draws the annotations that show text with `walker`, and returns the links.
    pub fn read_annotations<'a>(
        &self,
        annotations: &Array<'a>,
        walker: &mut Walker<'a, '_>,
    ) -> Result<PageLinks> {
        let mut links = PageLinks::default();
        for annotation in annotations.filter_iter::<Dict>() {
            match annotation.get::<Name>("Subtype").as_deref() {
                Some(b"Link") => self.read_link(&annotation, &mut links),
                Some(b"Widget") if self.is_visible(&annotation) => self.draw_field(&annotation, walker)?,
                Some(b"FreeText" | b"Stamp") if self.is_visible(&annotation) => {
                    let is_text_box = annotation.get::<Name>("Subtype").as_deref() == Some(b"FreeText");
                    let contents = read_text(annotation.get("Contents")).filter(|_| is_text_box);
                    self.draw_appearance_or_text(&annotation, contents, walker)?;
                }
                _ => {}
            }
        }
        Ok(links)
    }

    fn is_visible(&self, annotation: &Dict) -> bool {
        annotation.get::<u32>("F").unwrap_or(0) & (HIDDEN_FLAG | NO_VIEW_FLAG) == 0
            && self.optional_content.is_object_visible(annotation)
    }

    fn read_bounds(&self, annotation: &Dict) -> Option<Rect> {
        Some(self.page_matrix.transform_box(annotation.get("Rect")?))
    }

    fn read_link(&self, annotation: &Dict, links: &mut PageLinks) {
        let Some(url) = annotation.get::<Dict>("A").and_then(|action| action.get::<PdfString>("URI")) else {
            return;
        };
        let url = String::from_utf8_lossy(&url).trim_matches(|character: char| character <= ' ').to_owned();
        if url.is_empty() || links.areas.len() >= MAX_LINK_COUNT {
            return;
        }
        if links.urls.last() != Some(&url) {
            links.urls.push(url);
        }
        let link_index = (links.urls.len() - 1) as u16;
        // A link that wraps has one quadrilateral a line, and its `Rect` covers those lines in full.
        let coordinates: Vec<f32> =
            annotation.get::<Array>("QuadPoints").iter().flat_map(Array::iter::<f32>).collect();
        let quadrilaterals = coordinates.as_chunks::<8>().0;
        if quadrilaterals.len() < 2 {
            links.areas.extend(self.read_bounds(annotation).map(|bounds| LinkArea { bounds, link_index }));
            return;
        }
        for &[x0, y0, x1, y1, x2, y2, x3, y3] in quadrilaterals.iter().take(MAX_LINK_COUNT) {
            let first_edge = self.page_matrix.transform_box([x0, y0, x1, y1]);
            let bounds = first_edge.union(&self.page_matrix.transform_box([x2, y2, x3, y3]));
            links.areas.push(LinkArea { bounds, link_index });
        }
    }

    fn draw_field<'a>(&self, widget: &Dict<'a>, walker: &mut Walker<'a, '_>) -> Result<()> {
        let flags = find_field_entry(widget, "Ff").and_then(Object::into_i32).unwrap_or(0) as u32;
        let field_type = find_field_entry(widget, "FT").and_then(Object::into_name);
        let Some(bounds) = self.read_bounds(widget) else { return Ok(()) };
        match field_type.as_deref() {
            Some(b"Btn") if flags & PUSH_BUTTON_FIELD_FLAG != 0 => Ok(()),
            Some(b"Btn") => {
                let state = widget.get::<Name>("AS").or_else(|| find_field_entry(widget, "V")?.into_name());
                let is_checked = state.is_some_and(|state| !state.is_empty() && &*state != b"Off");
                walker.draw_plain_text(if is_checked { "☒" } else { "☐" }, bounds)
            }
            Some(b"Tx") if flags & PASSWORD_FIELD_FLAG != 0 => Ok(()),
            _ => match read_text(find_field_entry(widget, "V")) {
                // A choice field stores an export value, and only its appearance has the displayed one.
                Some(value) if self.are_appearances_stale && field_type.as_deref() == Some(b"Tx") => {
                    walker.draw_plain_text(&value, bounds)
                }
                value => self.draw_appearance_or_text(widget, value, walker),
            },
        }
    }

    /// Draws the normal appearance, and `text` when the appearance is missing or shows no characters.
    fn draw_appearance_or_text<'a>(
        &self,
        annotation: &Dict<'a>,
        text: Option<String>,
        walker: &mut Walker<'a, '_>,
    ) -> Result<()> {
        let Some(bounds) = self.read_bounds(annotation) else { return Ok(()) };
        let glyph_count = walker.get_glyph_count();
        if let Some(appearance) = annotation.get::<Dict>("AP").and_then(|streams| streams.get::<Stream>("N"))
            && let Some(matrix) = compute_appearance_matrix(annotation, &appearance)
        {
            walker.draw_appearance(&appearance, matrix.concatenate(&self.page_matrix))?;
        }
        match text {
            Some(text) if walker.get_glyph_count() == glyph_count => walker.draw_plain_text(&text, bounds),
            _ => Ok(()),
        }
    }
}

/// Returns the transform that fits the appearance's box to the annotation's rectangle.
fn compute_appearance_matrix(annotation: &Dict, appearance: &Stream) -> Option<Matrix> {
    let target = Matrix::IDENTITY.transform_box(annotation.get("Rect")?);
    let form_matrix = appearance.dict().get("Matrix").map_or(Matrix::IDENTITY, Matrix);
    let source = form_matrix.transform_box(appearance.dict().get("BBox")?);
    let (x_scale, y_scale) = (target.width() / source.width(), target.height() / source.height());
    Some(Matrix([
        x_scale,
        0.0,
        0.0,
        y_scale,
        target.left - source.left * x_scale,
        target.top - source.top * y_scale,
    ]))
}

/// Looks `key` up in a widget and then in the fields above it.
fn find_field_entry<'a>(widget: &Dict<'a>, key: &str) -> Option<Object<'a>> {
    std::iter::successors(Some(widget.clone()), |field| field.get("Parent"))
        .take(MAX_TREE_DEPTH)
        .find_map(|field| field.get(key))
}

/// A list box with several selected options has an array of strings.
fn read_text(value: Option<Object>) -> Option<String> {
    match value? {
        Object::Array(options) => Some(
            options
                .iter::<PdfString>()
                .map(|option| decode_text_string(&option))
                .collect::<Vec<_>>()
                .join(", "),
        ),
        value => Some(decode_text_string(&value.into_string()?)),
    }
}
