export function BackgroundAccessRow(): null {
  return null;
}
