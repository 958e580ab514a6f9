export function StageRunList({ tripId }: { tripId: string }): null {
  return null;
}
