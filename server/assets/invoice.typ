// The data comes from src/api/invoices/invoice-data.ts, with every value already formatted.
#let invoice = json(bytes(sys.inputs.invoice))

#let primary = rgb("#14604B")
#let primary-tint = rgb("#E4F1EA")
#let accent = rgb("#B8392B")
#let accent-tint = rgb("#FBE9E4")
#let muted = rgb("#59665F")
#let border = 0.6pt + rgb("#E7E2D6")

#let arabic(body) = box(text(lang: "ar", body))
#let bilingual(english, translation) = [#english · #arabic(translation)]
#let caption(english, translation) = text(size: 8.5pt, fill: muted, bilingual(english, translation))
#let column-header(english, translation) = text(size: 8.5pt, weight: "bold", fill: primary)[
  #english \ #arabic(translation)
]
#let party(details) = (strong(details.name), ..details.lines).join(linebreak())
#let notice(fill, ink, english, translation, amount: none) = block(
  fill: fill,
  radius: 8pt,
  inset: 12pt,
  width: 100%,
  text(fill: ink, grid(
    columns: (1fr, auto, 1fr),
    align: (left + horizon, center + horizon, right + horizon),
    english, text(size: 12pt, weight: "bold")[#amount], arabic(translation),
  )),
)

#set document(title: "Invoice " + invoice.number + if invoice.isVoid { " (void)" })
#set text(font: "IBM Plex Sans Arabic", size: 10pt, fill: rgb("#17201C"))
#set par(leading: 0.8em)
#set page(
  paper: "a4",
  margin: (x: 18mm, top: 18mm, bottom: 22mm),
  footer: context text(size: 8.5pt, fill: muted)[
    #invoice.number #h(1fr) #counter(page).display("1 / 1", both: true)
  ],
  foreground: if invoice.isVoid {
    rotate(-30deg, text(size: 72pt, weight: "bold", fill: accent.transparentize(80%), bilingual[VOID][ملغاة]))
  },
)

#grid(
  columns: (auto, 1fr, auto),
  column-gutter: 10pt,
  align: horizon,
  image("logo.svg", width: 40pt),
  text(size: 18pt, weight: "bold", fill: primary, bilingual[Wislet][وصلت]),
  text(size: 18pt, weight: "bold", bilingual[Invoice][فاتورة]),
)

#v(8pt)
#block(stroke: (y: border), inset: (y: 12pt), grid(
  columns: (1fr, 1fr, 1fr),
  [#caption[Invoice number][رقم الفاتورة] \ *#invoice.number*],
  [#caption[Order number][رقم الطلب] \ *#invoice.orderNumber*],
  [#caption[Date][التاريخ] \ *#invoice.date*],
))

#grid(
  columns: (1fr, 2fr),
  inset: (right: 12pt),
  [
    #caption[Sold by][البائع] \
    #party(invoice.business)
    #if invoice.business.registrationNumber != "" [
      \ #caption[Registration][رقم التسجيل] \ #invoice.business.registrationNumber
    ]
  ],
  [
    #caption[Deliver to][التوصيل إلى] \
    #if invoice.recipient == none {
      bilingual[Personal details erased][حُذفت البيانات الشخصية]
    } else {
      party(invoice.recipient)
    }
  ],
)

#v(8pt)
#table(
  columns: (1fr, auto, auto, auto),
  align: (left, right, right, right),
  inset: (x: 10pt, y: 9pt),
  stroke: (x: none, y: border),
  fill: (_, row) => if row == 0 { primary-tint },
  table.header(
    column-header[Item][الصنف],
    column-header[Quantity][الكمية],
    column-header[Unit price][سعر الوحدة],
    column-header[Amount][المبلغ],
  ),
  ..for line in invoice.lines {
    (
      table.cell(breakable: false)[
        #line.titles.join(linebreak()) \ #text(size: 8.5pt, fill: muted, line.details)
      ],
      line.quantity,
      line.unitPrice,
      strong(line.amount),
    )
  },
)

#block(breakable: false, width: 100%)[
  #align(right, table(
    columns: (auto, auto),
    align: (left, right),
    inset: (x: 10pt, y: 7pt),
    stroke: none,
    bilingual[Subtotal][المجموع الفرعي], invoice.subtotal,
    bilingual[Delivery][التوصيل], invoice.delivery,
    bilingual[Customs and tax][الجمارك والضريبة], bilingual[Included][مشمولة],
    table.hline(stroke: border),
    text(size: 13pt, weight: "bold", bilingual[Total][الإجمالي]),
    text(size: 13pt, weight: "bold", invoice.total),
  ))

  #if invoice.isVoid {
    notice(accent-tint, accent)[This invoice is void. There is nothing to pay.][هذه الفاتورة ملغاة، وليس عليك أي مبلغ.]
  } else {
    notice(primary-tint, primary, amount: invoice.cashDue)[Cash on delivery][الدفع نقداً عند الاستلام]
  }
]
