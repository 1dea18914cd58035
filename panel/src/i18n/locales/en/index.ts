export { default as communities } from './communities.json';
export { default as components } from './components.json';
export { default as organisation } from './organisation.json';
export { default as shell } from './shell.json';
export { default as signIn } from './signIn.json';
export { default as team } from './team.json';
