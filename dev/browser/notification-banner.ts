import { darkColors } from '@/theme/colors'
import { fontFamilies } from '@/theme/typography'

import type { NotificationResponse, PlannedNotification } from '@/domain/notifications/planned-notification'

const BANNER_ID = 'notification-banner'
const BANNER_DURATION_MS = 8000

const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 100; display: flex; flex-wrap: wrap; gap: 8px; padding: 14px;
  border-radius: 20px; background: ${darkColors.surfaceMuted}; color: ${darkColors.text}; pointer-events: auto;
  font: 14px/20px ${fontFamilies.regular}; box-shadow: 0 8px 24px rgb(0 0 0 / 30%)`
const TITLE_STYLE = `width: 100%; font: 16px/16px ${fontFamilies.semibold}`
const BUTTON_STYLE = `flex: 1; height: 44px; border: 0; border-radius: 22px; background: ${darkColors.surfaceRaised};
  color: inherit; font: 14px ${fontFamilies.semibold}; cursor: pointer`

function createElement(tagName: 'div' | 'button', style: string, text = ''): HTMLElement {
  const element = document.createElement(tagName)
  element.style.cssText = style
  element.textContent = text
  return element
}

export function removeNotificationBanner(): void {
  document.getElementById(BANNER_ID)?.remove()
}

function createButton(label: string, onClick?: () => void): HTMLElement {
  const button = createElement('button', BUTTON_STYLE, label)
  button.addEventListener('click', () => {
    removeNotificationBanner()
    onClick?.()
  })
  return button
}

/** Stands in for the system's banner. An alarm's stays until it is answered. */
export function showNotificationBanner(
  { kind, title, body, style }: PlannedNotification,
  onRespond: (action: NotificationResponse['action']) => void,
): void {
  const isAlarm = style === 'alarm'
  const banner = createElement('div', BANNER_STYLE)
  banner.id = BANNER_ID
  banner.role = 'region'
  banner.ariaLabel = isAlarm ? 'Alarm' : 'Notification'
  banner.append(
    createElement('div', TITLE_STYLE, title),
    createElement('div', 'width: 100%', body),
    kind === 'reminder' ? createButton('Start Pump', () => onRespond('start_pump')) : createButton('Open', () => onRespond('open')),
    createButton(isAlarm ? 'Stop alarm' : 'Clear'),
  )
  removeNotificationBanner()
  document.body.append(banner)
  if (!isAlarm) {
    setTimeout(() => banner.remove(), BANNER_DURATION_MS)
  }
}
