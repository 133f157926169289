export function ExploreTuningsScreen(): null {
  return null;
}
