/** A failure that whoever runs the command can mend. It is printed without a stack. */
export class PlainError extends Error {}

/** For `catch`: says what could not be done, followed by the system's reason. */
export function failWith(what: string): (error: unknown) => never {
  return (error) => {
    const { message, code, name } = error as NodeJS.ErrnoException;
    const reason = message || code || name;
    throw error instanceof PlainError ? error : new PlainError(`${what}: ${reason}`);
  };
}
