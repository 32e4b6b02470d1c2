#!/usr/bin/env bash
# Imports third-party sample files, which are not part of the repository, where they are present.
set -euo pipefail

fixture_directory=${ASSET_FIXTURE_DIRECTORY:-../shared/fixtures}
if [ -d "$fixture_directory" ]; then
  npx tsx test/fixtures/checkAssetFixtures.ts "$fixture_directory"
else
  echo "Skipped: $fixture_directory does not exist."
fi
