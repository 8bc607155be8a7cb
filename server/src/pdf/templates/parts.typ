// What every document is made of.
#import "theme.typ": *

#let data = json(bytes(sys.inputs.data))

#let given(value) = value not in (none, "", ())
#let bold(body, fill: night, ..style) = text(weight: 700, fill: fill, ..style, body)
#let small(body, fill: muted) = text(size: 8pt, fill: fill, body)
#let caps(body) = bold(size: 6.8pt, tracking: 0.3pt, fill: muted, upper(body))
#let one-line(words) = words.replace(regex("\s*\n\s*"), " ")

/// Sets the values that are given, each under the last.
#let lines(..values) = values.pos().filter(given).join(linebreak())

#let picture-names = json(bytes(sys.inputs.pictures))

/// One of the printout's pictures, whole and unstretched inside `width` by `height`.
/// It is linked from an SVG, because Typst then copies a JPEG without decoding it first.
#let picture(name, width: 0pt, height: 0pt, alt: none, anchor: "xMidYMid") = {
  let size = "width='" + str(width.pt()) + "' height='" + str(height.pt()) + "'"
  let file = "picture-" + str(picture-names.position(known => known == name))
  // A preview is one drawing, in which a link would lead nowhere.
  if sys.inputs.format == "svg" { return image(file, width: width, height: height, fit: "contain") }
  let linked = "<image href='" + file + "' " + size + " preserveAspectRatio='" + anchor + "'/>"
  let drawing = "<svg xmlns='http://www.w3.org/2000/svg' " + size + ">" + linked + "</svg>"
  image(bytes(drawing), format: "svg", width: width, height: height, alt: alt)
}

#let icon(drawing, ink, size: 11pt) = pdf.artifact(
  image(bytes(drawing.replace("currentColor", rgb(ink).to-hex())), format: "svg", width: size),
)

#let pill(badge) = {
  let tone = tones.at(badge.tone)
  box(fill: tone.fill, radius: 8pt, inset: (x: 7pt), outset: (y: 4.5pt), bold(
    size: 7.8pt,
    fill: tone.ink,
    badge.label,
  ))
}

#let fact(entry) = {
  set par(leading: 0.6em)
  let detail = entry.at("detail", default: none)
  lines(
    caps(entry.label),
    bold(size: 9.5pt, one-line(entry.value)),
    if given(detail) { small(one-line(detail)) },
  )
}

#let facts(entries, columns: 3) = grid(
  columns: (1fr,) * columns,
  gutter: 12pt,
  ..entries.map(fact),
)

#let panel(body, ..style) = block(width: 100%, radius: corner, inset: 11pt, ..style, body)

#let direction-of(words) = if words.contains(regex("^\P{L}*\p{Arabic}")) { rtl } else { ltr }

/// It moves down whole if that is enough, and otherwise breaks anywhere.
#let long-word(word) = box({
  set text(dir: direction-of(word.text), overhang: false)
  for part in word.text.clusters().chunks(4) { box(part.join()) }
})

/// Text as it was typed. Each line runs in its own direction, and empty lines count as one.
#let prose(words) = for passage in words.split(regex("\n\s*\n")) {
  block(width: 100%, spacing: 1.3em, for line in passage.split("\n") {
    set text(dir: direction-of(line))
    par(line)
  })
}

#let band(body) = block(width: 100%, fill: sky, radius: 8pt, inset: (x: indent, y: 8pt), body)

/// A heading that stays with what follows it.
#let section(title) = block(sticky: true, above: gap + 3pt, band(heading(level: 2, title)))

/// A table whose band repeats on each page. `header` and each row hold one cell a column, and
/// `columns` are lengths or fractions, since the band is laid out apart from the rows.
/// A short table is never split and, if `sticky`, stays with what follows it.
#let banded-table(columns: (), align: left, header: (), rows: (), note: none, sticky: false) = {
  let whole-row = table.cell.with(colspan: columns.len(), stroke: none)
  let titles = grid(columns: columns, align: align, inset: (x: indent), ..header)
  set table.cell(breakable: false)
  let whole = table(
    columns: columns,
    align: align,
    inset: (x: indent, y: 7pt),
    stroke: (_, _) => (bottom: divider),
    table.header(whole-row(inset: 0pt, band(pad(x: -indent, titles)))),
    ..rows.flatten(),
  )
  // Outside the table, or its band would repeat over a note that falls on the next page.
  if note != none { whole += block(above: 7pt, inset: (x: indent), small(note)) }
  context {
    let short = rows.len() <= 8 and measure(whole, width: text-width).height < 80mm
    block(above: gap + 3pt, breakable: not short, sticky: sticky and short, whole)
  }
}

#let shortened(words, limit) = {
  let letters = one-line(words).clusters()
  if letters.len() > limit { letters.slice(0, limit).join() + "…" } else { one-line(words) }
}
