import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

// Being offline is an answer to show at once, not something to wait out in silence.
const AT_ONCE = { networkMode: 'always', retry: false } as const;

/** A cache of the server's answers that ends with its children, so that no account sees another's. */
export function Queries({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: AT_ONCE, mutations: AT_ONCE } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
