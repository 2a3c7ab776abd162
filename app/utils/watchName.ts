export function getWatchName({ brand, model }: { brand: string; model: string }): string {
  return `${brand} ${model}`;
}
