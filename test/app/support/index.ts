export { backend, refusal, RIDER_ID } from './backend';
export { setAppState, setOnline } from './phone';
export { renderApp, renderScreen } from './render';
export { INDIRANAGAR, testServices } from './testServices';
