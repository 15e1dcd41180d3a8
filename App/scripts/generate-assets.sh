#!/usr/bin/env bash
# Renders the icons from assets/icon.svg and synthesizes the tones.
# Requires rsvg-convert, ImageMagick and SoX. The output is committed.
set -euo pipefail
cd "$(dirname "$0")/.."

ANDROID_RESOURCES=android/app/src/main/res
IOS_CATALOG=ios/Shelftally/Images.xcassets

# render_icon SIZE_PX [CSS] writes a PNG to standard output.
render_icon() {
  rsvg-convert --width "$1" --stylesheet <(echo "${2:-}") assets/icon.svg
}

# write_rounded_icon SIZE_PX OUTPUT_PATH
write_rounded_icon() {
  render_icon 1024 | convert - \
    \( -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
    -alpha set -compose DstIn -composite -resize "$1" -strip "PNG32:$2"
}

# write_adaptive_foreground DPI OUTPUT_PATH
# A launcher shows the central 72 dp of the 108 dp layer.
write_adaptive_foreground() {
  local layer_px=$((108 * $1 / 160))
  render_icon $((72 * $1 / 160)) '#background { display: none }' |
    convert - -background none -gravity center \
      -extent "${layer_px}x${layer_px}" -strip "PNG32:$2"
}

# write_tone NAME SOX_EFFECT...
write_tone() {
  local tone_path="assets/tones/$1.wav"
  sox --no-dither --null --rate 44100 --channels 1 --bits 16 "$tone_path" \
    "${@:2}" gain -n -1
  cp "$tone_path" "$ANDROID_RESOURCES/raw/"
}

render_icon 192 >assets/icon.png

# The App Store rejects an icon with an alpha channel.
render_icon 1024 |
  convert - -alpha off -strip "PNG24:$IOS_CATALOG/AppIcon.appiconset/AppIcon.png"
for scale in 2 3; do
  write_rounded_icon $((96 * scale)) \
    "$IOS_CATALOG/LaunchIcon.imageset/LaunchIcon@${scale}x.png"
done

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  output_directory="$ANDROID_RESOURCES/mipmap-${density%:*}"
  dpi=${density#*:}
  write_rounded_icon $((48 * dpi / 160)) "$output_directory/ic_launcher.png"
  write_adaptive_foreground "$dpi" "$output_directory/ic_launcher_foreground.png"
done
write_rounded_icon 384 "$ANDROID_RESOURCES/drawable-xxxhdpi/launch_icon.png"

# Both differ from a scanner's flat beep: one rising sweep, and three low pulses
# whose square-wave harmonics carry on a phone speaker.
write_tone attention synth 0.25 triangle 1000-2000 gain -6 fade 0.005 0.25 0.05
write_tone error synth 0.14 square 440 gain -6 lowpass 5000 \
  fade 0.005 0.14 0.01 pad 0 0.05 repeat 2
