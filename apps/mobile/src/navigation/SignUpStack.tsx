export function SignUpStack(): null {
  return null;
}
