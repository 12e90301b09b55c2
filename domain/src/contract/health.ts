import { choice, nothing, record } from './fields.ts';
import { definePublicRoute } from './route.ts';

export const getHealth = definePublicRoute({
  summary: 'Check that the server can reach its database',
  method: 'GET',
  path: '/api/health',
  input: nothing,
  output: record({ status: choice(['ok']) }),
});
