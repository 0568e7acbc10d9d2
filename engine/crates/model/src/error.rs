use serde::{Deserialize, Serialize};

/// Why a job failed. It serializes as the app's error code and never carries content, a path or a URL.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, thiserror::Error)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
pub enum EngineError {
    #[error("the input exceeds a size, page count or complexity limit")]
    TooLarge,
    #[error("the PDF password is missing or incorrect")]
    BadPassword,
    #[error("the input cannot be parsed")]
    Corrupt,
    #[error("the office file is encrypted with a password")]
    PasswordProtected,
    #[error("the e-book is encrypted with DRM")]
    DrmProtected,
    #[error("the web page has no readable article")]
    NoArticle,
    #[error("an output file cannot be written")]
    WriteFailed,
    #[error("the job was cancelled")]
    Cancelled,
}

pub type Result<T> = std::result::Result<T, EngineError>;
