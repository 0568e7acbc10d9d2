//! Images, form XObjects and annotation appearances.

use std::rc::Rc;

use hayro_syntax::object::{Dict, Name, ObjRef, Stream};
use hayro_syntax::page::Resources;
use plainleaf_model::Result;

use super::caches::{Form, XObject};
use super::state::GraphicsState;
use super::{Scope, Walker};
use crate::limits::{MAX_FORM_DEPTH, check_limit};
use crate::matrix::{Matrix, intersect_rects};
use crate::syntax::Operand;

impl<'a> Walker<'a, '_> {
    /// `matrix` maps the appearance, after its own `Matrix`, to the displayed page.
    pub fn draw_appearance(&mut self, appearance: &Stream<'a>, matrix: Matrix) -> Result<()> {
        let mut form = Form::read(appearance, &mut self.caches.decoder)?;
        // A field scrolls, so the part of its value outside the box is content too.
        form.bounding_box = None;
        self.state = GraphicsState::new(matrix, self.page_bounds);
        self.draw_form(&form, &Resources::new(Dict::empty()))
    }

    pub(super) fn draw_xobject(&mut self, operands: &[Operand], scope: &Scope<'a, '_>) -> Result<()> {
        let name = operands.last().and_then(|operand| operand.to_name());
        let Some(reference) = name.and_then(|name| scope.resources.x_objects.get_ref(name)) else {
            return Ok(());
        };
        // Viewers skip a form that draws itself.
        if self.marked_content.is_hidden || self.active_forms.contains(&reference) {
            return Ok(());
        }
        match &*self.load_xobject(reference)? {
            XObject::Image { is_mask } => self.draw_image(*is_mask),
            XObject::Form(form) => {
                self.active_forms.push(reference);
                check_limit(self.active_forms.len(), MAX_FORM_DEPTH)?;
                self.draw_form(form, scope.resources)?;
                self.active_forms.pop();
            }
            XObject::Hidden => {}
        }
        Ok(())
    }

    fn load_xobject(&mut self, reference: ObjRef) -> Result<Rc<XObject<'a>>> {
        if let Some(xobject) = self.caches.xobjects.get(&reference) {
            return Ok(Rc::clone(xobject));
        }
        let Some(stream) = self.file.pdf.xref().get::<Stream>(reference.into()) else {
            self.damage.has_missing_resource = true;
            return Ok(Rc::new(XObject::Hidden));
        };
        let dictionary = stream.dict();
        let xobject = Rc::new(match dictionary.get::<Name>("Subtype").as_deref() {
            _ if !self.file.get_optional_content().is_object_visible(dictionary) => XObject::Hidden,
            Some(b"Image") => XObject::Image { is_mask: dictionary.get("ImageMask").unwrap_or(false) },
            Some(b"PS") => XObject::Hidden,
            _ => {
                let form = Form::read(&stream, &mut self.caches.decoder)?;
                self.caches.form_bytes += form.content.len();
                XObject::Form(Box::new(form))
            }
        });
        self.caches.xobjects.insert(reference, Rc::clone(&xobject));
        Ok(xobject)
    }

    fn draw_form(&mut self, form: &Form<'a>, outer_resources: &Resources<'a>) -> Result<()> {
        self.damage.integrity = self.damage.integrity.max(form.integrity);
        let outer_state = (self.state, self.text_matrix, self.line_matrix);
        self.state.matrix = form.matrix.concatenate(&self.state.matrix);
        if let Some(bounding_box) = form.bounding_box {
            self.state.clip =
                intersect_rects(&self.state.clip, &self.state.matrix.transform_box(bounding_box));
        }
        self.run_content(
            &form.content,
            form.resources.as_ref().unwrap_or(outer_resources),
            form.parents_key,
        )?;
        (self.state, self.text_matrix, self.line_matrix) = outer_state;
        Ok(())
    }
}
