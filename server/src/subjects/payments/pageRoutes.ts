import { getPaymentOptions, showCardPage, showCardReturnPage, submitCardPage } from '@hometown-tax/contract';
import { type Call, type FileReply, handle } from '../../platform/http';
import { notFound } from '../../platform/problems';
import type { CardPage } from '../../platform/cards/cardProcessor';
import { callProcessor } from './processor';

const PAGE_TIMEOUT_MS = 10_000;

function send({ reply }: Pick<Call<typeof showCardPage>, 'reply'>, page: CardPage | null): FileReply {
  if (page === null) throw notFound();
  if ('redirect' in page) reply.code(303).header('location', page.redirect);
  else reply.header('content-security-policy', page.contentSecurityPolicy);
  return { contentType: 'text/html; charset=utf-8', content: 'html' in page ? page.html : '' };
}

async function adapterPage(call: Call<typeof showCardPage>, form?: Buffer): Promise<FileReply> {
  const { language = call.language, ...query } = call.query;
  const fields = { ...query, ...Object.fromEntries(new URLSearchParams(form?.toString())) };
  const request = { name: call.params.name, method: form ? 'POST' : 'GET', fields, language } as const;
  return send(
    call,
    await callProcessor(call.services, PAGE_TIMEOUT_MS, (processor) => processor.page(request)),
  );
}

export const pageRoutes = [
  handle(getPaymentOptions, ({ services: { cardFields }, language }) => ({
    acceptsCardFields: cardFields.accepted,
    cardEntryUrl: `/payments/pages/card-entry?language=${language}`,
    testCards: cardFields.samples.map(({ number, effect }) => ({ number, effect: effect[language] })),
  })),
  handle(showCardPage, (call) => adapterPage(call)),
  handle(submitCardPage, (call) => adapterPage(call, call.file)),
  handle(showCardReturnPage, (call) =>
    send(call, {
      html: '<!doctype html><html lang="en"><title>Done</title></html>',
      contentSecurityPolicy: "default-src 'none'; frame-ancestors 'self'",
    }),
  ),
];
