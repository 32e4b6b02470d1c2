#!/usr/bin/env bash
# Checks changed conformance programs against the real compilers, which are installed only if needed.
set -euo pipefail

npx tsx test/conformance/checkPrograms.ts
