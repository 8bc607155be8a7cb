#import "../parts.typ": *
#import "late.typ": late-mark

#let tallest = 67mm
#let portrait-height = 55mm

// A photo keeps its shape. Where that differs from its frame's, the frame shows around it.
#let tile(photo, width, height) = {
  let caption = one-line(photo.caption)
  block(width: width, height: height, fill: pale, radius: 6pt, clip: true, below: 6pt, picture(
    photo.fileKey,
    alt: photo.label + " " + caption,
    width: width,
    height: height,
  ))
  lines([#bold(size: 8pt, photo.label) #small(caption)], late-mark(photo))
}

#let photo-row(row, columns, sticky: false) = {
  let width = (text-width - gap * (columns - 1)) / columns
  let heights = row.map(photo => width / data.ratios.at(photo.fileKey))
  // The widest photo fills its frame, unless that would leave its neighbour too small.
  let least = calc.min(calc.max(..heights), portrait-height)
  let height = calc.min(calc.max(calc.min(..heights), least), tallest)
  block(breakable: false, sticky: sticky, grid(
    columns: (width,) * columns,
    column-gutter: gap,
    ..row.map(photo => tile(photo, width, height)),
  ))
}

/// If `sticky`, the last row stays with what follows it.
#let photos((pairs, unpaired), sticky: false) = {
  let columns = if unpaired.len() > 2 { 3 } else { 2 }
  let rows = pairs.map(pair => (pair, 2)) + unpaired.chunks(columns).map(row => (row, columns))
  if given(rows) { section(data.words.photos) }
  for (rank, row) in rows.enumerate(start: 1) {
    photo-row(..row, sticky: sticky and rank == rows.len())
  }
}
