const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startCampusProcess() {
  const campus = fork(require.resolve('./campus-process.ts'), { execArgv: ['--import', 'tsx'] });
  campus.once('exit', code => code && process.exit(code));
  const [addresses] = await once(campus, 'message');
  process.env.TEST_CAMPUS = JSON.stringify(addresses);
  globalThis.campusProcess = campus;
};
