import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';

import helmet, { type HelmetOptions } from 'helmet';

import type { ServerInfo } from '@kapitaso/contract/serverInfo';

/** "https://{s}.tiles.example/{z}/{x}/{y}.png" is served from "https://*.tiles.example". */
function tileOrigin(template: string): string {
  return template.split('/', 3).join('/').replace('{s}', '*');
}

function policiesOf({ publicUrl, mapTileUrl }: ServerInfo): HelmetOptions {
  const { origin, protocol } = new URL(publicUrl);
  const isSecure = protocol === 'https:';
  const pictures = ["'self'", 'blob:', 'data:', ...(mapTileUrl ? [tileOrigin(mapTileUrl)] : [])];

  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: pictures,
        connectSrc: [...pictures, origin.replace(/^http/, 'ws')],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isSecure,
    // Photos show in link previews, and in an app that is served from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    xFrameOptions: { action: 'deny' },
    // These speak only to Internet Explorer and Flash, and every reply would pay for them.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  };
}

/** They are the same on every reply, so Helmet writes them once, on a blank one. */
export function securityHeaders(site: ServerInfo): OutgoingHttpHeaders {
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  helmet(policiesOf(site))(blank.req, blank, (error) => {
    if (error) throw error;
  });
  return { ...blank.getHeaders() };
}
