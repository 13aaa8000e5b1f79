module.exports = { presets: ['babel-preset-expo'], plugins: ['./plugins/babelInlineBinary'] }
