export function ToolRows(): null {
  return null;
}
