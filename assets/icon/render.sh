#!/bin/sh
# Renders the icons and the splash image into assets/images, and the preview's favicon.
# Requires rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

# Usage: render_mark MARK_SIZE_PX CANVAS_SIZE_PX
render_mark() {
  rsvg-convert --width "$1" mark.svg |
    convert - -background none -gravity center -extent "$2x$2" -strip PNG32:-
}

rsvg-convert --width 1024 background.svg >../images/adaptive-background.png

# The App Store rejects an icon with an alpha channel.
render_mark 780 1024 |
  convert ../images/adaptive-background.png - -composite -strip PNG24:../images/icon.png

# Android's safe zone is a circle of 66/108 of the canvas: 625 px.
render_mark 520 1024 >../images/adaptive-foreground.png
convert ../images/adaptive-foreground.png -fill white -colorize 100 -strip \
  PNG32:../images/adaptive-monochrome.png

render_mark 640 640 >../images/splash.png

convert ../images/icon.png \
  \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
  -alpha off -compose CopyOpacity -composite -resize 64x64 -strip ../../dev/public/favicon.ico
