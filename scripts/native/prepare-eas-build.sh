#!/usr/bin/env bash
# EAS Build's pre-install hook. Its machines have no Rust, and CocoaPods needs the engine before `pod install`.
set -euo pipefail

export PATH=$HOME/.cargo/bin:$PATH
if ! command -v rustup > /dev/null; then
  curl --proto '=https' --tlsv1.2 -sSf https://sh.rustup.rs | sh -s -- -y --profile minimal
fi
if [ "$EAS_BUILD_PLATFORM" = android ]; then
  cargo install --locked cargo-ndk
fi
bash "$(dirname "$0")/build-engine.sh" "$EAS_BUILD_PLATFORM"
