#!/usr/bin/env bash
# Runs UniFFI's Kotlin bindings on the JVM against the engine. Needs kotlinc, java and mvn.
set -euo pipefail
root_directory=$(cd "$(dirname "$0")/../.." && pwd)
work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT
cd "$root_directory"

jna_artifact=$(grep -o 'net.java.dev.jna:jna:[0-9.]*' modules/document-engine/android/build.gradle)
mvn --batch-mode --quiet dependency:copy -Dartifact="$jna_artifact" -Dmdep.stripVersion \
  -DoutputDirectory="$work_directory"

(cd engine && cargo rustc --locked -p plainleaf-ffi --lib --crate-type cdylib)
cp engine/target/debug/libplainleaf_ffi.so "$work_directory/"
bash scripts/native/generate-bindings.sh kotlin "$work_directory/libplainleaf_ffi.so" "$work_directory"

kotlinc -nowarn -classpath "$work_directory/jna.jar" -include-runtime -d "$work_directory/test.jar" \
  "$work_directory/uniffi" test/native/BindingsTest.kt
java -Djna.library.path="$work_directory" -classpath "$work_directory/test.jar:$work_directory/jna.jar" \
  BindingsTestKt
