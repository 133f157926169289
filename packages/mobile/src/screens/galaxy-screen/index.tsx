export function GalaxyScreen(): null {
  return null;
}
