import fs from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { notFound } from '../middleware/errors.js';

// Expo puts a hash of the content in each of these files' names.
const HASHED_FOLDERS = ['_expo', 'assets'];

// Sends the build's compressed copy of a file, if it has one that the browser accepts.
function filesIn(folder, options) {
  const serve = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { redirect: false, ...options },
  });
  return (req, res, next) =>
    serve(req, res, (error) => {
      // The library leaves the file's headers on a reply that turns out to be an error.
      res.removeHeader('Content-Encoding');
      res.removeHeader('Content-Type');
      next(error);
    });
}

export function webAppRoutes(webRoot) {
  const root = path.resolve(webRoot);
  if (!fs.existsSync(path.join(root, 'index.html'))) {
    throw new Error(`there is no built web app in ${root}`);
  }

  const router = Router();
  // Matching a parameter refuses a malformed address in JSON. The library would use plain text.
  router.all('/*address', (req, res, next) => next());
  for (const folder of HASHED_FOLDERS) {
    const files = filesIn(path.join(root, folder), {
      // An asset's path mirrors where its package is installed, which can be in a dot folder.
      dotfiles: 'allow',
      setHeaders: (res) => res.set('Cache-Control', 'public, max-age=31536000, immutable'),
    });
    router.use(`/${folder}`, files, notFound);
  }
  router.use(filesIn(root));

  // Any other page address is one of the app's screens.
  router.get('/*screen', (req, res, next) => {
    if (path.extname(req.path) || req.accepts(['json', 'html']) !== 'html') return next();
    return res.sendFile('index.html', { root });
  });
  return router;
}
