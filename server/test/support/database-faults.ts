import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

import pg from 'pg'
import { inject, onTestFinished } from 'vitest'

import { runSql, waitUntil } from './test-server.js'

import type { AddressInfo, Socket } from 'node:net'

/** Starts a TCP proxy to PostgreSQL, so that a test can cause an outage that affects no other test. */
export async function startDatabaseProxy() {
  const url = new URL(inject('databaseUrl'))
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set<Socket>()
  let isAvailable = true

  const proxy = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy()
      return
    }
    sockets.add(socket)
    pipeline(socket, connect(target), socket, () => sockets.delete(socket))
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`

  function startOutage() {
    isAvailable = false
    sockets.forEach(socket => socket.destroy())
  }

  onTestFinished(() => {
    startOutage()
    proxy.close()
  })
  return {
    databaseUrl: url.href,
    startOutage,
    endOutage: () => {
      isAvailable = true
    },
    /** Leaves the connections open but stops forwarding queries, as a network partition does. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
  }
}

/** Holds an uncommitted insert of `code`, which blocks every other write of that code. */
export async function lockCode(code: string) {
  const client = new pg.Client(inject('databaseUrl'))
  await client.connect()
  onTestFinished(() => client.end())
  await client.query('BEGIN')
  const { rows: [{ pid }] } = await client.query('INSERT INTO shares (code) VALUES ($1) RETURNING pg_backend_pid() AS pid', [code])

  return {
    /** Resolves to the process id of the backend that waits for the lock. */
    waitForBlockedQuery: () => waitUntil(async () => {
      const [row] = await runSql('SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))', [pid])
      return row?.pid
    }),
    releaseLock: () => client.query('ROLLBACK'),
  }
}
