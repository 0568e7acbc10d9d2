//! Summaries of measurements.

/// Returns the lower median, or `None` when `values` is empty.
pub fn compute_median(values: impl IntoIterator<Item = f32>) -> Option<f32> {
    let mut values: Vec<f32> = values.into_iter().collect();
    let index = values.len().checked_sub(1)? / 2;
    Some(*values.select_nth_unstable_by(index, f32::total_cmp).1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn median_of_an_even_count_is_the_lower_middle_value() {
        assert_eq!(compute_median([4.0, 1.0, 3.0, 2.0]), Some(2.0));
    }
}
