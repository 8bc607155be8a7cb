#import "../parts.typ": *

#let title-row() = grid(
  columns: (auto, 1fr, auto),
  column-gutter: 9pt,
  align: horizon,
  box(width: 30pt, height: 30pt, radius: 15pt, fill: rgb(data.trade.color), align(
    center + horizon,
    icon(data.icons.trade, white, size: 15pt),
  )),
  {
    heading(level: 1, one-line(data.title))
    if given(data.trade.names) { block(above: 7pt, text(fill: muted, data.trade.names)) }
  },
  data.badges.map(pill).join(h(6pt)),
)

#let replacement(notice) = panel(
  fill: tones.amber.fill,
  inset: indent,
  bold(size: 8.5pt, fill: tones.amber.ink, notice),
)

// A danger has a heavy outline, so that it still stands out in black and white.
#let alert(entry) = {
  let ink = tones.red.ink
  let dangerous = entry.tone == "alarm"
  panel(fill: rgb("#FEF2F2"), stroke: if dangerous { 1.8pt + ink }, inset: (left: 33pt, rest: 11pt), {
    block(sticky: true, below: 8pt, {
      place(dx: -22pt, dy: -3.5pt, icon(data.icons.alert, ink, size: 14pt))
      bold(fill: ink, size: if dangerous { 11pt } else { 9pt }, entry.title)
    })
    for point in entry.points {
      block(above: 8pt, lines(text(fill: night, one-line(point.text)), small(one-line(point.label))))
    }
  })
}
