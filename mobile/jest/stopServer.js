const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.phoneTown.disconnect();
  await once(globalThis.phoneTown, 'exit');
};
