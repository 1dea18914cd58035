import 'moment/locale/tr';

export { default as accounts } from './accounts.json';
export { default as blood } from './blood.json';
export { default as certificates } from './certificates.json';
export { default as checkin } from './checkin.json';
export { default as communities } from './communities.json';
export { default as core } from './core.json';
export { default as events } from './events.json';
export { default as formats } from './formats.json';
export { default as giving } from './giving.json';
export { default as impact } from './impact.json';
export { default as listings } from './listings.json';
export { default as moderation } from './moderation.json';
export { default as notifications } from './notifications.json';
export { default as organisations } from './organisations.json';
export { default as taxonomy } from './taxonomy.json';
export { default as weather } from './weather.json';
