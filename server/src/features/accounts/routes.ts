import { getClientAddress } from '../../http/client-address.js';
import { requireResource } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import { confirmPasswordReset, requestPasswordReset } from './password-reset.js';
import { findUser, updateUser } from './queries.js';
import {
  loginBodySchema,
  passwordChangeBodySchema,
  reauthenticationBodySchema,
  resetConfirmationBodySchema,
  resetRequestBodySchema,
  sessionSchema,
  signupBodySchema,
  userSchema,
  userUpdateBodySchema,
} from './schemas.js';
import {
  authenticateUser,
  changePassword,
  createAccount,
  deleteAccount,
  reauthenticateUser,
} from './service.js';
import { deleteSession } from './sessions.js';

export const accountRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/signup',
      operationId: 'createAccount',
      summary: 'Create an account and sign in',
      access: 'public',
      body: signupBodySchema,
      response: sessionSchema,
      status: 201,
    },
    ({ body, request }, dependencies) =>
      createAccount(dependencies, body, getClientAddress(request)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/login',
      operationId: 'createSession',
      summary: 'Sign in',
      access: 'public',
      body: loginBodySchema,
      response: sessionSchema,
    },
    ({ body, request }, dependencies) =>
      authenticateUser(dependencies, body, getClientAddress(request)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'deleteSession',
      summary: 'End this session',
      access: 'member',
    },
    ({ user }, { pool }) => deleteSession(pool, user.sessionId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/reauthenticate',
      operationId: 'reauthenticateUser',
      summary: 'Enter the password again, which allows sensitive actions for 5 minutes',
      access: 'member',
      body: reauthenticationBodySchema,
    },
    ({ user, body }, dependencies) => reauthenticateUser(dependencies, user, body.password),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/reset',
      operationId: 'requestPasswordReset',
      summary: 'Mail a reset code, if the address has an account',
      access: 'public',
      body: resetRequestBodySchema,
    },
    ({ body }, dependencies) => requestPasswordReset(dependencies, body.email),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/reset/confirm',
      operationId: 'confirmPasswordReset',
      summary: 'Set a new password with a reset code, end all sessions and sign in',
      access: 'public',
      body: resetConfirmationBodySchema,
      response: sessionSchema,
    },
    ({ body, request }, dependencies) =>
      confirmPasswordReset(dependencies, body, getClientAddress(request)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getCurrentUser',
      summary: 'Get the signed-in user',
      access: 'member',
      response: userSchema,
    },
    async ({ user }, { pool }) => requireResource(await findUser(pool, user.id)),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      operationId: 'updateCurrentUser',
      summary: 'Change the display name or the push opt-in',
      access: 'member',
      body: userUpdateBodySchema,
      response: userSchema,
    },
    async ({ user, body }, { pool }) => requireResource(await updateUser(pool, user.id, body)),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/password',
      operationId: 'changePassword',
      summary: 'Change the password and end the other sessions',
      access: 'member',
      body: passwordChangeBodySchema,
    },
    ({ user, body }, dependencies) => changePassword(dependencies, user, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: 'Delete the account; needs a recent password entry',
      access: 'member',
    },
    ({ user }, dependencies) => deleteAccount(dependencies, user),
  ),
];
