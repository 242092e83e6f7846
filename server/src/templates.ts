import path from 'node:path';
import { Eta } from 'eta';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, '../templates');
export const ASSET_DIRECTORY = path.join(TEMPLATE_DIRECTORY, 'assets');
export const LOGO_PATH = path.join(ASSET_DIRECTORY, 'logo.png');

export const htmlTemplates = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });

export const textTemplates = new Eta({
  views: TEMPLATE_DIRECTORY,
  cache: true,
  autoEscape: false,
  autoTrim: false,
});
