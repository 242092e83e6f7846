import { Router } from 'express';
import type { SiteChanges, SiteInput } from '../../../src/api/generatedApi';
import { createValidationError, getOrThrow } from '../ApiError';
import type { FakeDatabase } from '../FakeDatabase';

export function createSiteRouter(database: FakeDatabase): Router {
  const router = Router();

  function assertNameAvailable(name = '', ownId?: string): void {
    const otherSites = [...database.sites.values()].filter(({ id }) => id !== ownId);
    if (otherSites.some((site) => site.name.toLowerCase() === name.toLowerCase())) {
      throw createValidationError('name', 'already_in_use');
    }
  }

  router.get('/admin/sites', (_request, response) => {
    const sites = [...database.sites.values()];
    response.json(sites.sort((first, second) => first.name.localeCompare(second.name)));
  });

  router.post('/admin/sites', (request, response) => {
    const { name, timeZone }: SiteInput = request.body;
    assertNameAvailable(name);
    response.status(201).json(database.addSite(name, timeZone));
  });

  router.patch('/admin/sites/:id', (request, response) => {
    const site = getOrThrow(database.sites, request.params.id);
    const changes: SiteChanges = request.body;
    assertNameAvailable(changes.name, site.id);
    response.json(Object.assign(site, changes));
  });

  router.delete('/admin/sites/:id', (request, response) => {
    const { id } = getOrThrow(database.sites, request.params.id);
    database.sites.delete(id);
    for (const user of database.users.values()) {
      user.siteIds = user.siteIds.filter((siteId) => siteId !== id);
    }
    response.sendStatus(204);
  });

  router.get('/admin/time-zones', (_request, response) => {
    response.json(Intl.supportedValuesOf('timeZone'));
  });

  return router;
}
