import escapeHtml from 'escape-html';

/** HTML whose interpolated text has been escaped. */
export interface Markup {
  source: string;
}

/** A template tag that escapes every interpolated string. */
export function html(
  segments: TemplateStringsArray,
  ...values: (string | Markup | Markup[])[]
): Markup {
  const sources = values.map((value) =>
    typeof value === 'string'
      ? escapeHtml(value)
      : [value]
          .flat()
          .map(({ source }) => source)
          .join(''),
  );
  return { source: String.raw({ raw: segments }, ...sources) };
}
