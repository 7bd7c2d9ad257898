export { renderApp } from './render-app';
export * from './stand-in-server';
