import { createRequire } from 'node:module';
import express, { type Router } from 'express';
import { ASSET_DIRECTORY } from '../templates.js';

const FONT_WEIGHTS = ['400Regular', '700Bold'];
const CACHE_MAX_AGE = '1h';

export function createAssetRouter(): Router {
  const router = express.Router().use(express.static(ASSET_DIRECTORY, { maxAge: CACHE_MAX_AGE }));
  for (const weight of FONT_WEIGHTS) {
    const fileName = `Inter_${weight}.ttf`;
    const filePath = createRequire(import.meta.url).resolve(
      `@expo-google-fonts/inter/${weight}/${fileName}`,
    );
    router.get(`/${fileName}`, (_request, response) => {
      // The installation path may contain a directory whose name starts with a dot.
      response.sendFile(filePath, { maxAge: CACHE_MAX_AGE, dotfiles: 'allow' });
    });
  }
  return router;
}
