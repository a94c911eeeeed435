const config = require('./jest.config');

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    roots: ['<rootDir>/tests/recordings'],
    testPathIgnorePatterns: [],
  })),
};
