export function StoreRow(): null {
  return null;
}
