import path from 'node:path';
import express, { type Router } from 'express';
import { FONT_WEIGHTS, getFontPath } from '../fonts.js';
import { ASSET_DIRECTORY } from '../templates.js';

const CACHE_MAX_AGE = '1h';

export function createAssetRouter(): Router {
  const router = express.Router().use(express.static(ASSET_DIRECTORY, { maxAge: CACHE_MAX_AGE }));
  for (const weight of FONT_WEIGHTS) {
    const filePath = getFontPath(weight);
    router.get(`/${path.basename(filePath)}`, (_request, response) => {
      // The installation path may contain a directory whose name starts with a dot.
      response.sendFile(filePath, { maxAge: CACHE_MAX_AGE, dotfiles: 'allow' });
    });
  }
  return router;
}
