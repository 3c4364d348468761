module.exports = require('@hibinoki/app/babel.config.cjs');
