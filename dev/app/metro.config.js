const { createMetroConfig } = require('@upwell/app/createMetroConfig');

module.exports = createMetroConfig(__dirname);
