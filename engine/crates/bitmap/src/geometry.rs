use crate::Bitmap;

impl<const CHANNEL_COUNT: usize> Bitmap<CHANNEL_COUNT> {
    pub fn transpose(&self) -> Self {
        // A strip of rows stays in the cache while its columns are read.
        const STRIP_HEIGHT: usize = 32;
        let mut levels = vec![0; self.levels.len()];
        let pixels = levels.as_chunks_mut().0;
        for (strip_index, strip) in self.get_pixels().chunks(STRIP_HEIGHT * self.width).enumerate() {
            for (x, column) in pixels.chunks_exact_mut(self.height).enumerate() {
                for (pixel, row) in
                    column[strip_index * STRIP_HEIGHT..].iter_mut().zip(strip.chunks(self.width))
                {
                    *pixel = row[x];
                }
            }
        }
        Self { width: self.height, height: self.width, levels }
    }

    pub fn flip_horizontally(&mut self) {
        let pixels = self.levels.as_chunks_mut::<CHANNEL_COUNT>().0;
        pixels.chunks_exact_mut(self.width).for_each(<[_]>::reverse);
    }

    pub fn flip_vertically(&mut self) {
        let mut rows = self.levels.chunks_exact_mut(self.width * CHANNEL_COUNT);
        while let (Some(upper_row), Some(lower_row)) = (rows.next(), rows.next_back()) {
            upper_row.swap_with_slice(lower_row);
        }
    }
}
