#!/bin/sh
# Lets a debug build reach Metro and the development server over HTTP. Info.plist itself has no
# App Transport Security exception, so a release build is limited to HTTPS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$built_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to the development server.' "$built_plist"
fi
