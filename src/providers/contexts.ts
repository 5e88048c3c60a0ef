import { createContext } from 'react'

import type { Formatter } from '@/domain/format/formatter'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'
import type { Colors } from '@/theme/colors'

export interface Theme {
  colors: Colors
  isDark: boolean
}

export const ServicesContext = createContext<Services | null>(null)
export const StoresContext = createContext<Stores | null>(null)
export const ThemeContext = createContext<Theme | null>(null)
export const FormatterContext = createContext<Formatter | null>(null)
