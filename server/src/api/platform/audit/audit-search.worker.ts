export { listAuditEntries } from './audit.repository.js';
