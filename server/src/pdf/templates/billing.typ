// A quote, an invoice or a credit note.
#import "letterhead.typ": *

#let words = data.words

#show: letterhead.with(
  data.firm,
  language: data.language,
  kind: data.kindName,
  reference: data.number,
  subject: data.buyerName,
  number: data.number,
)

#let party(label, name, details, fill: none) = panel(fill: fill, lines(
  caps(label),
  bold(size: 11pt, one-line(name)),
  ..details,
))

#let remark(label, body) = block(inset: (x: indent), above: 13pt, {
  block(sticky: true, below: 6pt, caps(label))
  body
})

#let totals = grid(
  columns: (1fr, 215pt),
  column-gutter: 60pt,
  table(
    columns: (auto, 1fr, 1fr),
    align: (left, right, right),
    inset: (x: indent, y: 6pt),
    stroke: (_, _) => (bottom: divider),
    table.header(..(words.vatRate, words.net, words.vat).map(caps)),
    ..data.rates.flatten(),
  ),
  {
    let sums = grid.with(columns: (1fr, auto), align: (horizon, horizon + right), inset: (x: indent, y: 6pt))
    sums(words.totalExVat, bold(data.totalExVat), words.vat, bold(data.totalVat))
    block(above: 4pt, fill: rgb(data.firm.tint), radius: 8pt, inset: (y: 5pt), sums(
      bold(words.totalIncVat),
      bold(size: 13pt, data.totalIncVat),
    ))
  },
)

#grid(
  columns: (1fr, 1fr),
  column-gutter: gap,
  party(words.seller, data.firm.name, data.sellerDetails),
  party(words.buyer, data.buyerName, data.buyerDetails, fill: pale),
)

#block(inset: (x: indent), above: 16pt, {
  if given(data.title) { block(below: 13pt, heading(level: 1, one-line(data.title))) }
  facts(data.facts, columns: 4)
  if given(data.place) { block(above: 12pt, fact((label: words.place, value: data.place))) }
})

#context {
  let width-of(field, least) = calc.max(
    least,
    ..data.lines.map(line => measure(bold(line.at(field))).width + 2 * indent + 1pt),
  )
  banded-table(
    columns: (1fr, width-of("quantity", 62pt), width-of("unitPrice", 76pt), 54pt, width-of("net", 76pt)),
    align: (left, right, right, right, right),
    header: (words.description, words.quantity, words.unitPrice, words.vat, words.net).map(
      title => bold(size: 8.5pt, fill: navy, title),
    ),
    rows: data.lines.map(line => (
      // A row never splits, so a description of many short lines is run together.
      if line.desc.matches("\n").len() > 20 { one-line(line.desc) } else { prose(line.desc) },
      line.quantity,
      line.unitPrice,
      line.vatRate,
      bold(line.net),
    )),
  )
}

#block(breakable: false, above: 13pt, totals)

#if given(data.notes) {
  remark(if data.kind == "credit_note" { words.reason } else { words.notes }, prose(data.notes))
}

#if data.kind == "invoice" and given(data.iban) {
  panel(fill: pale, breakable: false, above: 16pt, grid(
    columns: (1fr, auto, auto),
    column-gutter: 28pt,
    fact((label: words.bank, value: data.iban)),
    if given(data.bic) { fact((label: "BIC", value: data.bic)) },
    fact((label: words.reference, value: data.number)),
  ))
}

#if given(data.mentions) { remark(words.terms, text(size: 8pt, prose(data.mentions.join("\n")))) }
#if given(data.insurance) { remark(words.insurance, text(size: 8pt, one-line(data.insurance))) }

#if data.kind == "quote" {
  panel(stroke: outline, height: 84pt, breakable: false, above: 16pt, lines(
    bold(words.agreement),
    small(words.signHere),
  ))
}
