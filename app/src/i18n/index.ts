export * from './errors';
export * from './formats';
export * from './i18n';
export * from './notifications';
