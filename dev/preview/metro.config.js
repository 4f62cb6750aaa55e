const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const serveStatic = require('serve-static');

const repository = path.join(__dirname, '../..');

/** The stand-ins load these as they are, because Metro cannot bundle them. */
const LIBRARIES = {
  pdfjs: serveStatic(path.join(repository, 'node_modules/pdfjs-dist')),
  sqlite: serveStatic(path.join(repository, 'node_modules/@sqlite.org/sqlite-wasm')),
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];
config.server.enhanceMiddleware = metro => (request, response, next) => {
  const [, name, rest] = request.url.match(/^\/(pdfjs|sqlite)(\/.*)/) ?? [];
  if (name) LIBRARIES[name](Object.assign(request, { url: rest }), response, next);
  else metro(request, response, next);
};

module.exports = config;
