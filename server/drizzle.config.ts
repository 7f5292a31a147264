import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'mysql',
  schema: './src/database/schema/*.ts',
  out: './migrations',
  casing: 'snake_case',
});
