export function BackgroundAccessDialog(): null {
  return null;
}
