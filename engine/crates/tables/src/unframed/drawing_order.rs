//! Tells from the drawing order whether two columns were written row by row.

use plainleaf_model::compute_median;

use crate::page::{Line, PageIndex, Phrase};
use crate::statistics::compute_share;

/// Below this interleaving, only a stray phrase such as a page number is out of column order.
pub const MAX_COLUMN_ORDER_INTERLEAVING: f32 = 0.2;
/// Above this interleaving, most of the text alternates between the sides.
pub const MIN_ROW_ORDER_INTERLEAVING: f32 = 0.5;

/// Returns how evenly the drawing order alternates between the two sides of `x`, from 0 to 1.
/// A table is drawn row by row, which gives nearly 1. A page is drawn column by column, which gives nearly 0.
pub fn measure_interleaving(page: &PageIndex, lines: &[Line], x: f32) -> f32 {
    let get_order = |phrase: &Phrase| page.get_word_indexes(phrase)[0] as f32;
    let neighbors: Vec<_> = lines.iter().map(|line| line.find_neighbors(x)).collect();
    // A sparse column is unbalanced, but each of its entries directly follows its left neighbor.
    let pairs = neighbors.iter().filter_map(|(before, after)| before.zip(*after));
    let adjacent_share = compute_share(pairs, |(before, after)| {
        get_order(before) + before.word_count() as f32 == get_order(after)
    });
    if adjacent_share > MIN_ROW_ORDER_INTERLEAVING {
        return adjacent_share;
    }
    let left: Vec<f32> = neighbors.iter().filter_map(|(before, _)| before.map(get_order)).collect();
    let right: Vec<f32> = neighbors.iter().filter_map(|(_, after)| after.map(get_order)).collect();
    measure_balance(&left, &right).max(measure_balance(&right, &left)).max(adjacent_share)
}

/// Returns 1 when half of `orders` precede the median of `other_orders`, and 0 when all or none do.
fn measure_balance(orders: &[f32], other_orders: &[f32]) -> f32 {
    let median = compute_median(other_orders.iter().copied()).unwrap_or(0.0);
    let share = compute_share(orders, |&order| order < median);
    2.0 * share.min(1.0 - share)
}
