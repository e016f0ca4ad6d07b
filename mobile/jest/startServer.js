const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const server = fork(require.resolve('../../test/support/phoneTown.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.phoneTown = server;
  const { url, ...town } = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server did not start. Its reason is above.')));
  });
  process.env.EXPO_PUBLIC_API_URL = url;
  process.env.PHONE_TOWN = JSON.stringify(town);
};
