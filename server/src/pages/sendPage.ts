import path from 'node:path';
import type { Response } from 'express';
import type { Config } from '../config.js';
import { htmlTemplates } from '../templates.js';

export interface Page {
  status: number;
  /** A file in templates/pages, without its extension. */
  template: string;
  data?: object;
}

export function sendPage(response: Response, config: Config, page: Page): void {
  const assetPath = path.posix.join(new URL(config.PUBLIC_URL).pathname, 'assets');
  const html = htmlTemplates.render(`pages/${page.template}`, { ...page.data, assetPath });
  response.status(page.status).type('html').send(html);
}
