export function AccountHost(): null {
  return null;
}
