import {thumbnailSchema, verdictSchema} from '@badge/contract';
import fastJson, {type Schema} from 'fast-json-stringify';
import * as z from 'zod';

/** Compiled from the verdict's schema. The portrait is our own base64, and searching its 16 KB for characters to escape is a scan's largest cost. */
export const serializeVerdict: (verdict: unknown) => string = fastJson(
  z.toJSONSchema(verdictSchema, {
    target: 'openapi-3.0',
    override: ({zodSchema, jsonSchema}) => {
      if (Object.is(zodSchema, thumbnailSchema)) jsonSchema.format = 'unsafe';
    },
  }) as Schema,
);
