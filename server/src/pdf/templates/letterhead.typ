// The firm's paper: `#show: letterhead.with(firm, ...)`, where `firm` is the server's `Stationery`.
#import "parts.typ": *

#let emblem(firm) = if firm.logo == none {
  box(width: 38pt, height: 38pt, radius: 11pt, fill: navy, align(
    center + horizon,
    bold(size: 13pt, fill: white, firm.initials),
  ))
} else {
  let width = calc.min(110pt, 38pt * firm.logo.ratio)
  picture(firm.logo.fileKey, alt: firm.name, width: width, height: 38pt)
}

#let masthead(firm, kind, reference) = {
  set par(leading: 7pt)
  grid(
    columns: (auto, 1fr, auto),
    column-gutter: 9pt,
    align: (horizon, horizon, horizon + right),
    emblem(firm),
    lines(bold(size: 13pt, one-line(firm.name)), if given(firm.contact) { small(firm.contact) }),
    lines(
      text(size: 14pt, weight: 800, fill: night, upper(kind)),
      bold(fill: rgb(firm.ink), reference),
    ),
  )
  block(above: 11pt, below: 14pt, line(
    length: 100%,
    stroke: (paint: rgb(firm.accent), thickness: 2pt, cap: "round"),
  ))
}

#let page-count(language) = context {
  let between = (en: "of", fr: "sur").at(language)
  [Page #counter(page).display() #between #counter(page).final().first()]
}

/// `kind` and `reference` head page 1, and `subject` the others. `number` and `note` are in each footer.
#let letterhead(firm, language: "en", kind: "", reference: "", subject: "", number: "", note: none, body) = {
  set document(title: kind + " " + number, author: firm.name, date: auto)
  // No fallback to the machine's own fonts: a document is the same wherever it is built.
  set text(font: families, fallback: false, size: 9pt, fill: body-ink, lang: language)
  // Inter would redraw "->" as an arrow and "3x4" with a multiplication sign.
  set text(features: (calt: 0))
  set par(leading: leading, spacing: leading)
  set block(spacing: gap)
  show heading: set block(spacing: 0pt)
  show heading.where(level: 1): set text(size: 15pt, fill: night)
  show heading.where(level: 2): set text(size: 9.2pt, fill: navy)
  show regex("[^ \n]{22,48}"): long-word

  let header = context if here().page() > 1 {
    grid(
      columns: (1fr, 1.4fr),
      column-gutter: gap,
      align: (left, right),
      bold(size: 8pt, shortened(firm.name, 45)),
      small(kind + " · " + shortened(subject, 45)),
    )
  }
  let footer(pages) = block(stroke: (top: divider), inset: (top: 8pt), {
    set text(size: 6.8pt, fill: muted)
    grid(
      columns: (1fr, auto),
      column-gutter: 18pt,
      align: (left, right),
      firm.footer.replace(regex("\s*\n\s*"), " · "),
      lines([#number · #pages], note),
    )
  })

  context {
    let footer-height = measure(footer[Page 00 of 00], width: text-width).height
    set page(
      paper: "a4",
      margin: (x: side-margin, top: 18mm, bottom: footer-height + 14mm),
      header: header,
      header-ascent: 12pt,
      footer: footer(page-count(language)),
      footer-descent: 4mm,
    )
    v(-5mm)
    masthead(firm, kind, reference)
    body
  }
}
