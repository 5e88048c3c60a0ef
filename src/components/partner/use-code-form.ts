import { useController, useForm } from 'react-hook-form'

import { REQUEST_ERROR_MESSAGES } from '@/components/sharing/request-messages'
import { CODE_LENGTH, extractShareCode, parseShareCode } from '@/domain/sharing/credentials'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import type { CodeError } from '@/domain/sharing/credentials'
import type { RequestError } from '@/domain/sharing/request-error'

interface CodeForm {
  text: string
  errorMessage: string | undefined
  isSubmitting: boolean
  changeText: (text: string) => void
  submitCode: () => void
}

const CODE_ERROR_MESSAGES: Record<CodeError, string> = {
  invalid_length: `A code has ${CODE_LENGTH} letters and numbers.`,
  invalid_character: 'A code has only letters and numbers, and never a U.',
}

function describeRequestError({ kind }: RequestError, hasCodeWorked: boolean): string {
  if (kind !== 'not_found') {
    return `${REQUEST_ERROR_MESSAGES[kind]} Try again in a moment.`
  }
  return hasCodeWorked
    ? 'Sharing has stopped for this code. Ask your partner for a new one.'
    : 'Code not found. Check it, and that your partner has sharing on.'
}

export function useCodeForm(onConnected: () => void): CodeForm {
  const { haptics } = useServices()
  const { partnerStore } = useStores()
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: '' } })
  const { field, fieldState, formState } = useController({ control, name: 'text' })

  async function connectPartner({ text }: { text: string }): Promise<void> {
    const code = parseShareCode(text)
    if (!code.ok) {
      setError('text', { message: CODE_ERROR_MESSAGES[code.error] })
      return
    }
    const result = await partnerStore.connectPartner(code.value)
    if (!result.ok) {
      setError('text', { message: describeRequestError(result.error, code.value === partnerStore.getState().code) })
      return
    }
    haptics.playSuccess()
    onConnected()
  }

  return {
    text: field.value,
    errorMessage: fieldState.error?.message,
    isSubmitting: formState.isSubmitting,
    changeText: text => field.onChange(extractShareCode(text)),
    submitCode: handleSubmit(connectPartner),
  }
}
