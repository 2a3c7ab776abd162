import { getOwnedResourceKey } from '../../http/ownership.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { childImageParamsSchema, imageSchema } from '../images/schemas.js';
import { addDocument, deleteDocument, deleteLogo, replaceLogo } from './images.js';
import { findUserBusiness } from './queries.js';
import {
  applicationBodySchema,
  businessSchema,
  businessUpdateBodySchema,
  documentBodySchema,
} from './schemas.js';
import { createBusiness, editBusiness, submitApplication } from './service.js';

export const businessRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/businesses',
      operationId: 'listOwnBusinesses',
      summary: 'List the caller’s business; an account has at most one',
      access: 'member',
      response: createPageSchema(businessSchema),
    },
    async ({ user }, { pool }) => {
      const business = await findUserBusiness(pool, user.id);
      return { items: business ? [business] : [], nextCursor: null };
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/businesses',
      operationId: 'createBusiness',
      summary: 'Start an application',
      access: 'member',
      body: applicationBodySchema,
      response: businessSchema,
      status: 201,
    },
    ({ user, body }, dependencies) => createBusiness(dependencies, user.id, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/businesses/:id',
      operationId: 'updateBusiness',
      summary: 'Edit the application or the public profile',
      access: 'member',
      params: idParamsSchema,
      body: businessUpdateBodySchema,
      response: businessSchema,
    },
    (input, dependencies) => editBusiness(dependencies, getOwnedResourceKey(input), input.body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/businesses/:id/submit',
      operationId: 'submitApplication',
      summary: 'Submit an application for payment, or a rejected one for review',
      access: 'member',
      params: idParamsSchema,
      response: businessSchema,
    },
    (input, dependencies) => submitApplication(dependencies, getOwnedResourceKey(input)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/businesses/:id/documents',
      operationId: 'addDocument',
      summary: 'Upload a document image',
      access: 'member',
      params: idParamsSchema,
      body: documentBodySchema,
      isMultipart: true,
      response: imageSchema,
      status: 201,
    },
    (input, dependencies) =>
      addDocument(dependencies, getOwnedResourceKey(input), input.body, input.file),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/businesses/:id/documents/:imageId',
      operationId: 'deleteDocument',
      summary: 'Delete a document image',
      access: 'member',
      params: childImageParamsSchema,
    },
    (input, dependencies) =>
      deleteDocument(dependencies, getOwnedResourceKey(input), input.params.imageId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/businesses/:id/logo',
      operationId: 'replaceLogo',
      summary: 'Upload the logo',
      access: 'member',
      params: idParamsSchema,
      isMultipart: true,
      response: imageSchema,
    },
    (input, dependencies) => replaceLogo(dependencies, getOwnedResourceKey(input), input.file),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/businesses/:id/logo',
      operationId: 'deleteLogo',
      summary: 'Delete the logo',
      access: 'member',
      params: idParamsSchema,
    },
    (input, dependencies) => deleteLogo(dependencies, getOwnedResourceKey(input)),
  ),
];
