export { Client } from './client';
export { addressOf, Program } from './Program';
export { passLocalPage, send, signIn } from './signIn';
