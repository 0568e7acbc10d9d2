#!/usr/bin/env bash
# Builds the engine and its bindings into modules/document-engine. iOS needs Xcode, and Android the NDK and cargo-ndk.
# Usage: build-engine.sh ios|android
set -euo pipefail
root_directory=$(cd "$(dirname "$0")/../.." && pwd)
module_directory=$root_directory/modules/document-engine
target_directory=$root_directory/engine/target
generate_bindings=$root_directory/scripts/native/generate-bindings.sh
cargo_options=(--locked --release -p plainleaf-ffi --lib)
cd "$root_directory/engine"

build_ios() {
  local output_directory=$module_directory/ios/generated
  local targets=(aarch64-apple-ios aarch64-apple-ios-sim x86_64-apple-ios)
  rustup target add "${targets[@]}"
  for target in "${targets[@]}"; do
    IPHONEOS_DEPLOYMENT_TARGET=16.4 cargo rustc "${cargo_options[@]}" --target "$target" --crate-type staticlib
  done

  local device_library=$target_directory/aarch64-apple-ios/release/libplainleaf_ffi.a
  local simulator_library=$target_directory/ios-simulator/libplainleaf_ffi.a
  mkdir -p "$(dirname "$simulator_library")"
  lipo -create "$target_directory"/{aarch64-apple-ios-sim,x86_64-apple-ios}/release/libplainleaf_ffi.a \
    -output "$simulator_library"

  rm -rf "$output_directory"
  bash "$generate_bindings" swift "$device_library" "$output_directory"
  xcodebuild -create-xcframework -library "$device_library" -library "$simulator_library" \
    -output "$output_directory/PlainleafEngine.xcframework"
}

build_android() {
  local source_directory=$module_directory/android/src/main
  rustup target add aarch64-linux-android x86_64-linux-android
  # The ABIs and the API level are those of app.json. cargo-ndk aligns to the 16 KB pages that Google Play requires.
  for abi_and_target in arm64-v8a:aarch64-linux-android x86_64:x86_64-linux-android; do
    local abi=${abi_and_target%:*} target=${abi_and_target#*:}
    cargo ndk --target "$abi" --platform 29 rustc "${cargo_options[@]}" --crate-type cdylib
    mkdir -p "$source_directory/jniLibs/$abi"
    cp "$target_directory/$target/release/libplainleaf_ffi.so" "$source_directory/jniLibs/$abi/"
  done
  bash "$generate_bindings" kotlin "$source_directory/jniLibs/arm64-v8a/libplainleaf_ffi.so" "$source_directory/java"
}

case "${1:-}" in
  ios) build_ios ;;
  android) build_android ;;
  *)
    echo "Usage: build-engine.sh ios|android" >&2
    exit 2
    ;;
esac
