#import "../parts.typ": *
#import "late.typ": late-mark

#let longest-figure = 40

#let check-row(row) = {
  let failed = row.result != none and row.result.tone in ("red", "alarm")
  // A figure has its own column, but a sentence needs the width of the first.
  let wordy = row.value.len() > longest-figure
  (
    lines(
      one-line(row.label),
      if wordy { text(fill: night, one-line(row.value)) },
      if given(row.comment) {
        small(fill: if failed { tones.red.ink } else { muted }, one-line(row.comment))
      },
      late-mark(row),
    ),
    {
      if not wordy { bold(one-line(row.value)) }
      if given(row.limits) [ #box(small[(#row.limits)])]
    },
    if row.result == none [] else { pill(row.result) },
  )
}

#let checklist(entry, sticky: false) = banded-table(
  sticky: sticky,
  columns: (1fr, 136pt, 92pt),
  align: (left, left, right),
  header: (bold(size: 9.2pt, fill: navy, entry.title), [], pill(entry.outcome)),
  rows: entry.rows.map(check-row),
  note: if given(entry.notes) { lines(..entry.notes.map(one-line)) },
)

#let materials(used) = banded-table(
  sticky: true,
  columns: (1fr, 92pt),
  align: (left, right),
  header: (bold(size: 9.2pt, fill: navy, data.words.materials), []),
  rows: used.map(line => (lines(one-line(line.name), late-mark(line)), bold(line.quantity))),
)
