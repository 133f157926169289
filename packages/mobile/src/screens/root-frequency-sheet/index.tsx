export function RootFrequencySheet(): null {
  return null;
}
