// NativeWind reads the Tailwind configuration from the project directory only.
module.exports = require('@kleisma/mobile/tailwind.config');
