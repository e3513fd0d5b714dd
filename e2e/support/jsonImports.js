/** A Node module hook. The packages import JSON as bundlers allow, with no `with { type }`. */
export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context);
  if (!resolved.url.endsWith('.json')) return resolved;
  return { ...resolved, importAttributes: { type: 'json' } };
}
