#!/bin/bash
# Xcode build phase: lets debug builds, and no others, reach Metro and a local server over HTTP.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
