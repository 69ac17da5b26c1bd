#!/usr/bin/env bash
# Exports the production app for iOS and Android, fails if a bundle contains a file from dev/ or
# test/, and prints the sizes.
set -euo pipefail
cd "$(dirname "$0")/.."

export_options=(--platform ios --platform android --source-maps --clear)
# The Hermes compiler has no build for Linux on Arm.
if [ "$(uname -sm)" = 'Linux aarch64' ]; then export_options+=(--no-bytecode); fi

EXPO_OFFLINE=1 EXPO_PUBLIC_API_URL=https://api.example.com npx expo export "${export_options[@]}"

for platform in ios android; do
  source_map=$(ls dist/_expo/static/js/"$platform"/*.map)
  sources=$(node -p "JSON.parse(fs.readFileSync('$source_map')).sources.join('\n')" | tr -d '\0')
  if ! grep -q 'apps/mobile/src/App.tsx$' <<<"$sources"; then
    echo "the $platform source map does not list the app's files" >&2
    exit 1
  fi
  if grep -E 'apps/mobile/(dev|test)/' <<<"$sources"; then
    echo "the $platform bundle contains the files above" >&2
    exit 1
  fi
  echo "$platform bundle: $(wc -c <"${source_map%.map}") bytes"
done
echo "assets: $(cat dist/assets/* | wc -c) bytes"
