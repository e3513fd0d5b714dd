import { maybeCompleteAuthSession } from 'expo-web-browser';

const OPENER_TIMEOUT_MS = 5000;

/**
 * The popup gives its address to the tab that opened it, which closes it. If that tab has gone or
 * was reloaded, this resolves, and sign-in finishes here instead.
 */
export async function handBackToOpener(): Promise<void> {
  if (window.opener && maybeCompleteAuthSession().type === 'success') {
    await new Promise((resolve) => setTimeout(resolve, OPENER_TIMEOUT_MS));
  }
}
