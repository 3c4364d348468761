// Paper's plugin leaves out the components that are not used.
module.exports = { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
