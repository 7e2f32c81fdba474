import type { growthApi } from '@local-seo/core/api/growth';
import { useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';
import { useSelection } from '../../platform/selection';

export const api = client<typeof growthApi>();

/** Staff and the checks change the work while it is on screen. */
const following = { staleTime: 0, refetchInterval: 20_000 };

const useSelectionRequest = () => ({ query: useSelection() });

export const useWorkOrders = () =>
  useQuery({ ...api.query('GET /growth', useSelectionRequest()), ...following });

export const useCitationSets = () =>
  useQuery({ ...api.query('GET /growth/citations', useSelectionRequest()), ...following });

export const useCitationSet = (setId: string) =>
  useQuery({ ...api.query('GET /growth/citations/{setId}', { params: { setId } }), ...following });

export const useLinks = () =>
  useQuery({ ...api.query('GET /growth/links', useSelectionRequest()), ...following });

export const useContent = () =>
  useQuery({ ...api.query('GET /growth/content', useSelectionRequest()), ...following });

// It is not polled: a draft must not change under its reader's Approve button.
export const usePiece = (lineId: string) =>
  useQuery({ ...api.query('GET /growth/content/{lineId}', { params: { lineId } }), staleTime: 0 });

export const useCitationQuote = () =>
  useQuery({
    ...api.query('GET /growth/citation-quote', useSelectionRequest()),
    meta: { persist: false },
    // The form starts from the first data that it sees.
    gcTime: 0,
  });
