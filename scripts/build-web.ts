import { ensureWebBuild } from './lib/ensureWebBuild';

console.log(await ensureWebBuild());
