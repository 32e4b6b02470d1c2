export function AssistantSettingsSections(): null {
  return null;
}
