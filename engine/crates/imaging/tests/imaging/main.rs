mod render;
mod scan;
mod support;
