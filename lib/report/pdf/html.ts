/** Markup that is safe to insert unescaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null | undefined;

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. Prettier formats templates that have this name. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}
