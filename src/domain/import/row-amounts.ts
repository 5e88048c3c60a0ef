import { COMBINED_VOLUME_RANGE, SIDE_VOLUME_RANGE, sideSchema } from '@/domain/records/session'
import { createSuccess } from '@/domain/result'
import { convertFromMl, convertToMl, getDisplayStepMl } from '@/domain/volume'

import { createRowFailure } from './import-row'
import { AMOUNT_FIELDS } from './import-sources'
import { extractUnit, normalizeKeyword } from './keywords'
import { parseQuantity } from './quantities'

import type { Header } from './header'
import type { ImportRow, RowContext, SkipReason } from './import-row'
import type { AmountField } from './import-sources'
import type { Session, Side } from '@/domain/records/session'
import type { Result } from '@/domain/result'
import type { Unit } from '@/domain/volume'

type SessionAmounts = Pick<Session, 'side' | 'leftMl' | 'rightMl' | 'combinedMl'>

interface Amount {
  volumeMl: number
  unit: Unit
}

type RowAmounts = Partial<Record<AmountField, Amount>>

// In ml, "1,075" can have a thousands separator or a decimal comma.
const GROUPED_NUMBER_PATTERN = /^[1-9][.,]\d{3}(?![\de])/i

/** Each side and the total are rounded separately, by up to half a display step each. */
const MAX_ROUNDING_STEP_COUNT = 1.5

/** Returns an amount of `row` whose unit is not in its cell, in a unit column or in the header. */
export function findUnitlessAmount({ cells }: ImportRow, header: Header): string | undefined {
  return AMOUNT_FIELDS
    .filter(field => !header.columns.get(field)?.unit && !cells[`${field}Unit`])
    .map(field => cells[field] ?? '')
    .find((cellText) => {
      const quantity = parseQuantity(cellText)
      return quantity?.suffix === '' && quantity.value > 0
    })
}

function resolveUnit(unitText: string | undefined, field: AmountField, { header, defaultUnit }: RowContext): Unit | null {
  if (!unitText) {
    return header.columns.get(field)?.unit ?? defaultUnit
  }
  const { name, unit } = extractUnit(unitText)
  return name === '' ? unit : null
}

function convertAmount(value: number, unit: Unit, field: AmountField): Amount | null {
  const { maxMl } = field === 'total' ? COMBINED_VOLUME_RANGE : SIDE_VOLUME_RANGE
  // The export rounds 500 ml up to 16.91 oz, which is 500.09 ml.
  const maxValue = Math.ceil(convertFromMl(maxMl, unit) * 100) / 100
  return value > maxValue ? null : { volumeMl: Math.min(convertToMl(value, unit), maxMl), unit }
}

function parseAmount({ cells }: ImportRow, field: AmountField, context: RowContext): Result<Amount, SkipReason> {
  const cellText = cells[field] ?? ''
  const quantity = parseQuantity(cellText)
  if (!quantity) {
    return createRowFailure('invalid_amount', cellText)
  }
  const isPlainZero = quantity.value === 0 && quantity.suffix === ''
  const unit = isPlainZero ? 'ml' : resolveUnit(quantity.suffix || cells[`${field}Unit`], field, context)
  if (!unit || (unit === 'ml' && GROUPED_NUMBER_PATTERN.test(cellText))) {
    return createRowFailure('invalid_amount', cellText)
  }
  const amount = convertAmount(quantity.value, unit, field)
  return amount ? createSuccess(amount) : createRowFailure('amount_too_large', cellText)
}

function parseSide(cellText = ''): Side | undefined {
  const keyword = normalizeKeyword(cellText)
  return sideSchema.options.find(side => keyword === side || keyword === side.charAt(0))
}

/** A total belongs to one side only if the file says so. */
function assignTotal(totalMl: number, side: Side = 'both'): SessionAmounts {
  return side === 'both' || totalMl > SIDE_VOLUME_RANGE.maxMl
    ? { side, leftMl: 0, rightMl: 0, combinedMl: totalMl }
    : { side, leftMl: side === 'left' ? totalMl : 0, rightMl: side === 'right' ? totalMl : 0, combinedMl: null }
}

function assignSides({ left, right }: RowAmounts, statedSide?: Side): SessionAmounts {
  const singleSide = left ? 'left' : 'right'
  const side = statedSide ?? (left && right ? 'both' : singleSide)
  return { side, leftMl: left?.volumeMl ?? 0, rightMl: right?.volumeMl ?? 0, combinedMl: null }
}

function combineAmounts(amounts: RowAmounts, { cells }: ImportRow): Result<SessionAmounts, SkipReason> {
  const { left, right, total } = amounts
  const hasSideAmount = Boolean(left ?? right)
  const statedSide = parseSide(cells.side)
  const sides = assignSides(amounts, statedSide)
  const sidesMl = sides.leftMl + sides.rightMl
  if (!total) {
    return hasSideAmount ? createSuccess(sides) : createRowFailure('missing_amount')
  }
  // Some apps write 0 for each side when only the total was entered.
  if (!hasSideAmount || (sidesMl === 0 && total.volumeMl > 0)) {
    return createSuccess(assignTotal(total.volumeMl, statedSide))
  }
  return Math.abs(sidesMl - total.volumeMl) <= MAX_ROUNDING_STEP_COUNT * getDisplayStepMl(total.unit)
    ? createSuccess(sides)
    : createRowFailure('total_mismatch', cells.total)
}

export function parseRowAmounts(row: ImportRow, context: RowContext): Result<SessionAmounts, SkipReason> {
  const amounts: RowAmounts = {}
  for (const field of AMOUNT_FIELDS.filter(candidate => row.cells[candidate])) {
    const amount = parseAmount(row, field, context)
    if (!amount.ok) {
      return amount
    }
    amounts[field] = amount.value
  }
  return combineAmounts(context.header.source.isLoneLeftTotal && !amounts.right ? { total: amounts.left } : amounts, row)
}
