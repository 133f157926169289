module.exports = require('@kleisma/mobile/babel.config');
