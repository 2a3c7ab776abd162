export function requireContext<Value>(value: Value | null, providerName: string): Value {
  if (value === null) throw new Error(`component is rendered outside <${providerName}>`);
  return value;
}
