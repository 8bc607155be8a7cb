#import "letterhead.typ": *
#import "report/opening.typ": *
#import "report/photos.typ": photos
#import "report/tables.typ": checklist, materials
#import "report/closing.typ": closing
#import "report/late.typ": late-mark

#let words = data.words
#let shown(section) = section not in data.hiddenSections

#show: letterhead.with(
  data.firm,
  language: data.language,
  kind: words.report,
  reference: data.reference,
  subject: data.parties.first().value,
  number: data.edition,
  note: link(data.verifyUrl, words.verify + " " + data.verifyUrl.trim(regex("^https?://"))),
)

#title-row()
#if given(data.replaces) { replacement(data.replaces) }
#for entry in data.alerts { alert(entry) }
#block(above: 13pt, below: 13pt, facts(data.parties + if shown("credentials") { data.credentials }))
#if shown("times") {
  panel(fill: pale, breakable: false, facts(data.times, columns: calc.max(5, data.times.len())))
}

#if shown("request") and given(data.asked) {
  section(words.asked)
  pad(x: indent, prose(data.asked))
}

#if given(data.passages) { section(words.done) }
#for passage in data.passages {
  block(inset: (x: indent), below: 1.3em, {
    if given(passage.text) { block(below: 7pt, prose(passage.text)) }
    let spoken = if given(passage.spoken) {
      box(baseline: 1.3pt, icon(data.icons.microphone, muted, size: 8pt))
      h(3pt)
      small(passage.spoken)
    }
    (spoken, late-mark(passage)).filter(given).join(h(8pt))
  })
}

// A last photo row or short table follows the signature, rather than leave it alone on a page.
#let lists-materials = shown("materials") and given(data.materials)
#photos(data.photos, sticky: not (lists-materials or given(data.checklists)))
#for (rank, entry) in data.checklists.enumerate(start: 1) {
  checklist(entry, sticky: not lists-materials and rank == data.checklists.len())
}
#if lists-materials { materials(data.materials) }
#closing(data.signature, data.review)
