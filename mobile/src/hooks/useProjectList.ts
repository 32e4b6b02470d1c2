import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';

export const PROJECT_LIST_QUERY_KEY = ['projects'];

/** The projects on this device, read again each time the screen gains focus. */
export function useProjectList(): UseQueryResult<ProjectSummary[]> {
  const library = useProjectLibrary();
  const query = useQuery({
    queryKey: PROJECT_LIST_QUERY_KEY,
    queryFn: () => library.listProjects(),
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
