// An invoice or a credit note. The data comes from src/api/sales/invoice-pdfs/invoice-data.ts, already formatted.
#let data = json(bytes(sys.inputs.data))
#let is-invoice = data.kind == "invoice"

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

#set document(title: (if is-invoice { "Invoice " } else { "Credit note " }) + data.number + if data.isVoid { " (void)" })
#set text(font: "IBM Plex Sans Arabic", size: 10pt, fill: rgb("#17201C"))
#set par(leading: 0.8em)
#set page(
  paper: "a4",
  margin: (x: 18mm, top: 18mm, bottom: 22mm),
  footer: context text(size: 8.5pt, fill: muted)[
    #data.number #h(1fr) #counter(page).display("1 / 1", both: true)
  ],
  foreground: if data.isVoid {
    rotate(-30deg, text(size: 72pt, weight: "bold", fill: accent.transparentize(80%), bilingual[VOID][ملغاة]))
  },
)

#grid(
  columns: (auto, 1fr, auto),
  column-gutter: 10pt,
  align: horizon,
  image("logo.svg", width: 40pt),
  text(size: 18pt, weight: "bold", fill: primary, bilingual[Wislet][وصلت]),
  text(size: 18pt, weight: "bold", if is-invoice { bilingual[Invoice][فاتورة] } else { bilingual[Credit note][إشعار دائن] }),
)

#v(8pt)
#block(stroke: (y: border), inset: (y: 12pt), grid(
  columns: (1fr,) * if is-invoice { 3 } else { 4 },
  ..if is-invoice {
    ([#caption[Invoice number][رقم الفاتورة] \ *#data.number*],)
  } else {
    (
      [#caption[Number][رقم الإشعار] \ *#data.number*],
      [#caption[For invoice][عن الفاتورة] \ *#data.invoiceNumber*],
    )
  },
  [#caption[Order number][رقم الطلب] \ *#data.orderNumber*],
  [#caption[Date][التاريخ] \ *#data.date*],
))

#grid(
  columns: (1fr, 2fr),
  inset: (right: 12pt),
  [
    #caption[Sold by][البائع] \
    #party(data.business)
    #if data.business.registrationNumber != "" [
      \ #caption[Registration][رقم التسجيل] \ #data.business.registrationNumber
    ]
    #if data.vat != none [
      \ #caption[VAT number][الرقم الضريبي] \ #data.vat.number
    ]
  ],
  [
    #caption[Deliver to][التوصيل إلى] \
    #if data.recipient == none {
      bilingual[Personal details erased][حُذفت البيانات الشخصية]
    } else {
      party(data.recipient)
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
  ..for line in data.lines {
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
    bilingual[Subtotal][المجموع الفرعي], data.subtotal,
    ..if data.discount != none {
      (if data.isExchange { bilingual[Exchange, already paid][تبديل مدفوع مسبقاً] } else { bilingual[Discount][الحسم] }, data.discount)
    },
    bilingual[Delivery][التوصيل], data.delivery,
    bilingual[Customs and tax][الجمارك والضريبة], bilingual[Included][مشمولة],
    table.hline(stroke: border),
    text(size: 13pt, weight: "bold", bilingual[Total][الإجمالي]),
    text(size: 13pt, weight: "bold", data.total),
    ..if data.vat != none {
      (
        bilingual[Includes #data.vat.rate VAT][يشمل الضريبة على القيمة المضافة],
        (data.vat.dollars, data.vat.pounds).filter(amount => amount != none).join(linebreak()),
      )
    },
  ))

  #if not is-invoice {
    notice(primary-tint, primary, amount: data.total, data.cause.en, data.cause.ar)
  } else if data.isVoid {
    notice(accent-tint, accent)[This invoice is void. There is nothing to pay.][هذه الفاتورة ملغاة، وليس عليك أي مبلغ.]
  } else {
    notice(primary-tint, primary, amount: data.cashDue)[Cash on delivery][الدفع نقداً عند الاستلام]
  }
]
