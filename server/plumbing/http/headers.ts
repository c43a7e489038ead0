import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

// Without upgrade-insecure-requests, so that the app also works over plain HTTP on an office network.
const POLICY = {
  defaultSrc: [SELF],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:'],
  objectSrc: ["'none'"],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

export function addHeaders(app: FastifyInstance): void {
  // Fastify's plugin for helmet would build the policy again for every request.
  const protect = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // The operator's other subdomains are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    protect(request.raw, reply.raw, () => done());
  });
}
