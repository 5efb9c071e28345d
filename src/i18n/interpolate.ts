/**
 * Replaces each `%{name}` in `message`. One pass, so that a value such as
 * "%{count}" is not itself read as a placeholder.
 */
export function interpolate(
  message: string,
  values: Record<string, unknown>,
): string {
  return message.replace(/%\{(\w+)\}/g, (_placeholder, name) =>
    String(values[name]),
  );
}
