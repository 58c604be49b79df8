// A zone with summer time, so that tests cross a clock change.
process.env.TZ = 'Europe/Paris';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@openspacelabs|yoga-layout|standard-navigation|unicode-segmenter|fast-png|iobuffer))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/tests/logic/**/*.test.js'] },
    phone('android'),
    phone('ios'),
  ],
};
