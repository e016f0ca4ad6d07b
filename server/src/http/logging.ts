import type { FastifyLoggerOptions } from 'fastify';

export interface LogOptions {
  logLevel?: string;
  /** Standard output, unless given. */
  logStream?: { write(line: string): void };
}

// Mail servers quote the recipient when they refuse one.
const EMAIL_ADDRESS = /[^\s<>@/]+@[^\s<>@/]+/g;

const withoutAddresses = (text = ''): string => text.replace(EMAIL_ADDRESS, '[address]');

/** Logs name a request's route, never its path, query or sender, and no error's details. */
export function loggerOptions({ logLevel = 'warn', logStream }: LogOptions): FastifyLoggerOptions {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: withoutAddresses(error.message),
        stack: withoutAddresses(error.stack),
      }),
    },
  };
}
