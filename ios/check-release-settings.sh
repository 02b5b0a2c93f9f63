#!/bin/sh
# Fails a release build whose settings would produce an app that cannot sign in.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if [ "${API_URL:-}" != "https://${APP_LINK_HOST:-}" ]; then
  echo "error: API_URL=${API_URL:-} must equal https://\$APP_LINK_HOST (APP_LINK_HOST=${APP_LINK_HOST:-}). See docs/phone-builds.md." >&2
  exit 1
fi
