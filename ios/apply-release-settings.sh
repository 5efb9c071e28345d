#!/bin/sh
# Xcode build phase. Debug builds need neither a server host nor a Firebase configuration.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

firebase_config="$SRCROOT/GoogleService-Info.plist"

if [ -z "${TWODOWN_SERVER_HOST:-}" ]; then
  echo "error: A release build requires TWODOWN_SERVER_HOST" >&2
  exit 1
fi
if [ ! -f "$firebase_config" ]; then
  echo "error: A release build requires $firebase_config" >&2
  exit 1
fi

resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources_directory"
cp "$firebase_config" "$resources_directory/"
