/** Returns the offset from the centre at `turnFraction` of a clockwise turn from the top. */
export function getCirclePoint(turnFraction: number, radius: number): { x: number; y: number } {
  const angle = 2 * Math.PI * turnFraction;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}
