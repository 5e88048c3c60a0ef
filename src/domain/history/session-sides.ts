import type { Session } from '@/domain/records/session'

/** Returns false if `side` was not pumped, or if the session has only a total. Its 0 ml is then not a measurement. */
export function hasSideVolume(session: Session, side: 'left' | 'right'): boolean {
  return session.combinedMl === null && (session.side === 'both' || session.side === side || session[`${side}Ml`] > 0)
}
