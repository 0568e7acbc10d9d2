//! Reads words, rules and images from PDF pages.
