#import "../parts.typ": *
#import "late.typ": late-mark

#let full-width = 180mm
#let tallest = 66mm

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

#let photo-row(row, columns) = {
  let width = (full-width - gap * (columns - 1)) / columns
  let needed = calc.max(..row.map(photo => width / data.ratios.at(photo.fileKey)))
  let height = calc.min(needed, tallest)
  block(breakable: false, grid(
    columns: (width,) * columns,
    column-gutter: gap,
    ..row.map(photo => tile(photo, width, height)),
  ))
}

#let photos((pairs, unpaired)) = {
  if given(pairs + unpaired) { section(data.words.photos) }
  for pair in pairs { photo-row(pair, 2) }
  let columns = if unpaired.len() > 2 { 3 } else { 2 }
  for row in unpaired.chunks(columns) { photo-row(row, columns) }
}
