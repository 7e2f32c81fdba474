import type { Order, ordersApi } from '@local-seo/core/api/orders';
import type { Product } from '@local-seo/core/orders';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';
import { platform } from '../../platform/device';

export const api = client<typeof ordersApi>();

/** Send it with every request that makes an order. */
export const buyPlatform = platform;

/** A product's price, and why it cannot be bought here, if so. Undefined while it loads. */
export const useOffer = (product: Product) =>
  useQuery(api.query('GET /catalogue', { query: { platform } })).data?.[product];

const isSettling = (order?: Order) => order?.state === 'pending' || !!order?.refundingCents;

export const useOrder = (orderId: string) =>
  useQuery({
    ...api.query('GET /orders/{orderId}', { params: { orderId } }),
    staleTime: 0,
    refetchInterval: ({ state }) => (isSettling(state.data) ? 3000 : 30_000),
  });

export const useOrders = () =>
  useInfiniteQuery({
    queryKey: ['GET /orders'],
    queryFn: ({ pageParam }) => api('GET /orders', { query: { before: pageParam ?? undefined } }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ orders }) => orders),
    staleTime: 0,
    refetchInterval: 30_000,
  });
