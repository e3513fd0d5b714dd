import { useRouteNode } from 'expo-router/build/Route';
import { createElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

type Loaded = Partial<typeof import('./signedInRoutes')> & { error?: unknown };

const useLoaded = create<Loaded>(() => ({}));

function load(): void {
  if (useLoaded.getState().signedInRoutes) return;
  import('./signedInRoutes').then(
    ({ signedInRoutes }) => useLoaded.setState({ signedInRoutes }),
    (error: unknown) => useLoaded.setState({ error }),
  );
}

/**
 * The web build puts this in place of each route under `(app)` (see metro.config.js), so that
 * signing in waits for none of their code. The router's own async routes would load what any two
 * screens share up front, and show a blank frame at the first visit to each.
 */
export default function SignedInRoute(props: object): ReactNode {
  const { signedInRoutes, error } = useLoaded();
  const file = useRouteNode()?.contextKey.replace('/(app)', '');
  useEffect(load, []);

  if (error) throw error;
  if (!signedInRoutes || !file) return null;
  return createElement(signedInRoutes<{ default: () => ReactNode }>(file).default, props);
}
