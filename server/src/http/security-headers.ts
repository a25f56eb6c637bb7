import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export function addSecurityHeaders(server: FastifyInstance, crashReportUrl = 'https://notify.bugsnag.com'): void {
  server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into style tags.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', new URL(crashReportUrl).origin],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The firm's other hosts may well be plain HTTP.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // Browsers reject these two with an error over plain HTTP on an office network.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}
