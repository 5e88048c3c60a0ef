import CircleCheck from 'lucide-react-native/icons/circle-check'
import Droplets from 'lucide-react-native/icons/droplets'
import Eye from 'lucide-react-native/icons/eye'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { CARD_GAP } from '@/theme/layout'

import type { Role } from '@/domain/records/device'
import type { ReactNode } from 'react'

const ROLE_OPTIONS = [
  { value: 'parent', icon: Droplets, title: 'I pump', detail: 'Log pumps and track my stash' },
  { value: 'partner', icon: Eye, title: 'View a partner', detail: 'I have a share code' },
] as const

const styles = StyleSheet.create({
  group: { gap: CARD_GAP },
  option: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
})

export function RoleChoice({ role, onChange }: { role: Role, onChange: (role: Role) => void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="How you use Milkwell" style={styles.group}>
      {ROLE_OPTIONS.map(({ value, icon, title, detail }) => (
        <Card
          key={value}
          role="radio"
          aria-checked={value === role}
          isSelected={value === role}
          onPress={() => onChange(value)}
          style={styles.option}
        >
          <Icon icon={icon} size={24} color={value === role ? 'accent' : 'textSecondary'} />
          <View style={styles.labels}>
            <Text weight="semibold">{title}</Text>
            <Text variant="bodySmall" color="textSecondary">{detail}</Text>
          </View>
          {value === role && <Icon icon={CircleCheck} size={24} color="accent" />}
        </Card>
      ))}
    </View>
  )
}
