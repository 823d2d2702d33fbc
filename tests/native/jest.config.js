// These tests read the output of `expo export` and `expo prebuild` for iOS, so run those first.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/native'],
};
