// Babel compiles only what needs it: Flow, and files whose jest.mock calls must be hoisted. esbuild
// does the rest in a fraction of the time, and turns `import()` into a require, as Metro does.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const NEEDS_BABEL = /@flow\b|\bjest\.mock\(/;

exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
  return {
    process: (source, path, options) =>
      NEEDS_BABEL.test(source)
        ? babel.process(source, path, options)
        : transformSync(source, {
            sourcefile: path,
            sourcemap: !path.includes('node_modules'),
            loader: path.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
            supported: { 'dynamic-import': false },
            tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
          }),
  };
};
