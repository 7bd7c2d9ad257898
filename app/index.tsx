import type { ReactNode } from 'react';
import { Redirect } from 'expo-router';

export default function Home(): ReactNode {
  return <Redirect href="/more" />;
}
