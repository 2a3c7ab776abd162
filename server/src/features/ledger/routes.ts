import { getClientAddress } from '../../http/client-address.js';
import { requireResource } from '../../http/errors.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { filterOptionQuerySchema, filterOptionSchema } from '../filter-options/schemas.js';
import { findLedgerEntry, listLedgerBrands, listLedgerModels } from './queries.js';
import { ledgerEntrySchema, ledgerModelQuerySchema, ledgerQuerySchema } from './schemas.js';
import { searchLedger } from './service.js';

export const ledgerRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/ledger',
      operationId: 'searchLedger',
      summary: 'Search open theft reports, newest first; with brand, q also matches a full serial',
      access: 'public',
      query: ledgerQuerySchema,
      response: createPageSchema(ledgerEntrySchema),
    },
    ({ query, request }, dependencies) =>
      searchLedger(dependencies, query, getClientAddress(request)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/ledger/brands',
      operationId: 'listLedgerBrands',
      summary: 'List the brands that have an open report',
      access: 'public',
      query: filterOptionQuerySchema,
      response: createPageSchema(filterOptionSchema),
    },
    ({ query }, { pool, brandCatalog }) =>
      listLedgerBrands(pool, { ...query, q: brandCatalog.resolveBrand(query.q).key }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/ledger/models',
      operationId: 'listLedgerModels',
      summary: 'List the models that have an open report',
      access: 'public',
      query: ledgerModelQuerySchema,
      response: createPageSchema(filterOptionSchema),
    },
    ({ query }, { pool, brandCatalog }) =>
      listLedgerModels(
        pool,
        query.brand ? brandCatalog.resolveBrand(query.brand).key : null,
        query,
      ),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/ledger/:id',
      operationId: 'getLedgerEntry',
      summary: 'Get an open theft report',
      access: 'public',
      params: idParamsSchema,
      response: ledgerEntrySchema,
    },
    async ({ params }, { pool }) => requireResource(await findLedgerEntry(pool, params.id)),
  ),
];
