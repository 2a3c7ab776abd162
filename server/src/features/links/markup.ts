import escapeHtml from 'escape-html';

/** HTML whose interpolated text has been escaped. */
export interface Markup {
  source: string;
}

type MarkupValue = string | Markup | Markup[] | null | undefined | false;

function serializeValue(value: MarkupValue): string {
  if (!value) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(serializeValue).join('') : value.source;
}

/** A template tag that escapes every interpolated string. */
export function html(segments: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: segments.map((segment, index) => segment + serializeValue(values[index])).join(''),
  };
}
