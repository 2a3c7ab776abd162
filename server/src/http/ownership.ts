import { ApiError } from './errors.js';

/** Identifies a private resource together with the user who requests it. */
export interface OwnedResourceKey {
  id: string;
  ownerId: string;
}

export function getOwnedResourceKey(input: {
  params: { id: string };
  user: { id: string };
}): OwnedResourceKey {
  return { id: input.params.id, ownerId: input.user.id };
}

/** Another user's resource is `not_found`, so that its existence is not revealed. */
export function requireOwnResource<Resource extends { ownerId: string }>(
  resource: Resource | null,
  ownerId: string,
): Resource {
  if (resource?.ownerId !== ownerId) throw new ApiError('not_found');
  return resource;
}
