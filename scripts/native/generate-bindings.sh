#!/usr/bin/env bash
# Generates UniFFI's bindings from a built engine library.
# Usage: generate-bindings.sh swift|kotlin LIBRARY OUTPUT_DIRECTORY   (absolute paths)
set -euo pipefail
cd "$(dirname "$0")/../../engine"

cargo run --locked -p plainleaf-bindgen --features generator --target-dir target/bindgen -- \
  generate "$2" --language "$1" --out-dir "$3" --no-format
