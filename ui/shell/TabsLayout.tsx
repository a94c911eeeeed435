import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useUserData } from '../../state/hooks';
import { ToastHost } from '../components/ToastHost';
import { useLayout } from '../components/useLayout';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const { contentInsets } = useLayout();
  const hasCompletedOnboarding = useUserData((userData) => userData.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
      <ToastHost bottom={contentInsets.bottom} />
    </>
  );
}
