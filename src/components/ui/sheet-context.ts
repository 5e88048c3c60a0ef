import { createContext } from 'react'

import type { Dispatch, ReactNode, SetStateAction } from 'react'

export interface SheetEntry {
  content: ReactNode
  onClose: () => void
}

/** The open sheets by id, bottom first. */
export type SheetEntries = ReadonlyMap<string, SheetEntry>

export const SheetContext = createContext<Dispatch<SetStateAction<SheetEntries>> | null>(null)

export const IsSheetOpenContext = createContext(false)
