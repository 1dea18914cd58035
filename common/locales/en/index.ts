export { default as accounts } from './accounts.json';
export { default as core } from './core.json';
export { default as formats } from './formats.json';
export { default as listings } from './listings.json';
export { default as organisations } from './organisations.json';
export { default as taxonomy } from './taxonomy.json';
export { default as weather } from './weather.json';
