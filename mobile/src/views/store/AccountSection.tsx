export function AccountSection(): null {
  return null;
}
