import { FormatterContext } from '@/providers/contexts'

import { useRequiredContext } from './use-required-context'

import type { Formatter } from '@/domain/format/formatter'

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext')
}
