import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StoreGate } from '@/components/shell/store-gate';
import { TABS_BY_ROLE } from '@/lib/account/access';
import { useStanding } from '@/lib/account/use-standing';

export default function StartScreen(): ReactNode {
  const { status, role } = useStanding();
  if (status === 'signed_out') return <Redirect href="/sign-in" />;
  if (status === 'no_store') return <Redirect href="/join-store" />;
  return role ? <Redirect href={`/${TABS_BY_ROLE[role][0]}`} /> : <StoreGate />;
}
