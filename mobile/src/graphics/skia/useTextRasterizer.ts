import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import { loadTextRasterizer } from './loadTextRasterizer';
import type { TextRasterizer } from './TextRasterizer';

export function useTextRasterizer(): UseQueryResult<TextRasterizer> {
  return useQuery({
    queryKey: ['textRasterizer'],
    queryFn: loadTextRasterizer,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
