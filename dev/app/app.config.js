const createAppConfig = require('@upwell/app/app.config');

// The bundler serves the app at the root of its own port, so it has no base URL.
module.exports = context => ({ ...createAppConfig(context), experiments: {} });
