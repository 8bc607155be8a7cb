import escapeHtml from 'escape-html';

/** Markup that is already safe to print. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Printable = Html | string | number | false | null | undefined | Printable[];

function print(value: Printable): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(print).join('');
  return value === false || value == null ? '' : escapeHtml(String(value));
}

/** A template in which every value is escaped, so that people's text stays text. */
export function html(parts: TemplateStringsArray, ...values: Printable[]): Html {
  return new Html(String.raw({ raw: parts }, ...values.map(print)));
}
