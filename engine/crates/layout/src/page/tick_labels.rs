//! Joins the numbers along a chart's vertical axis, each of which would otherwise be a paragraph.

use crate::element::{Content, Element};
use crate::text_edits::append_wrapped;

/// Three numbers can be evenly spaced by chance.
const MIN_TICK_COUNT: usize = 4;
/// Allows for the binary rounding of decimal fractions. It is a share of the step.
const STEP_TOLERANCE: f64 = 1e-6;

pub fn join_tick_labels(elements: &mut Vec<Element>) {
    let mut start = 0;
    while start < elements.len() {
        let tick_count = count_ticks(&elements[start..]);
        if tick_count >= MIN_TICK_COUNT {
            let later_ticks: Vec<Element> = elements.drain(start + 1..start + tick_count).collect();
            later_ticks.into_iter().for_each(|tick| append_tick(&mut elements[start], tick));
        }
        start += 1;
    }
}

/// Returns how many of the leading `elements` are numbers that fall in equal steps, as an axis does from the top.
fn count_ticks(elements: &[Element]) -> usize {
    let mut values = elements.iter().map_while(parse_tick);
    let (Some(first), Some(second)) = (values.next(), values.next()) else { return 0 };
    let step = first - second;
    let is_on_scale = |(value, index): &(f64, u32)| {
        (first - step * f64::from(*index) - value).abs() < STEP_TOLERANCE * step
    };
    2 + values.zip(2..).take_while(is_on_scale).count()
}

/// Reads a number with its currency or unit symbol, such as "$1,500", "0.5", "40%" or "8K".
fn parse_tick(element: &Element) -> Option<f64> {
    let text = element.as_paragraph()?.text.text.trim_matches(['$', '€', '£', '%', 'K', 'M', 'k']);
    text.starts_with(|first: char| first.is_ascii_digit() || first == '-')
        .then(|| text.replace(',', "").parse().ok())?
}

fn append_tick(axis: &mut Element, tick: Element) {
    axis.bounds = axis.bounds.union(&tick.bounds);
    if let (Content::Paragraph(labels), Content::Paragraph(label)) = (&mut axis.content, tick.content) {
        append_wrapped(&mut labels.text, label.text);
    }
}
