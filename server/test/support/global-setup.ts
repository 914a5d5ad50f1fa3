export { createTemplateDatabase as default } from './test-database.js';
