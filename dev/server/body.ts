// Request bodies are checked against the real server's OpenAPI file.

import type {Context} from 'hono';
import {z} from 'zod';

import type {Schemas} from 'data/api/types';

import openApiFile from '../../server/openapi.json';
import {HttpError} from './errors';

const definitions = JSON.parse(
  JSON.stringify(openApiFile.components.schemas).replaceAll(
    '#/components/schemas/',
    '#/$defs/',
  ),
);
const validators = new Map<string, z.ZodType>();

function getValidator(name: string): z.ZodType {
  const validator =
    validators.get(name) ??
    z.fromJSONSchema({...definitions[name], $defs: definitions});
  validators.set(name, validator);
  return validator;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, (_key, value) =>
      typeof value === 'string' ? value.trim() : value,
    );
  } catch {
    throw new HttpError(422, 'invalid_request', 'The body is not valid JSON');
  }
}

/** Returns the JSON body, with its strings trimmed, if it matches schema `name`. */
export async function readBody<Name extends keyof Schemas>(
  context: Context,
  name: Name,
): Promise<Schemas[Name]> {
  const result = getValidator(name).safeParse(parseJson(await context.req.text()));
  if (!result.success) {
    throw new HttpError(422, 'invalid_request', z.prettifyError(result.error));
  }
  return result.data as Schemas[Name];
}
