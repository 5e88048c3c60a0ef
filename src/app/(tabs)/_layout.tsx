import { Tabs } from 'expo-router/js-tabs'

import { TabBar } from '@/components/navigation/tab-bar'

import type { ReactNode } from 'react'

export default function TabLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />} />
}
