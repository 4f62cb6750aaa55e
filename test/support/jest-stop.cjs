const { once } = require('node:events');

module.exports = async function stopCampusProcess() {
  globalThis.campusProcess.disconnect();
  await once(globalThis.campusProcess, 'exit');
};
