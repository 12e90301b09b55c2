import { PROBLEM_CONTENT_TYPE } from '@coached/domain/contract/problem';
import { ACCOUNT_HEADER, hasBody, pathFields, type Route } from '@coached/domain/contract/route';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { pickBy } from 'es-toolkit';
import type { FastifyInstance, FastifySchema } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    contract?: Route;
  }
}

const PROBLEM = {
  description: 'An RFC 9457 problem document. Its `code` is stable.',
  content: {
    [PROBLEM_CONTENT_TYPE]: {
      schema: {
        type: 'object',
        required: ['status', 'code', 'detail'],
        properties: {
          status: { type: 'integer' },
          code: { type: 'string' },
          detail: { type: 'string' },
          field: { type: 'string' },
        },
      },
    },
  },
};

function describe(route: Route): FastifySchema {
  const { properties = {}, required = [] } = convertSchema(route.input);
  const part = (inPath: boolean): object => {
    const belongs = (field: string): boolean => pathFields(route).includes(field) === inPath;
    return {
      type: 'object',
      properties: pickBy(properties, (_, field) => belongs(String(field))),
      required: required.filter(belongs),
    };
  };
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ token: [], account: [] }],
    params: part(true),
    [hasBody(route) ? 'body' : 'querystring']: part(false),
    response: { 200: convertSchema(route.output), default: PROBLEM },
  };
}

export async function serveOpenApi(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Coached', version: '1' },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          account: { type: 'apiKey', in: 'header', name: ACCOUNT_HEADER },
        },
      },
    },
    transform: ({ route, url }) => {
      const contract = route.config?.contract;
      return { url, schema: contract ? describe(contract) : { hide: true } };
    },
  });
  http.get('/api/openapi.json', () => http.swagger());
}
