import { api } from './api';
import type { SignInOptions } from './generated';
import { zSignInOptions } from './generated/zod.gen';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    getSignInOptions: build.query<SignInOptions, void>({
      query: () => ({ path: '/auth/options', schema: zSignInOptions }),
    }),
  }),
});

export const { useGetSignInOptionsQuery } = authApi;
