import { startPostgres } from '../../testing/postgres';
import { startSeaweed } from '../../testing/seaweed';

export default async function startServices(project) {
  const seaweed = await startSeaweed();
  const postgres = await startPostgres();
  project.provide('services', { postgres: postgres.url, s3: seaweed.endpoint });
  return () => Promise.all([postgres.stop(), seaweed.stop()]);
}
