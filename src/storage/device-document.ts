import { DEFAULT_DEVICE, deviceSchema } from '@/domain/records/device'

import { defineObjectDocument } from './document'

export const deviceDocument = defineObjectDocument('device', deviceSchema, DEFAULT_DEVICE)
