module.exports = require('../../metro.base')(__dirname);
