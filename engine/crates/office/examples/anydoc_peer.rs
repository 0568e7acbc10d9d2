//! anydoc's own Markdown conversion, as the benchmarks' baseline in the same build profile as the engine.
//!
//! `anydoc_peer FILE` prints the Markdown. `anydoc_peer --timing --threads COUNT FILE...` prints each
//! file's time in milliseconds, like `engine-cli`.

use std::time::Instant;

fn main() -> Result<(), anydoc::ConvertError> {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    match arguments.as_slice() {
        [path] => print!("{}", anydoc::to_markdown(path)?),
        [flag, _, _, paths @ ..] if flag == "--timing" => {
            for path in paths {
                let start_time = Instant::now();
                anydoc::to_markdown(path)?;
                println!("{}", start_time.elapsed().as_secs_f64() * 1000.0);
            }
        }
        _ => eprintln!("usage: anydoc_peer FILE | anydoc_peer --timing --threads COUNT FILE..."),
    }
    Ok(())
}
