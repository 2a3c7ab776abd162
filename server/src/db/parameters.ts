/** Adds `value` to the statement's parameters and returns its placeholder, such as `$3`. */
export type BindValue = (value: unknown) => string;

/** Collects the parameters of a statement whose conditions depend on the request. */
export function createParameters(): { values: unknown[]; bindValue: BindValue } {
  const values: unknown[] = [];
  return { values, bindValue: (value) => `$${values.push(value)}` };
}
