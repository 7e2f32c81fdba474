import type { answersApi } from '@local-seo/core/api/answers';

import { client } from '../../platform/api';

export const api = client<typeof answersApi>();
