import type { SessionForm } from '@/domain/records/session-draft'

export interface SessionFormProps {
  form: SessionForm
  onChange: (changes: Partial<SessionForm>) => void
}
