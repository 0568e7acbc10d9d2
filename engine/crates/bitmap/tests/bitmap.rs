use plainleaf_bitmap::{Bitmap, MAX_SIDE_PIXELS};
use plainleaf_model::{EngineError, Result};
use tempfile::NamedTempFile;

fn write_and_read<const WRITTEN_COUNT: usize, const READ_COUNT: usize>(
    bitmap: Bitmap<WRITTEN_COUNT>,
) -> Result<Bitmap<READ_COUNT>> {
    let file = NamedTempFile::new().unwrap();
    bitmap.write_jpeg(file.path(), 100)?;
    Bitmap::read_jpeg(file.path())
}

/// Each pixel holds its own coordinates.
fn create_coordinate_bitmap() -> Bitmap<3> {
    Bitmap::from_fn(5, 41, |x, y| [x as u8, y as u8, 0])
}

#[test]
fn keeps_a_colour_that_only_the_last_rows_have() {
    let bitmap = Bitmap::from_fn(8, 16, |_, y| if y < 8 { [90; 3] } else { [254, 0, 0] });

    assert_eq!(write_and_read::<3, 3>(bitmap).unwrap().get_pixel(4, 12), [254, 0, 0]);
}

#[test]
fn keeps_the_levels_of_an_image_without_colour() {
    let bitmap = Bitmap::from_fn(16, 8, |x, _| if x < 8 { [40, 40, 40, 255] } else { [200, 200, 200, 255] });

    let expected = Bitmap::from_fn(16, 8, |x, _| if x < 8 { [40; 3] } else { [200; 3] });
    assert_eq!(write_and_read(bitmap), Ok(expected));
}

#[test]
fn refuses_to_read_an_image_over_the_size_limit() {
    let bitmap = Bitmap::from_fn(MAX_SIDE_PIXELS + 1, 1, |_, _| [0]);

    assert_eq!(write_and_read::<1, 1>(bitmap), Err(EngineError::Corrupt));
}

#[test]
fn reports_a_file_that_cannot_be_written() {
    let directory = tempfile::tempdir().unwrap();

    assert_eq!(create_coordinate_bitmap().write_jpeg(directory.path(), 90), Err(EngineError::WriteFailed));
}

#[test]
fn transposing_swaps_the_coordinates() {
    assert_eq!(create_coordinate_bitmap().transpose(), Bitmap::from_fn(41, 5, |x, y| [y as u8, x as u8, 0]));
}

#[test]
fn sampling_interpolates_between_pixel_centres() {
    let bitmap = Bitmap::from_fn(2, 2, |x, y| [100 * x as u8, 200 * y as u8, 7]);

    assert_eq!(bitmap.sample(1.0, 0.75), [50, 50, 7]);
}
