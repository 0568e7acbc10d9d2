use std::fs::File;
use std::path::Path;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, AtomicUsize, Ordering};

use memmap2::Mmap;
use plainleaf_model::{EngineError, MAX_FILE_BYTES, Result};

/// A smaller file can stay in memory in full.
const MIN_RELEASED_FILE_BYTES: usize = 16 << 20;
const OBJECTS_PER_MEMORY_RELEASE: usize = 4;

/// The bytes of a PDF file.
pub enum Source {
    Mapped(Mmap),
    Owned(Vec<u8>),
}

impl Source {
    /// Maps the file into memory, so that only the parts that are read get loaded.
    pub fn map_file(path: &Path) -> Result<Self> {
        let file = File::open(path).map_err(|_| EngineError::Corrupt)?;
        if file.metadata().map_err(|_| EngineError::Corrupt)?.len() > MAX_FILE_BYTES {
            return Err(EngineError::TooLarge);
        }
        // SAFETY: the engine reads the app's private copy of a file, which nothing modifies during a job.
        unsafe { Mmap::map(&file) }.map(Self::Mapped).map_err(|_| EngineError::Corrupt)
    }

    /// Lets the system drop the loaded parts of a large file. They are loaded again when they are read.
    pub fn release_memory(&self) {
        #[cfg(unix)]
        if let Self::Mapped(mapping) = self
            && mapping.len() >= MIN_RELEASED_FILE_BYTES
        {
            // SAFETY: the mapping is read-only and backed by the file, so its contents stay the same.
            // A failure only leaves the memory in use.
            let _ = unsafe { mapping.unchecked_advise(memmap2::UncheckedAdvice::DontNeed) };
        }
    }
}

impl AsRef<[u8]> for Source {
    fn as_ref(&self) -> &[u8] {
        match self {
            Self::Mapped(mapping) => mapping,
            Self::Owned(bytes) => bytes,
        }
    }
}

/// The parser's view of a [`Source`]. While it opens a file, the parser reads every page's dictionary. In a scan
/// those lie between the images, and Linux loads up to 2 MB around each, which adds up to the whole file.
pub struct ParserSource {
    source: Arc<Source>,
    is_opening: AtomicBool,
    read_count: AtomicUsize,
}

impl ParserSource {
    pub fn new(source: Arc<Source>) -> Self {
        Self { source, is_opening: AtomicBool::new(true), read_count: AtomicUsize::new(0) }
    }

    pub fn finish_opening(&self) {
        self.is_opening.store(false, Ordering::Relaxed);
        self.source.release_memory();
    }
}

impl AsRef<[u8]> for ParserSource {
    /// The parser calls this for each object that it reads.
    fn as_ref(&self) -> &[u8] {
        if self.is_opening.load(Ordering::Relaxed)
            && self.read_count.fetch_add(1, Ordering::Relaxed).is_multiple_of(OBJECTS_PER_MEMORY_RELEASE)
        {
            self.source.release_memory();
        }
        (*self.source).as_ref()
    }
}
