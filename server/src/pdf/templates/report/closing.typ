#import "../parts.typ": *
#import "late.typ": late-mark

#let words = data.words
#let card-width = (text-width - gap) / 2

#let signed(signature, height: auto) = panel(stroke: outline, height: height, {
  caps(words.signature)
  block(spacing: 6pt, picture(
    signature.fileKey,
    alt: words.signature,
    width: 220pt,
    height: 44pt,
    anchor: "xMinYMid",
  ))
  lines(bold(one-line(signature.name)), small(signature.when), late-mark(signature))
})

#let invitation(review, height: auto) = panel(fill: rgb(data.firm.tint), height: height, align(
  horizon,
  grid(
    columns: (auto, 1fr),
    column-gutter: 12pt,
    link(review.url, box(fill: white, radius: 6pt, inset: 8pt, image(
      bytes(review.qr),
      format: "svg",
      alt: review.url,
      width: 60pt,
    ))),
    lines(
      bold(size: 11pt, words.reviewTitle),
      [#words.scan #link(review.url, bold(fill: rgb(data.firm.ink), words.review)).],
      [#words.openUntil #review.until.],
    ),
  ),
))

/// The signature and the invitation to review: side by side, as tall as each other, never split.
#let closing(signature, review) = {
  let cards = (
    if signature != none { signed.with(signature) },
    if review != none { invitation.with(review) },
  ).filter(given)
  if given(cards) {
    block(above: gap + 5pt, breakable: false, context {
      let height = calc.max(..cards.map(card => measure(card(), width: card-width).height))
      grid(columns: (1fr, 1fr), column-gutter: gap, ..cards.map(card => card(height: height)))
    })
  }
}
