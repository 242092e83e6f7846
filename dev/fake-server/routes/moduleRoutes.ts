import { Router } from 'express';
import type { AdminModule, ModuleActivation, ModuleUpdate } from '../../../src/api/generatedApi';
import { ApiError, getOrThrow } from '../ApiError';
import type { FakeDatabase, StoredModule } from '../FakeDatabase';

export function createModuleRouter(database: FakeDatabase): Router {
  const router = Router();

  function addReportCount(module: StoredModule): AdminModule {
    const reports = database.listReports().filter(({ moduleId }) => moduleId === module.id);
    return { ...module, reportCount: reports.length };
  }

  router.get('/admin/modules', (_request, response) => {
    response.json([...database.modules.values()].map(addReportCount));
  });

  router.post('/admin/modules', (request, response) => {
    response.status(201).json(addReportCount(database.saveModule(request.body)));
  });

  router.put('/admin/modules/:id', (request, response) => {
    const { id, version, revision } = getOrThrow(database.modules, request.params.id);
    const { baseVersion, baseRevision = revision, ...input }: ModuleUpdate = request.body;
    if (baseVersion !== version || baseRevision !== revision) {
      throw new ApiError('module_changed');
    }
    response.json(addReportCount(database.saveModule(input, id)));
  });

  router.patch('/admin/modules/:id', (request, response) => {
    const module = getOrThrow(database.modules, request.params.id);
    const { active }: ModuleActivation = request.body;
    response.json(addReportCount(database.saveModule({ ...module, active }, module.id)));
  });

  router.delete('/admin/modules/:id', (request, response) => {
    const { id, reportCount } = addReportCount(getOrThrow(database.modules, request.params.id));
    if (reportCount > 0) {
      throw new ApiError('module_has_reports');
    }
    database.modules.delete(id);
    response.sendStatus(204);
  });

  return router;
}
