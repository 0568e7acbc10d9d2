#!/usr/bin/env bash
# Exports the iOS and Android bundles from a copy of the project without its development code, and inspects them.
set -euo pipefail
cd "$(dirname "$0")/../.."
project_directory=$(mktemp -d)
# Metro caches the editor's entry with the project's path in it, so this copy needs a cache of its own.
cache_directory=$(mktemp -d)
trap 'rm -rf "$project_directory" "$cache_directory"' EXIT

git ls-files -z -- . ':!dev' ':!test' ':!bench' | xargs -0 cp --parents --target-directory "$project_directory"
cp --archive node_modules "$project_directory/"

export_bundles() {
  (cd "$project_directory" && TMPDIR="$cache_directory" npx expo export --platform ios --platform android "$@")
}

export_bundles --output-dir bytecode
export_bundles --output-dir javascript --no-bytecode --source-maps
npx tsx scripts/native/inspectBundles.ts "$project_directory"/javascript/_expo/static/js/{ios,android}/*.js
