module.exports = {
  name: 'Riffle Preview',
  slug: 'riffle-preview',
  scheme: 'riffle',
  platforms: ['web'],
  web: { output: 'single' },
};
