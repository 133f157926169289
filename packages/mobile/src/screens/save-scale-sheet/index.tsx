export function SaveScaleSheet(): null {
  return null;
}
