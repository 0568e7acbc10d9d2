//! Summaries of measurements.

/// Returns the share of `items` that satisfy `predicate`, or 0 when there are none.
pub fn compute_share<T>(items: impl IntoIterator<Item = T>, mut predicate: impl FnMut(T) -> bool) -> f32 {
    let (mut match_count, mut item_count) = (0, 0);
    for item in items {
        match_count += usize::from(predicate(item));
        item_count += 1;
    }
    match_count as f32 / item_count.max(1) as f32
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn share_of_no_items_is_zero() {
        assert_eq!(compute_share([0; 0], |_| true), 0.0);
    }
}
