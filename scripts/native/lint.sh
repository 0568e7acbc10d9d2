#!/usr/bin/env bash
# Lints the Kotlin and parses the Swift, since neither compiles without its platform's SDK. Needs ktlint and ast-grep.
set -euo pipefail
cd "$(dirname "$0")/../.."

git ls-files -z '*.kt' | xargs -0 ktlint --relative

git ls-files -z '*.swift' | xargs -0 ast-grep scan --inline-rules '
id: swift-syntax
language: Swift
severity: error
message: The Swift grammar rejects this code
rule: { kind: ERROR }'
