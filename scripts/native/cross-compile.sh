#!/usr/bin/env bash
# Compiles the engine for both phones. A static library needs no linker, and so no platform SDK.
# Needs a Rust toolchain with the standard libraries of both targets.
set -euo pipefail
cd "$(dirname "$0")/../../engine"

# pdf-inspector, which anydoc depends on, also declares a dynamic library. Nothing uses it, so its link step is a no-op.
export CARGO_TARGET_AARCH64_APPLE_IOS_LINKER=true CARGO_TARGET_AARCH64_LINUX_ANDROID_LINKER=true
export CARGO_PROFILE_DEV_STRIP=none CARGO_INCREMENTAL=0

for target in aarch64-apple-ios aarch64-linux-android; do
  cargo rustc --locked -p plainleaf-ffi --lib --crate-type staticlib --target "$target" --target-dir target/cross
done
