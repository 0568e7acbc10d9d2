//! Straight lines among the edges, by a Hough transform that keeps which side is whiter.

use std::f32::consts::TAU;

use crate::edges::EdgeMap;

const ANGLE_COUNT: usize = 720;
/// An edge votes for the angles within 5 degrees of its own, which is about its error.
const ANGLE_SPREAD: usize = 10;
/// A stronger edge than this counts no more, so that a dark object does not outvote a faint page side.
const FULL_VOTE_SLOPE: f32 = 0.03;
/// The vote of a side that is a twentieth of the photo's diagonal long.
const MIN_VOTE: f32 = 20.0;
const MAX_LINE_COUNT: usize = 32;
/// Two lines that are this parallel, and this near within the photo, are the same edge.
const SAME_LINE_COSINE: f32 = 0.99;
const SAME_LINE_DISTANCE: f32 = 6.0;

pub type Position = (f32, f32);

pub fn dot(left: Position, right: Position) -> f32 {
    left.0 * right.0 + left.1 * right.1
}

/// The positions `p` with `dot(p, normal) == offset`. `normal` points to the whiter side.
#[derive(Debug, Clone, Copy)]
pub struct Line {
    pub normal: Position,
    pub offset: f32,
}

impl Line {
    /// The unit vector that runs clockwise around the whiter side.
    pub fn get_direction(&self) -> Position {
        (self.normal.1, -self.normal.0)
    }

    /// Positive on the whiter side.
    pub fn get_distance(&self, position: Position) -> f32 {
        dot(position, self.normal) - self.offset
    }

    /// `other` must not be parallel.
    pub fn intersect(&self, other: &Self) -> Position {
        let determinant = self.normal.0 * other.normal.1 - self.normal.1 * other.normal.0;
        (
            (self.offset * other.normal.1 - other.offset * self.normal.1) / determinant,
            (other.offset * self.normal.0 - self.offset * other.normal.0) / determinant,
        )
    }
}

#[derive(Clone, Copy, Default)]
struct Tally {
    vote: f32,
    /// The sum of the voters' positions, weighted by their votes.
    position_sum: Position,
}

/// Returns the best supported lines, strongest first.
pub fn find_lines(edges: &EdgeMap) -> Vec<Line> {
    let normals: Vec<Position> = (0..ANGLE_COUNT)
        .map(|index| index as f32 * TAU / ANGLE_COUNT as f32)
        .map(|angle| (angle.cos(), angle.sin()))
        .collect();
    let max_offset = edges.get_diagonal().ceil();
    let offset_count = max_offset as usize * 2 + 2;

    let mut tallies = vec![Tally::default(); ANGLE_COUNT * offset_count];
    for (position, edge) in edges.iter() {
        let turn = edge.normal.1.atan2(edge.normal.0) / TAU + 1.0;
        let nearest_index = (turn * ANGLE_COUNT as f32).round() as usize;
        let vote = (edge.slope / FULL_VOTE_SLOPE).min(1.0);
        for angle_index in
            (nearest_index - ANGLE_SPREAD..=nearest_index + ANGLE_SPREAD).map(|index| index % ANGLE_COUNT)
        {
            // Both neighbouring offsets get the vote, so that a line between them is not split.
            let first_index =
                angle_index * offset_count + (dot(position, normals[angle_index]) + max_offset) as usize;
            for tally in &mut tallies[first_index..first_index + 2] {
                tally.vote += vote;
                tally.position_sum.0 += position.0 * vote;
                tally.position_sum.1 += position.1 * vote;
            }
        }
    }

    let mut candidates: Vec<(usize, &Tally)> =
        tallies.iter().enumerate().filter(|(_, tally)| tally.vote >= MIN_VOTE).collect();
    candidates.sort_by(|left, right| right.1.vote.total_cmp(&left.1.vote));

    let mut lines: Vec<Line> = Vec::new();
    for (index, tally) in candidates {
        let normal = normals[index / offset_count];
        let center = (tally.position_sum.0 / tally.vote, tally.position_sum.1 / tally.vote);
        let is_known = lines.iter().any(|line| {
            dot(line.normal, normal) > SAME_LINE_COSINE
                && line.get_distance(center).abs() < SAME_LINE_DISTANCE
        });
        if !is_known {
            lines.push(Line { normal, offset: dot(center, normal) });
        }
        if lines.len() == MAX_LINE_COUNT {
            break;
        }
    }
    lines
}
