/// Returns the value below which `fraction` of the total weight lies. `samples` are `(value, weight)`.
pub(crate) fn find_weighted_quantile(
    samples: impl Iterator<Item = (f32, f32)>,
    fraction: f32,
) -> Option<f32> {
    let mut samples: Vec<_> = samples.filter(|&(value, weight)| value.is_finite() && weight > 0.0).collect();
    samples.sort_by(|first, second| first.0.total_cmp(&second.0));
    let mut remaining_weight = fraction * samples.iter().map(|(_, weight)| weight).sum::<f32>();
    samples.into_iter().find_map(|(value, weight)| {
        remaining_weight -= weight;
        (remaining_weight <= 0.0).then_some(value)
    })
}

pub(crate) fn find_weighted_median(samples: impl Iterator<Item = (f32, f32)>) -> Option<f32> {
    find_weighted_quantile(samples, 0.5)
}
