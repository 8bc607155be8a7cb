// The app's look, on paper. LOOK.md has the values.
#let families = ("Inter", "Noto Sans Arabic", "Noto Emoji", "Noto Sans Symbols 2")

#let night = rgb("#11101C")
#let body-ink = rgb("#1F2937")
#let muted = rgb("#565F6E")
#let navy = rgb("#1E1951")
#let sky = rgb("#DBEAFE")
#let pale = rgb("#F6F6F6")
#let divider = 0.6pt + rgb("#E5E7EB")
#let outline = 0.7pt + rgb("#CDD1DA")

#let tones = (
  grey: (fill: rgb("#F3F4F6"), ink: rgb("#4B5563")),
  green: (fill: rgb("#DCFCE7"), ink: rgb("#166534")),
  amber: (fill: rgb("#FEF3C7"), ink: rgb("#92400E")),
  red: (fill: rgb("#FEE2E2"), ink: rgb("#B91C1C")),
  alarm: (fill: rgb("#B91C1C"), ink: white),
)

#let side-margin = 15mm
#let text-width = 210mm - 2 * side-margin
#let gap = 10pt
#let corner = 10pt
#let indent = 9pt
#let leading = 0.68em
