import { router } from 'expo-router'
import { useState } from 'react'

import { RoleChoice } from '@/components/first-run/role-choice'
import { WelcomeHero } from '@/components/first-run/welcome-hero'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'

import type { Role } from '@/domain/records/device'
import type { ReactNode } from 'react'

export default function WelcomeRoute(): ReactNode {
  const [role, setRole] = useState<Role>('parent')

  function handleContinue(): void {
    router.navigate({ pathname: '/setup', params: { role } })
  }

  return (
    <Screen title="" footer={<Button size="large" label="Continue" onPress={handleContinue} />}>
      <WelcomeHero />
      <RoleChoice role={role} onChange={setRole} />
    </Screen>
  )
}
