module.exports = {
  projects: [
    { displayName: 'domain', testMatch: ['<rootDir>/domain/**/*.spec.ts'], roots: ['<rootDir>/domain'] },
  ],
};
