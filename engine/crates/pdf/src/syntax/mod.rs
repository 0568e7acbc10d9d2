//! The postfix syntax of content streams and CMaps. `hayro_syntax` reads it too, but builds an object for
//! each operand, and these operands are most of a file.

mod lexer;
mod operand;

pub use lexer::{Lexer, Operand};
pub use operand::{get_numbers, read_number_array};
