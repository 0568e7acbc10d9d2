//! Tests of each layout stage, on pages that [`test_page::TestPage`] typesets.

mod code;
mod continuation;
mod figure_labels;
mod formulas;
mod furniture;
mod headings;
mod hyphens;
mod leading_rows;
mod lines;
mod lists;
mod long_documents;
mod paragraphs;
mod properties;
mod reading_order;
mod tables;
mod test_page;
mod tick_labels;
