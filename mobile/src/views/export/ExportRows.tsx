export function ExportRows(): null {
  return null;
}
