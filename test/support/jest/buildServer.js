const { execFileSync } = require('node:child_process');

module.exports = ({ rootDir }) => {
  execFileSync(process.execPath, ['scripts/build.mjs', 'server'], {
    cwd: rootDir,
    stdio: 'inherit',
  });
};
