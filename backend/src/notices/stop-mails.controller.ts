import { inLanguage, msg, t } from '@flatmate/core';
import { Controller, Get, Param, Post, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { IdParam, NoSession } from '../http/decorators.ts';
import { languageOf } from '../http/request-language.ts';
import { MailChoiceService } from './mail-choice.service.ts';
import { MailTokens } from './mail-tokens.ts';

const PAGES = {
  ask: {
    title: msg('Stop Flatmate’s mails?'),
    text: msg('Reminders will still wait for you in the app.'),
  },
  stopped: {
    title: msg('The mails have stopped'),
    text: msg('You can turn them on again in Flatmate’s Settings.'),
  },
  unknown: {
    title: msg('This link is not complete'),
    text: msg(
      'Open it again from the mail, or turn the mails off in Flatmate’s Settings.',
    ),
  },
};
const STYLE =
  'body{font:16px/1.5 system-ui;max-width:28em;margin:15vh auto;padding:0 30px}h1{font-size:20px}button{font:inherit;padding:12px 20px;border:0;border-radius:12px;background:#2962ff;color:#fff}';

function contentOf(page: keyof typeof PAGES): string {
  const { title, text } = PAGES[page];
  const form = `<form method="post"><button>${t('Stop the mails')}</button></form>`;
  return `<h1>${t(title)}</h1><p>${t(text)}</p>${page === 'ask' ? form : ''}`;
}

function show(reply: FastifyReply, page: keyof typeof PAGES): void {
  const language = languageOf(reply.request);
  const content = inLanguage(language, () => contentOf(page));
  void reply
    .status(page === 'unknown' ? 404 : 200)
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    )
    .send(
      `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark"><title>Flatmate</title><style>${STYLE}</style><main>${content}</main></html>`,
    );
}

/** The page behind the link in every mail. Opening it changes nothing, because mail scanners open links too. */
@ApiExcludeController()
@Controller('stop-mails/:id/:token')
export class StopMailsController {
  constructor(
    private readonly mail: MailChoiceService,
    private readonly tokens: MailTokens,
  ) {}

  @Get()
  @NoSession()
  ask(
    @IdParam() userId: string,
    @Param('token') token: string,
    @Res() reply: FastifyReply,
  ): void {
    show(reply, this.tokens.isStopToken(userId, token) ? 'ask' : 'unknown');
  }

  // A mail app's one click posts a form (RFC 8058).
  @Post()
  @NoSession({ ignoresBody: true })
  async stop(
    @IdParam() userId: string,
    @Param('token') token: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    if (!this.tokens.isStopToken(userId, token)) return show(reply, 'unknown');
    await this.mail.stop(userId);
    show(reply, 'stopped');
  }
}
