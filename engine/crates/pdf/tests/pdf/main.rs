//! Reads small generated PDF files through the crate's public interface.

mod annotations;
mod builder;
mod damage;
mod document;
mod encryption;
mod fonts;
mod graphics;
mod limits;
mod properties;
mod routing;
mod visibility;
mod words;
