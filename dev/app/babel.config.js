module.exports = require('@upwell/app/babel.config');
