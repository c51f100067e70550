#!/bin/bash
# Xcode build phase: validates the settings of a release build, then runs React Native's bundle script.
set -e

if [[ "$CONFIGURATION" != "Debug" ]]; then
  if [[ "${ENTRY_FILE:-index.js}" != "index.js" ]]; then
    echo "error: ENTRY_FILE is '$ENTRY_FILE', but a release build requires index.js. Unset ENTRY_FILE." >&2
    exit 1
  fi

  package_version=$("$NODE_BINARY" --print 'require(process.argv[1]).version' "$SRCROOT/../package.json")
  if [[ "$MARKETING_VERSION" != "$package_version" ]]; then
    echo "error: MARKETING_VERSION is '$MARKETING_VERSION', but the version in package.json is '$package_version'." >&2
    exit 1
  fi
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
