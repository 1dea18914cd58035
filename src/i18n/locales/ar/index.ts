export { default as certificates } from './certificates.json';
export { default as components } from './components.json';
export { default as discover } from './discover.json';
export { default as me } from './me.json';
export { default as onboarding } from './onboarding.json';
export { default as opportunities } from './opportunities.json';
export { default as pickers } from './pickers.json';
export { default as shell } from './shell.json';
