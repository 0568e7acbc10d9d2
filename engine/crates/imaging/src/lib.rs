//! Renders PDF pages, and converts what a text recognizer found in an image to the input of layout analysis.
//!
//! A recognizer reports only words and their outlines. Everything else that a text layer states (baselines, font
//! sizes, bold type, bullets, rules and pictures) is measured in the image, so both phones give the same result.

mod bullets;
mod glyph_extent;
mod ink;
mod noise;
mod orientation;
mod placement;
mod recognition;
mod render;
mod rules;
mod run_order;
mod scan;
mod shapes;
mod single_image;
mod statistics;
mod text_runs;
mod typography;

pub use recognition::{DoubtfulWord, PageQuality, Point, RecognizedLine, RecognizedWord};
pub use render::{RenderSize, RenderedPage, render_page};
pub use scan::{Scan, analyze_scan};

pub type GrayImage = plainleaf_bitmap::Bitmap<1>;
