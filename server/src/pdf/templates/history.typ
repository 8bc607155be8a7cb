#import "letterhead.typ": *

#show: letterhead.with(
  data.firm,
  language: data.language,
  kind: data.kind,
  reference: data.issued,
  subject: data.title,
  number: data.issued,
)

#let photo(shot) = stack(
  spacing: 4pt,
  box(radius: 6pt, clip: true, fill: pale, picture(shot.fileKey, alt: shot.caption, width: 68pt, height: 51pt)),
  caps(shot.caption),
)

#let visit(entry) = block(
  width: 100%,
  breakable: entry.report.len() + entry.parts.len() > 700 or entry.report.split("\n").len() > 10,
  stroke: (bottom: divider),
  inset: (x: indent, bottom: 11pt),
  above: 12pt,
  grid(
    columns: (70pt, 1fr, auto),
    column-gutter: gap,
    lines(bold(size: 10pt, entry.date), small(entry.number)),
    {
      block(sticky: true, lines(bold(size: 10pt, one-line(entry.title)), small(one-line(entry.detail))))
      block(inset: (y: 3pt), entry.badges.map(pill).join(h(4pt)))
      if given(entry.report) { prose(entry.report) }
      if given(entry.parts) { block(small(entry.parts)) }
    },
    stack(dir: ltr, spacing: 5pt, ..entry.photos.map(photo)),
  ),
)

#heading(level: 1, one-line(data.title))
#block(above: 9pt, lines(one-line(data.subtitle), if given(data.note) { small(data.note) }))
#block(above: 13pt, panel(fill: pale, breakable: false, facts(data.facts, columns: 4)))

#for year in data.entries.map(entry => entry.year).dedup() {
  section(year)
  for entry in data.entries.filter(entry => entry.year == year) { visit(entry) }
}
