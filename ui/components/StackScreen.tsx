import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../../theme';
import { closeScreen } from './navigation';
import { Page, type PageProps } from './Page';
import { ToastHost } from './ToastHost';

/** A page of the navigation stack above the tabs. */
export function StackScreen(pageProps: Omit<PageProps, 'onClose' | 'overlay'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page
      {...pageProps}
      onClose={closeScreen}
      overlay={<ToastHost bottom={bottom + PAGE_MARGIN} />}
    />
  );
}
