export function AudioBanner(): null {
  return null;
}
