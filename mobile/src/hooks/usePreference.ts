import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import type { Preference } from '~/services/storedPreferences';
import { readPreference, writePreference } from '~/services/storedPreferences';

/** Returns a value stored on this device, which is the default until it is read, and its setter. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const queryKey = ['preference', preference.key];
  const { data } = useQuery({
    queryKey,
    queryFn: () => readPreference(preferences, preference),
    networkMode: 'always',
    staleTime: Infinity,
  });
  function setValue(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    writePreference(preferences, preference, value).catch(showError);
  }
  return [data ?? preference.defaultValue, setValue];
}
