import type { accountApi } from '@local-seo/core/api/account';
import { useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';

export const api = client<typeof accountApi>();

export const useAccount = () => useQuery(api.query('GET /account'));
