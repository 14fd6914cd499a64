#!/usr/bin/env bash
# Renders the PNG icons and splash logos of both native projects. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")"

android_resources=../../android/app/src/main/res
ios_assets=../../ios/Leeway/Images.xcassets
logo_size=120

render_logo() {
  local size=$1 canvas_size=$2 output_path=$3
  local margin=$(((canvas_size - size) / 2))
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert logo.svg --width "$size" --height "$size" --left "$margin" --top "$margin" \
    --page-width "$canvas_size" --page-height "$canvas_size" --output "$output_path"
}

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  name=${density%:*}
  dpi=${density#*:}
  # Android 7 has no adaptive icons.
  render_logo $((44 * dpi / 160)) $((48 * dpi / 160)) "$android_resources/mipmap-$name/ic_launcher.png"
  # Android draws a splash logo on a canvas of 288 dp.
  render_logo $((logo_size * dpi / 160)) $((288 * dpi / 160)) "$android_resources/drawable-$name/splash_logo.png"
done

for scale in 2 3; do
  render_logo $((logo_size * scale)) $((logo_size * scale)) "$ios_assets/SplashLogo.imageset/logo@${scale}x.png"
done

rsvg-convert app-icon.svg --width 1024 --height 1024 --output "$ios_assets/AppIcon.appiconset/icon.png"
