export function IntervalListSheet(): null {
  return null;
}
