module.exports = require('@upwell/app/tailwind.config');
