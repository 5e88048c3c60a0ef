import { Buffer } from 'node:buffer'
import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

/** Presses the button that shares or saves a file, and returns the file that the browser downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: buttonName }).click()
  const download = await downloadPromise
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
}

/** Presses the button that opens the file picker, and picks a file that holds `text`. */
export async function pickFile(page: Page, buttonName: string, text: string) {
  const chooserPromise = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: buttonName }).click()
  const chooser = await chooserPromise
  await chooser.setFiles({ name: 'picked-file', mimeType: 'text/plain', buffer: Buffer.from(text) })
}
