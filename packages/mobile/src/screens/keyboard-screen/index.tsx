export function KeyboardScreen(): null {
  return null;
}
