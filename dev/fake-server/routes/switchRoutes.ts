import { Router } from 'express';
import { createValidationError } from '../ApiError';
import { isFault, type FaultInjector } from '../FaultInjector';

/** `PUT /dev/switches` replaces the switches with `{fault?, count?, latencyMs?}`. */
export function createSwitchRouter(faults: FaultInjector): Router {
  return Router().put('/dev/switches', (request, response) => {
    const { fault, count = Infinity, latencyMs = 0 }: Record<string, unknown> = request.body ?? {};
    if (fault !== undefined && !isFault(fault)) {
      throw createValidationError('fault', 'invalid_value');
    }
    if (typeof count !== 'number') {
      throw createValidationError('count', 'invalid_type');
    }
    if (typeof latencyMs !== 'number') {
      throw createValidationError('latencyMs', 'invalid_type');
    }
    faults.clearFaults();
    faults.latencyMs = latencyMs;
    if (fault) {
      faults.addFault(fault, { count });
    }
    response.sendStatus(204);
  });
}
