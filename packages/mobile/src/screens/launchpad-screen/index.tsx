export function LaunchpadScreen(): null {
  return null;
}
