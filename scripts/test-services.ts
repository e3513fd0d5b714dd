import { shell } from './lib/run';

// The config starts PostgreSQL and SeaweedFS on loopback, and gives each test a database and a bucket.
const filters = process.argv.slice(2).join(' ');
await shell(`vitest run --config backend/test/services/vitest.config.ts ${filters}`);
