export { randomUUID as createId } from 'node:crypto';
