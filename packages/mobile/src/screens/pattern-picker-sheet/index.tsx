export function PatternPickerSheet(): null {
  return null;
}
