export default {
  name: 'Baby Log',
  slug: 'baby-log',
  scheme: 'babylog',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  // The web build talks to the server that served it; a phone build needs the address.
  extra: { serverUrl: process.env.SERVER_URL },
};
