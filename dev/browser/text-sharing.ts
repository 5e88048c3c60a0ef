import { createPhoneTextSharing } from '@/services/text-sharing'

import type { TextSharing } from '@/services/text-sharing'

/** Stands in for the share sheet, which desktop browsers lack, by showing the text that it would receive. */
async function showShareDialog(text: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: 'Share sheet' })
  const message = Object.assign(document.createElement('p'), { textContent: text })
  const button = Object.assign(document.createElement('button'), { textContent: 'Done', onclick: () => dialog.close() })
  dialog.style.cssText = 'max-width: 240px; padding: 8px 20px 20px; border: 0; border-radius: 16px; font: 16px/24px system-ui'
  button.style.cssText = 'width: 100%; height: 44px; border: 0; border-radius: 22px; font: inherit'
  dialog.addEventListener('close', () => dialog.remove())
  dialog.append(message, button)
  document.body.append(dialog)
  dialog.showModal()
}

export function createBrowserTextSharing(): TextSharing {
  return { ...createPhoneTextSharing(), shareText: showShareDialog }
}
