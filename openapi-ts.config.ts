import { defineConfig, type UserConfig } from '@hey-api/openapi-ts';

const input = './server/openapi.json';
const header = ['// @ts-nocheck'];
const reactClientPlugins: UserConfig['plugins'] = [
  { name: '@hey-api/client-axios', throwOnError: true },
  { name: '@hey-api/typescript', enums: 'javascript' },
  '@hey-api/sdk',
  {
    name: '@tanstack/react-query',
    queryKeys: { tags: true },
    infiniteQueryKeys: { tags: true },
  },
  { name: 'zod', requests: false, responses: false },
];

export default defineConfig([
  {
    input,
    output: { path: 'common/generated', header },
    plugins: [{ name: '@hey-api/typescript', enums: 'javascript' }],
  },
  {
    input,
    output: { path: 'src/api/generated', header },
    parser: {
      filters: { tags: { exclude: ['manage', 'admin'] }, orphans: true },
    },
    plugins: reactClientPlugins,
  },
  {
    input,
    output: { path: 'panel/src/api/generated', header },
    plugins: reactClientPlugins,
  },
  {
    input,
    output: { path: 'e2e/generated', header },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      '@hey-api/sdk',
    ],
  },
]);
