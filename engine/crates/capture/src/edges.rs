use crate::paper_map::PaperMap;

/// The slope of a step of about 3% in whiteness: paper on a pale desk.
const MIN_SLOPE: f32 = 0.008;
/// The blurred step of an edge ends this many pixels from it.
const STEP_RADIUS: usize = 3;
/// Paper is about the whitest thing near its edge. A patterned cloth has edges between its darker tones too.
const NEIGHBORHOOD_RADIUS: usize = 10;
/// A difference of about 20% in whiteness, which is more than uneven light causes within that radius.
const MAX_WHITENESS_DEFICIT: f32 = 0.2;

/// A pixel where whiteness changes fastest, and whose whiter side may be paper.
#[derive(Debug, Clone, Copy)]
pub struct Edge {
    /// The unit vector toward the whiter side.
    pub normal: (f32, f32),
    pub slope: f32,
}

pub struct EdgeMap {
    pub width: usize,
    pub height: usize,
    edges: Vec<Option<Edge>>,
}

impl EdgeMap {
    pub fn from_paper_map(map: &PaperMap) -> Self {
        let PaperMap { width, height, ref values } = *map;
        let interior = || {
            (1..height.saturating_sub(1))
                .flat_map(|y| (1..width.saturating_sub(1)).map(move |x| y * width + x))
        };
        let mut gradients = vec![(0.0, 0.0); values.len()];
        for index in interior() {
            let across = values[index + 1] - values[index - 1];
            let down = values[index + width] - values[index - width];
            gradients[index] = (across / 2.0, down / 2.0);
        }
        let slopes: Vec<f32> = gradients.iter().map(|(x, y)| x.hypot(*y)).collect();

        let [step_tops, neighborhood_tops] =
            [STEP_RADIUS, NEIGHBORHOOD_RADIUS].map(|radius| map.find_local_maxima(radius));
        let may_border_paper = |index: usize| {
            slopes[index] >= MIN_SLOPE && neighborhood_tops[index] - step_tops[index] <= MAX_WHITENESS_DEFICIT
        };

        let mut edges = vec![None; values.len()];
        for index in interior().filter(|&index| may_border_paper(index)) {
            let slope = slopes[index];
            let normal = (gradients[index].0 / slope, gradients[index].1 / slope);
            let step =
                (normal.1.round() as isize * width as isize + normal.0.round() as isize).unsigned_abs();
            if slope >= slopes[index + step] && slope > slopes[index - step] {
                edges[index] = Some(Edge { normal, slope });
            }
        }
        Self { width, height, edges }
    }

    pub fn get_diagonal(&self) -> f32 {
        (self.width as f32).hypot(self.height as f32)
    }

    /// Returns the edge at the pixel nearest to `(x, y)`.
    pub fn get_edge(&self, x: f32, y: f32) -> Option<Edge> {
        let (column, row) = (x.round(), y.round());
        let is_inside =
            (0.0..self.width as f32).contains(&column) && (0.0..self.height as f32).contains(&row);
        if is_inside { self.edges[row as usize * self.width + column as usize] } else { None }
    }

    /// Yields each edge with its `(x, y)`.
    pub fn iter(&self) -> impl Iterator<Item = ((f32, f32), Edge)> {
        let locate = |index: usize| ((index % self.width) as f32, (index / self.width) as f32);
        self.edges.iter().enumerate().filter_map(move |(index, edge)| Some((locate(index), (*edge)?)))
    }
}
