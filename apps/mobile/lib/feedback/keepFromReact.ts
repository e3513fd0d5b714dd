// For the web only.

/** Stops events that nothing needs at the window. React would take each through the whole tree. */
export function keepFromReact<Type extends keyof WindowEventMap>(
  types: Type[],
  applies: (event: WindowEventMap[Type]) => boolean = () => true,
): void {
  for (const type of types) {
    addEventListener(type, (event) => applies(event) && event.stopPropagation(), { capture: true });
  }
}
