export function ImportProjectButtons(): null {
  return null;
}
