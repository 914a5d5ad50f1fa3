import { CreateDirectory1799400000000 } from './1799400000000-create-directory.js';
import { CreateSessions1799400001000 } from './1799400001000-create-sessions.js';
import { CreateContent1799400002000 } from './1799400002000-create-content.js';
import { CreateDelivery1799400003000 } from './1799400003000-create-delivery.js';
import { CreateSso1799400004000 } from './1799400004000-create-sso.js';
import { CreateImportUploads1799400006000 } from './1799400006000-create-import-uploads.js';

export const MIGRATIONS = [
  CreateDirectory1799400000000,
  CreateSessions1799400001000,
  CreateContent1799400002000,
  CreateDelivery1799400003000,
  CreateSso1799400004000,
  CreateImportUploads1799400006000,
];
