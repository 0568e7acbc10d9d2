//! Divides the pages among the threads. A thread that reads what another has written waits for its cache lines,
//! so every pass over all elements runs in parallel, and halves the page range as the page readers do.

use rayon::prelude::*;

use crate::element::{PageLayout, Zone};

/// A shorter document takes less time than waking the worker threads.
pub const MIN_PARALLEL_PAGE_COUNT: usize = 16;

pub fn iterate_pages(pages: &[PageLayout]) -> impl IndexedParallelIterator<Item = &PageLayout> {
    pages.par_iter().with_min_len(MIN_PARALLEL_PAGE_COUNT)
}

pub fn iterate_pages_mut(pages: &mut [PageLayout]) -> impl IndexedParallelIterator<Item = &mut PageLayout> {
    pages.par_iter_mut().with_min_len(MIN_PARALLEL_PAGE_COUNT)
}

/// Yields independent runs of pages: no paragraph, table or list continues on a page that starts with a heading.
pub fn iterate_sections(pages: &mut [PageLayout]) -> impl ParallelIterator<Item = &mut [PageLayout]> {
    let is_short = pages.len() < MIN_PARALLEL_PAGE_COUNT;
    pages.par_chunk_by_mut(move |_, page| is_short || !starts_with_heading(page))
}

fn starts_with_heading(page: &PageLayout) -> bool {
    page.elements.first().is_some_and(|element| {
        element.zone == Zone::Body
            && element.as_paragraph().is_some_and(|paragraph| paragraph.heading_level.is_some())
    })
}
