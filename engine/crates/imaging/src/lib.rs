//! Renders pages, rectifies photos and converts OCR output for layout.
