#!/usr/bin/env bash
# Fails if the generated reference pages are older than the catalog.
set -euo pipefail
npm run -s docs:reference
git diff --exit-code --stat -- docs/reference
