export function StoreButton(): null {
  return null;
}
