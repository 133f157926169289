export function ExportSheet(): null {
  return null;
}
