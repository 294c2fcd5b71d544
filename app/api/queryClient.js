import { QueryClient } from '@tanstack/react-query'

export function createQueryClient() {
  // Retries would stretch the 10 s timeout to about 47 s, and the default network mode can pause a query for ever.
  return new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } } })
}
