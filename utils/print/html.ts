import escape from 'lodash/escape';

/** Markup that is inserted as it is. Everything else that `html` receives is text. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every interpolated string, so that a player's text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}
