export { comeToFront, keychain, network, rows, setOffline } from './phone';
export { closeApp, currentRoute, renderApp, renderPart } from './render';
export { answer, callsTo, donor, drop, Refusal, refuse } from './server';
