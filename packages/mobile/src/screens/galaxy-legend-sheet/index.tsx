export function GalaxyLegendSheet(): null {
  return null;
}
