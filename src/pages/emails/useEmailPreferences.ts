import { useState } from 'react';
import { api } from '../../api/api';
import { describeFailure } from '../../api/failures';
import type { Preferences, StatusEmails, SubscriptionChanges } from '../../api/generatedApi';
import { SerialQueue } from '../../domain/SerialQueue';
import { useAppSelector } from '../../redux/hooks';
import { useBootstrap } from '../../services/contexts';
import { showToast } from '../../services/showToast';

type PreferenceChange = SubscriptionChanges | StatusEmails;

export interface EmailPreferences {
  /** The stored preferences with the unanswered changes applied. */
  preferences: Preferences;
  saveChange(change: PreferenceChange): Promise<void>;
}

function applyChange(preferences: Preferences, change: PreferenceChange): Preferences {
  if ('onStatus' in change) {
    return { ...preferences, ...change };
  }
  const { siteId, moduleIds, onNew } = change;
  const unchanged = preferences.subscriptions.filter(
    (subscription) => subscription.siteId !== siteId || !moduleIds.includes(subscription.moduleId),
  );
  const added = onNew ? moduleIds.map((moduleId) => ({ siteId, moduleId })) : [];
  return { ...preferences, subscriptions: [...unchanged, ...added] };
}

/** A change shows at once. A failed one is dropped, which rolls back its toggles and no others. */
export function useEmailPreferences(): EmailPreferences {
  const bootstrap = useBootstrap();
  // The context follows the store a frame late, when an answered change is no longer pending.
  const storedPreferences = useAppSelector(
    (state) => (state.cache.bootstrap ?? bootstrap).preferences,
  );
  const [updateSubscriptions] = api.useUpdateSubscriptionsMutation();
  const [updateStatusEmails] = api.useUpdateStatusEmailsMutation();
  const [pendingChanges, setPendingChanges] = useState<PreferenceChange[]>([]);
  // Parallel requests for one toggle could reach the server in the wrong order.
  const [requestQueue] = useState(() => new SerialQueue());

  function sendChange(change: PreferenceChange): Promise<Preferences> {
    return 'onStatus' in change
      ? updateStatusEmails({ statusEmails: change }).unwrap()
      : updateSubscriptions({ subscriptionChanges: change }).unwrap();
  }

  async function saveChange(change: PreferenceChange): Promise<void> {
    setPendingChanges((changes) => [...changes, change]);
    try {
      await requestQueue.runTask(() => sendChange(change));
    } catch (error) {
      showToast({ kind: 'error', title: 'Change not saved', detail: describeFailure(error) });
    }
    setPendingChanges((changes) => changes.filter((pending) => pending !== change));
  }

  return { preferences: pendingChanges.reduce(applyChange, storedPreferences), saveChange };
}
