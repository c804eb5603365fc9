import fs from 'node:fs';
import path from 'node:path';
import express, { Router } from 'express';
import { notFound } from '../middleware/errors.js';

// Expo puts a hash of the content in each of these files' names.
const HASHED_FOLDERS = ['_expo', 'assets'];

export function webAppRoutes(webRoot) {
  const root = path.resolve(webRoot);
  if (!fs.existsSync(path.join(root, 'index.html'))) {
    throw new Error(`there is no built web app in ${root}`);
  }

  const router = Router();
  for (const folder of HASHED_FOLDERS) {
    const files = express.static(path.join(root, folder), {
      // An asset's path mirrors where its package is installed, which can be in a dot folder.
      dotfiles: 'allow',
      redirect: false,
      setHeaders: (res) => res.set('Cache-Control', 'public, max-age=31536000, immutable'),
    });
    router.use(`/${folder}`, files, notFound);
  }
  router.use(express.static(root, { redirect: false }));

  // Any other page address is one of the app's screens.
  router.get('/*screen', (req, res, next) => {
    if (path.extname(req.path) || req.accepts(['json', 'html']) !== 'html') return next();
    return res.sendFile('index.html', { root });
  });
  return router;
}
