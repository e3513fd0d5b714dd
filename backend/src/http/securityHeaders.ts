import helmet from 'helmet';
import type { Api } from './Api';

export function securityHeaders(api: Api, isHttps: boolean): void {
  // Fastify's own plugin would parse these options again on every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // No form-action: browsers apply it to the redirects that end a sign-in in the phone app.
      directives: {
        defaultSrc: ["'self'"],
        // expo-sqlite runs as WebAssembly, and react-native-web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Picked photos are shown and read through such addresses.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut the sign-in popup off from the window that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
  });
  api.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
