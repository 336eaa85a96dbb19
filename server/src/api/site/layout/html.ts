import escapeHtml from 'escape-html';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'string' ? escapeHtml(value) : '';
}

/** A template tag that escapes every string, and renders false, null and undefined as nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
