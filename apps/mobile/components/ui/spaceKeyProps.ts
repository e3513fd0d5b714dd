/** Phones activate every role from a keyboard by themselves. */
export function spaceKeyProps(_onPress: () => void): object {
  return {};
}
