export { Client } from './client';
export { passLocalPage, send, signIn, type Target } from './signIn';
