/* global ROUTE_FILES */

/** Metro's `require.context` over the app folder, which esbuild lacks. */
function routeContext() {
  return Object.assign((file) => require(`../../app/${file.slice(2)}`), {
    keys: () => ROUTE_FILES.split(','),
  });
}

export { routeContext as 'require.context' };
