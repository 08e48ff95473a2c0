// PLACEHOLDER: the owner replaces this file.
export function PinCardScreen(): null {
  return null;
}
