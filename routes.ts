/** Every file in app/, gathered by the bundler. */
export const routes = require.context('./app');
