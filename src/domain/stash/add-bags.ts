import { canAddBags } from '@/domain/limits'
import { changeBags } from '@/domain/log/log'
import { BAG_VOLUME_RANGE } from '@/domain/records/bag'
import { createFailure, createSuccess } from '@/domain/result'

import { removeBagDraft } from './bag-drafts'
import { applyBagContent, applyThawTime, findPumpTimeError } from './bag-form'
import { createBag } from './bag-lifecycle'
import { isExpired } from './expiry'

import type { BagContentError, PumpTimeError, ThawTimeError } from './bag-form'
import type { Log, RuleContext } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { BagForm } from '@/domain/records/bag-draft'
import type { Result } from '@/domain/result'

type NewBagStorageError = PumpTimeError | ThawTimeError
export type AddBagsError = NewBagStorageError | BagContentError | 'expires_immediately' | 'bag_limit'

export interface AddBagsRequest {
  form: BagForm
  /** The user has accepted that the bags have already expired. */
  isConfirmed?: boolean
}

/** The location is the fridge, so that a hurried save never gets too long an expiry. */
export function createNewBagForm(nowMs: number): BagForm {
  return { volume: 0, count: 1, pumpedAt: nowMs, location: 'fridge', movedAt: null, thawedAt: null, label: '' }
}

/** Returns a bag with the form's times, location and resulting expiry. Its id, volume and label are not set yet. */
export function createBagTemplate(form: BagForm, nowMs: number): Result<Bag, NewBagStorageError> {
  const pumpTimeError = findPumpTimeError(form.pumpedAt, nowMs)
  if (pumpTimeError) {
    return createFailure(pumpTimeError)
  }
  const fields = { id: '', volumeMl: BAG_VOLUME_RANGE.minMl, pumpedAt: form.pumpedAt }
  if (form.location === 'fridge' && form.thawedAt !== null) {
    // The form does not ask which freezer held the milk, so the shorter limit applies.
    return applyThawTime(createBag({ ...fields, location: 'freezer' }), form.thawedAt, nowMs)
  }
  return createSuccess(createBag({ ...fields, location: form.location }))
}

export function addBags(log: Log, { form, isConfirmed }: AddBagsRequest, context: RuleContext): Result<Log, AddBagsError> {
  const template = createBagTemplate(form, context.nowMs)
  const bag = template.ok ? applyBagContent(template.value, form) : template
  if (!bag.ok) {
    return bag
  }
  if (!canAddBags(log.bags, form.count, context)) {
    return createFailure('bag_limit')
  }
  if (!isConfirmed && isExpired(bag.value, context.nowMs)) {
    return createFailure('expires_immediately')
  }
  const bags = Array.from({ length: form.count }, () => ({ ...bag.value, id: context.createId() }))
  return createSuccess(changeBags(removeBagDraft(log, null), { added: bags }))
}
