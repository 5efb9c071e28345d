const path = require('node:path');

const projectSources = ['App.tsx', 'index.js', 'src', 'dev', 'test'].map(name =>
  path.join(__dirname, name),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Scoped to project files, or src/ directories would shadow package names.
      include: projectSources,
      plugins: [
        [
          'module-resolver',
          {
            cwd: __dirname,
            root: ['./src'],
            extensions: ['.ts', '.tsx', '.js', '.json'],
            alias: {dev: './dev', test: './test'},
          },
        ],
      ],
    },
  ],
};
