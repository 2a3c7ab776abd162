import { isMultipart, OPENAPI_JSON, type JsonSchema, type Operation } from './operations.js';
import type { RequestInput } from './requests/request-factory.js';

const { schemas } = JSON.parse(OPENAPI_JSON).components;

export interface Field {
  name: string;
  location: 'params' | 'query' | 'body';
  schema: JsonSchema;
  /** Only a JSON field can hold a value that is not a string. */
  isJson: boolean;
  isRequired: boolean;
}

function resolveSchema(schema: JsonSchema): JsonSchema {
  return schema.$ref ? schemas[schema.$ref.replace('#/components/schemas/', '')] : schema;
}

/** Lists the parameters and body fields of `operation`, except its file. */
export function listFields(operation: Operation): Field[] {
  const [bodyContent] = Object.values(operation.requestBody?.content ?? {});
  const { properties = {}, required = [] } = bodyContent?.schema ?? {};
  const parameters = (operation.parameters ?? []).map<Field>((parameter) => ({
    name: parameter.name,
    location: parameter.in === 'path' ? 'params' : 'query',
    schema: resolveSchema(parameter.schema),
    isJson: false,
    isRequired: parameter.in === 'path',
  }));
  const bodyFields = Object.entries(properties).map<Field>(([name, schema]) => ({
    name,
    location: 'body',
    schema: resolveSchema(schema),
    isJson: !isMultipart(operation),
    isRequired: required.includes(name),
  }));
  return [...parameters, ...bodyFields.filter(({ name }) => name !== 'file')];
}

export function replaceField(
  input: RequestInput,
  { location, name }: Field,
  value: unknown,
): RequestInput {
  return { ...input, [location]: { ...input[location], [name]: value } };
}
