use plainleaf_capture::{Corner, Photo, find_corners, rectify_photo};
use plainleaf_model::EngineError;

const WIDTH: usize = 300;
const HEIGHT: usize = 400;
const PAPER: [u8; 3] = [240, 238, 232];
const DARK_DESK: [u8; 3] = [70, 50, 35];
const TILTED_PAGE: [Corner; 4] = create_corners([(0.2, 0.1), (0.85, 0.16), (0.92, 0.9), (0.08, 0.84)]);
const WHOLE_PHOTO: [Corner; 4] = create_corners([(0.0, 0.0), (1.0, 0.0), (1.0, 1.0), (0.0, 1.0)]);

const fn create_corners([a, b, c, d]: [(f32, f32); 4]) -> [Corner; 4] {
    [
        Corner { x: a.0, y: a.1 },
        Corner { x: b.0, y: b.1 },
        Corner { x: c.0, y: c.1 },
        Corner { x: d.0, y: d.1 },
    ]
}

fn is_inside(corners: &[Corner; 4], x: usize, y: usize) -> bool {
    let (x, y) = ((x as f32 + 0.5) / WIDTH as f32, (y as f32 + 0.5) / HEIGHT as f32);
    (0..4).all(|index| {
        let (from, to) = (corners[index], corners[(index + 1) % 4]);
        (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x) >= 0.0
    })
}

fn draw_shape(corners: &[Corner; 4], color: [u8; 3], background: [u8; 3]) -> Photo {
    Photo::from_fn(WIDTH, HEIGHT, |x, y| if is_inside(corners, x, y) { color } else { background })
}

fn draw_page_on(get_desk_color: impl Fn(usize, usize) -> [u8; 3]) -> Photo {
    Photo::from_fn(
        WIDTH,
        HEIGHT,
        |x, y| if is_inside(&TILTED_PAGE, x, y) { PAPER } else { get_desk_color(x, y) },
    )
}

/// Dark tiles with light joints.
fn get_tile_color(x: usize, y: usize) -> [u8; 3] {
    if (x + 60) % 70 < 3 || (y + 55) % 75 < 3 { [200, 200, 196] } else { [90, 105, 115] }
}

fn assert_finds_tilted_page(photo: &Photo) {
    for (actual, expected) in find_corners(photo).unwrap().iter().zip(TILTED_PAGE) {
        assert!(
            (actual.x - expected.x).hypot(actual.y - expected.y) < 0.01,
            "{actual:?} is not {expected:?}"
        );
    }
}

#[test]
fn finds_a_tilted_page_on_a_dark_desk() {
    assert_finds_tilted_page(&draw_shape(&TILTED_PAGE, PAPER, DARK_DESK));
}

#[test]
fn finds_a_page_on_an_equally_bright_coloured_desk() {
    assert_finds_tilted_page(&draw_shape(&TILTED_PAGE, PAPER, [255, 245, 120]));
}

#[test]
fn includes_the_part_of_the_page_that_is_in_shadow() {
    let lit = draw_shape(&TILTED_PAGE, PAPER, DARK_DESK);
    let shade = |x, y| lit.get_pixel(x, y).map(|channel| if y > 250 { channel / 2 } else { channel });
    assert_finds_tilted_page(&Photo::from_fn(WIDTH, HEIGHT, shade));
}

#[test]
fn finds_a_page_on_tiles() {
    assert_finds_tilted_page(&draw_page_on(get_tile_color));
}

#[test]
fn finds_no_page_on_bare_tiles() {
    assert_eq!(find_corners(&Photo::from_fn(WIDTH, HEIGHT, get_tile_color)), None);
}

#[test]
fn finds_a_page_on_a_checked_cloth() {
    const COLORS_BY_STRIPE_COUNT: [[u8; 3]; 3] = [[207, 200, 189], [120, 130, 170], [70, 90, 160]];
    assert_finds_tilted_page(&draw_page_on(|x, y| COLORS_BY_STRIPE_COUNT[x / 14 % 2 + y / 14 % 2]));
}

#[test]
fn does_not_cut_a_partly_visible_page_at_a_picture() {
    let page = create_corners([(0.15, -0.2), (0.85, -0.2), (0.85, 0.9), (0.15, 0.9)]);
    let picture = create_corners([(0.22, 0.2), (0.78, 0.2), (0.78, 0.45), (0.22, 0.45)]);
    let photo = Photo::from_fn(WIDTH, HEIGHT, |x, y| {
        if is_inside(&page, x, y) && !is_inside(&picture, x, y) { PAPER } else { DARK_DESK }
    });

    assert_eq!(find_corners(&photo), None);
}

#[test]
fn does_not_take_a_picture_on_a_page_for_the_page() {
    assert_eq!(find_corners(&draw_shape(&TILTED_PAGE, DARK_DESK, PAPER)), None);
}

#[test]
fn finds_no_page_in_a_single_pixel() {
    assert_eq!(find_corners(&Photo::from_fn(1, 1, |_, _| PAPER)), None);
}

#[test]
fn rectifying_leaves_only_the_page() {
    let page = rectify_photo(&draw_shape(&TILTED_PAGE, PAPER, DARK_DESK), TILTED_PAGE).unwrap();

    let (right, bottom) = (page.width - 4, page.height - 4);
    let corner_pixels = [(3, 3), (right, 3), (right, bottom), (3, bottom)].map(|(x, y)| page.get_pixel(x, y));
    assert_eq!(corner_pixels, [PAPER; 4]);
}

#[test]
fn rectifying_the_whole_photo_changes_no_pixel() {
    let photo = draw_shape(&TILTED_PAGE, PAPER, DARK_DESK);
    assert!(rectify_photo(&photo, WHOLE_PHOTO).unwrap() == photo);
}

#[test]
fn starting_at_the_bottom_left_corner_turns_the_page_clockwise() {
    let photo = Photo::from_fn(WIDTH, HEIGHT, |_, y| if y < 50 { DARK_DESK } else { PAPER });
    let mut corners = WHOLE_PHOTO;
    corners.rotate_right(1);

    let page = rectify_photo(&photo, corners).unwrap();

    assert_eq!((page.width, page.height, page.get_pixel(HEIGHT - 10, 150)), (HEIGHT, WIDTH, DARK_DESK));
}

#[test]
fn rejects_corners_whose_sides_cross() {
    let mut corners = TILTED_PAGE;
    corners.swap(0, 1);
    let result = rectify_photo(&draw_shape(&TILTED_PAGE, PAPER, DARK_DESK), corners);
    assert_eq!(result.err(), Some(EngineError::Corrupt));
}
