export function AssistantButton(): null {
  return null;
}
