import type { connectionsApi } from '@local-seo/core/api/connections';
import { useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';

export const api = client<typeof connectionsApi>();

export const useConnections = () => useQuery(api.query('GET /connections'));
