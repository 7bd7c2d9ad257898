import type { ReactNode } from 'react';
import { Redirect } from 'expo-router';

/** Stores are created on the web. The screen is this file's web twin, which phone bundles leave out. */
export function CreateStore(): ReactNode {
  return <Redirect href="/" />;
}
