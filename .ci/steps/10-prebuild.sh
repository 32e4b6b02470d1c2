#!/usr/bin/env bash
# Generates both native projects from the app config in a temporary directory. Needs no platform SDK.
set -euo pipefail

project_directory=$(mktemp -d)
trap 'rm -rf "$project_directory"' EXIT

cp -r mobile/{package.json,app.json,app.config.ts,index.ts,assets} "$project_directory"
ln -s "$PWD/node_modules" "$project_directory/node_modules"
template_path="$PWD/node_modules/expo/template.tgz"
cd "$project_directory"
CI=1 EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npx expo prebuild --no-install --template "$template_path"

grep -q 'android:supportsRtl="true"' android/app/src/main/AndroidManifest.xml
grep -q NSPhotoLibraryUsageDescription ios/Glowsmith/Info.plist
