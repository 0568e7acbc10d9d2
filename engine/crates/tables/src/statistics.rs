//! Summaries of measurements.

/// Returns the lower median, or `None` when `values` is empty.
pub fn compute_median(values: impl IntoIterator<Item = f32>) -> Option<f32> {
    let mut values: Vec<f32> = values.into_iter().collect();
    let index = values.len().checked_sub(1)? / 2;
    Some(*values.select_nth_unstable_by(index, f32::total_cmp).1)
}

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
    fn median_of_an_even_count_is_the_lower_middle_value() {
        assert_eq!(compute_median([4.0, 1.0, 3.0, 2.0]), Some(2.0));
    }

    #[test]
    fn share_of_no_items_is_zero() {
        assert_eq!(compute_share([0; 0], |_| true), 0.0);
    }
}
