export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as dashboard } from './dashboard.json';
export { default as errors } from './errors.json';
export { default as notifications } from './notifications.json';
export { default as profile } from './profile.json';
export { default as questions } from './questions.json';
export { default as queue } from './queue.json';
