import { api } from '../../../api/api';
import type { AdminModule } from '../../../api/generatedApi';
import { useAppDispatch } from '../../../redux/hooks';
import { upsertById } from '../upsertById';

/**
 * Returns a function that writes a saved module to the cached list. Without it, an editor opened
 * before the list is refetched would start from the previous revision and report a conflict.
 */
export function useModuleCache(): (savedModule: AdminModule) => void {
  const dispatch = useAppDispatch();
  return function cacheModule(savedModule) {
    dispatch(
      api.util.updateQueryData('listModules', undefined, (modules) =>
        upsertById(modules, savedModule),
      ),
    );
  };
}
