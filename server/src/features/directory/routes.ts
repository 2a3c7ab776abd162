import { requireResource } from '../../http/errors.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { normalizeSearchText } from '../../utils/search-text.js';
import { filterOptionQuerySchema, filterOptionSchema } from '../filter-options/schemas.js';
import { deleteFollow, findListing, insertFollow, listCities, searchDirectory } from './queries.js';
import {
  directoryQuerySchema,
  followParamsSchema,
  listingPageSchema,
  listingSchema,
} from './schemas.js';

export const directoryRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/directory',
      operationId: 'searchDirectory',
      summary: 'Search listed businesses: best match first, or by name without q',
      access: 'optional',
      query: directoryQuerySchema,
      response: listingPageSchema,
    },
    ({ user, query }, { pool, brandCatalog }) => {
      const filter = {
        viewerId: user?.id ?? null,
        searchText: query.q,
        cityKey: query.city ? normalizeSearchText(query.city) : null,
        brandKey: query.brand ? brandCatalog.resolveBrand(query.brand).key : null,
        isFollowedOnly: query.followed === 'true',
      };
      return searchDirectory(pool, filter, query);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/directory/cities',
      operationId: 'listCities',
      summary: 'List the cities of listed businesses',
      access: 'optional',
      query: filterOptionQuerySchema,
      response: createPageSchema(filterOptionSchema),
    },
    ({ user, query }, { pool }) => listCities(pool, user?.id ?? null, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/directory/:id',
      operationId: 'getListing',
      summary: 'Get the public profile of a listed business',
      access: 'optional',
      params: idParamsSchema,
      response: listingSchema,
    },
    async ({ user, params }, { pool }) =>
      requireResource(await findListing(pool, params.id, user?.id ?? null)),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/follows/:businessId',
      operationId: 'followBusiness',
      summary: 'Follow a listed business',
      access: 'member',
      params: followParamsSchema,
    },
    async ({ user, params }, { pool }) => {
      const listing = requireResource(await findListing(pool, params.businessId, user.id));
      await insertFollow(pool, user.id, listing.id);
    },
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/follows/:businessId',
      operationId: 'unfollowBusiness',
      summary: 'Stop following a business',
      access: 'member',
      params: followParamsSchema,
    },
    ({ user, params }, { pool }) => deleteFollow(pool, user.id, params.businessId),
  ),
];
