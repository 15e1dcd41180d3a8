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
  sox --no-dither --null --rate 44100 --channels 1 --bits 16 "$tone_path" "${@:2}"
  cp "$tone_path" "$ANDROID_RESOURCES/raw/"
}

write_icons() {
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
}

# Each tone has its own rhythm and pitch contour, so none depends on absolute
# pitch. They lie below a scanner's flat beep (2.5 to 4 kHz), and their harmonics
# carry on a phone speaker, which reproduces little under 700 Hz.
write_tones() {
  # One short tick. The silence lets it leave the output buffer before its player is released.
  write_tone success synth 0.07 triangle 1568 gain -1 fade 0.002 0.07 0.03 pad 0 0.15
  # Two notes, high then low, the second one long.
  write_tone unknown synth 0.1 triangle 1568 gain -1 fade 0.002 0.1 0.02 pad 0 0.03 \
    : synth 0.24 triangle 932 gain -1 fade 0.005 0.24 0.08
  # One rising sweep.
  write_tone attention synth 0.25 triangle 1000-2000 gain -6 \
    fade 0.005 0.25 0.05 gain -n -1
  # Three low buzzes.
  write_tone error synth 0.14 square 440 gain -6 lowpass 5000 \
    fade 0.005 0.14 0.01 pad 0 0.05 repeat 2 gain -n -1
  # One chord that decays slowly.
  write_tone location synth 0.6 sine 1047 sine 1319 sine 2093 remix - \
    fade t 0.003 0.6 0.58 gain -n -1
  # One fast trill.
  write_tone pair_start synth 0.16 triangle 880 gain -6 tremolo 25 100 \
    fade 0.003 0.16 0.02 pad 0 0.1 gain -n -1
}

case "${1:-all}" in
  icons) write_icons ;;
  tones) write_tones ;;
  all)
    write_icons
    write_tones
    ;;
  *)
    echo "Usage: $0 [icons|tones]" >&2
    exit 2
    ;;
esac
