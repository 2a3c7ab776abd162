import type { operations } from './schema';

type JsonContent<Value> = { content: { 'application/json': Value } };

export type OperationResult<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Result> };
}
  ? Result
  : Operation extends { responses: { 201: JsonContent<infer Result> } }
    ? Result
    : void;

export type OperationBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? Body
  : never;

export type OperationFields<Operation> = Operation extends {
  requestBody: { content: { 'multipart/form-data': infer Fields } };
}
  ? Omit<Fields, 'file'>
  : never;

export type OperationQuery<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? NonNullable<Query>
  : never;

export type OperationPath<Operation> = Operation extends { parameters: { path: infer Path } }
  ? Path
  : never;

export type RequestBody<Id extends keyof operations> = OperationBody<operations[Id]>;
export type RequestFields<Id extends keyof operations> = OperationFields<operations[Id]>;
export type RequestQuery<Id extends keyof operations> = OperationQuery<operations[Id]>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  totalCount?: number | null;
}
