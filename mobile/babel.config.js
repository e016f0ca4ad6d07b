// Metro assumes this preset, but jest-expo's iOS and Android presets need it named.
module.exports = { presets: ['babel-preset-expo'] };
