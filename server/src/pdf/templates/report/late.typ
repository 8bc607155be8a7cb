#import "../parts.typ": *

/// Marks what the customer had not seen when they signed.
#let late-mark(entry) = if given(entry.late) {
  highlight(fill: tones.amber.fill, radius: 2pt, extent: 2pt, bold(
    size: 7.2pt,
    fill: tones.amber.ink,
    entry.late,
  ))
}
