import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { startErrorReply } from '../http/errors';
import { gonePage, troublePage } from './errorPage';
import { renderPage, type WebPage } from './layout';
import { voiceFor, type Voice } from './voice';

/** No cache may reuse a page: a dog that is found or hidden must show so at once. */
export function sendPage(
  reply: FastifyReply,
  page: WebPage,
  voice: Voice,
  site: ServerInfo,
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'cache-control': 'no-cache',
      'content-language': voice.language,
      vary: 'accept-language',
    })
    .send(renderPage(page, voice, site));
}

/** The error handler of addresses that people open, where JSON would tell them nothing. */
export function errorPageSender(
  site: ServerInfo,
): (error: Error, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const voice = voiceFor(request);
    const { code } = startErrorReply(error, request, reply);
    sendPage(reply, code === 'notFound' ? gonePage(voice) : troublePage(voice), voice, site);
  };
}
