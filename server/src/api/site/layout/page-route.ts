import { z } from 'zod';
import { defineRoute, type Route } from '#http/route.js';
import { localeSchema } from '#http/schemas.js';
import type { Locale } from '#text/localized-text.js';
import { renderPage, type SitePage } from './layout.js';

const pageQuerySchema = z.object({
  lang: z.string().max(20).optional().describe('`ar` or `en`. Anything else leaves it to Accept-Language.'),
  version: z.coerce.number().int().min(1).optional().describe('An earlier version, of the terms only.'),
});

type ObjectSchema = z.ZodObject | undefined;
type HtmlRoute<Params extends ObjectSchema, Body extends ObjectSchema> = Route<
  'public',
  Params,
  typeof pageQuerySchema,
  undefined,
  Body,
  undefined,
  'text/html'
>;

interface PageRoute<Params extends ObjectSchema, Body extends ObjectSchema> extends Pick<
  HtmlRoute<Params, Body>,
  'path' | 'operationId' | 'summary' | 'params' | 'body'
> {
  buildPage: (
    input: Parameters<HtmlRoute<Params, Body>['handler']>[0] & { locale: Locale },
  ) => SitePage | Promise<SitePage>;
}

/** A public page in the visitor's language. With a body, it is the response to a posted form. */
export function definePageRoute<
  Params extends ObjectSchema = undefined,
  Body extends ObjectSchema = undefined,
>({ buildPage, ...route }: PageRoute<Params, Body>): Route {
  const htmlRoute: HtmlRoute<Params, Body> = {
    ...route,
    method: route.body === undefined ? 'get' : 'post',
    access: 'public',
    query: pageQuerySchema,
    hasFormBody: route.body !== undefined,
    response: 'text/html',
    async handler(input) {
      const locale = localeSchema.safeParse(input.query.lang).data ?? input.getAcceptedLocale();
      return renderPage(locale, await buildPage({ ...input, locale }));
    },
  };
  return defineRoute(htmlRoute);
}
