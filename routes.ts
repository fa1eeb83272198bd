/** Every file in app/, gathered by the bundler. It stands alone because Jest has no `require.context`. */
export const routes = require.context('./app');
