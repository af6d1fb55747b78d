#!/bin/bash
# Xcode build phase: bundles the JavaScript and its assets into the app, as Hermes bytecode.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

# Debug builds load the bundle from Metro.
if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

cd "$SRCROOT/.."
export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PWD/index.js"

# Expo's bundle command loads the .env files and inlines their EXPO_PUBLIC_ variables.
CLI_PATH="$(dirname "$("$NODE_BINARY" --print "require.resolve('expo/package.json')")")/bin/cli"
export CLI_PATH
export BUNDLE_COMMAND=export:embed

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
