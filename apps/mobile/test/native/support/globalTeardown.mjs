export default () => globalThis.removeTestBackend();
