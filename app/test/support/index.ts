export { createFakeDevice } from '../stand-ins/fakeDevice';
export * from './fixture';
export { renderApp } from './renderApp';
