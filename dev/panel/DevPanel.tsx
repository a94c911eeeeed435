import type { ReactNode } from 'react';
import type { FakeServices } from '../services/createFakeServices';

export function DevPanel(_props: { services: FakeServices }): ReactNode {
  return null;
}
