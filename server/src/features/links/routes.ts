import { z } from 'zod';
import { getClientAddress } from '../../http/client-address.js';
import { requireResource } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { certificateCodeSchema } from '../certificates/code.js';
import { checkWatch } from '../check/service.js';
import { findListing } from '../directory/queries.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './app-association.js';
import { renderBusinessPage } from './business-page.js';
import { renderCertificatePage } from './certificate-page.js';

const jsonObjectSchema = z.record(z.string(), z.unknown());

export const linkRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/c/:code',
      operationId: 'getCertificatePage',
      summary: 'Show the live status of a certificate as a web page',
      access: 'public',
      params: z.object({ code: certificateCodeSchema }),
      contentType: 'text/html',
    },
    async ({ params, request, response }, dependencies) => {
      await dependencies.rateLimits.lookups.consumePoint(getClientAddress(request));
      const result = await checkWatch(dependencies, { code: params.code });
      response.send(renderCertificatePage(dependencies.config, params.code, result));
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/b/:id',
      operationId: 'getBusinessPage',
      summary: 'Show a listed business as a web page',
      access: 'public',
      params: idParamsSchema,
      contentType: 'text/html',
    },
    async ({ params, response }, { pool, config }) => {
      const listing = requireResource(await findListing(pool, params.id, null));
      response.send(renderBusinessPage(config, listing));
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/.well-known/apple-app-site-association',
      operationId: 'getAppleAssociation',
      summary: 'Associate this host with the iOS app',
      access: 'public',
      response: jsonObjectSchema,
    },
    (_input, { config }) => requireResource(buildAppleAssociation(config)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/.well-known/assetlinks.json',
      operationId: 'getAndroidAssetLinks',
      summary: 'Associate this host with the Android app',
      access: 'public',
      response: z.array(jsonObjectSchema),
    },
    (_input, { config }) => requireResource(buildAndroidAssetLinks(config)),
  ),
];
