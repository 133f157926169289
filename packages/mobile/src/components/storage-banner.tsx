export function StorageBanner(): null {
  return null;
}
