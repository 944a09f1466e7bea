#!/bin/sh
# Checks the variables that react-native-config compiled, before the app is linked. When ENVFILE is
# missing or overridden, that library falls back to the root .env, which belongs to the server.
set -eu

generated_header="$BUILD_DIR/GeneratedInfoPlistDotEnv.h"
expected_names='API_BASE_URL BUGSNAG_API_KEY GOOGLE_MAPS_API_KEY'
actual_names=$(awk '{print $2}' "$generated_header" | sort | xargs)

if [ "$actual_names" != "$expected_names" ]; then
  echo "error: The settings file must define exactly [$expected_names], but the build read [$actual_names]"
  exit 1
fi

if [ "$CONFIGURATION" != Debug ] && ! grep -q '^#define API_BASE_URL  *https://' "$generated_header"; then
  echo "error: API_BASE_URL in src/config/release.env must start with https://"
  exit 1
fi
