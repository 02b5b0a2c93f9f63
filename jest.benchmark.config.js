// `npm run benchmark:app`: the iOS project, with the benchmarks instead of the tests.
const { projects } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'ios'),
  testMatch: ['**/*.benchmark.js'],
  testTimeout: 600000,
  reporters: [['summary', { summaryThreshold: 0 }]],
};
