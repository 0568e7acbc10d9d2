//! Hands each page of a document to one worker.

use std::sync::atomic::{AtomicBool, Ordering};

/// Workers start at different indexes and take adjacent pages, which share fonts and are later compared together.
pub struct PageQueue {
    is_taken: Vec<AtomicBool>,
}

impl PageQueue {
    pub fn new(page_count: usize) -> Self {
        Self { is_taken: (0..page_count).map(|_| AtomicBool::new(false)).collect() }
    }

    /// Yields the page indexes that no other worker has taken, from `start_index` on and then from 0.
    pub fn take_from(&self, start_index: usize) -> impl Iterator<Item = usize> {
        (start_index..self.is_taken.len())
            .chain(0..start_index)
            .filter(|&index| !self.is_taken[index].swap(true, Ordering::Relaxed))
    }

    pub fn clear(&self) {
        self.take_from(0).for_each(drop);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_worker_wraps_around_to_the_first_page() {
        assert_eq!(Vec::from_iter(PageQueue::new(4).take_from(2)), [2, 3, 0, 1]);
    }

    #[test]
    fn a_worker_skips_the_pages_that_another_has_taken() {
        let queue = PageQueue::new(4);
        queue.take_from(2).next();
        assert_eq!(Vec::from_iter(queue.take_from(0)), [0, 1, 3]);
    }

    #[test]
    fn clearing_stops_a_running_worker() {
        let queue = PageQueue::new(4);
        let mut page_indexes = queue.take_from(0);
        page_indexes.next();
        queue.clear();
        assert_eq!(page_indexes.next(), None);
    }
}
