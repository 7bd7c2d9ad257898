import { defineRoute } from './route';

export const statusRoutes = [
  defineRoute({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 while the server and its database are ready',
    async handler({ services }) {
      await services.database.pool.query('select 1');
      return { ok: true };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This document',
    handler: ({ request }) => request.server.swagger(),
  }),
];
