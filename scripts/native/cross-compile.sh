#!/usr/bin/env bash
# Compiles the engine for both phones. A static library needs no linker, and so no platform SDK.
# Needs a Rust toolchain with the standard libraries of both targets.
set -euo pipefail
cd "$(dirname "$0")/../../engine"

for target in aarch64-apple-ios aarch64-linux-android; do
  cargo rustc --locked -p plainleaf-ffi --lib --crate-type staticlib --target "$target" --target-dir target/cross
done
