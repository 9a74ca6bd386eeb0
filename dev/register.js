// Lets Node run the server's and dev/'s TypeScript directly. swc keeps the decorator metadata
// that Nest needs, which tsx drops.
const path = require('node:path');
const { readDefaultTsConfig } = require('@swc-node/register/read-default-tsconfig');
const { register } = require('@swc-node/register/register');

register(readDefaultTsConfig(path.join(__dirname, '../server/tsconfig.json')));
