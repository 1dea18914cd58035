module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/native'],
  testMatch: ['**/*.check.ts'],
};
